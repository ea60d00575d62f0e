import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLive } from '../../../../domain/coupons';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { colors, layout, radius, space } from '../../constants/theme';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';

const STATE_TONES = { valid: 'green', early: 'orange', expired: 'red', voided: 'red', used: 'grey' };
const NOTCH = 20;

export function StateBadge({ state }) {
  const { t } = useTranslation();
  return <Badge text={t(`coupons.state.${state}`)} tone={STATE_TONES[state]} />;
}

/** Gives `{ dates(terms), limits(terms) }`, which put a coupon's or a campaign's terms into words. */
export function useCouponTerms() {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    dates: ({ validFrom, validTo }) => t('coupons.dates', { from: format.day(validFrom), to: format.day(validTo) }),
    limits: ({ models, minimumTotal, storeIds, storeNames }) =>
      joinParts(
        models.length > 0 && t('coupons.onlyModels', { models: models.join(', ') }),
        minimumTotal > 0 && t('coupons.fromTotal', { amount: format.money(minimumTotal) }),
        storeNames?.length > 0 && storeNames.length <= 3
          ? t('coupons.onlyAt', { stores: storeNames.join(', ') })
          : storeIds.length > 0 && t('coupons.atStores', { count: storeIds.length }),
      ),
  };
}

/** A coupon, or with no `code` a campaign, drawn as the ticket that a customer holds. */
export function Ticket({ coupon }) {
  const { t } = useTranslation();
  const format = useFormat();
  const terms = useCouponTerms();
  const limits = terms.limits(coupon);
  return (
    <View style={[styles.ticket, !isLive(coupon.state) && styles.spent]} testID="ticket">
      <View style={styles.half}>
        <View style={layout.row}>
          <Text variant="strong" color={colors.onDark} lines={2} style={layout.grow}>
            {coupon.campaignName ?? t('coupons.coupon')}
          </Text>
          <StateBadge state={coupon.state} />
        </View>
        <Text variant="display" color={colors.onDark}>
          {t('coupons.off', { value: format.money(coupon.value) })}
        </Text>
      </View>
      <View style={styles.tear}>
        <View style={styles.notch} />
        <View style={styles.perforation} />
        <View style={styles.notch} />
      </View>
      <View style={styles.half}>
        {coupon.code && (
          <Text variant="heading" color={colors.onDark} style={styles.code} selectable>
            {coupon.code}
          </Text>
        )}
        <Text color={colors.onDark}>{terms.dates(coupon)}</Text>
        {Boolean(limits) && <Text color={colors.onDark}>{limits}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { paddingVertical: space.md, borderRadius: radius.card, backgroundColor: colors.primary },
  spent: { backgroundColor: colors.muted },
  half: { gap: space.xs, paddingHorizontal: space.xl, paddingVertical: space.xs },
  tear: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginHorizontal: -NOTCH / 2 },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radius.round, backgroundColor: colors.page },
  // iOS dashes a border only when all four sides have one.
  perforation: { flex: 1, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.ornament },
  code: { letterSpacing: 1.5 },
});
