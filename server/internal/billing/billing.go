// Package billing connects the store clients, the entitlement service and the background jobs.
package billing

import (
	"context"
	"log/slog"
	"maps"
	"time"

	"gorm.io/gorm"

	"biblefamilytree/server/internal/appstore"
	"biblefamilytree/server/internal/entitlement"
	"biblefamilytree/server/internal/googleplay"
	"biblefamilytree/server/internal/jobs"
	"biblefamilytree/server/internal/ratelimit"
)

// Stores lists the stores whose receipts the server accepts. The zero value accepts none.
type Stores struct {
	AppStore   *appstore.Client
	GooglePlay *googleplay.Client
	// OtherProviders is keyed by billingProvider. These providers have no notification route.
	OtherProviders map[string]entitlement.Provider
	// TestAccountEmails lists the accounts for which a sandbox or license-test purchase counts.
	TestAccountEmails []string
}

func (s Stores) getProviders() map[string]entitlement.Provider {
	providers := map[string]entitlement.Provider{}
	maps.Copy(providers, s.OtherProviders)
	if s.AppStore != nil {
		providers[appstore.ProviderName] = s.AppStore
	}
	if s.GooglePlay != nil {
		providers[googleplay.ProviderName] = s.GooglePlay
	}
	return providers
}

// Billing is the server side of the one-time purchase.
type Billing struct {
	Entitlements *entitlement.Service

	stores  Stores
	queue   *jobs.Queue
	limiter *ratelimit.Limiter
	logger  *slog.Logger
}

// New returns a Billing for stores. The caller runs RunWorker and the tasks of GetScheduledTasks.
func New(stores Stores, db *gorm.DB, queue *jobs.Queue, limiter *ratelimit.Limiter, now func() time.Time, logger *slog.Logger) *Billing {
	return &Billing{
		Entitlements: &entitlement.Service{
			DB:                db,
			Providers:         stores.getProviders(),
			Queue:             queue,
			TestAccountEmails: stores.TestAccountEmails,
			Now:               now,
			Logger:            logger,
		},
		stores:  stores,
		queue:   queue,
		limiter: limiter,
		logger:  logger,
	}
}

// RunWorker verifies and acknowledges queued purchases until ctx ends.
func (b *Billing) RunWorker(ctx context.Context) error {
	return b.queue.RunWorker(ctx, b.logger, b.Entitlements.ProcessPurchase)
}

// GetScheduledTasks returns the tasks that recover lost jobs and lost notifications.
func (b *Billing) GetScheduledTasks() []jobs.ScheduledTask {
	return []jobs.ScheduledTask{
		{Name: "requeue purchases", Schedule: "@every 10m", Run: b.Entitlements.RequeuePurchases},
		{Name: "poll refunds", Schedule: "15 */6 * * *", Run: b.Entitlements.PollRefunds},
	}
}
