package httpapi_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/auth"
)

const oneDay = 24 * time.Hour

func callSecuredRoute(t *testing.T, client apitest.Client) apitest.Response {
	t.Helper()
	return client.Do(t, http.MethodGet, "/entitlement", nil)
}

func countRowsWhere(t *testing.T, server *apitest.Server, table, condition string, value any) int64 {
	t.Helper()
	var rowCount int64
	require.NoError(t, server.App.DB.Table(table).Where(condition, value).Count(&rowCount).Error)
	return rowCount
}

func TestSecuredRoutes_RejectMissingToken(t *testing.T) {
	server := apitest.NewServer(t)
	definition, err := api.LoadDefinition()
	require.NoError(t, err)
	pathParameter := regexp.MustCompile(`\{\w+\}`)

	checkedCount := 0
	for path, pathItem := range definition.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security != nil {
				continue
			}
			target := pathParameter.ReplaceAllString(path, uuid.NewString()) + "?updatedAt=2027-01-01T00:00:00Z"
			server.Do(t, method, target, nil).RequireError(t, api.ErrorCodeUnauthenticated)
			checkedCount++
		}
	}
	assert.Positive(t, checkedCount)
}

func TestSession_RejectsTokenWithOtherSignature(t *testing.T) {
	server := apitest.NewServer(t)
	validToken, _, err := jwt.NewParser().ParseUnverified(server.SignIn(t).Token, jwt.MapClaims{})
	require.NoError(t, err)
	testCases := map[string]struct {
		method jwt.SigningMethod
		key    any
	}{
		"other secret":    {jwt.SigningMethodHS256, []byte("another-secret-0123456789-0123456789")},
		"other algorithm": {jwt.SigningMethodHS512, []byte(server.Settings.SessionSecret)},
		"no signature":    {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			token, err := jwt.NewWithClaims(testCase.method, validToken.Claims).SignedString(testCase.key)
			require.NoError(t, err)

			callSecuredRoute(t, apitest.Client{URL: server.URL, Token: token}).RequireError(t, api.ErrorCodeUnauthenticated)
		})
	}
}

func TestSession_StaysValidWhileUsed(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignIn(t)

	for range 3 {
		server.Clock.Advance(365 * oneDay)
		callSecuredRoute(t, user.Client).RequireStatus(t, http.StatusOK)
	}
}

func TestSession_ExpiresAfterIdleYear(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignIn(t)

	server.Clock.Advance(367 * oneDay)

	callSecuredRoute(t, user.Client).RequireError(t, api.ErrorCodeSessionExpired)
}

func TestSession_IsExpiredWhenBackupLacksUser(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignIn(t)

	require.NoError(t, server.App.DB.Exec("DELETE FROM sessions WHERE user_id = ?", user.ID).Error)
	require.NoError(t, server.App.DB.Exec("DELETE FROM users WHERE id = ?", user.ID).Error)

	callSecuredRoute(t, user.Client).RequireError(t, api.ErrorCodeSessionExpired)
}

func TestSignOut_RevokesOnlyCallingSession(t *testing.T) {
	server := apitest.NewServer(t)
	phone := server.SignIn(t)
	tablet := server.SignInAs(t, phone.Email)

	phone.Do(t, http.MethodPost, "/auth/sign-out", nil).RequireStatus(t, http.StatusNoContent)

	callSecuredRoute(t, phone.Client).RequireError(t, api.ErrorCodeSessionExpired)
	callSecuredRoute(t, tablet.Client).RequireStatus(t, http.StatusOK)
}

func TestPurgeExpired_DeletesOnlyExpiredSessions(t *testing.T) {
	server := apitest.NewServer(t)
	idleUser := server.SignIn(t)
	server.Clock.Advance(367 * oneDay)
	activeUser := server.SignIn(t)

	require.NoError(t, auth.NewPurger(server.App.DB, server.Clock.Now).PurgeExpired(t.Context()))

	assert.Zero(t, countRowsWhere(t, server, "sessions", "user_id = ?", idleUser.ID))
	assert.EqualValues(t, 1, countRowsWhere(t, server, "sessions", "user_id = ?", activeUser.ID))
}

func TestPurgeExpired_DeletesOnlyExpiredCodes(t *testing.T) {
	server, expiredEmail, validEmail := apitest.NewServer(t), apitest.GenerateEmail(), apitest.GenerateEmail()
	server.RequestCode(t, expiredEmail)
	server.Clock.Advance(auth.CodeLifetime)
	server.RequestCode(t, validEmail)

	require.NoError(t, auth.NewPurger(server.App.DB, server.Clock.Now).PurgeExpired(t.Context()))

	assert.Zero(t, countRowsWhere(t, server, "sign_in_codes", "email = ?", expiredEmail))
	assert.EqualValues(t, 1, countRowsWhere(t, server, "sign_in_codes", "email = ?", validEmail))
}
