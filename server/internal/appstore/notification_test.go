package appstore_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/appstore/appstoretest"
	"biblefamilytree/server/internal/entitlement"
)

func TestParseNotification_MapsTypeToKind(t *testing.T) {
	store, client := startStore(t)
	transaction := appstoretest.NewTransaction().With("originalTransactionId", "1001")
	changed := entitlement.Notification{Kind: entitlement.NotificationChanged, PurchaseRef: "apple:Production:1001"}
	ignored := entitlement.Notification{Kind: entitlement.NotificationIgnored}
	testCases := map[string]entitlement.Notification{
		"REFUND": changed, "REFUND_REVERSED": changed, "REVOKE": changed,
		"REFUND_DECLINED": ignored, "ONE_TIME_CHARGE": ignored, "TEST": ignored,
	}
	for notificationType, expected := range testCases {
		t.Run(notificationType, func(t *testing.T) {
			notification, err := client.ParseNotification(store.SignNotification(notificationType, transaction))

			require.NoError(t, err)
			assert.Equal(t, expected, notification)
		})
	}
}

func TestParseNotification_AcceptsSandboxWithoutAppAppleID(t *testing.T) {
	store, client := startStore(t)
	receipt := store.Record(appstoretest.NewTransaction().With("environment", "Sandbox").With("originalTransactionId", "1001"))
	payload := appstoretest.NewNotification("REFUND", receipt, map[string]any{"environment": "Sandbox", "appAppleId": nil})

	notification, err := client.ParseNotification(store.Chain.Sign(t, payload))

	require.NoError(t, err)
	assert.Equal(t, "apple:Sandbox:1001", notification.PurchaseRef)
}

func TestParseNotification_RejectsUnauthorizedPayload(t *testing.T) {
	store, client := startStore(t)
	foreignChain := appstoretest.NewChain(t)
	receipt := store.Record(appstoretest.NewTransaction())
	foreignReceipt := foreignChain.Sign(t, appstoretest.NewTransaction())
	testCases := map[string]string{
		"untrusted outer layer": foreignChain.Sign(t, appstoretest.NewNotification("REFUND", receipt, nil)),
		"untrusted inner layer": store.Chain.Sign(t, appstoretest.NewNotification("REFUND", foreignReceipt, nil)),
		"another bundle id":     store.Chain.Sign(t, appstoretest.NewNotification("REFUND", receipt, map[string]any{"bundleId": "test.example.other"})),
		"another Apple id":      store.Chain.Sign(t, appstoretest.NewNotification("REFUND", receipt, map[string]any{"appAppleId": 1})),
	}
	for name, signedPayload := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := client.ParseNotification(signedPayload)

			assert.ErrorIs(t, err, entitlement.ErrNotificationUnauthorized)
		})
	}
}

func TestListRefunds_ReadsEveryPage(t *testing.T) {
	store, client := startStore(t)
	for _, id := range []string{"1001", "1002"} {
		store.AddFailedNotification(store.SignNotification("REFUND", appstoretest.NewTransaction().With("originalTransactionId", id)))
	}

	notifications, err := client.ListRefunds(t.Context())

	require.NoError(t, err)
	assert.Equal(t, []entitlement.Notification{
		{Kind: entitlement.NotificationChanged, PurchaseRef: "apple:Production:1001"},
		{Kind: entitlement.NotificationChanged, PurchaseRef: "apple:Production:1002"},
	}, notifications)
}
