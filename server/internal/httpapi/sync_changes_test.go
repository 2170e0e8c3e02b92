package httpapi_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/studydata"
)

func TestGetChanges_ReturnsOnlyChangesAfterCursor(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	client.createNote("before")
	client.putStudySet(uuid.New(), newStudySetInput("before", 1))
	client.putPreferences(newViewportInput(1, 1))
	cursor := client.pullAll(nil).Cursor
	expected := client.createNote("after")

	page := client.pullPage(&cursor)

	assert.Equal(t, []api.Note{expected}, page.Notes)
	assert.Empty(t, page.Sets)
	assert.Nil(t, page.Preferences)
}

func TestGetChanges_ReadsNoStudyDataWhenUpToDate(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	client.createNote("text")
	cursor := client.pullAll(nil).Cursor
	var noteQueryCount atomic.Int32
	require.NoError(t, client.server.App.DB.Callback().Query().Register("count_note_queries", func(tx *gorm.DB) {
		if tx.Statement.Table == "notes" {
			noteQueryCount.Add(1)
		}
	}))

	page := client.pullPage(&cursor)

	assert.Equal(t, api.ChangePage{Notes: []api.Note{}, Sets: []api.StudySet{}, Cursor: cursor}, page)
	assert.Zero(t, noteQueryCount.Load())
}

func TestGetChanges_PagesReturnEachRecordOnce(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	var expectedNotes []api.Note
	var expectedSets []api.StudySet
	// The first page ends on a note and the second on a set.
	for index := range studydata.PageSize + 10 {
		expectedNotes = append(expectedNotes, client.createNote("text"))
		if index%3 == 0 {
			expectedSets = append(expectedSets, client.putStudySet(uuid.New(), newStudySetInput("title", 1)))
		}
	}
	for range studydata.PageSize {
		expectedSets = append(expectedSets, client.putStudySet(uuid.New(), newStudySetInput("title", 1)))
	}
	expectedNotes = append(expectedNotes, client.createNote("text"))
	expectedPreferences := client.putPreferences(newViewportInput(1, 1))

	all := client.pullAll(nil)

	assert.Len(t, client.pullPage(nil).Notes, studydata.PageSize)
	assert.Equal(t, expectedNotes, all.Notes)
	assert.Equal(t, expectedSets, all.Sets)
	assert.Equal(t, &expectedPreferences, all.Preferences)
}

func TestGetChanges_FindsWriteAfterServerClockMovesBack(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	client.server.Clock.Advance(time.Hour)
	client.createNote("before")
	cursor := client.pullAll(nil).Cursor
	client.server.Clock.Advance(-time.Hour)

	expected := client.createNote("after")

	assert.Equal(t, []api.Note{expected}, client.pullPage(&cursor).Notes)
}

func TestGetChanges_SkipsNoConcurrentWrite(t *testing.T) {
	const writerCount, notesPerWriter = 4, 10
	client := newSyncClient(t, apitest.NewServer(t))
	var writers sync.WaitGroup
	var finishedWriterCount atomic.Int32
	for range writerCount {
		writers.Go(func() {
			defer finishedWriterCount.Add(1)
			for range notesPerWriter {
				client.createNote("text")
			}
		})
	}
	defer writers.Wait()

	var pulledNotes []api.Note
	var cursor *time.Time
	for isLastPull := false; !isLastPull; {
		isLastPull = finishedWriterCount.Load() == writerCount
		changes := client.pullAll(cursor)
		pulledNotes, cursor = append(pulledNotes, changes.Notes...), &changes.Cursor
	}

	assert.Len(t, pulledNotes, writerCount*notesPerWriter)
}
