import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { RATING_TONES, STATUS_TONES } from '../../constants/leadLooks';

export function LeadBadges({ lead }) {
  const { t } = useTranslation();
  return (
    <>
      <Badge text={t(`leads.status.${lead.status}`)} tone={STATUS_TONES[lead.status]} />
      <Badge text={t('leads.ratingAndScore', lead)} tone={RATING_TONES[lead.rating]} />
    </>
  );
}
