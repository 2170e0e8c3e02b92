// Command server is the production entry point of the Bible Family Tree API.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"runtime/debug"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"
	"gorm.io/gorm"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/app"
	"biblefamilytree/server/internal/billing"
	"biblefamilytree/server/internal/config"
	"biblefamilytree/server/internal/database"
	"biblefamilytree/server/internal/mail"
	"biblefamilytree/server/internal/verse"
	"biblefamilytree/server/migrations"
)

// defaultGCPercent applies unless GOGC is set. The live heap is a few megabytes, so Go's default of
// 100 would collect many times a second under load.
const defaultGCPercent = 300

var errUsage = errors.New(`usage:
  server serve
  server migrate
  server import-translation <web|kjv|asv> <file>`)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, variables map[string]string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return serveAPI(ctx, variables)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return runWithDatabase(ctx, variables, func(db *gorm.DB) error {
			return migrations.Apply(ctx, db)
		})
	case len(arguments) == 3 && arguments[0] == "import-translation":
		return runWithDatabase(ctx, variables, func(db *gorm.DB) error {
			return importTranslation(ctx, db, api.TranslationID(strings.ToLower(arguments[1])), arguments[2])
		})
	default:
		return errUsage
	}
}

func serveAPI(ctx context.Context, variables map[string]string) error {
	settings, settingsErr := config.Load[config.Config](variables)
	smtpSettings, smtpErr := config.Load[config.SMTP](variables)
	stores, storesErr := billing.LoadStores(variables, billing.LiveEndpoints, app.GetSystemTime)
	if err := errors.Join(settingsErr, smtpErr, storesErr); err != nil {
		return err
	}

	if variables["GOGC"] == "" {
		debug.SetGCPercent(defaultGCPercent)
	}

	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	if err := app.RedirectDriverLogs(logger); err != nil {
		return err
	}
	application, err := app.New(ctx, settings, app.Dependencies{
		Mailer: mail.NewSMTPMailer(smtpSettings, nil),
		Stores: stores,
		Now:    app.GetSystemTime,
		Logger: logger,
	})
	if err != nil {
		return err
	}
	defer application.Close()

	listener, err := app.Listen(settings.HTTPAddress)
	if err != nil {
		return err
	}
	logger.Info("server listening", "address", listener.Addr().String())
	return application.Serve(ctx, listener)
}

func importTranslation(ctx context.Context, db *gorm.DB, translationID api.TranslationID, path string) error {
	if err := migrations.CheckApplied(ctx, db); err != nil {
		return err
	}
	verseCount, err := verse.ImportFile(ctx, db, translationID, path)
	if err != nil {
		return err
	}
	fmt.Printf("imported %d verses as %s\n", verseCount, translationID)
	return nil
}

func runWithDatabase(ctx context.Context, variables map[string]string, command func(db *gorm.DB) error) error {
	settings, err := config.Load[config.Database](variables)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	return errors.Join(command(db), database.Close(db))
}
