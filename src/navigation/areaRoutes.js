import * as account from '../screens/account/routes';
import * as catalog from '../screens/catalog/routes';
import * as chat from '../screens/chat/routes';
import * as disputes from '../screens/disputes/routes';
import * as home from '../screens/home/routes';
import * as imports from '../screens/imports/routes';
import * as jobs from '../screens/jobs/routes';
import * as leases from '../screens/leases/routes';
import * as materials from '../screens/materials/routes';
import * as notifications from '../screens/notifications/routes';
import * as onboarding from '../screens/onboarding/routes';
import * as orders from '../screens/orders/routes';
import * as payments from '../screens/payments/routes';
import * as portfolio from '../screens/portfolio/routes';
import * as professionals from '../screens/professionals/routes';
import * as quotes from '../screens/quotes/routes';
import * as reporting from '../screens/reporting/routes';
import * as reports from '../screens/reports/routes';
import * as team from '../screens/team/routes';
import * as wallet from '../screens/wallet/routes';

const AREAS = [
  account,
  catalog,
  chat,
  disputes,
  home,
  imports,
  jobs,
  leases,
  materials,
  notifications,
  onboarding,
  orders,
  payments,
  portfolio,
  professionals,
  quotes,
  reporting,
  reports,
  team,
  wallet,
];

/** Every signed-in stack route: `{ name, component, title, path? }`. `path` is its deep link. */
export const stackRoutes = AREAS.flatMap(area => area.stackRoutes);

/** The component of each tab, by tab name. */
export const tabComponents = Object.assign({}, ...AREAS.map(area => area.tabComponents));
