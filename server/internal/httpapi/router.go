package httpapi

import (
	"errors"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/recover"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/liveupdate"
)

const (
	// bodyLimit admits a note of 10,000 emoji escaped as surrogate pairs, which is 120,000 bytes.
	bodyLimit = 256 * 1024
	// headerLimit admits a Pub/Sub token together with a proxy's headers.
	headerLimit  = 8 * 1024
	readTimeout  = 30 * time.Second
	writeTimeout = 60 * time.Second
	idleTimeout  = 2 * time.Minute
)

// RouterOptions configures NewRouter.
type RouterOptions struct {
	Logger *slog.Logger
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// Middleware runs before every route.
	Middleware []fiber.Handler
}

// NewRouter returns the Fiber application with every route.
func NewRouter(handler *Handler, options RouterOptions) (*fiber.App, error) {
	operationMiddleware, err := newOperationMiddleware(handler.Sessions)
	if err != nil {
		return nil, err
	}

	router := fiber.New(fiber.Config{
		ErrorHandler:       newErrorHandler(options.Logger),
		Immutable:          true,
		BodyLimit:          bodyLimit,
		ReadBufferSize:     headerLimit,
		ReadTimeout:        readTimeout,
		WriteTimeout:       writeTimeout,
		IdleTimeout:        idleTimeout,
		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: options.TrustedProxies},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
	})
	router.Use(recover.New(recover.Config{PanicHandler: func(_ fiber.Ctx, value any) error {
		options.Logger.Error("handler panicked", "value", value, "stack", string(debug.Stack()))
		return errors.New("handler panicked")
	}}))
	for _, middleware := range options.Middleware {
		router.Use(middleware)
	}

	api.RegisterHandlersWithOptions(router,
		api.NewStrictHandler(handler, []api.StrictMiddlewareFunc{newFieldRulesMiddleware()}),
		api.FiberServerOptions{HandlerMiddlewares: []api.HandlerMiddlewareFunc{operationMiddleware}})
	router.Get("/live", liveupdate.NewSocketHandler(handler.LiveUpdates, handler.Sessions))
	registerPages(router)
	return router, nil
}
