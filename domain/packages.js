import { shiftDay } from './calendar.js';

const WARN_FROM_SHARE = 0.8;
const WARN_DAYS_BEFORE_END = 14;

export const minutesLeft = (bought) => bought.minutes - bought.minutesUsed;
export const smsLeft = (bought) => bought.sms - bought.smsUsed;

/** Providers bill each started minute. */
export const billedMinutes = (durationSec) => Math.ceil((durationSec ?? 0) / 60);

export const isInService = ({ active, validFrom, validTo }, today) => active && validFrom <= today && today <= validTo;

export function packageStatus(bought, today) {
  if (!bought.active) return 'stopped';
  if (today < bought.validFrom) return 'upcoming';
  if (today > bought.validTo) return 'expired';
  return minutesLeft(bought) > 0 || (bought.kind === 'work_number' && smsLeft(bought) > 0) ? 'active' : 'used_up';
}

function allowanceWarning(name, used, allowed) {
  if (allowed === 0 || used < allowed * WARN_FROM_SHARE) return [];
  return used >= allowed ? `${name}_out` : `${name}_low`;
}

/** What its buyer should know about a package in service. */
export function packageWarnings(bought, today) {
  if (!isInService(bought, today)) return [];
  return [
    allowanceWarning('minutes', bought.minutesUsed, bought.minutes),
    allowanceWarning('sms', bought.smsUsed, bought.sms),
    bought.validTo <= shiftDay(today, WARN_DAYS_BEFORE_END) ? 'expiring' : [],
  ].flat();
}
