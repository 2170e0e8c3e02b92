package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/config"
)

func newRequiredVariables() map[string]string {
	return map[string]string{
		"DATABASE_URL":   "mysql://app@127.0.0.1/app",
		"REDIS_URL":      "redis://127.0.0.1",
		"SESSION_SECRET": "0123456789-0123456789-0123456789",
	}
}

func TestLoad_AppliesSignInDefaults(t *testing.T) {
	settings, err := config.Load[config.Config](newRequiredVariables())

	require.NoError(t, err)
	expected := config.SignIn{CodesPerEmailPerHour: 5, CodesPerEmailPerDay: 10, CodesPerIPPerHour: 300, CodeHashCost: 10}
	assert.Equal(t, expected, settings.SignIn)
}

func TestLoad_NamesMissingVariable(t *testing.T) {
	for name := range newRequiredVariables() {
		variables := newRequiredVariables()
		delete(variables, name)

		_, err := config.Load[config.Config](variables)

		assert.ErrorContains(t, err, name)
	}
}

func TestLoad_NamesInvalidVariableWithoutItsValue(t *testing.T) {
	for _, name := range []string{"SESSION_SECRET", "TRUSTED_PROXIES", "LOG_LEVEL", "SIGN_IN_CODE_HASH_COST"} {
		variables := newRequiredVariables()
		variables[name] = "short-value"

		_, err := config.Load[config.Config](variables)

		require.ErrorContains(t, err, name)
		assert.NotContains(t, err.Error(), "short-value")
	}
}
