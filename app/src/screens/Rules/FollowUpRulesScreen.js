import { useTranslation } from 'react-i18next';
import { followUpRuleSchema } from '../../../../domain/schemas/rules';
import { RowCard } from '../../components/Card';
import { EditSheet } from '../../components/form/EditSheet';
import { NumberField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { RecordListScreen } from '../../components/RecordListScreen';
import { RATING_TONES } from '../../constants/leadLooks';
import { useIntervals } from '../../redux/endpoints/leads';
import { useChangeFollowUpRule } from '../../redux/endpoints/rules';
import { RescoringProgress } from './RescoringProgress';

function FollowUpRuleSheet({ rule, onClose }) {
  const { t } = useTranslation();
  const changeRule = useChangeFollowUpRule();
  const form = useSaveForm({
    schema: followUpRuleSchema,
    defaults: rule,
    save: (values) => changeRule({ ...values, id: rule.id }).then(onClose),
  });
  return (
    <EditSheet form={form} title={t('rules.rating', rule)} subtitle={t('rules.followUp.effect')} onClose={onClose}>
      {['intervalHours', 'maxMisses'].map((name) => (
        <NumberField
          key={name}
          form={form}
          name={name}
          label={t(`rules.field.${name}`)}
          hint={t(`rules.hint.${name}`)}
        />
      ))}
    </EditSheet>
  );
}

export function FollowUpRulesScreen() {
  const { t } = useTranslation();
  return (
    <RecordListScreen
      title={t('screens.FollowUpRules')}
      query={useIntervals()}
      canAdd={false}
      header={<RescoringProgress />}
      editor={(rule, close) => <FollowUpRuleSheet rule={rule} onClose={close} />}
      row={(rule, edit) => (
        <RowCard
          icon="alarm-outline"
          tone={RATING_TONES[rule.rating]}
          title={t('rules.rating', rule)}
          details={[
            t('rules.followUp.interval', { count: rule.intervalHours }),
            t('rules.followUp.misses', { count: rule.maxMisses }),
          ]}
          onPress={edit}
        />
      )}
    />
  );
}
