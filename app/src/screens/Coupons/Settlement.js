import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayOf, shiftDay } from '../../../../domain/calendar';
import { daysOfMonths, shiftMonth } from '../../../../domain/coupons';
import { Card, Fact } from '../../components/Card';
import { ExportButton } from '../../components/ExportButton';
import { PagedList } from '../../components/PagedList';
import { optionsOf, Picker } from '../../components/Picker';
import { Empty } from '../../components/QueryStates';
import { Text } from '../../components/Text';
import { Tiles } from '../../components/Tiles';
import { TrendChart } from '../../components/TrendChart';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useStores } from '../../redux/endpoints/accounts';
import { useAllCampaigns, useSettlement } from '../../redux/endpoints/coupons';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';

const SPANS_IN_MONTHS = [3, 12];
const SINGLE_MONTHS = 24;

const nameOfMonth = (month, language) =>
  new Date(month).toLocaleDateString(language, { month: 'long', year: 'numeric', timeZone: 'UTC' });

/** The periods to choose from, each with its `days`. All are whole months. */
function usePeriods(today) {
  const { t, i18n } = useTranslation();
  const monthsAgo = (count) => shiftMonth(today.slice(0, 7), -count);
  const spans = SPANS_IN_MONTHS.map((count) => ({
    value: `last-${count}`,
    label: t('coupons.settlement.lastMonths', { count }),
    days: daysOfMonths(monthsAgo(count - 1), monthsAgo(0)),
  }));
  const months = Array.from({ length: SINGLE_MONTHS }, (_, count) => monthsAgo(count)).map((month) => ({
    value: month,
    label: nameOfMonth(month, i18n.language),
    days: daysOfMonths(month, month),
  }));
  return [...spans, ...months];
}

function NetworkFilters({ chosen, onChange }) {
  const { t } = useTranslation();
  const choices = { storeId: useStores().items, campaignId: useAllCampaigns().items };
  return (
    <View style={layout.row}>
      {Object.entries(choices).map(([name, records]) => (
        <View key={name} style={layout.grow}>
          <Picker
            label={t(`coupons.settlement.${name}`)}
            noneLabel={t(`coupons.settlement.any.${name}`)}
            options={optionsOf(records)}
            value={chosen[name]}
            onChange={(id) => onChange({ [name]: id ?? undefined })}
          />
        </View>
      ))}
    </View>
  );
}

function SettlementRow({ row, onPress }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  return (
    <Card onPress={onPress}>
      <View>
        <Text variant="heading">{row.storeName ?? t('coupons.settlement.noStore')}</Text>
        <Text variant="caption">{joinParts(nameOfMonth(row.month, i18n.language), row.campaignName)}</Text>
        <Text variant="caption">{t('coupons.settlement.counts', row)}</Text>
      </View>
      <View style={layout.tight}>
        <Fact label={t('coupons.settlement.applied')} value={format.money(row.applied)} />
        <Fact label={t('coupons.settlement.owed')} value={format.money(row.owed)} tone="teal" />
      </View>
    </Card>
  );
}

function useColumns() {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const figure = (title, name, write, flex) => ({
    title: t(title),
    flex,
    right: true,
    cell: (row) => write(row[name]),
  });
  return [
    {
      title: t('coupons.settlement.storeId'),
      flex: 5,
      cell: (row) => [row.storeName ?? t('coupons.settlement.noStore'), nameOfMonth(row.month, i18n.language)],
    },
    { title: t('coupons.settlement.campaignId'), flex: 4, cell: (row) => row.campaignName },
    ...['issued', 'redeemed', 'undone', 'delivered'].map((name) =>
      figure(`coupons.count.${name}`, name, format.number, 2.4),
    ),
    ...['applied', 'owed'].map((name) => figure(`coupons.ledger.${name}`, name, format.money, 3)),
  ];
}

function Totals({ totals, series, filters, openLines }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tiles = Object.entries({ issued: 'blue', redeemed: 'green', delivered: 'teal' }).map(([kind, tone]) => ({
    label: t(`coupons.count.${kind}`),
    value: totals[kind],
    tone,
    onPress: () => openLines({ kind }),
  }));
  return (
    <Card title={t('coupons.settlement.owed')}>
      <View>
        <Text variant="display">{format.money(totals.owed)}</Text>
        <Text variant="caption">{t('coupons.settlement.owedHint')}</Text>
      </View>
      {totals.owed > 0 && (
        <TrendChart
          series={series}
          valueKey="owed"
          tone="teal"
          label={t('coupons.settlement.chart')}
          formatValue={format.money}
          onSelect={(days) => openLines({ ...days, kind: 'delivered' })}
        />
      )}
      <Tiles tiles={tiles} />
      <Fact label={t('coupons.settlement.undone')} value={format.number(totals.undone)} />
      <Fact label={t('coupons.settlement.applied')} value={format.money(totals.applied)} />
      <ExportButton url="/coupon-settlement" name={`coupon-settlement-${filters.from}`} params={filters} />
    </Card>
  );
}

export function Settlement() {
  const { t } = useTranslation();
  const open = useOpen();
  const { role } = useProfile();
  const today = dayOf(new Date(), useFormat().timeZone);
  const periods = usePeriods(today);
  const navigation = useNavigation();
  const { period: asked, storeId, campaignId } = useRoute().params ?? {};
  const period = periods.find(({ value }) => value === asked) ?? periods[0];
  const filters = { storeId, campaignId, ...period.days };
  const query = useSettlement(filters);
  const openLines = (narrower) => open('CouponLedger', { ...filters, ...narrower });
  const linesOf = (row) => ({
    ...daysOfMonths(row.month, row.month),
    storeId: row.storeId,
    campaignId: row.campaignId,
  });
  // Days to come are left off the chart. A store to the east may be in tomorrow already.
  const soFar = (series) => series.filter(({ day, owed }) => day <= today || (owed > 0 && day === shiftDay(today, 1)));

  const header = (
    <>
      <Picker
        label={t('coupons.settlement.period')}
        options={periods}
        value={period.value}
        onChange={(value) => navigation.setParams({ period: value })}
      />
      {role === 'admin' && <NetworkFilters chosen={filters} onChange={(chosen) => navigation.setParams(chosen)} />}
      {query.data && (
        <Totals totals={query.data.totals} series={soFar(query.data.series)} filters={filters} openLines={openLines} />
      )}
    </>
  );
  return (
    <PagedList
      query={{ ...query, items: query.data?.rows ?? [] }}
      header={header}
      keyOf={(row) => [row.month, row.storeId, row.campaignId].join()}
      columns={useColumns()}
      pressOf={(row) => (row.storeId ? () => openLines(linesOf(row)) : undefined)}
      row={(row, onPress) => <SettlementRow row={row} onPress={onPress} />}
      empty={<Empty icon="cash-outline" title={t('coupons.settlement.none')} hint={t('coupons.settlement.noneHint')} />}
    />
  );
}
