import { callServer } from '../lib/apiClient';
import { dataChanged } from './freshness';
import { signedOut } from './session';

/** Calls the server as whoever is signed in, and gives `{ data }` or `{ error }`. No write waits for the refetch it causes. */
export const send = (request) => async (dispatch, getState) => {
  const { session } = getState();
  const answer = await callServer(session, request);
  if (answer.error?.code === 'unauthorized' && getState().session.token === session.token) dispatch(signedOut());
  // Even a refused write may mean that the screen is behind.
  if (request.method && answer.error?.code !== 'offline') dispatch(dataChanged());
  return answer;
};
