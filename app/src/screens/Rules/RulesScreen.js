import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { useOpen } from '../../navigation/AreasContext';
import { RescoringProgress } from './RescoringProgress';

const PAGES = [
  { name: 'Sources', icon: 'git-network-outline', tone: 'blue' },
  { name: 'RatingRules', icon: 'speedometer-outline', tone: 'green' },
  { name: 'DispatchRules', icon: 'navigate-outline', tone: 'teal' },
  { name: 'FollowUpRules', icon: 'alarm-outline', tone: 'orange' },
  { name: 'TagKeywords', icon: 'pricetags-outline', tone: 'purple' },
  { name: 'LostReasons', icon: 'close-circle-outline', tone: 'red' },
  { name: 'Settings', icon: 'settings-outline', tone: 'grey' },
  { name: 'RuleChanges', icon: 'time-outline', tone: 'grey' },
];

export function RulesScreen() {
  const { t } = useTranslation();
  const open = useOpen();
  return (
    <Screen title={t('screens.Rules')} scroll>
      <RescoringProgress />
      {PAGES.map(({ name, ...look }) => (
        <RowCard
          key={name}
          {...look}
          title={t(`screens.${name}`)}
          details={[t(`rules.about.${name}`)]}
          onPress={() => open(name)}
        />
      ))}
    </Screen>
  );
}
