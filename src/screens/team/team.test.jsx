import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildPage,
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../testing';
import { buildInvitation, buildProperty, buildTeam } from '../../testing/buildPortfolio';
import { InvitationsScreen } from './InvitationsScreen';
import { HireManagerScreen } from './ManagerScreens';
import { EditMemberScreen, InviteMemberScreen } from './MemberScreens';
import { TeamScreen } from './TeamScreen';

const MEMBER_PATH = '/orgs/org-1/members/member-1';
const PALM_COURT_PAGE = buildPage([buildProperty({ id: 'property-2', name: 'Palm Court' })]);

function renderMember(responses) {
  return renderScreen(EditMemberScreen, {
    params: { userId: 'member-1' },
    responses: { 'GET /team': buildTeam(), 'GET /properties': PALM_COURT_PAGE, ...responses },
  });
}

function renderInvitations(acceptResponse) {
  return renderScreen(InvitationsScreen, {
    responses: {
      'GET /invitations': buildPage([buildInvitation()]),
      'POST /invitations/invitation-1/accept': acceptResponse,
    },
  });
}

test('offers to invite members once the team is created', async () => {
  const { server } = await renderScreen(TeamScreen, {
    responses: {
      'GET /team': buildTeam({ org: undefined, members: [] }),
      'POST /orgs': buildTeam().org,
    },
  });
  await pressButton(/Create your team/);
  await fillField('Team name', 'Mainland Estates');
  server.setResponse('GET /team', buildTeam());

  await pressButton('Create team');

  expect(await screen.findByRole('button', { name: 'Invite a member' })).toBeOnTheScreen();
});

test('selects every property of the org, loaded or not', async () => {
  const ids = Array.from({ length: 5000 }, (_, index) => `property-${index}`);
  const { server } = await renderScreen(InviteMemberScreen, {
    params: { orgId: 'org-1' },
    responses: { 'GET /properties': PALM_COURT_PAGE, 'GET /property-ids': { ids } },
  });

  await pressButton('Properties');
  await pressButton('Select all');

  expect(await screen.findByText('5,000 selected')).toBeOnTheScreen();
  expect(server.getRequests('GET /property-ids')[0].query.org_id).toBe('org-1');
});

test('asks before inviting a member to no property', async () => {
  await renderScreen(InviteMemberScreen, { params: { orgId: 'org-1' } });
  await fillField('Their email', 'tobi@example.com');

  await pressButton('Send invitation');

  expect(await screen.findByText('Invite them with no properties?')).toBeOnTheScreen();
});

test("replaces a member's cached properties with the server's", async () => {
  const { server, platform } = await renderMember();
  await screen.findByText('1 property');
  const members = [{ ...buildTeam().members[0], property_ids: ['property-1', 'property-2'] }];
  server.setResponse('GET /team', buildTeam({ members }));

  act(() => platform.network.setOnline(false));
  act(() => platform.network.setOnline(true));

  expect(await screen.findByText('2 properties')).toBeOnTheScreen();
});

test("keeps a member's properties that the picker has not loaded", async () => {
  const { server } = await renderMember({ [`PUT ${MEMBER_PATH}`]: null });

  await pressButton('Properties');
  await pressControl('checkbox', /Palm Court/);
  await pressButton('Done');
  await pressButton('Save changes');

  await screen.findByText('Access updated.');
  expect(server.getRequests(`PUT ${MEMBER_PATH}`)[0].body).toEqual({
    role: 'member',
    property_ids: ['property-1', 'property-2'],
  });
});

test('leaves the form after removing a member, even with unsaved edits', async () => {
  const { getCurrentRoute } = await renderMember({ [`DELETE ${MEMBER_PATH}`]: null });
  await pressControl('radio', /^Manager/);

  await pressButton('Remove from team');
  await pressButton('Remove access');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
});

test('requires a property before hiring a manager', async () => {
  await renderScreen(HireManagerScreen, {});
  await fillField("Manager's email", 'funke@example.com');

  await pressButton('Send invitation');

  expect(await screen.findByText('Choose at least one property.')).toBeOnTheScreen();
});

test('opens Home once an invitation is accepted', async () => {
  const { getCurrentRoute } = await renderInvitations(buildInvitation({ status: 'accepted' }));

  await pressButton('Accept');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'HomeTab' } }),
  );
});

test('says so when an invitation was withdrawn before it was accepted', async () => {
  const message = 'This invitation has already been answered or withdrawn.';
  await renderInvitations(buildErrorResponse(409, { message }));

  await pressButton('Accept');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
