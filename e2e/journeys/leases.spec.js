import { expect, getButton, getField, getText, test } from '../support';
import { createTenancy } from '../support/portfolioBuilders';

test.use({ timezoneId: 'America/Chicago' });

test('a landlord in Chicago lets a new unit from 1 November', async ({ api, openApp }) => {
  const landlord = await api.createUser({ roles: ['landlord'] });
  const page = await openApp(landlord, '/tabs/portfolio');
  expect(await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone)).toBe(
    'America/Chicago',
  );
  await getButton(page, 'Add property').click();
  await getField(page, 'Address').fill('14 Ikorodu Road, Yaba');
  await getButton(page, 'Move the pin').waitFor();
  await getButton(page, 'Save property').click();
  await getButton(page, 'Add a unit').click();
  await getField(page, 'Unit name').fill('Flat 1');
  await getButton(page, 'Add unit').click();
  await getText(page, 'Vacant').click();
  await getButton(page, 'Add a tenant').click();
  await getField(page, "Tenant's email").fill('amina@example.com');
  await getField(page, 'Rent').fill('₦1,200,000');

  await getButton(page, 'First day').click();
  await getField(page, 'Choose a date').fill('2027-11-01');
  await getButton(page, 'OK').click();
  await getButton(page, 'Save lease').click();

  await expect(getText(page, 'First day1 Nov 2027Last day31 Oct 2028Landlord')).toBeVisible();
  // The preview's URL of a lease is also its API path.
  const { lease } = await landlord.get(new URL(page.url()).pathname);
  expect(lease.start_date).toBe('2027-11-01');
});

test('a recorded part payment gives the tenant a receipt and the balance', async ({
  api,
  openApp,
}) => {
  const { landlord, tenant, lease } = await createTenancy(api);
  const landlordPage = await openApp(landlord, `/leases/${lease.id}`);
  await getButton(landlordPage, 'Record rent').click();
  await getField(landlordPage, 'Amount received').fill('900,000');
  await getButton(landlordPage, 'Save payment').click();
  await expect(getText(landlordPage, '₦300,000.00')).toBeVisible();

  const tenantPage = await openApp(tenant);
  await getText(tenantPage, '₦300,000.00 rent due').last().click();
  const download = tenantPage.waitForEvent('download');
  await getButton(tenantPage, 'Receipt').click();

  expect((await download).suggestedFilename()).toMatch(/^RENT-\d+\.pdf$/);
});
