import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../../domain/lifecycle';
import { barToCalling } from '../../../../domain/robot';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';

const hasPassed = (time) => Boolean(time) && new Date(time) <= new Date();

const isBarred = (lead) => lead.status === 'cleansing' && barToCalling(lead);

export const describePoolReason = (lead, t) =>
  t(`leads.poolReason.${lead.poolReason ?? (isBarred(lead) || lead.status)}`);

/** What the lead is waiting for, as `{ text, tone }`: its deadline in a store, its reason and age in the pool. */
export function useStanding(lead) {
  const { t } = useTranslation();
  const { relative } = useFormat();
  const dueAt = lead.overdueSince ?? lead.nextFollowUpAt;
  if (lead.overdueSince || hasPassed(dueAt))
    return { text: t('leads.overdue', { when: relative(dueAt) }), tone: 'red' };
  const when = relative(lead.statusSince);
  if (hasPassed(lead.untouchedAt)) return { text: t('leads.untouched'), tone: 'orange' };
  if (dueAt) return { text: t('leads.due', { when: relative(dueAt) }), tone: 'grey' };
  if (!isOpen(lead))
    return { text: joinParts(t(`leads.closed.${lead.status}`, { when }), lead.lostReason), tone: 'grey' };
  const reason = describePoolReason(lead, t);
  return { text: joinParts(reason, when), tone: lead.status === 'cleansing' && !isBarred(lead) ? 'grey' : 'orange' };
}
