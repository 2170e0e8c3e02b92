// Package entitlement records store purchases and decides which users have access to the product.
package entitlement

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// ProductScholar is the only product: the one-time unlock of every premium feature.
const ProductScholar = "scholar"

// Status is the state of an entitlement.
type Status string

// StatusNone describes a user without any purchase and is never stored.
const (
	StatusNone     Status = "none"
	StatusPending  Status = "pending"
	StatusActive   Status = "active"
	StatusRefunded Status = "refunded"
)

// Entitlement is a row of the entitlements table. There is one row per purchase.
type Entitlement struct {
	PurchaseRef string `gorm:"primaryKey"`
	// UserID is nil for a purchase that was voided before any user submitted its receipt.
	UserID               *string
	Product              string
	Status               Status
	BillingProvider      string
	LookupKey            string
	IsTest               bool
	IsVoided             bool
	NeedsAcknowledgement bool
	// StartedLookup and AppliedLookup are sequence numbers that order concurrent store lookups.
	StartedLookup int64
	AppliedLookup int64
	GrantedAt     *time.Time
	CreatedAt     time.Time
}

func (e Entitlement) toPurchase() Purchase {
	return Purchase{Ref: e.PurchaseRef, LookupKey: e.LookupKey, IsTest: e.IsTest}
}

// isRepurchasedBy reports whether purchase replaces this refunded one. Buying again after a refund
// can yield a new App Store transaction under the same Ref.
func (e Entitlement) isRepurchasedBy(purchase Purchase) bool {
	return e.Status == StatusRefunded && !e.IsVoided && e.LookupKey != purchase.LookupKey
}

// HasActive reports whether userID has an active entitlement. db may be a transaction.
func HasActive(ctx context.Context, db *gorm.DB, userID string) (bool, error) {
	var hasActive bool
	err := db.WithContext(ctx).
		Raw("SELECT EXISTS (SELECT 1 FROM entitlements WHERE user_id = ? AND status = ?)", userID, StatusActive).
		Scan(&hasActive).Error
	if err != nil {
		return false, fmt.Errorf("query active entitlement: %w", err)
	}
	return hasActive, nil
}

// RequireActive fails with entitlement_required unless userID has an active entitlement.
func RequireActive(ctx context.Context, db *gorm.DB, userID string) error {
	hasActive, err := HasActive(ctx, db, userID)
	if err != nil {
		return err
	}
	if !hasActive {
		return errEntitlementRequired
	}
	return nil
}
