import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useProfile } from '../../redux/session';
import { useToast } from '../../redux/toast';
import { useFormat } from '../../utils/useFormat';
import { Campaigns } from './Campaigns';
import { Desk } from './Desk';
import { Ledger } from './Ledger';
import { Settlement } from './Settlement';

const VIEWS = { scan: Desk, campaigns: Campaigns, ledger: Ledger, settlement: Settlement };
const VIEWS_BY_ROLE = {
  admin: ['campaigns', 'settlement', 'ledger', 'scan'],
  manager: ['scan', 'ledger', 'settlement'],
  consultant: ['scan', 'ledger'],
};

export function CouponsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const views = VIEWS_BY_ROLE[useProfile().role];
  const view = views.find((name) => name === route.params?.view) ?? views[0];
  const Shown = VIEWS[view];
  return (
    <Screen title={t('screens.Coupons')}>
      <Tabs
        options={views.map((name) => ({ value: name, label: t(`coupons.view.${name}`) }))}
        value={view}
        onChange={(name) => navigation.replaceParams({ view: name })}
      />
      <Shown />
    </Screen>
  );
}

/** The desk for one order. It returns to the order, where the receipt line is waiting. */
export function RedeemCouponScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();

  function showReceipt({ amountDue }) {
    toast(t('coupons.redeemedToast', { amount: format.money(amountDue) }));
    if (navigation.isFocused()) navigation.popTo('Order', { id: params.orderId });
  }
  return (
    <Screen title={t('screens.RedeemCoupon')}>
      <Desk orderId={params.orderId} initialCode={params.code} onRedeemed={showReceipt} />
    </Screen>
  );
}
