import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../constants/theme';

/** The figure that a screen is about, on a navy band. */
export function Total({ label, value, detail }) {
  return (
    <View style={styles.band} aria-live="polite">
      <Text variant="overline" color={colors.mutedOnDark}>
        {label}
      </Text>
      <Text variant="display" color={colors.onDark}>
        {value}
      </Text>
      {detail && (
        <Text variant="caption" color={colors.mutedOnDark}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.primary,
  },
});
