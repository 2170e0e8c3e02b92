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
	email := strings.ToLower(strings.TrimSpace(normalizeText(input)))
	// Smart punctuation turns the apostrophe of o'neil into U+2019.
	email = strings.ReplaceAll(email, "\u2019", "'")
	if strings.ContainsFunc(email, unicode.IsSpace) || emailValidator.Var(email, emailRules) != nil {
		return "", apperror.New(api.ErrorCodeInvalidEmail, "email is not a valid address of at most 254 characters")
	}
	return email, nil
}

// normalizeCode removes the separators of a pasted code.
func normalizeCode(input string) string {
	return removeCharacters(normalizeText(input), unicode.White_Space, unicode.Dash)
}

// normalizeText removes the zero-width format characters that copied text carries, and converts
// full-width and decomposed characters to their usual form.
func normalizeText(input string) string {
	return norm.NFKC.String(removeCharacters(input, unicode.Cf))
}

func removeCharacters(text string, categories ...*unicode.RangeTable) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, categories...) {
			return -1
		}
		return character
	}, text)
}
