import { createLease, createProperty, createUnit } from '../../support/portfolioBuilders';

// Both are far from the sample data in Lagos, so no scenario changes another one's feed.
const IBADAN = { lat: 7.4352, lng: 3.9143 };
const KANO = { lat: 12.0022, lng: 8.592 };

async function buildJobOptions(api) {
  return {
    artisan: await api.createArtisan(IBADAN),
    job: { address: '8 Awolowo Avenue, Bodija, Ibadan', ...IBADAN },
  };
}

async function createPendingPayment({ api }) {
  const { client, quote } = await api.createQuotedJob(await buildJobOptions(api));
  await api.put('/dev/gateway', { mode: 'hang' });
  const escrow = await client.post(`/quotes/${quote.id}/accept`);
  await api.put('/dev/gateway', { mode: 'succeed' });
  return { client, escrow };
}

async function createOpenQuestion({ api }) {
  const { client, artisan, job } = await api.createQuotedJob(await buildJobOptions(api));
  const question = { text: 'Does it leak when the tap is off?' };
  return { client, job: await artisan.post(`/jobs/${job.id}/questions`, question) };
}

async function createResolvedDispute({ api, getValue }) {
  const { client, escrow } = await api.createFundedJob(await buildJobOptions(api));
  const dispute = await client.post(`/escrows/${escrow.id}/disputes`, {
    reason: 'The trap was replaced, but the sink still leaks.',
  });
  const admin = await getValue('admin');
  await admin.post(`/admin/disputes/${dispute.id}/resolve`, {
    resolution_kobo_to_client: 800_000,
    note: 'The parts were fitted, but the photos show that the leak was not fixed.',
  });
  return { client, dispute };
}

async function createRejectedArtisan({ api, getValue }) {
  const artisan = await api.createArtisan({ ...KANO, isVerified: false });
  const admin = await getValue('admin');
  await admin.post(`/admin/professionals/${artisan.id}/artisan/reject`, {
    reason: 'The photo is too blurred to read your name.',
  });
  return artisan;
}

async function createInvitedTenant({ api }) {
  const landlord = await api.createUser({ roles: ['landlord'], name: 'Chinedu Okafor' });
  const tenant = await api.createUser();
  const unit = await createUnit(landlord, await createProperty(landlord));
  await createLease(landlord, unit, { invite_email: tenant.email });
  return tenant;
}

/** Accounts and states that the sample data does not have. */
export const SCENARIOS = {
  unnamedUser: ({ api }) => api.signUp({ roles: ['artisan'] }),
  newClient: ({ api }) => api.createUser(),
  newLandlord: ({ api }) => api.createUser({ roles: ['landlord'] }),
  newManager: ({ api }) => api.createUser({ roles: ['manager'] }),
  newArtisan: ({ api }) => api.createArtisan(KANO),
  newSupplier: ({ api }) => api.createSupplier(KANO),
  artisanWithoutProfile: ({ api }) => api.createUser({ roles: ['artisan'] }),
  userWithAllRoles: ({ api }) =>
    api.createUser({ roles: ['client', 'landlord', 'manager', 'artisan', 'supplier'] }),
  rejectedArtisan: createRejectedArtisan,
  invitedTenant: createInvitedTenant,
  openQuestion: createOpenQuestion,
  pendingPayment: createPendingPayment,
  funded: async ({ api }) => api.createFundedJob(await buildJobOptions(api)),
  completed: async ({ api }) => api.createCompletedJob(await buildJobOptions(api)),
  resolved: createResolvedDispute,
};
