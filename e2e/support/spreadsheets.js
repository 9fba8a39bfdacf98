import { getButton } from './locators';

/** Presses the import screen's button and selects a CSV file of `lines`. */
export async function chooseSpreadsheet(page, lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  const file = {
    name: 'rent-roll.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  };
  await (await fileChooser).setFiles(file);
}
