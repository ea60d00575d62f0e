import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, Fact } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Loaded } from '../../components/QueryStates';
import { Text } from '../../components/Text';
import { Tiles } from '../../components/Tiles';
import { colors, layout, radius, tones } from '../../constants/theme';
import { useRobotResults } from '../../redux/endpoints/calls';
import { useFormat } from '../../utils/useFormat';
import { usePeriod } from '../../utils/usePeriod';
import { CALL_LOOKS, resultName } from './callLooks';

const PERIODS = [7, 30, 90];

function SourceResults({ source: { sourceName, calls, results } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const parts = Object.entries(results).filter(([, count]) => count > 0);
  return (
    <View style={layout.tight}>
      <View style={layout.row}>
        <Text variant="heading" style={layout.grow}>
          {sourceName}
        </Text>
        <Text variant="strong">{t('robot.calls', { count: calls })}</Text>
      </View>
      <View style={styles.bar} aria-hidden>
        {parts.map(([result, count]) => (
          <View
            key={result}
            style={[styles.part, { flex: count, backgroundColor: tones[CALL_LOOKS[result].tone].ink }]}
          />
        ))}
      </View>
      {parts.map(([result, count]) => (
        <Fact
          key={result}
          label={resultName(result, t)}
          value={t('robot.share', { number: format.number(count), percent: Math.round((100 * count) / calls) })}
          tone={CALL_LOOKS[result].tone}
        />
      ))}
    </View>
  );
}

function StoreChecks({ store }) {
  const { t } = useTranslation();
  const tiles = [
    { label: t('robot.checks.contacted'), value: store.contacted, tone: 'green' },
    { label: t('robot.checks.notContacted'), value: store.notContacted, tone: 'red' },
    { label: t('robot.checks.followUps'), value: store.followUps, tone: 'blue' },
  ];
  return (
    <View style={layout.tight}>
      <Text variant="heading">{store.storeName}</Text>
      <Tiles tiles={tiles} />
      {store.disputed > 0 && (
        <Text variant="caption" tone="orange">
          {t('robot.checks.disputed', { count: store.disputed })}
        </Text>
      )}
    </View>
  );
}

export function RobotResults() {
  const { t } = useTranslation();
  const [days, setDays] = usePeriod(PERIODS);
  const periods = PERIODS.map((count) => ({ value: count, label: t('robot.lastDays', { count }) }));
  return (
    <ScrollView contentContainerStyle={layout.content} tabIndex={0}>
      <Chips label={t('robot.period')} options={periods} value={days} onChange={setDays} />
      <Loaded query={useRobotResults({ days })}>
        {({ bySource, byStore }) => (
          <>
            <Card title={t('robot.bySource')}>
              {bySource.map((source) => (
                <SourceResults key={source.sourceId} source={source} />
              ))}
              {bySource.length === 0 && <Text color={colors.muted}>{t('robot.noResults')}</Text>}
            </Card>
            <Card title={t('robot.checks.title')}>
              <Text color={colors.muted}>{t(byStore.length > 0 ? 'robot.checks.hint' : 'robot.checks.none')}</Text>
              {byStore.map((store) => (
                <StoreChecks key={store.storeId} store={store} />
              ))}
            </Card>
          </>
        )}
      </Loaded>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, borderRadius: radius.round, overflow: 'hidden' },
  part: { height: 10 },
});
