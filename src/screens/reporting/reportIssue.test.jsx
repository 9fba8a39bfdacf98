import { screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildMedia,
  buildPage,
  fillField,
  pressButton,
  pressControl,
} from '../../testing';
import { FAKE_POSITION } from '../../testing/createFakePlatform';
import { ADDRESS, DESCRIPTION, fillReport, renderReportIssue } from '../../testing/reportIssue';

async function sendReport(server) {
  await pressButton('Send report');
  await screen.findByText('Your report was sent.');
  return server.getRequests('POST /jobs')[0].body;
}

test('sends the report and opens its job', async () => {
  const { server, getCurrentRoute } = await renderReportIssue();
  await fillReport();
  await pressButton('Use my location');

  const body = await sendReport(server);

  expect(body).toEqual({
    id: expect.any(String),
    category: 'plumbing',
    title: 'Leaking sink',
    description: DESCRIPTION,
    photo_ids: ['media-1'],
    urgency: 'normal',
    address: ADDRESS,
    ...FAKE_POSITION,
  });
  expect(getCurrentRoute()).toEqual({ name: 'JobDetail', params: { jobId: body.id } });
});

test('says that an unsent report is kept when the user leaves', async () => {
  await renderReportIssue();
  await fillField('Title', 'Leaking sink');

  await pressButton('Back');

  expect(await screen.findByText('Saved in Drafts. It has not been sent.')).toBeOnTheScreen();
});

test('names every missing field at once', async () => {
  await renderReportIssue({ params: {} });

  await pressButton('Send report');

  expect((await screen.findAllByRole('alert')).map(alert => alert.props.children)).toEqual([
    'Choose the kind of repair.',
    'Give the issue a short title.',
    'Describe the problem in at least 20 characters.',
    'Add at least one photo.',
    'Enter the address.',
  ]);
});

test('restores the text and photos of an unfinished report after a restart', async () => {
  const { platform } = await renderReportIssue();
  await fillReport({ photoCount: 2 });
  await screen.unmountAsync();

  await renderReportIssue({ platform, params: {} });

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
  expect(screen.getByRole('button', { name: 'Remove photo 2' })).toBeOnTheScreen();
});

test('does not resume an unfinished report in a form opened for another property', async () => {
  const { platform } = await renderReportIssue({ params: { propertyId: 'property-1' } });
  await fillField('Title', 'Broken gate');
  await screen.unmountAsync();

  await renderReportIssue({ platform, params: { propertyId: 'property-2' } });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('empties the form when the user starts again', async () => {
  const { platform } = await renderReportIssue();
  await fillField('Title', 'Broken gate');
  await screen.unmountAsync();
  await renderReportIssue({ platform });

  await pressButton('Start again');
  await pressButton('Yes, discard');

  await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue(''));
});

test('retries a failed photo on its own', async () => {
  const { server } = await renderReportIssue();
  await fillReport();
  server.setResponse('POST /media', buildErrorResponse(503));
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Retry photo 2' });
  server.setResponse('POST /media', buildMedia('retried'));

  await pressButton('Retry photo 2');

  expect(server.getRequests('POST /media')).toHaveLength(3);
  expect((await sendReport(server)).photo_ids).toEqual(['media-1', 'retried']);
});

test('offers the gallery when camera access is denied', async () => {
  const { platform } = await renderReportIssue();
  platform.imagePicker.takePhoto.mockResolvedValue({ status: 'denied' });

  await pressButton('Take photo');
  await pressButton('Use gallery');

  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

test('stays on the form when the server cannot place the address', async () => {
  const fields = { address: 'Pick the spot on the map.' };
  const { getCurrentRoute } = await renderReportIssue({
    responses: { 'POST /jobs': buildErrorResponse(400, { fields }) },
  });
  await fillReport();

  await pressButton('Send report');

  expect(await screen.findByText(fields.address)).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('ScreenUnderTest');
});

test("reports a tenant's issue on their unit by default", async () => {
  const lease = {
    id: 'lease-1',
    property_id: 'property-1',
    unit_id: 'unit-1',
    allowed_actions: ['report_issue'],
  };
  const { server } = await renderReportIssue({ responses: { 'GET /leases': buildPage([lease]) } });
  await screen.findByRole('radio', { name: /My home/, checked: true });
  await fillReport({ address: null });

  expect(await sendReport(server)).toMatchObject({ property_id: 'property-1', unit_id: 'unit-1' });
});

test('lets a landlord pick a property and one of its units', async () => {
  const { server } = await renderReportIssue({
    responses: {
      'GET /properties': buildPage([{ id: 'property-1', name: 'Palm Court', unit_count: 1 }]),
      'GET /properties/property-1/units': buildPage([{ id: 'unit-1', label: 'Flat 2' }]),
    },
  });
  await fillReport({ address: null });

  await pressControl('radio', /One of my properties/);
  await pressButton(/Palm Court/);
  await pressButton(/Flat 2/);

  expect(await sendReport(server)).toMatchObject({ property_id: 'property-1', unit_id: 'unit-1' });
});

test('invites the artisan that the route names', async () => {
  const { server } = await renderReportIssue({
    params: { category: 'plumbing', invitedArtisan: { id: 'artisan-1', name: 'Emeka Obi' } },
  });
  await fillReport();

  expect(await sendReport(server)).toMatchObject({ invited_artisan_id: 'artisan-1' });
});
