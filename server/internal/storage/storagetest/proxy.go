package storagetest

import (
	"context"
	"io"
	"net"
	"sync/atomic"
	"testing"

	"github.com/go-sql-driver/mysql"
	"github.com/stretchr/testify/require"
)

// ProxyMode selects what a Proxy does with the bytes that it receives.
type ProxyMode int32

const (
	// Forward passes all bytes through.
	Forward ProxyMode = iota
	// Disconnect closes the connection, like a stopped MySQL server.
	Disconnect
	// Drop discards the bytes and keeps the connection open, like a network partition.
	Drop
)

// Proxy is a TCP proxy in front of MySQL.
type Proxy struct {
	// DSN reaches the database through the proxy.
	DSN  string
	mode atomic.Int32
}

// StartProxy starts a proxy to the server of dsn, in Forward mode.
func StartProxy(tb testing.TB, dsn string) *Proxy {
	tb.Helper()
	upstream, err := mysql.ParseDSN(dsn)
	require.NoError(tb, err)
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	tb.Cleanup(func() { listener.Close() })

	proxied := upstream.Clone()
	proxied.Net, proxied.Addr = "tcp", listener.Addr().String()
	proxy := &Proxy{DSN: proxied.FormatDSN()}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.relayConnection(tb.Context(), client, upstream)
		}
	}()
	return proxy
}

// SetMode applies mode to open and future connections.
func (p *Proxy) SetMode(mode ProxyMode) {
	p.mode.Store(int32(mode))
}

func (p *Proxy) relayConnection(ctx context.Context, client net.Conn, upstream *mysql.Config) {
	server, err := new(net.Dialer).DialContext(ctx, upstream.Net, upstream.Addr)
	if err != nil {
		client.Close()
		return
	}
	go p.relayBytes(client, server)
	p.relayBytes(server, client)
}

func (p *Proxy) relayBytes(destination, source net.Conn) {
	defer destination.Close()
	_, _ = io.Copy(modeWriter{proxy: p, destination: destination}, source)
}

type modeWriter struct {
	proxy       *Proxy
	destination io.Writer
}

func (w modeWriter) Write(data []byte) (int, error) {
	switch ProxyMode(w.proxy.mode.Load()) {
	case Disconnect:
		return 0, net.ErrClosed
	case Drop:
		return len(data), nil
	default:
		return w.destination.Write(data)
	}
}
