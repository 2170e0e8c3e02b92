package httpapi

import (
	"context"

	"biblefamilytree/server/api"
)

// GetChanges serves GET /sync.
func (h *Handler) GetChanges(ctx context.Context, request api.GetChangesRequestObject) (api.GetChangesResponseObject, error) {
	page, err := h.StudyData.GetChanges(ctx, getPrincipal(ctx), request.Params.Since)
	return api.GetChanges200JSONResponse(page), err
}

// PutNote serves PUT /notes/{id}.
func (h *Handler) PutNote(ctx context.Context, request api.PutNoteRequestObject) (api.PutNoteResponseObject, error) {
	note, err := h.StudyData.PutNote(ctx, getPrincipal(ctx).UserID, request.ID, *request.Body)
	return api.PutNote200JSONResponse(note), err
}

// DeleteNote serves DELETE /notes/{id}.
func (h *Handler) DeleteNote(ctx context.Context, request api.DeleteNoteRequestObject) (api.DeleteNoteResponseObject, error) {
	note, err := h.StudyData.DeleteNote(ctx, getPrincipal(ctx).UserID, request.ID, request.Params)
	return api.DeleteNote200JSONResponse(note), err
}

// DismissConflictVersion serves DELETE /notes/{id}/conflict-versions/{versionId}.
func (h *Handler) DismissConflictVersion(ctx context.Context, request api.DismissConflictVersionRequestObject) (api.DismissConflictVersionResponseObject, error) {
	note, err := h.StudyData.DismissConflictVersion(ctx, getPrincipal(ctx).UserID, request.ID, request.VersionID)
	return api.DismissConflictVersion200JSONResponse(note), err
}

// PutStudySet serves PUT /sets/{id}.
func (h *Handler) PutStudySet(ctx context.Context, request api.PutStudySetRequestObject) (api.PutStudySetResponseObject, error) {
	set, err := h.StudyData.PutStudySet(ctx, getPrincipal(ctx).UserID, request.ID, *request.Body)
	return api.PutStudySet200JSONResponse(set), err
}

// DeleteStudySet serves DELETE /sets/{id}.
func (h *Handler) DeleteStudySet(ctx context.Context, request api.DeleteStudySetRequestObject) (api.DeleteStudySetResponseObject, error) {
	set, err := h.StudyData.DeleteStudySet(ctx, getPrincipal(ctx).UserID, request.ID, request.Params.UpdatedAt)
	return api.DeleteStudySet200JSONResponse(set), err
}

// PutPreferences serves PUT /preferences.
func (h *Handler) PutPreferences(ctx context.Context, request api.PutPreferencesRequestObject) (api.PutPreferencesResponseObject, error) {
	preferences, err := h.StudyData.PutPreferences(ctx, getPrincipal(ctx).UserID, *request.Body)
	return api.PutPreferences200JSONResponse(preferences), err
}
