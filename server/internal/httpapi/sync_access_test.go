package httpapi_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/entitlement/entitlementtest"
)

type syncRequest struct {
	method, path string
	body         any
}

// listPremiumWrites returns a valid request to each route that needs an entitlement.
func listPremiumWrites(id uuid.UUID) []syncRequest {
	const deletionQuery = "?updatedAt=2027-06-01T00:00:00Z"
	notePath, setPath := "/notes/"+id.String(), "/sets/"+id.String()
	return []syncRequest{
		{http.MethodPut, notePath, newNoteInput("overwritten", 9)},
		{http.MethodDelete, notePath + "/conflict-versions/unknown", nil},
		{http.MethodDelete, notePath + deletionQuery, nil},
		{http.MethodPut, setPath, newStudySetInput("overwritten", 9)},
		{http.MethodDelete, setPath + deletionQuery, nil},
		{http.MethodPut, "/preferences", newTranslationInput(api.TranslationIDAsv, 9)},
	}
}

// createStudyData stores a note and a set with the given id, and a translation.
func (c syncClient) createStudyData(id uuid.UUID) {
	c.t.Helper()
	c.putNote(id, newNoteInput("private", 1))
	c.putStudySet(id, newStudySetInput("private", 1))
	c.putPreferences(newTranslationInput(api.TranslationIDKjv, 1))
}

func (c syncClient) countStudyDataRows() (total int64) {
	c.t.Helper()
	for _, table := range []string{"notes", "study_sets", "preferences"} {
		var rowCount int64
		require.NoError(c.t, c.server.App.DB.Table(table).Where("user_id = ?", c.ID).Count(&rowCount).Error)
		total += rowCount
	}
	return total
}

func (c syncClient) deleteAccount() {
	c.t.Helper()
	c.Do(c.t, http.MethodPost, "/account/deletion", nil).RequireStatus(c.t, http.StatusNoContent)
}

func TestSyncRoutes_RequireSession(t *testing.T) {
	server := apitest.NewServer(t)

	for _, request := range append(listPremiumWrites(uuid.New()), syncRequest{http.MethodGet, "/sync", nil}) {
		server.Do(t, request.method, request.path, request.body).RequireError(t, api.ErrorCodeUnauthenticated)
	}
}

func TestSyncRoutes_AreReadOnlyAfterRefund(t *testing.T) {
	client, id := newSyncClient(t, apitest.NewServer(t)), uuid.New()
	client.createStudyData(id)
	expected := client.pullAll(nil)
	entitlementtest.Refund(t, client.server.App.DB, client.ID)

	for _, request := range listPremiumWrites(id) {
		client.Do(t, request.method, request.path, request.body).RequireError(t, api.ErrorCodeEntitlementRequired)
	}

	assert.Equal(t, expected, client.pullAll(nil))
}

func TestPutPreferences_StoresViewportWithoutEntitlement(t *testing.T) {
	user := apitest.NewServer(t).SignIn(t)
	expected := newViewportInput(2, 1)

	assert.Equal(t, expected, apitest.Decode[api.Preferences](t, user.Do(t, http.MethodPut, "/preferences", expected)))
}

func TestSyncRoutes_IgnoreAnotherUsersRecordWithSameID(t *testing.T) {
	server, id := apitest.NewServer(t), uuid.New()
	owner, other := newSyncClient(t, server), newSyncClient(t, server)
	owner.createStudyData(id)
	expected := owner.pullAll(nil)

	other.sendDismissal(id, "unknown").RequireError(t, api.ErrorCodeNotFound)
	for _, request := range append(listPremiumWrites(id), syncRequest{http.MethodGet, "/sync", nil}) {
		response := other.Do(t, request.method, request.path, request.body)
		response.RequireStatus(t, http.StatusOK)
		assert.NotContains(t, string(response.Body), "private")
	}

	assert.Equal(t, expected, owner.pullAll(nil))
}

func TestDeleteAccount_RemovesOnlyThatUsersStudyData(t *testing.T) {
	server := apitest.NewServer(t)
	client, other := newSyncClient(t, server), newSyncClient(t, server)
	client.createStudyData(uuid.New())
	other.createStudyData(uuid.New())

	client.deleteAccount()

	assert.Zero(t, client.countStudyDataRows())
	assert.EqualValues(t, 3, other.countStudyDataRows())
}

func TestDeleteAccount_LeavesNoRowFromConcurrentWrites(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	var writers, firstWrites sync.WaitGroup
	for range 8 {
		firstWrites.Add(1)
		writers.Go(func() {
			code := client.sendNote(uuid.New(), newNoteInput("text", 1)).GetErrorCode(t)
			firstWrites.Done()
			for code == "" {
				code = client.sendNote(uuid.New(), newNoteInput("text", 1)).GetErrorCode(t)
			}
			assert.Equal(t, api.ErrorCodeAccountDeleted, code)
		})
	}
	firstWrites.Wait()

	client.deleteAccount()
	writers.Wait()

	assert.Zero(t, client.countStudyDataRows())
}
