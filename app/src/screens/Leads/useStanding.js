import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../../domain/lifecycle';
import { useFormat } from '../../utils/useFormat';

/** What the lead is waiting for, as `{ text, tone }`: its deadline in a store, its reason and age in the pool. */
export function useStanding(lead) {
  const { t } = useTranslation();
  const { relative } = useFormat();
  const dueAt = lead.overdueSince ?? lead.nextFollowUpAt;
  if (dueAt) {
    const isOverdue = Boolean(lead.overdueSince) || new Date(dueAt) <= new Date();
    return {
      text: t(isOverdue ? 'leads.overdue' : 'leads.due', { when: relative(dueAt) }),
      tone: isOverdue ? 'red' : 'grey',
    };
  }
  if (!isOpen(lead)) return { text: lead.lostReason ?? relative(lead.statusSince), tone: 'grey' };
  const reason = t(`leads.poolReason.${lead.poolReason ?? lead.status}`);
  return { text: `${reason} · ${relative(lead.statusSince)}`, tone: lead.status === 'cleansing' ? 'grey' : 'orange' };
}
