import { expect, getButton, getField, getText, test } from '../support';
import { createProperty } from '../support/portfolioBuilders';

test('a member assigned property A does not see property B in the portfolio', async ({
  api,
  openApp,
}) => {
  const manager = await api.createUser({ roles: ['manager'], name: 'Funke Adeyemi' });
  const member = await api.createUser();
  await manager.post('/orgs', { name: 'Mainland Estates' });
  for (const name of ['Property A', 'Property B']) {
    await createProperty(manager, { name, offplatform_owner_name: 'Chief Okafor' });
  }
  const managerPage = await openApp(manager, '/team');
  await getButton(managerPage, 'Invite a member').click();
  await getField(managerPage, 'Their email').fill(member.email);
  await getButton(managerPage, 'Properties').click();
  await managerPage.getByRole('checkbox', { name: 'Property A' }).click();
  await getButton(managerPage, 'Done').click();
  await getButton(managerPage, 'Send invitation').click();
  await expect(getText(managerPage, 'Waiting for an answer')).toBeVisible();
  const memberPage = await openApp(member);
  await getButton(memberPage, 'Accept').click();

  await memberPage.getByRole('tab', { name: 'Portfolio' }).click();

  await expect(getText(memberPage, 'Property A')).toBeVisible();
  await expect(getText(memberPage, 'Property B')).toHaveCount(0);
});
