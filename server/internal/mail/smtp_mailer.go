// Package mail sends the server's email over SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"
	"strings"
	"time"

	gomail "github.com/go-mail/mail"

	"biblefamilytree/server/internal/auth"
	"biblefamilytree/server/internal/config"
)

// deliveryTimeout is shorter than the request timeout, so the client learns the cause.
const deliveryTimeout = 8 * time.Second

const signInCodeBody = `Your Bible Family Tree sign-in code is %s.

It works once and expires in %.0f minutes.
If you did not ask for it, you can ignore this email.
`

// go-mail sets its first deadline only after the server's greeting, so a silent server would hold
// a connection and a goroutine for every message. NetDialTimeout is its hook for a custom dialer.
func init() {
	gomail.NetDialTimeout = dialWithDeadline
}

func dialWithDeadline(network, address string, timeout time.Duration) (net.Conn, error) {
	connection, err := net.DialTimeout(network, address, timeout)
	if err != nil {
		return nil, err
	}
	return connection, connection.SetDeadline(time.Now().Add(timeout))
}

// SMTPMailer sends mail over TLS: implicit on port 465, and mandatory STARTTLS on other ports.
type SMTPMailer struct {
	settings config.SMTP
	rootCAs  *x509.CertPool
}

// NewSMTPMailer returns a mailer that trusts rootCAs, or the system's roots when rootCAs is nil.
func NewSMTPMailer(settings config.SMTP, rootCAs *x509.CertPool) *SMTPMailer {
	return &SMTPMailer{settings: settings, rootCAs: rootCAs}
}

// SendSignInCode returns once the mail server has accepted the message.
func (m *SMTPMailer) SendSignInCode(ctx context.Context, email, code string) error {
	message := gomail.NewMessage()
	message.SetAddressHeader("From", m.settings.From, "Bible Family Tree")
	message.SetAddressHeader("To", email, "")
	message.SetHeader("Subject", code+" is your Bible Family Tree sign-in code")
	message.SetBody("text/plain", fmt.Sprintf(signInCodeBody, code, auth.CodeLifetime.Minutes()))

	if err := m.sendMessage(ctx, message); err != nil {
		// A refusal may quote the recipient or the subject, and this error is logged.
		return errors.New(strings.NewReplacer(email, "<recipient>", code, "<code>").Replace(err.Error()))
	}
	return nil
}

func (m *SMTPMailer) sendMessage(ctx context.Context, message *gomail.Message) error {
	ctx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	deadline, _ := ctx.Deadline()

	// A Dialer mutates itself while it authenticates, so each message has its own.
	dialer := gomail.NewDialer(m.settings.Host, m.settings.Port, m.settings.Username, m.settings.Password)
	dialer.TLSConfig = &tls.Config{ServerName: m.settings.Host, RootCAs: m.rootCAs}
	dialer.StartTLSPolicy = gomail.MandatoryStartTLS
	dialer.Timeout = time.Until(deadline)
	dialer.RetryFailure = false

	// go-mail takes no context, and applies Timeout to each step separately.
	result := make(chan error, 1)
	go func() { result <- dialer.DialAndSend(message) }()
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return fmt.Errorf("wait for SMTP server %s: %w", m.settings.Host, ctx.Err())
	}
}
