import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { TintedIcon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useOpen, useScreens } from '../../navigation/AreasContext';

export function MenuScreen() {
  const { t } = useTranslation();
  const open = useOpen();
  const entries = useScreens().filter(({ icon, isTab }) => icon && !isTab);
  return (
    <Screen title={t('screens.Menu')} scroll>
      <View style={styles.grid}>
        {entries.map(({ name, icon, tone }) => (
          <Card key={name} style={styles.entry} onPress={() => open(name)}>
            <TintedIcon name={`${icon}-outline`} tone={tone} size={44} square />
            <Text variant="strong">{t(`screens.${name}`)}</Text>
          </Card>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.md },
  entry: { width: '48.3%', justifyContent: 'flex-start' },
});
