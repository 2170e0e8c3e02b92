package main

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"path/filepath"

	"gorm.io/gorm"

	"biblefamilytree/server/internal/database"
	"biblefamilytree/server/internal/verse"
	"biblefamilytree/server/migrations"
)

// prepareDatabase creates and migrates the database, and imports the translations that it lacks.
func prepareDatabase(ctx context.Context, databaseURL, translationDirectory string) error {
	if err := database.Create(ctx, databaseURL); err != nil {
		return err
	}
	db, err := database.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer database.Close(db)

	if err := migrations.Apply(ctx, db); err != nil {
		return err
	}
	return importMissingTranslations(ctx, db, translationDirectory)
}

func importMissingTranslations(ctx context.Context, db *gorm.DB, translationDirectory string) error {
	for _, translation := range verse.Translations {
		isImported, err := verse.IsImported(ctx, db, translation.ID)
		if err != nil {
			return err
		}
		if isImported {
			continue
		}

		path := filepath.Join(translationDirectory, string(translation.ID)+".txt")
		verseCount, err := verse.ImportFile(ctx, db, translation.ID, path)
		if errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("%s is missing: run `npm run translations` in the repository root", path)
		}
		if err != nil {
			return err
		}
		fmt.Printf("Imported %d verses of the %s\n", verseCount, translation.Name)
	}
	return nil
}
