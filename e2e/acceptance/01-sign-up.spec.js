import { createEmail, expect, getButton, getField, PASSWORD, test } from '../support';

test('a wrong code creates no account, and the right code creates it', async ({ api, openApp }) => {
  const email = createEmail();
  const canSignIn = async () =>
    (await api.send('POST', '/auth/login', { email, password: PASSWORD })).ok;
  const page = await openApp(null);
  await getButton(page, 'Create account').click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await page.getByRole('checkbox', { name: 'Tenant or homeowner' }).click();
  await getButton(page, 'Continue').click();
  await expect(getField(page, '6-digit code')).toBeVisible();
  const code = await api.readEmailCode(email);

  await getField(page, '6-digit code').fill(code === '000000' ? '111111' : '000000');
  await getButton(page, 'Verify email').click();

  await expect(page.getByRole('alert')).toContainText('code');
  expect(await canSignIn()).toBe(false);

  await getField(page, '6-digit code').fill(code);
  await getButton(page, 'Verify email').click();

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  expect(await canSignIn()).toBe(true);
});
