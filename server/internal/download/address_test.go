package download_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"

	"wayside/server/internal/download"
)

// The policy is a pure function, so this test opens no connection. The tests of GET /fetch in
// package httpapi cover the client.
func TestIsPublicAddress(t *testing.T) {
	t.Parallel()
	for _, test := range []struct {
		name, address string
		expected      bool
	}{
		{"public IPv4", "93.184.215.14", true},
		{"public IPv4 next to a private range", "172.32.0.1", true},
		{"public IPv6", "2606:2800:21f:cb07::1", true},
		{"unspecified IPv4", "0.0.0.0", false},
		{"loopback IPv4", "127.8.9.10", false},
		{"private 10/8", "10.1.2.3", false},
		{"private 172.16/12", "172.31.255.255", false},
		{"private 192.168/16", "192.168.1.1", false},
		{"carrier-grade NAT", "100.64.0.1", false},
		{"link-local IPv4", "169.254.1.1", false},
		{"benchmarking", "198.18.0.1", false},
		{"multicast IPv4", "224.0.0.1", false},
		{"broadcast", "255.255.255.255", false},
		{"unspecified IPv6", "::", false},
		{"loopback IPv6", "::1", false},
		{"unique local", "fd12:3456::1", false},
		{"link-local IPv6", "fe80::1%eth0", false},
		{"multicast IPv6", "ff02::1", false},
		{"IPv4-mapped", "::ffff:10.0.0.1", false},
		{"NAT64", "64:ff9b::a00:1", false},
		{"6to4", "2002:a00:1::", false},
		{"Teredo", "2001::1", false},
	} {
		t.Run(test.name, func(t *testing.T) {
			address := netip.AddrPortFrom(netip.MustParseAddr(test.address), 443)

			assert.Equal(t, test.expected, download.IsPublicAddress(address))
		})
	}
}
