package main

import (
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/joho/godotenv"

	"biblefamilytree/server/internal/config"
)

var defaultVariables = map[string]string{
	"DATABASE_URL":     "mysql://root@127.0.0.1:3306/bible_family_tree_dev",
	"REDIS_URL":        "redis://127.0.0.1:6379",
	"REDIS_KEY_PREFIX": "bible-family-tree-dev:",
	"SESSION_SECRET":   "development-only-session-secret-0123456789",
	// An end-to-end run signs in hundreds of addresses from one IP address.
	"SIGN_IN_CODES_PER_IP_PER_HOUR": "100000",
	"SIGN_IN_CODE_HASH_COST":        "4",
}

// loadSettings reads the process environment, then the file at dotenvPath, then defaultVariables.
// The first non-empty value of a variable wins.
func loadSettings(dotenvPath string) (config.Config, error) {
	fileVariables, err := godotenv.Read(dotenvPath)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return config.Config{}, fmt.Errorf("read %s: %w", dotenvPath, err)
	}

	variables := maps.Clone(defaultVariables)
	for _, overrides := range []map[string]string{fileVariables, env.ToMap(os.Environ())} {
		for name, value := range overrides {
			if value != "" {
				variables[name] = value
			}
		}
	}
	return config.Load[config.Config](variables)
}
