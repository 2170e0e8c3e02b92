package auth

import (
	"strings"
	"unicode"

	"github.com/go-playground/validator/v10"
	"golang.org/x/text/unicode/norm"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
)

// emailRules excludes quoted local parts, which may hold spaces and control characters.
const emailRules = `max=254,email,excludes="`

var emailValidator = validator.New()

// NormalizeEmail returns the form in which an address is stored, or fails with invalid_email.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(norm.NFKC.String(strings.TrimFunc(input, isInvisible)))
	if emailValidator.Var(email, emailRules) != nil {
		return "", apperror.New(api.ErrorCodeInvalidEmail, "email is not a valid address of at most 254 characters")
	}
	return email, nil
}

// normalizeCode converts full-width digits and removes the separators of a pasted code.
func normalizeCode(input string) string {
	return strings.Map(func(character rune) rune {
		if isInvisible(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return character
	}, norm.NFKC.String(input))
}

// isInvisible matches whitespace and the zero-width format characters that copied text carries.
func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}
