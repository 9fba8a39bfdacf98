import { choosePhotos, expect, getButton, getField, getText, test } from '../support';

async function sendText(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

test('a client and an artisan chat live, with text and a photo', async ({ api, openApp }) => {
  const { client, artisan, escrow } = await api.createFundedJob();
  const clientPage = await openApp(client, `/threads/${escrow.id}`);
  const artisanPage = await openApp(artisan, '/tabs/messages');
  await expect(getText(artisanPage, 'No messages yet')).toBeVisible();

  await sendText(clientPage, 'When can you come?');
  await artisanPage.getByRole('button', { name: 'When can you come? · 1 unread' }).click();
  await choosePhotos(artisanPage);
  await expect(getText(artisanPage, 'Photo ready to send')).toBeVisible();
  await sendText(artisanPage, 'By 2 pm, with this part.');

  await expect(getText(clientPage, 'By 2 pm, with this part.')).toBeVisible();
  await expect(getButton(clientPage, 'Open photo')).toBeVisible();
  await expect.poll(() => client.get('/me/unread-counts')).toMatchObject({ message_count: 0 });
});

test('messages sent by both sides during a loss of signal each arrive once', async ({
  api,
  openApp,
}) => {
  const { client, artisan, escrow } = await api.createFundedJob();
  const clientPage = await openApp(client, `/threads/${escrow.id}`);
  const artisanPage = await openApp(artisan, `/threads/${escrow.id}`);
  await expect(getText(clientPage, 'Say hello')).toBeVisible();
  await clientPage.context().setOffline(true);

  await sendText(clientPage, 'The gate is open.');
  await sendText(artisanPage, 'I am at the junction.');
  await expect(getText(clientPage, 'Waiting to send')).toBeVisible();
  await clientPage.context().setOffline(false);

  for (const page of [artisanPage, clientPage]) {
    await expect(getText(page, 'I am at the junction.')).toHaveCount(1);
    await expect(getText(page, 'The gate is open.')).toHaveCount(1);
  }
});

test('a phone is signed out as soon as its session is revoked', async ({ api, openApp }) => {
  const client = await api.createUser({ roles: ['client'] });
  const page = await openApp(client, '/tabs/messages');
  await expect(getText(page, 'No chats yet')).toBeVisible();

  await client.post('/auth/logout');

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
