import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { exportName } from '../../../../domain/schemas/reports';
import { RowCard } from '../../components/Card';
import { ExportButton } from '../../components/ExportButton';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useReport, useReportRows } from '../../redux/endpoints/reports';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { useFilters } from './useFilters';
import { useWording } from './useWording';

/** The screen and id of the record that a row stands for. */
function recordOf({ orderId, testDriveId, leadId }) {
  if (orderId) return ['Order', { id: orderId }];
  if (testDriveId) return ['TestDrive', { id: testDriveId }];
  return leadId && ['Lead', { id: leadId }];
}

/** The ways to write each part of one of the report's rows. */
function useCells(report) {
  const { t, i18n } = useTranslation();
  const wording = useWording();
  return {
    customer: (row) => row.name ?? t('reports.withheld'),
    detail(row) {
      const { groupedBy, measure, measures } = report;
      const { unit } = measures[measure];
      const kind = groupedBy && groupedBy !== unit && wording.kind(groupedBy, row.kind, row.kindName);
      return joinParts(kind, wording.amount(row.amount, unit));
    },
    store: (row) => row.storeName ?? t('reports.nobody.store'),
    time: ({ at }) =>
      new Date(at).toLocaleString(i18n.language, {
        dateStyle: 'medium',
        timeStyle: 'short',
        timeZone: report.timeZone,
      }),
  };
}

export function ReportRowsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const open = useOpen();
  const { name, measure, kind } = useRoute().params;
  const filters = useFilters();
  const query = { ...filters.query, measure };
  const figures = useReport({ ...query, name });
  const rows = useReportRows({ ...query, name, kind });

  const report = figures.data;
  const group = report?.kinds.find((other) => other.kind === kind);
  const count = kind ? (group?.count ?? 0) : report?.total;
  const { customer, detail, store, time } = useCells(report);
  const columns = [
    { title: t('reports.column.customer'), cell: customer },
    { title: t('reports.column.detail'), cell: (row) => [detail(row), row.remark] },
    { title: t('reports.level.store'), cell: store },
    { title: t('reports.level.owner'), cell: (row) => row.ownerName },
    { title: t('reports.column.time'), cell: time },
  ];

  const exportRows = (
    <ExportButton
      url={`/reports/${encodeURIComponent(name)}/rows`}
      name={exportName(name, query)}
      params={{ ...query, kind }}
    />
  );
  const header = count > 0 && (
    <View style={layout.row}>
      <Text variant="strong" style={layout.grow}>
        {joinParts(
          t('reports.rows', { count, number: format.number(count) }),
          group && wording.kind(report.groupedBy, kind, group.name),
        )}
      </Text>
      {exportRows}
    </View>
  );

  return (
    <Screen
      title={t(report ? `reports.measure.${report.measure}.name` : 'screens.ReportRows')}
      subtitle={filters.summary}
    >
      <PagedList
        // Rows are worded by the report, so the list shows its loading and failure first.
        query={report ? rows : { ...figures, items: [], onRowsInView: rows.onRowsInView }}
        header={header}
        columns={columns}
        pressOf={(row) => (recordOf(row) ? () => open(...recordOf(row)) : undefined)}
        row={(row, onPress) => (
          <RowCard
            title={customer(row)}
            details={[joinParts(detail(row), time(row)), joinParts(store(row), row.ownerName)]}
            onPress={onPress}
          />
        )}
        empty={<Empty icon="stats-chart-outline" title={t('reports.nothing')} hint={t('reports.nothingHint')} />}
      />
    </Screen>
  );
}
