import { StyleSheet, View } from 'react-native';
import { layout, radius, space, tones } from '../constants/theme';
import { translateMessage } from '../lib/i18n';
import { Icon } from './Icon';
import { Text } from './Text';

/** A tinted line of explanation. One short `action` goes beside it, and children go below. */
export function Banner({ text, tone = 'blue', icon = 'information-circle-outline', action, children }) {
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].tint }]} role={tone === 'red' ? 'alert' : undefined}>
      <View style={layout.row}>
        <Icon name={icon} color={tones[tone].ink} />
        <Text tone={tone} style={layout.grow}>
          {text}
        </Text>
        {action}
      </View>
      {children && <View style={layout.wrap}>{children}</View>}
    </View>
  );
}

/** Shows a refusal from the server, if there is one. */
export function ErrorBanner({ error, ...props }) {
  if (!error) return null;
  const icon = error.code === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline';
  return <Banner tone="red" icon={icon} text={translateMessage(error.message)} {...props} />;
}

const styles = StyleSheet.create({ banner: { padding: space.md, gap: space.sm, borderRadius: radius.control } });
