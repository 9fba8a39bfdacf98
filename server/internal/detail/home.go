package detail

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/invitation"
	"ulofix/server/internal/job"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/order"
	"ulofix/server/internal/property"
)

const homeSectionLimit = 5

// GetHome returns what Home shows userID in role. Sections that the role has no use for are empty.
func (s *Service) GetHome(ctx context.Context, userID uuid.UUID, role api.Role) (home api.Home, err error) {
	session := s.DB.NewSession(ctx)
	home = api.Home{UpcomingVisits: []api.Visit{}, ActiveJobs: []api.JobSummary{}, Tenancies: []api.Lease{}, Approvals: []api.Approval{}}
	if home.Tasks, err = listHomeTasks(session, userID, role); err != nil {
		return api.Home{}, err
	}
	invitations, err := invitation.ListPendingInvitations(session, userID, database.PageRequest{Limit: homeSectionLimit})
	if err != nil {
		return api.Home{}, err
	}
	home.Invitations = invitations.Items

	switch role {
	case api.RoleArtisan:
		home.UpcomingVisits, err = job.ListUpcomingVisits(session, userID, api.SideProfessional, homeSectionLimit)
	case api.RoleClient, api.RoleLandlord, api.RoleManager:
		err = s.addClientSections(session, userID, role, &home)
	}
	return home, err
}

func (s *Service) addClientSections(session *database.Session, userID uuid.UUID, role api.Role, home *api.Home) (err error) {
	if home.UpcomingVisits, err = job.ListUpcomingVisits(session, userID, api.SideClient, homeSectionLimit); err != nil {
		return err
	}
	if home.ActiveJobs, err = job.ListActiveJobs(session, s.Signer, userID, api.SideClient, homeSectionLimit); err != nil {
		return err
	}
	if home.Tenancies, err = lease.ListTenancies(session, userID, homeSectionLimit); err != nil {
		return err
	}
	if home.Approvals, err = job.ListOldestApprovals(session, userID, homeSectionLimit); err != nil {
		return err
	}
	if role == api.RoleClient {
		return nil
	}
	summary, err := property.SummarizePortfolio(session, userID)
	home.Portfolio = &summary
	return err
}

func listHomeTasks(session *database.Session, userID uuid.UUID, role api.Role) ([]api.HomeTask, error) {
	// Every role but the supplier buys materials.
	orderSide := lo.Ternary(role == api.RoleSupplier, api.SideProfessional, api.SideClient)
	orderTasks, orderErr := order.ListHomeTasks(session, userID, orderSide)
	jobSide := lo.Ternary(role == api.RoleArtisan, api.SideProfessional, api.SideClient)
	jobTasks, jobErr := job.ListHomeTasks(session, userID, jobSide)
	leaseTasks, leaseErr := listLeaseTasks(session, userID, role)
	return lo.Concat(jobTasks, orderTasks, leaseTasks), errors.Join(jobErr, orderErr, leaseErr)
}

func listLeaseTasks(session *database.Session, userID uuid.UUID, role api.Role) ([]api.HomeTask, error) {
	switch role {
	case api.RoleClient:
		return lease.ListTenantTasks(session, userID, homeSectionLimit)
	case api.RoleLandlord, api.RoleManager:
		return lease.ListPortfolioTasks(session, userID, homeSectionLimit)
	default:
		return nil, nil
	}
}
