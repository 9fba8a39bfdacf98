import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { addToDate, toPlainDate } from '../../src/utils/dates';
import { YABA } from './accountBuilders';
import { uploadPhoto } from './photos';

// ₦10,000 of labour and ₦3,000 of materials.
const QUOTE_ITEMS = [
  { desc: 'Replace the sink trap', type: 'labour', qty: 2, unit_kobo: 500_000 },
  { desc: 'PVC trap and seals', type: 'material', qty: 1, unit_kobo: 300_000 },
];

async function createJob(client, overrides = {}) {
  return client.post('/jobs', {
    id: randomUUID(),
    category: 'plumbing',
    title: 'Kitchen sink is leaking',
    description: 'Water drips from the pipe under the sink whenever the tap runs.',
    urgency: 'normal',
    photo_ids: [await uploadPhoto(client)],
    ...(!overrides.property_id && { address: '14 Herbert Macaulay Way, Yaba', ...YABA }),
    ...overrides,
  });
}

function createQuote(artisan, job, overrides) {
  return artisan.post(`/jobs/${job.id}/quotes`, {
    id: randomUUID(),
    items: QUOTE_ITEMS,
    days: 2,
    // Counted from the job's date, because an earlier test may have moved the server's clock.
    valid_until: addToDate(toPlainDate(job.created_at), { days: 7 }),
    ...overrides,
  });
}

/** Waits until the fake gateway has paid the checkout of `escrow`, and returns the escrow. */
async function waitForPayment(payer, escrow) {
  const getEscrow = () => payer.get(`/escrows/${escrow.id}`);
  await expect.poll(async () => (await getEscrow()).checkout.status).toBe('paid');
  return getEscrow();
}

async function payQuote(payer, quote) {
  return waitForPayment(payer, await payer.post(`/quotes/${quote.id}/accept`));
}

/** Posts the progress update that starts the work, then asks the client to confirm. */
async function markJobDone(artisan, job) {
  await artisan.post(`/jobs/${job.id}/progress-updates`, {
    id: randomUUID(),
    photo_id: await uploadPhoto(artisan),
  });
  return artisan.post(`/jobs/${job.id}/mark-done`);
}

export function createJobBuilders({ createUser, createArtisan }) {
  /** `options` may hold an existing `client` or `artisan`, and overrides for the `job` and `quote`. */
  async function createQuotedJob(options = {}) {
    const [client, artisan] = await Promise.all([
      options.client ?? createUser(),
      options.artisan ?? createArtisan(),
    ]);
    const job = await createJob(client, options.job);
    const quote = await createQuote(artisan, job, options.quote);
    return { client, artisan, job, quote };
  }

  async function createFundedJob(options) {
    const { client, artisan, job, quote } = await createQuotedJob(options);
    const escrow = await payQuote(client, quote);
    return { client, artisan, quote, escrow, job: await client.get(`/jobs/${job.id}`) };
  }

  async function createCompletedJob(options) {
    const fixture = await createFundedJob(options);
    await markJobDone(fixture.artisan, fixture.job);
    return { ...fixture, job: await fixture.client.post(`/jobs/${fixture.job.id}/confirm`) };
  }

  return {
    createJob,
    createQuote,
    waitForPayment,
    payQuote,
    markJobDone,
    createQuotedJob,
    createFundedJob,
    createCompletedJob,
  };
}
