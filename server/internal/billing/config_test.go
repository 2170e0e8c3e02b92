package billing_test

import (
	"fmt"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/appstore/appstoretest"
	"biblefamilytree/server/internal/billing"
	"biblefamilytree/server/internal/entitlement"
	"biblefamilytree/server/internal/googleplay/googleplaytest"
)

func writeFile(t *testing.T, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "credential")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

// loadStores loads a complete configuration of both mock stores, with overrides applied.
func loadStores(t *testing.T, appStore *appstoretest.Store, googlePlay *googleplaytest.Store, overrides ...string) (billing.Stores, error) {
	t.Helper()
	environment := []string{
		"APP_STORE_BUNDLE_ID=" + appStore.Config.BundleID,
		"APP_STORE_APP_APPLE_ID=" + fmt.Sprint(appStore.Config.AppAppleID),
		"APP_STORE_PRODUCT_ID=" + appStore.Config.ProductID,
		"APP_STORE_ISSUER_ID=" + appStore.Config.IssuerID,
		"APP_STORE_KEY_ID=" + appStore.Config.KeyID,
		"APP_STORE_PRIVATE_KEY_FILE=" + writeFile(t, appStore.Config.PrivateKeyPEM),
		"APP_STORE_ROOT_CERTIFICATE_FILE=" + writeFile(t, appStore.Config.RootCertificateDER),
		"GOOGLE_PLAY_PACKAGE_NAME=" + googlePlay.Config.PackageName,
		"GOOGLE_PLAY_PRODUCT_ID=" + googlePlay.Config.ProductID,
		"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE=" + writeFile(t, googlePlay.Config.ServiceAccountJSON),
		"GOOGLE_PLAY_PUSH_AUDIENCE=" + googlePlay.Config.PushAudience,
		"GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL=" + googlePlay.Config.PushAccountEmail,
	}
	endpoints := billing.Endpoints{AppStore: appStore.Config.Endpoints, GooglePlay: googlePlay.Config.Endpoints}
	return billing.LoadStores(env.ToMap(append(environment, overrides...)), endpoints, time.Now)
}

func TestLoadStores_ConnectsBothStores(t *testing.T) {
	appStore, googlePlay := appstoretest.NewStore(t), googleplaytest.NewStore(t)

	stores, err := loadStores(t, appStore, googlePlay)

	require.NoError(t, err)
	receipts := map[entitlement.Provider]string{
		stores.AppStore:   appStore.Record(appstoretest.NewTransaction()),
		stores.GooglePlay: googlePlay.CreatePurchase(nil),
	}
	for provider, receipt := range receipts {
		purchase, err := provider.ParseReceipt(receipt)
		require.NoError(t, err)
		state, err := provider.FetchState(t.Context(), purchase)
		require.NoError(t, err)
		assert.Equal(t, entitlement.StatusActive, state.Status)
	}
}

func TestLoadStores_NamesUnusableSetting(t *testing.T) {
	appStore, googlePlay := appstoretest.NewStore(t), googleplaytest.NewStore(t)
	unusableFile := writeFile(t, []byte("{}"))
	testCases := map[string]string{
		"APP_STORE_KEY_ID":          "APP_STORE_KEY_ID=",
		"GOOGLE_PLAY_PUSH_AUDIENCE": "GOOGLE_PLAY_PUSH_AUDIENCE=",
		"private key":               "APP_STORE_PRIVATE_KEY_FILE=" + unusableFile,
		"root certificate":          "APP_STORE_ROOT_CERTIFICATE_FILE=" + unusableFile,
		"service account key":       "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE=" + unusableFile,
	}
	for expected, override := range testCases {
		t.Run(expected, func(t *testing.T) {
			_, err := loadStores(t, appStore, googlePlay, override)

			assert.ErrorContains(t, err, expected)
		})
	}
}

func TestLoadStores_OmitsStoreWithoutVariables(t *testing.T) {
	stores, err := billing.LoadStores(map[string]string{"APP_STORE_BUNDLE_ID": ""}, billing.Endpoints{}, time.Now)

	require.NoError(t, err)
	assert.Nil(t, stores.AppStore)
	assert.Nil(t, stores.GooglePlay)
}

func TestLoadStores_SplitsTestAccountEmails(t *testing.T) {
	variables := map[string]string{"STORE_TEST_ACCOUNT_EMAILS": "review@example.test,tester@example.test"}

	stores, err := billing.LoadStores(variables, billing.Endpoints{}, time.Now)

	require.NoError(t, err)
	assert.Equal(t, []string{"review@example.test", "tester@example.test"}, stores.TestAccountEmails)
}
