package verse

import (
	"context"
	"database/sql"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
	"biblefamilytree/server/internal/database"
)

// PassageQuery reads a range of verses. Its parameters are the translation, the book, the chapter
// and the first and last verse numbers.
const PassageQuery = `SELECT number, text FROM verses
WHERE translation_id = ? AND book = ? AND chapter = ? AND number BETWEEN ? AND ? ORDER BY number`

// Passages reads ranges of verses.
type Passages struct {
	db               *gorm.DB
	passageStatement *sql.Stmt
}

// NewPassages returns a Passages that reads from db.
func NewPassages(ctx context.Context, db *gorm.DB) (*Passages, error) {
	passageStatement, err := database.Prepare(ctx, db, PassageQuery)
	if err != nil {
		return nil, fmt.Errorf("prepare passage query: %w", err)
	}
	return &Passages{db: db, passageStatement: passageStatement}, nil
}

// GetPassage reads the referenced verses. A verse counts as omitted when its text is empty, or
// when the chapter ends earlier in this translation than in another (Romans 14:24 in the KJV).
func (p *Passages) GetPassage(ctx context.Context, translationID api.TranslationID, reference Reference) (api.Passage, error) {
	referencedBook, err := reference.resolveBook()
	if err != nil {
		return api.Passage{}, err
	}
	reference.Book = referencedBook.code

	texts, rowCount, err := p.readTexts(ctx, translationID, reference)
	if err != nil {
		return api.Passage{}, fmt.Errorf("read verses: %w", err)
	}
	if rowCount < len(texts) {
		if err := checkRangeExists(ctx, p.db, translationID, reference); err != nil {
			return api.Passage{}, err
		}
	}
	return buildPassage(reference.formatLabel(referencedBook.name), reference.From, texts), nil
}

// readTexts returns one text per referenced verse, empty where there is no row.
func (p *Passages) readTexts(ctx context.Context, translationID api.TranslationID, reference Reference) (texts []string, rowCount int, err error) {
	rows, err := p.passageStatement.QueryContext(ctx, string(translationID), reference.Book, reference.Chapter, reference.From, reference.To)
	if err != nil {
		return nil, 0, err
	}
	defer rows.Close()

	texts = make([]string, reference.To-reference.From+1)
	var verse api.Verse
	for ; rows.Next(); rowCount++ {
		if err := rows.Scan(&verse.Number, &verse.Text); err != nil {
			return nil, 0, err
		}
		texts[verse.Number-reference.From] = verse.Text
	}
	return texts, rowCount, rows.Err()
}

// checkRangeExists fails unless the translation is imported and some translation has the last
// referenced verse.
func checkRangeExists(ctx context.Context, db *gorm.DB, translationID api.TranslationID, reference Reference) error {
	isImported, err := IsImported(ctx, db, translationID)
	if err != nil {
		return err
	}
	if !isImported {
		message := fmt.Sprintf("translation %s is not imported", translationID)
		return apperror.New(api.ErrorCodeServiceUnavailable, message)
	}

	for _, translation := range Translations {
		exists, err := hasRow(ctx, db, Verse{
			TranslationID: translation.ID, Book: reference.Book, Chapter: reference.Chapter, Number: reference.To,
		})
		if err != nil || exists {
			return err
		}
	}
	message := fmt.Sprintf("%s %d has no verse %d", reference.Book, reference.Chapter, reference.To)
	return apperror.New(api.ErrorCodeVerseNotFound, message)
}

func buildPassage(label string, firstNumber int, texts []string) api.Passage {
	passage := api.Passage{Ref: label, Verses: make([]api.Verse, 0, len(texts)), OmittedVerses: []int{}}
	presentTexts := make([]string, 0, len(texts))
	for index, text := range texts {
		if text == "" {
			passage.OmittedVerses = append(passage.OmittedVerses, firstNumber+index)
			continue
		}
		passage.Verses = append(passage.Verses, api.Verse{Number: firstNumber + index, Text: text})
		presentTexts = append(presentTexts, text)
	}
	passage.Text = strings.Join(presentTexts, " ")
	return passage
}
