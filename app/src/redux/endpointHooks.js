import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useEffectEvent, useMemo, useRef, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { forgetCopy, readCopy, saveCopy } from '../lib/deviceCopies';
import { randomId } from '../lib/randomId';
import { api } from './api';
import { useRenewedInView } from './renewPages';

const PAGES_KEPT = 4;

const itemsOf = (pages) => pages.flatMap((page) => page.items);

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

/** Runs `renew` after any write or push: at once for the screen in view, and for a covered one when it returns. */
function useKeptFresh({ isFetching, isUninitialized }, renew, { once } = {}) {
  const isWatched = useIsInView() && !once;
  const fetchedAt = useRef(null);
  const revision = useSelector((state) => (isWatched ? state.revision : null));
  const onChange = useEffectEvent(() => void renew());
  useEffect(() => {
    fetchedAt.current ??= revision;
    if (revision === null || isFetching || isUninitialized || fetchedAt.current === revision) return;
    fetchedAt.current = revision;
    onChange();
  }, [revision, isFetching, isUninitialized]);
}

const copyNameOf = ({ url, params }) =>
  `${url}?${JSON.stringify(
    Object.entries(params)
      .filter(([, value]) => value !== undefined)
      .sort(),
  )}`;

/** Keeps `fresh` on the device, and gives the copy that was there before. What is no longer the user's to see is dropped. */
function useDeviceCopy(request, fresh, error, isKept) {
  const name = isKept ? copyNameOf(request) : null;
  const isGone = [403, 404].includes(error?.status);
  useEffect(() => {
    if (name && isGone) forgetCopy(name);
    else if (name && fresh) saveCopy(name, fresh);
  }, [name, fresh, isGone]);
  return useMemo(() => (name && !isGone ? readCopy(name) : undefined), [name, isGone]);
}

/**
 * A hook that reads one answer: `useX(values, { skip, once })` gives `{ data, error, isFetching, refetch }`.
 * With `offline` the answer is kept on the device, and shown from there until the server gives a newer one.
 */
export function recordQuery(pattern, { offline = false } = {}) {
  return function useRecord(values, options) {
    const request = toRead(pattern, values);
    const query = api.useRecordQuery(request, options);
    const copy = useDeviceCopy(request, query.currentData, query.error, offline && !options?.skip);
    useKeptFresh(query, query.refetch, options);
    return { ...query, data: query.currentData ?? copy };
  };
}

/**
 * A hook that reads a list page by page, and adds `items`. With `whole` it reads every page, for a picker.
 * The first pages of any list but a search are kept on the device, unless `offline` is false.
 */
export function pagedQuery(pattern, { whole = false, offline = true } = {}) {
  return function usePages(values, options) {
    const request = toRead(pattern, whole ? { limit: 200, ...values } : values);
    const query = api.usePagesInfiniteQuery(request, options);
    const { currentData, hasNextPage, isFetching, isError, fetchNextPage } = query;
    const fresh = useMemo(() => currentData && itemsOf(currentData.pages), [currentData]);
    const head = useMemo(() => currentData && itemsOf(currentData.pages.slice(0, PAGES_KEPT)), [currentData]);
    const copy = useDeviceCopy(request, head, query.error, offline && !options?.skip && !request.params.q);
    const inView = useRenewedInView(request, isFetching);

    function renew() {
      const isLong = !whole && currentData?.pages.length > 1;
      if (!isLong || !inView.outdate(fresh)) query.refetch({ refetchCachedPages: true });
      else if (isError && hasNextPage) fetchNextPage();
    }
    useKeptFresh(query, renew, options);
    useEffect(() => {
      if (whole && hasNextPage && !isFetching && !isError) fetchNextPage();
    }, [hasNextPage, isFetching, isError, fetchNextPage]);

    const data = fresh ?? copy;
    return { ...query, data, items: data ?? [], error: query.error ?? inView.error, onRowsInView: inView.onRowsInView };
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
