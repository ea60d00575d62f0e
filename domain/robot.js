import { currentOrNextPeriod } from './calendar.js';

/** A lead whose own accepted calls fail this often is left to a person. */
export const FAILURE_LIMIT = 5;

const PURPOSES = { cleansing: 'cleansing', recalled: 'recall' };

/** What a call to the lead would be for, or undefined where it awaits none. */
export const purposeOfCall = (lead) => PURPOSES[lead.status];

/** Staff may also ask for a `new` lead to be called, which starts its cleansing. */
export const canRequestCall = (lead) => lead.status === 'new' || Boolean(purposeOfCall(lead));

/** Why the robot may not call the lead, or null. */
export function barToCalling({ phone, consent, doNotCall }) {
  if (doNotCall) return 'do_not_call';
  if (!phone) return 'no_phone';
  return consent ? null : 'no_consent';
}

/** Why a call is no longer wanted for the lead as it now stands, or null. */
export function whyUnwanted(call, lead) {
  if (purposeOfCall(lead) !== call.purpose || lead.storeId !== call.storeId) return 'lead_moved';
  return barToCalling(lead) ?? (call.dialled && call.dialled !== lead.phone ? 'number_changed' : null);
}

/** A customer from an offline source may be standing in the showroom. */
export const isCalledUnasked = (source) => source.autoCall ?? source.channel === 'online';

export const isAllDay = ({ from, to }) => from === '00:00' && to === '24:00';

/** `instant` itself within the calling hours, or else when they next open. */
export function nextCallingTime(instant, hours, timeZone) {
  const { opens } = currentOrNextPeriod(instant, Array(7).fill(hours), timeZone);
  return opens > instant ? opens : instant;
}
