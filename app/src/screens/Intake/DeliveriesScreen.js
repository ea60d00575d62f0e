import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DELIVERY_STATES } from '../../../../domain/schemas/intake';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { CopyBox } from '../../components/CopyBox';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Tabs } from '../../components/Tabs';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useDeliveries, useIntegration, useResendDelivery, useResendUndelivered } from '../../redux/endpoints/intake';
import { useToast } from '../../redux/toast';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { DELIVERY_TONES } from './looks';
import { useRefetchWhile } from './useRefetchWhile';
import { answerOf } from './words';

function DeliverySheet({ delivery: { id, leadId, payload, attempts }, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const resend = useResendDelivery();

  function openLead() {
    onClose();
    open('Lead', { id: leadId });
  }
  const footer = (
    <View style={layout.wrap}>
      <Button grow kind="outline" title={t('intake.openLead')} onPress={openLead} />
      <Button grow icon="refresh" title={t('deliveries.resend')} onPress={() => resend({ id }).then(onClose)} />
    </View>
  );
  return (
    <Sheet title={payload.type} footer={footer} onClose={onClose}>
      <Card title={t('deliveries.latestAttempts')}>
        {attempts.length === 0 && <Text variant="caption">{t('deliveries.notTried')}</Text>}
        {attempts.map((attempt) => (
          <View key={attempt.at}>
            <Text variant="label">{format.dateTime(attempt.at)}</Text>
            <Text selectable>{answerOf(attempt, t)}</Text>
          </View>
        ))}
      </Card>
      <CopyBox label={t('deliveries.body')} text={JSON.stringify(payload, null, 2)} />
    </Sheet>
  );
}

function StateBadge({ delivery: { state } }) {
  const { t } = useTranslation();
  return <Badge text={t(`deliveries.state.${state}`)} tone={DELIVERY_TONES[state]} />;
}

function triesOf({ attemptCount, attempts: [latest], dueAt }, { t, format }) {
  const answer = latest && answerOf({ status: latest.status }, t);
  return [
    joinParts(t('deliveries.attempts', { count: attemptCount }), answer),
    dueAt && attemptCount > 0 && t('deliveries.nextTry', { when: format.dateTime(dueAt) }),
  ];
}

function DeliveryList({ query, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const timeOf = ({ payload }) => format.dateTime(payload.timestamp);
  return (
    <PagedList
      query={query}
      empty={<Empty icon="paper-plane-outline" title={t('deliveries.none')} hint={t('deliveries.noneHint')} />}
      pressOf={({ id }) =>
        () =>
          onOpen(id)
        }
      row={(delivery, onPress) => (
        <RowCard
          title={delivery.payload.type}
          details={[joinParts(timeOf(delivery), delivery.payload.data.externalId), ...triesOf(delivery, { t, format })]}
          aside={<StateBadge delivery={delivery} />}
          onPress={onPress}
        />
      )}
      columns={[
        { title: t('deliveries.event'), flex: 2, cell: ({ payload }) => payload.type },
        { title: t('intake.field.externalId'), flex: 2, cell: ({ payload }) => payload.data.externalId },
        { title: t('common.status'), cell: (delivery) => <StateBadge delivery={delivery} /> },
        { title: t('deliveries.tries'), flex: 2.5, cell: (delivery) => triesOf(delivery, { t, format }) },
        { title: t('deliveries.happened'), flex: 1.5, cell: timeOf },
      ]}
    />
  );
}

export function DeliveriesScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const state = DELIVERY_STATES.find((name) => name === params.state) ?? '';
  const [openedId, setOpenedId] = useState(null);
  const query = useDeliveries({ id: params.id, state });
  const { data: integration } = useIntegration({ id: params.id });
  const resendAll = useResendUndelivered();
  const opened = query.items.find(({ id }) => id === openedId);
  useRefetchWhile(
    query.items.some((delivery) => delivery.state === 'pending'),
    query,
  );

  const footer = query.items.some((delivery) => delivery.state !== 'delivered') && (
    <Button
      icon="refresh"
      title={t('deliveries.resendAll')}
      onPress={() =>
        resendAll({ id: params.id }).then(({ resent }) => toast(t('deliveries.resent', { count: resent })))
      }
    />
  );
  return (
    <Screen title={t('screens.Deliveries')} subtitle={integration?.name} footer={footer}>
      <Tabs
        options={['', ...DELIVERY_STATES].map((value) => ({ value, label: t(`deliveries.state.${value || 'all'}`) }))}
        value={state}
        onChange={(chosen) => navigation.setParams({ state: chosen || undefined })}
      />
      <DeliveryList query={query} onOpen={setOpenedId} />
      {opened && <DeliverySheet delivery={opened} onClose={() => setOpenedId(null)} />}
    </Screen>
  );
}
