import { JobDetailScreen } from '../screens/jobs/JobDetailScreen';
import { buildProfessionalUser } from './buildUser';
import { renderScreen } from './renderScreen';

/** Renders `job` for the default user, or for its artisan when that is the viewer's side. */
export function renderJobDetail(job, responses) {
  return renderScreen(JobDetailScreen, {
    params: { jobId: job.id },
    user:
      job.viewer_side === 'professional'
        ? { ...buildProfessionalUser(), id: 'artisan-1' }
        : undefined,
    responses: { [`GET /jobs/${job.id}`]: job, ...responses },
  });
}
