import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SheetButton } from '../../components/SheetButton';
import { Tabs } from '../../components/Tabs';
import { useOpen } from '../../navigation/AreasContext';
import { useIntegrations } from '../../redux/endpoints/intake';
import { useFormat } from '../../utils/useFormat';
import { IntegrationSheet } from './IntegrationSheet';
import { HEALTH_TONES, healthOf } from './looks';
import { SourceAccounts } from './SourceAccounts';
import { SubmissionList } from './SubmissionsScreen';

function IntegrationList() {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  return (
    <PagedList
      query={useIntegrations()}
      empty={<Empty icon="git-network-outline" title={t('integrations.none')} hint={t('integrations.noneHint')} />}
      row={(integration) => {
        const { id, name, sourceName, lastReceivedAt, mailbox } = integration;
        const health = healthOf(integration);
        return (
          <RowCard
            icon={mailbox ? 'mail-outline' : 'git-network-outline'}
            title={name}
            details={[
              sourceName,
              lastReceivedAt
                ? t('integrations.lastLead', { when: format.relative(lastReceivedAt) })
                : t('integrations.nothingYet'),
            ]}
            aside={<Badge text={t(`integrations.health.${health}`)} tone={HEALTH_TONES[health]} />}
            onPress={() => open('Integration', { id })}
          />
        );
      }}
    />
  );
}

const TABS = { sources: SourceAccounts, integrations: IntegrationList, log: SubmissionList };

export function IntakeScreen({ route, navigation }) {
  const { t } = useTranslation();
  const tab = route.params?.tab in TABS ? route.params.tab : 'sources';
  const Content = TABS[tab];
  return (
    <Screen
      title={t('screens.Intake')}
      actions={
        <SheetButton icon="add" title={t('common.add')} sheet={(close) => <IntegrationSheet onClose={close} />} />
      }
    >
      <Tabs
        options={Object.keys(TABS).map((value) => ({ value, label: t(`intake.tab.${value}`) }))}
        value={tab}
        onChange={(chosen) => navigation.setParams({ tab: chosen })}
      />
      <Content />
    </Screen>
  );
}
