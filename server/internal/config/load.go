package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// Load fills a settings struct from variables and validates it. An error names the variable.
func Load[Settings any](variables map[string]string) (Settings, error) {
	settings, err := env.ParseAsWithOptions[Settings](env.Options{Environment: variables})
	if parseErr, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Settings]().FieldByName(parseErr.Name)
		return settings, fmt.Errorf("environment variable %s is not a valid %s", getVariableName(field), parseErr.Type)
	}
	if err != nil {
		return settings, err
	}

	validate := validator.New()
	validate.RegisterTagNameFunc(getVariableName)
	err = validate.Struct(settings)
	if violations, ok := errors.AsType[validator.ValidationErrors](err); ok {
		violation := violations[0]
		rule := strings.TrimSuffix(violation.Tag()+"="+violation.Param(), "=")
		return settings, fmt.Errorf("environment variable %s violates the rule %q", violation.Field(), rule)
	}
	return settings, err
}

func getVariableName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
	return name
}
