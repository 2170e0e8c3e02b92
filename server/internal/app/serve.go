package app

import (
	"context"
	"fmt"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"
	"golang.org/x/sync/errgroup"
)

// shutdownTimeout exceeds the request timeout, so requests in progress can finish.
const shutdownTimeout = 20 * time.Second

// Listen opens the TCP listener for Serve.
func Listen(address string) (net.Listener, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, fmt.Errorf("cannot listen on %s (HTTP_ADDRESS): %w", address, err)
	}
	return listener, nil
}

// Serve runs the HTTP server and the background workers until ctx ends or one of them fails, and
// then waits for the requests in progress.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, worker := range a.workers {
		group.Go(func() error { return worker(ctx) })
	}
	group.Go(func() error {
		return a.Router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true})
	})
	group.Go(func() error {
		<-ctx.Done()
		// Shutdown closes the listener only if the server has already started to accept on it.
		defer listener.Close()
		return a.Router.ShutdownWithTimeout(shutdownTimeout)
	})
	return group.Wait()
}
