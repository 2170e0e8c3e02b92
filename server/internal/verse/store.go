package verse

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"biblefamilytree/server/api"
)

const insertBatchSize = 1000

// Verse is a row of the verses table. Text is empty when the translation omits the verse.
type Verse struct {
	TranslationID api.TranslationID
	Book          string
	Chapter       int
	Number        int
	Text          string
}

// ReplaceTranslation replaces the text of a translation in one transaction, so readers see either
// the old text or the new. It sets the TranslationID of verses.
func ReplaceTranslation(ctx context.Context, db *gorm.DB, translationID api.TranslationID, verses []Verse) error {
	for index := range verses {
		verses[index].TranslationID = translationID
	}
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&Verse{}, "translation_id = ?", translationID).Error; err != nil {
			return err
		}
		return tx.CreateInBatches(verses, insertBatchSize).Error
	})
	if err != nil {
		return fmt.Errorf("store translation %s: %w", translationID, err)
	}
	return nil
}

// IsImported reports whether the database holds the text of a translation.
func IsImported(ctx context.Context, db *gorm.DB, translationID api.TranslationID) (bool, error) {
	return hasRow(ctx, db, Verse{TranslationID: translationID})
}

// hasRow reports whether a row matches the non-zero fields of condition.
func hasRow(ctx context.Context, db *gorm.DB, condition Verse) (bool, error) {
	result := db.WithContext(ctx).Where(condition).Limit(1).Find(&Verse{})
	if result.Error != nil {
		return false, fmt.Errorf("find verse: %w", result.Error)
	}
	return result.RowsAffected > 0, nil
}
