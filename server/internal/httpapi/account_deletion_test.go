package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/entitlement/entitlementtest"
)

func postAccountDeletion(t *testing.T, user *apitest.User) {
	t.Helper()
	user.Do(t, http.MethodPost, "/account/deletion", nil).RequireStatus(t, http.StatusNoContent)
}

func TestDeleteAccount_ReportsDeletionToEveryDevice(t *testing.T) {
	server := apitest.NewServer(t)
	phone := server.SignIn(t)
	tablet := server.SignInAs(t, phone.Email)

	postAccountDeletion(t, phone)

	callSecuredRoute(t, phone.Client).RequireError(t, api.ErrorCodeAccountDeleted)
	callSecuredRoute(t, tablet.Client).RequireError(t, api.ErrorCodeAccountDeleted)
}

func TestDeleteAccount_ErasesEmailCodeAndSessions(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignIn(t)
	server.RequestCode(t, user.Email)

	postAccountDeletion(t, user)

	assert.Zero(t, countRowsWhere(t, server, "users", "email = ?", user.Email))
	assert.Zero(t, countRowsWhere(t, server, "sign_in_codes", "email = ?", user.Email))
	assert.Zero(t, countRowsWhere(t, server, "sessions", "user_id = ?", user.ID))
}

func TestDeleteAccount_KeepsEntitlementRecord(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignIn(t)
	entitlementtest.Grant(t, server.App.DB, user.ID)

	postAccountDeletion(t, user)

	assert.EqualValues(t, 1, countRowsWhere(t, server, "entitlements", "user_id = ?", user.ID))
}

func TestDeleteAccount_KeepsOtherUsersSignedIn(t *testing.T) {
	server := apitest.NewServer(t)
	user, otherUser := server.SignIn(t), server.SignIn(t)

	postAccountDeletion(t, user)

	callSecuredRoute(t, otherUser.Client).RequireStatus(t, http.StatusOK)
}

func TestDeleteAccount_FreesEmailForNewAccount(t *testing.T) {
	server := apitest.NewServer(t)
	deletedUser := server.SignIn(t)
	postAccountDeletion(t, deletedUser)

	newUser := server.SignInAs(t, deletedUser.Email)

	assert.NotEqual(t, deletedUser.ID, newUser.ID)
}
