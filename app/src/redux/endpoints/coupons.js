import { useCallback } from 'react';
import { api } from '../api';
import { command, pagedQuery, recordQuery } from '../endpointHooks';

/**
 * Gives `lookUp(code, orderId)`, which asks once and throws the refusal. It is no query: a cached answer could call
 * a spent coupon valid, and refetching an unknown code would count as another guess.
 */
export function useLookUpCoupon() {
  const [trigger] = api.useCommandMutation();
  return useCallback(
    (code, orderId) => trigger({ url: `/coupons/${encodeURIComponent(code)}/offer`, params: { orderId } }).unwrap(),
    [trigger],
  );
}

/** Only for a code that a look-up has found. */
export const useOrdersForCoupon = recordQuery('/coupons/:code/offer');
export const useRedeemCoupon = command('POST', '/coupons/:code/redeem');
export const useAddCoupon = command('POST', '/coupons');
export const useVoidCoupon = command('POST', '/coupons/:code/void');
export const useTextCoupon = command('POST', '/leads/:id/coupons/:couponId/sms');

export const useOrderCoupon = recordQuery('/orders/:id/coupon');
export const useReverseRedemption = command('POST', '/orders/:id/coupon/reverse');
export const useLeadCoupons = recordQuery('/leads/:id/coupons');
export const useIssueCoupon = command('POST', '/leads/:id/coupons');

export const useCampaigns = pagedQuery('/coupon-campaigns');
export const useAllCampaigns = pagedQuery('/coupon-campaigns', { whole: true });
export const useCampaign = recordQuery('/coupon-campaigns/:id');
export const useAddCampaign = command('POST', '/coupon-campaigns');
export const useChangeCampaign = command('PATCH', '/coupon-campaigns/:id');
export const useVoidCampaign = command('POST', '/coupon-campaigns/:id/void');
export const useGenerateCodes = command('POST', '/coupon-campaigns/:id/codes');
// Unspent codes are money, so they are not kept on the device.
export const useCodes = pagedQuery('/coupons', { offline: false });
export const useQrSheet = recordQuery('/coupon-campaigns/:id/sheet');

export const useLedger = pagedQuery('/coupon-ledger');
export const useSettlement = recordQuery('/coupon-settlement');
