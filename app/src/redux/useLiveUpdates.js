import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { callServer } from '../lib/apiClient';
import { keepSocketOpen } from '../lib/realtime';
import { dataChanged } from './freshness';
import { sendOutbox } from './outbox';
import { profileLoaded, signedOut } from './session';

const REFETCH_GAP_MS = 1000;

/** Runs at once, then at most once a gap, so that a burst of pushes costs a few refetches. */
function throttled(action) {
  let timer, isWanted;
  function run() {
    isWanted = Boolean(timer);
    if (timer) return;
    action();
    timer = setTimeout(() => {
      timer = null;
      if (isWanted) run();
    }, REFETCH_GAP_MS);
  }
  return Object.assign(run, { cancel: () => clearTimeout(timer) });
}

/** Keeps screens current and the queue moving: on every push, after a reconnection and on returning to the app. */
export function useLiveUpdates() {
  const dispatch = useDispatch();
  const server = useSelector((state) => state.session.server);
  const token = useSelector((state) => state.session.token);

  useEffect(() => {
    let isActive = true;
    const refetch = throttled(() => {
      dispatch(dataChanged());
      dispatch(sendOutbox());
    });
    async function reloadProfile() {
      const { data, error } = await callServer({ server, token }, { url: '/auth/me' });
      if (!isActive) return;
      if (data) dispatch(profileLoaded(data));
      else if (error.status === 401) dispatch(signedOut());
    }

    const socket = keepSocketOpen(
      { server, token },
      {
        onMessage({ type }) {
          if (type === 'ready' || type === 'settings.changed') reloadProfile();
          refetch();
        },
        onUnauthorized: reloadProfile,
      },
    );
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      // A phone cuts the sockets of an app in the background, and may not say so.
      socket.reopen();
      refetch();
    });
    const network = addNetworkStateListener(({ isConnected }) => (isConnected ? socket.reopen() : refetch()));

    return () => {
      isActive = false;
      socket.close();
      network.remove();
      foreground.remove();
      refetch.cancel();
    };
  }, [dispatch, server, token]);
}
