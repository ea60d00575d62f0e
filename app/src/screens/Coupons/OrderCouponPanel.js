import { useTranslation } from 'react-i18next';
import { isOpenOrder } from '../../../../domain/order';
import { MANAGEMENT } from '../../../../domain/roles';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { ReasonSheet } from '../../components/form/ReasonSheet';
import { LoadFailure } from '../../components/QueryStates';
import { SheetButton } from '../../components/SheetButton';
import { Text } from '../../components/Text';
import { useOpen } from '../../navigation/AreasContext';
import { useOrderCoupon, useReverseRedemption } from '../../redux/endpoints/coupons';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';

function ReverseButton({ order }) {
  const { t } = useTranslation();
  const reverse = useReverseRedemption();
  const sheet = (close) => (
    <ReasonSheet
      title={t('coupons.reverse.title')}
      subtitle={t('coupons.reverse.hint')}
      saveTitle={t('coupons.reverse.confirm')}
      suggestions={[t('coupons.reverse.wrongOrder'), t('coupons.reverse.wrongCoupon')]}
      onSave={(reason) => reverse({ id: order.id, reason }).then(close)}
      onClose={close}
    />
  );
  return <SheetButton kind="danger" icon="arrow-undo-outline" title={t('coupons.reverse.title')} sheet={sheet} />;
}

/** On an order: the receipt line of its coupon, or the way to redeem one. */
export function OrderCouponPanel({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { role } = useProfile();
  const query = useOrderCoupon({ id: order.id });
  const { redemption, usable = [] } = query.data ?? {};
  const isOpen = isOpenOrder(order);
  const redeem = (code) => open('RedeemCoupon', { orderId: order.id, ...(code && { code }) });

  if (redemption) {
    return (
      <RowCard
        icon="ticket"
        tone="green"
        title={t('coupons.line.redeemed')}
        details={[
          joinParts(redemption.campaignName, redemption.code),
          joinParts(redemption.actorName, format.dateTime(redemption.at)),
        ]}
        aside={
          <Text variant="heading" tone="green">
            {format.money(-redemption.amount)}
          </Text>
        }
      >
        {isOpen && MANAGEMENT.includes(role) && <ReverseButton order={order} />}
      </RowCard>
    );
  }
  if (order.couponAmount > 0) return <LoadFailure query={query} />;
  if (!isOpen) return null;
  return (
    <Card title={t('coupons.coupon')}>
      {usable.map(({ code, value }) => (
        <Button
          key={code}
          icon="gift-outline"
          title={t('coupons.useHeld', { value: format.money(value) })}
          onPress={() => redeem(code)}
        />
      ))}
      <Button kind="outline" icon="scan-outline" title={t('screens.RedeemCoupon')} onPress={() => redeem()} />
    </Card>
  );
}
