package auth

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// Purger deletes the codes and sessions that can no longer be used.
type Purger struct {
	db  *gorm.DB
	now func() time.Time
}

// NewPurger returns a Purger.
func NewPurger(db *gorm.DB, now func() time.Time) *Purger {
	return &Purger{db: db, now: now}
}

// PurgeExpired deletes expired codes and sessions. Several instances may run it at once.
func (p *Purger) PurgeExpired(ctx context.Context) error {
	db := p.db.WithContext(ctx)
	if err := db.Delete(&signInCode{}, "expires_at <= ?", p.now()).Error; err != nil {
		return fmt.Errorf("purge sign-in codes: %w", err)
	}
	if err := db.Delete(&session{}, "last_used_at < ?", p.now().Add(-sessionIdleTimeout)).Error; err != nil {
		return fmt.Errorf("purge sessions: %w", err)
	}
	return nil
}
