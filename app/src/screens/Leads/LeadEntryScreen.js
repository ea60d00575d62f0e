import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { leadEntrySchema } from '../../../../domain/schemas/leads';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LeaveGuard } from '../../components/form/DiscardQuestion';
import { useSaveForm } from '../../components/form/useSaveForm';
import { Screen } from '../../components/Screen';
import { randomId } from '../../lib/randomId';
import { useEnterLead } from '../../redux/endpoints/leads';
import { useToast } from '../../redux/toast';
import { DuplicateOffer } from './DuplicateOffer';
import { LeadFields } from './LeadFields';

export function LeadEntryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const enterLead = useEnterLead();
  const [id] = useState(randomId);
  const form = useSaveForm({
    schema: leadEntrySchema,
    defaults: { id, name: '', phone: '', sourceId: null, model: '', budget: null, email: '', notes: '', tags: [] },
    async save(entry) {
      toast(t('leads.entry.saved', await enterLead(entry)));
      navigation.goBack();
    },
  });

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
    <Screen title={t('screens.LeadEntry')} footer={footer} scroll>
      <LeadFields form={form} />
      <LeaveGuard form={form} />
    </Screen>
  );
}
