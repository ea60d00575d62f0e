import { MANAGEMENT } from '../../../../domain/roles';
import { AvailabilityPanel } from './AvailabilityPanel';
import { INHERIT_ACTION } from './inheritAction';

const untouched = ({ data }, { t }) => ({
  icon: 'flag',
  tone: 'orange',
  title: t('alerts.untouched'),
  details: [data.minutes && t('alerts.untouchedDetail', data)],
});

const lastChance = ({ data }, { t, format }) => ({
  icon: 'warning',
  tone: 'red',
  title: t('alerts.lastChance'),
  details: [data.recallAt && t('alerts.lastChanceDetail', { when: format.dateTime(data.recallAt) })],
});

export default {
  load: () => import('./TeamScreen'),
  screens: { Team: { path: 'team', roles: MANAGEMENT, icon: 'people-circle', tone: 'teal' } },
  bulkActions: [INHERIT_ACTION],
  homePanels: [AvailabilityPanel],
  timeline: {
    'work.inherited': ({ ownerName }, { t }) => ({
      icon: 'swap-horizontal',
      tone: 'purple',
      title: t('timeline.inherited', { ownerName }),
    }),
    'lead.untouched': untouched,
    'lead.recall_warned': lastChance,
  },
  notices: { 'lead.untouched': untouched, 'lead.recall_warning': lastChance },
};
