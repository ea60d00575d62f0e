import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OTHER_PHONES_LIMIT } from '../../../../domain/schemas/leads';
import { Button } from '../../components/Button';
import { PickerField } from '../../components/form/ChoiceFields';
import { TextField } from '../../components/form/TextFields';
import { optionsOf } from '../../components/Picker';
import { CAN_PICK_CONTACT, pickContact } from '../../lib/pickContact';
import { randomId } from '../../lib/randomId';
import { useStores } from '../../redux/endpoints/accounts';
import { useOutbox, useSubmit } from '../../redux/outbox';
import { useProfile } from '../../redux/session';
import { useSaveChange } from '../Offline/useSaveChange';
import { LeadFormScreen } from './LeadFormScreen';
import { useLeadForm } from './useLeadForm';

const BLANK = {
  name: '',
  phone: '',
  otherPhones: [],
  sourceId: null,
  storeId: null,
  region: '',
  model: '',
  budget: null,
  email: '',
  notes: '',
  tags: [],
};

/** An admin's lead goes to the store that they choose, or to the pool, whose rules need its region. */
function Destination({ form }) {
  const { t } = useTranslation();
  const options = optionsOf(useStores().items.filter(({ active }) => active));
  return (
    <>
      <PickerField
        form={form}
        name="storeId"
        label={t('leads.field.store')}
        options={options}
        noneLabel={t('leads.entry.toPool')}
      />
      <TextField form={form} name="region" label={t('leads.field.region')} hint={t('leads.entry.regionHint')} />
    </>
  );
}

/** With `entryId` it corrects an entry that the server refused. */
export function LeadEntryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const saveChange = useSaveChange('lead');
  const parked = useOutbox().find(({ id }) => id === route.params?.entryId);
  const [id] = useState(() => parked?.id ?? randomId());
  const form = useLeadForm({
    defaults: { ...BLANK, ...parked?.fields },
    async save(fields) {
      await saveChange({ id, leadId: id, leadName: fields.name, fields }, (lead) => t('leads.entry.saved', lead));
      navigation.goBack();
    },
  });

  // The server adds a queued duplicate's notes to the existing lead.
  const submit = useSubmit('lead');
  function keepNotes() {
    const { name, sourceId, storeId, notes } = form.getValues();
    const [entryId, fields] = [randomId(), { name, phone: form.failure.phone, sourceId, storeId, notes, queued: true }];
    return notes?.trim() && submit({ id: entryId, leadId: entryId, leadName: name, fields });
  }

  async function importContact() {
    const contact = await pickContact();
    if (!contact) return;
    const [phone, ...others] = contact.phones;
    const values = {
      name: contact.name,
      email: contact.email,
      phone,
      otherPhones: others.slice(0, OTHER_PHONES_LIMIT),
    };
    for (const [name, value] of Object.entries(values)) if (value) form.setValue(name, value, { shouldDirty: true });
  }

  const actions = CAN_PICK_CONTACT && (
    <Button kind="outline" icon="person-circle-outline" title={t('leads.entry.contacts')} onPress={importContact} />
  );
  return (
    <LeadFormScreen form={form} title={t('screens.LeadEntry')} actions={actions} onDuplicate={keepNotes}>
      {role === 'admin' && <Destination form={form} />}
    </LeadFormScreen>
  );
}
