import { useAcceptInvitation, useDeclineInvitation } from '../../api/invitations';
import { useActiveRole } from '../../auth/SessionContext';
import {
  AppText,
  Button,
  Card,
  Column,
  IconLabel,
  IconTile,
  Row,
  useConfirmation,
  useToast,
} from '../../components';
import { joinParts } from '../../utils/text';
import { formatRent, formatTerm } from '../leases/leaseCopy';
import { formatPropertyCount, ORG_ROLES } from './teamCopy';

const INVITATION_KINDS = {
  tenant: { icon: 'key-outline', offer: 'sent you a lease for', role: 'client' },
  team_member: {
    icon: 'account-group-outline',
    offer: 'invites you to work with',
    role: 'manager',
  },
  manager: { icon: 'briefcase-outline', offer: 'wants you to manage', role: 'manager' },
  owner: { icon: 'home-city-outline', offer: 'invites you as the owner of', role: 'landlord' },
};

/** A received invitation. Accepting it switches to the role whose tabs show what it gave. */
export function InvitationCard({ invitation, onAccept }) {
  const { icon, role } = INVITATION_KINDS[invitation.kind];
  const { setActiveRole } = useActiveRole();
  const confirm = useConfirmation();
  const toast = useToast();
  const accept = useAcceptInvitation(invitation.id);
  const decline = useDeclineInvitation(invitation.id);

  function acceptInvitation() {
    accept.mutate(undefined, {
      onError: toast.showError,
      onSuccess: () => {
        toast.showSuccess('Invitation accepted.');
        setActiveRole(role);
        onAccept?.();
      },
    });
  }

  function confirmDecline() {
    confirm({
      title: 'Decline this invitation?',
      message: `We will tell ${invitation.inviter.name}.`,
      confirmLabel: 'Decline invitation',
      isDestructive: true,
      onConfirm: decline.mutateAsync,
    });
  }

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone="info" />
        <Column gap="none" isFlexible>
          <AppText variant="caption">{formatOffer(invitation)}</AppText>
          <AppText variant="bodyStrong">{invitation.subject}</AppText>
        </Column>
      </Row>
      <InvitationTerms invitation={invitation} />
      <Row>
        <Button
          label="Decline"
          variant="secondary"
          isFlexible
          isDisabled={accept.isPending}
          onPress={confirmDecline}
        />
        <Button label="Accept" isFlexible isPending={accept.isPending} onPress={acceptInvitation} />
      </Row>
    </Card>
  );
}

/** An unnamed org goes by its owner's name, which would otherwise appear twice. */
function formatOffer({ kind, inviter, subject }) {
  return inviter.name === subject
    ? 'You are invited to work with'
    : `${inviter.name} ${INVITATION_KINDS[kind].offer}`;
}

function InvitationTerms({
  invitation: { lease_terms: terms, role, property_count: propertyCount },
}) {
  if (terms) {
    return (
      <Column gap="xs">
        <IconLabel icon="cash" label={formatRent(terms)} />
        <IconLabel icon="calendar-range-outline" label={formatTerm(terms)} />
      </Column>
    );
  }
  if (role) {
    const label = joinParts(ORG_ROLES[role].label, formatPropertyCount(propertyCount));
    return <IconLabel icon="badge-account-outline" label={label} />;
  }
  return null;
}
