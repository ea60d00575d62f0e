import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SheetButton } from '../../components/SheetButton';
import { Tabs } from '../../components/Tabs';
import { useOpen } from '../../navigation/AreasContext';
import { useIntegrations } from '../../redux/endpoints/intake';
import { useFormat } from '../../utils/useFormat';
import { HealthBadge } from './HealthBadge';
import { IntegrationSheet } from './IntegrationSheet';
import { SourceAccounts } from './SourceAccounts';
import { SubmissionList } from './SubmissionsScreen';

function IntegrationList() {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const badgeOf = (integration) => <HealthBadge integration={integration} />;
  return (
    <PagedList
      query={useIntegrations()}
      empty={<Empty icon="git-network-outline" title={t('integrations.none')} hint={t('integrations.noneHint')} />}
      pressOf={({ id }) =>
        () =>
          open('Integration', { id })
        }
      row={(integration, onPress) => (
        <RowCard
          icon={integration.mailbox ? 'mail-outline' : 'git-network-outline'}
          title={integration.name}
          details={[
            integration.sourceName,
            integration.lastReceivedAt
              ? t('integrations.lastLead', { when: format.relative(integration.lastReceivedAt) })
              : t('integrations.nothingYet'),
          ]}
          aside={badgeOf(integration)}
          onPress={onPress}
        />
      )}
      columns={[
        { title: t('common.name'), flex: 2, cell: ({ name, mailbox }) => [name, mailbox?.account] },
        { title: t('leads.field.source'), flex: 2, cell: ({ sourceName }) => sourceName },
        { title: t('common.status'), cell: badgeOf },
        {
          title: t('integrations.lastReceived'),
          cell: ({ lastReceivedAt }) =>
            lastReceivedAt ? format.relative(lastReceivedAt) : t('integrations.nothingYet'),
        },
      ]}
    />
  );
}

const TABS = { sources: SourceAccounts, integrations: IntegrationList, log: SubmissionList };

export function IntakeScreen({ route, navigation }) {
  const { t } = useTranslation();
  const tab = Object.hasOwn(TABS, route.params?.tab) ? route.params.tab : 'sources';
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
