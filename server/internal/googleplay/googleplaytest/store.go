// Package googleplaytest provides a mock of Google's purchase, token and key set endpoints on loopback.
package googleplaytest

import (
	"crypto/rand"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"sync"
	"testing"

	"biblefamilytree/server/internal/googleplay"
)

const (
	packageName = "test.example.app"
	productID   = "scholar"
)

// Fields holds fields of a ProductPurchase resource.
type Fields map[string]any

// Store is the mock.
type Store struct {
	// Config connects a client to this store.
	Config googleplay.Config

	t testing.TB

	mutex        sync.Mutex
	purchases    map[string]Fields
	voidedTokens []string
	failure      http.HandlerFunc
}

// NewStore starts a store that stops when the test ends.
func NewStore(t testing.TB) *Store {
	t.Helper()
	store := &Store{t: t, purchases: map[string]Fields{}}
	const purchasesPath = "/androidpublisher/v3/applications/" + packageName + "/purchases"
	const tokenPath = purchasesPath + "/products/" + productID + "/tokens/{token}"
	routes := http.NewServeMux()
	routes.HandleFunc("POST /token", serveAccessToken)
	routes.HandleFunc("GET /certs", serveKeySet)
	routes.HandleFunc("GET "+tokenPath, store.wrapHandler(store.servePurchase))
	routes.HandleFunc("POST "+tokenPath, store.wrapHandler(store.serveAcknowledgement))
	routes.HandleFunc("GET "+purchasesPath+"/voidedpurchases", store.wrapHandler(store.serveVoidedPurchases))
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)

	store.Config = googleplay.Config{
		PackageName:        packageName,
		ProductID:          productID,
		ServiceAccountJSON: store.encodeServiceAccount(),
		PushAudience:       pushAudience,
		PushAccountEmail:   pushAccountEmail,
		Endpoints: googleplay.Endpoints{
			PublisherURL: server.URL,
			TokenURL:     server.URL + "/token",
			KeySetURL:    server.URL + "/certs",
		},
	}
	return store
}

// CreatePurchase records a paid, unacknowledged purchase with overrides applied, and returns its token.
func (s *Store) CreatePurchase(overrides Fields) string {
	token := rand.Text() + ".AO-J1Ow_" + rand.Text()
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.purchases[token] = Fields{"purchaseState": 0, "acknowledgementState": 0, "purchaseTimeMillis": "1709294400000"}
	maps.Copy(s.purchases[token], overrides)
	return token
}

// UpdatePurchase replaces fields of the purchase of token.
func (s *Store) UpdatePurchase(token string, changes Fields) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	maps.Copy(s.purchases[token], changes)
}

// IsAcknowledged reports whether the purchase of token was acknowledged.
func (s *Store) IsAcknowledged(token string) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.purchases[token]["acknowledgementState"] == 1
}

// VoidPurchase adds token to the voided purchases. Its lookup still reports it as purchased.
func (s *Store) VoidPurchase(token string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.voidedTokens = append(s.voidedTokens, token)
}

// SetFailure makes failure answer every purchase request. Nil restores normal service.
func (s *Store) SetFailure(failure http.HandlerFunc) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failure = failure
}

// NewErrorHandler returns a handler that answers with an error in Google's format.
func NewErrorHandler(statusCode int, reason string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, fmt.Sprintf(`{"error": {"errors": [{"reason": %q}]}}`, reason), statusCode)
	}
}

// EncodeNotification returns the message data of a notification whose field eventName concerns token.
func EncodeNotification(eventName, token string) []byte {
	return fmt.Appendf(nil, `{"version": "1.0", "packageName": %q, "eventTimeMillis": "1709294400000", %q: {"purchaseToken": %q}}`,
		packageName, eventName, token)
}

func (s *Store) wrapHandler(handler http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		switch {
		case request.Header.Get("Authorization") != "Bearer "+accessToken:
			NewErrorHandler(http.StatusUnauthorized, "authError")(writer, request)
		case s.failure != nil:
			s.failure(writer, request)
		default:
			handler(writer, request)
		}
	}
}

func (s *Store) servePurchase(writer http.ResponseWriter, request *http.Request) {
	purchase, ok := s.purchases[request.PathValue("token")]
	if !ok {
		NewErrorHandler(http.StatusBadRequest, "invalid")(writer, request)
		return
	}
	writeJSON(writer, purchase)
}

func (s *Store) serveAcknowledgement(writer http.ResponseWriter, request *http.Request) {
	token, hasSuffix := strings.CutSuffix(request.PathValue("token"), ":acknowledge")
	purchase := s.purchases[token]
	if !hasSuffix || purchase["purchaseState"] != 0 {
		NewErrorHandler(http.StatusBadRequest, "invalid")(writer, request)
		return
	}
	purchase["acknowledgementState"] = 1
	writer.WriteHeader(http.StatusNoContent)
}

// serveVoidedPurchases returns one purchase per page.
func (s *Store) serveVoidedPurchases(writer http.ResponseWriter, request *http.Request) {
	index, _ := strconv.Atoi(request.URL.Query().Get("token"))
	page := map[string]any{}
	if index < len(s.voidedTokens) {
		page["voidedPurchases"] = []Fields{{"purchaseToken": s.voidedTokens[index]}}
	}
	if index+1 < len(s.voidedTokens) {
		page["tokenPagination"] = map[string]string{"nextPageToken": strconv.Itoa(index + 1)}
	}
	writeJSON(writer, page)
}

func writeJSON(writer http.ResponseWriter, body any) {
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(body)
}
