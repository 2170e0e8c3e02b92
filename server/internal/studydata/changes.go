package studydata

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"gorm.io/gorm"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/auth"
)

// PageSize bounds the notes, and separately the sets, of one page. 50 full notes are 0.5 to 2 MB.
const PageSize = 50

// GetChanges returns the first page of the records that changed after since, or of all records when
// since is nil.
func (s *Service) GetChanges(ctx context.Context, principal auth.Principal, since *time.Time) (api.ChangePage, error) {
	page := api.ChangePage{Notes: []api.Note{}, Sets: []api.StudySet{}, Cursor: principal.SyncCursor}
	start := time.Unix(0, 0)
	if since != nil && since.After(start) {
		start = *since
	}
	// Authentication has read the cursor, so a device that is up to date costs no further query.
	if !principal.SyncCursor.After(start) {
		return page, nil
	}

	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return readPage(tx, principal.UserID, start, &page)
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return api.ChangePage{}, fmt.Errorf("read changes: %w", err)
	}
	return page, nil
}

// readPage fills page from the snapshot of tx.
func readPage(tx *gorm.DB, userID string, since time.Time, page *api.ChangePage) error {
	var user auth.User
	if err := tx.Select("sync_cursor").Where("id = ?", userID).Take(&user).Error; err != nil {
		return err
	}
	changedRows := tx.Where("user_id = ? AND changed_at > ?", userID, since).
		Order("changed_at").Limit(PageSize).Session(&gorm.Session{})

	// Each write has its own changed_at, so a full list ends the page exactly at its last row.
	page.Cursor = user.SyncCursor
	var sets []studySetRow
	if err := changedRows.Find(&sets).Error; err != nil {
		return err
	}
	if len(sets) == PageSize {
		page.Cursor = sets[PageSize-1].ChangedAt
	}
	var notes []noteRow
	if err := changedRows.Omit("recent_write_digests").Where("changed_at <= ?", page.Cursor).Find(&notes).Error; err != nil {
		return err
	}
	if len(notes) == PageSize {
		page.Cursor = notes[PageSize-1].ChangedAt
	}
	var preferences []preferencesRow
	if err := changedRows.Where("changed_at <= ?", page.Cursor).Find(&preferences).Error; err != nil {
		return err
	}

	page.HasMore = page.Cursor.Before(user.SyncCursor)
	for _, note := range notes {
		page.Notes = append(page.Notes, note.toNote())
	}
	for _, set := range sets {
		if !set.ChangedAt.After(page.Cursor) {
			page.Sets = append(page.Sets, set.toStudySet())
		}
	}
	if len(preferences) > 0 {
		page.Preferences = new(preferences[0].toPreferences())
	}
	return nil
}
