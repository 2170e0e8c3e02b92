// Package jobs runs background work: retried tasks on asynq and scheduled tasks on cron.
// Redis holds no state that MySQL cannot restore.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	// The payload of this task is a purchase ref, which is not secret.
	taskProcessPurchase = "purchase:process"

	taskTimeout = time.Minute
	// The retries span about 8 minutes. The purchase is then left to the next requeue.
	maxRetryCount = 8
	// deduplicationPeriod covers the retries. asynq ends it early when the task succeeds.
	deduplicationPeriod = 9 * time.Minute
)

// Queue implements entitlement.Queue.
type Queue struct {
	redis  redis.UniversalClient
	client *asynq.Client
	name   string
}

// NewQueue returns the queue whose name starts with keyPrefix. The caller closes redisClient.
func NewQueue(redisClient redis.UniversalClient, keyPrefix string) *Queue {
	return &Queue{redis: redisClient, client: asynq.NewClientFromRedisClient(redisClient), name: keyPrefix + "purchases"}
}

// EnqueuePurchase adds a task for purchaseRef unless the queue already holds one.
func (q *Queue) EnqueuePurchase(ctx context.Context, purchaseRef string) error {
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(taskProcessPurchase, []byte(purchaseRef)),
		asynq.Queue(q.name), asynq.Unique(deduplicationPeriod), asynq.MaxRetry(maxRetryCount), asynq.Timeout(taskTimeout))
	if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
		return fmt.Errorf("enqueue purchase %s: %w", purchaseRef, err)
	}
	return nil
}
