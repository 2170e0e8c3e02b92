package app

import (
	"context"

	"biblefamilytree/server/internal/auth"
	"biblefamilytree/server/internal/billing"
	"biblefamilytree/server/internal/config"
	"biblefamilytree/server/internal/httpapi"
	"biblefamilytree/server/internal/jobs"
	"biblefamilytree/server/internal/liveupdate"
	"biblefamilytree/server/internal/ratelimit"
	"biblefamilytree/server/internal/studydata"
	"biblefamilytree/server/internal/verse"
)

// buildServices creates the services, the background workers and the router.
func (a *App) buildServices(ctx context.Context, settings config.Config, dependencies Dependencies) error {
	now, logger := dependencies.Now, dependencies.Logger
	passages, err := verse.NewPassages(ctx, a.DB)
	if err != nil {
		return err
	}
	a.Sessions, err = auth.NewSessions(ctx, a.DB, settings.SessionSecret, now)
	if err != nil {
		return err
	}
	limiter := ratelimit.New(a.Redis, settings.RedisKeyPrefix, now)
	hub := liveupdate.NewHub(a.Redis, settings.RedisKeyPrefix, logger)
	a.Accounts = auth.NewAccounts(a.DB, now, studydata.DeleteUserData)
	a.Billing = billing.New(dependencies.Stores, a.DB, jobs.NewQueue(a.Redis, settings.RedisKeyPrefix), limiter, now, logger)

	scheduledTasks := append(a.Billing.GetScheduledTasks(), jobs.ScheduledTask{
		Name:     "purge expired codes and sessions",
		Schedule: "@hourly",
		Run:      auth.NewPurger(a.DB, now).PurgeExpired,
	})
	runScheduler := func(ctx context.Context) error { return jobs.RunScheduler(ctx, logger, scheduledTasks) }
	a.workers = append(a.workers, hub.Run, a.Billing.RunWorker, runScheduler)

	handler := &httpapi.Handler{
		DB:          a.DB,
		Passages:    passages,
		SignIn:      auth.NewSignIn(settings.SignIn, a.Accounts, a.Sessions, limiter, dependencies.Mailer),
		Sessions:    a.Sessions,
		Accounts:    a.Accounts,
		Billing:     a.Billing,
		StudyData:   studydata.NewService(a.DB, now, hub.Publish),
		LiveUpdates: hub,
	}
	a.Router, err = httpapi.NewRouter(handler, httpapi.RouterOptions{
		Logger:         logger,
		TrustedProxies: settings.TrustedProxies,
		Middleware:     dependencies.Middleware,
	})
	return err
}
