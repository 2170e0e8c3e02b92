package verse

import (
	"fmt"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

const sampleFile = "GEN 1:1 In the “beginning” é\nGEN 1:2\n1CH 2:1 Israel\n"

var sampleVerses = []Verse{
	{Book: "GEN", Chapter: 1, Number: 1, Text: "In the “beginning” é"},
	{Book: "GEN", Chapter: 1, Number: 2},
	{Book: "1CH", Chapter: 2, Number: 1, Text: "Israel"},
}

func TestParse_ReadsFileAsEditorsSaveIt(t *testing.T) {
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(sampleFile)
	require.NoError(t, err)
	files := map[string]string{
		"clean":             sampleFile,
		"CRLF":              strings.ReplaceAll(sampleFile, "\n", "\r\n"),
		"byte order mark":   "\ufeff" + sampleFile,
		"UTF-16":            utf16File,
		"no final newline":  strings.TrimSpace(sampleFile),
		"blank lines":       strings.ReplaceAll(sampleFile, "\n", " \n\n "),
		"tabs":              strings.ReplaceAll(sampleFile, " ", "\t"),
		"lowercase book":    strings.ReplaceAll(sampleFile, "GEN", "gen"),
		"decomposed accent": strings.ReplaceAll(sampleFile, "é", "e\u0301"),
	}
	for name, file := range files {
		t.Run(name, func(t *testing.T) {
			verses, err := Parse(strings.NewReader(file))

			require.NoError(t, err)
			assert.Equal(t, sampleVerses, verses)
		})
	}
}

func TestParse_NamesMalformedLine(t *testing.T) {
	testCases := map[string]struct{ line, expectedError string }{
		"no reference":    {"and the earth", `expected the form "GEN 1:1 text"`},
		"verse range":     {"GEN 1:2-3 text", `expected the form "GEN 1:1 text"`},
		"unknown book":    {"Genesis 1:2 text", `book "Genesis" is not a USFM code`},
		"unknown chapter": {"GEN 51:1 text", "GEN has no chapter 51"},
		"duplicate verse": {"GEN 1:1 text", "expected verse 2 of GEN 1, found verse 1"},
		"skipped verse":   {"GEN 1:3 text", "expected verse 2 of GEN 1, found verse 3"},
		"Windows-1252":    {"GEN 1:2 \x93text\x94", "invalid or control character"},
		"CR line endings": {"GEN 1:2 text\rGEN 1:3 text", "invalid or control character"},
		"long text":       {"GEN 1:2 " + strings.Repeat("a", 2001), "the text is longer than 2000 characters"},
		"unbounded line":  {strings.Repeat("a", 70_000), "no LF or CRLF line ending"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := Parse(strings.NewReader("GEN 1:1 text\n\n" + testCase.line + "\n"))

			assert.ErrorContains(t, err, "line 3: "+testCase.expectedError)
		})
	}
}

func formatFile(verses []Verse) string {
	var file strings.Builder
	for _, verse := range verses {
		fmt.Fprintf(&file, "%s %d:%d %s\n", verse.Book, verse.Chapter, verse.Number, verse.Text)
	}
	return file.String()
}

// FuzzParse checks that an error names a line, and that accepted verses fit the table and parse
// to themselves.
func FuzzParse(f *testing.F) {
	f.Add(sampleFile)
	f.Add("\ufeffgen\t001:1\u00a0e\u0301\r\n")
	f.Add("\xff\xfeG\x00E\x00N\x00 \x001\x00:\x001\x00")
	f.Fuzz(func(t *testing.T, file string) {
		verses, err := Parse(strings.NewReader(file))
		if err != nil {
			require.Regexp(t, `^line \d+: `, err.Error())
			return
		}
		for _, verse := range verses {
			require.True(t, utf8.ValidString(verse.Text))
			require.LessOrEqual(t, utf8.RuneCountInString(verse.Text), maxTextLength)
		}
		reparsedVerses, err := Parse(strings.NewReader(formatFile(verses)))
		require.NoError(t, err)
		require.Equal(t, verses, reparsedVerses)
	})
}
