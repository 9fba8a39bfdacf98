import { fillReportForm } from '../../support/reportForm';
import { fillField } from './steps';

async function fillReport(page) {
  await fillReportForm(page, { photoCount: 2 });
  // The address is looked up once typing pauses.
  await page.waitForFunction('hasHeldRequest()');
}

// prettier-ignore
export const JOB_SCREENS = [
  { name: 'ReportIssue', user: 'client', url: '/report-issue' },
  { name: 'ReportIssue-complete', user: 'client', url: '/report-issue', steps: [fillReport] },
  { name: 'ReportIssue-errors', user: 'client', url: '/report-issue', steps: ['Send report'] },
  { name: 'ReportIssue-tenant', user: 'tenant', url: '/report-issue' },
  { name: 'ReportIssue-property', user: 'landlord', url: '/report-issue', steps: ['One of my properties'] },
  { name: 'Drafts', user: 'client', url: '/report-issue', steps: [fillReport, 'Back', /^1 draft/] },
  { name: 'Drafts-quote', user: 'artisan', url: '/jobs/{openJob.id}/new-quote', steps: [fillField('Days to finish', '3'), 'Back', 'Account', 'Drafts'] },
  { name: 'Drafts-none', user: 'newClient', url: '/drafts' },

  { name: 'JobsTab', user: 'client', url: '/tabs/jobs', newUser: 'newClient' },
  { name: 'JobList', user: 'landlord', url: '/jobs?propertyId={property.id}' },
  { name: 'NearbyTab', user: 'artisan', url: '/tabs/nearby', newUser: 'newArtisan' },
  { name: 'NearbyTab-unverified', user: 'unverified', url: '/tabs/nearby', newUser: 'artisanWithoutProfile' },
  { name: 'MyJobsTab', user: 'artisan', url: '/tabs/my-jobs', newUser: 'newArtisan' },

  { name: 'JobDetail-open', user: 'tenant', url: '/jobs/{openJob.id}' },
  { name: 'JobDetail-one-quote', user: 'openQuestion.client', url: '/jobs/{openQuestion.job.id}' },
  { name: 'JobDetail-quotes', user: 'client', url: '/jobs/{quotedJob.id}' },
  { name: 'JobDetail-accept', user: 'client', url: '/jobs/{quotedJob.id}', steps: [/^Accept quote/] },
  { name: 'JobDetail-photo', user: 'client', url: '/jobs/{quotedJob.id}', steps: [/^View photo/] },
  { name: 'JobDetail-funded', user: 'funded.client', url: '/jobs/{funded.job.id}' },
  { name: 'JobDetail-supplier-order', user: 'client', url: '/jobs/{acceptedJob.id}' },
  { name: 'JobDetail-started', user: 'client', url: '/jobs/{startedJob.id}' },
  { name: 'JobDetail-done', user: 'client', url: '/jobs/{doneJob.id}' },
  { name: 'JobDetail-release', user: 'client', url: '/jobs/{doneJob.id}', steps: ['Confirm completion'] },
  { name: 'JobDetail-rework', user: 'client', url: '/jobs/{doneJob.id}', steps: ['Request rework'] },
  { name: 'JobDetail-disputed', user: 'client', url: '/jobs/{disputedJob.id}' },
  { name: 'JobDetail-rated', user: 'client', url: '/jobs/{ratedJob.id}' },
  { name: 'JobDetail-artisan-open', user: 'artisan', url: '/jobs/{openJob.id}' },
  { name: 'JobDetail-artisan-question', user: 'artisan', url: '/jobs/{openJob.id}', steps: ['Ask a question'] },
  { name: 'JobDetail-artisan-quoted', user: 'artisan', url: '/jobs/{quotedJob.id}' },
  { name: 'JobDetail-artisan-funded', user: 'funded.artisan', url: '/jobs/{funded.job.id}' },
  { name: 'JobDetail-artisan-started', user: 'artisan', url: '/jobs/{startedJob.id}' },

  { name: 'QuoteEditor', user: 'artisan', url: '/jobs/{quotedJob.id}/new-quote' },
  { name: 'QuoteEditor-supplier', user: 'artisan', url: '/jobs/{openJob.id}/new-quote', steps: [/^Attach a supplier/] },
  { name: 'QuoteDetail', user: 'client', url: '/jobs/{quotedJob.id}/quotes/{quotedJob.quotes.0.id}' },
  { name: 'ChangeOrderEditor', user: 'artisan', url: '/jobs/{acceptedJob.id}/new-change-order' },
  { name: 'ChangeOrderDetail', user: 'client', url: '/jobs/{startedJob.id}/change-orders/{startedJob.change_orders.0.id}' },
  { name: 'AnswerQuestion', user: 'openQuestion.client', url: '/jobs/{openQuestion.job.id}/questions/{openQuestion.job.questions.0.id}' },
  { name: 'VisitProposal', user: 'client', url: '/jobs/{acceptedJob.id}/new-visit' },
  { name: 'ProgressUpdate', user: 'funded.artisan', url: '/jobs/{funded.job.id}/progress' },
  { name: 'AdvanceRequest', user: 'funded.artisan', url: '/jobs/{funded.job.id}/advance' },
  { name: 'AdvanceRequest-pending', user: 'artisan', url: '/jobs/{acceptedJob.id}/advance' },
];
