package portfolio_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
	"ulofix/server/internal/user"
	"ulofix/server/tests/testserver"
)

func TestInvitationReachesEmailPastedWithInvisibleMarks(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	tenant := fixture.server.CreateUser(t, api.RoleClient)

	fixture.inviteTenant(t, "\u200e"+tenant.Email+"\u200b")

	require.Len(t, listIDs(t, tenant, "/invitations"), 1)
}

func TestInvitationWaitsForAccountThatSignsUpLater(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	invited := fixture.inviteTenant(t, " Ada@Example.COM ")
	account := user.User{ID: database.NewID(), Email: "ada@example.com"}
	require.NoError(t, fixture.server.NewSession(t).Create(&account).Error)
	tenant := &testserver.User{ID: account.ID}
	fixture.server.RenewSession(t, tenant)

	tenant.AcceptInvitation(t, listIDs(t, tenant, "/invitations")[0]).RequireSuccess(t)

	require.Equal(t, api.LeaseStatusActive, getLeaseDetail(t, tenant, invited.ID).Lease.Status)
}

func TestInvitationEmailNamesInviterAndUnit(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	fixture.inviteTenant(t, "ada@ulofix.test")

	fixture.server.RunTasks(t)

	expected := fmt.Sprintf("%s has invited you to accept your lease for %s, %s.", fixture.landlord.Name, fixture.unit.Label, fixture.property.Address)
	require.Contains(t, fixture.server.Emails.ListEmails("ada@ulofix.test")[0].Text, expected)
}

func TestExistingAccountIsNotifiedAndSeesLeaseTerms(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	invitee := fixture.server.CreateUser(t, api.RoleClient)

	invited := fixture.inviteTenant(t, invitee.Email)

	expected := &api.LeaseTerms{RentKobo: invited.RentKobo, RentCycle: invited.RentCycle, StartDate: invited.StartDate, EndDate: invited.EndDate}
	require.Equal(t, expected, testserver.DecodeBody[api.InvitationPage](t, invitee.Get(t, "/invitations")).Items[0].LeaseTerms)
	require.Equal(t, 1, countNotifications(t, invitee, "Your lease is ready to accept"))
}

func TestUnrelatedUserCannotActOnInvitation(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	invited := fixture.inviteTenant(t, "ada@ulofix.test")
	unrelatedUser := fixture.server.CreateUser(t, api.RoleLandlord)

	for _, action := range []string{"accept", "decline", "resend", "revoke"} {
		require.Equal(t, http.StatusNotFound, postInvitationAction(t, unrelatedUser, *invited.InvitationID, action).Status, action)
	}
}

func TestAcceptingAddsTheRoleThatTheInvitationNeeds(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	member := fixture.server.AddMember(t, fixture.landlord, fixture.server.CreateOrg(t, fixture.landlord).ID, api.OrgRoleMember)

	actual := testserver.DecodeBody[api.User](t, member.Get(t, "/me")).Roles

	require.Equal(t, []api.Role{api.RoleClient, api.RoleManager}, actual)
}

func TestRevokedInvitationOwesNothing(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	invited := fixture.inviteTenant(t, "ada@ulofix.test")

	postInvitationAction(t, fixture.landlord, *invited.InvitationID, "revoke").RequireSuccess(t)

	require.Zero(t, getLeaseDetail(t, fixture.landlord, invited.ID).Lease.DueKobo)
	require.Equal(t, api.PortfolioSummary{PropertyCount: 1, UnitCount: 1}, getSummary(t, fixture.landlord))
}

func TestRevokeIsRefusedOnceRentIsRecorded(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	invited := fixture.inviteTenant(t, "ada@ulofix.test")
	fixture.recordRent(t, invited.ID, 900_000*money.Naira)

	require.Equal(t, "lease_has_payments", postInvitationAction(t, fixture.landlord, *invited.InvitationID, "revoke").Error.Code)
}

func TestConcurrentAcceptAndRevokeLetExactlyOneSucceed(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	invitee := fixture.server.CreateUser(t, api.RoleClient)
	invitationID := *fixture.inviteTenant(t, invitee.Email).InvitationID

	responses := testserver.SendConcurrently(2, func(index int) *testserver.Response {
		if index == 0 {
			return invitee.AcceptInvitation(t, invitationID)
		}
		return postInvitationAction(t, fixture.landlord, invitationID, "revoke")
	})

	require.Equal(t, 1, testserver.CountSuccesses(responses))
}

func TestDecliningLeavesTheRentOwed(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	invitee := fixture.server.CreateUser(t, api.RoleClient)
	invited := fixture.inviteTenant(t, invitee.Email)

	postInvitationAction(t, invitee, *invited.InvitationID, "decline").RequireSuccess(t)

	require.Equal(t, testserver.YearlyRentKobo, getLeaseDetail(t, fixture.landlord, invited.ID).Lease.ArrearsKobo)
	require.Equal(t, 1, countNotifications(t, fixture.landlord, "A tenant declined your invitation"))
}

func TestResendReopensDeclinedInvitation(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	invitee := fixture.server.CreateUser(t, api.RoleClient)
	invitationID := *fixture.inviteTenant(t, invitee.Email).InvitationID
	postInvitationAction(t, invitee, invitationID, "decline").RequireSuccess(t)

	postInvitationAction(t, fixture.landlord, invitationID, "resend").RequireSuccess(t)

	require.Equal(t, []uuid.UUID{invitationID}, listIDs(t, invitee, "/invitations"))
}

func TestResendIsLimitedToThreeADay(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	invitationID := *fixture.inviteTenant(t, "ada@ulofix.test").InvitationID
	for range 3 {
		postInvitationAction(t, fixture.landlord, invitationID, "resend").RequireSuccess(t)
	}

	response := postInvitationAction(t, fixture.landlord, invitationID, "resend")

	require.Equal(t, http.StatusTooManyRequests, response.Status)
}

func TestInvitationsToOneAddressAreLimitedTo30ADay(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	for range 30 {
		inviteManager(t, fixture.landlord, "ada@ulofix.test", fixture.property.ID).RequireSuccess(t)
	}

	response := inviteManager(t, fixture.landlord, "ada@ulofix.test", fixture.property.ID)

	require.Equal(t, "recipient_limit_exceeded", response.Error.Code)
}

func TestRepeatedInvitationReplacesTheFirst(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	inviteManager(t, fixture.landlord, "ada@ulofix.test", fixture.property.ID).RequireSuccess(t)

	expected := testserver.DecodeBody[api.Invitation](t, inviteManager(t, fixture.landlord, "ada@ulofix.test", fixture.property.ID))

	require.Equal(t, []api.Invitation{expected}, getTeam(t, fixture.landlord).SentInvitations)
}

func TestInvitedOwnerTakesOverAndKeepsTheManager(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	manager, owner := server.CreateUser(t, api.RoleManager), server.CreateUser(t, api.RoleClient)
	managed := server.CreateOffplatformProperty(t, manager)
	inviteOwner(t, manager, managed.ID, owner.Email).RequireSuccess(t)

	owner.AcceptInvitation(t, getProperty(t, manager, managed.ID).OwnerInvitation.ID).RequireSuccess(t)

	require.Equal(t, api.PropertyRoleOwner, getProperty(t, owner, managed.ID).ViewerRole)
	require.Equal(t, manager.ID, getTeam(t, owner).Managers[0].Contact.ID)
}

func TestHiredManagerCannotInviteAnotherOwner(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	manager, _ := fixture.server.HireManager(t, fixture.landlord, fixture.property.ID)

	require.Equal(t, http.StatusForbidden, inviteOwner(t, manager, fixture.property.ID, "ada@ulofix.test").Status)
}
