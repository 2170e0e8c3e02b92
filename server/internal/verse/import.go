package verse

import (
	"context"
	"errors"
	"fmt"
	"os"
	"slices"

	"gorm.io/gorm"

	"biblefamilytree/server/api"
)

// ImportFile replaces a translation with the verse-per-line file at path and returns the number
// of verses. A malformed or incomplete file changes nothing.
func ImportFile(ctx context.Context, db *gorm.DB, translationID api.TranslationID, path string) (int, error) {
	if err := CheckTranslationID(translationID); err != nil {
		return 0, err
	}
	file, err := os.Open(path)
	if err != nil {
		return 0, err
	}
	defer file.Close()

	verses, err := Parse(file)
	if err != nil {
		return 0, fmt.Errorf("%s: %w", path, err)
	}
	if err := checkCompleteness(verses); err != nil {
		return 0, fmt.Errorf("%s: %w", path, err)
	}
	return len(verses), ReplaceTranslation(ctx, db, translationID, verses)
}

// checkCompleteness keeps a partial file from replacing a complete translation.
func checkCompleteness(verses []Verse) error {
	isPresent := map[chapterKey]bool{}
	for _, verse := range verses {
		isPresent[chapterKey{verse.Book, verse.Chapter}] = true
	}
	for _, expectedBook := range books {
		for chapter := 1; chapter <= expectedBook.chapterCount; chapter++ {
			if !isPresent[chapterKey{expectedBook.code, chapter}] {
				return fmt.Errorf("the file is incomplete: %s %d is missing", expectedBook.code, chapter)
			}
		}
	}
	if !slices.ContainsFunc(verses, isFinalVerse) {
		return errors.New("the file is incomplete: REV 22:21 is missing")
	}
	return nil
}

func isFinalVerse(verse Verse) bool {
	return verse.Book == "REV" && verse.Chapter == 22 && verse.Number == 21
}
