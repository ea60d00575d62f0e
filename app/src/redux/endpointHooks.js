import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { randomId } from '../lib/randomId';
import { api } from './api';

/** Fills `:name` parts of the address from `values`, and gives the values that are left. */
function fillAddress(pattern, values = {}) {
  const rest = { ...values };
  const url = pattern.replace(/:(\w+)/g, (_part, name) => {
    delete rest[name];
    return encodeURIComponent(values[name]);
  });
  return { url, rest };
}

function toRead(pattern, values) {
  const { url, rest } = fillAddress(pattern, values);
  return {
    url,
    params: Object.fromEntries(Object.entries(rest).filter(([, value]) => value !== '' && value !== null)),
  };
}

/** Like React Navigation's `useIsFocused`, but also usable outside any screen, where it is always true. */
function useIsInView() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, onChange));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Refetches after any write or push: at once for the screen in view, and for a covered one when it returns. */
function useKeptFresh({ refetch, isFetching, isUninitialized }) {
  const isInView = useIsInView();
  const fetchedAt = useRef(null);
  const revision = useSelector((state) => (isInView ? state.revision : null));
  useEffect(() => {
    fetchedAt.current ??= revision;
    if (revision === null || isFetching || isUninitialized || fetchedAt.current === revision) return;
    fetchedAt.current = revision;
    refetch();
  }, [revision, isFetching, isUninitialized, refetch]);
}

/** A hook that reads one answer: `useX(values, { skip })` gives `{ data, error, isFetching, refetch }`. */
export function recordQuery(pattern) {
  return function useRecord(values, options) {
    const query = api.useRecordQuery(toRead(pattern, values), options);
    useKeptFresh(query);
    return { ...query, data: query.currentData };
  };
}

/** A hook that reads a list page by page, and adds `items`. With `whole` it reads every page, for a picker. */
export function pagedQuery(pattern, { whole = false } = {}) {
  return function usePages(values, options) {
    const query = api.usePagesInfiniteQuery(toRead(pattern, whole ? { limit: 200, ...values } : values), options);
    const { currentData, hasNextPage, isFetching, isError, fetchNextPage } = query;
    useKeptFresh(query);
    useEffect(() => {
      if (whole && hasNextPage && !isFetching && !isError) fetchNextPage();
    }, [hasNextPage, isFetching, isError, fetchNextPage]);
    const items = useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);
    return { ...query, data: items, items: items ?? [] };
  };
}

/**
 * A hook that gives `send(values)`, which resolves to the reply or throws the refusal.
 * Sending the same values again after a lost reply reuses the `Idempotency-Key`, so it never acts twice.
 */
export function command(method, pattern) {
  return function useCommand() {
    const [trigger] = api.useCommandMutation();
    const unanswered = useRef(null);

    return useCallback(
      async (values) => {
        const content = JSON.stringify(values ?? {});
        if (unanswered.current?.content !== content) unanswered.current = { content, key: randomId() };
        const { url, rest } = fillAddress(pattern, values);
        const { data, error } = await trigger({
          method,
          url,
          body: rest,
          headers: { 'Idempotency-Key': unanswered.current.key },
        });
        if (!error || (error.status > 0 && error.status < 500)) unanswered.current = null;
        if (error) throw error;
        return data;
      },
      [trigger],
    );
  };
}
