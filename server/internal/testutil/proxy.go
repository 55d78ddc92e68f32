package testutil

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections on loopback, so that a test can cut off a service without stopping it.
// The zero value is ready for Start or WithProxy.
type Proxy struct {
	Address string

	mutex           sync.Mutex
	isCut           bool
	connections     []net.Conn
	targetAddresses []string
	acceptedCount   int
}

// WithProxy routes the service that the setting DATABASE_URL or REDIS_URL names through proxy.
func WithProxy(t *testing.T, settingName string, proxy *Proxy) Option {
	t.Helper()
	return func(server *Server) {
		address, err := url.Parse(server.variables[settingName])
		require.NoError(t, err)
		proxy.Start(t, address.Host)
		address.Host = proxy.Address
		server.variables[settingName] = address.String()
	}
}

// Start listens until the test ends, and gives connections to targetAddresses in turn.
func (p *Proxy) Start(t *testing.T, targetAddresses ...string) {
	t.Helper()
	listener := Listen(t)
	p.Address, p.targetAddresses = listener.Addr().String(), targetAddresses
	t.Cleanup(p.Cut)
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			p.forwardConnection(client)
		}
	}()
}

// Cut closes every connection, and refuses new ones until Restore.
func (p *Proxy) Cut() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		connection.Close()
	}
	p.isCut, p.connections = true, nil
}

// Restore accepts connections again.
func (p *Proxy) Restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = false
}

func (p *Proxy) forwardConnection(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isCut {
		client.Close()
		return
	}
	p.acceptedCount++
	target, err := new(net.Dialer).DialContext(context.Background(), "tcp", p.targetAddresses[p.acceptedCount%len(p.targetAddresses)])
	if err != nil {
		client.Close()
		return
	}
	p.connections = append(p.connections, client, target)
	go copyThenClose(client, target)
	go copyThenClose(target, client)
}

func copyThenClose(destination, source net.Conn) {
	// Either end can close at any time, which is all that an error here means.
	_, _ = io.Copy(destination, source)
	destination.Close()
}
