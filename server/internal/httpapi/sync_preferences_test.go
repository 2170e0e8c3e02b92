package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
)

func TestPutPreferences_ViewportKeepsTranslation(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	client.putPreferences(newTranslationInput(api.TranslationIDKjv, 1))

	client.putPreferences(newViewportInput(2, 9))

	expected := newViewportInput(2, 9)
	expected.TranslationID, expected.TranslationUpdatedAt = new(api.TranslationIDKjv), new(getEditTime(1))
	assert.Equal(t, &expected, client.pullAll(nil).Preferences)
}

func TestPutPreferences_KeepsNewestOfEachValue(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))
	client.putPreferences(newTranslationInput(api.TranslationIDKjv, 5))
	client.putPreferences(newViewportInput(1, 5))
	input := newViewportInput(2, 6)
	input.TranslationID, input.TranslationUpdatedAt = new(api.TranslationIDAsv), new(getEditTime(4))

	stored := client.putPreferences(input)

	assert.Equal(t, api.TranslationIDKjv, *stored.TranslationID)
	assert.Equal(t, 2.0, stored.LastViewport.Zoom)
}

func TestPutPreferences_RejectsValueWithoutUpdateTime(t *testing.T) {
	client := newSyncClient(t, apitest.NewServer(t))

	response := client.Do(t, http.MethodPut, "/preferences", api.Preferences{TranslationID: new(api.TranslationIDKjv)})

	response.RequireError(t, api.ErrorCodeInvalidRequest)
}
