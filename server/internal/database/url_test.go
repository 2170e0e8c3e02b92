package database

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseURL_ReadsEveryPart(t *testing.T) {
	driverConfig, err := parseURL("mysql://app:p%40ss%2Fword@db.example.test:3307/tree?tls=true")

	require.NoError(t, err)
	assert.Equal(t, "app", driverConfig.User)
	assert.Equal(t, "p@ss/word", driverConfig.Passwd)
	assert.Equal(t, "db.example.test:3307", driverConfig.Addr)
	assert.Equal(t, "tree", driverConfig.DBName)
	assert.Equal(t, "db.example.test", driverConfig.TLS.ServerName)
}

func TestParseURL_DefaultsToPort3306(t *testing.T) {
	driverConfig, err := parseURL("mysql://app@db.example.test/tree")

	require.NoError(t, err)
	assert.Equal(t, "db.example.test:3306", driverConfig.Addr)
}

func TestParseURL_RejectsOtherFormsWithoutQuotingPassword(t *testing.T) {
	for _, databaseURL := range []string{
		"app:hunter2@tcp(db.example.test)/tree",
		"postgres://app:hunter2@db.example.test/tree",
		"mysql://app:hunter2@db.example.test",
		"mysql://app:hunter2%@db.example.test/tree",
	} {
		_, err := parseURL(databaseURL)

		require.ErrorContains(t, err, "DATABASE_URL")
		assert.NotContains(t, err.Error(), "hunter2")
	}
}
