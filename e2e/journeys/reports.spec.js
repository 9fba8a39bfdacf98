import { readFile } from 'node:fs/promises';

import { expect, getButton, test, YABA } from '../support';

/** Opens `path` as a manager who has completed a ₦13,000 repair for an off-platform owner. */
async function openAfterRepair({ api, openApp }, path) {
  const manager = await api.createUser({ roles: ['manager'] });
  const property = await manager.post('/properties', {
    address: '5 Hughes Avenue, Yaba',
    offplatform_owner_name: 'Chief Okafor',
    ...YABA,
  });
  const { job } = await api.createCompletedJob({
    client: manager,
    job: { property_id: property.id },
  });
  const page = await openApp(manager, path);
  // The phone chooses the months, and an earlier test may have moved the server's clock.
  await page.clock.setSystemTime(job.created_at);
  await page.reload();
  return page;
}

async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await downloadEvent).path(), 'utf8');
}

test('a manager reads the spending report and exports it', async ({ api, openApp }) => {
  const page = await openAfterRepair({ api, openApp }, '/reports/portfolio');
  const chart = page.getByRole('img', { name: /^Bar chart.*₦13,000\.00/ });
  await expect(chart.locator('path')).toBeVisible();

  const content = await downloadFile(page, 'Export');

  expect(content).toContain('Property,"5 Hughes Avenue, Yaba",1,13000.00,0.00,0.00');
});

test('a manager shares a statement with photos for an off-platform owner', async ({
  api,
  openApp,
}) => {
  const page = await openAfterRepair({ api, openApp }, '/reports/owners');

  const content = await downloadFile(page, 'Share statement for Chief Okafor');

  expect(content).toMatch(/^%PDF-/);
  expect(content).toContain('/Subtype /Image');
});
