import { after, currentOrNextPeriod, HOUR } from './calendar.js';

/** The deadline `intervalHours` after `start`. One that falls in closed time moves to an hour after opening. */
export function deadlineAfter(start, intervalHours, { openingHours, timeZone }) {
  const deadline = after(start, intervalHours * HOUR);
  if (!openingHours) return deadline;
  const { opens } = currentOrNextPeriod(deadline, openingHours, timeZone);
  return opens > deadline ? after(opens, HOUR) : deadline;
}

/** The instant by which the store has been open for `duration` milliseconds since `start`. */
export function afterOpenTime(start, duration, store) {
  if (!store.openingHours) return after(start, duration);
  const { opens, closes } = currentOrNextPeriod(start, store.openingHours, store.timeZone);
  const from = opens > start ? opens : start;
  return closes - from >= duration ? after(from, duration) : afterOpenTime(closes, duration - (closes - from), store);
}

/** The deadlines that have passed by `now`, up to the one that recalls the lead, and the deadline that follows. */
export function missedDeadlines(lead, { intervalHours, maxMisses }, store, now) {
  const missed = [];
  let next = lead.nextFollowUpAt;
  while (next <= now) {
    missed.push(next);
    next = deadlineAfter(next, intervalHours, store);
    if (lead.misses + missed.length >= maxMisses) break;
  }
  return { missed, next };
}

/** The deadline after a change of rating or rule. It is never moved into the past, and a passed one stands. */
export function adjustedDeadline(lead, intervalHours, store, now) {
  if (lead.nextFollowUpAt <= now) return lead.nextFollowUpAt;
  const exact = deadlineAfter(lead.intervalStartedAt, intervalHours, store);
  if (exact > now) return exact;
  const fresh = deadlineAfter(now, intervalHours, store);
  return fresh < lead.nextFollowUpAt ? fresh : lead.nextFollowUpAt;
}

/**
 * When to warn that the coming deadline recalls the lead, or null while it does not: at the miss before it, or
 * halfway through the interval where the rule allows only one miss.
 */
export function warningTime({ misses, intervalStartedAt, nextFollowUpAt }, maxMisses) {
  if (misses < maxMisses - 1) return null;
  return misses > 0 ? intervalStartedAt : after(intervalStartedAt, (nextFollowUpAt - intervalStartedAt) / 2);
}
