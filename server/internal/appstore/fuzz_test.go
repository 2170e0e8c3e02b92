package appstore_test

import (
	"encoding/base64"
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/appstore/appstoretest"
	"biblefamilytree/server/internal/entitlement"
)

// addJWSSeed adds the decoded segments of jws, so that mutations reach the JSON and certificate parsers.
func addJWSSeed(f *testing.F, jws string) {
	f.Helper()
	var segments []any
	for segment := range strings.SplitSeq(jws, ".") {
		decoded, err := base64.RawURLEncoding.DecodeString(segment)
		require.NoError(f, err)
		segments = append(segments, decoded)
	}
	f.Add(segments...)
}

func encodeJWS(header, payload, signature []byte) string {
	encode := base64.RawURLEncoding.EncodeToString
	return encode(header) + "." + encode(payload) + "." + encode(signature)
}

func FuzzParseReceipt_RejectsWhatStoreDidNotSign(f *testing.F) {
	_, client := startStore(f)
	addJWSSeed(f, appstoretest.NewChain(f).Sign(f, appstoretest.NewTransaction()))
	f.Add([]byte(`{"alg": "ES256", "x5c": [1, null, ""]}`), []byte("null"), []byte{})

	f.Fuzz(func(t *testing.T, header, payload, signature []byte) {
		_, err := client.ParseReceipt(encodeJWS(header, payload, signature))

		require.ErrorIs(t, err, entitlement.ErrReceiptInvalid)
	})
}

func FuzzParseReceipt_AcceptsOnlyProductOfApp(f *testing.F) {
	store, client := startStore(f)
	seed, err := json.Marshal(appstoretest.NewTransaction())
	require.NoError(f, err)
	f.Add(seed)

	f.Fuzz(func(t *testing.T, encodedPayload []byte) {
		var payload map[string]any
		if json.Unmarshal(encodedPayload, &payload) != nil {
			t.Skip("payload is not a JSON object")
		}

		purchase, err := client.ParseReceipt(store.Chain.Sign(t, payload))

		if err != nil {
			require.True(t, entitlement.IsRejection(err), err)
			return
		}
		require.Regexp(t, `(?s)^apple:(Production|Sandbox):.`, purchase.Ref)
		require.Contains(t, string(encodedPayload), store.Config.BundleID)
		require.Contains(t, string(encodedPayload), store.Config.ProductID)
	})
}

func FuzzParseNotification_RejectsWhatStoreDidNotSign(f *testing.F) {
	_, client := startStore(f)
	addJWSSeed(f, appstoretest.NewStore(f).SignNotification("REFUND", appstoretest.NewTransaction()))

	f.Fuzz(func(t *testing.T, header, payload, signature []byte) {
		_, err := client.ParseNotification(encodeJWS(header, payload, signature))

		require.ErrorIs(t, err, entitlement.ErrNotificationUnauthorized)
	})
}
