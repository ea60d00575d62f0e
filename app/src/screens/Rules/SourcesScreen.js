import { useTranslation } from 'react-i18next';
import { CHANNELS, sourceSchema } from '../../../../domain/schemas/rules';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { ChipsField, PickerField, ToggleField } from '../../components/form/ChoiceFields';
import { NumberField, TextField } from '../../components/form/TextFields';
import { RecordListScreen } from '../../components/RecordListScreen';
import { useSources } from '../../redux/endpoints/leads';
import { SOURCE_EDITS, useConversion } from '../../redux/endpoints/rules';
import { joinParts } from '../../utils/joinParts';
import { describeConversion } from './Conversion';
import { RescoringProgress } from './RescoringProgress';
import { RuleSheet } from './RuleSheet';
import { RatingEffect } from './Trial';
import { signed } from './wording';

const KIND = { edits: SOURCE_EDITS, schema: sourceSchema, Effect: RatingEffect, removable: false, triesNew: false };
const NEW_SOURCE = { name: '', channel: 'online', weight: 30, region: '', active: true, autoCall: null };

function SourceSheet({ source, onClose }) {
  const { t } = useTranslation();
  const channels = CHANNELS.map((value) => ({ value, label: t(`rules.channel.${value}`) }));
  const autoCalls = [true, false].map((value) => ({ value, label: t(`rules.autoCall.${value}`) }));
  return (
    <RuleSheet
      kind={KIND}
      id={source.id}
      defaults={{ ...NEW_SOURCE, ...source }}
      title={source.name ?? t('rules.sources.add')}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField form={form} name="name" label={t('common.name')} />
          <ChipsField form={form} name="channel" label={t('rules.field.channel')} options={channels} />
          <NumberField form={form} name="weight" label={t('rules.field.weight')} hint={t('rules.hint.weight')} signed />
          <TextField form={form} name="region" label={t('rules.field.region')} hint={t('rules.hint.sourceRegion')} />
          <PickerField
            form={form}
            name="autoCall"
            label={t('rules.field.autoCall')}
            options={autoCalls}
            noneLabel={t(`rules.autoCall.${form.watch('channel')}`)}
          />
          <ToggleField form={form} name="active" label={t('common.active')} hint={t('rules.hint.sourceActive')} />
        </>
      )}
    </RuleSheet>
  );
}

export function SourcesScreen() {
  const { t } = useTranslation();
  const tallies = useConversion().data?.sources;
  const conversionOf = (source) =>
    describeConversion(
      tallies?.find(({ id }) => id === source.id),
      t,
    );
  const weightOf = ({ weight }) => <Badge text={signed(weight)} tone="blue" />;
  const columns = [
    { title: t('common.name'), flex: 3, cell: ({ name, active }) => [name, !active && t('common.inactive')] },
    { title: t('rules.field.channel'), flex: 2, cell: ({ channel }) => t(`rules.channel.${channel}`) },
    { title: t('rules.field.region'), flex: 2, cell: ({ region }) => region },
    { title: t('rules.conversion.column'), flex: 4, cell: conversionOf },
    { title: t('rules.field.weight'), flex: 1.5, right: true, cell: weightOf },
  ];
  return (
    <RecordListScreen
      title={t('screens.Sources')}
      subtitle={t('rules.sources.subtitle')}
      query={useSources()}
      columns={columns}
      header={<RescoringProgress />}
      empty={{ icon: 'git-network-outline', title: t('rules.sources.none'), hint: t('rules.sources.noneHint') }}
      editor={(source, close) => <SourceSheet source={source} onClose={close} />}
      row={(source, edit) => (
        <RowCard
          icon={source.channel === 'online' ? 'globe-outline' : 'walk-outline'}
          tone={source.active ? 'blue' : 'grey'}
          title={source.name}
          details={[
            joinParts(t(`rules.channel.${source.channel}`), source.region, !source.active && t('common.inactive')),
            conversionOf(source),
          ]}
          aside={weightOf(source)}
          onPress={edit}
        />
      )}
    />
  );
}
