package main

import (
	"context"

	"biblefamilytree/server/dev/fakestore"
	"biblefamilytree/server/internal/app"
)

const (
	freeEmail    = "free@example.test"
	scholarEmail = "scholar@example.test"
)

// seedTestLogins creates an account without a purchase and one with an active purchase.
func seedTestLogins(ctx context.Context, application *app.App) error {
	if _, err := application.Accounts.FindOrCreate(ctx, freeEmail); err != nil {
		return err
	}
	scholar, err := application.Accounts.FindOrCreate(ctx, scholarEmail)
	if err != nil {
		return err
	}
	return fakestore.Purchase(ctx, application.Billing.Entitlements, scholar.ID)
}
