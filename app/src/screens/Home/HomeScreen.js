import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Empty, Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Tiles } from '../../components/Tiles';
import { layout, radius, space } from '../../constants/theme';
import { Contributions, useOpen } from '../../navigation/AreasContext';
import { useHome } from '../../redux/endpoints/leads';
import { useProfile } from '../../redux/session';
import { useFormat } from '../../utils/useFormat';
import { LeadRow } from '../Leads/LeadRow';
import { OutboxStrip } from '../Offline/OutboxStrip';
import { TaskRow } from '../Tasks/TaskRow';

const VIEW_TONES = {
  cleansing: 'purple',
  unmatched: 'orange',
  recalled: 'red',
  unassigned: 'orange',
  untouched: 'purple',
  overdue: 'red',
  inStores: 'teal',
};

function Section({ title, onSeeAll, children }) {
  const { t } = useTranslation();
  if (children.length === 0) return null;
  return (
    <>
      <View style={[layout.row, styles.heading]}>
        <Text variant="overline" role="heading" aria-level={2} style={layout.grow}>
          {title}
        </Text>
        <Button kind="link" title={t('home.seeAll')} label={t('home.seeAllOf', { title })} onPress={onSeeAll} />
      </View>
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
  const openView = (view) => open(role === 'admin' ? 'Pool' : 'Leads', { view });
  const tiles = Object.entries(leadCounts).map(([view, count]) => ({
    label: t(`leads.view.${view}`),
    value: `${format.number(count)}${count >= home.countLimit ? '+' : ''}`,
    tone: VIEW_TONES[view],
    onPress: () => openView(view),
  }));
  const isClear = home.tasks.length === 0 && Object.values(home.leads).every((leads) => leads.length === 0);

  return (
    <>
      <Card title={t(`home.panel.${role}`)}>
        <Tiles tiles={tiles} />
      </Card>
      <Contributions to="homePanels" home={home} />
      {Object.entries(home.leads).map(([view, leads]) => (
        <Section key={view} title={t(`home.section.${view}`)} onSeeAll={() => openView(view)}>
          {leads.map((lead) => (
            <LeadRow key={lead.id} lead={lead} />
          ))}
        </Section>
      ))}
      <Section title={t('home.section.tasks')} onSeeAll={() => open('Tasks', { view: 'today' })}>
        {home.tasks.map((task) => (
          <TaskRow key={task.id} task={task} />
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
      <OutboxStrip style={styles.strip} />
      <Loaded query={useHome()}>{(home) => <Today home={home} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginVertical: -space.sm }, strip: { borderRadius: radius.control } });
