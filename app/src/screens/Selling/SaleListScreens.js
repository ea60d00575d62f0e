import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useOrders, useTestDrives } from '../../redux/endpoints/selling';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { carName } from './carName';
import { StatusBadge } from './StatusBadge';

function SaleRow({ of, record, figure, detail, onPress }) {
  const { role } = useProfile();
  const whose = { admin: record.storeName, manager: record.ownerName }[role];
  return (
    <Card onPress={onPress} style={layout.tight}>
      <View style={layout.row}>
        <Text variant="heading" lines={1} style={layout.grow}>
          {record.leadName}
        </Text>
        <Text variant="strong" tone="blue">
          {figure}
        </Text>
      </View>
      <View style={layout.row}>
        <View style={layout.grow}>
          <Text variant="caption">{joinParts(carName(record), record.colour)}</Text>
          <Text variant="caption">{joinParts(detail, whose)}</Text>
        </View>
        <StatusBadge of={of} status={record.status} />
      </View>
    </Card>
  );
}

const ORDER_VIEWS = {
  open: { open: true },
  ready: { status: 'ready' },
  delivered: { status: 'delivered' },
  cancelled: { status: 'cancelled' },
};

export function OrdersScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const [view, setView] = useState('open');
  const tabs = Object.keys(ORDER_VIEWS).map((value) => ({ value, label: t(`order.views.${value}`) }));
  return (
    <Screen title={t('screens.Orders')}>
      <Tabs options={tabs} value={view} onChange={setView} />
      <PagedList
        query={useOrders(ORDER_VIEWS[view])}
        empty={<Empty icon="receipt-outline" title={t('order.none')} hint={t('order.noneHint')} />}
        row={(order) => (
          <SaleRow
            of="order"
            record={order}
            figure={format.money(order.amountDue)}
            detail={joinParts(t('order.numbered', { number: order.number }), format.date(order.createdAt))}
            onPress={() => open('Order', { id: order.id })}
          />
        )}
      />
    </Screen>
  );
}

export function TestDrivesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  return (
    <Screen title={t('screens.TestDrives')}>
      <PagedList
        query={useTestDrives()}
        empty={<Empty icon="speedometer-outline" title={t('testDrive.none')} hint={t('testDrive.noneHint')} />}
        row={(drive) => (
          <SaleRow
            of="testDrive"
            record={drive}
            figure={format.dateTime(drive.at)}
            detail={t(`testDrive.kinds.${drive.kind}`)}
            onPress={() => open('TestDrive', { id: drive.id })}
          />
        )}
      />
    </Screen>
  );
}
