package entitlement

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"
)

// Queue schedules a call of Service.ProcessPurchase that is retried until it succeeds.
type Queue interface {
	EnqueuePurchase(ctx context.Context, purchaseRef string) error
}

// Service verifies receipts and keeps entitlements consistent with the stores.
type Service struct {
	DB *gorm.DB
	// Providers is keyed by the billingProvider value of a receipt.
	Providers map[string]Provider
	Queue     Queue
	// TestAccountEmails lists the accounts for which a sandbox or license-test purchase counts.
	TestAccountEmails []string
	Now               func() time.Time
	Logger            *slog.Logger
}

// GetEntitlement returns the first of userID's entitlements in the order active, pending, refunded.
// A user without a purchase gets StatusNone.
func (s *Service) GetEntitlement(ctx context.Context, userID string) (Entitlement, error) {
	var record Entitlement
	err := s.DB.WithContext(ctx).
		Where("user_id = ?", userID).
		Order("FIELD(status, 'active', 'pending', 'refunded'), granted_at").
		Take(&record).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Entitlement{Product: ProductScholar, Status: StatusNone}, nil
	}
	if err != nil {
		return Entitlement{}, fmt.Errorf("read entitlement of user %s: %w", userID, err)
	}
	return record, nil
}

func (s *Service) getProvider(name string) (Provider, error) {
	provider, ok := s.Providers[name]
	if !ok {
		return nil, ErrProviderUnavailable
	}
	return provider, nil
}

func findByRef(db *gorm.DB, purchaseRef string) (Entitlement, error) {
	var record Entitlement
	if err := db.Take(&record, "purchase_ref = ?", purchaseRef).Error; err != nil {
		return Entitlement{}, fmt.Errorf("read purchase %s: %w", purchaseRef, err)
	}
	return record, nil
}
