import { expect, getButton, getField, uploadPhoto } from '../support';
import { getToast, test } from '../support/backOffice';
import { expectNoViolations } from './accessibility';
import { createUniqueName } from './builders';

async function openArtisan({ api, openBackOffice }, status) {
  const artisan = await api.createArtisan({
    name: createUniqueName('Musa'),
    isVerified: status === 'verified',
  });
  const page = await openBackOffice(`/verifications?status=${status}&search=${artisan.name}`);
  await getButton(page, `Review ${artisan.name}`).press('Enter');
  return { artisan, page };
}

async function getProfile(artisan) {
  return (await artisan.get('/me')).professional_profiles[0];
}

test('an admin views an ID and verifies the artisan', async ({ api, openBackOffice }) => {
  const { artisan, page } = await openArtisan({ api, openBackOffice }, 'pending');
  await expect(page.getByAltText('ID document 1')).not.toHaveJSProperty('naturalWidth', 0);
  await expectNoViolations(page);

  await getButton(page, 'Verify').click();
  await getButton(page, 'Verify professional').click();

  await expect(getToast(page)).toHaveText(`${artisan.name} is verified.`);
  expect(await getProfile(artisan)).toMatchObject({ verification: 'verified' });
});

test('an ID that was replaced during the review is not verified', async ({
  api,
  openBackOffice,
}) => {
  const { artisan, page } = await openArtisan({ api, openBackOffice }, 'pending');
  await getButton(page, 'Verify').click();
  const { trades, lat, lng } = await getProfile(artisan);
  const documentId = await uploadPhoto(artisan, 'id_document');
  await artisan.put('/me/professional-profiles/artisan', {
    trades,
    lat,
    lng,
    radius_km: 5,
    document_ids: [documentId],
  });

  await getButton(page, 'Verify professional').click();

  await expect(getToast(page)).toContainText('has changed since you opened it');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

for (const { status, action, confirmation } of [
  { status: 'pending', action: 'Reject', confirmation: 'Reject ID' },
  { status: 'verified', action: 'Revoke', confirmation: 'Revoke verification' },
]) {
  test(`${action} gives a ${status} artisan the reason`, async ({ api, openBackOffice }) => {
    const { artisan, page } = await openArtisan({ api, openBackOffice }, status);

    await getButton(page, action).click();
    await getField(page, 'Reason').fill('The ID has expired.');
    await getButton(page, confirmation).click();

    await expect(getToast(page)).toContainText(artisan.name);
    expect(await getProfile(artisan)).toMatchObject({
      verification: 'rejected',
      rejection_reason: 'The ID has expired.',
    });
  });
}

test('Escape closes one layer at a time and restores the focus', async ({
  api,
  openBackOffice,
}) => {
  const { artisan, page } = await openArtisan({ api, openBackOffice }, 'pending');
  await getButton(page, 'Reject').press('Enter');
  await expect(getField(page, 'Reason')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Reject')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(getButton(page, `Review ${artisan.name}`)).toBeFocused();
});
