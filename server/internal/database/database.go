// Package database opens the MySQL connection pool.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"net"
	"time"

	"github.com/go-sql-driver/mysql"
	gormmysql "gorm.io/driver/mysql"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	poolSize              = 25
	connectionMaxLifetime = 30 * time.Minute
)

// Open connects to the database that databaseURL names.
//
// GORM's PrepareStmt stays off. With it, a transaction waits for a statement that another request
// is preparing, while that request waits for a connection: a full pool deadlocks.
func Open(ctx context.Context, databaseURL string) (*gorm.DB, error) {
	driverConfig, err := parseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	pool, err := openPool(ctx, driverConfig)
	if err != nil {
		return nil, err
	}

	db, err := gorm.Open(gormmysql.New(gormmysql.Config{Conn: pool, SkipInitializeWithVersion: true}), &gorm.Config{
		// GORM's logger and MySQL's duplicate-key message both quote values. Callers log the
		// returned errors instead.
		Logger:                 logger.Discard,
		TranslateError:         true,
		SkipDefaultTransaction: true,
		NowFunc:                func() time.Time { return time.Now().UTC() },
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("initialize GORM: %w", err), pool.Close())
	}
	return db, nil
}

// Prepare returns a statement for a frequent query. It survives reconnects and is valid until Close.
func Prepare(ctx context.Context, db *gorm.DB, query string) (*sql.Stmt, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	return pool.PrepareContext(ctx, query)
}

// Ping checks that MySQL answers.
func Ping(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.PingContext(ctx)
}

// Close closes the pool behind db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// IsConnectionError reports whether err means that a server was unreachable, dropped the
// connection or timed out.
func IsConnectionError(err error) bool {
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, mysql.ErrInvalidConn)
}

func openPool(ctx context.Context, driverConfig *mysql.Config) (*sql.DB, error) {
	connector, err := mysql.NewConnector(driverConfig)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	pool := sql.OpenDB(connector)
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxLifetime(connectionMaxLifetime)

	if err := pool.PingContext(ctx); err != nil {
		err = fmt.Errorf("cannot connect to MySQL at %s (DATABASE_URL): %w", driverConfig.Addr, err)
		return nil, errors.Join(err, pool.Close())
	}
	return pool, nil
}
