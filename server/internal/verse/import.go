package verse

import (
	"context"
	"fmt"
	"os"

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
	if err := checkEveryChapterPresent(verses); err != nil {
		return 0, fmt.Errorf("%s: %w", path, err)
	}
	return len(verses), ReplaceTranslation(ctx, db, translationID, verses)
}

// checkEveryChapterPresent keeps a partial file from replacing a complete translation.
func checkEveryChapterPresent(verses []Verse) error {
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
	return nil
}
