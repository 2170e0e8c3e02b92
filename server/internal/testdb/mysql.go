// Package testdb gives tests a MySQL database per test package and a Redis key prefix per test.
// TEST_DATABASE_URL and TEST_REDIS_URL select the servers.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"biblefamilytree/server/internal/database"
	"biblefamilytree/server/migrations"
)

var packageDatabaseURL string

// Main is the TestMain of a package that uses MySQL. It creates and migrates a database, runs the
// tests and drops the database.
func Main(m *testing.M) {
	if err := runTests(m); err != nil {
		fmt.Fprintln(os.Stderr, "test database (TEST_DATABASE_URL):", err)
		os.Exit(1)
	}
}

func runTests(m *testing.M) (err error) {
	ctx := context.Background()
	if packageDatabaseURL, err = GenerateDatabaseURL(); err != nil {
		return err
	}
	if err := database.Create(ctx, packageDatabaseURL); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Drop(ctx, packageDatabaseURL)) }()

	db, err := database.Open(ctx, packageDatabaseURL)
	if err != nil {
		return err
	}
	if err := errors.Join(migrations.Apply(ctx, db), database.Close(db)); err != nil {
		return err
	}
	// The test binary exits with the result of Run when TestMain returns.
	m.Run()
	return nil
}

// GenerateDatabaseURL returns the URL of a database that does not exist yet on the test server.
func GenerateDatabaseURL() (string, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), "mysql://root@127.0.0.1:3306"))
	if err != nil {
		return "", errors.New("TEST_DATABASE_URL must have the form mysql://user:password@host:port")
	}
	serverURL.Path = "/bible_family_tree_test_" + strings.ToLower(rand.Text())
	return serverURL.String(), nil
}

// GetDatabaseURL returns the URL of the database that Main created.
func GetDatabaseURL() string {
	return packageDatabaseURL
}

// Open connects to the package's database until the test ends.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	require.NotEmpty(t, packageDatabaseURL, "TestMain must call testdb.Main")
	db, err := database.Open(t.Context(), packageDatabaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// CreateUser inserts a user with a unique email address and returns its id.
func CreateUser(t testing.TB, db *gorm.DB) string {
	t.Helper()
	userID := uuid.NewString()
	err := db.Exec("INSERT INTO users (id, email, created_at) VALUES (?, ?, ?)",
		userID, userID+"@example.test", time.Now()).Error
	require.NoError(t, err)
	return userID
}
