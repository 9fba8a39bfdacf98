import { expect, getButton, getText, test } from '../support';
import { createTenancy } from '../support/portfolioBuilders';
import { fillReportForm } from '../support/reportForm';

test("a tenant's issue awaits the owner's approval, and artisans cannot see it", async ({
  api,
  openApp,
}) => {
  const { tenant } = await createTenancy(api);
  const artisan = await api.createArtisan();
  const openJob = await api.createJob(await api.createUser(), { title: "Homeowner's burst pipe" });
  const tenantPage = await openApp(tenant);

  await getButton(tenantPage, 'Report an issue here').click();
  await fillReportForm(tenantPage, { title: "Tenant's blocked drain", address: null });
  await getButton(tenantPage, 'Send report').click();

  await expect(getText(tenantPage, 'Awaiting approval')).toBeVisible();
  const [job] = (await tenant.get('/jobs')).items;
  expect(job.status).toBe('awaiting_owner_approval');

  const artisanPage = await openApp(artisan);
  await expect(getText(artisanPage, openJob.title)).toBeVisible();
  await expect(getText(artisanPage, job.title)).toHaveCount(0);
  expect((await artisan.send('GET', `/jobs/${job.id}`)).status).toBe(404);
});
