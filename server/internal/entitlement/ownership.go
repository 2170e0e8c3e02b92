package entitlement

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"biblefamilytree/server/internal/auth"
)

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
		if record.isRepurchasedBy(purchase) {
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
