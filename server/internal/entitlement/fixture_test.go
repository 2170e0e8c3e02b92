package entitlement_test

import (
	"bytes"
	"context"
	"log/slog"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/appstore"
	"biblefamilytree/server/internal/appstore/appstoretest"
	"biblefamilytree/server/internal/auth"
	"biblefamilytree/server/internal/entitlement"
	"biblefamilytree/server/internal/googleplay"
	"biblefamilytree/server/internal/googleplay/googleplaytest"
	"biblefamilytree/server/internal/testdb"
)

const (
	apple  = appstore.ProviderName
	google = googleplay.ProviderName
)

var storeOutage = googleplaytest.NewErrorHandler(http.StatusServiceUnavailable, "backendError")

func TestMain(m *testing.M) {
	testdb.Main(m)
}

// recordingQueue stores purchase refs and leaves their processing to the test.
type recordingQueue struct {
	mutex        sync.Mutex
	purchaseRefs []string
	err          error
}

func (q *recordingQueue) EnqueuePurchase(_ context.Context, purchaseRef string) error {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.purchaseRefs = append(q.purchaseRefs, purchaseRef)
	return q.err
}

// fixture is a service on MySQL, with the real store clients connected to mock stores.
type fixture struct {
	t          *testing.T
	service    *entitlement.Service
	appStore   *appstoretest.Store
	googlePlay *googleplaytest.Store
	queue      *recordingQueue
	logOutput  *bytes.Buffer
	userID     string
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{
		t:          t,
		appStore:   appstoretest.NewStore(t),
		googlePlay: googleplaytest.NewStore(t),
		queue:      &recordingQueue{},
		logOutput:  &bytes.Buffer{},
	}
	appStoreClient, err := appstore.NewClient(f.appStore.Config, time.Now)
	require.NoError(t, err)
	googlePlayClient, err := googleplay.NewClient(f.googlePlay.Config, time.Now)
	require.NoError(t, err)
	f.service = &entitlement.Service{
		DB:        testdb.Open(t),
		Providers: map[string]entitlement.Provider{apple: appStoreClient, google: googlePlayClient},
		Queue:     f.queue,
		Now:       time.Now,
		Logger:    slog.New(slog.NewTextHandler(f.logOutput, nil)),
	}
	f.userID = f.createUser()
	return f
}

func (f *fixture) createUser() string {
	return testdb.CreateUser(f.t, f.service.DB)
}

func (f *fixture) getEmail(userID string) string {
	var user auth.User
	require.NoError(f.t, f.service.DB.Take(&user, "id = ?", userID).Error)
	return *user.Email
}

func (f *fixture) deleteUser(userID string) {
	changes := map[string]any{"email": nil, "deleted_at": time.Now()}
	require.NoError(f.t, f.service.DB.Model(&auth.User{ID: userID}).Updates(changes).Error)
}

func (f *fixture) verifyReceipt(userID, providerName, receipt string) error {
	_, err := f.service.VerifyReceipt(f.t.Context(), userID, providerName, receipt)
	return err
}

// submitReceipt verifies receipt for the fixture's user and requires success.
func (f *fixture) submitReceipt(providerName, receipt string) {
	f.t.Helper()
	require.NoError(f.t, f.verifyReceipt(f.userID, providerName, receipt))
}

// submitDuringOutage leaves the purchase of token pending.
func (f *fixture) submitDuringOutage(token string) {
	f.t.Helper()
	f.googlePlay.SetFailure(storeOutage)
	f.submitReceipt(google, token)
	f.googlePlay.SetFailure(nil)
}

func (f *fixture) getStatus(userID string) entitlement.Status {
	f.t.Helper()
	record, err := f.service.GetEntitlement(f.t.Context(), userID)
	require.NoError(f.t, err)
	return record.Status
}

func (f *fixture) getPurchaseRef(providerName, receipt string) string {
	f.t.Helper()
	purchase, err := f.service.Providers[providerName].ParseReceipt(receipt)
	require.NoError(f.t, err)
	return purchase.Ref
}

func (f *fixture) sendNotification(kind entitlement.NotificationKind, providerName, receipt string) {
	f.t.Helper()
	notification := entitlement.Notification{Kind: kind, PurchaseRef: f.getPurchaseRef(providerName, receipt)}
	require.NoError(f.t, f.service.HandleNotification(f.t.Context(), providerName, notification))
}

// refundTransaction revokes transaction in the App Store and delivers the notification.
func (f *fixture) refundTransaction(transaction appstoretest.Transaction) {
	f.t.Helper()
	f.sendNotification(entitlement.NotificationChanged, apple, f.appStore.Record(transaction.WithRevocation()))
}

// delayNextLookup runs action after the store has answered the next lookup and before the service sees the answer.
func (f *fixture) delayNextLookup(providerName string, action func()) {
	provider := f.service.Providers[providerName]
	f.service.Providers[providerName] = delayedProvider{Provider: provider, afterFetch: func() {
		f.service.Providers[providerName] = provider
		action()
	}}
}

type delayedProvider struct {
	entitlement.Provider
	afterFetch func()
}

func (p delayedProvider) FetchState(ctx context.Context, purchase entitlement.Purchase) (entitlement.PurchaseState, error) {
	defer p.afterFetch()
	return p.Provider.FetchState(ctx, purchase)
}
