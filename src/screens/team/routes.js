import { InvitationsScreen } from './InvitationsScreen';
import { EditManagerScreen, HireManagerScreen } from './ManagerScreens';
import { EditMemberScreen, InviteMemberScreen } from './MemberScreens';
import { TeamScreen } from './TeamScreen';

export const stackRoutes = [
  { name: 'Team', component: TeamScreen, title: 'Team', path: 'team' },
  {
    name: 'InviteMember',
    component: InviteMemberScreen,
    title: 'Invite a member',
    path: 'orgs/:orgId/invite',
  },
  {
    name: 'EditMember',
    component: EditMemberScreen,
    title: 'Team member',
    path: 'members/:userId',
  },
  {
    name: 'HireManager',
    component: HireManagerScreen,
    title: 'Hire a manager',
    path: 'hire-manager',
  },
  {
    name: 'EditManager',
    component: EditManagerScreen,
    title: 'Hired manager',
    path: 'managers/:orgId',
  },
  { name: 'Invitations', component: InvitationsScreen, title: 'Invitations', path: 'invitations' },
];
