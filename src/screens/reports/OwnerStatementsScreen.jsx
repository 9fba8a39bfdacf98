import { useState } from 'react';

import { usePropertyOwners } from '../../api/reports';
import {
  AppText,
  Avatar,
  Card,
  Column,
  DocumentButton,
  PagedList,
  Row,
  Screen,
  Select,
} from '../../components';
import { joinParts } from '../../utils/text';
import { formatPropertyCount } from '../team/teamCopy';
import { getCurrentMonth, listMonthOptions } from './months';

const MAX_SLUG_LENGTH = 40;

export function OwnerStatementsScreen({ navigation }) {
  const [month, setMonth] = useState(getCurrentMonth);
  const query = usePropertyOwners();
  const header = query.data?.length > 0 && (
    <Select
      label="Month"
      hint="Each PDF shows rent, arrears and repairs, with photos and who approved them."
      options={listMonthOptions()}
      value={month}
      onChange={setMonth}
    />
  );
  return (
    <Screen isScrollable={false}>
      <PagedList
        query={query}
        header={header}
        keyExtractor={owner => owner.property_id}
        renderItem={({ item }) => <OwnerCard owner={item} month={month} />}
        empty={{
          icon: 'file-document-outline',
          title: 'No statements yet',
          message: 'Add a property to get a monthly statement for its owner.',
          actionLabel: 'Add a property',
          onAction: () => navigation.navigate('PropertyForm'),
        }}
      />
    </Screen>
  );
}

function OwnerCard({ owner, month }) {
  const buttonProps = {
    url: '/reports/owner-statement.pdf',
    query: { property_id: owner.property_id, month },
    fileName: `ulofix-statement-${month}-${toSlug(owner.name)}.pdf`,
    isCompact: true,
    isFlexible: true,
  };
  return (
    <Card>
      <Row gap="md">
        <Avatar name={owner.name} />
        <Column gap="none" isFlexible>
          <AppText variant="bodyStrong">{owner.name}</AppText>
          <AppText variant="caption">
            {joinParts(
              formatPropertyCount(owner.property_count),
              owner.is_offplatform && 'Not on Ulofix',
            )}
          </AppText>
        </Column>
      </Row>
      {/* The key stops a recycled row from showing another owner's pending download. */}
      <Row key={owner.property_id}>
        <DocumentButton
          label="Open"
          aria-label={`Open statement for ${owner.name}`}
          {...buttonProps}
        />
        <DocumentButton
          label="Share"
          aria-label={`Share statement for ${owner.name}`}
          variant="tinted"
          action="share"
          {...buttonProps}
        />
      </Row>
    </Card>
  );
}

/** `Ọlá Ṣadé` is `ola-sade`. */
function toSlug(name) {
  const unaccented = name.normalize('NFD').replace(/[^\w\s-]/g, '');
  return unaccented.trim().replace(/\s+/g, '-').toLowerCase().slice(0, MAX_SLUG_LENGTH);
}
