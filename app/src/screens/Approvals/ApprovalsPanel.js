import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { useOpen } from '../../navigation/AreasContext';
import { useApprovals } from '../../redux/endpoints/routing';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';

const NAMED = 2;

export function ApprovalsPanel() {
  const { t } = useTranslation();
  const open = useOpen();
  const { role } = useProfile();
  const { items, hasNextPage } = useApprovals({ status: 'pending', forMe: true }, { skip: role === 'consultant' });
  if (items.length === 0) return null;
  return (
    <RowCard
      icon="checkmark-circle-outline"
      tone="orange"
      title={t(hasNextPage ? 'approvals.waitingAndMore' : 'approvals.waiting', { count: items.length })}
      details={items.slice(0, NAMED).map(({ type, leadName }) => joinParts(t(`approvals.type.${type}`), leadName))}
      onPress={() => open('Approvals', { view: role === 'admin' ? 'forMe' : 'pending' })}
    />
  );
}
