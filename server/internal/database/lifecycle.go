package database

import (
	"context"
	"fmt"
	"strings"
)

// Create creates the database that databaseURL names, unless it exists.
func Create(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "CREATE DATABASE IF NOT EXISTS")
}

// Drop drops the database that databaseURL names, if it exists.
func Drop(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS")
}

// executeOnServer runs statementPrefix followed by the database's quoted name, on a connection
// that selects no database.
func executeOnServer(ctx context.Context, databaseURL, statementPrefix string) error {
	driverConfig, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	statement := statementPrefix + " `" + strings.ReplaceAll(driverConfig.DBName, "`", "``") + "`"
	driverConfig.DBName = ""

	pool, err := openPool(ctx, driverConfig)
	if err != nil {
		return err
	}
	defer pool.Close()
	if _, err := pool.ExecContext(ctx, statement); err != nil {
		return fmt.Errorf("%s (DATABASE_URL): %w", statement, err)
	}
	return nil
}
