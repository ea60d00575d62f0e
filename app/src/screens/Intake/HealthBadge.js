import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { HEALTH_TONES, healthOf } from './looks';

export function HealthBadge({ integration }) {
  const { t } = useTranslation();
  const health = healthOf(integration);
  return <Badge text={t(`integrations.health.${health}`)} tone={HEALTH_TONES[health]} />;
}
