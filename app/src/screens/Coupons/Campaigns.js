import { useState } from 'react';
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
import { StateBadge, useTerms } from './Ticket';

export function Campaigns() {
  const { t } = useTranslation();
  const format = useFormat();
  const terms = useTerms();
  const open = useOpen();
  const [kind, setKind] = useState('campaigns');
  const single = kind === 'singles';
  const openCampaign = ({ id }) => open('CouponCampaign', { id });

  const header = (
    <View style={layout.row}>
      <View style={layout.grow}>
        <Chips
          label={t('coupons.view.campaigns')}
          options={['campaigns', 'singles'].map((value) => ({ value, label: t(`coupons.campaign.${value}`) }))}
          value={kind}
          onChange={setKind}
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
      row={(campaign) => (
        <RowCard
          icon="ticket-outline"
          tone="orange"
          title={campaign.name}
          details={[
            joinParts(
              t('coupons.off', { value: format.money(campaign.value) }),
              !single && t('coupons.campaign.progress', campaign),
            ),
            terms.dates(campaign),
          ]}
          aside={<StateBadge state={campaign.state} />}
          onPress={() => openCampaign(campaign)}
        />
      )}
    />
  );
}
