package fakestore_test

import (
	"crypto/rand"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/api"
	"biblefamilytree/server/dev/fakestore"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/app"
	"biblefamilytree/server/internal/config"
	"biblefamilytree/server/internal/testdb"
)

func TestMain(m *testing.M) {
	testdb.Main(m)
}

func startServer(t *testing.T) *apitest.Server {
	t.Helper()
	return apitest.NewServer(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Stores = fakestore.NewStores()
	})
}

func submitReceipt(t *testing.T, user *apitest.User, receipt string) apitest.Response {
	t.Helper()
	return user.Do(t, http.MethodPost, "/entitlements/verify", api.PurchaseReceipt{BillingProvider: "dev", Receipt: receipt})
}

func getStatus(t *testing.T, user *apitest.User) api.EntitlementStatus {
	t.Helper()
	return apitest.Decode[api.Entitlement](t, user.Do(t, http.MethodGet, "/entitlement", nil)).Status
}

func TestProvider_MapsReceiptPrefixToStatus(t *testing.T) {
	server := startServer(t)
	for prefix, expected := range map[string]api.EntitlementStatus{
		"success:": api.EntitlementStatusActive,
		"pending:": api.EntitlementStatusPending,
	} {
		t.Run(prefix, func(t *testing.T) {
			response := submitReceipt(t, server.SignIn(t), prefix+rand.Text())

			assert.Equal(t, expected, apitest.Decode[api.Entitlement](t, response).Status)
		})
	}
}

func TestProvider_RejectsOtherReceipt(t *testing.T) {
	user := startServer(t).SignIn(t)

	submitReceipt(t, user, "failure:1").RequireError(t, api.ErrorCodeReceiptInvalid)
}

func TestRefundRoute_RefundsOnlyCaller(t *testing.T) {
	server := startServer(t)
	caller, otherUser := server.SignIn(t), server.SignIn(t)
	for _, user := range []*apitest.User{caller, otherUser} {
		require.NoError(t, fakestore.Purchase(t.Context(), server.App.Billing.Entitlements, user.ID))
	}
	router := fiber.New()
	fakestore.RegisterRefundRoute(router, server.App.Sessions, server.App.Billing.Entitlements)
	request := httptest.NewRequest(http.MethodPost, "/dev/refund", http.NoBody)
	request.Header.Set("Authorization", "Bearer "+caller.Token)

	response, err := router.Test(request, fiber.TestConfig{Timeout: time.Minute})

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, api.EntitlementStatusRefunded, getStatus(t, caller))
	assert.Equal(t, api.EntitlementStatusActive, getStatus(t, otherUser))
}
