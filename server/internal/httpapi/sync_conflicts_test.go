package httpapi_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
)

func TestPutNote_ResolvesSecondEdit(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	cases := map[string]struct {
		input             api.NoteInput
		expectedBody      string
		expectedConflicts []string
	}{
		"newer, saw the stored version": {newNoteEdit(api.Note{UpdatedAt: getEditTime(5)}, "incoming", 6), "incoming", nil},
		"newer, saw an earlier version": {newNoteEdit(api.Note{UpdatedAt: getEditTime(1)}, "incoming", 6), "incoming", []string{"stored"}},
		"newer, saw no version":         {newNoteInput("incoming", 6), "incoming", []string{"stored"}},
		"newer, same body":              {newNoteInput("stored", 6), "stored", nil},
		"newer, body differs in case":   {newNoteInput("Stored", 6), "Stored", []string{"stored"}},
		"older":                         {newNoteInput("incoming", 4), "stored", []string{"incoming"}},
		"older, same body":              {newNoteInput("stored", 4), "stored", nil},
		"equal timestamps":              {newNoteInput("incoming", 5), "stored", []string{"incoming"}},
	}

	for name, testCase := range cases {
		note := client.putNote(uuid.New(), newNoteInput("stored", 5))

		stored := client.putNote(note.ID, testCase.input)

		assert.Equal(t, testCase.expectedBody, stored.Body, name)
		assert.Equal(t, testCase.expectedConflicts, getConflictBodies(stored), name)
	}
}

func TestPutNote_WritesOfOneEditDoNotConflict(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	id := uuid.New()

	var stored api.Note
	for _, seconds := range []int{1, 3, 2} {
		input := newNoteInput("text "+strconv.Itoa(seconds), seconds)
		input.EditID = new("edit")
		stored = client.putNote(id, input)
	}

	assert.Equal(t, "text 3", stored.Body)
	assert.Empty(t, stored.ConflictVersions)
}

func TestPutNote_RepeatAfterAnotherEditChangesNothing(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	first := newNoteInput("first", 1)
	note := client.putNote(uuid.New(), first)
	client.putNote(note.ID, newNoteEdit(note, "second", 2))
	expected := client.pullAll(nil)

	client.putNote(note.ID, first)

	assert.Equal(t, expected, client.pullAll(nil))
}

func TestPutNote_DeduplicatesConflictVersions(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	note := client.putNote(uuid.New(), newNoteInput("stored", 9))
	client.putNote(note.ID, newNoteInput("older", 1))

	stored := client.putNote(note.ID, newNoteInput("older", 2))

	assert.Equal(t, []string{"older"}, getConflictBodies(stored))
}

func TestPutNote_RefusesConflictVersion21(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	note := client.putNote(uuid.New(), newNoteInput("stored", 9))
	for index := range 20 {
		client.putNote(note.ID, newNoteInput(strconv.Itoa(index), 1))
	}

	client.sendNote(note.ID, newNoteInput("one more", 1)).RequireError(t, api.ErrorCodeConflictLimitReached)

	assert.Len(t, client.pullAll(nil).Notes[0].ConflictVersions, 20)
}

func TestPutNote_RestoresNoteWhenNewerThanDeletion(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	note := client.createNote("first")
	client.deleteNote(note.ID, &note.UpdatedAt, 2)

	stored := client.putNote(note.ID, newNoteEdit(note, "edited", 3))

	assert.False(t, stored.Deleted)
	assert.Empty(t, stored.ConflictVersions)
}

func TestPutNote_StaysRecoverableWhenOlderThanDeletion(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	note := client.createNote("first")
	client.deleteNote(note.ID, &note.UpdatedAt, 3)

	stored := client.putNote(note.ID, newNoteEdit(note, "edited", 2))

	assert.True(t, stored.Deleted)
	assert.Equal(t, []string{"edited"}, getConflictBodies(stored))
}

func TestDeleteNote_KeepsEditThatTheDeviceNeverSaw(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	note := client.createNote("first")
	client.putNote(note.ID, newNoteEdit(note, "edited", 2))

	stored := client.deleteNote(note.ID, &note.UpdatedAt, 3)

	assert.True(t, stored.Deleted)
	assert.Equal(t, []string{"edited"}, getConflictBodies(stored))
}

func TestDeleteNote_ReturnsNewerEdit(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	note := client.createNote("first")
	expected := client.putNote(note.ID, newNoteEdit(note, "edited", 3))

	assert.Equal(t, expected, client.deleteNote(note.ID, &note.UpdatedAt, 2))
}

func TestDismissConflictVersion_ReachesOtherDevices(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	note := client.createNote("first")
	client.putNote(note.ID, newNoteInput("second", 2))
	note = client.putNote(note.ID, newNoteInput("third", 3))
	cursor := client.pullAll(nil).Cursor

	client.sendDismissal(note.ID, note.ConflictVersions[0].ID).RequireStatus(t, http.StatusOK)

	pulled := client.pullAll(&cursor).Notes[0]
	assert.Equal(t, []string{"second"}, getConflictBodies(pulled))
	assert.Equal(t, note.UpdatedAt, pulled.UpdatedAt)
}

func TestDismissConflictVersion_IsNotUndoneByRepeatedWrite(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	note := client.putNote(uuid.New(), newNoteInput("stored", 9))
	older := newNoteInput("older", 1)
	client.sendDismissal(note.ID, client.putNote(note.ID, older).ConflictVersions[0].ID)

	assert.Empty(t, client.putNote(note.ID, older).ConflictVersions)
}

func TestDismissConflictVersion_RepeatKeepsLaterVersionWithSameBody(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	note := client.putNote(uuid.New(), newNoteInput("stored", 9))
	versionID := client.putNote(note.ID, newNoteInput("older", 1)).ConflictVersions[0].ID
	client.sendDismissal(note.ID, versionID)
	client.putNote(note.ID, newNoteInput("older", 2))

	stored := apitest.Decode[api.Note](t, client.sendDismissal(note.ID, versionID))

	assert.Equal(t, []string{"older"}, getConflictBodies(stored))
}
