package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"log"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/internal/config"
)

const (
	recipient        = "ruth@example.test"
	refusedRecipient = "orpah@example.test"
	code             = "012345"
)

// recordingSession accepts mail after authentication and sends each message to messages.
type recordingSession struct {
	messages        chan string
	isAuthenticated bool
}

func (s *recordingSession) AuthMechanisms() []string { return []string{sasl.Plain} }
func (s *recordingSession) Reset()                   {}
func (s *recordingSession) Logout() error            { return nil }

func (s *recordingSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.isAuthenticated = username == "app" && password == "password"
		return nil
	}), nil
}

func (s *recordingSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *recordingSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	if to == refusedRecipient {
		return errors.New("no mailbox for " + to)
	}
	return nil
}

func (s *recordingSession) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	s.messages <- string(message)
	return err
}

// getTestCertificate returns httptest's certificate for 127.0.0.1 and a pool that trusts it.
func getTestCertificate() (*tls.Config, *x509.CertPool) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates}, rootCAs
}

func listenOnLoopback(t *testing.T) (net.Listener, config.SMTP) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	port := listener.Addr().(*net.TCPAddr).Port
	return listener, config.SMTP{Host: "127.0.0.1", Port: port, Username: "app", Password: "password", From: "codes@example.test"}
}

// startSMTPServer offers STARTTLS unless tlsConfig is nil.
func startSMTPServer(t *testing.T, tlsConfig *tls.Config) (config.SMTP, chan string) {
	t.Helper()
	messages := make(chan string, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &recordingSession{messages: messages}, nil
	}))
	server.TLSConfig = tlsConfig
	server.AllowInsecureAuth = tlsConfig == nil
	server.ErrorLog = log.New(io.Discard, "", 0)
	listener, settings := listenOnLoopback(t)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	return settings, messages
}

func TestSendSignInCode_DeliversOverSTARTTLS(t *testing.T) {
	tlsConfig, rootCAs := getTestCertificate()
	settings, messages := startSMTPServer(t, tlsConfig)

	require.NoError(t, NewSMTPMailer(settings, rootCAs).SendSignInCode(t.Context(), recipient, code))

	message, err := netmail.ReadMessage(strings.NewReader(<-messages))
	require.NoError(t, err)
	body, err := io.ReadAll(message.Body)
	require.NoError(t, err)
	assert.Equal(t, recipient, message.Header.Get("To"))
	assert.Equal(t, `"Bible Family Tree" <codes@example.test>`, message.Header.Get("From"))
	assert.Equal(t, "012345 is your Bible Family Tree sign-in code", message.Header.Get("Subject"))
	assert.Contains(t, string(body), "code is 012345.\r\n\r\nIt works once and expires in 10 minutes.")
}

func TestSendSignInCode_RefusesServerWithoutTLS(t *testing.T) {
	settings, messages := startSMTPServer(t, nil)

	err := NewSMTPMailer(settings, nil).SendSignInCode(t.Context(), recipient, code)

	assert.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, messages)
}

func TestSendSignInCode_RefusesUntrustedCertificate(t *testing.T) {
	tlsConfig, _ := getTestCertificate()
	settings, _ := startSMTPServer(t, tlsConfig)

	err := NewSMTPMailer(settings, nil).SendSignInCode(t.Context(), recipient, code)

	assert.ErrorContains(t, err, "certificate")
}

func TestSendSignInCode_ReportsRefusalWithoutAddress(t *testing.T) {
	tlsConfig, rootCAs := getTestCertificate()
	settings, _ := startSMTPServer(t, tlsConfig)

	err := NewSMTPMailer(settings, rootCAs).SendSignInCode(t.Context(), refusedRecipient, code)

	assert.ErrorContains(t, err, "no mailbox for <recipient>")
}

func TestSendSignInCode_StopsWaitingForSilentServer(t *testing.T) {
	_, settings := listenOnLoopback(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	err := NewSMTPMailer(settings, nil).SendSignInCode(ctx, recipient, code)

	assert.ErrorContains(t, err, "context canceled")
}

func TestSendSignInCode_ClosesConnectionToSilentServer(t *testing.T) {
	listener, settings := listenOnLoopback(t)
	ctx, cancel := context.WithTimeout(t.Context(), 2*time.Second)
	defer cancel()

	require.Error(t, NewSMTPMailer(settings, nil).SendSignInCode(ctx, recipient, code))

	connection, err := listener.Accept()
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(30*time.Second)))
	_, err = connection.Read(make([]byte, 1))
	assert.ErrorIs(t, err, io.EOF)
}
