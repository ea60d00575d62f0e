import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/Sheet';
import { SheetButton } from '../../components/SheetButton';
import { Text } from '../../components/Text';
import { STATUS_TONES } from '../../constants/leadLooks';
import { customerExportUrl, useCustomerLeads, useEraseCustomer } from '../../redux/endpoints/upkeep';
import { useToast } from '../../redux/toast';
import { useDownload } from '../../utils/useTransfers';

function ExportCard({ id }) {
  const { t } = useTranslation();
  const download = useDownload();
  return (
    <Card title={t('personalData.export.title')}>
      <Text>{t('personalData.export.holds')}</Text>
      <Button
        icon="download-outline"
        title={t('personalData.export.button')}
        onPress={() => download(customerExportUrl(id), { name: 'personal-data.json' })}
      />
    </Card>
  );
}

function EraseCard({ id, leads, onErased }) {
  const { t } = useTranslation();
  const toast = useToast();
  const erase = useEraseCustomer();
  const hasOpenOrder = leads.some(({ openOrders }) => openOrders > 0);

  const question = (close) => (
    <ConfirmSheet
      danger
      title={t('personalData.erase.question', leads[0])}
      message={t('personalData.erase.warning', { count: leads.length })}
      confirmTitle={t('personalData.erase.confirm')}
      onClose={close}
      onConfirm={async () => {
        await erase({ id }).finally(close);
        toast(t('personalData.erased'));
        onErased();
      }}
    />
  );

  return (
    <Card title={t('personalData.erase.title')}>
      <Text>{t('personalData.erase.removes')}</Text>
      <Text variant="caption">{t('personalData.erase.keeps')}</Text>
      {hasOpenOrder ? (
        <Banner tone="orange" text={t('personalData.erase.openOrder')} />
      ) : (
        <SheetButton kind="danger" icon="trash-outline" title={t('personalData.erase.button')} sheet={question} />
      )}
    </Card>
  );
}

/** Where an admin answers a customer who asks for their data, or to be forgotten. */
export function PersonalDataScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useCustomerLeads({ id });

  return (
    <Screen title={t('screens.PersonalData')} subtitle={query.data?.items[0].name} scroll narrow>
      <Loaded query={query}>
        {({ items: leads }) => (
          <>
            <Text variant="overline">{t('personalData.covers', { count: leads.length })}</Text>
            {leads.map((lead) => (
              <RowCard
                key={lead.id}
                icon={lead.storeId ? 'storefront' : 'funnel'}
                tone="teal"
                title={lead.name}
                details={[lead.storeName ?? t('personalData.inPool')]}
                aside={<Badge text={t(`leads.status.${lead.status}`)} tone={STATUS_TONES[lead.status]} />}
              />
            ))}
            <ExportCard id={id} />
            <EraseCard id={id} leads={leads} onErased={() => navigation.popTo('Lead', { id })} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
