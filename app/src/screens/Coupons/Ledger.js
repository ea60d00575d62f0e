import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { ExportButton } from '../../components/ExportButton';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { Text } from '../../components/Text';
import { useOpen } from '../../navigation/AreasContext';
import { useLedger } from '../../redux/endpoints/coupons';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { LINE_LOOKS } from './timelineEntries';

const titleKeyOf = ({ kind, couponId }) => `coupons.line.${couponId ? kind : 'campaignVoided'}`;
const campaignOf = ({ code, campaignName }) => campaignName !== code && campaignName;

export function LedgerLine({ line, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, amount, owed } = line;
  return (
    <RowCard
      {...LINE_LOOKS[kind]}
      title={t(titleKeyOf(line))}
      details={[
        joinParts(line.code, campaignOf(line)),
        joinParts(line.customerName, line.orderNumber && `#${line.orderNumber}`, line.storeName),
        kind === 'delivered' && t('coupons.ledger.owes', { amount: format.money(owed) }),
        line.reason,
        joinParts(format.dateTime(line.at), line.actorName),
      ]}
      aside={amount !== 0 && <Text variant="strong">{format.money(amount)}</Text>}
      onPress={onPress}
    />
  );
}

function useColumns() {
  const { t } = useTranslation();
  const format = useFormat();
  const moneyOf = (field) => (line) => (line[field] === 0 ? null : format.money(line[field]));
  return [
    { title: t('coupons.ledger.entry'), flex: 4, cell: (line) => [t(titleKeyOf(line)), line.reason] },
    {
      title: t('coupons.coupon'),
      flex: 4,
      cell: (line) => [line.code ?? line.campaignName, line.code && campaignOf(line)],
    },
    {
      title: t('selling.customer'),
      flex: 4,
      cell: ({ customerName, orderNumber, storeName }) => [
        customerName,
        joinParts(orderNumber && `#${orderNumber}`, storeName),
      ],
    },
    { title: t('coupons.ledger.when'), flex: 3, cell: ({ at, actorName }) => [format.dateTime(at), actorName] },
    { title: t('coupons.ledger.applied'), flex: 2, right: true, cell: moneyOf('amount') },
    { title: t('coupons.ledger.owed'), flex: 2, right: true, cell: moneyOf('owed') },
  ];
}

export function Ledger({ filters }) {
  const { t } = useTranslation();
  const open = useOpen();
  const navigation = useNavigation();
  const q = useRoute().params?.q;
  return (
    <>
      <SearchBar
        label={t('coupons.findCode')}
        initialText={q}
        onSearch={(text) => navigation.setParams({ q: text || undefined })}
      >
        <ExportButton url="/coupon-ledger" name="coupon-ledger" params={{ ...filters, q }} />
      </SearchBar>
      <PagedList
        query={useLedger({ ...filters, q })}
        columns={useColumns()}
        pressOf={({ orderId }) => (orderId ? () => open('Order', { id: orderId }) : undefined)}
        row={(line, onPress) => <LedgerLine line={line} onPress={onPress} />}
        empty={
          q ? (
            <Empty icon="search-outline" title={t('coupons.codes.noMatch')} />
          ) : (
            <Empty icon="receipt-outline" title={t('coupons.ledger.none')} hint={t('coupons.ledger.noneHint')} />
          )
        }
      />
    </>
  );
}

/** The lines behind one row of a settlement or one point of its chart. */
export function CouponLedgerScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, to, kind } = params;
  const dates = from && to && t('coupons.dates', { from: format.day(from), to: format.day(to) });
  return (
    <Screen
      title={t('screens.CouponLedger')}
      subtitle={joinParts(kind && t(`coupons.count.${kind}`, ''), dates) || undefined}
    >
      <Ledger filters={params} />
    </Screen>
  );
}
