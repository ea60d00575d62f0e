let offset = 0;

/** Business time. Nothing reads `Date.now()` or SQL `now()` for it, so tests and the demo can move it. */
export const clock = {
  now: () => new Date(Date.now() + offset),
  set(instant) {
    offset = new Date(instant).getTime() - Date.now();
  },
  advance(milliseconds) {
    offset += milliseconds;
  },
  reset() {
    offset = 0;
  },
};
