// Package config reads the server's settings from environment variables.
package config

import "log/slog"

// Config holds the settings of a running server. docs/server.md describes each variable.
type Config struct {
	Database
	SignIn

	HTTPAddress    string     `env:"HTTP_ADDRESS" envDefault:":8080"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES" validate:"dive,ip|cidr"`
	RedisURL       string     `env:"REDIS_URL,notEmpty"`
	RedisKeyPrefix string     `env:"REDIS_KEY_PREFIX" envDefault:"bible-family-tree:"`
	SessionSecret  string     `env:"SESSION_SECRET,notEmpty" validate:"min=32"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Database holds the only setting that the migrate and import-translation commands need.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// SignIn holds the rate limits and the bcrypt cost of sign-in codes.
type SignIn struct {
	CodesPerEmailPerHour int `env:"SIGN_IN_CODES_PER_EMAIL_PER_HOUR" envDefault:"5" validate:"min=1"`
	CodesPerEmailPerDay  int `env:"SIGN_IN_CODES_PER_EMAIL_PER_DAY" envDefault:"10" validate:"min=1"`
	CodesPerIPPerHour    int `env:"SIGN_IN_CODES_PER_IP_PER_HOUR" envDefault:"300" validate:"min=1"`
	CodeHashCost         int `env:"SIGN_IN_CODE_HASH_COST" envDefault:"10" validate:"min=4,max=14"`
}

// SMTP holds the settings of the mail server.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587" validate:"min=1,max=65535"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty" validate:"email"`
}
