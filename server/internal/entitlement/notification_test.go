package entitlement_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/appstore/appstoretest"
	"biblefamilytree/server/internal/entitlement"
	"biblefamilytree/server/internal/googleplay/googleplaytest"
)

func TestHandleNotification_VoidBeforeVerificationRefusesReceipt(t *testing.T) {
	f := newFixture(t)
	token := f.googlePlay.CreatePurchase(nil)

	f.sendNotification(entitlement.NotificationVoided, google, token)

	assert.ErrorIs(t, f.verifyReceipt(f.userID, google, token), entitlement.ErrReceiptRefunded)
}

func TestHandleNotification_VoidSurvivesRepeatedAndLateNotifications(t *testing.T) {
	f := newFixture(t)
	token := f.googlePlay.CreatePurchase(nil)
	f.submitReceipt(google, token)

	f.sendNotification(entitlement.NotificationVoided, google, token)
	f.sendNotification(entitlement.NotificationVoided, google, token)
	f.sendNotification(entitlement.NotificationChanged, google, token)

	assert.Equal(t, entitlement.StatusRefunded, f.getStatus(f.userID))
}

func TestHandleNotification_VoidSurvivesLateVerification(t *testing.T) {
	f := newFixture(t)
	token := f.googlePlay.CreatePurchase(nil)
	f.delayNextLookup(google, func() { f.sendNotification(entitlement.NotificationVoided, google, token) })

	err := f.verifyReceipt(f.userID, google, token)

	assert.ErrorIs(t, err, entitlement.ErrReceiptRefunded)
}

func TestHandleNotification_RefundSurvivesLateVerification(t *testing.T) {
	f := newFixture(t)
	transaction := appstoretest.NewTransaction()
	receipt := f.appStore.Record(transaction)
	f.delayNextLookup(apple, func() { f.refundTransaction(transaction) })

	err := f.verifyReceipt(f.userID, apple, receipt)

	assert.ErrorIs(t, err, entitlement.ErrReceiptRefunded)
}

func TestHandleNotification_RefundSurvivesAccountDeletion(t *testing.T) {
	f := newFixture(t)
	token := f.googlePlay.CreatePurchase(nil)
	f.submitReceipt(google, token)
	f.deleteUser(f.userID)

	f.sendNotification(entitlement.NotificationVoided, google, token)

	assert.ErrorIs(t, f.verifyReceipt(f.createUser(), google, token), entitlement.ErrReceiptRefunded)
}

func TestHandleNotification_ReversalRestoresAccess(t *testing.T) {
	f := newFixture(t)
	transaction := appstoretest.NewTransaction()
	f.submitReceipt(apple, f.appStore.Record(transaction))
	f.refundTransaction(transaction)

	f.sendNotification(entitlement.NotificationChanged, apple, f.appStore.Record(transaction))

	assert.Equal(t, entitlement.StatusActive, f.getStatus(f.userID))
}

func TestHandleNotification_PaymentActivatesAndEnqueuesPendingPurchase(t *testing.T) {
	f := newFixture(t)
	token := f.googlePlay.CreatePurchase(googleplaytest.Fields{"purchaseState": 2})
	f.submitReceipt(google, token)
	f.queue.purchaseRefs = nil
	f.googlePlay.UpdatePurchase(token, googleplaytest.Fields{"purchaseState": 0})

	f.sendNotification(entitlement.NotificationChanged, google, token)

	assert.Equal(t, entitlement.StatusActive, f.getStatus(f.userID))
	assert.Equal(t, []string{f.getPurchaseRef(google, token)}, f.queue.purchaseRefs)
}

func TestHandleNotification_CancellationRefundsActivePurchase(t *testing.T) {
	f := newFixture(t)
	token := f.googlePlay.CreatePurchase(nil)
	f.submitReceipt(google, token)
	f.googlePlay.UpdatePurchase(token, googleplaytest.Fields{"purchaseState": 1})

	f.sendNotification(entitlement.NotificationChanged, google, token)

	assert.Equal(t, entitlement.StatusRefunded, f.getStatus(f.userID))
}

func TestPollRefunds_AppliesUndeliveredAppStoreRefund(t *testing.T) {
	f := newFixture(t)
	transaction := appstoretest.NewTransaction()
	f.submitReceipt(apple, f.appStore.Record(transaction))
	f.appStore.Record(transaction.WithRevocation())
	f.appStore.AddFailedNotification(f.appStore.SignNotification("REFUND", transaction.WithRevocation()))

	require.NoError(t, f.service.PollRefunds(t.Context()))

	assert.Equal(t, entitlement.StatusRefunded, f.getStatus(f.userID))
}

func TestPollRefunds_AppliesAppStoreRefundAfterUnverifiableEntry(t *testing.T) {
	f := newFixture(t)
	transaction := appstoretest.NewTransaction()
	f.submitReceipt(apple, f.appStore.Record(transaction))
	f.appStore.Record(transaction.WithRevocation())
	f.appStore.AddFailedNotification("not a JWS")
	f.appStore.AddFailedNotification(f.appStore.SignNotification("REFUND", transaction.WithRevocation()))

	require.ErrorContains(t, f.service.PollRefunds(t.Context()), "notification history")

	assert.Equal(t, entitlement.StatusRefunded, f.getStatus(f.userID))
}

func TestPollRefunds_AppliesVoidedPurchaseWhileOtherStoreFails(t *testing.T) {
	f := newFixture(t)
	token := f.googlePlay.CreatePurchase(nil)
	f.submitReceipt(google, token)
	f.googlePlay.VoidPurchase(token)
	f.appStore.SetFailure(storeOutage)

	require.ErrorContains(t, f.service.PollRefunds(t.Context()), `provider "apple"`)

	assert.Equal(t, entitlement.StatusRefunded, f.getStatus(f.userID))
}
