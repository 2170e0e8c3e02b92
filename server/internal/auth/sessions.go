package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
	"biblefamilytree/server/internal/database"
)

const (
	// sessionRenewalInterval limits the writes of last_used_at to one a day.
	sessionRenewalInterval = 24 * time.Hour
	// sessionIdleTimeout is 365 days, plus the interval by which last_used_at can lag.
	sessionIdleTimeout = 365*24*time.Hour + sessionRenewalInterval
)

// SessionQuery reads a session's state and its user's sync cursor in one round trip. Its
// parameters are the session id and the user id.
const SessionQuery = `SELECT users.deleted_at IS NOT NULL, users.sync_cursor, sessions.last_used_at
FROM users LEFT JOIN sessions ON sessions.id = ? AND sessions.user_id = users.id
WHERE users.id = ?`

var (
	errUnauthenticated = apperror.New(api.ErrorCodeUnauthenticated, "the session token is missing or invalid")
	errSessionExpired  = apperror.New(api.ErrorCodeSessionExpired, "the session expired or was revoked")
)

type session struct {
	ID         string
	UserID     string
	LastUsedAt time.Time
}

// Principal identifies the caller of an authenticated request.
type Principal struct {
	UserID    string
	SessionID string
	// SyncCursor is the user's cursor at the time of authentication.
	SyncCursor time.Time
}

// Sessions issues, checks and revokes session tokens. A token is a JWT that names a row of the
// sessions table. It has no expiry claim: the row decides whether it is valid.
type Sessions struct {
	db               *gorm.DB
	sessionStatement *sql.Stmt
	secret           []byte
	now              func() time.Time
	parser           *jwt.Parser
}

// NewSessions returns a Sessions that signs tokens with secret.
func NewSessions(ctx context.Context, db *gorm.DB, secret string, now func() time.Time) (*Sessions, error) {
	sessionStatement, err := database.Prepare(ctx, db, SessionQuery)
	if err != nil {
		return nil, fmt.Errorf("prepare session query: %w", err)
	}
	parser := jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
	return &Sessions{db: db, sessionStatement: sessionStatement, secret: []byte(secret), now: now, parser: parser}, nil
}

// Create starts a session for userID and returns its token.
func (s *Sessions) Create(ctx context.Context, userID string) (string, error) {
	newSession := session{ID: uuid.NewString(), UserID: userID, LastUsedAt: s.now()}
	if err := s.db.WithContext(ctx).Create(&newSession).Error; err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: newSession.ID, Subject: userID}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
}

// Authenticate checks token and renews its session. It fails with unauthenticated,
// session_expired or account_deleted.
func (s *Sessions) Authenticate(ctx context.Context, token string) (Principal, error) {
	var claims jwt.RegisteredClaims
	if _, err := s.parser.ParseWithClaims(token, &claims, s.getSecret); err != nil {
		return Principal{}, errUnauthenticated
	}

	principal := Principal{UserID: claims.Subject, SessionID: claims.ID}
	var isDeleted bool
	var lastUsedAt sql.NullTime
	err := s.sessionStatement.QueryRowContext(ctx, principal.SessionID, principal.UserID).
		Scan(&isDeleted, &principal.SyncCursor, &lastUsedAt)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		// A restored backup can lack the user. account_deleted would erase the device's copy.
		return Principal{}, errSessionExpired
	case err != nil:
		return Principal{}, fmt.Errorf("read session: %w", err)
	case isDeleted:
		return Principal{}, errAccountDeleted
	case !lastUsedAt.Valid || s.now().Sub(lastUsedAt.Time) > sessionIdleTimeout:
		return Principal{}, errSessionExpired
	}

	if s.now().Sub(lastUsedAt.Time) > sessionRenewalInterval {
		err := s.db.WithContext(ctx).Model(&session{ID: principal.SessionID}).Update("last_used_at", s.now()).Error
		if err != nil {
			return Principal{}, fmt.Errorf("renew session: %w", err)
		}
	}
	return principal, nil
}

// Revoke ends the session sessionID.
func (s *Sessions) Revoke(ctx context.Context, sessionID string) error {
	if err := s.db.WithContext(ctx).Delete(&session{}, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("revoke session: %w", err)
	}
	return nil
}

func (s *Sessions) getSecret(*jwt.Token) (any, error) {
	return s.secret, nil
}
