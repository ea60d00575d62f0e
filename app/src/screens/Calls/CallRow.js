import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { TintedIcon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RATING_TONES } from '../../constants/leadLooks';
import { layout, space } from '../../constants/theme';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { CallButtons, hasButtons } from './CallButtons';
import { lookOf, standingOf } from './callLooks';

function RatingBadge({ call }) {
  const { t } = useTranslation();
  return <Badge text={t('leads.ratingAndScore', call)} tone={RATING_TONES[call.rating]} />;
}

function Standing({ call }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.standing}>
      <Text variant="strong" tone={lookOf(call).tone}>
        {standingOf(call, { t, format })}
      </Text>
      {call.transcriptSummary && <Text lines={3}>{call.transcriptSummary}</Text>}
    </View>
  );
}

const lengthOf = ({ durationSec }, t) => durationSec > 0 && t('robot.seconds', { count: durationSec });
const timeOf = (call, format) => format.relative(call.finishedAt ?? call.requestedAt);

export const callColumns = (view, { t, format }) => [
  {
    title: t('robot.column.lead'),
    flex: 3,
    cell: (call) => [call.leadName, joinParts(call.sourceName, call.storeName)],
  },
  { title: t('robot.column.rating'), flex: 1.2, cell: (call) => <RatingBadge call={call} /> },
  { title: t('robot.column.standing'), flex: 4, cell: (call) => <Standing call={call} /> },
  {
    title: t('robot.column.call'),
    flex: 2.2,
    cell: (call) => [t(`robot.purpose.${call.purpose}`), joinParts(timeOf(call, format), lengthOf(call, t))],
  },
  { width: view === 'waiting' ? 224 : 124, cell: (call) => <CallButtons call={call} /> },
];

export function CallRow({ call, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone } = lookOf(call);
  const meta = joinParts(
    t(`robot.purpose.${call.purpose}`),
    call.sourceName,
    call.storeName,
    lengthOf(call, t),
    timeOf(call, format),
  );

  return (
    <Card testID="call-row">
      <Touchable style={styles.row} onPress={onPress}>
        <TintedIcon name={icon} tone={tone} />
        <View style={[layout.grow, layout.tight]}>
          <View style={layout.row}>
            <Text variant="heading" lines={1} style={layout.grow}>
              {call.leadName}
            </Text>
            <RatingBadge call={call} />
          </View>
          <Standing call={call} />
          <Text variant="caption">{meta}</Text>
        </View>
      </Touchable>
      {hasButtons(call) && (
        <View style={layout.wrap}>
          <CallButtons call={call} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  standing: { flexShrink: 1, gap: space.xs },
});
