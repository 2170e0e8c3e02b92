// Package auth implements accounts, sign-in by emailed code, and sessions.
package auth

import (
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
)

var errAccountDeleted = apperror.New(api.ErrorCodeAccountDeleted, "the account was deleted")

// User is a row of the users table. Deletion clears Email and sets DeletedAt.
type User struct {
	ID    string
	Email *string
	// SyncCursor is the server time of the latest change to the user's synced records.
	SyncCursor time.Time
	CreatedAt  time.Time
	DeletedAt  *time.Time
}

// LockUser locks the user's row until tx ends, and fails with account_deleted for a deleted
// account. It must be the first statement of tx: an earlier read would fix the transaction's
// snapshot before the lock is held.
func LockUser(tx *gorm.DB, userID string) (User, error) {
	var user User
	if err := lockForUpdate(tx).Take(&user, "id = ?", userID).Error; err != nil {
		return User{}, fmt.Errorf("lock user %s: %w", userID, err)
	}
	if user.DeletedAt != nil {
		return User{}, errAccountDeleted
	}
	return user, nil
}

func lockForUpdate(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate})
}
