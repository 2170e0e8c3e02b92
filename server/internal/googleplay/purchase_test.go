package googleplay_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/entitlement"
	"biblefamilytree/server/internal/googleplay"
	"biblefamilytree/server/internal/googleplay/googleplaytest"
)

func startStore(t testing.TB) (*googleplaytest.Store, *googleplay.Client) {
	t.Helper()
	store := googleplaytest.NewStore(t)
	client, err := googleplay.NewClient(store.Config, time.Now)
	require.NoError(t, err)
	return store, client
}

func parseReceipt(t testing.TB, client *googleplay.Client, token string) entitlement.Purchase {
	t.Helper()
	purchase, err := client.ParseReceipt(token)
	require.NoError(t, err)
	return purchase
}

func TestParseReceipt_HashesTokenIntoRef(t *testing.T) {
	_, client := startStore(t)

	purchase := parseReceipt(t, client, "abc")

	assert.Equal(t, "google:ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad", purchase.Ref)
}

func TestParseReceipt_RejectsMalformedToken(t *testing.T) {
	_, client := startStore(t)
	testCases := map[string]string{
		"empty": "", "dot segment": "..", "slash": "a/b", "query": "a?b", "fragment": "a#b",
		"percent escape": "%61", "method suffix": "a:consume", "too long": strings.Repeat("a", 2049),
	}
	for name, token := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := client.ParseReceipt(token)

			assert.ErrorIs(t, err, entitlement.ErrReceiptInvalid)
		})
	}
}

func TestFetchState_MapsPurchaseToState(t *testing.T) {
	store, client := startStore(t)
	testCases := map[string]struct {
		fields   googleplaytest.Fields
		expected entitlement.PurchaseState
	}{
		"paid":         {nil, entitlement.PurchaseState{Status: entitlement.StatusActive, NeedsAcknowledgement: true}},
		"acknowledged": {googleplaytest.Fields{"acknowledgementState": 1}, entitlement.PurchaseState{Status: entitlement.StatusActive}},
		"unpaid":       {googleplaytest.Fields{"purchaseState": 2}, entitlement.PurchaseState{Status: entitlement.StatusPending}},
		"promo code":   {googleplaytest.Fields{"purchaseType": 1}, entitlement.PurchaseState{Status: entitlement.StatusActive, NeedsAcknowledgement: true}},
		"license test": {googleplaytest.Fields{"purchaseType": 0}, entitlement.PurchaseState{Status: entitlement.StatusActive, NeedsAcknowledgement: true, IsTest: true}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			purchase := parseReceipt(t, client, store.CreatePurchase(testCase.fields))

			state, err := client.FetchState(t.Context(), purchase)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, state)
		})
	}
}

func TestFetchState_RejectsAnotherProduct(t *testing.T) {
	store, client := startStore(t)
	purchase := parseReceipt(t, client, store.CreatePurchase(googleplaytest.Fields{"productId": "coins"}))

	_, err := client.FetchState(t.Context(), purchase)

	assert.ErrorIs(t, err, entitlement.ErrReceiptWrongProduct)
}

func TestFetchState_DoesNotTreatMissingStateAsPurchased(t *testing.T) {
	store, client := startStore(t)
	purchase := parseReceipt(t, client, store.CreatePurchase(googleplaytest.Fields{"purchaseState": nil}))

	_, err := client.FetchState(t.Context(), purchase)

	assert.ErrorContains(t, err, "no purchaseState")
}

func TestFetchState_RejectsBadToken(t *testing.T) {
	store, client := startStore(t)
	testCases := map[string]struct {
		statusCode int
		expected   error
	}{
		"invalid":                              {http.StatusBadRequest, entitlement.ErrReceiptInvalid},
		"purchaseTokenNotFound":                {http.StatusNotFound, entitlement.ErrReceiptInvalid},
		"purchaseTokenNoLongerValid":           {http.StatusGone, entitlement.ErrReceiptInvalid},
		"purchaseTokenDoesNotMatchProductId":   {http.StatusBadRequest, entitlement.ErrReceiptWrongProduct},
		"purchaseTokenDoesNotMatchPackageName": {http.StatusBadRequest, entitlement.ErrReceiptWrongApp},
	}
	for reason, testCase := range testCases {
		t.Run(reason, func(t *testing.T) {
			store.SetFailure(googleplaytest.NewErrorHandler(testCase.statusCode, reason))

			_, err := client.FetchState(t.Context(), parseReceipt(t, client, "token"))

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestFetchState_TreatsOtherFailuresAsTemporary(t *testing.T) {
	store, client := startStore(t)
	testCases := map[string]int{
		"authError":           http.StatusUnauthorized,
		"permissionDenied":    http.StatusForbidden,
		"applicationNotFound": http.StatusNotFound,
		"concurrentUpdate":    http.StatusConflict,
		"rateLimitExceeded":   http.StatusTooManyRequests,
		"backendError":        http.StatusServiceUnavailable,
	}
	for reason, statusCode := range testCases {
		t.Run(reason, func(t *testing.T) {
			store.SetFailure(googleplaytest.NewErrorHandler(statusCode, reason))

			_, err := client.FetchState(t.Context(), parseReceipt(t, client, "token"))

			require.ErrorContains(t, err, reason)
			assert.False(t, entitlement.IsRejection(err))
		})
	}
}

func TestFetchState_OmitsTokenFromNetworkError(t *testing.T) {
	store, client := startStore(t)
	token := store.CreatePurchase(nil)
	store.SetFailure(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	_, err := client.FetchState(t.Context(), parseReceipt(t, client, token))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), token)
}

func TestAcknowledge_MarksPurchaseInStore(t *testing.T) {
	store, client := startStore(t)
	token := store.CreatePurchase(nil)

	require.NoError(t, client.Acknowledge(t.Context(), parseReceipt(t, client, token)))

	assert.True(t, store.IsAcknowledged(token))
}
