import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOpenOrder, OPEN_ORDER_STATUSES } from '../../../../domain/order';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Fact } from '../../components/Card';
import { ReasonSheet } from '../../components/form/ReasonSheet';
import { TintedIcon } from '../../components/Icon';
import { Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SheetButton } from '../../components/SheetButton';
import { Text } from '../../components/Text';
import { layout, space } from '../../constants/theme';
import { Contributions, useOpen } from '../../navigation/AreasContext';
import { useCancelOrder, useMarkOrderReady, useOrder } from '../../redux/endpoints/selling';
import { useProfile } from '../../redux/session';
import { useFormat } from '../../utils/useFormat';
import { carName } from './carName';
import { DeliveryPhoto } from './DeliveryPhoto';
import { LeftToStore } from './LeftToStore';
import { PendingDecision } from './PendingDecision';
import { Total } from './Total';

const STEPS = [...OPEN_ORDER_STATUSES, 'delivered'];

function Progress({ status }) {
  const { t } = useTranslation();
  const reached = STEPS.indexOf(status);
  return (
    <Card role="group" aria-label={t(`order.status.${status}`)}>
      <View style={styles.steps}>
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <TintedIcon
              name={index <= reached ? 'checkmark' : 'ellipse-outline'}
              tone={index <= reached ? 'green' : 'grey'}
              size={32}
            />
            <Text variant="label" maxFontSizeMultiplier={1.2} tone={index === reached ? 'green' : undefined} center>
              {t(`order.step.${step}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text center>{t(`order.next.${status}`)}</Text>
    </Card>
  );
}

function Particulars({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  return (
    <Card title={t('order.details')}>
      <Fact label={t('vehicle.colour')} value={order.colour} />
      <Fact label={t('vehicle.vin')} value={order.vin} />
      <Fact label={t('roles.consultant')} value={order.ownerName} />
      <Fact label={t('vehicle.store')} value={order.storeName} />
      <Fact label={t('order.step.pending_approval')} value={format.dateTime(order.createdAt)} />
      <View style={layout.wrap}>
        <Button kind="outline" grow title={t('selling.openLead')} onPress={() => open('Lead', { id: order.leadId })} />
        <Button kind="outline" grow title={t('order.openQuote')} onPress={() => open('Quote', { id: order.quoteId })} />
      </View>
    </Card>
  );
}

function Handover({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card title={t('screens.Delivery')}>
      <Fact label={t('order.step.delivered')} value={format.dateTime(order.deliveredAt)} />
      <DeliveryPhoto order={order} />
      <Fact label={t('delivery.noPhoto')} value={order.photoNote} />
      {order.checklist.map((item) => (
        <View key={item} style={layout.row}>
          <TintedIcon name="checkmark" tone="green" size={24} />
          <Text>{t(`delivery.items.${item}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

export function OrderScreen({ route }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const open = useOpen();
  const { store } = useProfile();
  const { id } = route.params;
  const query = useOrder({ id });
  const [markReady, cancelOrder] = [useMarkOrderReady(), useCancelOrder()];
  const { data } = query;

  const nextStep = {
    confirmed: <Button large icon="car-sport-outline" title={t('order.markReady')} onPress={() => markReady({ id })} />,
    ready: <Button large icon="key-outline" title={t('order.deliver')} onPress={() => open('Delivery', { id })} />,
  }[data?.status];
  const askWhy = (close) => (
    <ReasonSheet
      title={t('order.cancel')}
      subtitle={t('order.cancelHint')}
      saveTitle={t('order.cancel')}
      onSave={(reason) => cancelOrder({ id, reason }).then(close)}
      onClose={close}
    />
  );

  return (
    <Screen
      title={data ? t('order.numbered', { number: data.number }) : t('screens.Order')}
      subtitle={data?.leadName}
      footer={nextStep && (store ? nextStep : <LeftToStore record={data} />)}
      scroll
      narrow
    >
      <Loaded query={query}>
        {(order) => (
          <>
            {order.status === 'cancelled' ? (
              <Banner
                tone="red"
                icon="close-circle-outline"
                text={t('order.cancelled', { reason: order.cancelReason })}
              />
            ) : (
              <Progress status={order.status} />
            )}
            <Card>
              <Text variant="figure">{carName(order)}</Text>
              <Fact label={t('quote.total')} value={money(order.total)} />
              {order.couponAmount > 0 && (
                <Fact label={t('order.coupon')} value={money(-order.couponAmount)} tone="green" />
              )}
              {order.status !== 'cancelled' && (
                <Total
                  label={t(order.status === 'delivered' ? 'order.finalPrice' : 'order.amountDue')}
                  value={money(order.amountDue)}
                />
              )}
            </Card>
            {order.status === 'pending_approval' && <PendingDecision record={order} />}
            <Contributions to="orderPanels" order={order} />
            {order.status === 'delivered' && <Handover order={order} />}
            <Particulars order={order} />
            {isOpenOrder(order) && <SheetButton kind="danger" title={t('order.cancel')} sheet={askWhy} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: space.xs },
});
