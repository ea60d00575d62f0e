import { useSyncExternalStore } from 'react';

export const DOUBLE_TAP_MS = 500;

const listeners = new Set();
let holds = 0;

function changeHolds(by) {
  holds += by;
  for (const listener of listeners) listener();
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function hold() {
  changeHolds(1);
  setTimeout(changeHolds, DOUBLE_TAP_MS, -1);
}

/**
 * For a control that brings the next record's under the same thumb. Pressing one calls `hold()`, and all of them are
 * disabled while `isHeld`, so that a double tap cannot decide two records.
 */
export const useTapGuard = () => ({ hold, isHeld: useSyncExternalStore(subscribe, () => holds > 0) });
