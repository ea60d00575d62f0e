import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '../constants/theme';
import { useKeyboardHeight } from '../utils/useKeyboardHeight';
import { IconButton } from './Button';
import { Text } from './Text';

/**
 * A screen's frame: the header with `actions`, the content, and a `footer` that stays in view above the keyboard.
 * With `scroll` the children are padded and scroll; without it they fill the screen, as a list does.
 */
export function Screen({ title, subtitle, actions, footer, scroll, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isTab = navigation.getState().type === 'tab';

  return (
    <View style={[styles.screen, !isTab && { paddingBottom: keyboardHeight || insets.bottom }]} role="main">
      <View style={[styles.header, { paddingTop: insets.top + space.sm }]}>
        {!isTab && <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />}
        <View style={layout.grow}>
          <Text variant="title" role="heading" aria-level={1} lines={1}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" lines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {scroll ? (
        <ScrollView contentContainerStyle={layout.content} keyboardShouldPersistTaps="handled" tabIndex={0}>
          {children}
        </ScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer && (
        <View style={styles.footer}>
          <View style={[layout.content, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 62,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.card,
  },
  footer: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  footerContent: { paddingVertical: space.md, gap: space.sm },
});
