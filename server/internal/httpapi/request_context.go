package httpapi

import (
	"context"
	"net/netip"
	"strings"

	"github.com/gofiber/fiber/v3"

	"biblefamilytree/server/internal/auth"
)

type requestContextKey struct{}

// requestContext carries what the generated handler interface does not pass to a handler.
type requestContext struct {
	fiberContext fiber.Ctx
	principal    auth.Principal
}

func getRequestContext(ctx context.Context) *requestContext {
	return ctx.Value(requestContextKey{}).(*requestContext)
}

// getPrincipal returns the caller of an operation that requires sessionToken.
func getPrincipal(ctx context.Context) auth.Principal {
	return getRequestContext(ctx).principal
}

// getBearerToken returns the token of the Authorization header, or "" when there is none.
func getBearerToken(ctx context.Context) string {
	scheme, token, _ := strings.Cut(getRequestContext(ctx).fiberContext.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

// getClientIP returns the client's address, as reported by a trusted proxy if there is one.
func getClientIP(ctx context.Context) netip.Addr {
	// Fiber has validated the address.
	address, _ := netip.ParseAddr(getRequestContext(ctx).fiberContext.IP())
	return address
}
