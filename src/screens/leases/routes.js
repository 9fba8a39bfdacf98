import { AddLeaseScreen } from './AddLeaseScreen';
import { EditLeaseScreen } from './EditLeaseScreen';
import { LeaseDetailScreen } from './LeaseDetailScreen';
import { LeaseListScreen } from './LeaseListScreen';
import { RenewLeaseScreen } from './RenewLeaseScreen';

export const stackRoutes = [
  { name: 'LeaseList', component: LeaseListScreen, title: 'Leases', path: 'leases' },
  { name: 'LeaseDetail', component: LeaseDetailScreen, title: 'Lease', path: 'leases/:leaseId' },
  {
    name: 'AddLease',
    component: AddLeaseScreen,
    title: 'Add a tenant',
    path: 'units/:unitId/add-lease',
  },
  {
    name: 'EditLease',
    component: EditLeaseScreen,
    title: 'Correct lease',
    path: 'leases/:leaseId/edit',
  },
  {
    name: 'RenewLease',
    component: RenewLeaseScreen,
    title: 'Renew lease',
    path: 'leases/:leaseId/renew',
  },
];
