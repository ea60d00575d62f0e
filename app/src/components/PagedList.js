import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { layout, space } from '../constants/theme';
import { LoadFailure, Loading } from './QueryStates';

/** The rows of a `pagedQuery`, with its loading, failed and `empty` states. `row(item)` draws one. `dense` suits a table. */
export function PagedList({ query, row, empty, header, dense, keyOf = (item) => String(item.id) }) {
  const [isPulled, setPulled] = useState(false);
  const { items, data, error, hasNextPage, isFetching } = query;

  // A FlatList refuses a callback that changes, and a screen may swap its query.
  const latestQuery = useRef(query);
  useEffect(() => {
    latestQuery.current = query;
  });
  const reportRowsInView = useCallback((change) => latestQuery.current.onRowsInView?.(change), []);

  // A FlatList reports its end only once, so a report that comes during a fetch must wait, not be dropped.
  const [isAtEnd, setAtEnd] = useState(false);
  useEffect(() => {
    if (!isAtEnd || isFetching) return;
    setAtEnd(false);
    if (hasNextPage) latestQuery.current.fetchNextPage();
  }, [isAtEnd, isFetching, hasNextPage]);

  async function refresh() {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => row(item)}
      contentContainerStyle={[layout.content, dense && styles.dense]}
      onViewableItemsChanged={reportRowsInView}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      tabIndex={0}
      refreshing={isPulled}
      onRefresh={refresh}
      onEndReached={() => setAtEnd(true)}
      onEndReachedThreshold={2}
      ListHeaderComponentStyle={[layout.stack, dense && styles.denseHeader]}
      ListHeaderComponent={
        error || header ? (
          <>
            <LoadFailure query={query} />
            {header}
          </>
        ) : null
      }
      ListEmptyComponent={data ? empty : error ? null : <Loading />}
      ListFooterComponent={query.isFetchingNextPage ? <Loading /> : null}
    />
  );
}

const styles = StyleSheet.create({
  dense: { gap: 0, paddingTop: 0, maxWidth: '100%' },
  denseHeader: { paddingVertical: space.md },
});
