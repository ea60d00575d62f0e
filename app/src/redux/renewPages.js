import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { api, pageRequest } from './api';
import { send } from './requests';

/**
 * The list with the page at `index` replaced by `fresh`. Rows that came or went move the page's end, so the rest is
 * joined on after the fresh page's last row. Where that row is unknown, the rest is dropped and loads again on scrolling.
 */
export function withPageRenewed({ pages, pageParams }, index, fresh) {
  const all = pages.map((page, at) => ({ page, cursor: pageParams[at] }));
  const isLastRow = ({ id }) => id === fresh.items.at(-1).id;
  const seam = fresh.nextCursor ? all.findIndex(({ page }, at) => at >= index && page.items.some(isLastRow)) : -1;
  const later = seam < 0 ? [] : all.slice(seam + 1);
  const pushedOut = seam < 0 ? [] : pages[seam].items.slice(pages[seam].items.findIndex(isLastRow) + 1);
  if (pushedOut.length > 0) later.unshift({ page: { ...pages[seam], items: pushedOut }, cursor: fresh.nextCursor });

  const freshIds = new Set(fresh.items.map(({ id }) => id));
  const withoutMoved = ({ page, cursor }) => ({
    cursor,
    page: { ...page, items: page.items.filter(({ id }) => !freshIds.has(id)) },
  });
  const joined = [
    ...all.slice(0, index).map(withoutMoved),
    { page: fresh, cursor: pageParams[index] },
    ...later.map(withoutMoved),
  ];
  return { pages: joined.map(({ page }) => page), pageParams: joined.map(({ cursor }) => cursor) };
}

/** Fetches each page that has a row in view and out of date. Gives the failure that stopped it, if any. */
const renewRowsInView = (list) => async (dispatch, getState) => {
  const { request } = list;
  const current = () => api.endpoints.pages.select(request)(getState());
  const isDue = ({ id }) => list.inView.has(id) && list.stale.has(id);

  for (;;) {
    const { data, isLoading } = current();
    const index = data?.pages.findIndex(({ items }) => items.some(isDue)) ?? -1;
    if (index < 0 || isLoading) return undefined;

    const { stale } = list;
    const { data: fresh, error } = await dispatch(send(pageRequest(request, data.pageParams[index])));
    if (error) return error;
    if (current().data !== data || current().isLoading) continue;
    for (const { id } of fresh.items) stale.delete(id);
    dispatch(api.util.updateQueryData('pages', request, () => withPageRenewed(data, index, fresh)));
  }
};

/**
 * Keeps a long list current for the price of the rows in view: the others are renewed when they are scrolled to.
 * `outdate(items)` starts that, and returns false where the list does not report its rows through `onRowsInView`.
 */
export function useRenewedInView(request, isFetching) {
  const dispatch = useDispatch();
  const [error, setError] = useState();
  const list = useRef({ stale: new Set(), inView: new Set() }).current;

  // A FlatList refuses a callback that changes.
  const [actions] = useState(() => {
    async function renew() {
      if (list.isRenewing) return;
      list.isRenewing = true;
      setError(await dispatch(renewRowsInView(list)));
      list.isRenewing = false;
    }
    return {
      renew,
      onRowsInView({ viewableItems }) {
        list.inView = new Set(viewableItems.flatMap(({ item }) => item.id ?? []));
        renew();
      },
      outdate(items) {
        if (!items.some(({ id }) => list.inView.has(id))) return false;
        list.stale = new Set(items.map(({ id }) => id));
        renew();
        return true;
      },
    };
  });

  useEffect(() => {
    list.request = request;
  });
  useEffect(() => {
    if (!isFetching) actions.renew();
  }, [isFetching, actions]);
  return { ...actions, error };
}
