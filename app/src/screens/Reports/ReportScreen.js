import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DAY, shiftDay } from '../../../../domain/calendar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Tiles } from '../../components/Tiles';
import { TrendChart } from '../../components/TrendChart';
import { layout } from '../../constants/theme';
import { useReport } from '../../redux/endpoints/reports';
import { useProfile } from '../../redux/session';
import { useFormat } from '../../utils/useFormat';
import { Bars } from './Bars';
import { Breakdown } from './Breakdown';
import { FilterBar } from './FilterBar';
import { toneOf } from './looks';
import { useFilters } from './useFilters';
import { useWording } from './useWording';

const LONGEST_CHART_DAYS = 3660;

/** The server leaves out days with no count. A range of decades is cut to the days that have one. */
function everyDay(series, range) {
  const daysIn = ({ from, to }) => (Date.parse(to) - Date.parse(from)) / DAY + 1;
  const days = daysIn(range) > LONGEST_CHART_DAYS ? { from: series[0].day, to: series.at(-1).day } : range;
  const counts = new Map(series.map(({ day, count }) => [day, count]));
  return Array.from({ length: daysIn(days) }, (_, index) => shiftDay(days.from, index)).map((day) => ({
    day,
    count: counts.get(day) ?? 0,
  }));
}

function TrendCard({ report, tone, range, onOpenRows }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { measure, total, series } = report;
  const summary = useWording().summary(report.measures[measure]);
  const title = t(`reports.measure.${measure}.name`);
  return (
    <Card title={title} action={summary && <Badge text={summary} tone={tone} />}>
      <View style={layout.tight}>
        <Text variant="display">{format.number(total)}</Text>
        <Text variant="caption">{t(`reports.measure.${measure}.counts`)}</Text>
      </View>
      {total === 0 ? (
        <Text>{t('reports.nothingHint')}</Text>
      ) : (
        <>
          <TrendChart
            series={everyDay(series, range)}
            tone={tone}
            label={t('reports.byDay', { title })}
            onSelect={onOpenRows}
          />
          <Button kind="outline" icon="list-outline" title={t('reports.seeRows')} onPress={() => onOpenRows()} />
        </>
      )}
    </Card>
  );
}

function Figures({ name, report, filters }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const navigation = useNavigation();
  const { role } = useProfile();
  const { measure, measures, groupedBy, kinds } = report;
  const tone = toneOf(name, measure);
  const push = (screen, narrowed) => navigation.push(screen, { ...filters.params, name, measure, ...narrowed });

  const tiles = Object.entries(measures).map(([other, { count }]) => ({
    label: t(`reports.measure.${other}.name`),
    value: count,
    tone: other === measure ? tone : 'grey',
    onPress: () => filters.change({ measure: other }),
  }));
  const bars = kinds.map((group) => ({
    key: group.kind,
    label: wording.kind(groupedBy, group.kind, group.name),
    count: group.count,
    note: measures[measure].unit === 'money' && format.money(group.amount),
    tone,
    onPress: () => push('ReportRows', { kind: group.kind }),
  }));

  return (
    <>
      {tiles.length > 1 && (
        <Card>
          <Tiles tiles={tiles.slice(0, 2)} />
          {tiles.length > 2 && <Tiles tiles={tiles.slice(2)} />}
        </Card>
      )}
      <TrendCard report={report} tone={tone} range={filters.query} onOpenRows={(days) => push('ReportRows', days)} />
      {bars.length > 0 && (
        <Card title={t(`reports.by.${groupedBy}`)}>
          <Bars bars={bars} />
        </Card>
      )}
      {role !== 'consultant' && !filters.query.ownerId && (
        <Breakdown
          name={name}
          measure={measure}
          tone={tone}
          filters={filters}
          onNarrow={(party) => push('Report', party)}
        />
      )}
    </>
  );
}

export function ReportScreen() {
  const { t } = useTranslation();
  const { name, measure } = useRoute().params;
  const filters = useFilters();
  return (
    <Screen title={t([`reports.name.${name}`, 'screens.Report'])} subtitle={filters.summary} scroll>
      <FilterBar filters={filters} />
      <Loaded query={useReport({ ...filters.query, name, measure })}>
        {(report) => <Figures name={name} report={report} filters={filters} />}
      </Loaded>
    </Screen>
  );
}
