package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"

	"biblefamilytree/server/internal/entitlement"
)

const (
	workerConcurrency = 4
	firstRetryDelay   = 2 * time.Second
	retryPollInterval = time.Second
	// Shutdown waits for the current interval to end.
	taskPollInterval = 100 * time.Millisecond
)

// RunWorker calls processPurchase for each task of the queue until ctx ends.
// A call that returns an error is retried with exponential backoff.
func (q *Queue) RunWorker(ctx context.Context, logger *slog.Logger, processPurchase func(ctx context.Context, purchaseRef string) error) error {
	server := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Queues:                   map[string]int{q.name: 1},
		Concurrency:              workerConcurrency,
		RetryDelayFunc:           getRetryDelay,
		TaskCheckInterval:        taskPollInterval,
		DelayedTaskCheckInterval: retryPollInterval,
		Logger:                   asynqLogger{logger},
		LogLevel:                 asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			logger.WarnContext(ctx, "task failed", "task", task.Type(), "error", err)
		}),
	})
	handlers := asynq.NewServeMux()
	handlers.HandleFunc(taskProcessPurchase, func(ctx context.Context, task *asynq.Task) error {
		return processPurchase(ctx, string(task.Payload()))
	})
	if err := server.Start(handlers); err != nil {
		return fmt.Errorf("start worker of queue %s: %w", q.name, err)
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

func getRetryDelay(retryCount int, err error, _ *asynq.Task) time.Duration {
	backoff := firstRetryDelay << retryCount
	if rateLimit, ok := errors.AsType[*entitlement.RateLimitError](err); ok {
		return max(backoff, time.Until(rateLimit.RetryAt))
	}
	return backoff
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
