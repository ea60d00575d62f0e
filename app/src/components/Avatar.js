import { StyleSheet, View } from 'react-native';
import { colors, layout, radius } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const initialsOf = (name) =>
  (name.match(/(?:^|\s)\p{L}/gu) ?? ['#']).slice(0, 2).join('').replace(/\s/g, '').toUpperCase();

export function Avatar({ name, size = 44, ticked }) {
  return (
    <View style={[layout.centered, styles.circle, ticked && styles.ticked, { width: size, height: size }]} aria-hidden>
      {ticked ? (
        <Icon name="checkmark" color={colors.onDark} />
      ) : (
        <Text variant="strong" color={colors.onDark} allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, backgroundColor: colors.primary },
  ticked: { backgroundColor: colors.accent },
});
