import { expect, getButton } from '../support';
import { ADMIN_LOGIN, submitSignIn, test } from '../support/backOffice';
import { expectNoViolations } from './accessibility';

test('a wrong password shows an error', async ({ openBackOffice }) => {
  const page = await openBackOffice('/', null);

  await submitSignIn(page, { ...ADMIN_LOGIN, password: 'wrong password' });

  await expect(page.getByRole('alert')).toHaveText('That email or password is not correct.');
  await expectNoViolations(page);
});

test('a session survives a reload until sign-out', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  await page.reload();
  await expectNoViolations(page);

  await getButton(page, 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('an expired session resumes on the same page after sign-in', async ({
  api,
  openBackOffice,
}) => {
  const page = await openBackOffice('/audit-log');
  await api.post('/dev/clock', { offset_seconds: 12 * 60 * 60 });

  await page.reload();
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await submitSignIn(page, ADMIN_LOGIN);

  await expect(page.getByRole('heading', { name: 'Audit log' })).toBeVisible();
});
