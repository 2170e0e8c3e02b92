package auth

import (
	"context"
	"errors"
	"fmt"
	"net/netip"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
	"biblefamilytree/server/internal/config"
	"biblefamilytree/server/internal/database"
	"biblefamilytree/server/internal/ratelimit"
)

// Mailer delivers sign-in codes.
type Mailer interface {
	SendSignInCode(ctx context.Context, email, code string) error
}

// SignIn exchanges emailed one-time codes for sessions.
type SignIn struct {
	settings config.SignIn
	accounts *Accounts
	sessions *Sessions
	limiter  *ratelimit.Limiter
	mailer   Mailer
	codes    codeStore
}

// NewSignIn returns a SignIn that stores its codes in the database of accounts.
func NewSignIn(settings config.SignIn, accounts *Accounts, sessions *Sessions, limiter *ratelimit.Limiter, mailer Mailer) *SignIn {
	return &SignIn{
		settings: settings,
		accounts: accounts,
		sessions: sessions,
		limiter:  limiter,
		mailer:   mailer,
		codes:    codeStore{db: accounts.db, hashCost: settings.CodeHashCost, now: accounts.now},
	}
}

// RequestCode emails a new code, which replaces the previous one. It never reads the users table,
// so neither its result nor its duration reveals whether an account exists.
func (s *SignIn) RequestCode(ctx context.Context, emailInput string, clientIP netip.Addr) error {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return err
	}
	// A code that cannot be stored would be mailed in vain and use up the address's limit.
	if err := database.Ping(ctx, s.codes.db); err != nil {
		return fmt.Errorf("ping MySQL: %w", err)
	}
	emailLimits := getEmailLimits(s.settings, email)
	eventID, err := s.limiter.Reserve(ctx, append(emailLimits, getIPCodeLimit(s.settings, clientIP))...)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}

	// The code is stored only after delivery. A mail outage therefore keeps the previous code
	// valid, grants no further attempts, and need not count against the address.
	if err := s.mailer.SendSignInCode(ctx, email, code); err != nil {
		releaseErr := s.limiter.Release(ctx, eventID, emailLimits...)
		return apperror.Wrap(api.ErrorCodeMailDeliveryFailed, "the email could not be sent", errors.Join(err, releaseErr))
	}
	return s.codes.replaceCode(ctx, email, code)
}

// VerifyCode consumes a code and starts a session, creating the account on first use.
func (s *SignIn) VerifyCode(ctx context.Context, emailInput, codeInput string, clientIP netip.Addr) (api.Session, error) {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return api.Session{}, err
	}
	if _, err := s.limiter.Reserve(ctx, getIPAttemptLimit(s.settings, clientIP)); err != nil {
		return api.Session{}, err
	}
	if err := s.codes.consumeCode(ctx, email, normalizeCode(codeInput)); err != nil {
		return api.Session{}, err
	}

	user, err := s.accounts.FindOrCreate(ctx, email)
	if err != nil {
		return api.Session{}, err
	}
	token, err := s.sessions.Create(ctx, user.ID)
	if err != nil {
		return api.Session{}, err
	}
	return api.Session{Token: token, UserID: user.ID}, nil
}
