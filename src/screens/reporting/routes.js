import { DraftsScreen } from './DraftsScreen';
import { ProgressUpdateScreen } from './ProgressUpdateScreen';
import { ReportIssueScreen } from './ReportIssueScreen';

export const stackRoutes = [
  {
    name: 'ReportIssue',
    component: ReportIssueScreen,
    title: 'Report issue',
    path: 'report-issue',
  },
  {
    name: 'ProgressUpdate',
    component: ProgressUpdateScreen,
    title: 'Progress update',
    path: 'jobs/:jobId/progress',
  },
  { name: 'Drafts', component: DraftsScreen, title: 'Drafts', path: 'drafts' },
];
