import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useApprovals } from '../../redux/endpoints/routing';
import { useProfile } from '../../redux/session';
import { ApprovalCard } from './ApprovalCard';

const VIEWS_BY_ROLE = {
  admin: ['pending', 'forMe', 'approved', 'rejected'],
  manager: ['pending', 'approved', 'rejected'],
};

export function ApprovalsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const views = VIEWS_BY_ROLE[useProfile().role];
  const view = route.params?.view ?? 'pending';
  const filters = view === 'forMe' ? { status: 'pending', forMe: true } : { status: view };
  const empty =
    filters.status === 'pending'
      ? { title: t('approvals.none'), hint: t('approvals.noneHint') }
      : { title: t('approvals.noneDecided') };

  return (
    <Screen title={t('screens.Approvals')}>
      <Tabs
        options={views.map((value) => ({ value, label: t(`approvals.view.${value}`) }))}
        value={view}
        onChange={(value) => navigation.setParams({ view: value })}
      />
      <PagedList
        query={useApprovals(filters)}
        row={(approval) => <ApprovalCard approval={approval} />}
        empty={<Empty icon="checkmark-done-outline" {...empty} />}
      />
    </Screen>
  );
}
