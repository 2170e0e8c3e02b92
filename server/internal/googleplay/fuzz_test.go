package googleplay_test

import (
	"net/url"
	"path"
	"testing"

	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/entitlement"
	"biblefamilytree/server/internal/googleplay/googleplaytest"
)

const purchaseRefPattern = `^google:[0-9a-f]{64}$`

func FuzzParseReceipt_AcceptsOnlyOnePathSegment(f *testing.F) {
	store, client := startStore(f)
	f.Add(store.CreatePurchase(nil))
	f.Add("../voidedpurchases?token=%2F\n")

	f.Fuzz(func(t *testing.T, receipt string) {
		purchase, err := client.ParseReceipt(receipt)

		if err != nil {
			require.ErrorIs(t, err, entitlement.ErrReceiptInvalid)
			return
		}
		require.Regexp(t, purchaseRefPattern, purchase.Ref)
		require.Equal(t, url.QueryEscape(purchase.LookupKey), purchase.LookupKey)
		require.Equal(t, "/tokens", path.Dir(path.Join("/tokens", purchase.LookupKey)))
	})
}

func FuzzParseNotification_NamesPurchaseOrIsIgnored(f *testing.F) {
	_, client := startStore(f)
	f.Add(googleplaytest.EncodeNotification("voidedPurchaseNotification", "token"))
	f.Add(googleplaytest.EncodeNotification("oneTimeProductNotification", "token"))
	f.Add([]byte(`{"eventTimeMillis": 1709294400000, "voidedPurchaseNotification": null}`))
	f.Add([]byte("not JSON"))

	f.Fuzz(func(t *testing.T, data []byte) {
		notification, err := client.ParseNotification(data)

		switch {
		case err != nil:
			require.ErrorIs(t, err, entitlement.ErrNotificationMalformed)
		case notification.Kind == entitlement.NotificationIgnored:
			require.Empty(t, notification.PurchaseRef)
		default:
			require.Regexp(t, purchaseRefPattern, notification.PurchaseRef)
		}
	})
}
