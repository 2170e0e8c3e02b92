package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/entitlement/entitlementtest"
	"biblefamilytree/server/internal/verse"
)

// newVerseServer imports two sample translations and leaves asv empty. The web sample omits
// verse 3 and lacks verse 5.
func newVerseServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	samples := map[api.TranslationID]string{
		api.TranslationIDWeb: "1CH 1:1 Adam,\n1CH 1:2 “Seth,”\n1CH 1:3\n1CH 1:4 Noah.",
		api.TranslationIDKjv: "1CH 1:1 Adam,\n1CH 1:2 Sheth,\n1CH 1:3 Enosh,\n1CH 1:4 Noah,\n1CH 1:5 Shem.",
	}
	for translationID, sample := range samples {
		verses, err := verse.Parse(strings.NewReader(sample))
		require.NoError(t, err)
		require.NoError(t, verse.ReplaceTranslation(t.Context(), server.App.DB, translationID, verses))
	}
	return server
}

func getVerses(t *testing.T, client apitest.Client, query string) apitest.Response {
	t.Helper()
	return client.Do(t, http.MethodGet, "/verses?"+query, nil)
}

const kjvVerseQuery = "translation=kjv&book=1CH&chapter=1&from=2"

func TestGetVerses_ReturnsRangeWithoutToken(t *testing.T) {
	server := newVerseServer(t)

	response := getVerses(t, server.Client, "translation=web&book=1CH&chapter=1&from=1&to=2")

	assert.Equal(t, api.Passage{
		Ref:           "1 Chronicles 1:1-2",
		Text:          "Adam, “Seth,”",
		Verses:        []api.Verse{{Number: 1, Text: "Adam,"}, {Number: 2, Text: "“Seth,”"}},
		OmittedVerses: []int{},
	}, apitest.Decode[api.Passage](t, response))
}

func TestGetVerses_ReturnsOneVerseWithoutTo(t *testing.T) {
	server := newVerseServer(t)

	passage := apitest.Decode[api.Passage](t, getVerses(t, server.Client, "translation=web&book=1ch&chapter=1&from=4"))

	assert.Equal(t, "1 Chronicles 1:4", passage.Ref)
	assert.Equal(t, "Noah.", passage.Text)
}

func TestGetVerses_ListsOmittedVerses(t *testing.T) {
	server := newVerseServer(t)

	passage := apitest.Decode[api.Passage](t, getVerses(t, server.Client, "translation=web&book=1CH&chapter=1&from=2&to=5"))

	assert.Equal(t, []int{3, 5}, passage.OmittedVerses)
	assert.Equal(t, "“Seth,” Noah.", passage.Text)
}

func TestGetVerses_RejectsInvalidReference(t *testing.T) {
	server := newVerseServer(t)
	expectedCodes := map[string]api.ErrorCode{
		"translation=niv&book=1CH&chapter=1&from=1":                        api.ErrorCodeUnknownTranslation,
		"translation=web&book=TOB&chapter=1&from=1":                        api.ErrorCodeUnknownBook,
		"translation=web&book=1CH&chapter=30&from=1":                       api.ErrorCodeVerseNotFound,
		"translation=web&book=1CH&chapter=1&from=6":                        api.ErrorCodeVerseNotFound,
		"translation=web&book=1CH&chapter=1&from=1&to=200":                 api.ErrorCodeVerseNotFound,
		"translation=web&book=1CH&chapter=1&from=9223372036854775807":      api.ErrorCodeVerseNotFound,
		"translation=web&book=1CH&chapter=1&from=1&to=201":                 api.ErrorCodeInvalidVerseRange,
		"translation=web&book=1CH&chapter=1&from=1&to=9223372036854775807": api.ErrorCodeInvalidVerseRange,
		"translation=web&book=1CH&chapter=1&from=2&to=1":                   api.ErrorCodeInvalidVerseRange,
		"translation=web&book=1CH&chapter=0&from=1":                        api.ErrorCodeInvalidVerseRange,
		"translation=web&book=1CH&chapter=one&from=1":                      api.ErrorCodeInvalidRequest,
		"translation=web&book=1CH&chapter=1":                               api.ErrorCodeInvalidRequest,
	}
	for query, expectedCode := range expectedCodes {
		t.Run(query, func(t *testing.T) {
			getVerses(t, server.Client, query).RequireError(t, expectedCode)
		})
	}
}

func TestGetVerses_IgnoresInvalidTokenForDefaultTranslation(t *testing.T) {
	client := apitest.Client{URL: newVerseServer(t).URL, Token: "invalid"}

	getVerses(t, client, "translation=web&book=1CH&chapter=1&from=1").RequireStatus(t, http.StatusOK)
}

func TestGetVerses_RequiresSessionForOtherTranslation(t *testing.T) {
	getVerses(t, newVerseServer(t).Client, kjvVerseQuery).RequireError(t, api.ErrorCodeUnauthenticated)
}

func TestGetVerses_RequiresEntitlementForOtherTranslation(t *testing.T) {
	user := newVerseServer(t).SignIn(t)

	getVerses(t, user.Client, kjvVerseQuery).RequireError(t, api.ErrorCodeEntitlementRequired)
}

func TestGetVerses_ReturnsOtherTranslationAfterPurchase(t *testing.T) {
	server := newVerseServer(t)
	user := server.SignIn(t)
	entitlementtest.Grant(t, server.App.DB, user.ID)

	response := getVerses(t, user.Client, kjvVerseQuery)

	assert.Equal(t, "Sheth,", apitest.Decode[api.Passage](t, response).Text)
}

func TestGetVerses_RejectsOtherTranslationAfterRefund(t *testing.T) {
	server := newVerseServer(t)
	user := server.SignIn(t)
	entitlementtest.Grant(t, server.App.DB, user.ID)
	entitlementtest.Refund(t, server.App.DB, user.ID)

	getVerses(t, user.Client, kjvVerseQuery).RequireError(t, api.ErrorCodeEntitlementRequired)
}

func TestGetVerses_DoesNotReportUnimportedTranslationAsOmitted(t *testing.T) {
	server := newVerseServer(t)
	user := server.SignIn(t)
	entitlementtest.Grant(t, server.App.DB, user.ID)

	getVerses(t, user.Client, "translation=asv&book=1CH&chapter=1&from=1").RequireError(t, api.ErrorCodeServiceUnavailable)
}

func TestListTranslations_ListsDefaultFirst(t *testing.T) {
	server := apitest.NewServer(t)

	translations := apitest.Decode[api.TranslationList](t, server.Do(t, http.MethodGet, "/translations", nil)).Translations

	require.Len(t, translations, 3)
	assert.Equal(t, api.Translation{ID: "web", Name: "World English Bible", Abbreviation: "WEB", IsDefault: true}, translations[0])
}
