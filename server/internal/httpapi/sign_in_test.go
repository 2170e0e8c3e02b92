package httpapi_test

import (
	"errors"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
)

// incorrectCode has the wrong length, so it never matches a generated code.
const incorrectCode = "0000000"

func postCodeRequest(t *testing.T, client apitest.Client, email string) apitest.Response {
	t.Helper()
	return client.Do(t, http.MethodPost, "/auth/request-code", api.CodeRequest{Email: email})
}

func postCodeVerification(t *testing.T, server *apitest.Server, email, code string) apitest.Response {
	t.Helper()
	return server.Do(t, http.MethodPost, "/auth/verify", api.CodeVerification{Email: email, Code: code})
}

// countConcurrentResults sends requestCount requests at once and counts them by error code, with
// "" for success.
func countConcurrentResults(t *testing.T, requestCount int, sendRequest func() apitest.Response) map[api.ErrorCode]int {
	t.Helper()
	responses := make([]apitest.Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = sendRequest() })
	}
	group.Wait()

	counts := map[api.ErrorCode]int{}
	for _, response := range responses {
		counts[response.GetErrorCode(t)]++
	}
	return counts
}

func TestRequestCode_SendsSixDigits(t *testing.T) {
	server := apitest.NewServer(t)

	code := server.RequestCode(t, apitest.GenerateEmail())

	assert.Regexp(t, `^\d{6}$`, code)
}

func TestRequestCode_StoresOnlyBcryptHash(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()

	server.RequestCode(t, email)

	var storedHash string
	require.NoError(t, server.App.DB.Raw("SELECT code_hash FROM sign_in_codes WHERE email = ?", email).Scan(&storedHash).Error)
	assert.Regexp(t, `^\$2a\$`, storedHash)
}

func TestRequestCode_DoesNotRevealWhetherAccountExists(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignIn(t)

	known := postCodeRequest(t, server.Client, user.Email)
	unknown := postCodeRequest(t, server.Client, apitest.GenerateEmail())

	assert.Equal(t, unknown.Status, known.Status)
	assert.Equal(t, unknown.Body, known.Body)
}

func TestRequestCode_RejectsInvalidEmail(t *testing.T) {
	server := apitest.NewServer(t)

	postCodeRequest(t, server.Client, "ruth").RequireError(t, api.ErrorCodeInvalidEmail)
}

func TestRequestCode_ReportsDeliveryFailure(t *testing.T) {
	server := apitest.NewServer(t)
	server.Mailer.SetDeliveryError(errors.New("connection refused"))

	postCodeRequest(t, server.Client, apitest.GenerateEmail()).RequireError(t, api.ErrorCodeMailDeliveryFailed)
}

func TestRequestCode_KeepsPreviousCodeAfterDeliveryFailure(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()
	code := server.RequestCode(t, email)
	server.Mailer.SetDeliveryError(errors.New("connection refused"))

	postCodeRequest(t, server.Client, email)

	postCodeVerification(t, server, email, code).RequireStatus(t, http.StatusOK)
}

func TestRequestCode_ReplacesPreviousCode(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()
	previousCode := server.RequestCode(t, email)

	for server.RequestCode(t, email) == previousCode {
		t.Log("the new code equals the previous one by chance")
	}

	postCodeVerification(t, server, email, previousCode).RequireError(t, api.ErrorCodeCodeIncorrect)
}

func TestVerifyCode_TreatsCaseAndSpacesAsOneAccount(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignIn(t)
	typedEmail := " " + strings.ToUpper(user.Email) + " "
	postCodeRequest(t, server.Client, typedEmail)

	response := postCodeVerification(t, server, typedEmail, server.Mailer.GetCode(user.Email))

	assert.Equal(t, user.ID, apitest.Decode[api.Session](t, response).UserID)
}

func TestVerifyCode_KeepsAccentedAddressSeparate(t *testing.T) {
	server, suffix := apitest.NewServer(t), apitest.GenerateEmail()

	plain, accented := server.SignInAs(t, "noemie"+suffix), server.SignInAs(t, "noémie"+suffix)

	assert.NotEqual(t, plain.ID, accented.ID)
}

func TestVerifyCode_AcceptsPastedCode(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()
	code := server.RequestCode(t, email)

	postCodeVerification(t, server, email, code[:3]+" "+code[3:]+"\n").RequireStatus(t, http.StatusOK)
}

func TestVerifyCode_RejectsCodeOfAnotherAddress(t *testing.T) {
	server := apitest.NewServer(t)
	code := server.RequestCode(t, apitest.GenerateEmail())

	postCodeVerification(t, server, apitest.GenerateEmail(), code).RequireError(t, api.ErrorCodeCodeExpired)
}

func TestVerifyCode_AcceptsCodeAfterNineMinutes(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()
	code := server.RequestCode(t, email)

	server.Clock.Advance(9 * time.Minute)

	postCodeVerification(t, server, email, code).RequireStatus(t, http.StatusOK)
}

func TestVerifyCode_RejectsCodeAfterTenMinutes(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()
	code := server.RequestCode(t, email)

	server.Clock.Advance(10 * time.Minute)

	postCodeVerification(t, server, email, code).RequireError(t, api.ErrorCodeCodeExpired)
}

func TestVerifyCode_AcceptsCodeOnceWhenRequestsRace(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()
	code := server.RequestCode(t, email)

	counts := countConcurrentResults(t, 5, func() apitest.Response { return postCodeVerification(t, server, email, code) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeCodeExpired: 4}, counts)
}

func TestVerifyCode_AcceptsCodeOnFifthAttempt(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()
	code := server.RequestCode(t, email)
	for range 4 {
		postCodeVerification(t, server, email, incorrectCode).RequireError(t, api.ErrorCodeCodeIncorrect)
	}

	postCodeVerification(t, server, email, code).RequireStatus(t, http.StatusOK)
}

func TestVerifyCode_RejectsCodeOnSixthAttempt(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()
	code := server.RequestCode(t, email)
	for range 5 {
		postCodeVerification(t, server, email, incorrectCode)
	}

	postCodeVerification(t, server, email, code).RequireError(t, api.ErrorCodeCodeAttemptsExceeded)
}

func TestVerifyCode_CountsParallelAttempts(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()
	server.RequestCode(t, email)

	counts := countConcurrentResults(t, 20, func() apitest.Response { return postCodeVerification(t, server, email, incorrectCode) })

	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeCodeIncorrect: 4, api.ErrorCodeCodeAttemptsExceeded: 16}, counts)
}

func TestVerifyCode_GrantsNewAttemptsForNewCode(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()
	server.RequestCode(t, email)
	for range 5 {
		postCodeVerification(t, server, email, incorrectCode)
	}

	code := server.RequestCode(t, email)

	postCodeVerification(t, server, email, code).RequireStatus(t, http.StatusOK)
}

func TestVerifyCode_CreatesAccountsOfClassInParallel(t *testing.T) {
	server := apitest.NewServer(t)

	counts := countConcurrentResults(t, 30, func() apitest.Response {
		email := apitest.GenerateEmail()
		return postCodeVerification(t, server, email, server.RequestCode(t, email))
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 30}, counts)
}
