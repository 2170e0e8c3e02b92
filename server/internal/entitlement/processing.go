package entitlement

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// enqueueTimeout keeps an unreachable Redis from delaying a response.
const enqueueTimeout = time.Second

// ProcessPurchase brings purchaseRef up to date and acknowledges it if the store requires that.
// It is idempotent, and every error that it returns is temporary.
func (s *Service) ProcessPurchase(ctx context.Context, purchaseRef string) error {
	record, err := s.refreshAndRead(ctx, purchaseRef)
	if err != nil || !record.NeedsAcknowledgement {
		return err
	}

	acknowledger, ok := s.Providers[record.BillingProvider].(Acknowledger)
	if !ok {
		return fmt.Errorf("provider %q cannot acknowledge purchase %s", record.BillingProvider, purchaseRef)
	}
	if err := acknowledger.Acknowledge(ctx, record.toPurchase()); err != nil {
		return fmt.Errorf("acknowledge purchase %s: %w", purchaseRef, err)
	}
	if err := s.DB.WithContext(ctx).Model(&record).Update("needs_acknowledgement", false).Error; err != nil {
		return fmt.Errorf("store acknowledgement of purchase %s: %w", purchaseRef, err)
	}
	return nil
}

// RequeuePurchases enqueues every pending or unacknowledged purchase. MySQL is the record of
// unfinished work, so this recovers jobs that were never enqueued, lost or out of retries.
func (s *Service) RequeuePurchases(ctx context.Context) error {
	var purchaseRefs []string
	err := s.DB.WithContext(ctx).Model(&Entitlement{}).
		Where("status = ? OR (status = ? AND needs_acknowledgement = TRUE)", StatusPending, StatusActive).
		Pluck("purchase_ref", &purchaseRefs).Error
	if err != nil {
		return fmt.Errorf("list unfinished purchases: %w", err)
	}
	for _, purchaseRef := range purchaseRefs {
		if err := s.Queue.EnqueuePurchase(ctx, purchaseRef); err != nil {
			return err
		}
	}
	return nil
}

// refreshAndRead refreshes purchaseRef when no user waits for the result, and returns its row.
// An unknown or rejected purchase has no row and gets StatusNone.
func (s *Service) refreshAndRead(ctx context.Context, purchaseRef string) (Entitlement, error) {
	if err := s.refreshPurchase(ctx, purchaseRef, lookupTimeout); IsRejection(err) {
		s.Logger.InfoContext(ctx, "store rejected a pending purchase", "purchaseRef", purchaseRef, "reason", err)
	} else if err != nil {
		return Entitlement{}, err
	}
	record, err := findByRef(s.DB.WithContext(ctx), purchaseRef)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Entitlement{Status: StatusNone}, nil
	}
	return record, err
}

// enqueueIfUnfinished only logs a failure, because RequeuePurchases recovers from it.
func (s *Service) enqueueIfUnfinished(ctx context.Context, record Entitlement) {
	if record.Status != StatusPending && !record.NeedsAcknowledgement {
		return
	}
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	if err := s.Queue.EnqueuePurchase(ctx, record.PurchaseRef); err != nil {
		s.Logger.WarnContext(ctx, "enqueueing a purchase failed", "purchaseRef", record.PurchaseRef, "error", err)
	}
}
