import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { useOpen } from '../../navigation/AreasContext';
import { useProfile } from '../../redux/session';
import { useFormat } from '../../utils/useFormat';

export const countText = ({ counts, countLimit }, name, format) =>
  `${format.number(counts[name])}${counts[name] >= countLimit ? '+' : ''}`;

/** Whatever keeps the robot from calling, and the way to the leads that need a person. */
export function RobotStatus({ robot }) {
  const { t } = useTranslation();
  const open = useOpen();
  const format = useFormat();
  const { role } = useProfile();
  const down = robot.providers.filter(({ downSince }) => downSince);

  return (
    <>
      {robot.paused && <Banner tone="orange" icon="pause-circle-outline" text={t('robot.pausedHint')} />}
      {robot.providers.length === 0 && (
        <Banner text={t('robot.noPackage')}>
          {role === 'admin' && <Button kind="outline" title={t('packages.add')} onPress={() => open('Packages')} />}
        </Banner>
      )}
      {down.map(({ packageId, storeName, downSince }) => (
        <Banner
          key={packageId}
          tone="red"
          icon="cloud-offline-outline"
          text={`${t('robot.down', { place: storeName ?? t('packages.pool'), time: format.dateTime(downSince) })} ${t('robot.downHint')}`}
        >
          <Button kind="danger" title={t('robot.openPackage')} onPress={() => open('Package', { id: packageId })} />
        </Banner>
      ))}
      <RowCard
        icon="person-outline"
        tone={robot.counts.manual > 0 ? 'orange' : 'grey'}
        title={t('screens.ManualCleansing')}
        details={[
          t('manualCleansing.waiting', { count: robot.counts.manual, shown: countText(robot, 'manual', format) }),
        ]}
        onPress={() => open('ManualCleansing')}
      />
    </>
  );
}
