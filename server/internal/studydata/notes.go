package studydata

import (
	"context"

	"github.com/google/uuid"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
)

// MaxNoteCount is the number of notes that one user may have, tombstones excluded.
const MaxNoteCount = 500

var (
	errNoteLimitReached = apperror.New(api.ErrorCodeNoteLimitReached, "the account already has 500 notes")
	errNoteNotFound     = apperror.New(api.ErrorCodeNotFound, "the account has no note with this id")
)

// PutNote stores input unless a newer version exists, and returns the stored note.
func (s *Service) PutNote(ctx context.Context, userID string, id uuid.UUID, input api.NoteInput) (api.Note, error) {
	return s.writeNote(ctx, userID, id, noteWrite{NoteInput: input})
}

// DeleteNote stores a tombstone unless a newer version exists, and returns the stored note.
func (s *Service) DeleteNote(ctx context.Context, userID string, id uuid.UUID, params api.DeleteNoteParams) (api.Note, error) {
	return s.writeNote(ctx, userID, id, noteWrite{deleted: true, NoteInput: api.NoteInput{
		CreatedAt:     params.UpdatedAt,
		UpdatedAt:     params.UpdatedAt,
		BaseUpdatedAt: params.BaseUpdatedAt,
		EditID:        params.EditID,
	}})
}

// DismissConflictVersion removes the conflict version versionID, if present, and returns the note.
func (s *Service) DismissConflictVersion(ctx context.Context, userID string, id uuid.UUID, versionID string) (api.Note, error) {
	return s.updateNote(ctx, userID, id, func(note *noteRow, exists bool) (bool, error) {
		if !exists {
			return false, errNoteNotFound
		}
		return note.removeConflictVersions(func(version api.ConflictVersion) bool { return version.ID == versionID }), nil
	})
}

func (s *Service) writeNote(ctx context.Context, userID string, id uuid.UUID, write noteWrite) (api.Note, error) {
	if err := normalizeClientTimes(&write.CreatedAt, &write.UpdatedAt, write.BaseUpdatedAt); err != nil {
		return api.Note{}, err
	}
	return s.updateNote(ctx, userID, id, func(note *noteRow, _ bool) (bool, error) {
		return note.applyWrite(write)
	})
}

// updateNote saves the note when update reports that it changed it.
func (s *Service) updateNote(
	ctx context.Context, userID string, id uuid.UUID, update func(note *noteRow, exists bool) (bool, error),
) (api.Note, error) {
	note := newNoteRow(userID, id)
	err := s.runWrite(ctx, userID, func(w *writeTransaction) error {
		if err := w.requireEntitlement(ctx); err != nil {
			return err
		}
		exists, err := w.readRecord(&note, id)
		if err != nil {
			return err
		}

		wasDeleted := note.Deleted
		isChanged, err := update(&note, exists)
		if err != nil || !isChanged {
			return err
		}
		if wasDeleted && !note.Deleted {
			if err := w.requireCapacity(&noteRow{}, MaxNoteCount, errNoteLimitReached); err != nil {
				return err
			}
		}
		note.ChangedAt = w.changedAt
		w.hasVisibleChange = true
		return w.saveRow(&note)
	})
	if err != nil {
		return api.Note{}, err
	}
	return note.toNote(), nil
}
