import { LinearGradient } from 'expo-linear-gradient';
import { useLinkingURL } from 'expo-linking';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { colors, layout, space } from '../../constants/theme';
import { useIsWide } from '../../utils/useIsWide';
import { useKeyboardHeight } from '../../utils/useKeyboardHeight';
import { SetUpForm } from './SetUpForm';
import { SignInForm } from './SignInForm';

/** What someone sees before they are signed in: Sign-in, or the first admin's set-up where its link was opened. */
export function Entrance() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const keyboardHeight = useKeyboardHeight();
  const setUpToken = /\/setup\?token=([\w-]+)/.exec(useLinkingURL())?.[1];
  const [isLinkSpent, setLinkSpent] = useState(false);

  return (
    <LinearGradient
      colors={[colors.primaryDark, colors.primary]}
      style={[layout.fill, { paddingBottom: keyboardHeight }]}
    >
      <StatusBar style="light" />
      <ScrollView
        contentContainerStyle={[styles.page, isWide && styles.widePage]}
        keyboardShouldPersistTaps="handled"
        role="main"
      >
        <View style={[styles.brand, !isWide && styles.tall, { paddingTop: insets.top + space.lg }]}>
          <Logo size={132} />
          <Text variant="display" color={colors.onDark} role="heading" aria-level={1}>
            {t('common.appName')}
          </Text>
          <Text variant="overline" color={colors.ornament}>
            {t('signIn.tagline')}
          </Text>
        </View>
        <View style={[styles.panel, isWide && styles.widePanel, { paddingBottom: insets.bottom + space.huge }]}>
          {setUpToken && !isLinkSpent ? (
            <SetUpForm token={setUpToken} onSignInInstead={() => setLinkSpent(true)} />
          ) : (
            <SignInForm />
          )}
        </View>
      </ScrollView>
    </LinearGradient>
  );
}

const PANEL_RADIUS = 36;

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  widePage: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.huge },
  brand: { alignItems: 'center', justifyContent: 'center', gap: space.xs, paddingBottom: space.huge },
  tall: { flexGrow: 1 },
  panel: {
    padding: space.xxl,
    paddingTop: space.huge,
    gap: space.lg,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.page,
  },
  widePanel: { width: 440, borderRadius: PANEL_RADIUS },
});
