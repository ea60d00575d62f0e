import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { useOpen } from '../../navigation/AreasContext';
import { useIntegrations } from '../../redux/endpoints/intake';
import { useProfile } from '../../redux/session';
import { HEALTH_TONES, healthOf } from './looks';

const TROUBLES = ['mailboxFailing', 'webhookFailing', 'quiet'];
const SHOWN_AT_MOST = 3;

/** On the admin's Home: outside systems that have gone quiet or cannot be reached. */
export function IntakeAlerts() {
  const { t } = useTranslation();
  const open = useOpen();
  const { items } = useIntegrations(undefined, { skip: useProfile().role !== 'admin' });
  return items
    .filter((integration) => TROUBLES.includes(healthOf(integration)))
    .slice(0, SHOWN_AT_MOST)
    .map((integration) => (
      <RowCard
        key={integration.id}
        icon="git-network-outline"
        tone={HEALTH_TONES[healthOf(integration)]}
        title={integration.name}
        details={[t(`integrations.trouble.${healthOf(integration)}`, { count: integration.quietAfterHours })]}
        onPress={() => open('Integration', { id: integration.id })}
      />
    ));
}
