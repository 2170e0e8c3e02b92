// Package ratelimit enforces sliding-window limits that all server instances share through Redis.
package ratelimit

import (
	"context"
	"crypto/rand"
	"time"

	"github.com/redis/go-redis/v9"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
)

// Limit allows MaxCount events under Key in any period of length Window.
type Limit struct {
	Key      string
	MaxCount int
	Window   time.Duration
}

// Limiter counts events in one sorted set per limit, scored by time.
type Limiter struct {
	redis     *redis.Client
	keyPrefix string
	now       func() time.Time
}

// New returns a Limiter whose keys start with keyPrefix.
func New(client *redis.Client, keyPrefix string, now func() time.Time) *Limiter {
	return &Limiter{redis: client, keyPrefix: keyPrefix + "rate-limit:", now: now}
}

// reserveScript records an event under every key and returns 0, or records nothing and returns
// the milliseconds until every limit has capacity. ARGV holds the time, the event id, and then
// the maximum count and the window of each key.
var reserveScript = redis.NewScript(`
local now, eventID, delay = tonumber(ARGV[1]), ARGV[2], 0
for index, key in ipairs(KEYS) do
  local maxCount, window = tonumber(ARGV[index * 2 + 1]), tonumber(ARGV[index * 2 + 2])
  redis.call('ZREMRANGEBYSCORE', key, '-inf', now - window)
  local blockingEvent = redis.call('ZRANGE', key, -maxCount, -maxCount, 'WITHSCORES')
  if #blockingEvent > 0 then
    delay = math.max(delay, blockingEvent[2] + window - now)
  end
end
if delay == 0 then
  for index, key in ipairs(KEYS) do
    redis.call('ZADD', key, now, eventID)
    redis.call('PEXPIRE', key, ARGV[index * 2 + 2])
  end
end
return delay
`)

// Reserve counts one event against all limits, or against none when one is reached. It fails with
// rate_limited, or with service_unavailable when Redis does not answer.
func (l *Limiter) Reserve(ctx context.Context, limits ...Limit) (eventID string, err error) {
	eventID = rand.Text()
	keys := make([]string, len(limits))
	arguments := []any{l.now().UnixMilli(), eventID}
	for index, limit := range limits {
		keys[index] = l.keyPrefix + limit.Key
		arguments = append(arguments, limit.MaxCount, limit.Window.Milliseconds())
	}

	delayMilliseconds, err := reserveScript.Run(ctx, l.redis, keys, arguments...).Int64()
	if err != nil {
		return "", apperror.Wrap(api.ErrorCodeServiceUnavailable, "the rate limiter is unavailable", err)
	}
	if delayMilliseconds > 0 {
		return "", &apperror.Error{
			Code:       api.ErrorCodeRateLimited,
			Message:    "the rate limit is reached; see the Retry-After header",
			RetryAfter: time.Duration(delayMilliseconds) * time.Millisecond,
		}
	}
	return eventID, nil
}

// Release stops counting the event eventID against limits.
func (l *Limiter) Release(ctx context.Context, eventID string, limits ...Limit) error {
	for _, limit := range limits {
		if err := l.redis.ZRem(ctx, l.keyPrefix+limit.Key, eventID).Err(); err != nil {
			return err
		}
	}
	return nil
}
