import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radius, space } from '../constants/theme';
import { useBrowserBack } from '../lib/useBrowserBack';
import { useIsWide } from '../utils/useIsWide';
import { useKeyboardHeight } from '../utils/useKeyboardHeight';
import { DOUBLE_TAP_MS } from '../utils/useTapGuard';
import { Button, IconButton } from './Button';
import { Text } from './Text';
import { SheetToast } from './Toast';

/**
 * Rises over a scrim and hugs its content; on a wide screen it is a dialog. It is open for as long as it is mounted.
 * What is `shownOnce` stays when the scrim is tapped.
 */
export function Sheet({ title, subtitle, shownOnce, onClose, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isWide = useIsWide();
  const [openedAt] = useState(Date.now);
  // The second tap of a double tap lands on the scrim.
  const dismiss = () => !shownOnce && Date.now() - openedAt > DOUBLE_TAP_MS && onClose();
  useBrowserBack(onClose);

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <View
        style={[
          styles.scrim,
          isWide && styles.wideScrim,
          {
            paddingTop: insets.top + space.huge,
            paddingBottom: keyboardHeight,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {/* With any tabIndex, even -1, a browser's first focus would land on the scrim. */}
        <Pressable style={StyleSheet.absoluteFill} onPress={dismiss} tabIndex={null} aria-hidden />
        <View style={[styles.sheet, isWide && styles.dialog, !keyboardHeight && { paddingBottom: insets.bottom }]}>
          {!isWide && <View style={styles.handle} />}
          <View style={[layout.row, styles.header]}>
            <View style={layout.grow}>
              <Text variant="title" role="heading" aria-level={2}>
                {title}
              </Text>
              {subtitle && (
                <Text variant="caption" lines={2}>
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            style={styles.body}
            contentContainerStyle={layout.content}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
        <View style={[styles.toast, { top: insets.top + space.sm }]}>
          <SheetToast />
        </View>
      </View>
    </Modal>
  );
}

/** A yes-or-no question. `Alert` does nothing on the web, so the app asks all its questions with this. */
export function ConfirmSheet({ title, message, confirmTitle, danger, onConfirm, onClose }) {
  const { t } = useTranslation();
  const footer = (
    <View style={layout.wrap}>
      <Button kind="outline" grow title={t('common.cancel')} onPress={onClose} />
      <Button kind={danger ? 'danger' : 'primary'} grow title={confirmTitle} onPress={onConfirm} />
    </View>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text>{message}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  wideScrim: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  dialog: { width: 560, marginBottom: space.huge, paddingTop: space.sm, borderRadius: radius.sheet },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  header: { paddingHorizontal: space.lg, paddingTop: space.sm },
  toast: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  body: { flexGrow: 0 },
  footer: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
});
