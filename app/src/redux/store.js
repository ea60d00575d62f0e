import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { api } from './api';
import { freshnessSlice } from './freshness';
import { profileLoaded, saveSession, serverChosen, sessionSlice, signedIn, signedOut } from './session';
import { toastSlice } from './toast';

export function createStore() {
  const listeners = createListenerMiddleware();
  listeners.startListening({
    matcher: isAnyOf(serverChosen, signedIn, profileLoaded, signedOut),
    effect: (_action, { getState }) => saveSession(getState().session),
  });
  listeners.startListening({
    actionCreator: signedOut,
    effect: (_action, { dispatch }) => dispatch(api.util.resetApiState()),
  });

  return configureStore({
    reducer: {
      session: sessionSlice.reducer,
      revision: freshnessSlice.reducer,
      toast: toastSlice.reducer,
      api: api.reducer,
    },
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}
