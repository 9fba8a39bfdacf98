import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { colors, spacing } from '../../theme';
import { Column } from '../Layout';
import { ErrorNotice } from '../Notice';
import { StaleDataNotice } from './StaleDataNotice';
import { EmptyState, getVisibleData, QueryFallback } from './StateViews';
import { useRefreshControl } from './useRefreshControl';

const NO_ITEMS = [];
// FlashList's default would keep a new first row out of sight above the viewport.
const SCROLL_ANCHORING = { disabled: true };

/**
 * A virtualised list of a `usePagedQuery`, with its loading, empty, error and offline states.
 * `header` scrolls with the rows, and `empty` is the props of an `EmptyState`.
 */
export function PagedList({ query, header, empty, ...listProps }) {
  useRefetchOnFocus(query);
  const refreshControl = useRefreshControl(query.refetch);
  const items = getVisibleData(query);
  const isStale = Boolean(items) && query.isRefetchError;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={items ?? NO_ITEMS}
      keyExtractor={getItemId}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <Column style={(Boolean(header) || isStale) && styles.header}>
          {header}
          {isStale && <StaleDataNotice query={query} />}
        </Column>
      }
      ListEmptyComponent={items ? <EmptyState {...empty} /> : <QueryFallback query={query} />}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

function getItemId(item) {
  return item.id;
}

function Separator() {
  return <View style={styles.separator} />;
}

function NextPageStatus({ query }) {
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label="Loading more" color={colors.primary} />
      ) : (
        query.isFetchNextPageError && (
          <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { paddingBottom: spacing.md },
  separator: { height: spacing.md },
  footer: { paddingTop: spacing.md },
});
