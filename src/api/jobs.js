import { ESCROW_RESOURCES } from './escrows';
import { useApiMutation, useApiQuery, usePagedQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** Every resource that shows the state of a job. */
export const JOB_RESOURCES = ['jobs', 'approvals', 'home', 'properties'];

function getJobKey(jobId) {
  return ['jobs', 'detail', jobId];
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['JobDetail']>} */
export function useJob(jobId) {
  return useApiQuery({ queryKey: getJobKey(jobId), url: '/jobs/{id}', path: { id: jobId } });
}

/**
 * @param {import('./schema').operations['listJobs']['parameters']['query']} filters
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['JobSummary'][]>}
 */
export function useJobs(filters) {
  return usePagedQuery({ queryKey: ['jobs', 'list', filters], url: '/jobs', query: filters });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['JobSummary'][]>} */
export function useNearbyJobs(category) {
  return usePagedQuery({
    queryKey: ['jobs', 'nearby', { category }],
    url: '/jobs/nearby',
    query: { category },
  });
}

/** A command on the record `id` whose response is the whole job. The mutation takes its body. */
function useJobCommand(url, id, invalidates = JOB_RESOURCES) {
  return useApiMutation({
    request: (api, body) => api.post(url, { path: { id }, body }),
    getResultKey: job => getJobKey(job.id),
    invalidates,
  });
}

export function useCancelJob(jobId) {
  return useJobCommand('/jobs/{id}/cancel', jobId, [...JOB_RESOURCES, 'escrows']);
}

export function useMarkJobDone(jobId) {
  return useJobCommand('/jobs/{id}/mark-done', jobId);
}

export function useRequestRework(jobId) {
  return useJobCommand('/jobs/{id}/request-rework', jobId);
}

export function useConfirmJob(jobId) {
  return useJobCommand('/jobs/{id}/confirm', jobId, [...ESCROW_RESOURCES, 'properties', 'reports']);
}

export function useAskQuestion(jobId) {
  return useJobCommand('/jobs/{id}/questions', jobId);
}

export function useAnswerQuestion(questionId) {
  return useJobCommand('/questions/{id}/answer', questionId);
}

export function useProposeVisit(jobId) {
  return useJobCommand('/jobs/{id}/visits', jobId);
}

export function useAcceptVisit(visitId) {
  return useJobCommand('/visits/{id}/accept', visitId);
}

export function useCancelVisit(visitId) {
  return useJobCommand('/visits/{id}/cancel', visitId);
}

/** Adds a record to the job `jobId`. The mutation takes its body. */
function useAddToJob(url, jobId) {
  return useApiMutation({
    request: (api, body) => api.post(url, { path: { id: jobId }, body }),
    invalidates: JOB_RESOURCES,
  });
}

export function useCreateQuote(jobId) {
  return useAddToJob('/jobs/{id}/quotes', jobId);
}

export function useCreateChangeOrder(jobId) {
  return useAddToJob('/jobs/{id}/change-orders', jobId);
}

export function useRequestAdvance(jobId) {
  return useAddToJob('/jobs/{id}/advances', jobId);
}
