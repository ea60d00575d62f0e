import { useTranslation } from 'react-i18next';
import { MAX_WEIGHT } from '../../../../domain/schemas/rules';
import { IconButton } from '../../components/Button';
import { useChangeShare } from '../../redux/endpoints/routing';

/** Each count of a member's leads, with the view of the lead list that holds them. */
export const WORKLOAD = [
  { count: 'openLeads', view: 'inStores', tone: 'blue' },
  { count: 'untouched', view: 'untouched', tone: 'orange' },
  { count: 'overdue', view: 'overdue', tone: 'red' },
];

export const describeShare = (share, t) =>
  share > 0 ? t('team.share', { percent: Math.round(share * 100) }) : t('team.noShare');

/** The buttons that lower and raise a member's weight, with the children between them. */
export function WeightStepper({ member, children }) {
  const { t } = useTranslation();
  const changeShare = useChangeShare();
  const step = (by, limit) => ({
    onPress: () => changeShare({ id: member.id, weight: member.weight + by }),
    ...(member.weight === limit && { disabled: true }),
  });
  return (
    <>
      <IconButton icon="remove" label={t('team.lower', member)} {...step(-1, 0)} />
      {children}
      <IconButton icon="add" label={t('team.raise', member)} {...step(1, MAX_WEIGHT)} />
    </>
  );
}
