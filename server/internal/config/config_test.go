package config_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/config"
)

const dsnVariable = "DATABASE_DSN=root@/wayside"

func TestDefaultsTrustNoProxyAndNoOrigin(t *testing.T) {
	t.Parallel()

	actual, err := config.ParseEnvironment([]string{dsnVariable})

	require.NoError(t, err)
	assert.Equal(t, config.Config{DatabaseDSN: "root@/wayside", ListenAddress: ":8080", RateLimitPerSecond: 200}, actual)
}

func TestTrustedProxiesAcceptsAddressesAndRanges(t *testing.T) {
	t.Parallel()

	actual, err := config.ParseEnvironment([]string{dsnVariable, "TRUSTED_PROXIES=10.0.0.0/8, ::1"})

	require.NoError(t, err)
	expected := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("::1/128")}
	assert.EqualValues(t, expected, actual.TrustedProxies)
}

func TestAllowedOriginsAreTrimmed(t *testing.T) {
	t.Parallel()

	actual, err := config.ParseEnvironment([]string{dsnVariable, "CORS_ALLOWED_ORIGINS=https://a.example, https://b.example"})

	require.NoError(t, err)
	assert.EqualValues(t, []string{"https://a.example", "https://b.example"}, actual.CORSAllowedOrigins)
}

func TestInvalidSettingIsNamedInTheError(t *testing.T) {
	t.Parallel()
	for variable, expectedText := range map[string]string{
		"DATABASE_DSN=":            "DATABASE_DSN",
		"TLS_CERT_FILE=cert.pem":   "TLS_KEY_FILE",
		"LOG_LEVEL=loud":           "LOG_LEVEL",
		"TRUSTED_PROXIES=proxy":    "TRUSTED_PROXIES",
		"RATE_LIMIT_PER_SECOND=-1": "RATE_LIMIT_PER_SECOND",
	} {
		t.Run(variable, func(t *testing.T) {
			_, err := config.ParseEnvironment([]string{dsnVariable, variable})

			assert.ErrorContains(t, err, expectedText)
		})
	}
}
