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
import { useDeliveries, useResendDelivery, useResendUndelivered } from '../../redux/endpoints/intake';
import { useToast } from '../../redux/toast';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { DELIVERY_TONES } from './looks';
import { useRefetchWhile } from './useRefetchWhile';

const REFRESH_MS = 2000;

export const answerOf = ({ status, reply }, t) =>
  joinParts(status ? t('deliveries.answered', { status }) : t('deliveries.unanswered'), reply);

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

function DeliveryRow({ delivery: { payload, state, attemptCount, attempts, dueAt }, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const status = attempts[0]?.status;
  return (
    <RowCard
      title={payload.type}
      details={[
        joinParts(format.dateTime(payload.timestamp), payload.data.externalId),
        joinParts(t('deliveries.attempts', { count: attemptCount }), status && t('deliveries.answered', { status })),
        dueAt && attemptCount > 0 && t('deliveries.nextTry', { when: format.dateTime(dueAt) }),
      ]}
      aside={<Badge text={t(`deliveries.state.${state}`)} tone={DELIVERY_TONES[state]} />}
      onPress={onPress}
    />
  );
}

export function DeliveriesScreen({ route: { params } }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [state, setState] = useState('');
  const [openedId, setOpenedId] = useState(null);
  const query = useDeliveries({ id: params.id, state });
  const resendAll = useResendUndelivered();
  const opened = query.items.find(({ id }) => id === openedId);
  useRefetchWhile(
    query.items.some((delivery) => delivery.state === 'pending'),
    query,
    REFRESH_MS,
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
    <Screen title={t('screens.Deliveries')} footer={footer}>
      <Tabs
        options={['', ...DELIVERY_STATES].map((value) => ({ value, label: t(`deliveries.state.${value || 'all'}`) }))}
        value={state}
        onChange={setState}
      />
      <PagedList
        query={query}
        empty={<Empty icon="paper-plane-outline" title={t('deliveries.none')} hint={t('deliveries.noneHint')} />}
        row={(delivery) => <DeliveryRow delivery={delivery} onPress={() => setOpenedId(delivery.id)} />}
      />
      {opened && <DeliverySheet delivery={opened} onClose={() => setOpenedId(null)} />}
    </Screen>
  );
}
