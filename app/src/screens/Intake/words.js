import { joinParts } from '../../utils/joinParts';

/** What a submission is called, from whichever of its fields it has. */
export const titleOf = ({ fields, externalId }, t) =>
  String(fields.name || fields.phone || fields.email || externalId || t('intake.unnamed'));

/** What a receiver answered to one webhook. */
export const answerOf = ({ status, reply }, t) =>
  joinParts(status ? t('deliveries.answered', { status }) : t('deliveries.unanswered'), reply);
