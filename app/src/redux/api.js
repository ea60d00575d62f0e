import { createApi } from '@reduxjs/toolkit/query/react';
import { callServer } from '../lib/apiClient';
import { dataChanged } from './freshness';
import { signedOut } from './session';

async function baseQuery(request, { getState, dispatch }) {
  const { session } = getState();
  const answer = await callServer(session, request);
  if (answer.error?.code === 'unauthorized' && getState().session.token === session.token) dispatch(signedOut());
  // Even a refused write may mean that the screen is behind.
  if (request.method && answer.error?.code !== 'offline') dispatch(dataChanged());
  return answer;
}

/** Three kinds of request serve every screen. `endpoints/` names the addresses. */
export const api = createApi({
  baseQuery,
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    record: build.query({ query: (request) => request }),
    pages: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { url, params }, pageParam }) => ({
        url,
        params: { ...params, cursor: pageParam || undefined },
      }),
    }),
    command: build.mutation({ query: (request) => request }),
  }),
});
