import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LEAD_FIELDS } from '../../../../domain/schemas/leads';
import { WhenLoaded } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { randomId } from '../../lib/randomId';
import { useOutbox, useUnsentLead } from '../../redux/outbox';
import { useFormat } from '../../utils/useFormat';
import { useSaveChange } from '../Offline/useSaveChange';
import { LeadFormScreen } from './LeadFormScreen';
import { useLeadForm } from './useLeadForm';
import { useLeadAsEdited } from './useLeadAsEdited';

const fieldsOf = (record, names) => Object.fromEntries(names.map((name) => [name, record[name]]));

/** Sends only what was changed, with the version that it started from, so that it overwrites nobody's other work. */
function LeadEditor({ lead, parked }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const saveChange = useSaveChange('edit');
  const [{ id, start }] = useState(() => ({
    id: parked?.id ?? randomId(),
    start: { ...lead, phone: lead.phone ? format.phone(lead.phone) : '' },
  }));
  const form = useLeadForm({
    needsPhone: Boolean(start.phone),
    defaults: fieldsOf({ ...start, ...parked?.fields }, LEAD_FIELDS),
    async save(values) {
      const changed = LEAD_FIELDS.filter(
        (name) => JSON.stringify(values[name] ?? null) !== JSON.stringify(start[name] ?? null),
      );
      const fields = { ...fieldsOf(values, changed), baseUpdatedAt: parked?.fields.baseUpdatedAt ?? start.updatedAt };
      if (changed.length > 0 || parked)
        await saveChange({ id, leadId: lead.id, leadName: values.name, fields }, () => t('leads.edited'));
      navigation.goBack();
    },
  });
  return (
    <LeadFormScreen form={form} title={t('screens.LeadEdit')} subtitle={start.name}>
      <TextField form={form} name="region" label={t('leads.field.region')} />
    </LeadFormScreen>
  );
}

/** With `entryId` it corrects an edit that the server refused. */
export function LeadEditScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useLeadAsEdited(params.id);
  const lead = useUnsentLead(params.id) ?? query.data;
  const parked = useOutbox().find(({ id }) => id === params.entryId);
  return (
    <WhenLoaded title={t('screens.LeadEdit')} queries={[{ ...query, data: lead }]}>
      {() => <LeadEditor lead={lead} parked={parked} />}
    </WhenLoaded>
  );
}
