package app

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestServe_FinishesRequestInProgress(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	application := &App{Router: fiber.New()}
	application.Router.Get("/", func(c fiber.Ctx) error {
		cancel()
		// fasthttp closes this channel when the shutdown begins.
		<-c.RequestCtx().Done()
		return c.SendStatus(http.StatusNoContent)
	})
	listener, err := Listen("127.0.0.1:0")
	require.NoError(t, err)
	result := make(chan error, 1)
	go func() { result <- application.Serve(ctx, listener) }()

	response, err := (&http.Client{Timeout: time.Minute}).Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-result)
}

func TestServe_StopsWhenWorkerFails(t *testing.T) {
	workerErr := errors.New("worker failed")
	application := &App{Router: fiber.New()}
	application.workers = append(application.workers, func(context.Context) error { return workerErr })
	listener, err := Listen("127.0.0.1:0")
	require.NoError(t, err)

	assert.ErrorIs(t, application.Serve(t.Context(), listener), workerErr)
}
