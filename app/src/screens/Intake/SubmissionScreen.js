import { useTranslation } from 'react-i18next';
import { parseAmount } from '../../../../domain/amounts';
import { correctionSchema } from '../../../../domain/schemas/intake';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Fact } from '../../components/Card';
import { CopyBox } from '../../components/CopyBox';
import { ToggleField } from '../../components/form/ChoiceFields';
import { EditSheet } from '../../components/form/EditSheet';
import { NumberField, TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SheetButton } from '../../components/SheetButton';
import { useOpen } from '../../navigation/AreasContext';
import { useReplaySubmission, useSubmission } from '../../redux/endpoints/intake';
import { useFormat } from '../../utils/useFormat';
import { OUTCOME_TONES } from './looks';
import { titleOf } from './words';

const TEXT_FIELDS = {
  name: {},
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none' },
  model: {},
  region: {},
  campaign: {},
  externalId: { autoCapitalize: 'none' },
  notes: { multiline: true },
};
const READ_FIELDS = [
  'name',
  'phone',
  'otherPhones',
  'email',
  'model',
  'vehicle',
  'tradeIn',
  'budget',
  'region',
  'campaign',
  'provider',
  'consent',
  'notes',
];

const asText = (value) => [value ?? ''].flat().join(', ');

function CorrectionSheet({ submission: { id, fields, reason }, onClose }) {
  const { t } = useTranslation();
  const replay = useReplaySubmission();
  const form = useSaveForm({
    schema: correctionSchema,
    defaults: {
      ...Object.fromEntries(Object.keys(TEXT_FIELDS).map((name) => [name, asText(fields[name])])),
      budget: typeof fields.budget === 'number' ? fields.budget : parseAmount(asText(fields.budget)) || null,
      // Anything but a plain yes or nothing at all starts as a no.
      consent: /^(true|yes|)$/i.test(asText(fields.consent)),
    },
    save: (values) => replay({ id, ...values }).then(onClose),
  });
  return (
    <EditSheet
      form={form}
      title={t('intake.correct')}
      subtitle={reason}
      saveTitle={t('intake.replay')}
      onClose={onClose}
    >
      {Object.entries(TEXT_FIELDS).map(([name, props]) => (
        <TextField key={name} form={form} name={name} label={t(`intake.field.${name}`)} {...props} />
      ))}
      <NumberField form={form} name="budget" label={t('intake.field.budget')} />
      <ToggleField form={form} name="consent" label={t('intake.field.consent')} />
    </EditSheet>
  );
}

function Details({ submission }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { outcome, reason, fields, original, correctedAt } = submission;
  const readFields = READ_FIELDS.filter((name) => asText(fields[name]));
  return (
    <>
      <Card
        title={t('intake.whatHappened')}
        action={<Badge text={t(`intake.outcome.${outcome}`)} tone={OUTCOME_TONES[outcome]} />}
      >
        <Banner
          tone={OUTCOME_TONES[outcome]}
          text={outcome === 'rejected' && reason ? reason : t(`intake.meaning.${outcome}`)}
        />
        {reason && ['created', 'merged'].includes(outcome) && (
          <Banner tone="orange" icon="warning-outline" text={reason} />
        )}
        <Fact label={t('intake.sender')} value={submission.senderName} />
        <Fact label={t('intake.cameAs')} value={t(`intake.format.${submission.format}`)} />
        <Fact label={t('imports.rowNumber')} value={submission.rowNumber} />
        <Fact label={t('intake.field.externalId')} value={submission.externalId} />
        <Fact
          label={t('intake.requestedAt')}
          value={Date.parse(fields.requestedAt) ? format.dateTime(fields.requestedAt) : null}
        />
        <Fact label={t('intake.receivedAt')} value={format.dateTime(submission.receivedAt)} />
        <Fact label={t('intake.correctedAt')} value={correctedAt && format.dateTime(correctedAt)} />
      </Card>
      {readFields.length > 0 && (
        <Card title={t('intake.asRead')}>
          {readFields.map((name) => (
            <Fact key={name} label={t(`intake.field.${name}`)} value={asText(fields[name])} />
          ))}
        </Card>
      )}
      {original ? (
        <Card>
          <CopyBox label={t('intake.asReceived')} text={original} />
        </Card>
      ) : (
        <Banner tone="grey" text={t('intake.contentGone')} />
      )}
    </>
  );
}

export function SubmissionScreen({ route }) {
  const { t } = useTranslation();
  const open = useOpen();
  const query = useSubmission({ id: route.params.id });
  const { data } = query;
  const footer = data?.leadId ? (
    <Button large title={t('intake.openLead')} onPress={() => open('Lead', { id: data.leadId })} />
  ) : (
    data?.outcome === 'rejected' && (
      <SheetButton
        large
        title={t('intake.correct')}
        sheet={(close) => <CorrectionSheet submission={data} onClose={close} />}
      />
    )
  );
  return (
    <Screen scroll narrow title={data ? titleOf(data, t) : t('screens.Submission')} footer={footer}>
      <Loaded query={query}>{(submission) => <Details submission={submission} />}</Loaded>
    </Screen>
  );
}
