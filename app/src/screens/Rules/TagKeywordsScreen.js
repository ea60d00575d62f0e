import { useTranslation } from 'react-i18next';
import { typedTagSchema } from '../../../../domain/schemas/settings';
import { TextField } from '../../components/form/TextFields';
import { SettingListScreen } from './SettingListScreen';

function Fields({ form }) {
  const { t } = useTranslation();
  const field = { form, autoCapitalize: 'none' };
  return (
    <>
      <TextField {...field} name="tag" label={t('rules.field.tag')} />
      <TextField
        {...field}
        name="keywords"
        label={t('rules.field.keywords')}
        hint={t('rules.hint.keywords')}
        multiline
      />
    </>
  );
}

const TAGS = {
  setting: 'tagKeywords',
  fewest: 0,
  schema: typedTagSchema,
  Fields,
  toForm: ({ tag = '', keywords = [] } = {}) => ({ tag, keywords: keywords.join(', ') }),
  toRow: ({ tag, keywords }) => ({
    icon: 'pricetag-outline',
    tone: 'purple',
    title: tag,
    details: [keywords.join(', ')],
  }),
};

export function TagKeywordsScreen() {
  const { t } = useTranslation();
  return <SettingListScreen title={t('screens.TagKeywords')} list={TAGS} />;
}
