import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, tones } from '../constants/theme';

/** Decoration: the text or label beside it carries the meaning. */
export function Icon({ name, size = 20, color = colors.muted }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

/** An icon on its tone's tint: a circle, or with `square` a rounded square. */
export function TintedIcon({ name, tone = 'blue', size = 40, square }) {
  const shape = { width: size, height: size, backgroundColor: tones[tone].tint };
  return (
    <View style={[layout.centered, square ? styles.square : styles.circle, shape]}>
      <Icon name={name} size={size / 2} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { borderRadius: radius.control }, circle: { borderRadius: radius.round } });
