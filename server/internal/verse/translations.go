// Package verse stores and serves the text of Bible translations.
package verse

import (
	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
)

// DefaultTranslationID is the translation that needs no account.
const DefaultTranslationID = api.TranslationIDWeb

// Translations lists the supported translations, the default first.
var Translations = []api.Translation{
	{ID: api.TranslationIDWeb, Name: "World English Bible", Abbreviation: "WEB", IsDefault: true},
	{ID: api.TranslationIDKjv, Name: "King James Version", Abbreviation: "KJV"},
	{ID: api.TranslationIDAsv, Name: "American Standard Version", Abbreviation: "ASV"},
}

// CheckTranslationID fails with unknown_translation for an unsupported translationID.
func CheckTranslationID(translationID api.TranslationID) error {
	if !translationID.Valid() {
		return apperror.New(api.ErrorCodeUnknownTranslation, "translation must be web, kjv or asv")
	}
	return nil
}
