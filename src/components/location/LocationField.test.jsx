import { fireEventAsync, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { buildPage, fillField, pressButton } from '../../testing';
import { FAKE_POSITION } from '../../testing/createFakePlatform';
import { renderForm } from '../../testing/renderForm';
import { createLocationSchema } from '../../utils/schemas';
import { LocationField } from './LocationField';
import { applyAddressMatch, EMPTY_LOCATION, toLocationValue } from './locationValue';

const YABA = { name: 'Yaba', state: 'Lagos', lat: 6.51, lng: 3.38, precision: 'locality' };
const LAGOS = { name: 'Lagos', state: 'Lagos', lat: 6.45, lng: 3.39, precision: 'region' };
const GARKI = { name: 'Garki', state: 'FCT', lat: 9.03, lng: 7.49, precision: 'locality' };

async function renderWithAddress(address) {
  const view = await renderForm(<LocationField name="location" />, {
    schema: z.object({ location: createLocationSchema() }),
    defaultValues: { location: EMPTY_LOCATION },
    responses: {
      'GET /geocode': ({ query }) =>
        buildPage([YABA, LAGOS].filter(place => query.address.includes(place.name))),
      'GET /geocode/reverse': YABA,
    },
  });
  await fillField('Address', address);
  return view;
}

test('a typed address shows its match and takes its point', async () => {
  const { submitForm } = await renderWithAddress('14 Ikorodu Road, Yaba');

  await screen.findByText('Matched to Yaba, Lagos');

  expect(await submitForm()).toEqual({
    location: { address: '14 Ikorodu Road, Yaba', lat: YABA.lat, lng: YABA.lng },
  });
});

test('an address that matches only a city opens the map for a pin', async () => {
  const { submitForm } = await renderWithAddress('7 Unity Close, Lagos');
  const expectedPoint = { lat: 6.6, lng: 3.35 };

  await fireEventAsync(screen.getByLabelText('Address'), 'blur');
  await fireEventAsync(await screen.findByLabelText('Map'), 'changePoint', expectedPoint);
  await pressButton('Use this spot');

  expect((await submitForm()).location).toMatchObject(expectedPoint);
});

test('the map does not open by itself over another sheet', async () => {
  await renderWithAddress('7 Unity Close, Lagos');
  await screen.findByText(/Lagos is a big place/);

  await pressButton('Back');
  await fireEventAsync(screen.getByLabelText('Address'), 'blur');

  expect(screen.queryByLabelText('Map')).not.toBeOnTheScreen();
});

test('changing a matched address to an unknown one drops the old point', async () => {
  await renderWithAddress('Yaba');
  await screen.findByText('Matched to Yaba, Lagos');

  await fillField('Address', 'Nowhere');
  await screen.findByText(/We do not know this address/);
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/pick a point on the map/);
});

test("the phone's position becomes the point", async () => {
  const { submitForm } = await renderWithAddress('7 Unity Close');

  await pressButton('Use my location');
  await screen.findByText('Pinned near Yaba, Lagos');

  expect((await submitForm()).location).toMatchObject(FAKE_POSITION);
});

test('a denied location permission asks for a typed address', async () => {
  const { platform } = await renderWithAddress('');
  platform.location.getCurrentPosition.mockResolvedValue({ status: 'denied' });

  await pressButton('Use my location');

  expect(await screen.findByText(/not allowed. Type the address/)).toBeOnTheScreen();
});

test('a blocked location permission offers Settings', async () => {
  const { platform } = await renderWithAddress('');
  platform.location.getCurrentPosition.mockResolvedValue({ status: 'blocked' });

  await pressButton('Use my location');
  await pressButton('Open Settings');

  expect(platform.system.openSettings).toHaveBeenCalled();
});

test('a match in the same area keeps the more exact pin', () => {
  expect(applyAddressMatch(toLocationValue(FAKE_POSITION), YABA).point).toEqual(FAKE_POSITION);
});

test('a match in another area replaces the pin', () => {
  expect(applyAddressMatch(toLocationValue(FAKE_POSITION), GARKI).point).toEqual({
    lat: GARKI.lat,
    lng: GARKI.lng,
  });
});
