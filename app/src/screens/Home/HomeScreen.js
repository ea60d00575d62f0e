import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { Empty, Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Tiles } from '../../components/Tiles';
import { Contributions, useOpen } from '../../navigation/AreasContext';
import { useHome } from '../../redux/endpoints/leads';
import { useProfile } from '../../redux/session';
import { useFormat } from '../../utils/useFormat';
import { LeadRow } from '../Leads/LeadRow';

const VIEW_TONES = {
  cleansing: 'purple',
  unmatched: 'orange',
  recalled: 'red',
  unassigned: 'orange',
  overdue: 'red',
  inStores: 'teal',
};

function Section({ title, children }) {
  if (children.length === 0) return null;
  return (
    <>
      <Text variant="overline" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </>
  );
}

function Today({ home }) {
  const { t } = useTranslation();
  const open = useOpen();
  const format = useFormat();
  const { role } = useProfile();
  const { tasksDue: _tasksDue, ...leadCounts } = home.counts;
  const tiles = Object.entries(leadCounts).map(([view, count]) => ({
    label: t(`leads.view.${view}`),
    value: `${format.number(count)}${count >= home.countLimit ? '+' : ''}`,
    tone: VIEW_TONES[view],
    onPress: () => open(role === 'admin' ? 'Pool' : 'Leads', { view }),
  }));
  const isClear = home.tasks.length === 0 && Object.values(home.leads).every((leads) => leads.length === 0);

  return (
    <>
      <Card title={t(`home.panel.${role}`)}>
        <Tiles tiles={tiles} />
      </Card>
      <Contributions to="homePanels" home={home} />
      {Object.entries(home.leads).map(([view, leads]) => (
        <Section key={view} title={t(`home.section.${view}`)}>
          {leads.map((lead) => (
            <LeadRow key={lead.id} lead={lead} />
          ))}
        </Section>
      ))}
      <Section title={t('home.section.tasks')}>
        {home.tasks.map((task) => (
          <RowCard
            key={task.id}
            icon="alarm-outline"
            tone="orange"
            title={task.leadName}
            details={[format.dateTime(task.dueAt)]}
            onPress={() => open('Lead', { id: task.leadId })}
          />
        ))}
      </Section>
      {isClear && <Empty icon="checkmark-done-outline" title={t('home.clear')} hint={t('home.clearHint')} />}
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const open = useOpen();
  const { user, store, role } = useProfile();
  const actions = (
    <>
      <Contributions to="homeActions" />
      <Button icon="add" title={t('common.add')} onPress={() => open('LeadEntry')} />
    </>
  );
  return (
    <Screen
      title={t('home.greeting', { name: user.name.split(' ')[0] })}
      subtitle={store?.name ?? t(`roles.${role}`)}
      actions={actions}
      scroll
    >
      <Loaded query={useHome()}>{(home) => <Today home={home} />}</Loaded>
    </Screen>
  );
}
