package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
)

// CodeLifetime is the time for which a sign-in code is valid.
const CodeLifetime = 10 * time.Minute

const maxCodeAttempts = 5

var (
	errCodeIncorrect        = apperror.New(api.ErrorCodeCodeIncorrect, "the code is incorrect")
	errCodeExpired          = apperror.New(api.ErrorCodeCodeExpired, "the code expired, was used or was never requested")
	errCodeAttemptsExceeded = apperror.New(api.ErrorCodeCodeAttemptsExceeded, "the code has no attempts left")
)

type signInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// codeStore keeps the hash of at most one code per email address.
type codeStore struct {
	db       *gorm.DB
	hashCost int
	now      func() time.Time
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func (s codeStore) replaceCode(ctx context.Context, email, code string) error {
	hash, err := bcrypt.GenerateFromPassword([]byte(code), s.hashCost)
	if err != nil {
		return fmt.Errorf("hash sign-in code: %w", err)
	}
	stored := signInCode{Email: email, CodeHash: string(hash), ExpiresAt: s.now().Add(CodeLifetime)}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&stored).Error; err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	return nil
}

// consumeCode deletes the stored code when code matches it. Of concurrent calls, one succeeds.
func (s codeStore) consumeCode(ctx context.Context, email, code string) error {
	stored, err := s.recordAttempt(ctx, email)
	if err != nil {
		return err
	}
	if bcrypt.CompareHashAndPassword([]byte(stored.CodeHash), []byte(code)) != nil {
		if stored.AttemptCount == maxCodeAttempts {
			return errCodeAttemptsExceeded
		}
		return errCodeIncorrect
	}

	deletion := s.db.WithContext(ctx).Delete(&signInCode{}, "email = ? AND code_hash = ?", email, stored.CodeHash)
	if deletion.Error != nil {
		return fmt.Errorf("delete sign-in code: %w", deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return errCodeExpired
	}
	return nil
}

// recordAttempt commits the attempt before any hash is compared, so that parallel guesses cannot
// exceed maxCodeAttempts.
func (s codeStore) recordAttempt(ctx context.Context, email string) (signInCode, error) {
	var stored signInCode
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := lockForUpdate(tx).Take(&stored, "email = ? AND expires_at > ?", email, s.now()).Error
		switch {
		case errors.Is(err, gorm.ErrRecordNotFound):
			return errCodeExpired
		case err != nil:
			return fmt.Errorf("read sign-in code: %w", err)
		case stored.AttemptCount >= maxCodeAttempts:
			return errCodeAttemptsExceeded
		}
		stored.AttemptCount++
		return tx.Model(&stored).Update("attempt_count", stored.AttemptCount).Error
	})
	return stored, err
}
