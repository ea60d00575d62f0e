import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, TintedIcon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useChecklist, useHideChecklist } from '../../redux/endpoints/checklist';
import { useProfile } from '../../redux/session';

const STEPS = {
  stores: { icon: 'storefront-outline', screen: 'Stores' },
  staff: { icon: 'id-card-outline', screen: 'Staff' },
  sources: { icon: 'git-branch-outline', screen: 'Sources' },
  ratingRules: { icon: 'speedometer-outline', screen: 'RatingRules' },
  dispatchRules: { icon: 'navigate-outline', screen: 'DispatchRules' },
  packages: { icon: 'call-outline', screen: 'Packages' },
  integrations: { icon: 'link-outline', screen: 'Intake' },
  prices: { icon: 'pricetags-outline', screen: 'Prices' },
  vehicles: { icon: 'car-outline', screen: 'Inventory' },
  campaigns: { icon: 'ticket-outline', screen: 'Coupons' },
};

function Step({ name }) {
  const { t } = useTranslation();
  const open = useOpen();
  const { icon, screen } = STEPS[name];
  return (
    <Touchable style={layout.row} onPress={() => open(screen)}>
      <TintedIcon name={icon} size={36} square />
      <View style={layout.grow}>
        <Text variant="strong">{t(`checklist.${name}.title`)}</Text>
        <Text variant="caption">{t(`checklist.${name}.why`)}</Text>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

/** Leads a new admin through what is still to set up. It goes when all is done, or when an admin hides it. */
export function ChecklistPanel() {
  const { t } = useTranslation();
  const { role, settings } = useProfile();
  const isWanted = role === 'admin' && !settings.checklistHidden;
  const steps = useChecklist({}, { skip: !isWanted }).data?.steps ?? [];
  const hide = useHideChecklist();
  const left = steps.filter(({ done }) => !done);
  if (!isWanted || left.length === 0) return null;

  const done = steps.length - left.length;
  const hideButton = <Button kind="link" title={t('common.hide')} onPress={() => hide({ checklistHidden: true })} />;
  return (
    <Card title={t('checklist.title', { done, count: steps.length })} action={hideButton}>
      <ProgressBar label={t('checklist.progress')} value={done / steps.length} />
      {left.map(({ name }) => (
        <Step key={name} name={name} />
      ))}
    </Card>
  );
}
