import { randomUUID } from 'node:crypto';

import { expect, getButton, getField, getText, test, uploadPhoto } from '../support';
import { createTenancy } from '../support/portfolioBuilders';

async function createManagedTenancy(api) {
  const tenancy = await createTenancy(api);
  const manager = await api.createUser({ roles: ['manager'], name: 'Funke Adeyemi' });
  const invitation = await tenancy.landlord.post('/manager-invitations', {
    email: manager.email,
    property_ids: [tenancy.property.id],
  });
  await manager.post(`/invitations/${invitation.id}/accept`);
  return { ...tenancy, manager };
}

test("a hired manager approves, pays for and confirms a tenant's issue", async ({
  api,
  openApp,
}) => {
  const { tenant, manager, property, unit } = await createManagedTenancy(api);
  const artisan = await api.createArtisan();
  const job = await api.createJob(tenant, { property_id: property.id, unit_id: unit.id });
  const page = await openApp(manager);

  await getButton(page, 'Approve').click();
  await getButton(page, 'Approve issue').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await api.createQuote(artisan, job);
  await page.goto(`/jobs/${job.id}`);
  await getButton(page, 'Accept and pay').click();
  await getButton(page, 'Pay into escrow').click();
  await expect(getText(page, 'Payment received')).toBeVisible();

  await artisan.post(`/jobs/${job.id}/progress-updates`, {
    id: randomUUID(),
    photo_id: await uploadPhoto(artisan),
  });
  await artisan.post(`/jobs/${job.id}/mark-done`);
  expect((await tenant.send('POST', `/jobs/${job.id}/confirm`)).status).toBe(403);
  await page.goto(`/jobs/${job.id}`);
  await getButton(page, 'Confirm completion').click();
  await getButton(page, 'Release payment').click();

  await expect(getField(page, 'Review (optional)')).toBeVisible();
  expect((await artisan.get('/wallet')).balance_kobo).toBe(1_300_000);
});

test("ending management empties the manager's open portfolio", async ({ api, openApp }) => {
  const { landlord, manager, property } = await createManagedTenancy(api);
  const managerPage = await openApp(manager, '/tabs/portfolio');
  await expect(getText(managerPage, property.address)).toBeVisible();
  const landlordPage = await openApp(landlord, '/team');

  await getText(landlordPage, manager.name).click();
  await getButton(landlordPage, 'End management').click();
  await getButton(landlordPage, 'Remove access').click();

  await expect(getText(managerPage, 'No properties yet')).toBeVisible();
});
