package liveupdate

import (
	"context"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
	"biblefamilytree/server/internal/auth"
)

// CloseTokenRefused is the close status for a refused token. The close reason is the error code.
const CloseTokenRefused = 4401

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 2*pingInterval + writeTimeout
	maxMessageBytes       = 4096
)

var errTokenMissing = apperror.New(api.ErrorCodeUnauthenticated, "the first message must be a JSON object with a token")

// Authenticator resolves a session token.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (auth.Principal, error)
}

// NewSocketHandler returns the handler of GET /live. It accepts every origin, because the token is
// sent in a message and no cookie is involved.
func NewSocketHandler(hub *Hub, sessions Authenticator) fiber.Handler {
	return websocket.New(func(conn *websocket.Conn) {
		defer conn.Close()
		s := socket{conn: conn, hub: hub, sessions: sessions}
		s.writeClose(s.serveEvents())
	})
}

type socket struct {
	conn     *websocket.Conn
	hub      *Hub
	sessions Authenticator
}

// serveEvents returns when the socket must close.
func (s socket) serveEvents() error {
	token, err := s.readToken()
	if err != nil {
		return err
	}
	principal, err := s.authenticate(token)
	if err != nil {
		return err
	}

	events, unsubscribe := s.hub.subscribe(principal.UserID)
	defer unsubscribe()
	disconnected := s.watchDisconnect()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	err = s.writeEvent(api.LiveEventTypeReady)
	for err == nil {
		select {
		case <-events:
			// The session may have been revoked since the socket opened.
			if _, err = s.authenticate(token); err == nil {
				err = s.writeEvent(api.LiveEventTypeChanged)
			}
		case <-pingTicker.C:
			err = s.conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case err = <-disconnected:
		case <-s.hub.stopped:
			return nil
		}
	}
	return err
}

func (s socket) readToken() (string, error) {
	s.conn.SetReadLimit(maxMessageBytes)
	if err := s.conn.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return "", err
	}
	var message api.LiveAuthentication
	if err := s.conn.ReadJSON(&message); err != nil {
		return "", errTokenMissing
	}
	return message.Token, nil
}

func (s socket) authenticate(token string) (auth.Principal, error) {
	ctx, cancel := context.WithTimeout(context.Background(), authenticationTimeout)
	defer cancel()
	return s.sessions.Authenticate(ctx, token)
}

// watchDisconnect reads and discards messages, which processes pongs and the client's close.
func (s socket) watchDisconnect() <-chan error {
	extendDeadline := func(string) error { return s.conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.conn.SetPongHandler(extendDeadline)
	disconnected := make(chan error, 1)
	go func() {
		err := extendDeadline("")
		for err == nil {
			_, _, err = s.conn.NextReader()
		}
		disconnected <- err
	}()
	return disconnected
}

func (s socket) writeEvent(eventType api.LiveEventType) error {
	if err := s.conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.conn.WriteJSON(api.LiveEvent{Type: eventType})
}

// writeClose tells the client whether its token was refused or it should reconnect.
func (s socket) writeClose(cause error) {
	message := websocket.FormatCloseMessage(websocket.CloseTryAgainLater, "")
	switch code := apperror.GetCode(cause); code {
	case api.ErrorCodeUnauthenticated, api.ErrorCodeSessionExpired, api.ErrorCodeAccountDeleted:
		message = websocket.FormatCloseMessage(CloseTokenRefused, string(code))
	}
	// The write fails when the client has already disconnected.
	_ = s.conn.WriteControl(websocket.CloseMessage, message, time.Now().Add(writeTimeout))
}
