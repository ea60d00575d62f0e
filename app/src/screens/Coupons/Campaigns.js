import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { SheetButton } from '../../components/SheetButton';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useCampaigns } from '../../redux/endpoints/coupons';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { CampaignSheet, SingleCouponSheet } from './CampaignSheet';
import { StateBadge, useCouponTerms } from './Ticket';

export function Campaigns() {
  const { t } = useTranslation();
  const format = useFormat();
  const terms = useCouponTerms();
  const open = useOpen();
  const navigation = useNavigation();
  const single = useRoute().params?.kind === 'singles';
  const kind = single ? 'singles' : 'campaigns';
  const openCampaign = ({ id }) => open('CouponCampaign', { id });

  const header = (
    <View style={layout.row}>
      <View style={layout.grow}>
        <Chips
          label={t('coupons.view.campaigns')}
          options={['campaigns', 'singles'].map((value) => ({ value, label: t(`coupons.campaign.${value}`) }))}
          value={kind}
          onChange={(chosen) => navigation.setParams({ kind: chosen })}
        />
      </View>
      <SheetButton
        icon="add"
        title={t('common.add')}
        sheet={(close) =>
          single ? <SingleCouponSheet onClose={close} /> : <CampaignSheet onSaved={openCampaign} onClose={close} />
        }
      />
    </View>
  );
  const countOf = (name) =>
    !single && {
      title: t(`coupons.count.${name}`),
      flex: 2,
      right: true,
      cell: (campaign) => format.number(campaign[name]),
    };
  const columns = [
    {
      title: t(single ? 'coupons.code' : 'screens.CouponCampaign'),
      flex: 5,
      cell: (campaign) => [campaign.name, terms.limits(campaign)],
    },
    { title: t('coupons.field.dates'), flex: 5, cell: terms.dates },
    { title: t('common.status'), flex: 3, cell: ({ state }) => <StateBadge state={state} /> },
    { title: t('coupons.field.value'), flex: 2, right: true, cell: ({ value }) => format.money(value) },
    ...['codeCount', 'issued', 'redeemed'].map(countOf),
  ];
  return (
    <PagedList
      query={useCampaigns({ single })}
      header={header}
      empty={
        <Empty
          icon="ticket-outline"
          title={t(`coupons.campaign.no.${kind}`)}
          hint={t(`coupons.campaign.noHint.${kind}`)}
        />
      }
      columns={columns}
      pressOf={(campaign) => () => openCampaign(campaign)}
      row={(campaign, onPress) => (
        <RowCard
          title={campaign.name}
          details={[
            joinParts(
              t('coupons.off', { value: format.money(campaign.value) }),
              !single && t('coupons.campaign.progress', campaign),
            ),
            terms.dates(campaign),
          ]}
          aside={<StateBadge state={campaign.state} />}
          onPress={onPress}
        />
      )}
    />
  );
}
