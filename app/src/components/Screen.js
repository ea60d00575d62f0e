import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '../constants/theme';
import { useScreenFocus } from '../lib/useScreenFocus';
import { useHasLargeText } from '../utils/useHasLargeText';
import { useKeyboardHeight } from '../utils/useKeyboardHeight';
import { IconButton } from './Button';
import { Text } from './Text';
import { ScreenToast } from './Toast';

// The header never scrolls away, so at the largest text sizes it would leave little room.
const HEADER_GROWTH = 1.5;

/**
 * A screen's frame: the header with `actions`, the content, and a `footer` that stays in view above the keyboard.
 * With `scroll` the children are padded and scroll; without it they fill the screen, as a list does.
 * `narrow` keeps a form or a short record from stretching across a wide screen.
 */
export function Screen({ title, subtitle, actions, footer, scroll, narrow, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isTab = navigation.getState().type === 'tab';
  const focusProps = useScreenFocus();
  const headerLines = useHasLargeText() ? 2 : 1;
  const content = [layout.content, narrow && styles.narrow];

  return (
    <View
      style={[styles.screen, { paddingBottom: keyboardHeight || (isTab ? 0 : insets.bottom) }]}
      role="main"
      {...focusProps}
    >
      <View style={[styles.header, { paddingTop: insets.top + space.sm }]}>
        {!isTab && <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />}
        <View style={layout.grow}>
          <Text variant="title" role="heading" aria-level={1} lines={headerLines} maxFontSizeMultiplier={HEADER_GROWTH}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" lines={1} maxFontSizeMultiplier={HEADER_GROWTH}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {scroll ? (
        <ScrollView contentContainerStyle={content} keyboardShouldPersistTaps="handled" tabIndex={0}>
          {children}
        </ScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      <ScreenToast />
      {footer && (
        <View style={styles.footer}>
          <View style={[content, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page, outlineWidth: 0, outlineStyle: 'solid' },
  narrow: { maxWidth: 720 },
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
