package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/app"
	"biblefamilytree/server/internal/config"
	"biblefamilytree/server/internal/database"
)

func TestGetHealth_SucceedsWithMySQL(t *testing.T) {
	apitest.NewServer(t).Do(t, http.MethodGet, "/healthz", nil).RequireStatus(t, http.StatusOK)
}

func TestGetHealth_AnswersHead(t *testing.T) {
	apitest.NewServer(t).DoWithoutValidation(t, http.MethodHead, "/healthz", nil).RequireStatus(t, http.StatusOK)
}

func TestGetHealth_FailsWithoutMySQL(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, database.Close(server.App.DB))

	server.Do(t, http.MethodGet, "/healthz", nil).RequireStatus(t, http.StatusServiceUnavailable)
}

func TestRouter_HasNoDevRoutes(t *testing.T) {
	server := apitest.NewServer(t)

	server.DoWithoutValidation(t, http.MethodGet, "/dev/inbox?email=a@example.test", nil).RequireError(t, api.ErrorCodeNotFound)
	server.DoWithoutValidation(t, http.MethodPost, "/dev/refund", nil).RequireError(t, api.ErrorCodeNotFound)
}

func TestRouter_ServesPages(t *testing.T) {
	server := apitest.NewServer(t)
	expectedTexts := map[string]string{"/privacy": "<h1>Privacy policy</h1>", "/terms": "<h1>Terms of use</h1>", "/pages.css": "#0a1628"}

	for path, expectedText := range expectedTexts {
		assert.Contains(t, string(server.DoWithoutValidation(t, http.MethodGet, path, nil).Body), expectedText)
	}
}

func TestRouter_RejectsBodyThatViolatesSchema(t *testing.T) {
	server := apitest.NewServer(t)

	for _, body := range []string{``, `{`, `null`, `[]`, `{}`, `{"email":null}`, `{"email":7}`, `{"EMAIL":"a@example.test"}`} {
		t.Run(body, func(t *testing.T) {
			server.Do(t, http.MethodPost, "/auth/request-code", body).RequireError(t, api.ErrorCodeInvalidRequest)
		})
	}
}

func TestRouter_BindsOnlyValidatedMembers(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()

	server.Do(t, http.MethodPost, "/auth/request-code", `{"email":"`+email+`","EMAIL":"other@example.test"}`)

	assert.NotEmpty(t, server.Mailer.GetCode(email))
}

func TestRouter_RejectsValueWithoutItsUpdateTime(t *testing.T) {
	user := apitest.NewServer(t).SignIn(t)

	response := user.Do(t, http.MethodPut, "/preferences", `{"lastViewport":{"x":0,"y":0,"zoom":1}}`)

	response.RequireError(t, api.ErrorCodeInvalidRequest)
	assert.Contains(t, string(response.Body), "/viewportUpdatedAt")
}

func TestRouter_RejectsQueryParameterThatViolatesSchema(t *testing.T) {
	user := newSyncClient(t, apitest.NewServer(t))
	editIDs := map[string]string{"too long": strings.Repeat("a", 65), "empty": "", "invalid UTF-8": "%FF"}

	for name, editID := range editIDs {
		t.Run(name, func(t *testing.T) {
			path := "/notes/" + uuid.NewString() + "?updatedAt=2027-01-01T00:00:00Z&editId=" + editID

			user.Do(t, http.MethodDelete, path, nil).RequireError(t, api.ErrorCodeInvalidRequest)
		})
	}
}

func TestRouter_ForbidsCachingOfResponses(t *testing.T) {
	user := apitest.NewServer(t).SignIn(t)

	response := user.Do(t, http.MethodGet, "/sync", nil)

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestRouter_RejectsOversizedBody(t *testing.T) {
	server := apitest.NewServer(t)
	client := apitest.Client{URL: server.URL, Header: http.Header{"Expect": {"100-continue"}}}

	postCodeRequest(t, client, strings.Repeat("a", 257*1024)).RequireError(t, api.ErrorCodeRequestTooLarge)
}

func TestRouter_KeepsSubmittedTextOutOfErrorsAndLogs(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignIn(t)

	response := user.Do(t, http.MethodPut, "/notes/"+uuid.NewString(), api.NoteInput{Body: strings.Repeat("private ", 2000)})

	response.RequireError(t, api.ErrorCodeInvalidRequest)
	require.Contains(t, server.Logs.String(), "/notes/:id")
	for _, secret := range []string{"private", user.Token, user.Email} {
		assert.NotContains(t, server.Logs.String()+string(response.Body), secret)
	}
}

func TestRouter_KeepsSignInCodeOutOfLogs(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()
	code := server.RequestCode(t, email)

	postCodeVerification(t, server, email, code+"0").RequireError(t, api.ErrorCodeCodeIncorrect)

	require.Contains(t, server.Logs.String(), "/auth/verify")
	assert.NotContains(t, server.Logs.String(), code)
}

func TestRouter_ReportsPanicAsInternalError(t *testing.T) {
	server := apitest.NewServer(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Middleware = []fiber.Handler{func(fiber.Ctx) error { panic("index out of range") }}
	})

	response := server.Do(t, http.MethodGet, "/healthz", nil)

	response.RequireError(t, api.ErrorCodeInternalError)
	assert.NotContains(t, string(response.Body), "index out of range")
	assert.Contains(t, server.Logs.String(), "index out of range")
}
