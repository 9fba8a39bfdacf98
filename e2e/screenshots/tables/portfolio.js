import { chooseSpreadsheet } from '../../support/spreadsheets';
import { removeListItems } from '../rewrites';

const RENT_ROLL = [
  'Address,Owner,Unit,Tenant name,Annual rent,Start date,End date,Phone',
  '"4 Akin Adesola Street, Victoria Island",Bola Ahmed,Flat 1,Efe Omo,"2,400,000",01/03/2027,29/02/2028,',
  '"7 Unity Close, Lagos",Bola Ahmed,Shop A',
];
const INVALID_ROW = '"3 Kano Street, Ebute Metta",Bola Ahmed,Flat 2,Ike Obi,"12,5",01/03/2027,,';

/** The long state makes every amount equal, which would leave no rent to record. */
function clearPaidRent({ status, body }) {
  return { status, body: body.lease ? { ...body, lease: { ...body.lease, paid_kobo: 0 } } : body };
}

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
  { name: 'PropertyForm-edit', user: 'manager', url: '/property-form?propertyId={offplatformProperty.id}' },
  { name: 'PropertyDetail', user: 'landlord', url: '/properties/{property.id}', emptyRewrite: removeListItems },
  { name: 'PropertyDetail-manage', user: 'landlord', url: '/properties/{property.id}', steps: ['Manage'] },
  { name: 'PropertyDetail-member', user: 'member', url: '/properties/{property.id}', steps: ['Manage'] },
  { name: 'PropertyDetail-spending-limit', user: 'landlord', url: '/properties/{property.id}', steps: ['Manage', /Spending limit/] },
  { name: 'PropertyDetail-invite-owner', user: 'manager', url: '/properties/{offplatformProperty.id}', steps: ['Manage', /Invite the owner/] },
  { name: 'PropertyDetail-add-unit', user: 'landlord', url: '/properties/{property.id}', steps: ['Add a unit'] },
  { name: 'UnitDetail', user: 'landlord', url: '/units/{tenancy.lease.unit_id}' },

  { name: 'LeaseList', user: 'landlord', url: '/leases', newUser: 'newLandlord' },
  { name: 'LeaseDetail', user: 'landlord', url: '/leases/{unpaidTenancy.lease.id}' },
  { name: 'LeaseDetail-record-rent', user: 'landlord', url: '/leases/{unpaidTenancy.lease.id}', rewrite: clearPaidRent, steps: ['Record rent'] },
  { name: 'LeaseDetail-end', user: 'landlord', url: '/leases/{tenancy.lease.id}', steps: ['End lease early'] },
  { name: 'LeaseDetail-expiring', user: 'manager', url: '/leases/{expiringTenancy.lease.id}' },
  { name: 'LeaseDetail-tenant', user: 'tenant', url: '/leases/{tenancy.lease.id}' },
  { name: 'AddLease', user: 'landlord', url: '/units/{tenancy.lease.unit_id}/add-lease' },
  { name: 'EditLease', user: 'landlord', url: '/leases/{tenancy.lease.id}/edit' },
  { name: 'RenewLease', user: 'landlord', url: '/leases/{tenancy.lease.id}/renew' },

  { name: 'Team', user: 'manager', url: '/team', newUser: 'newManager' },
  { name: 'InviteMember', user: 'manager', url: '/orgs/{property.manager_org_id}/invite' },
  { name: 'EditMember', user: 'manager', url: '/members/{member.id}' },
  { name: 'EditMember-properties', user: 'manager', url: '/members/{member.id}', steps: [/^Properties/] },
  { name: 'HireManager', user: 'landlord', url: '/hire-manager' },
  { name: 'EditManager', user: 'landlord', url: '/managers/{property.manager_org_id}' },
  { name: 'Invitations', user: 'invitedTenant', url: '/invitations', newUser: 'newClient' },

  { name: 'PortfolioReport', user: 'landlord', url: '/reports/portfolio', newUser: 'newLandlord' },
  { name: 'PortfolioReport-custom', user: 'manager', url: '/reports/portfolio', steps: ['Artisan', 'Custom'] },
  { name: 'EarningsReport', user: 'artisan', url: '/reports/earnings', newUser: 'newArtisan' },
  { name: 'OwnerStatements', user: 'manager', url: '/reports/owners', newUser: 'newManager' },
  { name: 'Import-portfolio', user: 'manager', url: '/imports/portfolio' },
  { name: 'Import-pins', user: 'manager', url: '/imports/portfolio', steps: [page => chooseSpreadsheet(page, RENT_ROLL), /^All/] },
  { name: 'Import-problems', user: 'manager', url: '/imports/portfolio', steps: [page => chooseSpreadsheet(page, [...RENT_ROLL, INVALID_ROW]), /^To fix/] },
];
