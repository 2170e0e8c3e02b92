package verse

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"regexp"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	textunicode "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"
)

// maxTextLength is the size of the verses.text column, in code points.
const maxTextLength = 2000

var linePattern = regexp.MustCompile(`^(\S+) (\d{1,3}):(\d{1,3})(?: (.*))?$`)

type chapterKey struct {
	book    string
	chapter int
}

// Parse reads lines of the form "GEN 1:1 text", skipping blank ones. A reference without text is
// an omitted verse. The verses of a chapter must count up from 1. An error names its line.
func Parse(reader io.Reader) ([]Verse, error) {
	decoder := textunicode.BOMOverride(textunicode.UTF8.NewDecoder())
	scanner := bufio.NewScanner(transform.NewReader(reader, decoder))
	lastNumbers := map[chapterKey]int{}
	var verses []Verse

	lineNumber := 1
	for ; scanner.Scan(); lineNumber++ {
		line := norm.NFC.String(strings.TrimSpace(scanner.Text()))
		if line == "" {
			continue
		}
		verse, err := parseLine(line)
		if err != nil {
			return nil, fmt.Errorf("line %d: %w", lineNumber, err)
		}
		key := chapterKey{verse.Book, verse.Chapter}
		lastNumbers[key]++
		if verse.Number != lastNumbers[key] {
			return nil, fmt.Errorf("line %d: expected verse %d of %s %d, found verse %d",
				lineNumber, lastNumbers[key], verse.Book, verse.Chapter, verse.Number)
		}
		verses = append(verses, verse)
	}
	if errors.Is(scanner.Err(), bufio.ErrTooLong) {
		return nil, fmt.Errorf("line %d: no LF or CRLF line ending within %d bytes", lineNumber, bufio.MaxScanTokenSize)
	}
	return verses, scanner.Err()
}

func parseLine(line string) (Verse, error) {
	if strings.ContainsFunc(line, isInvalidCharacter) {
		return Verse{}, errors.New("invalid or control character; save the file as UTF-8 with LF or CRLF line endings")
	}
	match := linePattern.FindStringSubmatch(strings.Join(strings.Fields(line), " "))
	if match == nil {
		return Verse{}, fmt.Errorf(`expected the form "GEN 1:1 text", found %.40q`, line)
	}

	// linePattern admits only one to three digits, so the conversions cannot fail.
	chapter, _ := strconv.Atoi(match[2])
	number, _ := strconv.Atoi(match[3])
	text := match[4]
	referencedBook, isKnown := findBook(match[1])
	switch {
	case !isKnown:
		return Verse{}, fmt.Errorf("book %.40q is not a USFM code such as GEN or 1CH", match[1])
	case chapter < 1 || chapter > referencedBook.chapterCount:
		return Verse{}, fmt.Errorf("%s has no chapter %d", referencedBook.code, chapter)
	case utf8.RuneCountInString(text) > maxTextLength:
		return Verse{}, fmt.Errorf("the text is longer than %d characters", maxTextLength)
	}
	return Verse{Book: referencedBook.code, Chapter: chapter, Number: number, Text: text}, nil
}

// isInvalidCharacter matches control characters other than tab, and the replacement character
// that the decoder substitutes for malformed bytes.
func isInvalidCharacter(character rune) bool {
	return character == utf8.RuneError || (unicode.IsControl(character) && character != '\t')
}
