package googleplay_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/entitlement"
	"biblefamilytree/server/internal/googleplay/googleplaytest"
)

func TestAuthenticatePush_AcceptsTokenOfPushAccount(t *testing.T) {
	store, client := startStore(t)

	assert.NoError(t, client.AuthenticatePush(t.Context(), store.SignPushToken(nil)))
}

func TestAuthenticatePush_RejectsOtherTokens(t *testing.T) {
	store, client := startStore(t)
	testCases := map[string]string{
		"no token":         "",
		"unpublished key":  store.SignPushTokenWithKey(googleplaytest.GenerateKey(), nil),
		"another issuer":   store.SignPushToken(map[string]any{"iss": "https://issuer.example.test"}),
		"another audience": store.SignPushToken(map[string]any{"aud": "https://other.example.test"}),
		"another account":  store.SignPushToken(map[string]any{"email": "other@example.test"}),
		"unverified email": store.SignPushToken(map[string]any{"email_verified": false}),
		"expired":          store.SignPushToken(map[string]any{"exp": time.Now().Add(-time.Minute).Unix()}),
	}
	for name, pushToken := range testCases {
		t.Run(name, func(t *testing.T) {
			err := client.AuthenticatePush(t.Context(), pushToken)

			assert.ErrorIs(t, err, entitlement.ErrNotificationUnauthorized)
		})
	}
}

func TestParseNotification_MapsEventToKind(t *testing.T) {
	_, client := startStore(t)
	purchaseRef := parseReceipt(t, client, "token").Ref
	testCases := map[string]entitlement.Notification{
		"voidedPurchaseNotification": {Kind: entitlement.NotificationVoided, PurchaseRef: purchaseRef},
		"oneTimeProductNotification": {Kind: entitlement.NotificationChanged, PurchaseRef: purchaseRef},
		"subscriptionNotification":   {Kind: entitlement.NotificationIgnored},
		"testNotification":           {Kind: entitlement.NotificationIgnored},
	}
	for eventName, expected := range testCases {
		t.Run(eventName, func(t *testing.T) {
			notification, err := client.ParseNotification(googleplaytest.EncodeNotification(eventName, "token"))

			require.NoError(t, err)
			assert.Equal(t, expected, notification)
		})
	}
}

func TestParseNotification_IgnoresAnotherApp(t *testing.T) {
	_, client := startStore(t)
	data := `{"packageName": "test.example.other", "voidedPurchaseNotification": {"purchaseToken": "token"}}`

	notification, err := client.ParseNotification([]byte(data))

	require.NoError(t, err)
	assert.Equal(t, entitlement.NotificationIgnored, notification.Kind)
}

func TestListRefunds_ReadsEveryPage(t *testing.T) {
	store, client := startStore(t)
	store.VoidPurchase("first")
	store.VoidPurchase("second")

	notifications, err := client.ListRefunds(t.Context())

	require.NoError(t, err)
	assert.Equal(t, []entitlement.Notification{
		{Kind: entitlement.NotificationVoided, PurchaseRef: parseReceipt(t, client, "first").Ref},
		{Kind: entitlement.NotificationVoided, PurchaseRef: parseReceipt(t, client, "second").Ref},
	}, notifications)
}
