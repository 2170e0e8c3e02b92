package verse

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/testdb"
)

func TestMain(m *testing.M) {
	testdb.Main(m)
}

// createCanon returns verse 1 of every chapter and all of the last chapter, each with text.
func createCanon(text string) []Verse {
	var verses []Verse
	for _, canonBook := range books {
		for chapter := 1; chapter <= canonBook.chapterCount; chapter++ {
			verses = append(verses, Verse{Book: canonBook.code, Chapter: chapter, Number: 1, Text: text})
		}
	}
	for number := 2; number <= 21; number++ {
		verses = append(verses, Verse{Book: "REV", Chapter: 22, Number: number, Text: text})
	}
	return verses
}

func importContent(t *testing.T, db *gorm.DB, translationID api.TranslationID, content string) error {
	t.Helper()
	path := filepath.Join(t.TempDir(), "translation.txt")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	_, err := ImportFile(t.Context(), db, translationID, path)
	return err
}

func openWithOriginalText(t *testing.T) *gorm.DB {
	t.Helper()
	db := testdb.Open(t)
	require.NoError(t, importContent(t, db, api.TranslationIDWeb, formatFile(createCanon("original"))))
	return db
}

func getDistinctTexts(t *testing.T, db *gorm.DB) []string {
	t.Helper()
	var texts []string
	require.NoError(t, db.Model(&Verse{}).Where("translation_id = ?", api.TranslationIDWeb).Distinct().Pluck("text", &texts).Error)
	return texts
}

func TestImportFile_ReplacesTranslation(t *testing.T) {
	db := openWithOriginalText(t)

	require.NoError(t, importContent(t, db, api.TranslationIDWeb, formatFile(createCanon("revised"))))

	assert.Equal(t, []string{"revised"}, getDistinctTexts(t, db))
}

func TestImportFile_KeepsOtherTranslations(t *testing.T) {
	db := openWithOriginalText(t)

	require.NoError(t, importContent(t, db, api.TranslationIDKjv, formatFile(createCanon("revised"))))

	assert.Equal(t, []string{"original"}, getDistinctTexts(t, db))
}

func TestImportFile_ChangesNothingForMalformedFile(t *testing.T) {
	db := openWithOriginalText(t)

	err := importContent(t, db, api.TranslationIDWeb, formatFile(createCanon("revised"))+"The End\n")

	assert.ErrorContains(t, err, "translation.txt: line 1210")
	assert.Equal(t, []string{"original"}, getDistinctTexts(t, db))
}

func TestImportFile_ChangesNothingForIncompleteFile(t *testing.T) {
	db := openWithOriginalText(t)

	err := importContent(t, db, api.TranslationIDWeb, formatFile(createCanon("revised")[:50]))

	assert.ErrorContains(t, err, "EXO 1 is missing")
	assert.Equal(t, []string{"original"}, getDistinctTexts(t, db))
}

func TestImportFile_ChangesNothingForFileTruncatedInLastChapter(t *testing.T) {
	db := openWithOriginalText(t)
	verses := createCanon("revised")

	err := importContent(t, db, api.TranslationIDWeb, formatFile(verses[:len(verses)-1]))

	assert.ErrorContains(t, err, "REV 22:21 is missing")
	assert.Equal(t, []string{"original"}, getDistinctTexts(t, db))
}

func TestImportFile_RejectsUnknownTranslation(t *testing.T) {
	err := importContent(t, testdb.Open(t), "niv", formatFile(createCanon("text")))

	assert.ErrorContains(t, err, "translation must be web, kjv or asv")
}

func TestReplaceTranslation_RollsBackWhenLastBatchFails(t *testing.T) {
	db := openWithOriginalText(t)
	verses := createCanon("revised")
	verses[len(verses)-1].Text = strings.Repeat("a", maxTextLength+1)

	require.Error(t, ReplaceTranslation(t.Context(), db, api.TranslationIDWeb, verses))

	assert.Equal(t, []string{"original"}, getDistinctTexts(t, db))
}
