import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EXPORT_FORMATS, exportName } from '../../../../domain/schemas/reports';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { layout, radius, space } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useReport, useReportRows } from '../../redux/endpoints/reports';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { useIsWide } from '../../utils/useIsWide';
import { useDownload } from '../../utils/useTransfers';
import { useFilters } from './useFilters';
import { useWording } from './useWording';

const HEADINGS = ['column.customer', 'column.detail', 'level.store', 'level.owner', 'column.time'];

/** The screen and id of the record that a row stands for. */
function recordOf({ orderId, testDriveId, leadId }) {
  if (orderId) return ['Order', { id: orderId }];
  if (testDriveId) return ['TestDrive', { id: testDriveId }];
  return leadId && ['Lead', { id: leadId }];
}

const Cells = ({ cells, variant }) =>
  cells.map((cell, index) => (
    <Text key={index} variant={variant ?? (index === 0 ? 'strong' : 'body')} lines={2} style={layout.grow}>
      {cell}
    </Text>
  ));

function Row({ row, report: { groupedBy, measure, measures, timeZone } }) {
  const { t, i18n } = useTranslation();
  const open = useOpen();
  const wording = useWording();
  const isWide = useIsWide();
  const { unit } = measures[measure];

  const record = recordOf(row);
  const onPress = record ? () => open(...record) : undefined;
  const customer = row.name ?? t('reports.withheld');
  const kind = groupedBy && groupedBy !== unit && wording.kind(groupedBy, row.kind, row.kindName);
  const detail = joinParts(kind, wording.amount(row.amount, unit));
  const store = row.storeName ?? t('reports.nobody.store');
  const time = new Date(row.at).toLocaleString(i18n.language, { dateStyle: 'medium', timeStyle: 'short', timeZone });

  return isWide ? (
    <Card style={[layout.row, styles.tableRow]} onPress={onPress}>
      <Cells cells={[customer, detail, store, row.ownerName, time]} />
    </Card>
  ) : (
    <RowCard title={customer} details={[joinParts(detail, time), joinParts(store, row.ownerName)]} onPress={onPress} />
  );
}

export function ReportRowsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const download = useDownload();
  const isWide = useIsWide();
  const { name, measure, kind } = useRoute().params;
  const filters = useFilters();
  const query = { ...filters.query, measure };
  const figures = useReport({ ...query, name });
  const rows = useReportRows({ ...query, name, kind });

  const report = figures.data;
  const group = report?.kinds.find((other) => other.kind === kind);
  const count = kind ? (group?.count ?? 0) : report?.total;
  const exportAs = (extension) =>
    download(`/reports/${encodeURIComponent(name)}/rows`, {
      name: `${exportName(name, query)}.${extension}`,
      params: { ...query, kind, format: extension },
    });

  const footer = count > 0 && (
    <View style={layout.wrap}>
      {EXPORT_FORMATS.map((extension) => (
        <Button
          key={extension}
          kind="outline"
          grow
          icon="download-outline"
          title={t(`reports.export.${extension}`)}
          onPress={() => exportAs(extension)}
        />
      ))}
    </View>
  );
  const header = count > 0 && (
    <>
      <Text variant="strong">
        {joinParts(
          t('reports.rows', { count, number: format.number(count) }),
          group && wording.kind(report.groupedBy, kind, group.name),
        )}
      </Text>
      {isWide && (
        <View style={[layout.row, styles.headings]}>
          <Cells variant="overline" cells={HEADINGS.map((key) => t(`reports.${key}`))} />
        </View>
      )}
    </>
  );

  return (
    <Screen
      title={t(report ? `reports.measure.${report.measure}.name` : 'screens.ReportRows')}
      subtitle={filters.summary}
      footer={footer}
    >
      <PagedList
        // Rows are worded by the report, so the list shows its loading and failure first.
        query={report ? rows : { ...figures, items: [], onRowsInView: rows.onRowsInView }}
        header={header}
        row={(row) => <Row row={row} report={report} />}
        empty={<Empty icon="stats-chart-outline" title={t('reports.nothing')} hint={t('reports.nothingHint')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headings: { paddingHorizontal: space.lg },
  tableRow: { paddingVertical: space.sm, marginBottom: -space.sm, borderRadius: radius.control },
});
