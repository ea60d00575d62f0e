import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { TintedIcon } from '../../components/Icon';
import { Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { layout, space } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useReportOverview } from '../../redux/endpoints/reports';
import { useFormat } from '../../utils/useFormat';
import { useIsWide } from '../../utils/useIsWide';
import { Bars } from './Bars';
import { FilterBar } from './FilterBar';
import { REPORT_LOOKS } from './looks';
import { useFilters } from './useFilters';
import { useWording } from './useWording';

function Funnel({ overview: { reports, measures }, onOpen }) {
  const { t } = useTranslation();
  const [first] = reports.funnel;
  const received = measures[first].count;
  // Steps also count leads from before the period, so in a short one they can outnumber those received.
  const hasShares = received > 0 && reports.funnel.every((measure) => measures[measure].count <= received);
  const bars = reports.funnel.map((measure) => {
    const { count } = measures[measure];
    const label = t(`reports.measure.${measure}.name`);
    const percent = Math.round((100 * count) / received);
    return {
      key: measure,
      label: measure !== first && hasShares ? t('reports.shareOfReceived', { label, percent }) : label,
      count,
      tone: measure === reports.funnel.at(-1) ? 'green' : 'blue',
      onPress: () => onOpen(measure),
    };
  });
  return (
    <Card title={t('reports.name.funnel')}>
      <View>
        <Bars bars={bars} />
      </View>
      <Text variant="caption">{t(hasShares ? 'reports.funnelShares' : 'reports.funnelCounts')}</Text>
    </Card>
  );
}

function ReportTile({ name, figure, cancelled, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const summary = useWording().summary(figure);
  const { icon, tone } = REPORT_LOOKS[name];
  return (
    <Card style={[styles.tile, useIsWide() && styles.wideTile]} onPress={onPress}>
      <View style={layout.wrap}>
        <TintedIcon name={icon} tone={tone} size={36} square />
        <Text variant="figure" tone={tone}>
          {format.number(figure.count)}
        </Text>
      </View>
      <View>
        <Text variant="strong">{t(`reports.name.${name}`)}</Text>
        {summary && <Text variant="caption">{summary}</Text>}
        {cancelled > 0 && (
          <Text variant="caption" tone="red">
            {t('reports.cancelledToo', { shown: format.number(cancelled) })}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const open = useOpen();
  const filters = useFilters();
  const openReport = (name, measure) => open('Report', { ...filters.params, name, measure });

  return (
    <Screen title={t('screens.Reports')} subtitle={filters.summary} scroll>
      <FilterBar filters={filters} />
      <Loaded query={useReportOverview(filters.query)}>
        {(overview) => (
          <>
            <Funnel overview={overview} onOpen={(measure) => openReport('funnel', measure)} />
            <View style={styles.grid}>
              {Object.keys(REPORT_LOOKS).map((name) => (
                <ReportTile
                  key={name}
                  name={name}
                  figure={overview.measures[overview.reports[name][0]]}
                  cancelled={name === 'orders' && overview.measures.cancellations.count}
                  onPress={() => openReport(name)}
                />
              ))}
            </View>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, flexBasis: '40%', justifyContent: 'flex-start', gap: space.sm },
  wideTile: { flexBasis: '30%' },
});
