import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Tiles } from '../../components/Tiles';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useChangeShare } from '../../redux/endpoints/routing';
import { describeShare, WeightStepper, WORKLOAD } from './MemberControls';
import { SavedToggle } from './SavedToggle';

function ShareControls({ member }) {
  const { t } = useTranslation();
  const changeShare = useChangeShare();
  const { id, share, availableToday } = member;
  return (
    <>
      <SavedToggle
        label={t('team.available')}
        value={availableToday}
        onSave={(value) => changeShare({ id, availableToday: value })}
      />
      <View style={layout.row}>
        <View style={layout.grow}>
          <Text variant="strong">{t('team.weight', member)}</Text>
          <Text variant="caption">{describeShare(share, t)}</Text>
        </View>
        <WeightStepper member={member} />
      </View>
    </>
  );
}

export function MemberCard({ member, autoAssign, onHandOver }) {
  const { t } = useTranslation();
  const open = useOpen();
  const tiles = WORKLOAD.map(({ count, view, tone }) => ({
    label: t(`team.${count}`),
    value: member[count],
    tone: member[count] > 0 ? tone : 'grey',
    onPress: () => open('Leads', { view, ownerId: member.id }),
  }));
  return (
    <Card testID="member">
      <View style={layout.row}>
        <Avatar name={member.name} />
        <Text variant="heading" lines={2} style={layout.grow}>
          {member.name}
        </Text>
        {member.suspended && <Badge text={t('staff.suspended')} tone="orange" />}
      </View>
      <Tiles tiles={tiles} />
      {autoAssign && <ShareControls member={member} />}
      <Button kind="outline" icon="swap-horizontal" title={t('handover.button')} onPress={() => onHandOver(member)} />
    </Card>
  );
}
