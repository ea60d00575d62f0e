import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ text, icon, active, ...props }) {
  const ink = active ? colors.onDark : colors.text;
  return (
    <Touchable {...props}>
      <View style={[styles.chip, active && styles.active]}>
        <Text variant="strong" color={ink} lines={1}>
          {text}
        </Text>
        {icon && <Icon name={icon} size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

/** One of `options`, each `{ value, label }`. With `multiple`, the value is a list. With `optional`, a second tap clears. */
export function Chips({ label, options, value, onChange, multiple, optional }) {
  const isChosen = (option) => (multiple ? (value ?? []).includes(option) : value === option);
  function choose(option) {
    if (multiple) onChange(isChosen(option) ? value.filter((other) => other !== option) : [...(value ?? []), option]);
    else onChange(optional && isChosen(option) ? null : option);
  }
  return (
    <ChipRow role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          text={option.label}
          active={isChosen(option.value)}
          role={multiple ? 'checkbox' : 'radio'}
          aria-checked={isChosen(option.value)}
          onPress={() => choose(option.value)}
        />
      ))}
    </ChipRow>
  );
}

export const ChipRow = (props) => <View style={styles.row} {...props} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: 280,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: { backgroundColor: colors.primary, borderColor: colors.primary },
});
