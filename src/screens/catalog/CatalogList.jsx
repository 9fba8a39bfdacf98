import { useState } from 'react';

import { useCatalogItems } from '../../api/catalog';
import { PagedList, RowGroup, SearchInput } from '../../components';

const NO_MATCHES = {
  icon: 'magnify',
  tone: 'neutral',
  title: 'No matching items',
  message: 'Check the spelling or try fewer words.',
};

/** A searchable catalogue: that of `supplierId`, or the user's own. A search hides `header`. */
export function CatalogList({ supplierId, header, empty, renderRow }) {
  const [search, setSearch] = useState('');
  const query = useCatalogItems({ supplierId, search });
  return (
    <PagedList
      query={query}
      header={
        <>
          <SearchInput placeholder="Search catalogue" onSearch={setSearch} />
          {!search && header}
        </>
      }
      empty={search ? NO_MATCHES : { icon: 'storefront-outline', ...empty }}
      renderItem={({ item }) => <RowGroup>{renderRow(item)}</RowGroup>}
    />
  );
}
