package httpapi

import (
	"time"

	"github.com/goccy/go-json"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"
	recoverer "github.com/gofiber/fiber/v3/middleware/recover"

	"ulofix/server/api/route"
	"ulofix/server/internal/config"
)

const (
	maxBodyBytes = 16 << 20
	// readTimeout lets a photo finish uploading on a slow mobile connection.
	readTimeout = 2 * time.Minute
	idleTimeout = 75 * time.Second
)

// NewServer returns a Fiber app that authenticates and validates each request, then calls handler.
func NewServer(handler *Handler, settings config.HTTP) (*fiber.App, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}

	server := fiber.New(fiber.Config{
		Immutable:                    true,
		BodyLimit:                    maxBodyBytes,
		StreamRequestBody:            true,
		ReadTimeout:                  readTimeout,
		IdleTimeout:                  idleTimeout,
		DisablePreParseMultipartForm: true,
		DisableHeadAutoRegister:      true,
		ErrorHandler:                 writeError,
		JSONEncoder:                  json.Marshal,
		TrustProxy:                   true,
		TrustProxyConfig:             fiber.TrustProxyConfig{Proxies: settings.TrustedProxies},
		ProxyHeader:                  "X-Real-IP",
		EnableIPValidation:           true,
	})
	server.Use(recordRequest, setSafeHeaders, recoverer.New(recoverer.Config{PanicHandler: describePanic}))
	if len(settings.AllowedOrigins) > 0 {
		server.Use(cors.New(cors.Config{AllowOrigins: settings.AllowedOrigins, MaxAge: int(time.Hour.Seconds())}))
	}
	limitAuthRequests(server, settings.AuthRequestsPerMinute)
	server.Use(receiveBody, removeBlankParameters)

	route.RegisterHandlersWithOptions(server, route.NewStrictHandler(handler, nil), route.FiberServerOptions{
		HandlerMiddlewares: []route.HandlerMiddlewareFunc{func(c fiber.Ctx, next fiber.Handler) error {
			return handler.serveOperation(c, operations[routeKey{c.Method(), c.Route().Path}], next)
		}},
	})
	return server, nil
}
