package httpapi

import (
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/limiter"

	"ulofix/server/internal/apperror"
)

var errTooManyRequests = apperror.NewRateLimited("too_many_requests", "Too many requests from your network. Try again in a minute.")

// limitAuthRequests caps, for each IP address and instance, the public routes that hash a password
// or send an email. Zero requestsPerMinute is no limit.
func limitAuthRequests(server *fiber.App, requestsPerMinute int) {
	if requestsPerMinute == 0 {
		return
	}
	server.Use([]string{"/auth", "/admin/login"}, limiter.New(limiter.Config{
		Max:          requestsPerMinute,
		Expiration:   time.Minute,
		LimitReached: func(fiber.Ctx) error { return errTooManyRequests },
	}))
}
