import { getField } from './locators';
import { choosePhotos } from './photos';

/** Fills in the Report issue screen. A null `address` keeps the selected home or property. */
export async function fillReportForm(
  page,
  { title = 'Kitchen sink is leaking', photoCount = 1, address = '14 Ikorodu Road, Yaba' } = {},
) {
  await getField(page, 'Kind of repair').selectOption('plumbing');
  await getField(page, 'Title').fill(title);
  await getField(page, 'Description').fill('Water drips from the pipe under the sink all day.');
  await choosePhotos(page, { count: photoCount });
  await page.getByRole('button', { name: `Remove photo ${photoCount}` }).waitFor();
  if (address) {
    await getField(page, 'Address').fill(address);
  }
}
