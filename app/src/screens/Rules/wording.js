import { splitCondition } from '../../../../domain/scoring';
import { joinParts } from '../../utils/joinParts';

export const signed = (points) => (points < 0 ? `−${-points}` : `+${points}`);

export const nameIn = (records, id) => records.find((record) => record.id === id)?.name;

/** "Budget is at least 30000". */
export function describeRatingRule({ field, condition }, t) {
  const { operator, value } = splitCondition(condition);
  return [t(`rules.subject.${field}`), t(`rules.operator.${operator}`), value].join(' ').trim();
}

/** "North · Website": the leads that a dispatch rule takes. */
export const describeMatch = ({ region, sourceId }, sources, t) =>
  joinParts(
    region || t('rules.dispatch.anyRegion'),
    sourceId ? nameIn(sources, sourceId) : t('rules.dispatch.anySource'),
  );

export const describeUnreachable = ({ hiddenBy, servesRecalls }, t) =>
  t(servesRecalls ? 'rules.dispatch.onlyRecalls' : 'rules.dispatch.neverReached', { hiddenBy });

/** Which leads a trial or a conversion figure rests on. */
export const describeBasis = ({ days, total, sampled }, t) =>
  t(sampled < total ? 'rules.sampleBasis' : 'rules.basis', { days, sampled, count: total });
