package app

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/go-sql-driver/mysql"
	"github.com/redis/go-redis/v9"
)

// RedirectDriverLogs sends the process-wide output of the MySQL and Redis drivers to logger.
// An entry point calls it once, before it opens a connection.
func RedirectDriverLogs(logger *slog.Logger) error {
	redis.SetLogger(redisLogger{logger})
	return mysql.SetLogger(slog.NewLogLogger(logger.Handler(), slog.LevelWarn))
}

// redisLogger logs at debug level, because the driver also returns each failure to its caller.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, arguments...))
}
