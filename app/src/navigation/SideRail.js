import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors, layout, radius, space, TOUCH_TARGET } from '../constants/theme';
import { useProfile } from '../redux/session';
import { useOpen, useScreens } from './AreasContext';
import { useMenu } from './menu';

/** The logo and the account, in rows. */
const FIXED_ROWS = 3;

/** A record's address starts with that of its list, as `orders/:id` does. */
const sectionOf = (screen) => screen?.path.split('/')[0];

function Entry({ name, icon, isCurrent, detail }) {
  const { t } = useTranslation();
  const open = useOpen();
  return (
    <Touchable
      aria-current={isCurrent ? 'page' : undefined}
      style={[layout.row, styles.entry, isCurrent && styles.current]}
      onPress={() => open(name)}
    >
      <Icon name={`${icon}-outline`} color={colors.onDark} />
      <View style={layout.grow}>
        <Text variant="strong" color={colors.onDark}>
          {t(`screens.${name}`)}
        </Text>
        {detail && (
          <Text variant="caption" color={isCurrent ? colors.onDark : colors.mutedOnDark} lines={1}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

function Group({ name, isOpenUnasked, children }) {
  const { t } = useTranslation();
  const [choice, setChoice] = useState(null);
  const isOpen = choice ?? isOpenUnasked;
  return (
    <>
      <Touchable aria-expanded={isOpen} style={[layout.row, styles.entry]} onPress={() => setChoice(!isOpen)}>
        <Text variant="overline" color={colors.mutedOnDark} style={layout.grow}>
          {t(`menu.${name}`)}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color={colors.mutedOnDark} />
      </Touchable>
      {isOpen && children}
    </>
  );
}

/** The menu of a wide screen. Where all of it would not fit, only the group of the `current` screen starts open. */
export function SideRail({ current }) {
  const { t } = useTranslation();
  const { user } = useProfile();
  const insets = useSafeAreaInsets();
  const section = sectionOf(useScreens().find(({ name }) => name === current));
  const [daily, ...groups] = useMenu(({ name }) => name !== 'Menu');
  const rows = groups.reduce((sum, { entries }) => sum + 1 + entries.length, FIXED_ROWS + daily.entries.length);
  const hasRoom = useWindowDimensions().height >= rows * TOUCH_TARGET;

  const isCurrent = (screen) => sectionOf(screen) === section;
  const draw = (screen) => (
    <Entry key={screen.name} name={screen.name} icon={screen.icon} isCurrent={isCurrent(screen)} />
  );
  return (
    <View style={[styles.rail, { paddingTop: insets.top, paddingBottom: insets.bottom }]} role="navigation">
      <ScrollView contentContainerStyle={styles.entries}>
        <View style={layout.row}>
          <Logo size={52} />
          <Text variant="title" color={colors.onDark}>
            {t('common.appName')}
          </Text>
        </View>
        {daily.entries.map(draw)}
        {groups.map(({ name, entries }) => (
          <Group key={name} name={name} isOpenUnasked={hasRoom || entries.some(isCurrent)}>
            {entries.map(draw)}
          </Group>
        ))}
      </ScrollView>
      <View style={[styles.entries, styles.account]}>
        <Entry name="Account" icon="person-circle" detail={user.name} isCurrent={current === 'Account'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: 232, backgroundColor: colors.primary },
  entries: { paddingHorizontal: space.md, paddingVertical: space.sm },
  entry: { gap: space.md, paddingHorizontal: space.md, borderRadius: radius.control },
  current: { backgroundColor: colors.accent },
  account: { backgroundColor: colors.primaryDark },
});
