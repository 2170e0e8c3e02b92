package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

const scheduledTaskTimeout = 5 * time.Minute

// ScheduledTask is periodic work. Every server instance runs it, so Run must be idempotent.
type ScheduledTask struct {
	Name string
	// Schedule is a cron expression in UTC, or a descriptor such as "@hourly".
	Schedule string
	Run      func(ctx context.Context) error
}

// RunScheduler runs each task on its schedule until ctx ends, then waits for the running ones.
func RunScheduler(ctx context.Context, logger *slog.Logger, tasks []ScheduledTask) error {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	scheduler := cron.New(
		cron.WithLocation(time.UTC),
		cron.WithLogger(cronLogger),
		cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)),
	)
	for _, task := range tasks {
		if _, err := scheduler.AddFunc(task.Schedule, func() { runTask(ctx, logger, task) }); err != nil {
			return fmt.Errorf("schedule task %q at %q: %w", task.Name, task.Schedule, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

func runTask(ctx context.Context, logger *slog.Logger, task ScheduledTask) {
	ctx, cancel := context.WithTimeout(ctx, scheduledTaskTimeout)
	defer cancel()
	if err := task.Run(ctx); err != nil {
		logger.ErrorContext(ctx, "scheduled task failed", "task", task.Name, "error", err)
	}
}
