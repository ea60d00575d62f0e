import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Fact } from '../../components/Card';
import { CopyBox } from '../../components/CopyBox';
import { Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SheetButton } from '../../components/SheetButton';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import {
  useChangeIntegration,
  useIntegration,
  useRevokeKey,
  useRotateKey,
  useRotateWebhookSecret,
  useTestWebhook,
} from '../../redux/endpoints/intake';
import { useFormat } from '../../utils/useFormat';
import { ConfirmButton } from './ConfirmButton';
import { HealthBadge } from './HealthBadge';
import { IntegrationSheet } from './IntegrationSheet';
import { HEALTH_TONES, healthOf } from './looks';
import { MailboxCard } from './MailboxCard';
import { CurlLine, SecretsSheet, useServerAddress } from './SecretsSheet';
import { useRefetchWhile } from './useRefetchWhile';
import { answerOf } from './words';

function StatusCard({ integration }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const change = useChangeIntegration();
  const { id, name, paused, lastReceivedAt, quietAfterHours } = integration;
  const health = healthOf(integration);
  return (
    <Card title={t('common.status')} action={<HealthBadge integration={integration} />}>
      {health !== 'live' && (
        <Banner tone={HEALTH_TONES[health]} text={t(`integrations.trouble.${health}`, { count: quietAfterHours })} />
      )}
      <Fact label={t('leads.field.source')} value={integration.sourceName} />
      <Fact
        label={t('integrations.lastReceived')}
        value={lastReceivedAt ? format.relative(lastReceivedAt) : t('integrations.nothingYet')}
      />
      <Fact
        label={t('integrations.may')}
        value={t(integration.canUpdate ? 'integrations.mayUpdate' : 'integrations.maySend')}
      />
      <View style={layout.wrap}>
        <Button
          grow
          icon="list-outline"
          title={t('screens.Submissions')}
          onPress={() => open('Submissions', { integrationId: id, name })}
        />
        <Button
          grow
          kind="outline"
          icon={paused ? 'play-outline' : 'pause-outline'}
          title={t(paused ? 'integrations.resume' : 'integrations.pause')}
          onPress={() => change({ id, paused: !paused })}
        />
      </View>
    </Card>
  );
}

function KeyCard({ integration: { id, keyEnding }, onSecrets }) {
  const { t } = useTranslation();
  const [rotate, revoke] = [useRotateKey(), useRevokeKey()];
  const server = useServerAddress();
  const issue = () => rotate({ id }).then(onSecrets);
  if (!keyEnding) {
    return (
      <Card title={t('integrations.key')}>
        <Button title={t('integrations.issueKey')} onPress={issue} />
      </Card>
    );
  }
  return (
    <Card
      title={t('integrations.key')}
      action={<Text variant="strong">{t('integrations.keyEnding', { keyEnding })}</Text>}
    >
      <CurlLine apiKey="$FORECOURT_KEY" />
      <CopyBox label={t('integrations.googleUrl')} text={`${server}/intake/google-ads`} />
      <View style={layout.wrap}>
        <ConfirmButton
          title={t('integrations.rotateKey')}
          warning={t('integrations.rotateKeyWarning')}
          onConfirm={issue}
        />
        <ConfirmButton
          kind="danger"
          title={t('integrations.revokeKey')}
          warning={t('integrations.revokeKeyWarning')}
          onConfirm={() => revoke({ id })}
        />
      </View>
    </Card>
  );
}

function WebhookCard({ integration, onSecrets }) {
  const { t } = useTranslation();
  const open = useOpen();
  const [sendTest, rotateSecret] = [useTestWebhook(), useRotateWebhookSecret()];
  const [answer, setAnswer] = useState(null);
  const { id, webhookUrl } = integration;
  return (
    <Card title={t('integrations.webhook')}>
      <Text variant={webhookUrl ? 'strong' : 'caption'} selectable>
        {webhookUrl ?? t('integrations.noWebhook')}
      </Text>
      {answer && (
        <Banner
          tone={answer.ok ? 'green' : 'red'}
          icon={answer.ok ? 'checkmark-circle-outline' : 'alert-circle-outline'}
          text={answerOf(answer, t)}
        />
      )}
      {webhookUrl ? (
        <View style={layout.wrap}>
          <Button
            grow
            icon="paper-plane-outline"
            title={t('integrations.sendTest')}
            onPress={() => sendTest({ id }).then(setAnswer)}
          />
          <Button grow kind="outline" title={t('screens.Deliveries')} onPress={() => open('Deliveries', { id })} />
          <ConfirmButton
            title={t('integrations.rotateSecret')}
            warning={t('integrations.rotateSecretWarning')}
            onConfirm={() => rotateSecret({ id }).then(onSecrets)}
          />
        </View>
      ) : (
        <SheetButton
          kind="outline"
          title={t('integrations.addWebhook')}
          sheet={(close) => <IntegrationSheet integration={integration} onClose={close} />}
        />
      )}
    </Card>
  );
}

export function IntegrationScreen({ route }) {
  const { t } = useTranslation();
  const query = useIntegration({ id: route.params.id });
  const [secrets, setSecrets] = useState(null);
  const { data } = query;
  useRefetchWhile(data?.mailbox?.checkedAt === null && !data.paused, query);
  return (
    <Screen
      scroll
      narrow
      title={data?.name ?? t('screens.Integration')}
      actions={
        data && (
          <SheetButton
            kind="outline"
            title={t('common.edit')}
            sheet={(close) => <IntegrationSheet integration={data} onClose={close} />}
          />
        )
      }
    >
      <Loaded query={query}>
        {(integration) => (
          <>
            <StatusCard integration={integration} />
            <KeyCard integration={integration} onSecrets={setSecrets} />
            <WebhookCard integration={integration} onSecrets={setSecrets} />
            <MailboxCard integration={integration} />
          </>
        )}
      </Loaded>
      {secrets && <SecretsSheet secrets={secrets} onClose={() => setSecrets(null)} />}
    </Screen>
  );
}
