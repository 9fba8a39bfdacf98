import { EarningsReportScreen } from './EarningsReportScreen';
import { OwnerStatementsScreen } from './OwnerStatementsScreen';
import { PortfolioReportScreen } from './PortfolioReportScreen';

export const stackRoutes = [
  {
    name: 'PortfolioReport',
    component: PortfolioReportScreen,
    title: 'Reports',
    path: 'reports/portfolio',
  },
  {
    name: 'EarningsReport',
    component: EarningsReportScreen,
    title: 'Earnings',
    path: 'reports/earnings',
  },
  {
    name: 'OwnerStatements',
    component: OwnerStatementsScreen,
    title: 'Owner statements',
    path: 'reports/owners',
  },
];
