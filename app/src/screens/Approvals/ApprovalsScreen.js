import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useOpen } from '../../navigation/AreasContext';
import { useApprovals } from '../../redux/endpoints/routing';
import { useProfile } from '../../redux/session';
import { useFormat } from '../../utils/useFormat';
import { ApprovalCard } from './ApprovalCard';
import { TYPE_TONES } from './approvalLooks';

const VIEWS_BY_ROLE = {
  admin: ['pending', 'forMe', 'approved', 'rejected'],
  manager: ['pending', 'approved', 'rejected'],
};

/** Only decided requests make a table: a pending one needs its details in view. */
function useDecidedColumns(status) {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  return [
    { title: t('leads.column.customer'), flex: 3, cell: ({ leadName, storeName }) => [leadName, storeName] },
    {
      title: t('approvals.column.type'),
      flex: 2,
      cell: ({ type }) => <Badge text={t(`approvals.type.${type}`)} tone={TYPE_TONES[type]} />,
    },
    { title: t('approvals.column.asked'), flex: 3, cell: (each) => [each.requesterName, dateTime(each.createdAt)] },
    { title: t('approvals.column.decided'), flex: 3, cell: (each) => [each.deciderName, dateTime(each.decidedAt)] },
    status === 'rejected' && { title: t('common.reason'), flex: 4, cell: ({ reason }) => reason },
  ];
}

export function ApprovalsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const open = useOpen();
  const views = VIEWS_BY_ROLE[useProfile().role];
  const view = route.params?.view ?? 'pending';
  const filters = view === 'forMe' ? { status: 'pending', forMe: true } : { status: view };
  const isPending = filters.status === 'pending';
  const columns = useDecidedColumns(filters.status);
  const empty = isPending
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
        columns={isPending ? undefined : columns}
        pressOf={({ leadId }) =>
          () =>
            open('Lead', { id: leadId })
          }
        row={(approval) => <ApprovalCard approval={approval} />}
        empty={<Empty icon="checkmark-done-outline" {...empty} />}
      />
    </Screen>
  );
}
