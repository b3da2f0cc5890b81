package download

import (
	"net/netip"
	"syscall"

	"code.dny.dev/ssrf"
)

var guardian = ssrf.New()

// AddressPolicy reports whether a connection to address is allowed.
type AddressPolicy func(address netip.AddrPort) bool

// IsPublicAddress allows unicast addresses outside the IANA special-purpose registries. It refuses
// every IPv6 form that embeds an IPv4 address.
func IsPublicAddress(address netip.AddrPort) bool {
	return address.IsValid() && guardian.SafeAddr(address.Addr()) == nil
}

// checkDial is a net.Dialer.Control function. It receives the resolved address immediately before
// each connection attempt, so neither a redirect nor DNS rebinding bypasses the policy.
func (isAllowed AddressPolicy) checkDial(_, address string, _ syscall.RawConn) error {
	parsedAddress, err := netip.ParseAddrPort(address)
	if err != nil || !isAllowed(parsedAddress) {
		return ErrNotAllowed
	}
	return nil
}
