package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/app"
	"biblefamilytree/server/internal/config"
	"biblefamilytree/server/internal/testdb"
	"biblefamilytree/server/internal/testproxy"
)

func startServerWithMySQLProxy(t *testing.T) (*apitest.Server, *testproxy.Proxy) {
	t.Helper()
	proxy := testproxy.Start(t, testdb.GetDatabaseURL())
	return apitest.NewServer(t, func(settings *config.Config, _ *app.Dependencies) { settings.DatabaseURL = proxy.URL }), proxy
}

func TestSession_ReportsMySQLOutageOnFirstUse(t *testing.T) {
	server, proxy := startServerWithMySQLProxy(t)
	user := server.SignIn(t)

	proxy.Interrupt()

	callSecuredRoute(t, user.Client).RequireError(t, api.ErrorCodeServiceUnavailable)
}

func TestGetVerses_ReportsMySQLOutage(t *testing.T) {
	server, proxy := startServerWithMySQLProxy(t)

	proxy.Interrupt()

	getVerses(t, server.Client, "translation=web&book=RUT&chapter=1&from=1").RequireError(t, api.ErrorCodeServiceUnavailable)
}

func TestRequestCode_SendsNoMailDuringMySQLOutage(t *testing.T) {
	server, proxy := startServerWithMySQLProxy(t)
	email := apitest.GenerateEmail()
	proxy.Interrupt()

	postCodeRequest(t, server.Client, email).RequireError(t, api.ErrorCodeServiceUnavailable)

	assert.Empty(t, server.Mailer.GetCode(email))
}

func TestRequestCode_DoesNotCountRequestsDuringMySQLOutage(t *testing.T) {
	server, proxy := startServerWithMySQLProxy(t)
	email := apitest.GenerateEmail()
	proxy.Interrupt()
	for range 5 {
		postCodeRequest(t, server.Client, email)
	}

	proxy.Resume()

	postCodeRequest(t, server.Client, email).RequireStatus(t, http.StatusNoContent)
}
