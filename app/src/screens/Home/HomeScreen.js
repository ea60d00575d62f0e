import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Empty, Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Tiles } from '../../components/Tiles';
import { radius } from '../../constants/theme';
import { Contributions, useOpen } from '../../navigation/AreasContext';
import { useHome } from '../../redux/endpoints/leads';
import { useProfile } from '../../redux/session';
import { useFormat } from '../../utils/useFormat';
import { OutboxStrip } from '../Offline/OutboxStrip';
import { LeadSection, TaskSection } from './Sections';

const VIEW_TONES = {
  cleansing: 'purple',
  unmatched: 'orange',
  recalled: 'red',
  unassigned: 'orange',
  untouched: 'purple',
  overdue: 'red',
  inStores: 'teal',
};

function Today({ home }) {
  const { t } = useTranslation();
  const open = useOpen();
  const format = useFormat();
  const { role } = useProfile();
  // A copy kept on the device by release 0.1.0 has no upcoming tasks.
  const {
    counts: { tasksDue, ...leadCounts },
    upcomingTasks = [],
  } = home;
  const openView = (view) => open(role === 'admin' ? 'Pool' : 'Leads', { view });
  const openTasks = (view) => open('Tasks', { view });
  const tileOf = (label, count, tone, onPress) => ({
    label,
    value: `${format.number(count)}${count >= home.countLimit ? '+' : ''}`,
    tone: count > 0 ? tone : 'grey',
    onPress,
  });
  const tiles = Object.entries(leadCounts).map(([view, count]) =>
    tileOf(t(`leads.view.${view}`), count, VIEW_TONES[view], () => openView(view)),
  );
  if (role === 'consultant') tiles.push(tileOf(t('home.tasksDue'), tasksDue, 'orange', () => openTasks('today')));
  const isClear = home.tasks.length === 0 && Object.values(home.leads).every((leads) => leads.length === 0);

  return (
    <>
      <Card title={t(`home.panel.${role}`)}>
        <Tiles tiles={tiles} />
      </Card>
      <Contributions to="homePanels" home={home} />
      {Object.entries(home.leads).map(([view, leads]) => (
        <LeadSection key={view} title={t(`home.section.${view}`)} leads={leads} onSeeAll={() => openView(view)} />
      ))}
      <TaskSection title={t('home.section.tasks')} tasks={home.tasks} onSeeAll={() => openTasks('today')} />
      {isClear && <Empty icon="checkmark-done-outline" title={t('home.clear')} hint={t('home.clearHint')} />}
      <TaskSection title={t('home.section.upcoming')} tasks={upcomingTasks} onSeeAll={() => openTasks('upcoming')} />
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

const styles = StyleSheet.create({ strip: { borderRadius: radius.control } });
