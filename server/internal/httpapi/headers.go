package httpapi

import "github.com/gofiber/fiber/v3"

// setSafeHeaders keeps private data out of every cache, unless the handler sets its own Cache-Control.
func setSafeHeaders(c fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}
