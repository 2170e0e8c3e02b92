// Package appstore verifies App Store purchases and App Store Server Notifications V2.
package appstore

import (
	"crypto/ecdsa"
	"crypto/x509"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// ProviderName is the billingProvider value of an App Store receipt.
const ProviderName = "apple"

const requestTimeout = 10 * time.Second

// Endpoints holds the base URLs of the App Store Server API.
type Endpoints struct {
	ProductionURL string
	SandboxURL    string
}

// Config identifies the app and holds its App Store Server API credentials.
type Config struct {
	BundleID   string
	AppAppleID int64
	ProductID  string
	IssuerID   string
	KeyID      string
	// PrivateKeyPEM is the content of the In-App Purchase key's .p8 file.
	PrivateKeyPEM []byte
	// RootCertificateDER is the content of Apple's root certificate's .cer file.
	RootCertificateDER []byte
	Endpoints          Endpoints
}

// Client implements entitlement.Provider for the App Store.
type Client struct {
	config     Config
	privateKey *ecdsa.PrivateKey
	roots      *x509.CertPool
	httpClient *http.Client
	now        func() time.Time
}

// NewClient parses the key and the certificate in config. It sends no request.
func NewClient(config Config, now func() time.Time) (*Client, error) {
	if config.Endpoints.ProductionURL == "" || config.Endpoints.SandboxURL == "" {
		return nil, errors.New("the App Store endpoints must have a ProductionURL and a SandboxURL")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM(config.PrivateKeyPEM)
	if err != nil {
		return nil, fmt.Errorf("parse App Store private key: %w", err)
	}
	root, err := x509.ParseCertificate(config.RootCertificateDER)
	if err != nil {
		return nil, fmt.Errorf("parse App Store root certificate as DER: %w", err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return &Client{
		config:     config,
		privateKey: privateKey,
		roots:      roots,
		httpClient: &http.Client{Timeout: requestTimeout},
		now:        now,
	}, nil
}
