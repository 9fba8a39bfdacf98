import { screen } from '@testing-library/react-native';

import { buildPage, buildUser, pressButton, renderScreen } from '../../testing';
import { FavouritesScreen } from './FavouritesScreen';
import { ProfessionalProfileScreen } from './ProfessionalProfileScreen';

const CREATED_AT = '2027-01-04T09:00:00Z';
const plumber = {
  user_id: 'artisan-1',
  kind: 'artisan',
  name: 'Tunde Bakare',
  trades: ['plumbing'],
  area_name: 'Yaba',
  is_verified: true,
  rating_avg: 5,
  rating_count: 1,
  completed_count: 1,
};
const review = {
  id: 'review-1',
  reviewer: { id: 'user-2', name: 'Bola Ade' },
  stars: 5,
  text: 'Neat work.',
  created_at: CREATED_AT,
};
const jobs = [
  {
    id: 'job-1',
    title: 'Leaking sink',
    category: 'plumbing',
    status: 'open',
    created_at: CREATED_AT,
  },
  {
    id: 'job-2',
    title: 'Dead socket',
    category: 'electrical',
    status: 'open',
    created_at: CREATED_AT,
  },
  {
    id: 'job-3',
    title: 'Blocked drain',
    category: 'plumbing',
    status: 'accepted',
    created_at: CREATED_AT,
  },
];

function renderProfile(user) {
  return renderScreen(ProfessionalProfileScreen, {
    user,
    params: { userId: 'artisan-1', kind: 'artisan' },
    responses: {
      'GET /professionals/artisan-1/artisan': {
        professional: plumber,
        radius_km: 10,
        member_since: CREATED_AT,
        is_favourite: false,
        recent_reviews: [review],
      },
      'PUT /favourites/artisan-1/artisan': null,
    },
  });
}

async function openRequestQuoteSheet() {
  const view = await renderScreen(FavouritesScreen, {
    responses: {
      'GET /favourites': buildPage([plumber]),
      'GET /jobs': buildPage(jobs),
      'POST /jobs/job-1/invitations': null,
    },
  });
  await pressButton('Request quote');
  await screen.findByText('Leaking sink');
  return view;
}

test('a profile shows its reviews', async () => {
  await renderProfile();

  expect(await screen.findByText('Neat work.')).toBeOnTheScreen();
});

test('the heart saves a favourite', async () => {
  await renderProfile();

  await pressButton('Save to favourites');

  expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
});

test('a professional cannot request a quote from themselves', async () => {
  await renderProfile(buildUser({ id: 'artisan-1' }));

  await screen.findByText('Tunde Bakare');
  expect(screen.queryByRole('button', { name: 'Request quote' })).toBeNull();
});

test("only open jobs in the favourite's trades are offered", async () => {
  await openRequestQuoteSheet();

  expect(screen.getAllByRole('button', { name: /^Send / })).toHaveLength(1);
});

test('a favourite can be invited to an open job', async () => {
  const { server } = await openRequestQuoteSheet();

  await pressButton('Send Leaking sink');

  await screen.findByText('We asked Tunde Bakare to quote.');
  expect(server.getRequests('POST /jobs/job-1/invitations')[0].body).toEqual({
    user_id: 'artisan-1',
  });
});

test('a favourite can be invited to a new issue', async () => {
  const { getCurrentRoute } = await openRequestQuoteSheet();

  await pressButton('Report a new issue');

  expect(getCurrentRoute()).toEqual({
    name: 'ReportIssue',
    params: { category: 'plumbing', invitedArtisan: { id: 'artisan-1', name: 'Tunde Bakare' } },
  });
});
