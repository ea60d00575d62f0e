import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../constants/theme';
import { Text } from './Text';

export function Badge({ text, tone = 'grey' }) {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      <Text variant="overline" tone={tone} lines={1}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.chip, maxWidth: '100%' },
});
