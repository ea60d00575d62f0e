import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useChangeShare, useShare } from '../../redux/endpoints/routing';
import { useProfile } from '../../redux/session';
import { SavedToggle } from './SavedToggle';

/** A consultant's own switch, shown only where it decides something. */
export function AvailabilityPanel() {
  const { t } = useTranslation();
  const { role, store, user } = useProfile();
  const takesTurns = role === 'consultant' && store.autoAssign;
  const share = useShare({ id: user.id }, { skip: !takesTurns }).data;
  const changeShare = useChangeShare();
  if (!takesTurns || !share?.weight) return null;
  return (
    <Card>
      <View>
        <SavedToggle
          label={t('team.available')}
          value={share.availableToday}
          onSave={(availableToday) => changeShare({ id: user.id, availableToday })}
        />
        <Text variant="caption">{t(share.availableToday ? 'team.availableHint' : 'team.awayHint')}</Text>
      </View>
    </Card>
  );
}
