// Command dev runs the server with stand-ins for mail and billing, and with test logins. Start it
// from the repository root with `go -C server run ./dev`.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"

	"biblefamilytree/server/dev/fakestore"
	"biblefamilytree/server/internal/app"
)

// These paths are relative to the server directory.
const (
	dotenvPath           = "../.env"
	translationDirectory = "../build/translations"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	settings, err := loadSettings(dotenvPath)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	if err := app.RedirectDriverLogs(logger); err != nil {
		return err
	}
	if err := prepareDatabase(ctx, settings.DatabaseURL, translationDirectory); err != nil {
		return err
	}

	mailer := &fakeMailer{}
	application, err := app.New(ctx, settings, app.Dependencies{
		Mailer: mailer,
		Stores: fakestore.NewStores(),
		Now:    app.GetSystemTime,
		Logger: logger,
		// The browser preview is served from another origin.
		Middleware: []fiber.Handler{cors.New(cors.Config{ExposeHeaders: []string{fiber.HeaderRetryAfter}})},
	})
	if err != nil {
		return err
	}
	defer application.Close()
	application.Router.Get("/dev/inbox", mailer.getInbox)
	fakestore.RegisterRefundRoute(application.Router, application.Sessions, application.Billing.Entitlements)

	if err := application.Redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("cannot connect to Redis at %s (REDIS_URL): %w", application.Redis.Options().Addr, err)
	}
	if err := seedTestLogins(ctx, application); err != nil {
		return err
	}
	listener, err := app.Listen(settings.HTTPAddress)
	if err != nil {
		return err
	}
	fmt.Printf("API listening on %s. Test logins: %s and %s\n", listener.Addr(), freeEmail, scholarEmail)
	return application.Serve(ctx, listener)
}
