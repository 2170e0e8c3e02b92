package entitlement_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/entitlement"
	"biblefamilytree/server/internal/googleplay/googleplaytest"
)

func (f *fixture) processPurchase(token string) error {
	return f.service.ProcessPurchase(f.t.Context(), f.getPurchaseRef(google, token))
}

func TestProcessPurchase_ActivatesAndAcknowledgesPendingPurchase(t *testing.T) {
	f := newFixture(t)
	token := f.googlePlay.CreatePurchase(nil)
	f.submitDuringOutage(token)

	require.NoError(t, f.processPurchase(token))

	assert.Equal(t, entitlement.StatusActive, f.getStatus(f.userID))
	assert.True(t, f.googlePlay.IsAcknowledged(token))
}

func TestProcessPurchase_FailsWhileStoreIsUnavailable(t *testing.T) {
	f := newFixture(t)
	token := f.googlePlay.CreatePurchase(nil)
	f.googlePlay.SetFailure(storeOutage)
	f.submitReceipt(google, token)

	require.ErrorContains(t, f.processPurchase(token), "503")

	assert.Equal(t, entitlement.StatusPending, f.getStatus(f.userID))
}

func TestProcessPurchase_DeletesRejectedPurchaseWithoutRetry(t *testing.T) {
	f := newFixture(t)
	token := f.googlePlay.CreatePurchase(googleplaytest.Fields{"purchaseState": 1})
	f.submitDuringOutage(token)

	require.NoError(t, f.processPurchase(token))

	assert.Equal(t, entitlement.StatusNone, f.getStatus(f.userID))
}

func TestProcessPurchase_DoesNotAcknowledgeVoidedPurchase(t *testing.T) {
	f := newFixture(t)
	token := f.googlePlay.CreatePurchase(nil)
	f.submitReceipt(google, token)
	f.sendNotification(entitlement.NotificationVoided, google, token)

	require.NoError(t, f.processPurchase(token))

	assert.False(t, f.googlePlay.IsAcknowledged(token))
}

func TestRequeuePurchases_EnqueuesOnlyUnfinishedPurchases(t *testing.T) {
	f := newFixture(t)
	pending, unacknowledged, finished := f.googlePlay.CreatePurchase(nil), f.googlePlay.CreatePurchase(nil), f.googlePlay.CreatePurchase(nil)
	f.submitDuringOutage(pending)
	f.submitReceipt(google, unacknowledged)
	f.submitReceipt(google, finished)
	require.NoError(t, f.processPurchase(finished))
	f.queue.purchaseRefs = nil

	require.NoError(t, f.service.RequeuePurchases(t.Context()))

	assert.Subset(t, f.queue.purchaseRefs, []string{f.getPurchaseRef(google, pending), f.getPurchaseRef(google, unacknowledged)})
	assert.NotContains(t, f.queue.purchaseRefs, f.getPurchaseRef(google, finished))
}
