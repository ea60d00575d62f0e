import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, layout, radius, space, tones } from '../../constants/theme';
import { useFormat } from '../../utils/useFormat';

/** Figures to compare, each `{ key, label, count, note?, tone, onPress? }`. The largest fills the width. */
export function Bars({ bars }) {
  const format = useFormat();
  const largest = Math.max(1, ...bars.map(({ count }) => count));
  return bars.map(({ key, label, count, note, tone, onPress }) => {
    const Box = onPress ? Touchable : View;
    const fill = { width: `${(100 * count) / largest}%`, backgroundColor: tones[tone].ink };
    return (
      <Box key={key} style={layout.tight} onPress={onPress}>
        <View style={layout.row}>
          <Text variant="strong" style={layout.grow}>
            {label}
          </Text>
          <Text variant="heading">{format.number(count)}</Text>
          <Icon name="chevron-forward" size={14} color={onPress ? colors.muted : colors.card} />
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, fill]} />
        </View>
        {note ? <Text variant="caption">{note}</Text> : null}
      </Box>
    );
  });
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radius.round, backgroundColor: colors.hairline },
  fill: { height: space.sm, borderRadius: radius.round },
});
