import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, RowCard } from '../../components/Card';
import { TintedIcon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { layout, space } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useMenu } from '../../navigation/menu';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useHasLargeText } from '../../utils/useHasLargeText';

export function MenuScreen() {
  const { t } = useTranslation();
  const open = useOpen();
  const { user, store } = useProfile();
  const groups = useMenu(({ isTab }) => !isTab);
  const width = useHasLargeText() ? styles.whole : styles.half;
  return (
    <Screen title={t('screens.Menu')} scroll>
      <RowCard
        icon="person-outline"
        title={t('screens.Account')}
        label={t('screens.Account')}
        details={[joinParts(user.name, store?.name)]}
        onPress={() => open('Account')}
      />
      {groups.map(({ name: group, entries }) => (
        <Fragment key={group}>
          <Text variant="overline" role="heading" aria-level={2} style={styles.heading}>
            {t(`menu.${group}`)}
          </Text>
          <View style={styles.grid}>
            {entries.map(({ name, icon, tone }) => (
              <Card key={name} style={[layout.row, styles.entry, width]} onPress={() => open(name)}>
                <TintedIcon name={`${icon}-outline`} tone={tone} size={36} square />
                <Text variant="strong" style={layout.grow}>
                  {t(`screens.${name}`)}
                </Text>
              </Card>
            ))}
          </View>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.sm },
  entry: { padding: space.md, paddingRight: space.xs },
  half: { width: '48.8%' },
  whole: { width: '100%' },
});
