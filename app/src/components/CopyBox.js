import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../constants/theme';
import { useToast } from '../redux/toast';
import { IconButton } from './Button';
import { Text } from './Text';

/** Text that must be taken exactly, such as a key or a command, with a button that copies it. */
export function CopyBox({ label, text }) {
  const { t } = useTranslation();
  const toast = useToast();

  async function copy() {
    if (!(await setStringAsync(text))) throw new Error(t('copyBox.failed'));
    toast(t('copyBox.copied'));
  }
  return (
    <View>
      <View style={layout.row}>
        <Text variant="label" style={layout.grow}>
          {label}
        </Text>
        <IconButton icon="copy-outline" tone="blue" label={t('copyBox.copy', { label })} onPress={copy} />
      </View>
      <Text selectable style={styles.code}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  code: {
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.hairline,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 12,
    lineHeight: 18,
  },
});
