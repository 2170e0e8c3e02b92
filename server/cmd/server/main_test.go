package main

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/database"
	"biblefamilytree/server/internal/testdb"
)

// createEmptyDatabase returns the variables of a server whose database has no tables.
func createEmptyDatabase(t *testing.T) map[string]string {
	t.Helper()
	databaseURL, err := testdb.GenerateDatabaseURL()
	require.NoError(t, err)
	require.NoError(t, database.Create(t.Context(), databaseURL))
	t.Cleanup(func() { require.NoError(t, database.Drop(context.Background(), databaseURL)) })
	return map[string]string{
		"DATABASE_URL":   databaseURL,
		"REDIS_URL":      testdb.GetRedisURL(),
		"HTTP_ADDRESS":   "127.0.0.1:0",
		"SESSION_SECRET": "session-secret-for-tests-0123456789",
		"SMTP_HOST":      "127.0.0.1",
		"SMTP_FROM":      "codes@example.test",
	}
}

func TestRunCommand_PrintsUsageForUnknownCommand(t *testing.T) {
	assert.ErrorIs(t, runCommand(t.Context(), []string{"import-translation", "web"}, nil), errUsage)
}

func TestServe_NamesEveryMissingVariable(t *testing.T) {
	err := runCommand(t.Context(), []string{"serve"}, map[string]string{})

	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "SESSION_SECRET", "SMTP_HOST", "SMTP_FROM"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestServe_RefusesPartlyConfiguredStore(t *testing.T) {
	err := runCommand(t.Context(), []string{"serve"}, map[string]string{"APP_STORE_BUNDLE_ID": "test.example.app"})

	assert.ErrorContains(t, err, "APP_STORE_KEY_ID")
}

func TestServe_RefusesUnmigratedDatabase(t *testing.T) {
	err := runCommand(t.Context(), []string{"serve"}, createEmptyDatabase(t))

	assert.ErrorContains(t, err, "run the migrate command")
}

func TestMigrate_IsRepeatable(t *testing.T) {
	variables := createEmptyDatabase(t)
	require.NoError(t, runCommand(t.Context(), []string{"migrate"}, variables))

	assert.NoError(t, runCommand(t.Context(), []string{"migrate"}, variables))
}
