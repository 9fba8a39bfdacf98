import { choosePhotos, expect, getButton, getText, test } from '../support';
import { fillQuoteForm } from '../support/quoteForm';
import { fillReportForm } from '../support/reportForm';

const TITLE = 'Shower drain is blocked';

async function pressButtons(page, ...labels) {
  for (const label of labels) {
    await getButton(page, label).click();
  }
}

// Neither phone reloads, so each step also shows that the other side's change arrived by socket.
test("a new job ends with ₦13,000.00 in the artisan's wallet and the rating screen open", async ({
  api,
  openApp,
}) => {
  const clientPage = await openApp(await api.createUser());
  await pressButtons(clientPage, 'Report issue');
  await fillReportForm(clientPage, { title: TITLE });
  await pressButtons(clientPage, 'Send report');
  await expect(getText(clientPage, 'Waiting for quotes')).toBeVisible();

  const artisanPage = await openApp(await api.createArtisan());
  await getText(artisanPage, TITLE).click();
  await pressButtons(artisanPage, 'Write a quote');
  await fillQuoteForm(artisanPage);
  await pressButtons(artisanPage, 'Send quote');

  await pressButtons(clientPage, 'Accept and pay', 'Pay into escrow', 'View job');

  await pressButtons(artisanPage, 'Post progress');
  await choosePhotos(artisanPage);
  await getButton(artisanPage, 'Remove photo 1').waitFor();
  await pressButtons(artisanPage, 'Post update', 'Yes, post update');
  await pressButtons(artisanPage, 'Mark as done', 'Yes, it is done');

  await pressButtons(clientPage, 'Confirm completion', 'Release payment');
  await expect(getText(clientPage, 'How did it go with Tunde Bakare?')).toBeVisible();

  await pressButtons(artisanPage, 'Back');
  await artisanPage.getByRole('tab', { name: 'Wallet' }).click();
  await expect(getText(artisanPage, /^Available balance₦13,000\.00$/)).toBeVisible();
});
