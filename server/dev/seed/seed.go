// Package seed fills the dev database with a Lagos marketplace, through the same services as the API.
// A failure is a bug in the seed or in a service, so it panics.
package seed

import (
	"context"
	"embed"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/dev/fakegateway"
	"ulofix/server/internal/admin"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/httpapi"
	"ulofix/server/internal/money"
	"ulofix/server/internal/user"
)

const (
	day = 24 * time.Hour
	// historyMonthCount is how many months of finished jobs the reports have to show.
	historyMonthCount = 5
)

//go:embed photos/*.jpg
var photos embed.FS

type seeder struct {
	*httpapi.Handler
	ctx     context.Context
	server  *devserver.Server
	adminID uuid.UUID
	users   userIDs
}

// SeedIfEmpty adds the sample data unless it is there. Call it before the server takes requests,
// because it moves the clock into the past while it runs.
func SeedIfEmpty(ctx context.Context, server *devserver.Server) {
	session := server.DB.NewSession(ctx)
	if _, isSeeded := lo.Must2(user.FindUserByEmail(session, "client@ulofix.test")); isSeeded {
		return
	}
	lo.Must(server.OpenAdminSession(ctx, devserver.AdminEmail))
	seededAdmin, _ := lo.Must2(admin.FindAdminByEmail(session, devserver.AdminEmail))
	s := &seeder{Handler: server.Services, ctx: ctx, server: server, adminID: seededAdmin.ID}

	server.Gateway.SetMode(fakegateway.ModeHang)
	defer server.Gateway.SetMode(fakegateway.ModeSucceed)
	server.Clock.Advance(-(historyMonthCount*30 + 9) * day)

	s.createUsers()
	flats, unpaidLease := s.createPortfolio()
	catalogItems := s.createCatalog()
	for monthIndex := range historyMonthCount {
		s.createFinishedJobs(monthIndex, flats)
		server.Clock.Advance(30 * day)
	}
	s.completeJob(s.reportJob(s.users.manager, faultyGenerator, &flats[0]), 5)
	s.createUnconfirmedJob()
	s.createReceivedOrder(catalogItems)
	s.createWithdrawal()

	server.Clock.Advance(8 * day)
	s.createDisputedJob()
	s.createJobWithChangeOrder()
	s.createJobWithSupplierPayment(catalogItems)

	server.Clock.Advance(day)
	// These two fill the landlord's statement for the current month.
	s.recordRent(unpaidLease, 300_000*money.Naira, s.getToday())
	s.completeJob(s.reportJob(s.users.manager, leakingSink.withTitle("Washbasin is leaking"), &flats[1]), 5)
	s.createQuotedJob()
	s.createTenantJobs(flats[0])
	s.createOpenRequests(catalogItems)
	lo.Must0(server.RunTasks(ctx))
}

func (s *seeder) getToday() calendar.Date { return calendar.GetLagosDate(s.DB.Now()) }

func (s *seeder) uploadImage(ownerID uuid.UUID, purpose api.MediaPurpose, photoName string) uuid.UUID {
	content := lo.Must(photos.ReadFile("photos/" + photoName + ".jpg"))
	return lo.Must(s.Media.UploadMedia(s.ctx, ownerID, purpose, content)).ID
}

func (s *seeder) uploadPhoto(ownerID uuid.UUID, photoName string) uuid.UUID {
	return s.uploadImage(ownerID, api.MediaPurposePhoto, photoName)
}

// payCheckout accepts sourceID, pays it and returns the id of the funded escrow.
func (s *seeder) payCheckout(payerID uuid.UUID, purpose api.CheckoutPurpose, sourceID uuid.UUID) uuid.UUID {
	accepted := lo.Must(s.Checkouts.StartPayment(s.ctx, payerID, purpose, sourceID))
	lo.Must0(s.server.Gateway.MarkSucceeded(*accepted.GatewayRef))
	lo.Must0(s.Checkouts.ConfirmCharge(s.ctx, *accepted.GatewayRef))
	return accepted.ID
}
