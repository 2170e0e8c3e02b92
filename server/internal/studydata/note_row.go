package studydata

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
)

const (
	// maxConflictVersionCount keeps a note within the 2 MB that Android stores under one key.
	maxConflictVersionCount = 20
	maxRecentWriteCount     = 32
)

var errConflictLimitReached = apperror.New(api.ErrorCodeConflictLimitReached, "the note already has 20 conflict versions")

type noteRow struct {
	UserID   string    `gorm:"primaryKey"`
	ID       uuid.UUID `gorm:"primaryKey"`
	Body     string
	FigureID *string
	Deleted  bool
	// EditID is that of the write that produced Body.
	EditID           *string
	ConflictVersions []api.ConflictVersion `gorm:"serializer:json"`
	// RecentWriteDigests identifies a request that is repeated after other writes.
	RecentWriteDigests []string  `gorm:"serializer:json"`
	CreatedAt          time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt          time.Time `gorm:"autoUpdateTime:false"`
	ChangedAt          time.Time
}

func (noteRow) TableName() string { return "notes" }

// noteWrite is an edit or a deletion.
type noteWrite struct {
	api.NoteInput
	deleted bool
}

// newNoteRow returns a tombstone that is older than every write.
func newNoteRow(userID string, id uuid.UUID) noteRow {
	return noteRow{UserID: userID, ID: id, Deleted: true, ConflictVersions: []api.ConflictVersion{}}
}

// applyWrite keeps the newer of the stored version and write, the stored one on a tie. Text that
// loses to a writer who never saw it becomes a conflict version. It reports whether n changed.
func (n *noteRow) applyWrite(write noteWrite) (bool, error) {
	digest := getVersionDigest(write.UpdatedAt, write.deleted, write.Body)
	if slices.Contains(n.RecentWriteDigests, digest) {
		return false, nil
	}

	isSameEdit := n.EditID != nil && write.EditID != nil && *n.EditID == *write.EditID
	if write.UpdatedAt.After(n.UpdatedAt) {
		sawStoredVersion := isSameEdit || (write.BaseUpdatedAt != nil && write.BaseUpdatedAt.Equal(n.UpdatedAt))
		if !sawStoredVersion && !n.Deleted && n.Body != write.Body {
			n.addConflictVersion(n.Body, n.FigureID, n.UpdatedAt)
		}
		n.replaceVersion(write)
	} else if !isSameEdit && !write.deleted && n.Body != write.Body {
		n.addConflictVersion(write.Body, write.FigureID, write.UpdatedAt)
	}
	if len(n.ConflictVersions) > maxConflictVersionCount {
		return false, errConflictLimitReached
	}

	n.RecentWriteDigests = append(n.RecentWriteDigests, digest)
	n.RecentWriteDigests = n.RecentWriteDigests[max(0, len(n.RecentWriteDigests)-maxRecentWriteCount):]
	return true, nil
}

func (n *noteRow) replaceVersion(write noteWrite) {
	if !write.deleted || n.CreatedAt.IsZero() {
		n.CreatedAt = write.CreatedAt
	}
	n.Body, n.FigureID, n.Deleted = write.Body, write.FigureID, write.deleted
	n.EditID, n.UpdatedAt = write.EditID, write.UpdatedAt
	n.removeConflictVersions(func(version api.ConflictVersion) bool { return version.Body == write.Body })
}

// addConflictVersion replaces any version with the same body. The new one has another ID, so a
// delayed dismissal of the old one does not remove it.
func (n *noteRow) addConflictVersion(body string, figureID *string, updatedAt time.Time) {
	n.removeConflictVersions(func(version api.ConflictVersion) bool { return version.Body == body })
	n.ConflictVersions = append(n.ConflictVersions, api.ConflictVersion{
		ID:        getVersionDigest(updatedAt, false, body),
		Body:      body,
		FigureID:  figureID,
		UpdatedAt: updatedAt,
	})
}

// removeConflictVersions reports whether any version matched.
func (n *noteRow) removeConflictVersions(matches func(api.ConflictVersion) bool) bool {
	previousCount := len(n.ConflictVersions)
	n.ConflictVersions = slices.DeleteFunc(n.ConflictVersions, matches)
	return len(n.ConflictVersions) < previousCount
}

func (n noteRow) toNote() api.Note {
	return api.Note{
		ID:               n.ID,
		Body:             n.Body,
		FigureID:         n.FigureID,
		Deleted:          n.Deleted,
		ConflictVersions: n.ConflictVersions,
		CreatedAt:        n.CreatedAt,
		UpdatedAt:        n.UpdatedAt,
	}
}

func getVersionDigest(updatedAt time.Time, deleted bool, body string) string {
	digest := sha256.Sum256(fmt.Appendf(nil, "%d %t %s", updatedAt.UnixMilli(), deleted, body))
	return hex.EncodeToString(digest[:12])
}
