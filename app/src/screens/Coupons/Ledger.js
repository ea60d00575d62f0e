import { useState } from 'react';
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

export function LedgerLine({ line, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, amount, owed } = line;
  return (
    <RowCard
      {...LINE_LOOKS[kind]}
      title={t(line.couponId ? `coupons.line.${kind}` : 'coupons.line.campaignVoided')}
      details={[
        joinParts(line.code, line.campaignName !== line.code && line.campaignName),
        joinParts(line.customerName, line.storeName),
        kind === 'delivered' && t('coupons.ledger.owes', { amount: format.money(owed) }),
        line.reason,
        joinParts(format.dateTime(line.at), line.actorName),
      ]}
      aside={amount !== 0 && <Text variant="strong">{format.money(amount)}</Text>}
      onPress={onPress}
    />
  );
}

export function Ledger({ filters }) {
  const { t } = useTranslation();
  const open = useOpen();
  const [q, setQ] = useState('');
  return (
    <>
      <SearchBar label={t('coupons.findCode')} initialText={q} onSearch={setQ}>
        <ExportButton url="/coupon-ledger" name="coupon-ledger" params={{ ...filters, q }} />
      </SearchBar>
      <PagedList
        query={useLedger({ ...filters, q })}
        row={(line) => (
          <LedgerLine line={line} onPress={line.orderId ? () => open('Order', { id: line.orderId }) : undefined} />
        )}
        empty={<Empty icon="receipt-outline" title={t('coupons.ledger.none')} hint={t('coupons.ledger.noneHint')} />}
      />
    </>
  );
}

/** The lines behind one row of a settlement or one point of its chart. */
export function CouponLedgerScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, to } = params;
  return (
    <Screen
      title={t('screens.CouponLedger')}
      subtitle={from && to && t('coupons.dates', { from: format.day(from), to: format.day(to) })}
    >
      <Ledger filters={params} />
    </Screen>
  );
}
