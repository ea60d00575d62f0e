import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { surveySchema } from '../../../../domain/schemas/selling';
import { averageScore, SURVEY_QUESTIONS, SURVEY_SCORES } from '../../../../domain/test-drive';
import { Button } from '../../components/Button';
import { Card, Fact } from '../../components/Card';
import { ChipsField } from '../../components/form/ChoiceFields';
import { EditSheet } from '../../components/form/EditSheet';
import { useSaveForm } from '../../components/form/useSaveForm';
import { ShareLinkButton } from '../../components/ShareLinkButton';
import { SheetButton } from '../../components/SheetButton';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { translateMessage } from '../../lib/i18n';
import { useCallServices } from '../../redux/endpoints/calls';
import { useRateTestDrive, useSendSurvey } from '../../redux/endpoints/selling';
import { useToast } from '../../redux/toast';
import { useFormat } from '../../utils/useFormat';

const SCORE_OPTIONS = SURVEY_SCORES.map((score) => ({ value: score, label: String(score) }));

function SurveySheet({ drive, onClose }) {
  const { t } = useTranslation();
  const rateTestDrive = useRateTestDrive();
  const form = useSaveForm({
    schema: surveySchema,
    defaults: { satisfaction: SURVEY_QUESTIONS.map(() => null) },
    save: (values) => rateTestDrive({ ...values, id: drive.id }).then(onClose),
  });
  return (
    <EditSheet form={form} title={t('survey.title')} subtitle={t('survey.scale')} onClose={onClose}>
      {SURVEY_QUESTIONS.map((question, index) => (
        <ChipsField
          key={question}
          form={form}
          name={`satisfaction.${index}`}
          label={translateMessage(question)}
          options={SCORE_OPTIONS}
        />
      ))}
    </EditSheet>
  );
}

export function SurveyInvitation({ drive }) {
  const { t } = useTranslation();
  const toast = useToast();
  const sendSurvey = useSendSurvey();
  const services = useCallServices({ storeId: drive.storeId });
  const sendBySms = () => sendSurvey({ id: drive.id, bySms: true }).then(() => toast(t('survey.sent')));
  return (
    <Card title={t('survey.title')}>
      <Text>{t('survey.invitation')}</Text>
      <SheetButton
        icon="star-outline"
        title={t('survey.fillIn')}
        sheet={(close) => <SurveySheet drive={drive} onClose={close} />}
      />
      <View style={layout.wrap}>
        <ShareLinkButton
          kind="outline"
          grow
          subject={t('survey.title')}
          getUrl={async () => (await sendSurvey({ id: drive.id })).url}
        />
        {services.data?.sms && (
          <Button kind="outline" grow icon="chatbubble-outline" title={t('survey.bySms')} onPress={sendBySms} />
        )}
      </View>
    </Card>
  );
}

export function SurveyAnswers({ scores }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card title={t('survey.title')}>
      <Text variant="figure">{t('survey.average', { score: format.number(averageScore(scores)) })}</Text>
      {SURVEY_QUESTIONS.map((question, index) => (
        <Fact key={question} label={translateMessage(question)} value={scores[index]} />
      ))}
    </Card>
  );
}
