import { AdvanceRequestScreen } from './AdvanceRequestScreen';
import { AnswerQuestionScreen } from './AnswerQuestionScreen';
import { ApprovalsScreen } from './ApprovalsScreen';
import { JobDetailScreen } from './JobDetailScreen';
import { ArtisanJobsScreen, JobListScreen } from './JobListScreen';
import { NearbyScreen } from './NearbyScreen';
import { VisitProposalScreen } from './VisitProposalScreen';

export const stackRoutes = [
  { name: 'JobList', component: JobListScreen, title: 'Jobs', path: 'jobs' },
  { name: 'JobDetail', component: JobDetailScreen, title: 'Job', path: 'jobs/:jobId' },
  { name: 'Approvals', component: ApprovalsScreen, title: 'Approvals', path: 'approvals' },
  {
    name: 'AdvanceRequest',
    component: AdvanceRequestScreen,
    title: 'Advance',
    path: 'jobs/:jobId/advance',
  },
  {
    name: 'AnswerQuestion',
    component: AnswerQuestionScreen,
    title: 'Answer question',
    path: 'jobs/:jobId/questions/:questionId',
  },
  {
    name: 'VisitProposal',
    component: VisitProposalScreen,
    title: 'Propose a visit',
    path: 'jobs/:jobId/new-visit',
  },
];

export const tabComponents = {
  JobsTab: JobListScreen,
  NearbyTab: NearbyScreen,
  MyJobsTab: ArtisanJobsScreen,
};
