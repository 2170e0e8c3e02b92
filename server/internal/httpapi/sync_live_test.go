package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/app"
	"biblefamilytree/server/internal/config"
	"biblefamilytree/server/internal/liveupdate"
)

const liveEventTimeout = 15 * time.Second

// startPeerServer starts another instance that shares the Redis keys of server.
func startPeerServer(t *testing.T, server *apitest.Server, redisURL string) *apitest.Server {
	t.Helper()
	return apitest.NewServer(t, func(settings *config.Config, _ *app.Dependencies) {
		settings.RedisKeyPrefix, settings.RedisURL = server.Settings.RedisKeyPrefix, redisURL
	})
}

func dialLiveSocket(t *testing.T, server *apitest.Server, firstMessage any) *websocket.Conn {
	t.Helper()
	socket, response, err := websocket.DefaultDialer.Dial(strings.Replace(server.URL, "http", "ws", 1)+"/live", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(liveEventTimeout)))
	require.NoError(t, socket.WriteJSON(firstMessage))
	return socket
}

// openLiveSocket returns a socket that has received `ready`.
func openLiveSocket(t *testing.T, server *apitest.Server, token string) *websocket.Conn {
	t.Helper()
	socket := dialLiveSocket(t, server, api.LiveAuthentication{Token: token})
	requireLiveEvent(t, socket, api.LiveEventTypeReady)
	return socket
}

func requireLiveEvent(t *testing.T, socket *websocket.Conn, expectedType api.LiveEventType) {
	t.Helper()
	var event api.LiveEvent
	require.NoError(t, socket.ReadJSON(&event))
	require.Equal(t, expectedType, event.Type)
}

func requireTokenRefused(t *testing.T, socket *websocket.Conn, expectedCode api.ErrorCode) {
	t.Helper()
	_, _, err := socket.ReadMessage()
	require.Equal(t, &websocket.CloseError{Code: liveupdate.CloseTokenRefused, Text: string(expectedCode)}, err)
}

// waitForRedisSubscribers keeps the `changed` event of an instance's first subscription from
// reaching a socket that the test opens next.
func waitForRedisSubscribers(t *testing.T, server *apitest.Server, expectedCount int64) {
	t.Helper()
	channel := server.Settings.RedisKeyPrefix + "live-updates"
	require.Eventually(t, func() bool {
		return server.App.Redis.PubSubNumSub(t.Context(), channel).Val()[channel] == expectedCount
	}, liveEventTimeout, 5*time.Millisecond)
}

func TestLive_AnnouncesWriteOnAnotherInstance(t *testing.T) {
	server := apitest.NewServer(t)
	peer := startPeerServer(t, server, server.Settings.RedisURL)
	waitForRedisSubscribers(t, server, 2)
	client := newSyncClient(t, server)
	socket := openLiveSocket(t, peer, client.Token)

	client.createNote("text")

	requireLiveEvent(t, socket, api.LiveEventTypeChanged)
}

func TestLive_DoesNotAnnounceAnotherUsersWriteOrViewport(t *testing.T) {
	server := apitest.NewServer(t)
	waitForRedisSubscribers(t, server, 1)
	client, other := newSyncClient(t, server), newSyncClient(t, server)
	socket := openLiveSocket(t, server, client.Token)

	other.createNote("text")
	client.putPreferences(newViewportInput(1, 1))
	client.deleteAccount()

	// The close is the first message, so no event preceded it.
	requireTokenRefused(t, socket, api.ErrorCodeAccountDeleted)
}

func TestLive_RefusesInvalidFirstMessage(t *testing.T) {
	server := apitest.NewServer(t)

	for _, message := range []any{api.LiveAuthentication{Token: "invalid"}, "not an object"} {
		requireTokenRefused(t, dialLiveSocket(t, server, message), api.ErrorCodeUnauthenticated)
	}
}

func TestLive_ClosesSocketOfRevokedSession(t *testing.T) {
	server := apitest.NewServer(t)
	waitForRedisSubscribers(t, server, 1)
	client := newSyncClient(t, server)
	otherDevice := server.SignInAs(t, client.Email)
	socket := openLiveSocket(t, server, otherDevice.Token)
	otherDevice.Do(t, http.MethodPost, "/auth/sign-out", nil).RequireStatus(t, http.StatusNoContent)

	client.createNote("text")

	requireTokenRefused(t, socket, api.ErrorCodeSessionExpired)
}

func TestLive_RefusesPlainRequest(t *testing.T) {
	response := apitest.NewServer(t).Do(t, http.MethodGet, "/live", nil)

	assert.Equal(t, api.ErrorCodeInvalidRequest, response.GetErrorCode(t))
}
