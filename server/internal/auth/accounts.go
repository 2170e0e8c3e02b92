package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Accounts creates and deletes users.
type Accounts struct {
	db             *gorm.DB
	now            func() time.Time
	deleteUserData func(tx *gorm.DB, userID string) error
}

// NewAccounts returns an Accounts that calls deleteUserData, under the user's row lock, to erase
// the records that other packages store for a deleted account.
func NewAccounts(db *gorm.DB, now func() time.Time, deleteUserData func(tx *gorm.DB, userID string) error) *Accounts {
	return &Accounts{db: db, now: now, deleteUserData: deleteUserData}
}

// FindOrCreate returns the account of a normalized email address, creating it when there is none.
func (a *Accounts) FindOrCreate(ctx context.Context, email string) (User, error) {
	db := a.db.WithContext(ctx)
	newUser := User{ID: uuid.NewString(), Email: &email, CreatedAt: a.now()}
	if err := db.Omit("SyncCursor").Clauses(clause.OnConflict{DoNothing: true}).Create(&newUser).Error; err != nil {
		return User{}, fmt.Errorf("create user: %w", err)
	}

	var user User
	if err := db.Take(&user, "email = ?", email).Error; err != nil {
		return User{}, fmt.Errorf("find user by email: %w", err)
	}
	return user, nil
}

// Delete erases the user's email address, sessions, sign-in code and synced records.
func (a *Accounts) Delete(ctx context.Context, userID string) error {
	return a.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := LockUser(tx, userID)
		if err != nil {
			return err
		}
		if err := a.deleteUserData(tx, userID); err != nil {
			return err
		}
		if err := tx.Delete(&session{}, "user_id = ?", userID).Error; err != nil {
			return fmt.Errorf("delete sessions: %w", err)
		}
		if err := tx.Delete(&signInCode{}, "email = ?", user.Email).Error; err != nil {
			return fmt.Errorf("delete sign-in code: %w", err)
		}
		return tx.Model(&user).Updates(map[string]any{"email": nil, "deleted_at": a.now()}).Error
	})
}
