import { useTranslation } from 'react-i18next';
import { CHANNELS, sourceSchema } from '../../../../domain/schemas/rules';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { ChipsField, ToggleField } from '../../components/form/ChoiceFields';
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
const NEW_SOURCE = { name: '', channel: 'online', weight: 30, region: '', active: true };

function SourceSheet({ source, onClose }) {
  const { t } = useTranslation();
  const channels = CHANNELS.map((value) => ({ value, label: t(`rules.channel.${value}`) }));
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
          <ToggleField form={form} name="active" label={t('common.active')} hint={t('rules.hint.sourceActive')} />
        </>
      )}
    </RuleSheet>
  );
}

export function SourcesScreen() {
  const { t } = useTranslation();
  const tallies = useConversion().data?.sources;
  return (
    <RecordListScreen
      title={t('screens.Sources')}
      subtitle={t('rules.sources.subtitle')}
      query={useSources()}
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
            describeConversion(
              tallies?.find(({ id }) => id === source.id),
              t,
            ),
          ]}
          aside={<Badge text={signed(source.weight)} tone="blue" />}
          onPress={edit}
        />
      )}
    />
  );
}
