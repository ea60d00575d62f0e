import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FOLLOW_UP_TYPES, followUpSchema } from '../../../../domain/schemas/leads';
import { ChipsField } from '../../components/form/ChoiceFields';
import { EditSheet } from '../../components/form/EditSheet';
import { TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { randomId } from '../../lib/randomId';
import { useLogFollowUp } from '../../redux/endpoints/leads';
import { useToast } from '../../redux/toast';

export function FollowUpSheet({ lead, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const logFollowUp = useLogFollowUp();
  const [id] = useState(randomId);
  const form = useSaveForm({
    schema: followUpSchema,
    defaults: { id, leadId: lead.id, type: 'call', note: '' },
    async save(followUp) {
      await logFollowUp(followUp);
      toast(t('followUp.saved'));
      onClose();
    },
  });
  const types = FOLLOW_UP_TYPES.map((value) => ({ value, label: t(`followUp.type.${value}`) }));

  return (
    <EditSheet form={form} title={t('followUp.log')} subtitle={lead.name} onClose={onClose}>
      <ChipsField form={form} name="type" label={t('followUp.how')} options={types} />
      <TextField form={form} name="note" label={t('followUp.note')} multiline />
    </EditSheet>
  );
}
