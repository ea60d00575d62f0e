import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dayOf, shiftDay } from '../../../../domain/calendar';
import { useAllUsers, useStores } from '../../redux/endpoints/accounts';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';

/** Each gives its first day from today, on which it ends. */
export const PERIODS = {
  today: (today) => today,
  week: (today) => shiftDay(today, -6),
  month: (today) => shiftDay(today, -29),
  quarter: (today) => shiftDay(today, -89),
  year: (today) => shiftDay(today, -364),
};

/**
 * The filters of a report screen. They are the route's, so a reload keeps them: a `period` or `from` and `to`,
 * with `storeId` and `ownerId`. `params` passes them to another screen and `query` to the server.
 */
export function useFilters() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { role } = useProfile();
  const { period: asked, from, to, storeId, ownerId } = useRoute().params ?? {};
  const stores = useStores({}, { skip: role !== 'admin' }).items;
  const canPickOwner = role === 'manager' || (role === 'admin' && Boolean(storeId));
  const owners = useAllUsers({ storeId }, { skip: !canPickOwner }).items;

  const store = stores.find(({ id }) => id === storeId);
  const today = dayOf(new Date(), store?.timeZone ?? format.timeZone);
  const period = from && to ? undefined : Object.hasOwn(PERIODS, asked ?? '') ? asked : 'month';
  const days = period ? { from: PERIODS[period](today), to: today } : { from, to };
  const ownerName = owners.find(({ id }) => id === ownerId)?.name;

  return {
    period,
    stores: role === 'admin' ? stores : null,
    owners: canPickOwner ? owners : null,
    params: { period, from, to, storeId, ownerId },
    query: { ...days, storeId, ownerId },
    summary: joinParts(
      days.from === days.to
        ? format.day(days.to)
        : t('reports.range', { from: format.day(days.from), to: format.day(days.to) }),
      ownerName ?? store?.name,
    ),
    change: (changes) => navigation.setParams(changes),
  };
}
