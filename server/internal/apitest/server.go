// Package apitest runs the real server on a loopback port and calls it over HTTP.
package apitest

import (
	"context"
	"log/slog"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/app"
	"biblefamilytree/server/internal/config"
	"biblefamilytree/server/internal/testdb"
)

// Option changes the settings or dependencies of a test server before it starts.
type Option = func(*config.Config, *app.Dependencies)

// Server is a running server. Its embedded Client is signed out.
type Server struct {
	Client
	App      *app.App
	Settings config.Config
	Clock    *FakeClock
	Mailer   *FakeMailer
	Logs     *LogBuffer
}

// User is a signed-in client.
type User struct {
	Client
	ID    string
	Email string
}

// NewServer starts a server on the package's test database, and stops it when the test ends.
func NewServer(t *testing.T, options ...Option) *Server {
	t.Helper()
	_, redisKeyPrefix := testdb.OpenRedis(t)
	settings, err := config.Load[config.Config](map[string]string{
		"DATABASE_URL":           testdb.GetDatabaseURL(),
		"REDIS_URL":              testdb.GetRedisURL(),
		"REDIS_KEY_PREFIX":       redisKeyPrefix,
		"SESSION_SECRET":         "session-secret-for-tests-0123456789",
		"SIGN_IN_CODE_HASH_COST": "4",
	})
	require.NoError(t, err)

	server := &Server{Clock: &FakeClock{}, Mailer: &FakeMailer{codes: map[string]string{}}, Logs: &LogBuffer{}}
	dependencies := app.Dependencies{
		Mailer: server.Mailer,
		Now:    server.Clock.Now,
		Logger: slog.New(slog.NewTextHandler(server.Logs, &slog.HandlerOptions{Level: slog.LevelDebug})),
	}
	for _, option := range options {
		option(&settings, &dependencies)
	}
	server.Settings = settings
	server.App, err = app.New(t.Context(), settings, dependencies)
	require.NoError(t, err)
	server.startServing(t)
	return server
}

func (s *Server) startServing(t *testing.T) {
	t.Helper()
	listener, err := app.Listen("127.0.0.1:0")
	require.NoError(t, err)
	s.URL = "http://" + listener.Addr().String()

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- s.App.Serve(ctx, listener) }()
	t.Cleanup(func() {
		cancel()
		if t.Failed() {
			t.Log("server log:\n" + s.Logs.String())
		}
		require.NoError(t, <-result)
		require.NoError(t, s.App.Close())
	})
}

// GenerateEmail returns an address that no other test uses.
func GenerateEmail() string {
	return uuid.NewString() + "@example.test"
}

// RequestCode requests a sign-in code for a normalized address and returns it.
func (s *Server) RequestCode(t *testing.T, email string) string {
	t.Helper()
	s.Do(t, http.MethodPost, "/auth/request-code", api.CodeRequest{Email: email}).RequireStatus(t, http.StatusNoContent)
	return s.Mailer.GetCode(email)
}

// SignIn signs in as a new user.
func (s *Server) SignIn(t *testing.T) *User {
	t.Helper()
	return s.SignInAs(t, GenerateEmail())
}

// SignInAs starts a new session for a normalized address.
func (s *Server) SignInAs(t *testing.T, email string) *User {
	t.Helper()
	verification := api.CodeVerification{Email: email, Code: s.RequestCode(t, email)}
	session := Decode[api.Session](t, s.Do(t, http.MethodPost, "/auth/verify", verification))
	return &User{Client: Client{URL: s.URL, Token: session.Token}, ID: session.UserID, Email: email}
}
