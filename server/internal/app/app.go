// Package app is the composition root that the production entry, the dev entry and tests share.
package app

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"biblefamilytree/server/internal/auth"
	"biblefamilytree/server/internal/billing"
	"biblefamilytree/server/internal/config"
	"biblefamilytree/server/internal/database"
	"biblefamilytree/server/migrations"
)

// Dependencies holds what differs between entry points.
type Dependencies struct {
	Mailer auth.Mailer
	Stores billing.Stores
	Now    func() time.Time
	Logger *slog.Logger
	// Middleware runs before every route.
	Middleware []fiber.Handler
}

// App is a server that is connected to its databases and ready for Serve.
type App struct {
	Router   *fiber.App
	DB       *gorm.DB
	Redis    *redis.Client
	Sessions *auth.Sessions
	Accounts *auth.Accounts
	Billing  *billing.Billing

	// workers are the background loops that Serve runs. Each returns when ctx ends.
	workers []func(ctx context.Context) error
}

// New connects to MySQL and builds the services. It does not wait for Redis, because verses and
// sync work without it. The caller must call Close.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		// The parser's error can quote the URL, which holds a password.
		return nil, errors.New("REDIS_URL must have the form redis://user:password@host:port/database")
	}
	redisOptions.ContextTimeoutEnabled = true

	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	application := &App{DB: db, Redis: redis.NewClient(redisOptions)}
	if err := migrations.CheckApplied(ctx, db); err != nil {
		return nil, errors.Join(err, application.Close())
	}
	if err := application.buildServices(ctx, settings, dependencies); err != nil {
		return nil, errors.Join(err, application.Close())
	}
	return application, nil
}

// Close closes the connections to MySQL and Redis.
func (a *App) Close() error {
	return errors.Join(a.Redis.Close(), database.Close(a.DB))
}

// GetSystemTime is the Dependencies.Now of a real server.
func GetSystemTime() time.Time {
	return time.Now().UTC()
}
