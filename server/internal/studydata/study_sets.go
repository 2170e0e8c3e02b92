package studydata

import (
	"context"
	"time"

	"github.com/google/uuid"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
)

// MaxStudySetCount is the number of study sets that one user may have, tombstones excluded.
const MaxStudySetCount = 100

var errSetLimitReached = apperror.New(api.ErrorCodeSetLimitReached, "the account already has 100 study sets")

type studySetRow struct {
	UserID    string    `gorm:"primaryKey"`
	ID        uuid.UUID `gorm:"primaryKey"`
	Title     string
	Theme     string
	FigureIDs []string `gorm:"column:figure_ids;serializer:json"`
	Deleted   bool
	CreatedAt time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
	ChangedAt time.Time
}

func (studySetRow) TableName() string { return "study_sets" }

// PutStudySet stores input unless a version at least as new exists, and returns the stored set.
func (s *Service) PutStudySet(ctx context.Context, userID string, id uuid.UUID, input api.StudySetInput) (api.StudySet, error) {
	return s.writeStudySet(ctx, studySetRow{
		UserID:    userID,
		ID:        id,
		Title:     input.Title,
		Theme:     input.Theme,
		FigureIDs: input.FigureIds,
		CreatedAt: input.CreatedAt,
		UpdatedAt: input.UpdatedAt,
	})
}

// DeleteStudySet stores a tombstone unless a version at least as new exists, and returns the stored set.
func (s *Service) DeleteStudySet(ctx context.Context, userID string, id uuid.UUID, updatedAt time.Time) (api.StudySet, error) {
	return s.writeStudySet(ctx, studySetRow{
		UserID:    userID,
		ID:        id,
		FigureIDs: []string{},
		Deleted:   true,
		CreatedAt: updatedAt,
		UpdatedAt: updatedAt,
	})
}

func (s *Service) writeStudySet(ctx context.Context, set studySetRow) (api.StudySet, error) {
	if err := normalizeClientTimes(&set.CreatedAt, &set.UpdatedAt); err != nil {
		return api.StudySet{}, err
	}
	err := s.runWrite(ctx, set.UserID, func(w *writeTransaction) error {
		if err := w.requireEntitlement(ctx); err != nil {
			return err
		}
		var stored studySetRow
		exists, err := w.readRecord(&stored, set.ID)
		if err != nil {
			return err
		}
		if exists && !set.UpdatedAt.After(stored.UpdatedAt) {
			set = stored
			return nil
		}

		if exists && set.Deleted {
			set.CreatedAt = stored.CreatedAt
		}
		if !set.Deleted && (!exists || stored.Deleted) {
			if err := w.requireCapacity(&studySetRow{}, MaxStudySetCount, errSetLimitReached); err != nil {
				return err
			}
		}
		set.ChangedAt = w.changedAt
		w.hasVisibleChange = true
		return w.saveRow(&set)
	})
	if err != nil {
		return api.StudySet{}, err
	}
	return set.toStudySet(), nil
}

func (r studySetRow) toStudySet() api.StudySet {
	return api.StudySet{
		ID:        r.ID,
		Title:     r.Title,
		Theme:     r.Theme,
		FigureIds: r.FigureIDs,
		Deleted:   r.Deleted,
		CreatedAt: r.CreatedAt,
		UpdatedAt: r.UpdatedAt,
	}
}
