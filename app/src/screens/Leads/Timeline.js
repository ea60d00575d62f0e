import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TintedIcon } from '../../components/Icon';
import { Loaded } from '../../components/QueryStates';
import { Text } from '../../components/Text';
import { colors, layout, space } from '../../constants/theme';
import { useContributions } from '../../navigation/AreasContext';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';

function Entry({ event, describe, isLast }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone, title, details = [] } = describe(event, { t, format });
  const { from, to } = event.data;
  const move =
    typeof from === 'string' &&
    from !== to &&
    t('timeline.move', { from: t(`leads.status.${from}`), to: t(`leads.status.${to}`) });

  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <TintedIcon name={icon} tone={tone} size={34} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[layout.grow, !isLast && styles.spaced]}>
        <Text variant="strong">{title}</Text>
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} selectable>
            {detail}
          </Text>
        ))}
        <Text variant="caption">
          {joinParts(move, event.actorName ?? t(`timeline.actor.${event.actorKind}`), format.dateTime(event.at))}
        </Text>
      </View>
    </View>
  );
}

/** Each area's `timeline` maps its event types to `(event, { t, format }) => ({ icon, tone, title, details })`. */
export function Timeline({ query }) {
  const { t } = useTranslation();
  const describers = Object.assign({}, ...useContributions('timeline'));
  const events = query.items.filter(({ type }) => type in describers);
  return (
    <Card title={t('timeline.title')} testID="timeline">
      <Loaded query={query}>
        {() => (
          <View>
            {events.map((event, index) => (
              <Entry
                key={event.id}
                event={event}
                describe={describers[event.type]}
                isLast={index === events.length - 1}
              />
            ))}
          </View>
        )}
      </Loaded>
      {query.hasNextPage && <Button kind="link" title={t('timeline.earlier')} onPress={() => query.fetchNextPage()} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  spaced: { paddingBottom: space.lg },
});
