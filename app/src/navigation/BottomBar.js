import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors } from '../constants/theme';
import { useIsWide } from '../utils/useIsWide';
import { useKeyboardHeight } from '../utils/useKeyboardHeight';
import { useScreens } from './AreasContext';

export function BottomBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const isTyping = useKeyboardHeight() > 0;
  if (useIsWide() || isTyping) return null;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]} role="navigation">
      <View style={styles.tabs} role="tablist">
        {state.routes.map(({ name }, index) => {
          const isActive = index === state.index;
          const color = isActive ? colors.accent : colors.muted;
          const { icon } = screens.find((screen) => screen.name === name);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
              <Text variant="label" color={color} lines={1} maxFontSizeMultiplier={1.3}>
                {t(`screens.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  tab: { flex: 1, height: 64, alignItems: 'center', gap: 2 },
});
