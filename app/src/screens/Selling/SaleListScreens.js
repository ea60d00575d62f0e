import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { Tabs } from '../../components/Tabs';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useOrders, useTestDrives } from '../../redux/endpoints/selling';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { carName } from './carName';
import { SALE_LOOKS } from './looks';
import { StatusBadge } from './StatusBadge';

function SaleCard({ of, record, figure, detail, onPress }) {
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
        <Text variant="caption" lines={2} style={layout.grow}>
          {joinParts(carName(record), record.colour)}
        </Text>
        <StatusBadge of={of} status={record.status} />
      </View>
      <Text variant="caption">{joinParts(detail, whose)}</Text>
    </Card>
  );
}

/** `views` are the tabs, each with its filters. `figureOf` gives what stands out in a row, and `detailOf` its small print. */
function SaleList({ of, title, views, useRecords, figureTitle, figureOf, detailOf }) {
  const { t } = useTranslation();
  const open = useOpen();
  const navigation = useNavigation();
  const { role, store } = useProfile();
  const { view: asked, q } = useRoute().params ?? {};
  const names = Object.keys(views);
  const view = names.includes(asked) ? asked : names[0];
  const { screen, icon } = SALE_LOOKS[of];

  const columns = [
    { title: t('selling.customer'), flex: 3, cell: (record) => [record.leadName, detailOf(record)] },
    { title: t('vehicle.one'), flex: 3, cell: (record) => [carName(record), joinParts(record.colour, record.vin)] },
    role !== 'consultant' && {
      title: t('roles.consultant'),
      flex: 2,
      cell: (record) => [record.ownerName ?? t('selling.unassigned'), !store && record.storeName],
    },
    { title: t('common.status'), flex: 2.5, cell: ({ status }) => <StatusBadge of={of} status={status} /> },
    { title: figureTitle, flex: 2.5, right: true, cell: figureOf },
  ];
  const empty = q ? (
    <Empty icon="search-outline" title={t('selling.noMatch')} hint={t('selling.noMatchHint')} />
  ) : (
    <Empty icon={icon} title={t(`${of}.none`)} hint={t(store ? `${of}.noneHint` : 'selling.storesSell')} />
  );
  return (
    <Screen title={title}>
      <Tabs
        options={names.map((value) => ({ value, label: t(`${of}.views.${value}`) }))}
        value={view}
        onChange={(value) => navigation.setParams({ view: value })}
      />
      <SearchBar
        label={t(`${of}.search`)}
        initialText={q}
        onSearch={(text) => navigation.setParams({ q: text || undefined })}
      />
      <PagedList
        query={useRecords({ ...views[view], q })}
        empty={empty}
        columns={columns}
        pressOf={({ id }) =>
          () =>
            open(screen, { id })
          }
        row={(record, onPress) => (
          <SaleCard of={of} record={record} figure={figureOf(record)} detail={detailOf(record)} onPress={onPress} />
        )}
      />
    </Screen>
  );
}

const ORDER_VIEWS = { open: { open: true }, ready: { status: 'ready' }, delivered: { status: 'delivered' }, all: {} };
const DRIVE_VIEWS = { all: {}, booked: { status: 'booked' }, signed: { status: 'signed' } };

export function OrdersScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <SaleList
      of="order"
      title={t('screens.Orders')}
      views={ORDER_VIEWS}
      useRecords={useOrders}
      figureTitle={t('order.amountDue')}
      figureOf={({ amountDue }) => format.money(amountDue)}
      detailOf={({ number, createdAt }) => joinParts(t('order.numbered', { number }), format.date(createdAt))}
    />
  );
}

export function TestDrivesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <SaleList
      of="testDrive"
      title={t('screens.TestDrives')}
      views={DRIVE_VIEWS}
      useRecords={useTestDrives}
      figureTitle={t('testDrive.time')}
      figureOf={({ at }) => format.dateTime(at)}
      detailOf={({ kind }) => t(`testDrive.kinds.${kind}`)}
    />
  );
}
