import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/Card';
import { Text } from '../../components/Text';

export function TransferDetails({ approval }) {
  const { t } = useTranslation();
  return (
    <>
      <Fact label={t('approvals.from')} value={approval.details.ownerName ?? t('leads.view.unassigned')} />
      <Fact label={t('approvals.to')} value={approval.requesterName} />
      {approval.details.isClosed && <Text variant="caption">{t('approvals.reopens')}</Text>}
    </>
  );
}
