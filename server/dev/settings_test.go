package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLoadSettings_UsesDefaultsWithoutFile(t *testing.T) {
	t.Setenv("DATABASE_URL", "")

	settings, err := loadSettings(filepath.Join(t.TempDir(), ".env"))

	require.NoError(t, err)
	assert.Equal(t, "mysql://root@127.0.0.1:3306/bible_family_tree_dev", settings.DatabaseURL)
}

func TestLoadSettings_PrefersEnvironmentThenFile(t *testing.T) {
	path := filepath.Join(t.TempDir(), ".env")
	require.NoError(t, os.WriteFile(path, []byte("HTTP_ADDRESS=:1\r\nREDIS_KEY_PREFIX=file\r\n"), 0o600))
	t.Setenv("HTTP_ADDRESS", ":2")
	t.Setenv("REDIS_KEY_PREFIX", "")

	settings, err := loadSettings(path)

	require.NoError(t, err)
	assert.Equal(t, ":2", settings.HTTPAddress)
	assert.Equal(t, "file", settings.RedisKeyPrefix)
}
