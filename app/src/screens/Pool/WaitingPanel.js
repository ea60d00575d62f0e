import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { useOpen } from '../../navigation/AreasContext';
import { useWaitingLeads } from '../../redux/endpoints/routing';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { describePoolReason } from '../Leads/useStanding';

/** Says how many pool leads have waited too long for a person, and opens the one that has waited longest. */
export function WaitingPanel() {
  const { t } = useTranslation();
  const open = useOpen();
  const { relative } = useFormat();
  const { count, countLimit, minutes, oldest } =
    useWaitingLeads({}, { skip: useProfile().role !== 'admin' }).data ?? {};
  if (!oldest) return null;
  const { id, name, statusSince } = oldest;
  return (
    <RowCard
      icon="hourglass-outline"
      tone="red"
      title={t(count < countLimit ? 'pool.waiting' : 'pool.waitingAndMore', { count, minutes })}
      details={[t('pool.longest', { name }), joinParts(describePoolReason(oldest, t), relative(statusSince))]}
      onPress={() => open('Lead', { id })}
    />
  );
}
