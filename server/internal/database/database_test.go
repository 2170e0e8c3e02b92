package database_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"biblefamilytree/server/internal/testdb"
)

func TestMain(m *testing.M) {
	testdb.Main(m)
}

func TestOpen_RunsTransactionWhileSameQueryWaitsForConnection(t *testing.T) {
	const query = "SELECT ?"
	ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
	defer cancel()
	db := testdb.Open(t).WithContext(ctx)
	pool, err := db.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(1)
	waitingResult := make(chan error, 1)

	err = db.Transaction(func(tx *gorm.DB) error {
		go func() { waitingResult <- db.Exec(query, 1).Error }()
		require.Eventually(t, func() bool { return pool.Stats().WaitCount > 0 }, time.Minute, time.Millisecond)
		return tx.Exec(query, 1).Error
	})

	assert.NoError(t, err)
	assert.NoError(t, <-waitingResult)
}
