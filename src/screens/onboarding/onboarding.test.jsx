import { screen, waitFor } from '@testing-library/react-native';

import { AppText } from '../../components';
import {
  buildProfessionalProfile,
  buildProfessionalUser,
  buildUser,
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../testing';
import { FAKE_POSITION } from '../../testing/createFakePlatform';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { ServiceAreaScreen } from './ServiceAreaScreen';
import { VerificationGate } from './VerificationGate';
import { VerificationScreen } from './VerificationScreen';

const SAVE_ARTISAN = 'PUT /me/professional-profiles/artisan';
const SAVE_SUPPLIER = 'PUT /me/professional-profiles/supplier';
const responses = {
  [SAVE_ARTISAN]: buildProfessionalProfile({ verification: 'pending' }),
  [SAVE_SUPPLIER]: buildProfessionalProfile({ verification: 'pending', kind: 'supplier' }),
};
const rejectedUser = buildProfessionalUser({
  verification: 'rejected',
  rejection_reason: 'The photo is blurred.',
});

async function completeFirstStep(role) {
  const onFinish = jest.fn();
  const user = buildUser({ name: '', phone: '', roles: [role] });
  const view = await renderScreen(() => <ProfileSetupScreen onFinish={onFinish} />, {
    user,
    responses: { ...responses, 'PATCH /me': ({ body }) => ({ ...user, ...body }) },
  });
  await fillField('Full name', 'Ada Obi');
  await fillField('Phone number', '0803 123 4567');
  await pressButton('Continue');
  return { ...view, onFinish };
}

async function submitIdPhoto() {
  await pressButton('Take photo');
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  await pressButton('Send for verification');
}

function renderArtisanScreen(Component, user) {
  return renderScreen(Component, { user, params: { kind: 'artisan' }, responses });
}

function GatedFeed() {
  return (
    <VerificationGate kind="artisan">
      <AppText>Feed</AppText>
    </VerificationGate>
  );
}

test("a client's setup ends after the name and phone", async () => {
  const { onFinish } = await completeFirstStep('client');

  await waitFor(() => expect(onFinish).toHaveBeenCalled());
});

test("an artisan's setup sends trades, location, radius and ID", async () => {
  const { server, onFinish } = await completeFirstStep('artisan');

  await pressControl('checkbox', 'Tiling');
  await pressButton('Use my location');
  await submitIdPhoto();

  await waitFor(() => expect(onFinish).toHaveBeenCalled());
  expect(server.getRequests(SAVE_ARTISAN)[0].body).toEqual({
    trades: ['tiling'],
    ...FAKE_POSITION,
    radius_km: 10,
    document_ids: ['media-1'],
  });
});

test("a supplier's setup sends a business name in place of trades", async () => {
  const { server, onFinish } = await completeFirstStep('supplier');

  await fillField('Business name', 'Obi Stores');
  await pressButton('Use my location');
  await submitIdPhoto();

  await waitFor(() => expect(onFinish).toHaveBeenCalled());
  expect(server.getRequests(SAVE_SUPPLIER)[0].body).toEqual({
    business_name: 'Obi Stores',
    ...FAKE_POSITION,
    radius_km: 10,
    document_ids: ['media-1'],
  });
});

test('editing the service area sends no documents, which keeps the verification', async () => {
  const { server, getCurrentRoute } = await renderArtisanScreen(
    ServiceAreaScreen,
    buildProfessionalUser(),
  );

  await fillField('How far will you travel? (km)', '25');
  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(server.getRequests(SAVE_ARTISAN)[0].body).toEqual({
    trades: ['plumbing'],
    lat: 6.5095,
    lng: 3.3711,
    radius_km: 25,
  });
});

test('a profile that was left for later is confirmed as sent for verification', async () => {
  await renderArtisanScreen(ServiceAreaScreen, buildUser({ roles: ['artisan'] }));
  await pressControl('checkbox', 'Plumbing');
  await pressButton('Use my location');

  await submitIdPhoto();

  expect(await screen.findByText('Sent for verification.')).toBeOnTheScreen();
});

test('a radius above 50 km is refused', async () => {
  await renderArtisanScreen(ServiceAreaScreen, buildProfessionalUser());

  await fillField('How far will you travel? (km)', '51');
  await pressButton('Save');

  expect(await screen.findByText('Enter a whole number from 1 to 50.')).toBeOnTheScreen();
});

test('a resubmitted ID returns the verification to review', async () => {
  await renderArtisanScreen(VerificationScreen, rejectedUser);

  await submitIdPhoto();

  expect(await screen.findByText('We are checking your ID')).toBeOnTheScreen();
});

test('an ID is uploaded as a private document', async () => {
  const { server } = await renderArtisanScreen(VerificationScreen, rejectedUser);

  await pressButton('Take photo');

  expect(server.getRequests('POST /media')[0].body.purpose).toBe('id_document');
});

test.each([
  ['Get verified to see jobs', buildUser({ roles: ['artisan'] })],
  ['We are checking your ID', buildProfessionalUser({ verification: 'pending' })],
  ['The photo is blurred.', rejectedUser],
  ['Feed', buildProfessionalUser()],
])('the gate shows %j for the matching verification', async (expectedText, user) => {
  await renderArtisanScreen(GatedFeed, user);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
