// Package testproxy forwards TCP connections, so that a test can interrupt a server's access to a
// database that other tests are using.
package testproxy

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards connections to one address.
type Proxy struct {
	// URL is the target URL with the proxy's host and port.
	URL string

	targetAddress string
	mutex         sync.Mutex
	isInterrupted bool
	connections   []net.Conn
}

// Start forwards connections to the host and port of targetURL until the test ends.
func Start(t *testing.T, targetURL string) *Proxy {
	t.Helper()
	parsedURL, err := url.Parse(targetURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	proxy := &Proxy{targetAddress: parsedURL.Host}
	parsedURL.Host = listener.Addr().String()
	proxy.URL = parsedURL.String()
	go proxy.acceptConnections(listener)
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		proxy.Interrupt()
	})
	return proxy
}

// Interrupt closes every connection, and closes new ones until Resume, as a restarting server does.
func (p *Proxy) Interrupt() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isInterrupted = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// Resume forwards new connections again.
func (p *Proxy) Resume() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isInterrupted = false
}

func (p *Proxy) acceptConnections(listener net.Listener) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		if !p.startForwarding(client) {
			_ = client.Close()
		}
	}
}

func (p *Proxy) startForwarding(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isInterrupted {
		return false
	}
	target, err := net.Dial("tcp", p.targetAddress)
	if err != nil {
		return false
	}
	p.connections = append(p.connections, client, target)
	go copyAndClose(client, target)
	go copyAndClose(target, client)
	return true
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
