import { randomUUID } from 'node:crypto';

import { uploadPhoto } from '../support';

const SEVEN_DAYS_SECONDS = 7 * 24 * 60 * 60;

export function createUniqueName(prefix) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

export function createFundedJob(api) {
  return api.createFundedJob({ job: { title: createUniqueName('Leaking sink') } });
}

export async function createRequestedAdvance(api) {
  const fixture = await createFundedJob(api);
  const advance = await fixture.artisan.post(`/jobs/${fixture.job.id}/advances`, {
    amount_kobo: 300_000,
  });
  return { ...fixture, advance };
}

export async function createDisputedJob(api) {
  const fixture = await createFundedJob(api);
  await fixture.client.post(`/threads/${fixture.escrow.id}/messages`, {
    id: randomUUID(),
    body: 'Please come back and look at it.',
  });
  await fixture.client.post(`/escrows/${fixture.escrow.id}/disputes`, {
    reason: 'The sink still leaks.',
    evidence_ids: [await uploadPhoto(fixture.client)],
  });
  return fixture;
}

export async function createUnconfirmedJob(api) {
  const fixture = await createFundedJob(api);
  const jobPath = `/jobs/${fixture.job.id}`;
  const photoId = await uploadPhoto(fixture.artisan);
  await fixture.artisan.post(`${jobPath}/progress-updates`, {
    id: randomUUID(),
    photo_id: photoId,
  });
  await fixture.artisan.post(`${jobPath}/mark-done`);
  await api.post('/dev/clock', { offset_seconds: SEVEN_DAYS_SECONDS });
  return fixture;
}

export async function getBalanceKobo(account) {
  return (await account.get('/wallet')).balance_kobo;
}
