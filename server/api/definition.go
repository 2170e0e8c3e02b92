// Package api holds the OpenAPI definition and the types and handler interface generated from it.
package api

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var definitionYAML []byte

// LoadDefinition parses the embedded openapi.yaml.
func LoadDefinition() (*openapi3.T, error) {
	definition, err := openapi3.NewLoader().LoadFromData(definitionYAML)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return definition, nil
}

// ValidatedBodyKey is the fiber.Ctx local from which the generated handlers bind a request body
// that has already been decoded and validated.
const ValidatedBodyKey = validatedBodyLocalsKey
