import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_WEIGHT } from '../../../../domain/schemas/rules';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { SheetButton } from '../../components/SheetButton';
import { Text } from '../../components/Text';
import { Tiles } from '../../components/Tiles';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useChangeShare } from '../../redux/endpoints/routing';
import { HandoverSheet } from './HandoverSheet';
import { SavedToggle } from './SavedToggle';

const WORKLOAD = [
  { count: 'openLeads', view: 'inStores', tone: 'blue' },
  { count: 'untouched', view: 'untouched', tone: 'orange' },
  { count: 'overdue', view: 'overdue', tone: 'red' },
];

function ShareControls({ member, share }) {
  const { t } = useTranslation();
  const changeShare = useChangeShare();
  const { id, weight, availableToday } = member;
  const step = (by) => () => changeShare({ id, weight: weight + by });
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
          <Text variant="caption">
            {share > 0 ? t('team.share', { percent: Math.round(share * 100) }) : t('team.noShare')}
          </Text>
        </View>
        <IconButton icon="remove" label={t('team.lower', member)} onPress={step(-1)} disabled={weight === 0} />
        <IconButton icon="add" label={t('team.raise', member)} onPress={step(1)} disabled={weight === MAX_WEIGHT} />
      </View>
    </>
  );
}

/** `share` is the part of new leads that the member gets, and is left out where leads are assigned by hand. */
export function MemberCard({ member, share }) {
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
      {share !== undefined && <ShareControls member={member} share={share} />}
      <SheetButton
        kind="outline"
        icon="swap-horizontal"
        title={t('handover.button')}
        sheet={(close) => <HandoverSheet user={member} onClose={close} />}
      />
    </Card>
  );
}
