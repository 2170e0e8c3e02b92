package entitlement_test

import (
	"errors"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/appstore/appstoretest"
	"biblefamilytree/server/internal/entitlement"
	"biblefamilytree/server/internal/googleplay/googleplaytest"
)

func TestVerifyReceipt_KeepsGrantTimeWhenRepeated(t *testing.T) {
	f := newFixture(t)
	receipt := f.appStore.Record(appstoretest.NewTransaction())
	grantedAt := time.Date(2027, time.January, 2, 3, 4, 5, 0, time.UTC)
	f.service.Now = func() time.Time { return grantedAt }
	f.submitReceipt(apple, receipt)
	f.service.Now = time.Now

	record, err := f.service.VerifyReceipt(t.Context(), f.userID, apple, receipt)

	require.NoError(t, err)
	assert.Equal(t, &grantedAt, record.GrantedAt)
}

func TestVerifyReceipt_IgnoresSurroundingWhitespace(t *testing.T) {
	f := newFixture(t)

	f.submitReceipt(google, " "+f.googlePlay.CreatePurchase(nil)+"\r\n")

	assert.Equal(t, entitlement.StatusActive, f.getStatus(f.userID))
}

func TestVerifyReceipt_LeavesNoRowAfterRejection(t *testing.T) {
	f := newFixture(t)
	testCases := map[string]struct {
		providerName string
		receipt      string
		expected     error
	}{
		"unknown token":       {google, "forged-token", entitlement.ErrReceiptInvalid},
		"canceled purchase":   {google, f.googlePlay.CreatePurchase(googleplaytest.Fields{"purchaseState": 1}), entitlement.ErrReceiptCanceled},
		"license test":        {google, f.googlePlay.CreatePurchase(googleplaytest.Fields{"purchaseType": 0}), entitlement.ErrReceiptTestPurchase},
		"sandbox transaction": {apple, f.appStore.Record(appstoretest.NewTransaction().With("environment", "Sandbox")), entitlement.ErrReceiptTestPurchase},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			err := f.verifyReceipt(f.userID, testCase.providerName, testCase.receipt)

			assert.ErrorIs(t, err, testCase.expected)
			assert.Equal(t, entitlement.StatusNone, f.getStatus(f.userID))
		})
	}
}

func TestVerifyReceipt_AcceptsTestPurchaseOfTestAccount(t *testing.T) {
	f := newFixture(t)
	receipts := map[string]string{
		apple:  f.appStore.Record(appstoretest.NewTransaction().With("environment", "Sandbox")),
		google: f.googlePlay.CreatePurchase(googleplaytest.Fields{"purchaseType": 0}),
	}
	for providerName, receipt := range receipts {
		t.Run(providerName, func(t *testing.T) {
			userID := f.createUser()
			f.service.TestAccountEmails = []string{" " + strings.ToUpper(f.getEmail(userID))}

			require.NoError(t, f.verifyReceipt(userID, providerName, receipt))

			assert.Equal(t, entitlement.StatusActive, f.getStatus(userID))
		})
	}
}

func TestVerifyReceipt_RefusesTestPurchaseOfDeletedTestAccount(t *testing.T) {
	f := newFixture(t)
	token := f.googlePlay.CreatePurchase(googleplaytest.Fields{"purchaseType": 0})
	f.service.TestAccountEmails = []string{f.getEmail(f.userID)}
	f.submitReceipt(google, token)
	f.deleteUser(f.userID)

	err := f.verifyReceipt(f.createUser(), google, token)

	assert.ErrorIs(t, err, entitlement.ErrReceiptTestPurchase)
}

func TestVerifyReceipt_GrantsOneOfConcurrentAccounts(t *testing.T) {
	f := newFixture(t)
	receipt := f.appStore.Record(appstoretest.NewTransaction())
	results := make([]error, 8)
	var requests sync.WaitGroup

	for index := range results {
		userID := f.createUser()
		requests.Go(func() { results[index] = f.verifyReceipt(userID, apple, receipt) })
	}
	requests.Wait()

	claimed := entitlement.ErrReceiptAlreadyClaimed
	assert.ElementsMatch(t, []error{nil, claimed, claimed, claimed, claimed, claimed, claimed, claimed}, results)
}

func TestVerifyReceipt_RefusesRestoredTransactionOfAnotherAccount(t *testing.T) {
	f := newFixture(t)
	transaction := appstoretest.NewTransaction()
	f.submitReceipt(apple, f.appStore.Record(transaction))

	err := f.verifyReceipt(f.createUser(), apple, f.appStore.Record(transaction.With("transactionId", "2002")))

	assert.ErrorIs(t, err, entitlement.ErrReceiptAlreadyClaimed)
}

func TestVerifyReceipt_RefusesReceiptSignedBeforeRefund(t *testing.T) {
	f := newFixture(t)
	transaction := appstoretest.NewTransaction()
	receipt := f.appStore.Record(transaction)
	f.refundTransaction(transaction)

	err := f.verifyReceipt(f.userID, apple, receipt)

	assert.ErrorIs(t, err, entitlement.ErrReceiptRefunded)
}

func TestVerifyReceipt_AcceptsRepurchaseUnderSameOriginalTransaction(t *testing.T) {
	f := newFixture(t)
	transaction := appstoretest.NewTransaction()
	f.submitReceipt(apple, f.appStore.Record(transaction))
	f.refundTransaction(transaction)

	f.submitReceipt(apple, f.appStore.Record(transaction.With("transactionId", "2002")))

	assert.Equal(t, entitlement.StatusActive, f.getStatus(f.userID))
}

func TestVerifyReceipt_AcceptsRepurchaseBeforeRefundNotification(t *testing.T) {
	f := newFixture(t)
	transaction := appstoretest.NewTransaction()
	f.submitReceipt(apple, f.appStore.Record(transaction))
	f.appStore.Record(transaction.WithRevocation())

	f.submitReceipt(apple, f.appStore.Record(transaction.With("transactionId", "2002")))

	assert.Equal(t, entitlement.StatusActive, f.getStatus(f.userID))
}

func TestVerifyReceipt_KeepsRepurchaseWhenRefundedReceiptIsRepeated(t *testing.T) {
	f := newFixture(t)
	transaction := appstoretest.NewTransaction()
	refundedReceipt := f.appStore.Record(transaction)
	f.submitReceipt(apple, refundedReceipt)
	f.refundTransaction(transaction)
	f.submitReceipt(apple, f.appStore.Record(transaction.With("transactionId", "2002")))

	f.submitReceipt(apple, refundedReceipt)

	assert.Equal(t, entitlement.StatusActive, f.getStatus(f.userID))
}

func TestVerifyReceipt_KeepsAccessWhenStoreNoLongerKnowsToken(t *testing.T) {
	f := newFixture(t)
	token := f.googlePlay.CreatePurchase(nil)
	f.submitReceipt(google, token)
	f.googlePlay.SetFailure(googleplaytest.NewErrorHandler(http.StatusGone, "purchaseTokenNoLongerValid"))

	f.submitReceipt(google, token)

	assert.Equal(t, entitlement.StatusActive, f.getStatus(f.userID))
}

func TestVerifyReceipt_GrantsWhenQueueIsUnavailable(t *testing.T) {
	f := newFixture(t)
	f.queue.err = errors.New("connection refused")

	f.submitReceipt(google, f.googlePlay.CreatePurchase(nil))

	assert.Equal(t, entitlement.StatusActive, f.getStatus(f.userID))
}

func TestVerifyReceipt_KeepsTokenOutOfLogAndQueue(t *testing.T) {
	f := newFixture(t)
	token := f.googlePlay.CreatePurchase(nil)
	f.googlePlay.SetFailure(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	f.submitReceipt(google, token)

	require.Contains(t, f.logOutput.String(), "lookup failed")
	require.Len(t, f.queue.purchaseRefs, 1)
	assert.NotContains(t, f.logOutput.String()+f.queue.purchaseRefs[0], token)
}

func TestGetEntitlement_PrefersActivePurchase(t *testing.T) {
	f := newFixture(t)
	refundedToken := f.googlePlay.CreatePurchase(nil)
	f.submitReceipt(google, refundedToken)
	f.submitDuringOutage(f.googlePlay.CreatePurchase(nil))
	f.submitReceipt(google, f.googlePlay.CreatePurchase(nil))

	f.sendNotification(entitlement.NotificationVoided, google, refundedToken)

	assert.Equal(t, entitlement.StatusActive, f.getStatus(f.userID))
}

func TestHasActive_IsFalseWhilePending(t *testing.T) {
	f := newFixture(t)
	f.submitDuringOutage(f.googlePlay.CreatePurchase(nil))

	hasActive, err := entitlement.HasActive(t.Context(), f.service.DB, f.userID)

	require.NoError(t, err)
	assert.False(t, hasActive)
}
