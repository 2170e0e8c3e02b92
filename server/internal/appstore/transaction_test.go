package appstore_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/appstore"
	"biblefamilytree/server/internal/appstore/appstoretest"
	"biblefamilytree/server/internal/entitlement"
)

func startStore(t testing.TB) (*appstoretest.Store, *appstore.Client) {
	t.Helper()
	store := appstoretest.NewStore(t)
	client, err := appstore.NewClient(store.Config, time.Now)
	require.NoError(t, err)
	return store, client
}

func parseReceipt(t testing.TB, client *appstore.Client, receipt string) entitlement.Purchase {
	t.Helper()
	purchase, err := client.ParseReceipt(receipt)
	require.NoError(t, err)
	return purchase
}

func TestParseReceipt_KeysPurchaseByEnvironmentAndOriginalTransaction(t *testing.T) {
	store, client := startStore(t)
	transaction := appstoretest.NewTransaction().With("transactionId", "2002").With("originalTransactionId", "1001")

	purchase := parseReceipt(t, client, store.Record(transaction))

	assert.Equal(t, entitlement.Purchase{Ref: "apple:Production:1001", LookupKey: "2002"}, purchase)
}

func TestParseReceipt_RejectsUnexpectedField(t *testing.T) {
	store, client := startStore(t)
	testCases := map[string]struct {
		field    string
		value    any
		expected error
	}{
		"another app":                      {"bundleId", "test.example.other", entitlement.ErrReceiptWrongApp},
		"another product":                  {"productId", "coins", entitlement.ErrReceiptWrongProduct},
		"a consumable":                     {"type", "Consumable", entitlement.ErrReceiptWrongProduct},
		"Xcode environment":                {"environment", "Xcode", entitlement.ErrReceiptInvalid},
		"LocalTesting environment":         {"environment", "LocalTesting", entitlement.ErrReceiptInvalid},
		"no original transaction id":       {"originalTransactionId", "", entitlement.ErrReceiptInvalid},
		"no signing date":                  {"signedDate", nil, entitlement.ErrReceiptInvalid},
		"signed after certificate expired": {"signedDate", appstoretest.SigningTime.AddDate(0, 0, 2).UnixMilli(), entitlement.ErrReceiptInvalid},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			receipt := store.Chain.Sign(t, appstoretest.NewTransaction().With(testCase.field, testCase.value))

			_, err := client.ParseReceipt(receipt)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestParseReceipt_RejectsUntrustedChain(t *testing.T) {
	store, client := startStore(t)
	leaf, intermediate, root := store.Chain[0], store.Chain[1], store.Chain[2]
	foreignChain := appstoretest.NewChain(t)
	unmarkedIntermediate := root.IssueIntermediate(t, appstoretest.LeafOID)
	testCases := map[string]appstoretest.Chain{
		"another root":                       foreignChain,
		"trusted root appended to another":   {foreignChain[0], foreignChain[1], root},
		"leaf without its extension":         {intermediate.IssueLeaf(t, appstoretest.IntermediateOID), intermediate, root},
		"intermediate without its extension": {unmarkedIntermediate.IssueLeaf(t, appstoretest.LeafOID), unmarkedIntermediate, root},
		"leaf issued by the root":            {root.IssueLeaf(t, appstoretest.LeafOID), intermediate, root},
		"signed with another key":            {{Certificate: leaf.Certificate, Key: foreignChain[0].Key}, intermediate, root},
		"two certificates":                   {leaf, intermediate},
	}
	for name, chain := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := client.ParseReceipt(chain.Sign(t, appstoretest.NewTransaction()))

			assert.ErrorIs(t, err, entitlement.ErrReceiptInvalid)
		})
	}
}

func TestParseReceipt_RejectsReplacedPayload(t *testing.T) {
	store, client := startStore(t)
	segments := strings.Split(store.Record(appstoretest.NewTransaction()), ".")
	segments[1] = strings.Split(store.Record(appstoretest.NewTransaction()), ".")[1]

	_, err := client.ParseReceipt(strings.Join(segments, "."))

	assert.ErrorIs(t, err, entitlement.ErrReceiptInvalid)
}

func TestParseReceipt_RejectsUnsignedToken(t *testing.T) {
	_, client := startStore(t)
	receipt, err := jwt.NewWithClaims(jwt.SigningMethodNone, jwt.MapClaims(appstoretest.NewTransaction())).
		SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	_, err = client.ParseReceipt(receipt)

	assert.ErrorIs(t, err, entitlement.ErrReceiptInvalid)
}

func TestFetchState_ReportsRefundOfReceiptSignedEarlier(t *testing.T) {
	store, client := startStore(t)
	transaction := appstoretest.NewTransaction()
	purchase := parseReceipt(t, client, store.Record(transaction))
	store.Record(transaction.WithRevocation())

	state, err := client.FetchState(t.Context(), purchase)

	require.NoError(t, err)
	assert.Equal(t, entitlement.StatusRefunded, state.Status)
}

func TestFetchState_UsesSandboxForSandboxPurchase(t *testing.T) {
	store, client := startStore(t)
	purchase := parseReceipt(t, client, store.Record(appstoretest.NewTransaction().With("environment", "Sandbox")))

	state, err := client.FetchState(t.Context(), purchase)

	require.NoError(t, err)
	assert.Equal(t, entitlement.PurchaseState{Status: entitlement.StatusActive, IsTest: true}, state)
}

func TestFetchState_TreatsUnknownTransactionAsTemporary(t *testing.T) {
	store, client := startStore(t)
	purchase := parseReceipt(t, client, store.Chain.Sign(t, appstoretest.NewTransaction()))

	_, err := client.FetchState(t.Context(), purchase)

	require.ErrorContains(t, err, "errorCode 4040010")
	assert.False(t, entitlement.IsRejection(err))
}

func TestFetchState_RefusesUntrustworthyResponse(t *testing.T) {
	store, client := startStore(t)
	transaction := appstoretest.NewTransaction()
	purchase := parseReceipt(t, client, store.Record(transaction))
	testCases := map[string]string{
		"signed under another root": appstoretest.NewChain(t).Sign(t, transaction),
		"about another purchase":    store.Chain.Sign(t, appstoretest.NewTransaction()),
	}
	for name, signedTransaction := range testCases {
		t.Run(name, func(t *testing.T) {
			store.SetFailure(func(writer http.ResponseWriter, _ *http.Request) {
				_, _ = writer.Write([]byte(`{"signedTransactionInfo": "` + signedTransaction + `"}`))
			})

			_, err := client.FetchState(t.Context(), purchase)

			require.Error(t, err)
			assert.False(t, entitlement.IsRejection(err))
		})
	}
}

func TestFetchState_ReportsRetryAfter(t *testing.T) {
	store, client := startStore(t)
	purchase := parseReceipt(t, client, store.Record(appstoretest.NewTransaction()))
	store.SetFailure(func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Retry-After", "1709294460000")
		writer.WriteHeader(http.StatusTooManyRequests)
	})

	_, err := client.FetchState(t.Context(), purchase)

	var rateLimit *entitlement.RateLimitError
	require.ErrorAs(t, err, &rateLimit)
	assert.Equal(t, time.UnixMilli(1709294460000), rateLimit.RetryAt)
}
