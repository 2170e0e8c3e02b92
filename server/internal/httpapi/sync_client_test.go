package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/entitlement/entitlementtest"
)

// syncClient calls the sync routes as one user.
type syncClient struct {
	*apitest.User
	t      *testing.T
	server *apitest.Server
}

// newSyncClient signs in to server as a new user with an active entitlement.
func newSyncClient(t *testing.T, server *apitest.Server) syncClient {
	t.Helper()
	user := server.SignIn(t)
	entitlementtest.Grant(t, server.App.DB, user.ID)
	return syncClient{User: user, t: t, server: server}
}

// getEditTime returns a client time that is the given number of seconds after a fixed instant.
func getEditTime(seconds int) time.Time {
	return time.Date(2027, time.January, 1, 0, 0, seconds, 0, time.UTC)
}

// newNoteInput returns an edit at getEditTime(seconds) by a device that saw no stored version.
func newNoteInput(body string, seconds int) api.NoteInput {
	return api.NoteInput{Body: body, CreatedAt: getEditTime(0), UpdatedAt: getEditTime(seconds)}
}

// newNoteEdit returns an edit at getEditTime(seconds) by a device that saw base.
func newNoteEdit(base api.Note, body string, seconds int) api.NoteInput {
	input := newNoteInput(body, seconds)
	input.BaseUpdatedAt = &base.UpdatedAt
	return input
}

func newStudySetInput(title string, seconds int) api.StudySetInput {
	return api.StudySetInput{Title: title, FigureIds: []string{"ruth"}, CreatedAt: getEditTime(0), UpdatedAt: getEditTime(seconds)}
}

func newTranslationInput(translationID api.TranslationID, seconds int) api.Preferences {
	return api.Preferences{TranslationID: &translationID, TranslationUpdatedAt: new(getEditTime(seconds))}
}

func newViewportInput(zoom float64, seconds int) api.Preferences {
	return api.Preferences{LastViewport: &api.Viewport{X: -12.5, Y: 0, Zoom: zoom}, ViewportUpdatedAt: new(getEditTime(seconds))}
}

func getConflictBodies(note api.Note) []string {
	var bodies []string
	for _, version := range note.ConflictVersions {
		bodies = append(bodies, version.Body)
	}
	return bodies
}

func (c syncClient) sendNote(id uuid.UUID, input any) apitest.Response {
	return c.Do(c.t, http.MethodPut, "/notes/"+id.String(), input)
}

func (c syncClient) putNote(id uuid.UUID, input api.NoteInput) api.Note {
	c.t.Helper()
	return apitest.Decode[api.Note](c.t, c.sendNote(id, input))
}

func (c syncClient) createNote(body string) api.Note {
	c.t.Helper()
	return c.putNote(uuid.New(), newNoteInput(body, 1))
}

// createNotes inserts rows directly, which is far faster than noteCount requests.
func (c syncClient) createNotes(noteCount int) {
	c.t.Helper()
	rows := make([]map[string]any, noteCount)
	for index := range rows {
		rows[index] = map[string]any{
			"user_id": c.ID, "id": uuid.NewString(), "body": "text", "deleted": false,
			"conflict_versions": "[]", "recent_write_digests": "[]",
			"created_at": getEditTime(0), "updated_at": getEditTime(0), "changed_at": time.Unix(int64(index+1), 0),
		}
	}
	require.NoError(c.t, c.server.App.DB.Table("notes").Create(rows).Error)
}

// deleteNote deletes at getEditTime(seconds), as a device that saw the version baseUpdatedAt.
func (c syncClient) deleteNote(id uuid.UUID, baseUpdatedAt *time.Time, seconds int) api.Note {
	c.t.Helper()
	query := url.Values{"updatedAt": {getEditTime(seconds).Format(time.RFC3339)}}
	if baseUpdatedAt != nil {
		query.Set("baseUpdatedAt", baseUpdatedAt.Format(time.RFC3339Nano))
	}
	return apitest.Decode[api.Note](c.t, c.Do(c.t, http.MethodDelete, "/notes/"+id.String()+"?"+query.Encode(), nil))
}

func (c syncClient) sendDismissal(id uuid.UUID, versionID string) apitest.Response {
	return c.Do(c.t, http.MethodDelete, "/notes/"+id.String()+"/conflict-versions/"+versionID, nil)
}

func (c syncClient) sendStudySet(id uuid.UUID, input api.StudySetInput) apitest.Response {
	return c.Do(c.t, http.MethodPut, "/sets/"+id.String(), input)
}

func (c syncClient) putStudySet(id uuid.UUID, input api.StudySetInput) api.StudySet {
	c.t.Helper()
	return apitest.Decode[api.StudySet](c.t, c.sendStudySet(id, input))
}

func (c syncClient) deleteStudySet(id uuid.UUID, seconds int) api.StudySet {
	c.t.Helper()
	path := "/sets/" + id.String() + "?updatedAt=" + getEditTime(seconds).Format(time.RFC3339)
	return apitest.Decode[api.StudySet](c.t, c.Do(c.t, http.MethodDelete, path, nil))
}

func (c syncClient) putPreferences(input api.Preferences) api.Preferences {
	c.t.Helper()
	return apitest.Decode[api.Preferences](c.t, c.Do(c.t, http.MethodPut, "/preferences", input))
}

func (c syncClient) pullPage(since *time.Time) api.ChangePage {
	c.t.Helper()
	path := "/sync"
	if since != nil {
		path += "?since=" + since.Format(time.RFC3339Nano)
	}
	return apitest.Decode[api.ChangePage](c.t, c.Do(c.t, http.MethodGet, path, nil))
}

// pullAll joins every page after since into one.
func (c syncClient) pullAll(since *time.Time) api.ChangePage {
	c.t.Helper()
	all := c.pullPage(since)
	for all.HasMore {
		page := c.pullPage(&all.Cursor)
		all.Notes, all.Sets = append(all.Notes, page.Notes...), append(all.Sets, page.Sets...)
		all.Cursor, all.HasMore = page.Cursor, page.HasMore
		if page.Preferences != nil {
			all.Preferences = page.Preferences
		}
	}
	return all
}
