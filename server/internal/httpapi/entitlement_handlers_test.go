package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/app"
	"biblefamilytree/server/internal/appstore"
	"biblefamilytree/server/internal/appstore/appstoretest"
	"biblefamilytree/server/internal/config"
	"biblefamilytree/server/internal/googleplay"
	"biblefamilytree/server/internal/googleplay/googleplaytest"
	"biblefamilytree/server/internal/testdb"
	"biblefamilytree/server/internal/testproxy"
)

var storeOutage = googleplaytest.NewErrorHandler(http.StatusServiceUnavailable, "backendError")

// storeServer is a server that is connected to both mock stores.
type storeServer struct {
	*apitest.Server
	appStore   *appstoretest.Store
	googlePlay *googleplaytest.Store
}

func startStoreServer(t *testing.T, options ...apitest.Option) storeServer {
	t.Helper()
	server := storeServer{appStore: appstoretest.NewStore(t), googlePlay: googleplaytest.NewStore(t)}
	connectStores := func(_ *config.Config, dependencies *app.Dependencies) {
		var err error
		dependencies.Stores.AppStore, err = appstore.NewClient(server.appStore.Config, dependencies.Now)
		require.NoError(t, err)
		dependencies.Stores.GooglePlay, err = googleplay.NewClient(server.googlePlay.Config, dependencies.Now)
		require.NoError(t, err)
	}
	server.Server = apitest.NewServer(t, append(options, connectStores)...)
	return server
}

func submitReceipt(t *testing.T, user *apitest.User, billingProvider, receipt string) apitest.Response {
	t.Helper()
	return user.Do(t, http.MethodPost, "/entitlements/verify", api.PurchaseReceipt{BillingProvider: billingProvider, Receipt: receipt})
}

func getEntitlement(t *testing.T, user *apitest.User) api.Entitlement {
	t.Helper()
	return apitest.Decode[api.Entitlement](t, user.Do(t, http.MethodGet, "/entitlement", nil))
}

func waitForAcknowledgement(t *testing.T, store *googleplaytest.Store, token string) {
	t.Helper()
	require.Eventually(t, func() bool { return store.IsAcknowledged(token) }, time.Minute, 20*time.Millisecond)
}

func TestGetEntitlement_ReportsNoneWithoutPurchase(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignIn(t)

	assert.Equal(t, api.Entitlement{Product: api.EntitlementProductScholar, Status: api.EntitlementStatusNone}, getEntitlement(t, user))
}

func TestGetEntitlement_ReportsPurchaseOnAnotherDevice(t *testing.T) {
	t.Parallel()
	server := startStoreServer(t)
	user := server.SignIn(t)
	purchased := apitest.Decode[api.Entitlement](t, submitReceipt(t, user, "apple", server.appStore.Record(appstoretest.NewTransaction())))

	restored := getEntitlement(t, server.SignInAs(t, user.Email))

	assert.Equal(t, api.EntitlementStatusActive, restored.Status)
	assert.Equal(t, purchased, restored)
}

func TestVerifyPurchase_AcknowledgesGooglePurchase(t *testing.T) {
	t.Parallel()
	server := startStoreServer(t)
	token := server.googlePlay.CreatePurchase(nil)

	response := submitReceipt(t, server.SignIn(t), "google", token)

	assert.Equal(t, api.EntitlementStatusActive, apitest.Decode[api.Entitlement](t, response).Status)
	waitForAcknowledgement(t, server.googlePlay, token)
}

func TestVerifyPurchase_ActivatesInBackgroundAfterOutage(t *testing.T) {
	t.Parallel()
	server := startStoreServer(t)
	user := server.SignIn(t)
	token := server.googlePlay.CreatePurchase(nil)
	server.googlePlay.SetFailure(storeOutage)
	pending := apitest.Decode[api.Entitlement](t, submitReceipt(t, user, "google", token))
	require.Equal(t, api.EntitlementStatusPending, pending.Status)

	server.googlePlay.SetFailure(nil)

	waitForAcknowledgement(t, server.googlePlay, token)
	assert.Equal(t, api.EntitlementStatusActive, getEntitlement(t, user).Status)
}

// This test is not parallel, because requeueing takes every unfinished purchase in the database.
func TestVerifyPurchase_RecoversJobLostInRedisOutage(t *testing.T) {
	proxy := testproxy.Start(t, testdb.GetRedisURL())
	server := startStoreServer(t, func(settings *config.Config, _ *app.Dependencies) { settings.RedisURL = proxy.URL })
	user := server.SignIn(t)
	token := server.googlePlay.CreatePurchase(nil)
	proxy.Interrupt()
	response := submitReceipt(t, user, "google", token)
	proxy.Resume()
	require.Equal(t, api.EntitlementStatusActive, apitest.Decode[api.Entitlement](t, response).Status)

	for _, task := range server.App.Billing.GetScheduledTasks() {
		require.NoError(t, task.Run(t.Context()), task.Name)
	}

	waitForAcknowledgement(t, server.googlePlay, token)
}

func TestVerifyPurchase_ReportsLaterRejectionOnRepeat(t *testing.T) {
	t.Parallel()
	server := startStoreServer(t)
	user := server.SignIn(t)
	token := server.googlePlay.CreatePurchase(googleplaytest.Fields{"purchaseState": 2})
	submitReceipt(t, user, "google", token).RequireStatus(t, http.StatusOK)
	server.googlePlay.UpdatePurchase(token, googleplaytest.Fields{"purchaseState": 1})
	server.pushNotification(t, "oneTimeProductNotification", token).RequireStatus(t, http.StatusNoContent)

	submitReceipt(t, user, "google", token).RequireError(t, api.ErrorCodeReceiptCanceled)
}

func TestVerifyPurchase_RefusesReceiptWithReason(t *testing.T) {
	t.Parallel()
	server := startStoreServer(t)
	testCases := map[api.ErrorCode]string{
		api.ErrorCodeReceiptInvalid:      appstoretest.NewChain(t).Sign(t, appstoretest.NewTransaction()),
		api.ErrorCodeReceiptWrongApp:     server.appStore.Record(appstoretest.NewTransaction().With("bundleId", "test.example.other")),
		api.ErrorCodeReceiptWrongProduct: server.appStore.Record(appstoretest.NewTransaction().With("productId", "coins")),
		api.ErrorCodeReceiptTestPurchase: server.appStore.Record(appstoretest.NewTransaction().With("environment", "Sandbox")),
		api.ErrorCodeReceiptRefunded:     server.appStore.Record(appstoretest.NewTransaction().WithRevocation()),
	}
	for expectedCode, receipt := range testCases {
		t.Run(string(expectedCode), func(t *testing.T) {
			user := server.SignIn(t)

			response := submitReceipt(t, user, "apple", receipt)

			response.RequireStatus(t, http.StatusUnprocessableEntity)
			response.RequireError(t, expectedCode)
			assert.Contains(t, []api.EntitlementStatus{api.EntitlementStatusNone, api.EntitlementStatusRefunded}, getEntitlement(t, user).Status)
		})
	}
}

func TestVerifyPurchase_LogsCauseOfRefusalWithoutReceipt(t *testing.T) {
	t.Parallel()
	server := startStoreServer(t)
	receipt := appstoretest.NewChain(t).Sign(t, appstoretest.NewTransaction())

	submitReceipt(t, server.SignIn(t), "apple", receipt).RequireError(t, api.ErrorCodeReceiptInvalid)

	assert.Contains(t, server.Logs.String(), "verify certificate chain")
	for segment := range strings.SplitSeq(receipt, ".") {
		assert.NotContains(t, server.Logs.String(), segment)
	}
}

func TestVerifyPurchase_RefusesReceiptOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := startStoreServer(t)
	token := server.googlePlay.CreatePurchase(nil)
	submitReceipt(t, server.SignIn(t), "google", token).RequireStatus(t, http.StatusOK)

	response := submitReceipt(t, server.SignIn(t), "google", token)

	response.RequireStatus(t, http.StatusConflict)
	response.RequireError(t, api.ErrorCodeReceiptAlreadyClaimed)
}

func TestVerifyPurchase_AttachesReceiptOfDeletedAccount(t *testing.T) {
	t.Parallel()
	server := startStoreServer(t)
	formerOwner := server.SignIn(t)
	token := server.googlePlay.CreatePurchase(nil)
	purchased := apitest.Decode[api.Entitlement](t, submitReceipt(t, formerOwner, "google", token))
	formerOwner.Do(t, http.MethodPost, "/account/deletion", nil).RequireStatus(t, http.StatusNoContent)

	response := submitReceipt(t, server.SignIn(t), "google", token)

	assert.Equal(t, purchased, apitest.Decode[api.Entitlement](t, response))
}

func TestVerifyPurchase_RefusesDevProvider(t *testing.T) {
	t.Parallel()
	user := startStoreServer(t).SignIn(t)

	submitReceipt(t, user, "dev", "success:1").RequireError(t, api.ErrorCodeStoreUnavailable)
}

func TestVerifyPurchase_AllowsSixtyReceiptsAnHour(t *testing.T) {
	t.Parallel()
	user := startStoreServer(t).SignIn(t)
	for range 60 {
		submitReceipt(t, user, "apple", "forged").RequireError(t, api.ErrorCodeReceiptInvalid)
	}

	submitReceipt(t, user, "apple", "forged").RequireError(t, api.ErrorCodeRateLimited)
}
