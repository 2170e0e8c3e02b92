// Package appstoretest provides a mock App Store Server API on loopback and a test certificate chain.
package appstoretest

import (
	"crypto/ecdsa"
	"crypto/rand"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/appstore"
)

const (
	bundleID   = "test.example.app"
	appAppleID = 1234
	productID  = "scholar"
	issuerID   = "test-issuer"
	keyID      = "test-key"
)

// Transaction is the payload of a signed transaction.
type Transaction map[string]any

// With returns a copy of the transaction in which field has value.
func (t Transaction) With(field string, value any) Transaction {
	changed := maps.Clone(t)
	changed[field] = value
	return changed
}

// WithRevocation returns a copy of the transaction as it is after a refund.
func (t Transaction) WithRevocation() Transaction {
	return t.With("revocationDate", SigningTime.UnixMilli())
}

// NewTransaction returns a production purchase of the product, with a unique id.
func NewTransaction() Transaction {
	transactionID := rand.Text()
	return Transaction{
		"bundleId":              bundleID,
		"productId":             productID,
		"type":                  "Non-Consumable",
		"environment":           "Production",
		"transactionId":         transactionID,
		"originalTransactionId": transactionID,
		"signedDate":            SigningTime.UnixMilli(),
	}
}

// Store is the mock. It serves the production and sandbox environments under separate paths.
type Store struct {
	Chain Chain
	// Config connects a client to this store.
	Config appstore.Config

	t      testing.TB
	apiKey *ecdsa.PrivateKey

	mutex               sync.Mutex
	signedTransactions  map[string]string
	failedNotifications []string
	failure             http.HandlerFunc
}

// NewStore starts a store that stops when the test ends.
func NewStore(t testing.TB) *Store {
	t.Helper()
	store := &Store{Chain: NewChain(t), t: t, apiKey: generateKey(t), signedTransactions: map[string]string{}}
	routes := http.NewServeMux()
	routes.HandleFunc("GET /{environment}/inApps/v1/transactions/{id}", store.wrapHandler(store.serveTransaction))
	routes.HandleFunc("POST /Production/inApps/v1/notifications/history", store.wrapHandler(store.serveHistory))
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)

	keyDER, err := x509.MarshalPKCS8PrivateKey(store.apiKey)
	require.NoError(t, err)
	store.Config = appstore.Config{
		BundleID:           bundleID,
		AppAppleID:         appAppleID,
		ProductID:          productID,
		IssuerID:           issuerID,
		KeyID:              keyID,
		PrivateKeyPEM:      pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER}),
		RootCertificateDER: store.Chain[2].Raw,
		Endpoints:          appstore.Endpoints{ProductionURL: server.URL + "/Production", SandboxURL: server.URL + "/Sandbox"},
	}
	return store
}

// Record makes transaction the store's current state of that purchase and returns its receipt.
func (s *Store) Record(transaction Transaction) string {
	receipt := s.Chain.Sign(s.t, transaction)
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.signedTransactions[transaction["environment"].(string)+"/"+transaction["transactionId"].(string)] = receipt
	return receipt
}

// NewNotification returns the payload of a notification that carries signedTransaction.
// dataOverrides replaces fields of its data object.
func NewNotification(notificationType, signedTransaction string, dataOverrides map[string]any) map[string]any {
	data := map[string]any{
		"bundleId":              bundleID,
		"appAppleId":            appAppleID,
		"environment":           "Production",
		"signedTransactionInfo": signedTransaction,
	}
	maps.Copy(data, dataOverrides)
	return map[string]any{"notificationType": notificationType, "signedDate": SigningTime.UnixMilli(), "data": data}
}

// SignNotification returns the signedPayload of a production notification about transaction.
func (s *Store) SignNotification(notificationType string, transaction Transaction) string {
	return s.Chain.Sign(s.t, NewNotification(notificationType, s.Chain.Sign(s.t, transaction), nil))
}

// AddFailedNotification adds signedPayload to the history of undelivered notifications.
func (s *Store) AddFailedNotification(signedPayload string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failedNotifications = append(s.failedNotifications, signedPayload)
}

// SetFailure makes failure answer every request. Nil restores normal service.
func (s *Store) SetFailure(failure http.HandlerFunc) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failure = failure
}

func (s *Store) wrapHandler(handler http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		switch {
		case !s.isAuthorized(request):
			writer.WriteHeader(http.StatusUnauthorized)
		case s.failure != nil:
			s.failure(writer, request)
		default:
			handler(writer, request)
		}
	}
}

func (s *Store) isAuthorized(request *http.Request) bool {
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "), claims,
		func(*jwt.Token) (any, error) { return &s.apiKey.PublicKey, nil },
		jwt.WithIssuer(issuerID), jwt.WithAudience("appstoreconnect-v1"), jwt.WithExpirationRequired())
	return err == nil && token.Header["kid"] == keyID && claims["bid"] == bundleID
}

func (s *Store) serveTransaction(writer http.ResponseWriter, request *http.Request) {
	signedTransaction, ok := s.signedTransactions[request.PathValue("environment")+"/"+request.PathValue("id")]
	if !ok {
		http.Error(writer, `{"errorCode": 4040010}`, http.StatusNotFound)
		return
	}
	_ = json.NewEncoder(writer).Encode(map[string]string{"signedTransactionInfo": signedTransaction})
}

// serveHistory returns one notification per page.
func (s *Store) serveHistory(writer http.ResponseWriter, request *http.Request) {
	index, _ := strconv.Atoi(request.URL.Query().Get("paginationToken"))
	history := []map[string]string{}
	if index < len(s.failedNotifications) {
		history = append(history, map[string]string{"signedPayload": s.failedNotifications[index]})
	}
	_ = json.NewEncoder(writer).Encode(map[string]any{
		"notificationHistory": history,
		"hasMore":             index+1 < len(s.failedNotifications),
		"paginationToken":     strconv.Itoa(index + 1),
	})
}
