package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// queueRegistryKey is the set in which asynq lists its queues.
const queueRegistryKey = "asynq:queues"

// GetRedisURL returns the URL of the Redis server for tests.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379")
}

// OpenRedis returns a client and a unique key prefix. When the test ends it deletes every key
// that contains the prefix, which includes the keys of a job queue named with it.
func OpenRedis(t testing.TB) (client *redis.Client, keyPrefix string) {
	t.Helper()
	options, err := redis.ParseURL(GetRedisURL())
	require.NoError(t, err, "TEST_REDIS_URL")
	client = redis.NewClient(options)
	require.NoError(t, client.Ping(t.Context()).Err(), "connect to Redis (TEST_REDIS_URL)")
	keyPrefix = "bible-family-tree-test-" + rand.Text() + ":"

	t.Cleanup(func() {
		ctx := context.Background()
		keys := client.Scan(ctx, 0, "*"+keyPrefix+"*", 1000).Iterator()
		for key := range keys.Vals(ctx) {
			require.NoError(t, client.Del(ctx, key).Err())
		}
		queues := client.SScan(ctx, queueRegistryKey, 0, keyPrefix+"*", 1000).Iterator()
		for queue := range queues.Vals(ctx) {
			require.NoError(t, client.SRem(ctx, queueRegistryKey, queue).Err())
		}
		require.NoError(t, errors.Join(keys.Err(), queues.Err()))
		require.NoError(t, client.Close())
	})
	return client, keyPrefix
}
