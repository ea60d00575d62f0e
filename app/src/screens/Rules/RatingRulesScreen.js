import { useTranslation } from 'react-i18next';
import { CHANNELS, pickedRatingRuleSchema } from '../../../../domain/schemas/rules';
import { NUMBER_FIELDS, operatorsFor, RATING_FIELDS, splitCondition, takesValue } from '../../../../domain/scoring';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { PickerField } from '../../components/form/ChoiceFields';
import { Field } from '../../components/form/Field';
import { NumberField, TextField } from '../../components/form/TextFields';
import { Picker } from '../../components/Picker';
import { RecordListScreen } from '../../components/RecordListScreen';
import { RATING_RULE_EDITS, useConversion, useRatingRules } from '../../redux/endpoints/rules';
import { useProfile } from '../../redux/session';
import { ConversionByRating, describeConversion } from './Conversion';
import { RescoringProgress } from './RescoringProgress';
import { RuleSheet } from './RuleSheet';
import { RatingEffect } from './Trial';
import { describeRatingRule, signed } from './wording';

const KIND = { edits: RATING_RULE_EDITS, schema: pickedRatingRuleSchema, Effect: RatingEffect };
const usualOperator = (field) => (NUMBER_FIELDS.includes(field) ? '>=' : field === 'notes' ? 'contains' : '=');

/** Chips where the field has known values, and a text box otherwise. */
function ValueField({ form, field, operator }) {
  const { t } = useTranslation();
  const { tagKeywords } = useProfile().settings;
  const label = t('rules.field.value');
  const isList = operator === 'in';
  const known = operator !== 'contains' && { channel: CHANNELS, tags: tagKeywords.map(({ tag }) => tag) }[field];

  if (!known?.length) {
    const keyboardType = NUMBER_FIELDS.includes(field) && !isList ? 'decimal-pad' : 'default';
    return (
      <TextField
        form={form}
        name="value"
        label={label}
        hint={isList && t('rules.hint.list')}
        keyboardType={keyboardType}
      />
    );
  }
  return (
    <Field form={form} name="value" label={label}>
      {({ value, onChange }) => {
        const chosen = value.split(/\s*,\s*/).filter(Boolean);
        return (
          <Chips
            label={label}
            multiple={isList}
            options={[...new Set([...known, ...chosen])].map((each) => ({ value: each, label: each }))}
            value={isList ? chosen : value}
            onChange={(picked) => onChange([picked].flat().join(', '))}
          />
        );
      }}
    </Field>
  );
}

function RatingRuleFields({ form }) {
  const { t } = useTranslation();
  const [field, operator] = form.watch(['field', 'operator']);

  function chooseField(chosen, onChange) {
    if (chosen === field) return;
    form.setValue('operator', usualOperator(chosen));
    form.setValue('value', '');
    onChange(chosen);
  }
  return (
    <>
      <Field form={form} name="field" label={t('rules.field.field')}>
        {({ value, onChange }) => (
          <Picker
            label={t('rules.field.field')}
            options={RATING_FIELDS.map((each) => ({ value: each, label: t(`rules.subject.${each}`) }))}
            value={value}
            onChange={(chosen) => chooseField(chosen, onChange)}
          />
        )}
      </Field>
      <PickerField
        form={form}
        name="operator"
        label={t('rules.field.condition')}
        options={operatorsFor(field).map((value) => ({ value, label: t(`rules.operator.${value}`) }))}
      />
      {takesValue(operator) && <ValueField form={form} field={field} operator={operator} />}
      <NumberField form={form} name="points" label={t('rules.field.points')} hint={t('rules.hint.points')} signed />
    </>
  );
}

export function RatingRulesScreen() {
  const { t } = useTranslation();
  const conversion = useConversion();
  const conversionOf = (rule) =>
    describeConversion(
      conversion.data?.rules.find(({ id }) => id === rule.id),
      t,
    );
  const pointsOf = ({ points }) => <Badge text={signed(points)} tone={points < 0 ? 'red' : 'green'} />;
  const columns = [
    { title: t('rules.field.condition'), flex: 4, cell: (rule) => describeRatingRule(rule, t) },
    { title: t('rules.conversion.column'), flex: 3, cell: conversionOf },
    { title: t('rules.field.points'), right: true, cell: pointsOf },
  ];
  const editor = ({ id, field = 'budget', condition, points = 10 }, close) => (
    <RuleSheet
      kind={KIND}
      id={id}
      defaults={{ field, points, ...(id ? splitCondition(condition) : { operator: usualOperator(field), value: '' }) }}
      title={t(id ? 'rules.ratings.edit' : 'rules.ratings.add')}
      onClose={close}
    >
      {(form) => <RatingRuleFields form={form} />}
    </RuleSheet>
  );

  return (
    <RecordListScreen
      title={t('screens.RatingRules')}
      subtitle={t('rules.ratings.subtitle')}
      query={useRatingRules()}
      header={
        <>
          <RescoringProgress />
          <ConversionByRating query={conversion} />
        </>
      }
      empty={{ icon: 'speedometer-outline', title: t('rules.ratings.none'), hint: t('rules.ratings.noneHint') }}
      editor={editor}
      columns={columns}
      row={(rule, edit) => (
        <RowCard
          title={describeRatingRule(rule, t)}
          details={[conversionOf(rule)]}
          aside={pointsOf(rule)}
          onPress={edit}
        />
      )}
    />
  );
}
