import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useOpen } from '../../navigation/AreasContext';
import { usePauseRobot, useRobot, useRobotCalls } from '../../redux/endpoints/calls';
import { useProfile } from '../../redux/session';
import { useFormat } from '../../utils/useFormat';
import { useIsWide } from '../../utils/useIsWide';
import { callColumns, CallRow } from './CallRow';
import { RobotResults } from './RobotResults';
import { countText, RobotStatus } from './RobotStatus';

const TABS = ['waiting', 'calling', 'finished', 'results'];

function Calls({ view, robot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  return (
    <PagedList
      query={useRobotCalls({ view })}
      header={robot && <RobotStatus robot={robot} />}
      pressOf={({ leadId }) =>
        () =>
          open('Lead', { id: leadId })
        }
      row={(call, onPress) => <CallRow call={call} onPress={onPress} />}
      columns={callColumns(view, { t, format })}
      empty={<Empty icon="headset-outline" title={t(`robot.none.${view}`)} hint={t('robot.noneHint')} />}
    />
  );
}

function AdminActions({ robot: { paused, providers } }) {
  const { t } = useTranslation();
  const open = useOpen();
  const pause = usePauseRobot();
  const [list, name] = [{ icon: 'hand-left-outline', onPress: () => open('DoNotCall') }, t('screens.DoNotCall')];
  const isWide = useIsWide();
  return (
    <>
      {isWide ? <Button kind="outline" title={name} {...list} /> : <IconButton label={name} {...list} />}
      {(paused || providers.length > 0) && (
        <Button
          kind={paused ? 'primary' : 'outline'}
          icon={paused ? 'play' : 'pause'}
          title={t(paused ? 'robot.resume' : 'robot.pause')}
          onPress={() => pause({ paused: !paused })}
        />
      )}
    </>
  );
}

function healthOf({ paused, providers }, { t, format }) {
  if (providers.length === 0) return t('robot.health.none');
  if (paused) return t('robot.health.paused');
  if (providers.some(({ downSince }) => downSince)) return t('robot.health.down');
  const minutes = providers.reduce((sum, { minutesLeft }) => sum + minutesLeft, 0);
  return t('robot.health.working', { minutes: format.number(minutes) });
}

export function RobotScreen({ route, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useProfile();
  const tab = TABS.find((name) => name === route.params?.tab) ?? 'waiting';
  const { data: robot } = useRobot();
  const tabs = TABS.map((value) => ({
    value,
    label: `${t(`robot.tab.${value}`)}${robot?.counts[value] > 0 ? ` ${countText(robot, value, format)}` : ''}`,
  }));

  return (
    <Screen
      title={t('screens.Robot')}
      subtitle={robot && healthOf(robot, { t, format })}
      actions={role === 'admin' && robot && <AdminActions robot={robot} />}
    >
      <Tabs options={tabs} value={tab} onChange={(chosen) => navigation.setParams({ tab: chosen })} />
      {tab === 'results' ? <RobotResults /> : <Calls view={tab} robot={robot} />}
    </Screen>
  );
}
