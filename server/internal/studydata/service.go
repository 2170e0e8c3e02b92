// Package studydata stores the records that sync between a user's devices: notes, study sets and
// preferences. Every query is scoped by user ID.
package studydata

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"biblefamilytree/server/internal/auth"
	"biblefamilytree/server/internal/entitlement"
)

// Service reads and writes study data.
type Service struct {
	db            *gorm.DB
	now           func() time.Time
	publishChange func(userID string)
}

// NewService returns a Service that calls publishChange after it commits a change that the user's
// other devices display.
func NewService(db *gorm.DB, now func() time.Time, publishChange func(userID string)) *Service {
	return &Service{db: db, now: now, publishChange: publishChange}
}

// DeleteUserData removes the notes, study sets and preferences of userID. tx must hold the user's
// row lock.
func DeleteUserData(tx *gorm.DB, userID string) error {
	for _, model := range []any{&noteRow{}, &studySetRow{}, &preferencesRow{}} {
		if err := tx.Where("user_id = ?", userID).Delete(model).Error; err != nil {
			return fmt.Errorf("delete %T: %w", model, err)
		}
	}
	return nil
}

// writeTransaction holds one user's row lock, which serializes that user's writes. They therefore
// commit in the order of their changedAt, and a pull cannot skip one that commits late.
type writeTransaction struct {
	tx        *gorm.DB
	userID    string
	changedAt time.Time
	// hasVisibleChange reports whether the user's other devices should pull at once.
	hasVisibleChange bool
}

func (s *Service) runWrite(ctx context.Context, userID string, write func(*writeTransaction) error) error {
	w := writeTransaction{userID: userID}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock is the first statement: an earlier read would fix a stale snapshot.
		user, err := auth.LockUser(tx, userID)
		if err != nil {
			return err
		}
		w.tx = tx
		w.changedAt = getNextCursor(user.SyncCursor, s.now())
		return write(&w)
	})
	if err == nil && w.hasVisibleChange {
		s.publishChange(userID)
	}
	return err
}

// getNextCursor returns a time after cursor, even when now is not.
func getNextCursor(cursor, now time.Time) time.Time {
	if next := now.Truncate(time.Microsecond); next.After(cursor) {
		return next
	}
	return cursor.Add(time.Microsecond)
}

func (w *writeTransaction) requireEntitlement(ctx context.Context) error {
	return entitlement.RequireActive(ctx, w.tx, w.userID)
}

// readRecord reads the user's record with the given id into row, and reports whether it exists.
func (w *writeTransaction) readRecord(row any, id uuid.UUID) (bool, error) {
	err := w.tx.Where("user_id = ? AND id = ?", w.userID, id).Take(row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("read %T: %w", row, err)
	}
	return true, nil
}

// requireCapacity returns limitErr when the user has maxCount records of model, tombstones excluded.
func (w *writeTransaction) requireCapacity(model any, maxCount int64, limitErr error) error {
	var rowCount int64
	if err := w.tx.Model(model).Where("user_id = ? AND deleted = FALSE", w.userID).Count(&rowCount).Error; err != nil {
		return fmt.Errorf("count %T: %w", model, err)
	}
	if rowCount >= maxCount {
		return limitErr
	}
	return nil
}

// saveRow inserts or replaces row, whose ChangedAt must be w.changedAt, and advances the cursor.
func (w *writeTransaction) saveRow(row any) error {
	if err := w.tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(row).Error; err != nil {
		return fmt.Errorf("save %T: %w", row, err)
	}
	if err := w.tx.Model(&auth.User{}).Where("id = ?", w.userID).Update("sync_cursor", w.changedAt).Error; err != nil {
		return fmt.Errorf("advance sync cursor: %w", err)
	}
	return nil
}
