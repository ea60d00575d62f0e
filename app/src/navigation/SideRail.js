import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors, layout, radius, space } from '../constants/theme';
import { useOpen, useScreens } from './AreasContext';

/** On a wide screen the whole menu stays in view. */
export function SideRail({ current }) {
  const { t } = useTranslation();
  const open = useOpen();
  const entries = useScreens().filter(({ icon, name }) => icon && name !== 'Menu');

  return (
    <ScrollView style={styles.rail} contentContainerStyle={styles.entries} role="navigation">
      <View style={layout.row}>
        <Logo size={52} />
        <Text variant="title" color={colors.onDark}>
          {t('common.appName')}
        </Text>
      </View>
      {entries.map(({ name, icon }) => (
        <Touchable
          key={name}
          aria-current={name === current ? 'page' : undefined}
          style={[layout.row, styles.entry, name === current && styles.current]}
          onPress={() => open(name)}
        >
          <Icon name={`${icon}-outline`} color={colors.onDark} />
          <Text variant="strong" color={colors.onDark} style={layout.grow}>
            {t(`screens.${name}`)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0, width: 232, backgroundColor: colors.primary },
  entries: { padding: space.md },
  entry: { gap: space.md, paddingHorizontal: space.md, borderRadius: radius.control },
  current: { backgroundColor: colors.accent },
});
