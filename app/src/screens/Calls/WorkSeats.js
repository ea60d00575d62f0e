import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { workSeatSchema } from '../../../../domain/schemas/packages';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EditSheet } from '../../components/form/EditSheet';
import { TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { Icon } from '../../components/Icon';
import { Loaded } from '../../components/QueryStates';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/theme';
import { useAllUsers } from '../../redux/endpoints/accounts';
import { useFreeSeat, useGiveSeat, useWorkSeats } from '../../redux/endpoints/calls';
import { useFormat } from '../../utils/useFormat';

function SeatSheet({ user: { id, name }, seat, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [giveSeat, freeSeat] = [useGiveSeat(), useFreeSeat()];
  const shown = (phone) => (phone ? format.phone(phone) : '');
  const form = useSaveForm({
    schema: workSeatSchema,
    defaults: { number: shown(seat?.number), staffPhone: shown(seat?.staffPhone) },
    save: (values) => giveSeat({ id, ...values }).then(onClose),
  });
  return (
    <EditSheet form={form} title={name} onClose={onClose}>
      {['number', 'staffPhone'].map((field) => (
        <TextField
          key={field}
          form={form}
          name={field}
          label={t(`workNumber.${field}`)}
          hint={t(`workNumber.${field}Hint`)}
          keyboardType="phone-pad"
        />
      ))}
      {seat && <Button kind="danger" title={t('workNumber.free')} onPress={() => freeSeat({ id }).then(onClose)} />}
    </EditSheet>
  );
}

function SeatRow({ user, seat }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const held = seat && (seat.covered ? format.phone(seat.number) : t('workNumber.uncovered'));
  return (
    <>
      <Touchable style={layout.row} onPress={() => setOpen(true)}>
        <Avatar name={user.name} size={38} />
        <View style={layout.grow}>
          <Text variant="strong">{user.name}</Text>
          <Text variant="caption" tone={seat && (seat.covered ? 'green' : 'orange')}>
            {held ?? t('workNumber.noSeat')}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} />
      </Touchable>
      {isOpen && <SeatSheet user={user} seat={seat} onClose={() => setOpen(false)} />}
    </>
  );
}

export function WorkSeats({ storeId }) {
  const { t } = useTranslation();
  const staff = useAllUsers({ storeId, active: true });
  return (
    <Loaded query={useWorkSeats({ storeId })}>
      {({ items, bought }) => (
        <Card title={t('workNumber.seats', { taken: items.length, seats: bought.seats })}>
          {staff.items.map((user) => (
            <SeatRow key={user.id} user={user} seat={items.find(({ userId }) => userId === user.id)} />
          ))}
        </Card>
      )}
    </Loaded>
  );
}
