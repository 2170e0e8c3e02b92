package httpapi_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/studydata"
)

func TestPutNote_StoresEveryField(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	id, input := uuid.New(), newNoteInput("Ruth stays", 5)
	input.FigureID = new("ruth")

	client.putNote(id, input)

	assert.Equal(t, []api.Note{{
		ID: id, Body: "Ruth stays", FigureID: new("ruth"), ConflictVersions: []api.ConflictVersion{},
		CreatedAt: getEditTime(0), UpdatedAt: getEditTime(5),
	}}, client.pullAll(nil).Notes)
}

func TestPutNote_ReturnsTextByteForByte(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	body := "  בְּרֵאשִׁ֖ית Ἰησοῦς e\u0301 👨‍👩‍👧\r\n<script>&amp;</script> '); DROP TABLE notes; -- \\ \x00\u2028 \t"
	note := client.createNote(body)

	client.putNote(note.ID, newNoteInput(body+"!", 2))

	stored := client.pullAll(nil).Notes[0]
	assert.Equal(t, body+"!", stored.Body)
	assert.Equal(t, []string{body}, getConflictBodies(stored))
}

func TestPutNote_Accepts10000EscapedEmoji(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))

	client.sendNote(uuid.New(), `{"body":"`+strings.Repeat(`\ud83d\ude4f`, 10_000)+
		`","figureId":null,"baseUpdatedAt":null,"createdAt":"2027-01-01T00:00:00Z","updatedAt":"2027-01-01T00:00:00Z"}`,
	).RequireStatus(t, http.StatusOK)

	assert.Equal(t, strings.Repeat("🙏", 10_000), client.pullAll(nil).Notes[0].Body)
}

func TestPutNote_RejectsInvalidInput(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	inputs := map[string]any{
		"10,001 code points": newNoteInput(strings.Repeat("a", 10_001), 1),
		"missing body":       `{"figureId":null,"baseUpdatedAt":null,"createdAt":"2027-01-01T00:00:00Z","updatedAt":"2027-01-01T00:00:00Z"}`,
		"time before 1970":   api.NoteInput{Body: "text"},
	}

	for name, input := range inputs {
		assert.Equal(t, api.ErrorCodeInvalidRequest, client.sendNote(uuid.New(), input).GetErrorCode(t), name)
	}
}

func TestPutNote_ComparesTimesAsMillisecondInstants(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	first := newNoteInput("first", 1)
	first.UpdatedAt = first.UpdatedAt.Add(999 * time.Microsecond).In(time.FixedZone("", 2*60*60))
	note := client.putNote(uuid.New(), first)
	second := newNoteInput("second", 2)
	second.BaseUpdatedAt = &first.UpdatedAt

	stored := client.putNote(note.ID, second)

	assert.Equal(t, getEditTime(1), note.UpdatedAt)
	assert.Empty(t, stored.ConflictVersions)
}

func TestPutNote_ParallelCreatesStopAtLimit(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	client.createNotes(495)

	codes := make([]api.ErrorCode, 20)
	var requests sync.WaitGroup
	for index := range codes {
		requests.Go(func() { codes[index] = client.sendNote(uuid.New(), newNoteInput("text", 1)).GetErrorCode(t) })
	}
	requests.Wait()

	countByCode := map[api.ErrorCode]int{}
	for _, code := range codes {
		countByCode[code]++
	}
	assert.Equal(t, map[api.ErrorCode]int{"": 5, api.ErrorCodeNoteLimitReached: 15}, countByCode)
	assert.Len(t, client.pullAll(nil).Notes, 500)
}

func TestPutNote_AllowsEditAtLimit(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	client.createNotes(studydata.MaxNoteCount - 1)
	note := client.createNote("first")

	assert.Equal(t, "second", client.putNote(note.ID, newNoteEdit(note, "second", 2)).Body)
}

func TestPutNote_CountsRestoredNoteButNotTombstone(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	client.createNotes(studydata.MaxNoteCount - 1)
	tombstone := client.deleteNote(uuid.New(), nil, 1)
	client.createNote("the 500th note")

	response := client.sendNote(tombstone.ID, newNoteEdit(tombstone, "restored", 2))

	response.RequireError(t, api.ErrorCodeNoteLimitReached)
}

func TestDeleteNote_ErasesContent(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	note := client.createNote("text")

	client.deleteNote(note.ID, &note.UpdatedAt, 2)

	assert.Equal(t, []api.Note{{
		ID: note.ID, Deleted: true, ConflictVersions: []api.ConflictVersion{},
		CreatedAt: note.CreatedAt, UpdatedAt: getEditTime(2),
	}}, client.pullAll(nil).Notes)
}

func TestDeleteNote_WinsOverCreateThatArrivesLater(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	tombstone := client.deleteNote(uuid.New(), nil, 2)

	stored := client.putNote(tombstone.ID, newNoteInput("delayed", 1))

	require.True(t, stored.Deleted)
}
