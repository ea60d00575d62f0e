import { useTranslation } from 'react-i18next';
import { dayOf } from '../../../../domain/calendar';
import { RowCard } from '../../components/Card';
import { useOpen } from '../../navigation/AreasContext';
import { useTestDrives } from '../../redux/endpoints/selling';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { carName } from './carName';

const MOST_SHOWN = 3;

export function DrivesToday() {
  const { t } = useTranslation();
  const open = useOpen();
  const { dateTime, timeZone } = useFormat();
  const { items } = useTestDrives({ status: 'booked' }, { skip: !useProfile().store });
  const today = dayOf(new Date(), timeZone);
  return items
    .filter(({ at }) => dayOf(new Date(at), timeZone) === today)
    .slice(0, MOST_SHOWN)
    .map((drive) => (
      <RowCard
        key={drive.id}
        icon="speedometer-outline"
        tone="orange"
        title={joinParts(t(`testDrive.kinds.${drive.kind}`), drive.leadName)}
        details={[joinParts(dateTime(drive.at), carName(drive))]}
        onPress={() => open('TestDrive', { id: drive.id })}
      />
    ));
}
