package httpapi_test

import (
	"errors"
	"net/http"
	"path/filepath"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/app"
	"biblefamilytree/server/internal/config"
)

func requestFiveCodes(t *testing.T, server *apitest.Server, email string) {
	t.Helper()
	for range 5 {
		server.RequestCode(t, email)
	}
}

func allowOneCodePerIP(settings *config.Config, _ *app.Dependencies) {
	settings.CodesPerIPPerHour = 1
}

func trustLoopbackProxy(settings *config.Config, _ *app.Dependencies) {
	settings.TrustedProxies = []string{"127.0.0.1"}
}

func requestCodeForwardedFor(t *testing.T, server *apitest.Server, forwardedFor string) apitest.Response {
	t.Helper()
	client := apitest.Client{URL: server.URL, Header: http.Header{"X-Forwarded-For": {forwardedFor}}}
	return postCodeRequest(t, client, apitest.GenerateEmail())
}

func TestRequestCode_AllowsFiveParallelRequestsPerEmail(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()

	counts := countConcurrentResults(t, 12, func() apitest.Response { return postCodeRequest(t, server.Client, email) })

	assert.Equal(t, map[api.ErrorCode]int{"": 5, api.ErrorCodeRateLimited: 7}, counts)
}

func TestRequestCode_SetsRetryAfterToRestOfHour(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()
	requestFiveCodes(t, server, email)
	server.Clock.Advance(20 * time.Minute)

	response := postCodeRequest(t, server.Client, email)

	retryAfterSeconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	assert.InDelta(t, 40*60, retryAfterSeconds, 60)
}

func TestRequestCode_AllowsTenPerDay(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()
	for range 2 {
		requestFiveCodes(t, server, email)
		server.Clock.Advance(time.Hour)
	}

	postCodeRequest(t, server.Client, email).RequireError(t, api.ErrorCodeRateLimited)
}

func TestRequestCode_DoesNotCountRefusedRequests(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()
	for range 12 {
		postCodeRequest(t, server.Client, email)
	}

	server.Clock.Advance(time.Hour)

	postCodeRequest(t, server.Client, email).RequireStatus(t, http.StatusNoContent)
}

func TestRequestCode_DoesNotCountFailedDeliveries(t *testing.T) {
	server, email := apitest.NewServer(t), apitest.GenerateEmail()
	server.Mailer.SetDeliveryError(errors.New("connection refused"))
	for range 5 {
		postCodeRequest(t, server.Client, email)
	}

	server.Mailer.SetDeliveryError(nil)

	postCodeRequest(t, server.Client, email).RequireStatus(t, http.StatusNoContent)
}

func TestRequestCode_SharesLimitBetweenInstances(t *testing.T) {
	first, email := apitest.NewServer(t), apitest.GenerateEmail()
	second := apitest.NewServer(t, func(settings *config.Config, _ *app.Dependencies) { *settings = first.Settings })

	requestFiveCodes(t, first, email)

	postCodeRequest(t, second.Client, email).RequireError(t, api.ErrorCodeRateLimited)
}

func TestRequestCode_IgnoresForwardedForWithoutTrustedProxy(t *testing.T) {
	server := apitest.NewServer(t, allowOneCodePerIP)
	requestCodeForwardedFor(t, server, "192.0.2.1").RequireStatus(t, http.StatusNoContent)

	requestCodeForwardedFor(t, server, "192.0.2.2").RequireError(t, api.ErrorCodeRateLimited)
}

func TestRequestCode_LimitsByClientBehindTrustedProxy(t *testing.T) {
	testCases := map[string]struct {
		first, second string
		expectedCode  api.ErrorCode
	}{
		"different clients":     {"192.0.2.1", "192.0.2.2", ""},
		"client-supplied entry": {"192.0.2.1", "192.0.2.2, 192.0.2.1", api.ErrorCodeRateLimited},
		"same IPv6 network":     {"2001:db8::1", "2001:db8::2", api.ErrorCodeRateLimited},
		"other IPv6 network":    {"2001:db8::1", "2001:db8:0:1::1", ""},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t, allowOneCodePerIP, trustLoopbackProxy)
			requestCodeForwardedFor(t, server, testCase.first).RequireStatus(t, http.StatusNoContent)

			response := requestCodeForwardedFor(t, server, testCase.second)

			assert.Equal(t, testCase.expectedCode, response.GetErrorCode(t))
		})
	}
}

func TestVerifyCode_LimitsAttemptsPerIP(t *testing.T) {
	server := apitest.NewServer(t, allowOneCodePerIP)
	for range 5 {
		postCodeVerification(t, server, apitest.GenerateEmail(), incorrectCode).RequireError(t, api.ErrorCodeCodeExpired)
	}

	postCodeVerification(t, server, apitest.GenerateEmail(), incorrectCode).RequireError(t, api.ErrorCodeRateLimited)
}

func TestRequestCode_IsRefusedWithoutRedis(t *testing.T) {
	server := apitest.NewServer(t, func(settings *config.Config, _ *app.Dependencies) {
		settings.RedisURL = "unix://" + filepath.Join(t.TempDir(), "absent.sock")
	})

	postCodeRequest(t, server.Client, apitest.GenerateEmail()).RequireError(t, api.ErrorCodeServiceUnavailable)
}
