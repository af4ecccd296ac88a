import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '../../hooks/ui';
import { space } from '../../styles';
import { QueryState, Stack, useBottomClearance } from '../ui';
import { ShowMore } from './ShowMore';

const IS_WEB = Platform.OS === 'web';

// Otherwise a row added at the top would arrive out of sight.
const FROM_THE_TOP = { disabled: true };

const idOf = (item) => String(item.id);

const itemsOf = (data) => data?.pages.flatMap((page) => page.items) ?? [];

export function PagedList({
  query,
  renderItem,
  header,
  empty,
  gap = 'sm',
  label,
  ...list
}) {
  const clearance = useBottomClearance();
  const pull = usePullToRefresh(query.refetch);
  const items = useMemo(() => itemsOf(query.data), [query.data]);

  const renderRow = useCallback(
    (row) => (
      <View style={{ paddingBottom: space[gap] }}>{renderItem(row)}</View>
    ),
    [renderItem, gap],
  );

  function loadMore() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  return (
    <View role="group" aria-label={label} style={styles.list}>
      <FlashList
        data={items}
        keyExtractor={idOf}
        renderItem={renderRow}
        ListHeaderComponent={
          header ? <Stack style={styles.header}>{header}</Stack> : null
        }
        ListEmptyComponent={<QueryState query={query}>{empty}</QueryState>}
        ListFooterComponent={<ShowMore query={query} />}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={FROM_THE_TOP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: space.sm,
          paddingTop: space.xs,
          paddingBottom: clearance,
        }}
        {...(IS_WEB
          ? { tabIndex: 0 }
          : { ...pull, keyboardDismissMode: 'on-drag' })}
        {...list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list reaches past its column, so that it doesn't cut off cards' shadows.
  list: { flex: 1, marginHorizontal: -space.sm, marginTop: -space.xs },
  header: { paddingBottom: space.md },
});
