import { ApprovalsScreen } from './ApprovalsScreen';
import { ArtisanJobsScreen, JobListScreen } from './JobListScreen';
import { NearbyScreen } from './NearbyScreen';

export const stackRoutes = [
  { name: 'JobList', component: JobListScreen, title: 'Jobs', path: 'jobs' },
  { name: 'Approvals', component: ApprovalsScreen, title: 'Approvals', path: 'approvals' },
];

export const tabComponents = {
  JobsTab: JobListScreen,
  NearbyTab: NearbyScreen,
  MyJobsTab: ArtisanJobsScreen,
};
