import { StyleSheet, View } from 'react-native';
import { cardShadow, colors, layout, radius, space } from '../constants/theme';
import { Icon, TintedIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A white card. `title` is its small capital heading, with `action` opposite. With `onPress` it is one button. */
export function Card({ title, action, onPress, style, children, ...props }) {
  const Box = onPress ? Touchable : View;
  return (
    <Box style={[styles.card, style]} onPress={onPress} {...props}>
      {title && (
        <View style={layout.row}>
          <Text variant="overline" role="heading" aria-level={2} style={layout.grow}>
            {title}
          </Text>
          {action}
        </View>
      )}
      {children}
    </Box>
  );
}

/** The usual list row: an icon, a title, `aside` opposite it, and lines of detail. */
export function RowCard({ icon, tone, title, details = [], aside, onPress, children, ...props }) {
  return (
    <Card onPress={onPress} {...props}>
      <View style={styles.row}>
        {icon && <TintedIcon name={icon} tone={tone} />}
        <View style={layout.grow}>
          <View style={styles.titleLine}>
            <Text variant="heading" lines={2}>
              {title}
            </Text>
            {aside}
          </View>
          {details.filter(Boolean).map((detail, index) => (
            <Text key={index} variant="caption">
              {detail}
            </Text>
          ))}
        </View>
        {onPress && <Icon name="chevron-forward" size={16} />}
      </View>
      {children}
    </Card>
  );
}

/** A label with its value opposite. Nothing is drawn for a missing value. */
export function Fact({ label, value, strong, tone }) {
  if (value === null || value === undefined || value === '') return null;
  return (
    <View style={styles.fact}>
      <Text color={colors.muted} style={styles.factLabel}>
        {label}
      </Text>
      <Text variant={strong ? 'heading' : 'strong'} tone={tone} style={styles.factValue} selectable>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.card, padding: space.lg, gap: space.md, ...cardShadow },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  fact: { flexDirection: 'row', justifyContent: 'space-between', gap: space.lg },
  factLabel: { flexShrink: 0, maxWidth: '65%' },
  factValue: { textAlign: 'right' },
});
