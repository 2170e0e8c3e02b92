package entitlement

import (
	"context"
	"errors"
	"strings"
	"time"

	"gorm.io/gorm"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
)

// inlineLookupTimeout limits how long a user waits for the store before the lookup moves to the queue.
const inlineLookupTimeout = 5 * time.Second

var errConcurrentRejection = apperror.New(api.ErrorCodeServiceUnavailable,
	"a concurrent lookup rejected the receipt; repeat the request for the reason")

// VerifyReceipt attaches the purchase in receipt to userID and returns the user's entitlement.
//
// The first lookup runs inline, so the caller learns the reason for a rejection. If the store gives
// no answer, the purchase stays pending and the queue retries. The call is idempotent.
func (s *Service) VerifyReceipt(ctx context.Context, userID, providerName, receipt string) (Entitlement, error) {
	provider, err := s.getProvider(providerName)
	if err != nil {
		return Entitlement{}, err
	}
	purchase, err := provider.ParseReceipt(strings.TrimSpace(receipt))
	if err != nil {
		return Entitlement{}, err
	}

	record, err := s.claimAndRefresh(ctx, userID, providerName, purchase)
	if err == nil && record.isRepurchasedBy(purchase) {
		// The lookup used the previous transaction and found a refund that was not yet recorded.
		record, err = s.claimAndRefresh(ctx, userID, providerName, purchase)
	}
	if err != nil {
		return Entitlement{}, err
	}
	if record.Status == StatusRefunded {
		return Entitlement{}, ErrReceiptRefunded
	}
	s.enqueueIfUnfinished(ctx, record)
	return s.GetEntitlement(ctx, userID)
}

// claimAndRefresh claims purchase, looks it up in the store and returns its row.
func (s *Service) claimAndRefresh(ctx context.Context, userID, providerName string, purchase Purchase) (Entitlement, error) {
	if err := s.claimPurchase(ctx, userID, providerName, purchase); err != nil {
		return Entitlement{}, err
	}
	if err := s.refreshPurchase(ctx, purchase.Ref, inlineLookupTimeout); IsRejection(err) {
		return Entitlement{}, err
	} else if err != nil {
		s.Logger.WarnContext(ctx, "inline store lookup failed", "purchaseRef", purchase.Ref, "error", err)
	}

	record, err := findByRef(s.DB.WithContext(ctx), purchase.Ref)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Entitlement{}, errConcurrentRejection
	}
	return record, err
}
