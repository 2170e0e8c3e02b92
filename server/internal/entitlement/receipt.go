package entitlement

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
	"biblefamilytree/server/internal/auth"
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
	if err := s.claimPurchase(ctx, userID, providerName, purchase); err != nil {
		return Entitlement{}, err
	}

	if err := s.refreshPurchase(ctx, purchase.Ref, inlineLookupTimeout); IsRejection(err) {
		return Entitlement{}, err
	} else if err != nil {
		s.Logger.WarnContext(ctx, "inline store lookup failed", "purchaseRef", purchase.Ref, "error", err)
	}

	record, err := findByRef(s.DB.WithContext(ctx), purchase.Ref)
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return Entitlement{}, errConcurrentRejection
	case err != nil:
		return Entitlement{}, err
	case record.Status == StatusRefunded:
		return Entitlement{}, ErrReceiptRefunded
	}
	s.enqueueIfUnfinished(ctx, record)
	return s.GetEntitlement(ctx, userID)
}

// claimPurchase makes userID the owner of purchase, creating a pending row for a new one.
func (s *Service) claimPurchase(ctx context.Context, userID, providerName string, purchase Purchase) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := auth.LockUser(tx, userID)
		if err != nil {
			return err
		}
		record, err := lockOrCreate(tx, Entitlement{
			PurchaseRef:     purchase.Ref,
			Product:         ProductScholar,
			Status:          StatusPending,
			BillingProvider: providerName,
			LookupKey:       purchase.LookupKey,
			IsTest:          purchase.IsTest,
			CreatedAt:       s.Now(),
		})
		if err != nil {
			return err
		}
		if err := checkOwner(tx, record, userID); err != nil {
			return err
		}
		if record.IsTest && !s.isTestAccount(user) {
			return ErrReceiptTestPurchase
		}

		changes := map[string]any{"user_id": userID}
		// Buying again after a refund can yield a new App Store transaction under the same Ref.
		if record.Status == StatusRefunded && !record.IsVoided && record.LookupKey != purchase.LookupKey {
			changes["lookup_key"] = purchase.LookupKey
			changes["status"] = StatusPending
			// Discards the lookups in progress, which use the previous key.
			changes["applied_lookup"] = record.StartedLookup
		}
		return tx.Model(&record).Updates(changes).Error
	})
}

// lockOrCreate locks and returns the row of initial.PurchaseRef, inserting initial if there is none.
func lockOrCreate(tx *gorm.DB, initial Entitlement) (Entitlement, error) {
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&initial).Error; err != nil {
		return Entitlement{}, fmt.Errorf("insert purchase %s: %w", initial.PurchaseRef, err)
	}
	return findByRef(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), initial.PurchaseRef)
}

// checkOwner refuses a purchase of another account, unless that account is deleted.
func checkOwner(tx *gorm.DB, record Entitlement, userID string) error {
	if record.UserID == nil || *record.UserID == userID {
		return nil
	}
	owner, err := findOwner(tx, record)
	if err != nil {
		return err
	}
	if owner.DeletedAt == nil {
		return ErrReceiptAlreadyClaimed
	}
	return nil
}

func findOwner(db *gorm.DB, record Entitlement) (auth.User, error) {
	var owner auth.User
	if err := db.Take(&owner, "id = ?", record.UserID).Error; err != nil {
		return auth.User{}, fmt.Errorf("read owner of purchase %s: %w", record.PurchaseRef, err)
	}
	return owner, nil
}

func (s *Service) isTestAccount(user auth.User) bool {
	return user.Email != nil && slices.ContainsFunc(s.TestAccountEmails, func(email string) bool {
		return strings.EqualFold(strings.TrimSpace(email), *user.Email)
	})
}
