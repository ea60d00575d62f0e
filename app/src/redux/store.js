import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { AccessibilityInfo } from 'react-native';
import { forgetCopies, forgetCopy, loadCopies, readCopy, saveCopy } from '../lib/deviceCopies';
import { forgetDownloads } from '../lib/download';
import { clearReminders } from '../lib/reminders';
import { api } from './api';
import { followUpClosed, followUpFormSlice, followUpOpened } from './followUpForm';
import { freshnessSlice } from './freshness';
import { loadOutbox, outboxSlice } from './outbox';
import {
  profileLoaded,
  readSession,
  restored,
  saveSession,
  serverChosen,
  sessionSlice,
  signedIn,
  signedOut,
} from './session';
import { toastHidden, toastShown, toastSlice } from './toast';

const CALL_TO_LOG = 'call-to-log';
const TOAST_MS = 4000;

function createListeners() {
  const { middleware, startListening } = createListenerMiddleware();
  const on = (actions, effect) => startListening({ matcher: isAnyOf(...actions), effect });

  on([serverChosen, signedIn, profileLoaded, signedOut], (_action, { getState }) => saveSession(getState().session));
  on([signedIn], ({ payload }, { dispatch }) => dispatch(loadOutbox(payload.user.id)));
  on([signedOut], (_action, { dispatch }) => {
    dispatch(api.util.resetApiState());
    clearReminders();
    return Promise.all([forgetCopies(), forgetDownloads()]);
  });
  on([toastShown], async ({ payload: { text, tone } }, { cancelActiveListeners, delay, dispatch }) => {
    cancelActiveListeners();
    AccessibilityInfo.announceForAccessibility(text);
    await delay(tone === 'red' ? 2 * TOAST_MS : TOAST_MS);
    dispatch(toastHidden());
  });
  // A phone may close the app during a long call, and the log sheet should still be waiting afterwards.
  on([followUpOpened], ({ payload }) => payload.afterCall && saveCopy(CALL_TO_LOG, payload));
  on([followUpClosed], () => forgetCopy(CALL_TO_LOG));
  return middleware;
}

export function createStore() {
  return configureStore({
    reducer: {
      session: sessionSlice.reducer,
      revision: freshnessSlice.reducer,
      outbox: outboxSlice.reducer,
      followUpForm: followUpFormSlice.reducer,
      toast: toastSlice.reducer,
      api: api.reducer,
    },
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(createListeners()).concat(api.middleware),
  });
}

/** Brings back what the device holds, before the first screen is drawn. */
export const restoreDevice = () => async (dispatch) => {
  const session = await readSession().catch(() => null);
  await Promise.allSettled(
    session?.token ? [loadCopies(), dispatch(loadOutbox(session.profile.user.id))] : [forgetCopies()],
  );
  const callToLog = readCopy(CALL_TO_LOG);
  if (callToLog) dispatch(followUpOpened(callToLog));
  dispatch(restored(session));
};
