package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/appstore/appstoretest"
	"biblefamilytree/server/internal/googleplay/googleplaytest"
)

func sendAppStoreNotification(t *testing.T, client apitest.Client, signedPayload string) apitest.Response {
	t.Helper()
	return client.Do(t, http.MethodPost, "/notifications/app-store", api.AppStoreNotification{SignedPayload: signedPayload})
}

func sendGooglePlayNotification(t *testing.T, client apitest.Client, eventName, token string) apitest.Response {
	t.Helper()
	// Pub/Sub repeats its fields in snake case.
	message := map[string]any{"data": googleplaytest.EncodeNotification(eventName, token), "messageId": "1", "message_id": "1"}
	return client.Do(t, http.MethodPost, "/notifications/google-play", map[string]any{"message": message})
}

// pushNotification sends a Google Play notification as the push account.
func (s storeServer) pushNotification(t *testing.T, eventName, token string) apitest.Response {
	t.Helper()
	return sendGooglePlayNotification(t, apitest.Client{URL: s.URL, Token: s.googlePlay.SignPushToken(nil)}, eventName, token)
}

func (s storeServer) buyInAppStore(t *testing.T) (*apitest.User, appstoretest.Transaction) {
	t.Helper()
	user, transaction := s.SignIn(t), appstoretest.NewTransaction()
	submitReceipt(t, user, "apple", s.appStore.Record(transaction)).RequireStatus(t, http.StatusOK)
	return user, transaction
}

func (s storeServer) buyInGooglePlay(t *testing.T) (*apitest.User, string) {
	t.Helper()
	user, token := s.SignIn(t), s.googlePlay.CreatePurchase(nil)
	submitReceipt(t, user, "google", token).RequireStatus(t, http.StatusOK)
	return user, token
}

func TestAppStoreNotification_RefundLocksOtherTranslations(t *testing.T) {
	t.Parallel()
	server := startStoreServer(t)
	user, transaction := server.buyInAppStore(t)
	server.appStore.Record(transaction.WithRevocation())

	response := sendAppStoreNotification(t, server.Client, server.appStore.SignNotification("REFUND", transaction.WithRevocation()))

	response.RequireStatus(t, http.StatusNoContent)
	user.Do(t, http.MethodGet, "/verses?translation=kjv&book=GEN&chapter=1&from=1", nil).RequireError(t, api.ErrorCodeEntitlementRequired)
}

func TestAppStoreNotification_RefundDeliveredAfterItsReversalKeepsAccess(t *testing.T) {
	t.Parallel()
	server := startStoreServer(t)
	user, transaction := server.buyInAppStore(t)
	reversal := server.appStore.SignNotification("REFUND_REVERSED", transaction)
	refund := server.appStore.SignNotification("REFUND", transaction.WithRevocation())

	sendAppStoreNotification(t, server.Client, reversal).RequireStatus(t, http.StatusNoContent)
	sendAppStoreNotification(t, server.Client, refund).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, api.EntitlementStatusActive, getEntitlement(t, user).Status)
}

func TestAppStoreNotification_RefusesForgedPayload(t *testing.T) {
	t.Parallel()
	server := startStoreServer(t)
	forged := appstoretest.NewStore(t).SignNotification("REFUND", appstoretest.NewTransaction())

	sendAppStoreNotification(t, server.Client, forged).RequireError(t, api.ErrorCodeUnauthenticated)
}

func TestAppStoreNotification_RequestsRedeliveryDuringOutage(t *testing.T) {
	t.Parallel()
	server := startStoreServer(t)
	_, transaction := server.buyInAppStore(t)
	server.appStore.SetFailure(storeOutage)

	response := sendAppStoreNotification(t, server.Client, server.appStore.SignNotification("REFUND", transaction.WithRevocation()))

	assert.GreaterOrEqual(t, response.Status, http.StatusInternalServerError)
}

func TestGooglePlayNotification_VoidRefundsPurchase(t *testing.T) {
	t.Parallel()
	server := startStoreServer(t)
	user, token := server.buyInGooglePlay(t)

	server.pushNotification(t, "voidedPurchaseNotification", token).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, api.EntitlementStatusRefunded, getEntitlement(t, user).Status)
}

func TestGooglePlayNotification_RefusesSessionToken(t *testing.T) {
	t.Parallel()
	server := startStoreServer(t)
	user, token := server.buyInGooglePlay(t)

	response := sendGooglePlayNotification(t, user.Client, "voidedPurchaseNotification", token)

	response.RequireError(t, api.ErrorCodeUnauthenticated)
	assert.Equal(t, api.EntitlementStatusActive, getEntitlement(t, user).Status)
}

func TestGooglePlayNotification_LogsCauseOfRefusalWithoutToken(t *testing.T) {
	t.Parallel()
	server := startStoreServer(t)
	pushToken := server.googlePlay.SignPushToken(map[string]any{"aud": "https://other.example.test"})

	sendGooglePlayNotification(t, apitest.Client{URL: server.URL, Token: pushToken}, "testNotification", "")

	assert.Contains(t, server.Logs.String(), "expected audience")
	assert.NotContains(t, server.Logs.String(), pushToken)
}

func TestStoreNotifications_AreRefusedWithoutStoreConfiguration(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	sendAppStoreNotification(t, server.Client, "payload").RequireError(t, api.ErrorCodeStoreUnavailable)
	sendGooglePlayNotification(t, server.Client, "testNotification", "").RequireError(t, api.ErrorCodeStoreUnavailable)
}
