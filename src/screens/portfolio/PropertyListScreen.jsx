import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { usePortfolioSummary, useProperties } from '../../api/properties';
import { useActiveRole } from '../../auth/SessionContext';
import { IconButton, PagedList, Screen, SearchInput } from '../../components';
import { formatPropertyCount } from '../team/teamCopy';
import { ArchiveToggleHeader } from './ArchiveControls';
import { PortfolioShortcuts, PortfolioSummaryCard } from './PortfolioOverview';
import { PropertyCard } from './PropertyCard';
import { NO_MATCHING_PROPERTIES } from './propertyCopy';
import { refetchTogether } from './refetchTogether';

const NO_ARCHIVED_PROPERTIES = {
  icon: 'archive-outline',
  title: 'Nothing archived',
  message: 'A property you archive keeps its history here.',
};

const EMPTY_PORTFOLIO_MESSAGES = {
  landlord: 'Add one to track its tenants, rent and repairs, or import your spreadsheet.',
  manager: 'Add one that you manage, or ask a landlord or your team to assign you theirs.',
};

export function PortfolioScreen() {
  const { activeRole } = useActiveRole();
  const summaryQuery = usePortfolioSummary();
  const summary = summaryQuery.data;
  const hasProperties = summary?.property_count > 0;
  return (
    <PropertyList
      listTitle={hasProperties ? formatPropertyCount(summary.property_count) : 'Properties'}
      emptyMessage={EMPTY_PORTFOLIO_MESSAGES[activeRole]}
      overviewQuery={summaryQuery}
      overview={
        <>
          {hasProperties && <PortfolioSummaryCard summary={summary} />}
          <PortfolioShortcuts />
        </>
      }
    />
  );
}

export function PropertyListScreen() {
  return (
    <PropertyList
      listTitle="Saved"
      emptyMessage="Save your home to report issues faster and keep its repair history."
    />
  );
}

function PropertyList({ listTitle, emptyMessage, overview, overviewQuery }) {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [isArchived, setIsArchived] = useState(false);
  const query = useProperties({ search, archived: isArchived });
  const addProperty = () => navigation.navigate('PropertyForm');

  function getEmptyState() {
    if (search) {
      return NO_MATCHING_PROPERTIES;
    }
    if (isArchived) {
      return NO_ARCHIVED_PROPERTIES;
    }
    return {
      icon: 'home-plus-outline',
      title: 'No properties yet',
      message: emptyMessage,
      actionLabel: 'Add a property',
      onAction: addProperty,
    };
  }

  const header = (
    <>
      <SearchInput placeholder="Search address, owner or tenant" onSearch={setSearch} />
      {/* Hidden during a search, so that the matches stay above the keyboard. */}
      {search === '' && overview}
      <ArchiveToggleHeader
        title={search ? 'Matches' : listTitle}
        isArchived={isArchived}
        onChange={setIsArchived}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      headerRight={
        <IconButton icon="plus" label="Add property" variant="filled" onPress={addProperty} />
      }
    >
      <PagedList
        query={refetchTogether(query, overviewQuery)}
        header={header}
        empty={getEmptyState()}
        renderItem={({ item }) => <PropertyCard property={item} />}
      />
    </Screen>
  );
}
