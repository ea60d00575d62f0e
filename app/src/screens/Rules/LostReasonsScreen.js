import { useTranslation } from 'react-i18next';
import { typedLostReasonSchema } from '../../../../domain/schemas/settings';
import { TextField } from '../../components/form/TextFields';
import { SettingListScreen } from './SettingListScreen';

function Fields({ form }) {
  const { t } = useTranslation();
  return <TextField form={form} name="reason" label={t('common.reason')} />;
}

const REASONS = {
  setting: 'lostReasons',
  fewest: 1,
  schema: typedLostReasonSchema,
  Fields,
  toForm: (reason = '') => ({ reason }),
  toRow: (reason) => ({ title: reason }),
};

export function LostReasonsScreen() {
  const { t } = useTranslation();
  return <SettingListScreen title={t('screens.LostReasons')} list={REASONS} />;
}
