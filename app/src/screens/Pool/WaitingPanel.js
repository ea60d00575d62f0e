import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { OptionList } from '../../components/Picker';
import { Text } from '../../components/Text';
import { useOpen } from '../../navigation/AreasContext';
import { useWaitingLeads } from '../../redux/endpoints/routing';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';

/** The pool leads that have waited too long for a person, longest first. */
export function WaitingPanel() {
  const { t } = useTranslation();
  const open = useOpen();
  const { relative } = useFormat();
  const { count, countLimit, minutes, items } = useWaitingLeads({}, { skip: useProfile().role !== 'admin' }).data ?? {};
  if (!count) return null;
  const options = items.map(({ id, name, poolReason, status, statusSince }) => ({
    value: id,
    label: name,
    detail: joinParts(t(`leads.poolReason.${poolReason ?? status}`), relative(statusSince)),
  }));
  return (
    <Card title={t('pool.waitingTitle')}>
      <Text variant="strong" tone="orange">
        {t(count < countLimit ? 'pool.waiting' : 'pool.waitingAndMore', { count, minutes })}
      </Text>
      <OptionList options={options} onChoose={(id) => open('Lead', { id })} />
    </Card>
  );
}
