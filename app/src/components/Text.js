import { StyleSheet, Text as NativeText } from 'react-native';
import { colors, tones, type } from '../constants/theme';

/** `variant` names a style of the theme's `type`. `tone` or `color` changes its colour. */
export function Text({ variant = 'body', tone, color = tones[tone]?.ink, lines, center, style, ...props }) {
  return (
    <NativeText
      numberOfLines={lines}
      style={[styles.text, type[variant], color && { color }, center && styles.center, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
});
