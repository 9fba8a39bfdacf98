import { DisputeDetailScreen } from './DisputeDetailScreen';
import { DisputeResponseScreen } from './DisputeResponseScreen';
import { RaiseDisputeScreen } from './RaiseDisputeScreen';

export const stackRoutes = [
  {
    name: 'RaiseDispute',
    component: RaiseDisputeScreen,
    title: 'Raise a dispute',
    path: 'escrows/:escrowId/dispute',
  },
  {
    name: 'DisputeDetail',
    component: DisputeDetailScreen,
    title: 'Dispute',
    path: 'disputes/:disputeId',
  },
  { name: 'DisputeResponse', component: DisputeResponseScreen, title: 'Your response' },
];
