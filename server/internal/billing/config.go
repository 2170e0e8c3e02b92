package billing

import (
	"fmt"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"biblefamilytree/server/internal/appstore"
	"biblefamilytree/server/internal/googleplay"
)

const (
	appStorePrefix   = "APP_STORE_"
	googlePlayPrefix = "GOOGLE_PLAY_"
)

// Endpoints holds the URLs of both stores.
type Endpoints struct {
	AppStore   appstore.Endpoints
	GooglePlay googleplay.Endpoints
}

// LiveEndpoints are the real stores. Only the production entry point uses them.
var LiveEndpoints = Endpoints{
	AppStore: appstore.Endpoints{
		ProductionURL: "https://api.storekit.apple.com",
		SandboxURL:    "https://api.storekit-sandbox.apple.com",
	},
	GooglePlay: googleplay.Endpoints{
		PublisherURL: "https://androidpublisher.googleapis.com",
		TokenURL:     "https://oauth2.googleapis.com/token",
		KeySetURL:    "https://www.googleapis.com/oauth2/v3/certs",
	},
}

type appStoreVariables struct {
	BundleID        string `env:"BUNDLE_ID,notEmpty"`
	AppAppleID      int64  `env:"APP_APPLE_ID,notEmpty"`
	ProductID       string `env:"PRODUCT_ID,notEmpty"`
	IssuerID        string `env:"ISSUER_ID,notEmpty"`
	KeyID           string `env:"KEY_ID,notEmpty"`
	PrivateKey      string `env:"PRIVATE_KEY_FILE,notEmpty,file"`
	RootCertificate string `env:"ROOT_CERTIFICATE_FILE,notEmpty,file"`
}

type googlePlayVariables struct {
	PackageName      string `env:"PACKAGE_NAME,notEmpty"`
	ProductID        string `env:"PRODUCT_ID,notEmpty"`
	ServiceAccount   string `env:"SERVICE_ACCOUNT_FILE,notEmpty,file"`
	PushAudience     string `env:"PUSH_AUDIENCE,notEmpty"`
	PushAccountEmail string `env:"PUSH_ACCOUNT_EMAIL,notEmpty"`
}

// LoadStores creates the store clients from the environment variables.
// A store without any variable is left out. A store with some of its variables is an error.
func LoadStores(variables map[string]string, endpoints Endpoints, now func() time.Time) (Stores, error) {
	stores := Stores{TestAccountEmails: strings.Split(variables["STORE_TEST_ACCOUNT_EMAILS"], ",")}
	var err error
	if hasVariable(variables, appStorePrefix) {
		if stores.AppStore, err = loadAppStore(variables, endpoints.AppStore, now); err != nil {
			return Stores{}, fmt.Errorf("configure the App Store: %w", err)
		}
	}
	if hasVariable(variables, googlePlayPrefix) {
		if stores.GooglePlay, err = loadGooglePlay(variables, endpoints.GooglePlay, now); err != nil {
			return Stores{}, fmt.Errorf("configure Google Play: %w", err)
		}
	}
	return stores, nil
}

func hasVariable(variables map[string]string, prefix string) bool {
	for name, value := range variables {
		if strings.HasPrefix(name, prefix) && value != "" {
			return true
		}
	}
	return false
}

func loadAppStore(variables map[string]string, endpoints appstore.Endpoints, now func() time.Time) (*appstore.Client, error) {
	parsed, err := env.ParseAsWithOptions[appStoreVariables](env.Options{Environment: variables, Prefix: appStorePrefix})
	if err != nil {
		return nil, err
	}
	return appstore.NewClient(appstore.Config{
		BundleID:           parsed.BundleID,
		AppAppleID:         parsed.AppAppleID,
		ProductID:          parsed.ProductID,
		IssuerID:           parsed.IssuerID,
		KeyID:              parsed.KeyID,
		PrivateKeyPEM:      []byte(parsed.PrivateKey),
		RootCertificateDER: []byte(parsed.RootCertificate),
		Endpoints:          endpoints,
	}, now)
}

func loadGooglePlay(variables map[string]string, endpoints googleplay.Endpoints, now func() time.Time) (*googleplay.Client, error) {
	parsed, err := env.ParseAsWithOptions[googlePlayVariables](env.Options{Environment: variables, Prefix: googlePlayPrefix})
	if err != nil {
		return nil, err
	}
	return googleplay.NewClient(googleplay.Config{
		PackageName:        parsed.PackageName,
		ProductID:          parsed.ProductID,
		ServiceAccountJSON: []byte(parsed.ServiceAccount),
		PushAudience:       parsed.PushAudience,
		PushAccountEmail:   parsed.PushAccountEmail,
		Endpoints:          endpoints,
	}, now)
}
