import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../constants/theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({ label, value, tone = 'blue' }) {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      style={styles.track}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round },
});
