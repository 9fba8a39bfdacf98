// prettier-ignore
export const PORTFOLIO_SCREENS = [
  { name: 'HomeTab-landlord', user: 'landlord', url: '/tabs/home', newUser: 'newLandlord' },
  { name: 'HomeTab-manager', user: 'manager', url: '/tabs/home', newUser: 'newManager' },
  { name: 'HomeTab-tenant', user: 'tenant', url: '/tabs/home' },
  { name: 'Approvals', user: 'landlord', url: '/approvals', newUser: 'newLandlord' },
  { name: 'JobDetail-approval', user: 'manager', url: '/jobs/{unapprovedJob.id}' },
  { name: 'JobDetail-over-limit', user: 'manager', url: '/jobs/{overLimitJob.id}' },

  { name: 'PortfolioTab', user: 'landlord', url: '/tabs/portfolio', newUser: 'newLandlord' },
  { name: 'PropertyList', user: 'manager', url: '/properties', newUser: 'newClient' },
  { name: 'PropertyForm', user: 'manager', url: '/property-form' },
  { name: 'PropertyDetail', user: 'landlord', url: '/properties/{property.id}' },
  { name: 'UnitDetail', user: 'landlord', url: '/units/{tenancy.lease.unit_id}' },

  { name: 'LeaseList', user: 'landlord', url: '/leases', newUser: 'newLandlord' },
  { name: 'LeaseDetail', user: 'landlord', url: '/leases/{unpaidTenancy.lease.id}' },
  { name: 'LeaseDetail-record-rent', user: 'landlord', url: '/leases/{unpaidTenancy.lease.id}', steps: ['Record rent'] },
  { name: 'LeaseDetail-tenant', user: 'tenant', url: '/leases/{tenancy.lease.id}' },
  { name: 'AddLease', user: 'landlord', url: '/units/{tenancy.lease.unit_id}/add-lease' },
  { name: 'EditLease', user: 'landlord', url: '/leases/{tenancy.lease.id}/edit' },
  { name: 'RenewLease', user: 'landlord', url: '/leases/{tenancy.lease.id}/renew' },

  { name: 'Team', user: 'manager', url: '/team', newUser: 'newManager' },
  { name: 'InviteMember', user: 'manager', url: '/orgs/{property.manager_org_id}/invite' },
  { name: 'EditMember', user: 'manager', url: '/members/{member.id}' },
  { name: 'HireManager', user: 'landlord', url: '/hire-manager' },
  { name: 'EditManager', user: 'landlord', url: '/managers/{property.manager_org_id}' },
  { name: 'Invitations', user: 'invitedTenant', url: '/invitations', newUser: 'newClient' },

  { name: 'PortfolioReport', user: 'landlord', url: '/reports/portfolio', newUser: 'newLandlord' },
  { name: 'EarningsReport', user: 'artisan', url: '/reports/earnings', newUser: 'newArtisan' },
  { name: 'OwnerStatements', user: 'manager', url: '/reports/owners', newUser: 'newManager' },
  { name: 'Import-portfolio', user: 'manager', url: '/imports/portfolio' },
];
