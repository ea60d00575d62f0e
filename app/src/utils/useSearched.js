import { useState } from 'react';
import { fold } from '../../../domain/text';

const SEARCH_FROM = 9;

/**
 * Narrows a query that holds its whole list by the words of `textOf(item)`. Gives `[query, onSearch]`, with no
 * `onSearch` while the list is short enough to read.
 */
export function useSearched(query, textOf) {
  const [search, setSearch] = useState('');
  if (query.items.length < SEARCH_FROM) return [query];
  return [
    { ...query, items: query.items.filter((item) => fold(textOf(item)).includes(fold(search))), search },
    setSearch,
  ];
}
