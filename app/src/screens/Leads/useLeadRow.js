import { useTranslation } from 'react-i18next';
import { useOpen } from '../../navigation/AreasContext';
import { useProfile } from '../../redux/session';
import { useStanding } from './useStanding';

/** What a lead's card and its table row share. With a `selection`, a long press ticks the lead, and taps then tick others. */
export function useLeadRow(lead, selection) {
  const { t } = useTranslation();
  const open = useOpen();
  const { role } = useProfile();
  const tick = selection && (() => selection.toggle(lead));
  return {
    standing: useStanding(lead),
    holder: { admin: lead.storeName, manager: lead.ownerName ?? t('leads.view.unassigned') }[role],
    isTicked: Boolean(selection?.has(lead)),
    presses: { onLongPress: tick, onPress: selection?.isActive ? tick : () => open('Lead', { id: lead.id }) },
  };
}
