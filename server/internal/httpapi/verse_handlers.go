package httpapi

import (
	"context"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/entitlement"
	"biblefamilytree/server/internal/verse"
)

// ListTranslations serves GET /translations.
func (h *Handler) ListTranslations(context.Context, api.ListTranslationsRequestObject) (api.ListTranslationsResponseObject, error) {
	return api.ListTranslations200JSONResponse{Translations: verse.Translations}, nil
}

// GetVerses serves GET /verses.
func (h *Handler) GetVerses(ctx context.Context, request api.GetVersesRequestObject) (api.GetVersesResponseObject, error) {
	params := request.Params
	if err := h.authorizeTranslation(ctx, params.Translation); err != nil {
		return nil, err
	}

	reference := verse.Reference{Book: params.Book, Chapter: params.Chapter, From: params.From, To: params.From}
	if params.To != nil {
		reference.To = *params.To
	}
	passage, err := h.Passages.GetPassage(ctx, params.Translation, reference)
	if err != nil {
		return nil, err
	}
	return api.GetVerses200JSONResponse(passage), nil
}

// authorizeTranslation ignores the token for the default translation, so that an expired session
// never blocks browsing.
func (h *Handler) authorizeTranslation(ctx context.Context, translationID api.TranslationID) error {
	if translationID == verse.DefaultTranslationID {
		return nil
	}
	if err := verse.CheckTranslationID(translationID); err != nil {
		return err
	}
	principal, err := h.Sessions.Authenticate(ctx, getBearerToken(ctx))
	if err != nil {
		return err
	}
	return entitlement.RequireActive(ctx, h.DB, principal.UserID)
}
