import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_QUIET_HOURS, integrationSchema } from '../../../../domain/schemas/intake';
import { PickerField, ToggleField } from '../../components/form/ChoiceFields';
import { EditSheet } from '../../components/form/EditSheet';
import { NumberField, TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { optionsOf } from '../../components/Picker';
import { useOpen } from '../../navigation/AreasContext';
import { useAddIntegration, useChangeIntegration } from '../../redux/endpoints/intake';
import { useSources } from '../../redux/endpoints/leads';
import { SecretsSheet } from './SecretsSheet';

const BLANK = { name: '', sourceId: null, webhookUrl: null, canUpdate: false, quietAfterHours: DEFAULT_QUIET_HOURS };

/** Changes `integration`, or with none adds one and then shows its secrets. */
export function IntegrationSheet({ integration, onClose }) {
  const { t } = useTranslation();
  const open = useOpen();
  const [add, change] = [useAddIntegration(), useChangeIntegration()];
  const [added, setAdded] = useState(null);
  const sources = useSources();
  const form = useSaveForm({
    schema: integrationSchema.omit({ paused: true }),
    defaults: integration ?? BLANK,
    save: (values) =>
      integration ? change({ ...values, id: integration.id }).then(onClose) : add(values).then(setAdded),
  });

  function finish() {
    onClose();
    open('Integration', { id: added.id });
  }
  if (added) return <SecretsSheet secrets={added} onClose={finish} />;
  return (
    <EditSheet form={form} title={integration?.name ?? t('integrations.add')} onClose={onClose}>
      <TextField form={form} name="name" label={t('common.name')} />
      <PickerField
        form={form}
        name="sourceId"
        label={t('leads.field.source')}
        hint={t('integrations.sourceHint')}
        options={optionsOf(sources.items)}
      />
      <TextField
        nullable
        form={form}
        name="webhookUrl"
        label={t('integrations.webhookUrl')}
        hint={t('integrations.webhookUrlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <NumberField
        form={form}
        name="quietAfterHours"
        label={t('integrations.quietAfter')}
        hint={t('integrations.quietAfterHint')}
      />
      <ToggleField
        form={form}
        name="canUpdate"
        label={t('integrations.canUpdate')}
        hint={t('integrations.canUpdateHint')}
      />
    </EditSheet>
  );
}
