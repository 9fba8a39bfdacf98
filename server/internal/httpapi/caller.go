package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/extractors"
	"github.com/google/uuid"
)

// requestTimeout ends a request's queries just before the app gives up at 15 s.
const requestTimeout = 14 * time.Second

var bearerExtractor = extractors.FromAuthHeader("Bearer")

// caller is who sent the request. Only the id that the route's security scheme names is set.
type caller struct {
	userID    uuid.UUID
	adminID   uuid.UUID
	sessionID uuid.UUID
	request   fiber.Ctx
}

type callerKey struct{}

func (h *Handler) serveOperation(c fiber.Ctx, target operation, next fiber.Handler) error {
	ctx, cancel := context.WithTimeout(c.Context(), requestTimeout)
	defer cancel()

	requestCaller, err := h.authenticateCaller(ctx, c, target.securityScheme)
	if err != nil {
		return err
	}
	if err := validateRequest(c, target); err != nil {
		return err
	}
	c.SetContext(context.WithValue(ctx, callerKey{}, requestCaller))
	return next(c)
}

func (h *Handler) authenticateCaller(ctx context.Context, c fiber.Ctx, securityScheme string) (*caller, error) {
	// A missing or malformed header leaves token empty, which no session has.
	token, _ := bearerExtractor.Extract(c)
	switch securityScheme {
	case "":
		return &caller{request: c}, nil
	case "adminToken":
		session, err := h.Admins.AuthenticateToken(ctx, token)
		if err != nil {
			return nil, err
		}
		return &caller{adminID: session.AdminID, sessionID: session.ID, request: c}, nil
	default:
		session, err := h.Auth.AuthenticateToken(ctx, token)
		if err != nil {
			return nil, err
		}
		return &caller{userID: session.UserID, sessionID: session.ID, request: c}, nil
	}
}

func getCaller(ctx context.Context) *caller { return ctx.Value(callerKey{}).(*caller) }

func getUserID(ctx context.Context) uuid.UUID { return getCaller(ctx).userID }

func getAdminID(ctx context.Context) uuid.UUID { return getCaller(ctx).adminID }

func getSessionID(ctx context.Context) uuid.UUID { return getCaller(ctx).sessionID }

func getClientIP(ctx context.Context) string { return getCaller(ctx).request.IP() }

func getRequestHeader(ctx context.Context) http.Header { return getCaller(ctx).request.GetReqHeaders() }
