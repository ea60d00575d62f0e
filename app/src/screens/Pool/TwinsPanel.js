import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useTwins } from '../../redux/endpoints/routing';
import { useProfile } from '../../redux/session';
import { LeadBadges } from '../Leads/LeadBadges';

/** Stores may be competitors, so only an admin learns that they share a customer. */
export function TwinsPanel({ lead }) {
  const { t } = useTranslation();
  const open = useOpen();
  const twins = useTwins({ id: lead.id }, { skip: useProfile().role !== 'admin' }).items;
  if (twins.length === 0) return null;
  return (
    <Card title={t('pool.twins')}>
      {twins.map((twin) => (
        <Touchable key={twin.id} style={layout.row} onPress={() => open('Lead', { id: twin.id })}>
          <View style={layout.grow}>
            <Text variant="strong">{twin.storeName ?? t('screens.Pool')}</Text>
            <Text variant="caption">{twin.ownerName ?? twin.name}</Text>
          </View>
          <LeadBadges lead={twin} />
        </Touchable>
      ))}
    </Card>
  );
}
