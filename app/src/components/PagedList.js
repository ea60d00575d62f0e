import { useState } from 'react';
import { FlatList } from 'react-native';
import { layout } from '../constants/theme';
import { LoadFailure, Loading } from './QueryStates';

/** The rows of a `pagedQuery`, with its loading, failed and `empty` states. `row(item)` draws one. */
export function PagedList({ query, row, empty, header, keyOf = (item) => String(item.id) }) {
  const [isPulled, setPulled] = useState(false);
  const { items, data, error, hasNextPage, isFetching } = query;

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
      contentContainerStyle={layout.content}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      tabIndex={0}
      refreshing={isPulled}
      onRefresh={refresh}
      onEndReached={() => hasNextPage && !isFetching && query.fetchNextPage()}
      onEndReachedThreshold={2}
      ListHeaderComponentStyle={layout.stack}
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
