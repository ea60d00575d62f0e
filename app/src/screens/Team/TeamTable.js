import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { TableHead, TableRow } from '../../components/Table';
import { Text } from '../../components/Text';
import { TOUCH_TARGET } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useChangeShare } from '../../redux/endpoints/routing';
import { useFormat } from '../../utils/useFormat';
import { describeShare, WeightStepper, WORKLOAD } from './MemberControls';

function Availability({ member: { id, name, availableToday } }) {
  const { t } = useTranslation();
  const changeShare = useChangeShare();
  return (
    <IconButton
      role="checkbox"
      aria-checked={availableToday}
      label={t('team.availableName', { name })}
      icon={availableToday ? 'checkmark' : 'ellipse-outline'}
      tone={availableToday ? 'green' : 'grey'}
      onPress={() => changeShare({ id, availableToday: !availableToday })}
    />
  );
}

export function TeamTable({ members, autoAssign, onHandOver }) {
  const { t } = useTranslation();
  const open = useOpen();
  const { number } = useFormat();
  const standingOf = ({ suspended, share }) =>
    suspended ? t('staff.suspended') : autoAssign && describeShare(share, t);
  const columns = [
    { title: t('roles.consultant'), flex: 1.6, cell: (member) => [member.name, standingOf(member)] },
    ...WORKLOAD.map(({ count, tone }) => ({
      title: t(`team.${count}`),
      flex: count === 'openLeads' ? 0.6 : 1.15,
      cell: (member) => (
        <Text variant="strong" tone={member[count] > 0 ? tone : 'grey'}>
          {number(member[count])}
        </Text>
      ),
    })),
    autoAssign && { title: t('team.today'), width: TOUCH_TARGET, cell: (member) => <Availability member={member} /> },
    autoAssign && {
      title: t('rules.field.weight'),
      width: 124,
      cell: (member) => (
        <WeightStepper member={member}>
          <Text variant="strong">{member.weight}</Text>
        </WeightStepper>
      ),
    },
    {
      title: t('handover.save'),
      width: TOUCH_TARGET,
      cell: (member) => (
        <IconButton
          icon="swap-horizontal"
          label={t('handover.buttonName', member)}
          onPress={() => onHandOver(member)}
        />
      ),
    },
  ];
  return (
    <View>
      <TableHead columns={columns} />
      {members.map((member) => (
        <TableRow
          key={member.id}
          columns={columns}
          item={member}
          testID="member"
          onPress={() => open('Leads', { view: 'inStores', ownerId: member.id })}
        />
      ))}
    </View>
  );
}
