import { useTranslation } from 'react-i18next';
import { useProfile } from '../../redux/session';
import { LeadListScreen } from './LeadListScreen';

const VIEWS_BY_ROLE = {
  admin: ['all', 'open', 'overdue'],
  manager: ['all', 'unassigned', 'untouched', 'fresh', 'overdue'],
  consultant: ['all', 'fresh', 'overdue', 'inStores'],
};

export function LeadsScreen() {
  const { t } = useTranslation();
  return <LeadListScreen title={t('screens.Leads')} views={VIEWS_BY_ROLE[useProfile().role]} />;
}
