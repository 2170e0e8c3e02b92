package database

import (
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/go-sql-driver/mysql"
)

const dialTimeout = 5 * time.Second

// parseURL converts mysql://user:password@host:port/name?options to the driver's configuration.
// Its errors never quote databaseURL, which holds a password.
func parseURL(databaseURL string) (*mysql.Config, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme != "mysql" || parsed.Hostname() == "" || len(parsed.Path) < 2 {
		return nil, errors.New("DATABASE_URL must have the form mysql://user:password@host:port/database")
	}

	driverConfig, err := mysql.ParseDSN(fmt.Sprintf("tcp(%s)/?%s", parsed.Host, parsed.Query().Encode()))
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL has an invalid option: %w", err)
	}
	driverConfig.User = parsed.User.Username()
	driverConfig.Passwd, _ = parsed.User.Password()
	driverConfig.DBName = strings.TrimPrefix(parsed.Path, "/")
	driverConfig.ParseTime = true
	driverConfig.Loc = time.UTC
	if driverConfig.Timeout == 0 {
		driverConfig.Timeout = dialTimeout
	}
	// MySQL rounds excess fractional seconds and MariaDB truncates them; this makes them agree.
	return driverConfig, driverConfig.Apply(mysql.TimeTruncate(time.Microsecond))
}
