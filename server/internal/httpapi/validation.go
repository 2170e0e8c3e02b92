package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-playground/validator/v10"
	"github.com/gofiber/fiber/v3"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
)

// validateQueryParameters checks each of the string parameters that is present against its schema.
func validateQueryParameters(c fiber.Ctx, parameters []*openapi3.Parameter) error {
	for _, parameter := range parameters {
		value, isPresent := c.Queries()[parameter.Name]
		if isPresent && (!utf8.ValidString(value) || parameter.Schema.Value.VisitJSON(value) != nil) {
			return apperror.New(api.ErrorCodeInvalidRequest, "the query parameter "+parameter.Name+" violates its schema")
		}
	}
	return nil
}

// validateBodySchema checks the body against its OpenAPI schema. Decoding alone would turn a
// missing or null string into "".
func validateBodySchema(c fiber.Ctx, schema *openapi3.Schema) error {
	var body any
	if err := json.Unmarshal(c.Body(), &body); err != nil {
		return apperror.New(api.ErrorCodeInvalidRequest, "the request body is not valid JSON")
	}

	err := schema.VisitJSON(body, openapi3.VisitAsRequest())
	if violation, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		// The text of violation quotes the submitted value, so only its location and rule are used.
		return newViolationError("/"+strings.Join(violation.JSONPointer(), "/"), violation.SchemaField)
	}
	if err != nil {
		return apperror.New(api.ErrorCodeInvalidRequest, "the request body does not match its schema")
	}
	c.Locals(api.ValidatedBodyKey, body)
	return nil
}

// newFieldRulesMiddleware returns the middleware that checks the validate tags of a decoded body.
// They state the rules between fields that OpenAPI 3.0 cannot express.
func newFieldRulesMiddleware() api.StrictMiddlewareFunc {
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})

	return func(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
		return func(c fiber.Ctx, request any) (any, error) {
			if c.HasBody() {
				if violations, ok := errors.AsType[validator.ValidationErrors](validate.Struct(request)); ok {
					return nil, newViolationError("/"+violations[0].Field(), violations[0].Tag())
				}
			}
			return next(c, request)
		}
	}
}

func newViolationError(jsonPointer, rule string) error {
	message := fmt.Sprintf("the request body violates the rule %s at %s", rule, jsonPointer)
	return apperror.New(api.ErrorCodeInvalidRequest, message)
}
