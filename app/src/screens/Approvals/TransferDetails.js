import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/Card';

export function TransferDetails({ approval }) {
  const { t } = useTranslation();
  return (
    <>
      <Fact label={t('approvals.from')} value={approval.details.ownerName ?? t('leads.view.unassigned')} />
      <Fact label={t('approvals.to')} value={approval.requesterName} />
    </>
  );
}
