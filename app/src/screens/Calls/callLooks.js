import { joinParts } from '../../utils/joinParts';

export const CALL_LOOKS = {
  waiting: { icon: 'hourglass-outline', tone: 'blue' },
  calling: { icon: 'call', tone: 'purple' },
  reachable_interested: { icon: 'checkmark-circle', tone: 'green' },
  reachable_not: { icon: 'remove-circle', tone: 'teal' },
  unreachable: { icon: 'notifications-off', tone: 'orange' },
  invalid_number: { icon: 'close-circle', tone: 'red' },
  failed: { icon: 'warning', tone: 'grey' },
  cancelled: { icon: 'ban', tone: 'grey' },
};

export const KIND_LOOKS = {
  robot: { icon: 'headset-outline', tone: 'purple' },
  work_number: { icon: 'call-outline', tone: 'green' },
};

export const lookOf = ({ result, state }) => CALL_LOOKS[result === 'pending' ? state : result];

export const resultName = (result, t) => t([`callResults.${result}`, `robot.result.${result}`]);

/** Where a call stands, in one line: why it waits and until when, or how it ended. */
export function standingOf({ state, result, reason, waitsUntil }, { t, format }) {
  if (state === 'calling') return t('robot.onTheLine');
  if (state === 'finished') return joinParts(resultName(result, t), reason && t(`robot.ended.${reason}`));
  return joinParts(t(`robot.waits.${reason}`), waitsUntil && t('robot.until', { time: format.dateTime(waitsUntil) }));
}
