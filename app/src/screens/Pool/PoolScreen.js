import { useTranslation } from 'react-i18next';
import { LeadListScreen } from '../Leads/LeadListScreen';

const VIEWS = ['pool', 'cleansing', 'unmatched', 'recalled', 'inStores'];

export function PoolScreen() {
  const { t } = useTranslation();
  return <LeadListScreen title={t('screens.Pool')} views={VIEWS} />;
}
