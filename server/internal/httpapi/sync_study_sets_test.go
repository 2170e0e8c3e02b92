package httpapi_test

import (
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/studydata"
)

func TestPutStudySet_StoresEveryFieldAtItsLimit(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	id, input := uuid.New(), newStudySetInput(strings.Repeat("🙏", 80), 1)
	input.Theme = strings.Repeat("🌾", 200)
	for index := range 59 {
		input.FigureIds = append(input.FigureIds, strconv.Itoa(59-index))
	}

	client.putStudySet(id, input)

	assert.Equal(t, []api.StudySet{{
		ID: id, Title: input.Title, Theme: input.Theme, FigureIds: input.FigureIds,
		CreatedAt: input.CreatedAt, UpdatedAt: input.UpdatedAt,
	}}, client.pullAll(nil).Sets)
}

func TestPutStudySet_RejectsInvalidInput(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	changes := map[string]func(*api.StudySetInput){
		"empty title":      func(input *api.StudySetInput) { input.Title = "" },
		"title of 81":      func(input *api.StudySetInput) { input.Title = strings.Repeat("a", 81) },
		"theme of 201":     func(input *api.StudySetInput) { input.Theme = strings.Repeat("a", 201) },
		"no figures":       func(input *api.StudySetInput) { input.FigureIds = []string{} },
		"duplicate figure": func(input *api.StudySetInput) { input.FigureIds = []string{"ruth", "ruth"} },
	}

	for name, applyChange := range changes {
		input := newStudySetInput("title", 1)
		applyChange(&input)

		assert.Equal(t, api.ErrorCodeInvalidRequest, client.sendStudySet(uuid.New(), input).GetErrorCode(t), name)
	}
}

func TestPutStudySet_KeepsNewestVersion(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))

	for seconds, expectedTitle := range map[int]string{4: "stored", 5: "stored", 6: "incoming"} {
		set := client.putStudySet(uuid.New(), newStudySetInput("stored", 5))

		assert.Equal(t, expectedTitle, client.putStudySet(set.ID, newStudySetInput("incoming", seconds)).Title, seconds)
	}
}

func TestPutStudySet_EnforcesLimitWithoutCountingTombstones(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	client.deleteStudySet(uuid.New(), 1)
	for range studydata.MaxStudySetCount {
		client.putStudySet(uuid.New(), newStudySetInput("title", 1))
	}

	client.sendStudySet(uuid.New(), newStudySetInput("title", 1)).RequireError(t, api.ErrorCodeSetLimitReached)
}

func TestDeleteStudySet_ErasesContent(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	set := client.putStudySet(uuid.New(), newStudySetInput("title", 1))

	client.deleteStudySet(set.ID, 2)

	assert.Equal(t, []api.StudySet{{
		ID: set.ID, Deleted: true, FigureIds: []string{}, CreatedAt: set.CreatedAt, UpdatedAt: getEditTime(2),
	}}, client.pullAll(nil).Sets)
}

func TestDeleteStudySet_ReturnsNewerEdit(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	set := client.putStudySet(uuid.New(), newStudySetInput("title", 3))

	assert.Equal(t, set, client.deleteStudySet(set.ID, 2))
}
