package billing

import (
	"context"
	"time"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
	"biblefamilytree/server/internal/appstore"
	"biblefamilytree/server/internal/entitlement"
	"biblefamilytree/server/internal/googleplay"
	"biblefamilytree/server/internal/ratelimit"
)

const (
	// Each receipt costs a request from the store's quota, which all users share.
	maxReceiptsPerHour = 60
	limiterTimeout     = time.Second
)

// SubmitReceipt verifies receipt within userID's rate limit. The limit does not apply while Redis
// is unavailable, because the user has already paid.
func (b *Billing) SubmitReceipt(ctx context.Context, userID, providerName, receipt string) (entitlement.Entitlement, error) {
	limiterContext, cancel := context.WithTimeout(ctx, limiterTimeout)
	defer cancel()
	limit := ratelimit.Limit{Key: "receipts:" + userID, MaxCount: maxReceiptsPerHour, Window: time.Hour}
	if _, err := b.limiter.Reserve(limiterContext, limit); apperror.GetCode(err) == api.ErrorCodeRateLimited {
		return entitlement.Entitlement{}, err
	}
	return b.Entitlements.VerifyReceipt(ctx, userID, providerName, receipt)
}

// ReceiveAppStoreNotification authenticates and applies the signedPayload of an App Store notification.
func (b *Billing) ReceiveAppStoreNotification(ctx context.Context, signedPayload string) error {
	if b.stores.AppStore == nil {
		return entitlement.ErrProviderUnavailable
	}
	notification, err := b.stores.AppStore.ParseNotification(signedPayload)
	if err != nil {
		return err
	}
	return b.Entitlements.HandleNotification(ctx, appstore.ProviderName, notification)
}

// ReceiveGooglePlayNotification authenticates a Pub/Sub push by its pushToken and applies its message data.
func (b *Billing) ReceiveGooglePlayNotification(ctx context.Context, pushToken string, data []byte) error {
	if b.stores.GooglePlay == nil {
		return entitlement.ErrProviderUnavailable
	}
	if err := b.stores.GooglePlay.AuthenticatePush(ctx, pushToken); err != nil {
		return err
	}
	notification, err := b.stores.GooglePlay.ParseNotification(data)
	if err != nil {
		return err
	}
	return b.Entitlements.HandleNotification(ctx, googleplay.ProviderName, notification)
}
