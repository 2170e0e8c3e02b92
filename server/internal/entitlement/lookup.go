package entitlement

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

const lookupTimeout = 10 * time.Second

// refreshPurchase replaces the stored state of purchaseRef with the store's, waiting up to timeout
// for the store. An unknown or voided purchase is left alone. If the store rejects the purchase,
// its pending row is deleted and the rejection is returned.
//
// Lookups can finish in any order. Each takes a sequence number before its request and is discarded
// if a higher number was applied first, so a late answer cannot undo a refund.
func (s *Service) refreshPurchase(ctx context.Context, purchaseRef string, timeout time.Duration) error {
	record, err := s.startLookup(ctx, purchaseRef)
	if errors.Is(err, gorm.ErrRecordNotFound) || record.IsVoided {
		return nil
	}
	if err != nil {
		return err
	}

	state, err := s.fetchState(ctx, record, timeout)
	switch {
	case err == nil:
		return s.applyState(ctx, record, state)
	case !IsRejection(err):
		return fmt.Errorf("look up purchase %s: %w", purchaseRef, err)
	case record.Status == StatusPending:
		return s.deleteRejected(ctx, record, err)
	case errors.Is(err, ErrReceiptCanceled):
		return s.applyState(ctx, record, PurchaseState{Status: StatusRefunded, IsTest: record.IsTest})
	default:
		// A store that no longer recognizes a confirmed purchase has not refunded it.
		return nil
	}
}

// startLookup returns the row of purchaseRef with this lookup's sequence number in StartedLookup.
func (s *Service) startLookup(ctx context.Context, purchaseRef string) (Entitlement, error) {
	var record Entitlement
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Model(&Entitlement{}).
			Where("purchase_ref = ?", purchaseRef).
			Update("started_lookup", gorm.Expr("started_lookup + 1")).Error
		if err != nil {
			return fmt.Errorf("number lookup of purchase %s: %w", purchaseRef, err)
		}
		record, err = findByRef(tx, purchaseRef)
		return err
	})
	return record, err
}

func (s *Service) fetchState(ctx context.Context, record Entitlement, timeout time.Duration) (PurchaseState, error) {
	provider, err := s.getProvider(record.BillingProvider)
	if err != nil {
		return PurchaseState{}, err
	}
	storeContext, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	state, err := provider.FetchState(storeContext, record.toPurchase())
	if err != nil || !state.IsTest || record.Status != StatusPending {
		return state, err
	}

	owner, err := findOwner(s.DB.WithContext(ctx), record)
	if err != nil {
		return PurchaseState{}, err
	}
	if !s.isTestAccount(owner) {
		return PurchaseState{}, ErrReceiptTestPurchase
	}
	return state, nil
}

func (s *Service) applyState(ctx context.Context, record Entitlement, state PurchaseState) error {
	changes := map[string]any{
		"status":                state.Status,
		"is_test":               state.IsTest,
		"needs_acknowledgement": state.NeedsAcknowledgement,
		"applied_lookup":        record.StartedLookup,
	}
	if state.Status == StatusActive {
		changes["granted_at"] = gorm.Expr("COALESCE(granted_at, ?)", s.Now().Truncate(time.Millisecond))
	}
	if err := s.selectUnlessSuperseded(ctx, record).Updates(changes).Error; err != nil {
		return fmt.Errorf("store state of purchase %s: %w", record.PurchaseRef, err)
	}
	return nil
}

// deleteRejected deletes a pending row and returns rejection, or the error of the deletion.
func (s *Service) deleteRejected(ctx context.Context, record Entitlement, rejection error) error {
	err := s.selectUnlessSuperseded(ctx, record).
		Where("status = ? AND user_id = ?", StatusPending, record.UserID).
		Delete(&Entitlement{}).Error
	if err != nil {
		return fmt.Errorf("delete rejected purchase %s: %w", record.PurchaseRef, err)
	}
	return rejection
}

// selectUnlessSuperseded matches record's row only if no void and no later lookup has been applied to it.
func (s *Service) selectUnlessSuperseded(ctx context.Context, record Entitlement) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&Entitlement{}).
		Where("purchase_ref = ? AND applied_lookup < ? AND NOT is_voided", record.PurchaseRef, record.StartedLookup)
}
