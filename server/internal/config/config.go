// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Database is all that the commands which only use PostgreSQL need.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
	// ShouldReusePlans makes each connection plan a statement once, whatever its parameters. It suits
	// the API, whose lists take longer to plan than to run, and not the worker, whose sweeps depend on a date.
	ShouldReusePlans bool
}

// SMTP is the server through which every email is sent.
type SMTP struct {
	Host       string `env:"SMTP_HOST,notEmpty"`
	Port       int    `env:"SMTP_PORT" envDefault:"587"`
	Username   string `env:"SMTP_USERNAME"`
	Password   string `env:"SMTP_PASSWORD"`
	From       string `env:"SMTP_FROM,notEmpty"`
	RequireTLS bool   `env:"SMTP_REQUIRE_TLS" envDefault:"true"`
}

// HTTP configures the API's listener.
type HTTP struct {
	Host           string   `env:"HOST" envDefault:"127.0.0.1"`
	Port           int      `env:"PORT" envDefault:"4000"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	AllowedOrigins []string `env:"ALLOWED_ORIGINS"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	// AuthRequestsPerMinute limits each IP address on the sign-in and sign-up routes. Zero is no limit.
	AuthRequestsPerMinute int `env:"AUTH_REQUESTS_PER_MINUTE" envDefault:"300"`
}

// Config holds the settings of the API and the worker.
type Config struct {
	Database Database
	SMTP     SMTP
	HTTP     HTTP

	RedisURL string `env:"REDIS_URL,notEmpty"`
	// RedisNamespace separates the queue and the events of deployments that share a Redis server.
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"ulofix"`
	TokenSecret    string `env:"TOKEN_SECRET,notEmpty"`
	MediaURLSecret string `env:"MEDIA_URL_SECRET,notEmpty"`
	MediaDirectory string `env:"MEDIA_DIRECTORY,notEmpty"`
	BcryptCost     int    `env:"BCRYPT_COST" envDefault:"11"`
	// MetricsAddress is the private host:port of the Prometheus metrics. Empty serves none.
	MetricsAddress string `env:"METRICS_ADDRESS"`
}

// Load reads Config from the environment. The error names each missing or invalid variable.
func Load() (Config, error) {
	settings, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, fmt.Errorf("load configuration: %w", err)
	}
	if len(settings.TokenSecret) < minSecretLength || len(settings.MediaURLSecret) < minSecretLength {
		return Config{}, fmt.Errorf("load configuration: TOKEN_SECRET and MEDIA_URL_SECRET need at least %d characters each", minSecretLength)
	}
	return settings, nil
}
