import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Fact } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useRedeemCoupon } from '../../redux/endpoints/coupons';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { OrderChoice, orderLine } from './OrderChoice';
import { Ticket } from './Ticket';
import { Refused, Verdict } from './Verdict';

function Amounts({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Fact label={t('coupons.dueBefore')} value={format.money(order.total)} />
      <Fact label={t('coupons.coupon')} value={format.money(-order.amount)} tone="green" />
      <Fact label={t('coupons.dueAfter')} value={format.money(order.amountDue)} strong />
    </>
  );
}

/** A coupon that was looked up: choose its order, see what is due, confirm. `onRedeemed(receipt)` hears of success. */
export function Offer({ offer, onRedeemed }) {
  const { coupon, orders, hasMoreOrders, refusal } = offer;
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const redeem = useRedeemCoupon();
  const eligible = orders.filter(({ reason }) => !reason);
  const isOnlyChoice = eligible.length === 1 && !hasMoreOrders;
  const [order, setOrder] = useState(isOnlyChoice ? eligible[0] : null);
  const [{ receipt, failure = refusal }, setOutcome] = useState({});
  // The coupon may have been spent. Sending the same request again is how to find out, and cannot spend it twice.
  const isInDoubt = failure?.status === 0 || failure?.status >= 500;

  async function confirm() {
    try {
      const reply = await redeem({ code: coupon.code, orderId: order.id });
      setOutcome({ receipt: reply });
      onRedeemed?.(reply);
    } catch (error) {
      setOutcome({ failure: error });
    }
  }
  function chooseAgain() {
    setOrder(null);
    setOutcome({});
  }
  const openOrder = (id) => (
    <Button kind="outline" title={t('coupons.openOrder')} onPress={() => open('Order', { id })} />
  );
  const otherOrder = order && !isOnlyChoice && (
    <Button kind="link" title={t('coupons.otherOrder')} onPress={chooseAgain} />
  );

  function step() {
    if (receipt) {
      const details = [joinParts(order.customerName, orderLine(order))];
      return (
        <Verdict icon="checkmark-circle" tone="green" title={t('coupons.line.redeemed')} details={details}>
          <Amounts order={{ ...order, ...receipt }} />
          {openOrder(order.id)}
        </Verdict>
      );
    }
    if (failure) {
      return (
        <Refused refusal={failure} hint={isInDoubt && t('coupons.inDoubt')}>
          {(isInDoubt || failure.status === 429) && <Button large title={t('common.retry')} onPress={confirm} />}
          {failure.redemption?.orderId && openOrder(failure.redemption.orderId)}
          {failure.status === 422 && otherOrder}
        </Refused>
      );
    }
    if (!order) return <OrderChoice offer={offer} onChoose={setOrder} />;
    return (
      <Card title={t('coupons.order')}>
        <View>
          <Text variant="heading">{order.customerName}</Text>
          <Text color={colors.muted}>{orderLine(order)}</Text>
        </View>
        <Amounts order={order} />
        {order.amount < coupon.value && <Text tone="orange">{t('coupons.restIsLost')}</Text>}
        <Button
          large
          kind="success"
          icon="checkmark"
          title={t('coupons.redeem', { amount: format.money(order.amount) })}
          onPress={confirm}
        />
        {otherOrder}
      </Card>
    );
  }

  const refusedState = [409, 410].includes(failure?.status) && failure.reason;
  return (
    <>
      <Ticket coupon={{ ...coupon, state: receipt?.state ?? (refusedState || coupon.state) }} />
      {step()}
    </>
  );
}
