import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CopyBox } from '../../components/CopyBox';
import { Sheet } from '../../components/Sheet';

export const useServerAddress = () => useSelector((state) => state.session.server);

/** A command that sends a made-up lead. Its refusal of consent keeps the robot from calling it. */
export function CurlLine({ apiKey }) {
  const { t } = useTranslation();
  const command = [
    `curl ${useServerAddress()}/intake/leads`,
    `-H "Authorization: Bearer ${apiKey}"`,
    `-H "Content-Type: application/json"`,
    `-d '{"externalId": "test-1", "name": "Test Lead", "phone": "+12025550143", "consent": false}'`,
  ];
  return <CopyBox label={t('integrations.curl')} text={command.join(' \\\n  ')} />;
}

export function SecretsSheet({ secrets: { name, key, webhookSecret }, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      shownOnce
      title={name}
      onClose={onClose}
      footer={<Button large title={t('common.done')} onPress={onClose} />}
    >
      <Banner tone="orange" icon="key-outline" text={t('integrations.shownOnce')} />
      {key && <CopyBox label={t('integrations.key')} text={key} />}
      {webhookSecret && <CopyBox label={t('integrations.webhookSecret')} text={webhookSecret} />}
      {key && <CurlLine apiKey={key} />}
    </Sheet>
  );
}
