package devserver

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ulofix/server/dev/fakegateway"
	"ulofix/server/internal/apperror"
)

var gatewayModes = []fakegateway.Mode{fakegateway.ModeSucceed, fakegateway.ModeFail, fakegateway.ModeHang, fakegateway.ModeTimeout}

func (s *Server) registerControlRoutes() {
	s.HTTP.Get("/dev/emails", s.listEmails)
	s.HTTP.Get("/dev/push-messages", s.listPushMessages)
	s.HTTP.Put("/dev/gateway", s.setGatewayMode)
	s.HTTP.Post("/dev/gateway/charges/:reference/succeed", s.succeedCharge)
	s.HTTP.Post("/dev/clock", s.advanceClock)
	s.HTTP.Post("/dev/admin-session", s.createAdminSession)
}

func (s *Server) listEmails(c fiber.Ctx) error {
	return c.JSON(fiber.Map{"items": s.Emails.ListEmails(c.Query("to"))})
}

func (s *Server) listPushMessages(c fiber.Ctx) error {
	userID, err := uuid.Parse(c.Query("user_id"))
	if err != nil {
		return apperror.NewInvalid("invalid_input", "user_id must be a UUID.")
	}
	return c.JSON(fiber.Map{"items": s.Push.ListMessages(userID)})
}

func (s *Server) setGatewayMode(c fiber.Ctx) error {
	var body struct {
		Mode fakegateway.Mode `json:"mode"`
	}
	if c.Bind().JSON(&body) != nil || !slices.Contains(gatewayModes, body.Mode) {
		return apperror.NewInvalid("invalid_input", fmt.Sprintf("mode must be one of %v.", gatewayModes))
	}
	s.Gateway.SetMode(body.Mode)
	return c.JSON(body)
}

func (s *Server) succeedCharge(c fiber.Ctx) error {
	reference := c.Params("reference")
	err := s.Gateway.SucceedCharge(c.Context(), reference)
	if errors.Is(err, fakegateway.ErrUnknownReference) {
		return apperror.NewNotFound("charge_not_found", fmt.Sprintf("No charge has reference %q.", reference))
	}
	if err != nil {
		return err
	}
	return c.JSON(fiber.Map{"reference": reference})
}

func (s *Server) advanceClock(c fiber.Ctx) error {
	var body struct {
		OffsetSeconds uint32 `json:"offset_seconds"`
	}
	if c.Bind().JSON(&body) != nil {
		return apperror.NewInvalid("invalid_input", "offset_seconds must be a whole number, zero or more.")
	}
	s.Clock.Advance(time.Duration(body.OffsetSeconds) * time.Second)
	if err := s.RunTasks(c.Context()); err != nil {
		return err
	}
	return c.JSON(fiber.Map{"now": s.DB.Now()})
}

func (s *Server) createAdminSession(c fiber.Ctx) error {
	token, err := s.OpenAdminSession(c.Context(), AdminEmail)
	if err != nil {
		return err
	}
	return c.JSON(fiber.Map{"token": token})
}
