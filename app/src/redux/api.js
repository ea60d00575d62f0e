import { createApi } from '@reduxjs/toolkit/query/react';
import { send } from './requests';

export const pageRequest = ({ url, params }, cursor) => ({ url, params: { ...params, cursor: cursor || undefined } });

/** Three kinds of request serve every screen. `endpoints/` names the addresses. */
export const api = createApi({
  baseQuery: (request, { dispatch }) => dispatch(send(request)),
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    record: build.query({ query: (request) => request }),
    pages: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: (page) => page.nextCursor,
        // A list that is opened again or pulled down is at its top, so only its first page is worth fetching.
        refetchCachedPages: false,
      },
      query: ({ queryArg, pageParam }) => pageRequest(queryArg, pageParam),
    }),
    command: build.mutation({ query: (request) => request }),
  }),
});
