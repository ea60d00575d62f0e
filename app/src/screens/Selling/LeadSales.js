import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { canMove } from '../../../../domain/lifecycle';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TintedIcon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useOrders, useQuotes, useTestDrives } from '../../redux/endpoints/selling';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { carName } from './carName';
import { LeftToStore } from './LeftToStore';
import { SALE_LOOKS } from './looks';
import { StatusBadge } from './StatusBadge';

const ACTIONS = [
  { screen: 'Booking', icon: 'speedometer-outline', title: 'testDrive.action' },
  { screen: 'QuoteEntry', icon: 'document-text-outline', title: 'quote.action' },
  { screen: 'OrderEntry', icon: 'receipt-outline', title: 'order.action' },
];

export function SellingActions({ lead }) {
  const { t } = useTranslation();
  const open = useOpen();
  const { store } = useProfile();
  if (!store || !canMove(lead, 'followUp')) return null;
  return ACTIONS.map(({ screen, icon, title }) => (
    <Button
      key={screen}
      kind="outline"
      grow
      icon={icon}
      title={t(title)}
      onPress={() => open(screen, { leadId: lead.id })}
    />
  ));
}

function SaleLine({ of, record, title, detail }) {
  const open = useOpen();
  const { screen, icon, tone } = SALE_LOOKS[of];
  return (
    <Touchable style={layout.row} onPress={() => open(screen, { id: record.id })}>
      <TintedIcon name={icon} tone={tone} size={34} />
      <View style={layout.grow}>
        <View style={layout.row}>
          <Text variant="strong" style={layout.grow}>
            {title}
          </Text>
          <StatusBadge of={of} status={record.isOrdered ? 'ordered' : record.status} />
        </View>
        <Text variant="caption">{joinParts(carName(record), detail)}</Text>
      </View>
    </Touchable>
  );
}

export function LeadSales({ lead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useProfile();
  const ofLead = { leadId: lead.id };
  const lines = [
    ...useOrders(ofLead).items.map((record) => ({
      of: 'order',
      record,
      title: t('order.numbered', { number: record.number }),
      detail: format.money(record.amountDue),
    })),
    ...useQuotes(ofLead).items.map((record) => ({
      of: 'quote',
      record,
      title: t('quote.numbered', { number: record.number }),
      detail: format.money(record.total),
    })),
    ...useTestDrives(ofLead).items.map((record) => ({
      of: 'testDrive',
      record,
      title: t(`testDrive.kinds.${record.kind}`),
      detail: format.dateTime(record.at),
    })),
  ];
  const isLeftToStore = !store && canMove(lead, 'followUp');
  if (lines.length === 0 && !isLeftToStore) return null;
  return (
    <Card title={t('selling.panel')}>
      {lines.map((line) => (
        <SaleLine key={line.record.id} {...line} />
      ))}
      {isLeftToStore && <LeftToStore record={lead} />}
    </Card>
  );
}
