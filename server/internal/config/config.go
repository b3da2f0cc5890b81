// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Config holds the settings of all commands.
type Config struct {
	DatabaseDSN        string     `env:"DATABASE_DSN,notEmpty"`
	ListenAddress      string     `env:"LISTEN_ADDRESS" envDefault:":8080"`
	LogLevel           slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	RateLimitPerSecond uint       `env:"RATE_LIMIT_PER_SECOND" envDefault:"200"`
	TLSCertFile        string     `env:"TLS_CERT_FILE"`
	TLSKeyFile         string     `env:"TLS_KEY_FILE"`
	TrustedProxies     proxyList  `env:"TRUSTED_PROXIES"`
	CORSAllowedOrigins originList `env:"CORS_ALLOWED_ORIGINS"`
}

// ParseEnvironment reads the settings from environment, which has the format of os.Environ.
func ParseEnvironment(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if parseError, found := errors.AsType[env.ParseError](err); found {
		// parseError names the field of Config, and an operator knows only the variable.
		field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
		return Config{}, fmt.Errorf("config: %s is invalid: %w", field.Tag.Get("env"), parseError.Err)
	}
	if err != nil {
		return Config{}, fmt.Errorf("config: %w", err)
	}
	if (config.TLSCertFile == "") != (config.TLSKeyFile == "") {
		return Config{}, errors.New("config: TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	}
	return config, nil
}

type originList []string

func (l *originList) UnmarshalText(text []byte) error {
	*l = splitList(text)
	return nil
}

type proxyList []netip.Prefix

func (l *proxyList) UnmarshalText(text []byte) error {
	for _, item := range splitList(text) {
		if address, err := netip.ParseAddr(item); err == nil {
			*l = append(*l, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		prefix, err := netip.ParsePrefix(item)
		if err != nil {
			return fmt.Errorf("item must be an IP address or a CIDR range, got %q", item)
		}
		*l = append(*l, prefix)
	}
	return nil
}

func splitList(text []byte) []string {
	return strings.Fields(strings.ReplaceAll(string(text), ",", " "))
}
