package jobs_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func hireArtisanAsManager(t *testing.T, tenancy testserver.Tenancy, artisan *testserver.User) {
	t.Helper()
	request := api.InviteManagerRequest{Email: artisan.Email, PropertyIDs: []uuid.UUID{tenancy.Property.ID}}
	invitation := testserver.DecodeBody[api.Invitation](t, tenancy.Landlord.Post(t, "/manager-invitations", request))
	artisan.AcceptInvitation(t, invitation.ID).RequireSuccess(t)
}

func TestQuoteOfAnArtisanWhoBecameAnApproverCannotBeAccepted(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	quoted := server.CreateQuotedJob(t, testserver.BuildTenantJobOptions(tenancy))
	hireArtisanAsManager(t, tenancy, quoted.Artisan)

	response := tenancy.Landlord.PostQuoteAction(t, quoted.Quote.ID, api.QuoteActionAccept, nil)

	requireFailure(t, response, http.StatusConflict, "artisan_is_approver")
}

func TestHiredArtisanWhoBecameAnApproverCannotConfirm(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	done := server.CreateDoneJob(t, testserver.BuildTenantJobOptions(tenancy))
	hireArtisanAsManager(t, tenancy, done.Artisan)

	response := done.Artisan.PostJobAction(t, done.ID, "confirm", nil)

	requireFailure(t, response, http.StatusForbidden, "not_confirmer")
}
