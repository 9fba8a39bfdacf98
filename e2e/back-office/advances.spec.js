import { expect, getButton, getField } from '../support';
import { approveAdvance, getRow, getToast, searchPage, test } from '../support/backOffice';
import { expectNoViolations } from './accessibility';
import { createRequestedAdvance } from './builders';

test('an approved advance appears in the audit log', async ({ api, openBackOffice }) => {
  const { job } = await createRequestedAdvance(api);
  const page = await openBackOffice();

  await approveAdvance(page, job.title);

  await searchPage(page, 'Audit log', job.id);
  await expect(getRow(page, 'Approve advance')).toContainText('₦3,000.00');
  await expectNoViolations(page);
});

test('an advance that another admin has decided leaves the queue with a message', async ({
  api,
  openBackOffice,
}) => {
  const { job, advance } = await createRequestedAdvance(api);
  const page = await openBackOffice(`/advances?search=${job.title}`);
  await getButton(page, 'Approve').click();
  await (await api.signInAdmin()).post(`/admin/advances/${advance.id}/approve`);

  await getButton(page, 'Pay ₦3,000.00').click();

  await expect(getToast(page)).toContainText('already been decided');
  await expect(getRow(page, job.title)).toHaveCount(0);
});

test('a decision that fails to send keeps its reason for a retry', async ({
  api,
  openBackOffice,
}) => {
  const { job } = await createRequestedAdvance(api);
  const page = await openBackOffice(`/advances?search=${job.title}`);
  await page.route('**/reject', route => route.abort(), { times: 1 });
  await getButton(page, 'Reject').click();
  await getField(page, 'Reason').fill('Start the work first.');
  await getButton(page, 'Reject advance').click();
  await expect(page.getByRole('alert')).toContainText('We could not reach Ulofix');

  await getButton(page, 'Reject advance').click();

  await expect(getToast(page)).toHaveText('Advance rejected.');
});
