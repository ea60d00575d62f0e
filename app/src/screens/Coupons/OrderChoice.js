import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { OptionList } from '../../components/Picker';
import { Loaded } from '../../components/QueryStates';
import { SearchBar } from '../../components/SearchBar';
import { Text } from '../../components/Text';
import { colors, space } from '../../constants/theme';
import { useOrdersForCoupon } from '../../redux/endpoints/coupons';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { carName } from '../Selling/carName';

const SHOWN_AT_MOST = 8;

export const orderLine = (order) => joinParts(`#${order.number}`, carName(order));

function Orders({ orders, noneText, onChoose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const options = orders.slice(0, SHOWN_AT_MOST).map((order) => ({
    value: order.id,
    label: order.customerName,
    detail: joinParts(orderLine(order), format.money(order.total), order.reason && t(`coupons.unfit.${order.reason}`)),
    disabled: Boolean(order.reason),
  }));
  return (
    <>
      {orders.every(({ reason }) => reason) && <Text color={colors.muted}>{noneText}</Text>}
      {orders.length > 0 && (
        <OptionList options={options} onChoose={(id) => onChoose(orders.find((order) => order.id === id))} />
      )}
      {orders.length > SHOWN_AT_MOST && <Text variant="caption">{t('common.searchForMore')}</Text>}
    </>
  );
}

/** The first of an offer's orders, and where there are more a search that reaches every open one. */
export function OrderChoice({ offer: { coupon, orders, hasMoreOrders }, onChoose }) {
  const { t } = useTranslation();
  const { store } = useProfile();
  const [q, setSearch] = useState('');
  const found = useOrdersForCoupon({ code: coupon.code, q }, { skip: !q });
  const mustSearch = !store || hasMoreOrders;
  return (
    <Card title={t('coupons.chooseOrder')}>
      {(mustSearch || orders.length > SHOWN_AT_MOST) && (
        <View style={styles.search}>
          <SearchBar label={t('order.search')} initialText={q} onSearch={setSearch} />
        </View>
      )}
      {q ? (
        <Loaded query={found}>
          {(offer) => <Orders orders={offer.orders} noneText={t('coupons.noOrderFound')} onChoose={onChoose} />}
        </Loaded>
      ) : (
        <Orders
          orders={orders}
          noneText={t(mustSearch ? 'coupons.searchForOrder' : 'coupons.noOrder')}
          onChoose={onChoose}
        />
      )}
    </Card>
  );
}

// The bar brings the padding that the card already has.
const styles = StyleSheet.create({ search: { marginHorizontal: -space.lg, marginVertical: -space.sm } });
