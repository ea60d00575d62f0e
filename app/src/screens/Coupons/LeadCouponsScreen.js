import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isLive } from '../../../../domain/coupons';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Empty, Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { ShareLinkButton } from '../../components/ShareLinkButton';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { useCallServices } from '../../redux/endpoints/calls';
import { useIssueCoupon, useLeadCoupons, useTextCoupon } from '../../redux/endpoints/coupons';
import { useLead } from '../../redux/endpoints/leads';
import { useToast } from '../../redux/toast';
import { useFormat } from '../../utils/useFormat';
import { Ticket, useCouponTerms } from './Ticket';

function SendButtons({ lead, coupon }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const textCoupon = useTextCoupon();
  const services = useCallServices({ storeId: lead.storeId }).data;
  const sendSms = () => textCoupon({ id: lead.id, couponId: coupon.id }).then(() => toast(t('coupons.give.texted')));
  return (
    <View style={layout.wrap}>
      <ShareLinkButton
        grow
        url={coupon.link}
        subject={t('coupons.give.message', { value: format.money(coupon.value) })}
      />
      {Boolean(services?.sms && lead.phone) && !lead.doNotCall && (
        <Button grow kind="outline" icon="chatbubble-outline" title={t('coupons.give.text')} onPress={sendSms} />
      )}
    </View>
  );
}

export function LeadCouponsScreen({ route: { params } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const terms = useCouponTerms();
  const issue = useIssueCoupon();
  const { id } = params;
  const lead = useLead({ id }).data;

  return (
    <Screen title={t('screens.LeadCoupons')} subtitle={lead?.name} scroll narrow>
      <Loaded query={useLeadCoupons({ id })}>
        {({ held, campaigns }) => (
          <>
            {held.map((coupon) => (
              <View key={coupon.id} style={layout.stack}>
                <Ticket coupon={coupon} />
                {lead && coupon.link && isLive(coupon.state) && <SendButtons lead={lead} coupon={coupon} />}
              </View>
            ))}
            {campaigns.length > 0 && <Text variant="overline">{t('coupons.give.title')}</Text>}
            {campaigns.map((campaign) => (
              <RowCard
                key={campaign.id}
                icon="gift-outline"
                tone="orange"
                title={campaign.name}
                details={[terms.dates(campaign), terms.limits(campaign)]}
              >
                <Button
                  kind="outline"
                  title={t('coupons.give.button', { value: format.money(campaign.value) })}
                  onPress={() => issue({ id, campaignId: campaign.id })}
                />
              </RowCard>
            ))}
            {held.length + campaigns.length === 0 && (
              <Empty icon="gift-outline" title={t('coupons.give.none')} hint={t('coupons.give.noneHint')} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
