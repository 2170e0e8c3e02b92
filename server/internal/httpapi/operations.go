package httpapi

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/auth"
)

const requestTimeout = 15 * time.Second

type route struct {
	method string
	path   string
}

// operationRules holds what openapi.yaml demands of a request and the generated code does not enforce.
type operationRules struct {
	requiresSession bool
	// boundedParameters lists the query parameters whose schema has a maxLength.
	boundedParameters []*openapi3.Parameter
	// bodySchema is nil for an operation without a body.
	bodySchema *openapi3.Schema
}

// newOperationMiddleware returns the middleware that gives each generated operation a deadline,
// authenticates its caller and validates its input.
func newOperationMiddleware(sessions *auth.Sessions) (api.HandlerMiddlewareFunc, error) {
	definition, err := api.LoadDefinition()
	if err != nil {
		return nil, err
	}
	rulesByRoute := indexOperationRules(definition)

	return func(c fiber.Ctx, next fiber.Handler) error {
		rules, isDefined := rulesByRoute[getRoute(c)]
		if !isDefined {
			return fmt.Errorf("route %v is not in openapi.yaml", getRoute(c))
		}

		// iOS would otherwise keep responses, with their notes and tokens, in its disk cache.
		c.Set(fiber.HeaderCacheControl, "no-store")

		request := &requestContext{fiberContext: c}
		ctx, cancel := context.WithTimeout(context.WithValue(context.Background(), requestContextKey{}, request), requestTimeout)
		defer cancel()
		c.SetContext(ctx)

		if rules.requiresSession {
			principal, err := sessions.Authenticate(ctx, getBearerToken(ctx))
			if err != nil {
				return err
			}
			request.principal = principal
		}
		if err := validateQueryParameters(c, rules.boundedParameters); err != nil {
			return err
		}
		if rules.bodySchema != nil {
			if err := validateBodySchema(c, rules.bodySchema); err != nil {
				return err
			}
		}
		return next(c)
	}, nil
}

func getRoute(c fiber.Ctx) route {
	method := c.Method()
	// Fiber serves HEAD with the GET handler.
	if method == fiber.MethodHead {
		method = fiber.MethodGet
	}
	return route{method: method, path: c.Route().Path}
}

func indexOperationRules(definition *openapi3.T) map[route]operationRules {
	toFiberPath := strings.NewReplacer("{", ":", "}", "")
	rulesByRoute := map[route]operationRules{}
	for path, pathItem := range definition.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			security := definition.Security
			if operation.Security != nil {
				security = *operation.Security
			}
			rules := operationRules{
				requiresSession:   isSessionRequired(security),
				boundedParameters: findBoundedParameters(slices.Concat(pathItem.Parameters, operation.Parameters)),
			}
			if operation.RequestBody != nil {
				rules.bodySchema = operation.RequestBody.Value.Content.Get(fiber.MIMEApplicationJSON).Schema.Value
			}
			rulesByRoute[route{method: method, path: toFiberPath.Replace(path)}] = rules
		}
	}
	return rulesByRoute
}

func findBoundedParameters(references openapi3.Parameters) []*openapi3.Parameter {
	var parameters []*openapi3.Parameter
	for _, reference := range references {
		if parameter := reference.Value; parameter.In == openapi3.ParameterInQuery && parameter.Schema.Value.MaxLength != nil {
			parameters = append(parameters, parameter)
		}
	}
	return parameters
}

// isSessionRequired reports whether every alternative in security includes sessionToken.
func isSessionRequired(security openapi3.SecurityRequirements) bool {
	for _, alternative := range security {
		if _, hasSession := alternative["sessionToken"]; !hasSession {
			return false
		}
	}
	return len(security) > 0
}
