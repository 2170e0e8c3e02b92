package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/entitlement"
	"biblefamilytree/server/internal/testdb"
)

var discardLogger = slog.New(slog.DiscardHandler)

func TestEnqueuePurchase_DeduplicatesByPurchase(t *testing.T) {
	queue := NewQueue(testdb.OpenRedis(t))

	for _, purchaseRef := range []string{"first", "second", "first"} {
		require.NoError(t, queue.EnqueuePurchase(t.Context(), purchaseRef))
	}

	tasks, err := asynq.NewInspectorFromRedisClient(queue.redis).ListPendingTasks(queue.name)
	require.NoError(t, err)
	assert.Len(t, tasks, 2)
}

func TestRunWorker_RetriesFailedPurchase(t *testing.T) {
	queue := NewQueue(testdb.OpenRedis(t))
	require.NoError(t, queue.EnqueuePurchase(t.Context(), "ref"))
	ctx, stopWorker := context.WithTimeout(t.Context(), time.Minute)
	defer stopWorker()
	var mutex sync.Mutex
	var attempts []string

	err := queue.RunWorker(ctx, discardLogger, func(_ context.Context, purchaseRef string) error {
		mutex.Lock()
		defer mutex.Unlock()
		attempts = append(attempts, purchaseRef)
		if len(attempts) == 1 {
			return errors.New("store is unavailable")
		}
		stopWorker()
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"ref", "ref"}, attempts)
}

func TestGetRetryDelay_Doubles(t *testing.T) {
	err := errors.New("store is unavailable")

	assert.Equal(t, 2*time.Second, getRetryDelay(0, err, nil))
	assert.Equal(t, 16*time.Second, getRetryDelay(3, err, nil))
}

func TestGetRetryDelay_WaitsForRateLimit(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		err := fmt.Errorf("look up purchase: %w", &entitlement.RateLimitError{RetryAt: time.Now().Add(time.Hour)})

		assert.Equal(t, time.Hour, getRetryDelay(0, err, nil))
	})
}

func TestRunScheduler_KeepsScheduleAfterFailure(t *testing.T) {
	failures := map[string]func() error{
		"error": func() error { return errors.New("MySQL is unavailable") },
		"panic": func() error { panic("nil map") },
	}
	for name, fail := range failures {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				ctx, cancel := context.WithTimeout(t.Context(), 35*time.Minute)
				defer cancel()
				var runCount atomic.Int64
				task := ScheduledTask{Name: name, Schedule: "*/10 * * * *", Run: func(context.Context) error {
					runCount.Add(1)
					return fail()
				}}

				require.NoError(t, RunScheduler(ctx, discardLogger, []ScheduledTask{task}))

				assert.EqualValues(t, 3, runCount.Load())
			})
		})
	}
}

func TestRunScheduler_RejectsInvalidSchedule(t *testing.T) {
	err := RunScheduler(t.Context(), discardLogger, []ScheduledTask{{Name: "purge", Schedule: "sometimes"}})

	assert.ErrorContains(t, err, `"purge"`)
}
