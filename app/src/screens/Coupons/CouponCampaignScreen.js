import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Fact, RowCard } from '../../components/Card';
import { ExportButton } from '../../components/ExportButton';
import { ReasonSheet } from '../../components/form/ReasonSheet';
import { PagedList } from '../../components/PagedList';
import { Empty, Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { Sheet } from '../../components/Sheet';
import { SheetButton } from '../../components/SheetButton';
import { Tiles } from '../../components/Tiles';
import { layout } from '../../constants/theme';
import { useCampaign, useCodes, useLedger, useVoidCampaign, useVoidCoupon } from '../../redux/endpoints/coupons';
import { useFormat } from '../../utils/useFormat';
import { AddCodesSheet } from './AddCodesSheet';
import { CampaignSheet } from './CampaignSheet';
import { LedgerLine } from './Ledger';
import { PrintSheet } from './PrintSheet';
import { StateBadge, Ticket } from './Ticket';

function VoidButton({ title, hint, onVoid, ...props }) {
  const { t } = useTranslation();
  const sheet = (close) => (
    <ReasonSheet
      title={title}
      subtitle={hint}
      saveTitle={t('coupons.void.confirm')}
      onSave={(reason) => onVoid(reason).then(close)}
      onClose={close}
    />
  );
  return <SheetButton kind="danger" icon="ban-outline" title={title} sheet={sheet} {...props} />;
}

function CodeSheet({ coupon, onClose }) {
  const { t } = useTranslation();
  const voidCoupon = useVoidCoupon();
  const footer = !['used', 'voided'].includes(coupon.state) && (
    <VoidButton
      title={t('coupons.void.one')}
      hint={t('coupons.void.oneHint')}
      onVoid={(reason) => voidCoupon({ code: coupon.code, reason })}
    />
  );
  return (
    <Sheet title={coupon.code} subtitle={t(`coupons.state.${coupon.state}`)} footer={footer} onClose={onClose}>
      <Loaded query={useLedger({ couponId: coupon.id })}>
        {(lines) =>
          lines.length > 0 ? (
            lines.map((line) => <LedgerLine key={line.id} line={line} />)
          ) : (
            <Empty icon="receipt-outline" title={t('coupons.ledger.untouched')} />
          )
        }
      </Loaded>
    </Sheet>
  );
}

function Summary({ campaign }) {
  const { t } = useTranslation();
  const format = useFormat();
  const voidCampaign = useVoidCampaign();
  const { id, single, codeCount, voidedAt } = campaign;
  const tiles = Object.entries({ codeCount: 'grey', issued: 'blue', redeemed: 'green' }).map(([name, tone]) => ({
    label: t(`coupons.count.${name}`),
    value: campaign[name],
    tone,
  }));
  const button = (title, icon, Opened, props) => (
    <SheetButton
      grow
      kind="outline"
      icon={icon}
      title={t(title)}
      sheet={(close) => <Opened campaign={campaign} onClose={close} />}
      {...props}
    />
  );
  return (
    <>
      <Ticket coupon={campaign} />
      <Card>
        {!single && <Tiles tiles={tiles} />}
        {!single && <Fact label={t('coupons.count.toGive')} value={format.number(campaign.toGive)} />}
        <Fact label={t('coupons.campaign.funded')} value={`${campaign.fundedPercent}%`} />
        <Fact label={t('coupons.field.storeIds')} value={campaign.storeNames.join(', ')} />
        <View style={layout.wrap}>
          {!voidedAt && !single && button('coupons.codes.add', 'add', AddCodesSheet, { kind: 'primary' })}
          {!voidedAt && codeCount > 0 && button('coupons.print.title', 'qr-code-outline', PrintSheet)}
          {codeCount > 0 && <ExportButton grow url="/coupons" name="coupon-codes" params={{ campaignId: id }} />}
          {!voidedAt && !single && (
            <VoidButton
              grow
              title={t('coupons.void.all')}
              hint={t('coupons.void.allHint')}
              onVoid={(reason) => voidCampaign({ id, reason })}
            />
          )}
        </View>
      </Card>
    </>
  );
}

export function CouponCampaignScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { id: campaignId, q } = route.params;
  const query = useCampaign({ id: campaignId });
  const codes = useCodes({ campaignId, q });
  const [openId, setOpenId] = useState(null);
  const campaign = query.data;
  const opened = codes.items.find(({ id }) => id === openId);

  const purposeOf = ({ isIssued, use }) => t(isIssued ? 'coupons.codes.given' : `coupons.codes.use.${use}`);
  const columns = [
    { title: t('coupons.code'), cell: ({ code }) => code },
    { title: t('coupons.codes.purpose'), cell: purposeOf },
    { title: t('common.status'), cell: ({ state }) => <StateBadge state={state} /> },
  ];
  const edit = campaign && !campaign.voidedAt && (
    <SheetButton
      kind="outline"
      title={t('common.edit')}
      sheet={(close) => <CampaignSheet campaign={campaign} onClose={close} />}
    />
  );
  return (
    <Screen title={campaign?.name ?? t('screens.CouponCampaign')} actions={edit}>
      {campaign?.codeCount > 1 && (
        <SearchBar
          label={t('coupons.findCode')}
          initialText={q}
          onSearch={(text) => navigation.setParams({ q: text || undefined })}
        />
      )}
      <PagedList
        query={codes}
        header={!q && <Loaded query={query}>{() => <Summary campaign={campaign} />}</Loaded>}
        empty={
          q ? (
            <Empty icon="search-outline" title={t('coupons.codes.noMatch')} />
          ) : (
            <Empty icon="qr-code-outline" title={t('coupons.codes.none')} hint={t('coupons.codes.noneHint')} />
          )
        }
        columns={columns}
        pressOf={({ id }) =>
          () =>
            setOpenId(id)
          }
        row={(coupon, onPress) => (
          <RowCard
            title={coupon.code}
            details={[purposeOf(coupon)]}
            aside={<StateBadge state={coupon.state} />}
            onPress={onPress}
          />
        )}
      />
      {opened && <CodeSheet coupon={opened} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}
