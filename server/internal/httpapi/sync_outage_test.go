package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apitest"
	"biblefamilytree/server/internal/app"
	"biblefamilytree/server/internal/config"
	"biblefamilytree/server/internal/testdb"
	"biblefamilytree/server/internal/testproxy"
)

func TestSync_RecoversAfterMySQLOutage(t *testing.T) {
	server, proxy := startServerWithMySQLProxy(t)
	client := newSyncClient(t, server)
	before := client.createNote("before")
	id, input := uuid.New(), newNoteInput("during", 1)

	proxy.Interrupt()
	// A 4xx would mark the note failed or end the session; a 5xx keeps it queued.
	client.sendNote(id, input).RequireStatus(t, http.StatusServiceUnavailable)
	proxy.Resume()
	retried := client.putNote(id, input)

	assert.Equal(t, []api.Note{before, retried}, client.pullAll(nil).Notes)
}

func TestSync_WorksDuringRedisOutage(t *testing.T) {
	proxy := testproxy.Start(t, testdb.GetRedisURL())
	server := apitest.NewServer(t, func(settings *config.Config, _ *app.Dependencies) { settings.RedisURL = proxy.URL })
	waitForRedisSubscribers(t, server, 1)
	client := newSyncClient(t, server)
	proxy.Interrupt()
	defer proxy.Resume()
	socket := openLiveSocket(t, server, client.Token)

	note := client.createNote("text")

	assert.Equal(t, []api.Note{note}, client.pullAll(nil).Notes)
	requireLiveEvent(t, socket, api.LiveEventTypeChanged)
}

func TestLive_AnnouncesWriteMissedDuringRedisOutage(t *testing.T) {
	proxy := testproxy.Start(t, testdb.GetRedisURL())
	server := apitest.NewServer(t)
	peer := startPeerServer(t, server, proxy.URL)
	waitForRedisSubscribers(t, server, 2)
	client := newSyncClient(t, server)
	socket := openLiveSocket(t, peer, client.Token)

	proxy.Interrupt()
	client.createNote("text")
	proxy.Resume()

	requireLiveEvent(t, socket, api.LiveEventTypeChanged)
}
