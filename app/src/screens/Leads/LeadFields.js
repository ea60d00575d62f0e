import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OTHER_PHONES_LIMIT } from '../../../../domain/schemas/leads';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipsField, PickerField } from '../../components/form/ChoiceFields';
import { NumberField, TextField } from '../../components/form/TextFields';
import { optionsOf } from '../../components/Picker';
import { Loaded } from '../../components/QueryStates';
import { useSources } from '../../redux/endpoints/leads';
import { TagsField } from './TagsField';

const CHIPS_UP_TO = 8;

function SourceField({ form, sources }) {
  const { t } = useTranslation();
  if (sources.length === 0) return <Banner tone="orange" text={t('leads.entry.noSources')} />;
  const Choice = sources.length <= CHIPS_UP_TO ? ChipsField : PickerField;
  // Whoever types a lead in has usually met the customer, so showroom sources come first.
  const showroomFirst = [...sources].sort((a, b) => a.channel.localeCompare(b.channel));
  return <Choice form={form} name="sourceId" label={t('leads.field.source')} options={optionsOf(showroomFirst)} />;
}

/** Emptying a box removes that phone. */
function OtherPhones({ form }) {
  const { t } = useTranslation();
  const phones = useWatch({ control: form.control, name: 'otherPhones' });
  return (
    <>
      {phones.map((_phone, index) => (
        <TextField
          key={index}
          form={form}
          name={`otherPhones.${index}`}
          label={t('leads.field.otherPhone', { number: index + 1 })}
          inputMode="tel"
          autoComplete="off"
        />
      ))}
      {phones.length < OTHER_PHONES_LIMIT && (
        <Button
          kind="link"
          icon="add"
          title={t('leads.entry.addPhone')}
          onPress={() => form.setValue('otherPhones', [...phones, ''])}
        />
      )}
    </>
  );
}

/** `children` are the fields that decide where the lead goes. */
export function LeadFields({ form, children }) {
  const { t } = useTranslation();
  const isOffered = ({ id, active }) => active || id === form.getValues('sourceId');
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField form={form} name="phone" label={t('leads.field.phone')} inputMode="tel" autoComplete="off" />
      <Loaded query={useSources()} worksOffline>
        {(sources) => <SourceField form={form} sources={sources.filter(isOffered)} />}
      </Loaded>
      {children}
      <TextField form={form} name="model" label={t('leads.field.model')} />
      <NumberField form={form} name="budget" label={t('leads.field.budget')} />
      <TextField
        form={form}
        name="email"
        label={t('leads.field.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
      />
      <TextField form={form} name="notes" label={t('leads.field.notes')} hint={t('leads.entry.notesHint')} multiline />
      <TagsField form={form} />
      <OtherPhones form={form} />
    </>
  );
}
