import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useArchiveProperty } from '../../api/properties';
import { ListRow, RowGroup } from '../../components';
import { formatNaira } from '../../utils/money';
import { SentInvitationNotice } from '../team/SentInvitationNotice';
import { ArchiveRow } from './ArchiveControls';
import { InviteOwnerSheet } from './InviteOwnerSheet';
import { SpendingLimitSheet } from './SpendingLimitSheet';

export function PropertySettings({ property }) {
  const navigation = useNavigation();
  const archive = useArchiveProperty(property.id);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isAllowed = action => property.allowed_actions.includes(action);

  return (
    <>
      {property.owner_invitation && (
        <SentInvitationNotice
          invitation={property.owner_invitation}
          message="Invited as the owner"
        />
      )}
      <RowGroup>
        {property.viewer_role !== 'owner' && (
          <ListRow
            icon="account-outline"
            tone="info"
            title={property.owner_name}
            subtitle={property.owner_user_id ? 'Owner' : 'Owner, not on Ulofix'}
          />
        )}
        {isAllowed('invite_owner') && !property.owner_invitation && (
          <ListRow
            icon="email-plus-outline"
            tone="info"
            title="Invite the owner"
            subtitle="They follow repairs and rent from anywhere"
            onPress={() => setOpenSheet('owner')}
          />
        )}
        {isAllowed('hire_manager') && <ManagerRow property={property} />}
        {Boolean(property.owner_user_id) && (
          <ListRow
            icon="shield-check-outline"
            tone="escrow"
            title="Spending limit"
            subtitle={describeSpendingLimit(property)}
            onPress={isAllowed('set_spending_limit') ? () => setOpenSheet('limit') : undefined}
          />
        )}
        {isAllowed('edit') && (
          <ListRow
            icon="pencil-outline"
            tone="neutral"
            title="Edit property"
            onPress={() => navigation.navigate('PropertyForm', { propertyId: property.id })}
          />
        )}
        {isAllowed('archive') && <ArchiveRow noun="property" mutation={archive} />}
      </RowGroup>
      {openSheet === 'owner' && <InviteOwnerSheet property={property} onClose={closeSheet} />}
      {openSheet === 'limit' && <SpendingLimitSheet property={property} onClose={closeSheet} />}
    </>
  );
}

function ManagerRow({ property }) {
  const navigation = useNavigation();
  if (property.manager_org_name) {
    return (
      <ListRow
        icon="briefcase-outline"
        tone="info"
        title={property.manager_org_name}
        subtitle="Your manager"
        onPress={() => navigation.navigate('EditManager', { orgId: property.manager_org_id })}
      />
    );
  }
  return (
    <ListRow
      icon="briefcase-plus-outline"
      tone="info"
      title="Hire a manager"
      onPress={() => navigation.navigate('HireManager', { propertyId: property.id })}
    />
  );
}

function describeSpendingLimit({ spending_limit_kobo: limitKobo, viewer_role: viewerRole }) {
  if (limitKobo === undefined) {
    return 'No limit';
  }
  const approval = viewerRole === 'owner' ? 'You approve' : 'The owner approves';
  return limitKobo === 0
    ? `${approval} every job`
    : `${approval} jobs above ${formatNaira(limitKobo)}`;
}
