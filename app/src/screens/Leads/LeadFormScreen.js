import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LeaveGuard } from '../../components/form/DiscardQuestion';
import { Screen } from '../../components/Screen';
import { DuplicateOffer } from './DuplicateOffer';
import { LeadFields } from './LeadFields';

export function LeadFormScreen({ form, hasRegion, ...props }) {
  const { t } = useTranslation();
  const footer = (
    <>
      {form.failure?.code === 'duplicate_lead' ? (
        <DuplicateOffer duplicate={form.failure} />
      ) : (
        <ErrorBanner error={form.failure} />
      )}
      <Button large title={t('leads.entry.save')} onPress={form.submit} />
    </>
  );
  return (
    <Screen footer={footer} scroll {...props}>
      <LeadFields form={form} hasRegion={hasRegion} />
      <LeaveGuard form={form} />
    </Screen>
  );
}
