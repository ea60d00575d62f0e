import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { layout, space } from '../constants/theme';
import { useIsWide } from '../utils/useIsWide';
import { LoadFailure, Loading } from './QueryStates';
import { TableFoot, TableHead, TableRow } from './Table';

/**
 * The rows of a `pagedQuery`, with its loading, failed and `empty` states. `row(item, onPress)` draws one, where
 * `pressOf(item)` gives what a press does, if anything. With `columns` (see Table.js) a wide screen shows a table.
 * `tableRow(item)` then replaces the plain `TableRow`, for rows that need hooks or are memoised.
 */
export function PagedList({
  query,
  row,
  pressOf,
  columns,
  tableRow = (item, onPress) => <TableRow columns={columns} item={item} onPress={onPress} />,
  empty,
  header,
  keyOf = (item) => String(item.id),
}) {
  const isTable = useIsWide() && Boolean(columns);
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

  const hasTableHead = isTable && items.length > 0;
  const notes = Boolean(error || header) && (
    <View style={[layout.stack, isTable && styles.aboveTable]}>
      <LoadFailure query={query} />
      {header}
    </View>
  );

  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => (isTable ? tableRow : row)(item, pressOf?.(item))}
      contentContainerStyle={[layout.content, isTable && styles.table]}
      onViewableItemsChanged={reportRowsInView}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      tabIndex={0}
      refreshing={isPulled}
      onRefresh={refresh}
      onEndReached={() => setAtEnd(true)}
      onEndReachedThreshold={2}
      stickyHeaderIndices={hasTableHead && !notes ? [0] : undefined}
      ListHeaderComponent={
        notes || hasTableHead ? (
          <>
            {notes}
            {hasTableHead && <TableHead columns={columns} />}
          </>
        ) : null
      }
      ListEmptyComponent={data ? empty : error ? null : <Loading />}
      ListFooterComponent={
        <>
          {hasTableHead && <TableFoot />}
          {query.isFetchingNextPage && <Loading />}
          {query.isFetchNextPageError && <LoadFailure query={query} onRetry={query.fetchNextPage} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, maxWidth: '100%' },
  aboveTable: { paddingBottom: space.md },
});
