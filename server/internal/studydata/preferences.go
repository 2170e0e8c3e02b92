package studydata

import (
	"context"
	"fmt"
	"time"

	"biblefamilytree/server/api"
)

type preferencesRow struct {
	UserID               string `gorm:"primaryKey"`
	TranslationID        *api.TranslationID
	TranslationUpdatedAt *time.Time
	LastViewport         *api.Viewport `gorm:"serializer:json"`
	ViewportUpdatedAt    *time.Time
	ChangedAt            time.Time
}

func (preferencesRow) TableName() string { return "preferences" }

// PutPreferences stores each value of input that is newer than the stored one, and returns the
// stored preferences.
func (s *Service) PutPreferences(ctx context.Context, userID string, input api.Preferences) (api.Preferences, error) {
	if err := normalizeClientTimes(input.TranslationUpdatedAt, input.ViewportUpdatedAt); err != nil {
		return api.Preferences{}, err
	}
	stored := preferencesRow{UserID: userID}
	err := s.runWrite(ctx, userID, func(w *writeTransaction) error {
		if err := w.tx.Where("user_id = ?", userID).Find(&stored).Error; err != nil {
			return fmt.Errorf("read preferences: %w", err)
		}

		hasNewerTranslation := isNewer(input.TranslationUpdatedAt, stored.TranslationUpdatedAt)
		hasNewerViewport := isNewer(input.ViewportUpdatedAt, stored.ViewportUpdatedAt)
		if !hasNewerTranslation && !hasNewerViewport {
			return nil
		}
		if hasNewerTranslation {
			if err := w.requireEntitlement(ctx); err != nil {
				return err
			}
			stored.TranslationID, stored.TranslationUpdatedAt = input.TranslationID, input.TranslationUpdatedAt
		}
		if hasNewerViewport {
			stored.LastViewport, stored.ViewportUpdatedAt = input.LastViewport, input.ViewportUpdatedAt
		}
		stored.ChangedAt = w.changedAt
		// A device reads the viewport only at launch.
		w.hasVisibleChange = hasNewerTranslation
		return w.saveRow(&stored)
	})
	if err != nil {
		return api.Preferences{}, err
	}
	return stored.toPreferences(), nil
}

func isNewer(updatedAt, storedUpdatedAt *time.Time) bool {
	return updatedAt != nil && (storedUpdatedAt == nil || updatedAt.After(*storedUpdatedAt))
}

func (r preferencesRow) toPreferences() api.Preferences {
	return api.Preferences{
		TranslationID:        r.TranslationID,
		TranslationUpdatedAt: r.TranslationUpdatedAt,
		LastViewport:         r.LastViewport,
		ViewportUpdatedAt:    r.ViewportUpdatedAt,
	}
}
