import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useRescoring } from '../../redux/endpoints/rules';
import { useFormat } from '../../utils/useFormat';

export function RescoringProgress() {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { running, done, total } = useRescoring().data ?? {};
  if (!running) return null;
  return (
    <Card title={t('rules.rescoring')}>
      <ProgressBar label={t('rules.rescoring')} value={total ? done / total : 0} />
      <Text variant="caption">
        {total ? t('rules.rescored', { done: number(done), total: number(total) }) : t('rules.rescoringStarts')}
      </Text>
    </Card>
  );
}
