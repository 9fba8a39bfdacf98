import { createEmail, expect, getButton, getText, test } from '../support';
import { chooseSpreadsheet } from '../support/spreadsheets';

test('a manager imports a rent roll, placing a pin for an unknown address', async ({
  api,
  openApp,
}) => {
  const manager = await api.createUser({ roles: ['manager'] });
  const nextYear = new Date(manager.created_at).getFullYear() + 1;
  const page = await openApp(manager, '/imports/portfolio');

  await chooseSpreadsheet(page, [
    'Rent roll',
    'ADDRESS;Landlord;Flat;Email;Annual rent;Start;Expiry',
    `7 Unity Close, Lagos;Adébáyọ̀;Flat 1;${createEmail()};₦1,200,000;01/02/${nextYear};31 Dec ${nextYear}`,
    '7 Unity Close, Lagos;Adébáyọ̀;Flat 2',
  ]);
  await getButton(page, 'Place the next pin').click();
  await getButton(page, 'Map').click();
  await getButton(page, 'Use this spot').click();
  await getButton(page, 'Import').click();
  await expect(getText(page, 'We will email an invitation to 1 tenant.')).toBeVisible();
  await getButton(page, 'Import and invite').click();

  await expect(getText(page, 'Import complete')).toBeVisible();
  expect((await manager.get('/properties')).items).toMatchObject([
    { address: '7 Unity Close, Lagos', owner_name: 'Adébáyọ̀', unit_count: 2 },
  ]);
});
