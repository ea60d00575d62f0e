import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { TintedIcon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RATING_TONES } from '../../constants/leadLooks';
import { layout, space } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { CallButtons, hasButtons } from './CallButtons';
import { lookOf, standingOf } from './callLooks';

export function CallRow({ call }) {
  const { t } = useTranslation();
  const open = useOpen();
  const format = useFormat();
  const { icon, tone } = lookOf(call);
  const meta = joinParts(
    t(`robot.purpose.${call.purpose}`),
    call.sourceName,
    call.storeName,
    call.durationSec > 0 && t('robot.seconds', { count: call.durationSec }),
    format.relative(call.finishedAt ?? call.requestedAt),
  );

  return (
    <Card testID="call-row">
      <Touchable style={styles.row} onPress={() => open('Lead', { id: call.leadId })}>
        <TintedIcon name={icon} tone={tone} />
        <View style={[layout.grow, layout.tight]}>
          <View style={layout.row}>
            <Text variant="heading" lines={1} style={layout.grow}>
              {call.leadName}
            </Text>
            <Badge text={t('leads.ratingAndScore', call)} tone={RATING_TONES[call.rating]} />
          </View>
          <Text variant="strong" tone={tone}>
            {standingOf(call, { t, format })}
          </Text>
          {call.transcriptSummary && <Text lines={3}>{call.transcriptSummary}</Text>}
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

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md } });
