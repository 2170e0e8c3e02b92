package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
)

func TestNormalizeEmail_CleansTypedInput(t *testing.T) {
	expectedEmails := map[string]string{
		" Ruth@Example.test ":           "ruth@example.test",
		"\u00a0ruth@example.test\r\n":   "ruth@example.test",
		"\u202aruth@example.test\u202c": "ruth@example.test",
		"ｒｕｔｈ＠example.test":             "ruth@example.test",
		"Noe\u0301mie@example.test":     "noémie@example.test",
		"ruth\u200e@exam\u00adple.test": "ruth@example.test",
		"o\u2019neil@example.test":      "o'neil@example.test",
		"o'neil+class@example.test":     "o'neil+class@example.test",
	}
	for input, expectedEmail := range expectedEmails {
		email, err := NormalizeEmail(input)

		require.NoError(t, err, "input %q", input)
		assert.Equal(t, expectedEmail, email)
	}
}

func TestNormalizeEmail_RejectsInvalidAddress(t *testing.T) {
	inputs := []string{
		"", "ruth", "ruth@", "ruth@example", "ru th@example.test", "ruth@example.test.",
		"Ruth <ruth@example.test>", "ruth@example.test, boaz@example.test",
		"ruth@example.test\r\nBcc: boaz@example.test", `"ruth boaz"@example.test`, "ru\u2028th@example.test",
		strings.Repeat("a", 250) + "@example.test",
	}
	for _, input := range inputs {
		_, err := NormalizeEmail(input)

		assert.Equal(t, api.ErrorCodeInvalidEmail, apperror.GetCode(err), "input %q", input)
	}
}

func TestNormalizeCode_RemovesSeparators(t *testing.T) {
	for _, input := range []string{"123 456", " 123456\n", "123-456", "123\u2013456", "123\u00a0456", "\u200e123456", "１２３４５６"} {
		assert.Equal(t, "123456", normalizeCode(input), "input %q", input)
	}
}
