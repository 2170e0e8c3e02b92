// Package googleplay verifies Google Play purchases and real-time developer notifications.
package googleplay

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
	oauth2jwt "golang.org/x/oauth2/jwt"
)

// ProviderName is the billingProvider value of a Google Play receipt.
const ProviderName = "google"

const (
	authenticationTimeout = 5 * time.Second
	publisherScope        = "https://www.googleapis.com/auth/androidpublisher"
	pushTokenIssuer       = "https://accounts.google.com"
)

// Endpoints holds the URLs of the Google services that the client calls.
type Endpoints struct {
	// PublisherURL is the base URL of the Google Play Developer API.
	PublisherURL string
	// TokenURL issues OAuth 2.0 access tokens.
	TokenURL string
	// KeySetURL serves the keys that sign Pub/Sub push tokens.
	KeySetURL string
}

// Config identifies the app and holds its Google credentials.
type Config struct {
	PackageName string
	ProductID   string
	// ServiceAccountJSON is the content of the service account's key file.
	ServiceAccountJSON []byte
	// PushAudience and PushAccountEmail are the authentication settings of the push subscription.
	PushAudience     string
	PushAccountEmail string
	Endpoints        Endpoints
}

// Client implements entitlement.Provider and entitlement.Acknowledger for Google Play.
type Client struct {
	config            Config
	purchasesURL      string
	httpClient        *http.Client
	pushTokenVerifier *oidc.IDTokenVerifier
}

// NewClient parses the service account key in config. It sends no request.
func NewClient(config Config, now func() time.Time) (*Client, error) {
	endpoints := config.Endpoints
	if endpoints.PublisherURL == "" || endpoints.TokenURL == "" || endpoints.KeySetURL == "" {
		return nil, errors.New("the Google endpoints must have a PublisherURL, a TokenURL and a KeySetURL")
	}
	credentials, err := parseServiceAccount(config.ServiceAccountJSON, endpoints.TokenURL)
	if err != nil {
		return nil, fmt.Errorf("parse Google service account key: %w", err)
	}

	// Token and key set requests use the HTTP client of this context, not the caller's context.
	clientContext := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: authenticationTimeout})
	keySet := oidc.NewRemoteKeySet(clientContext, endpoints.KeySetURL)
	return &Client{
		config:            config,
		purchasesURL:      endpoints.PublisherURL + "/androidpublisher/v3/applications/" + url.PathEscape(config.PackageName) + "/purchases",
		httpClient:        credentials.Client(clientContext),
		pushTokenVerifier: oidc.NewVerifier(pushTokenIssuer, keySet, &oidc.Config{ClientID: config.PushAudience, Now: now}),
	}, nil
}

func parseServiceAccount(keyFile []byte, tokenURL string) (*oauth2jwt.Config, error) {
	var account struct {
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
	}
	if err := json.Unmarshal(keyFile, &account); err != nil {
		return nil, err
	}
	// oauth2 would report an unusable key only at the first purchase.
	if _, err := jwt.ParseRSAPrivateKeyFromPEM([]byte(account.PrivateKey)); err != nil {
		return nil, fmt.Errorf("private_key: %w", err)
	}
	return &oauth2jwt.Config{
		Email:        account.ClientEmail,
		PrivateKey:   []byte(account.PrivateKey),
		PrivateKeyID: account.PrivateKeyID,
		Scopes:       []string{publisherScope},
		TokenURL:     tokenURL,
	}, nil
}
