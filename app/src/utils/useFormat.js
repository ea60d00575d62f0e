import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../domain/money';
import { formatPhone } from '../../../domain/phone';
import { useProfile } from '../redux/session';

const MINUTE_MS = 60_000;

/** Writes values as the install does. Times are in the store's time zone, as deadlines and reports are. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const { settings, store } = useProfile();
  const timeZone = store?.timeZone ?? settings.timeZone;
  const { country, currency } = settings;
  const locale = `${i18n.language}-${country}`;

  return useMemo(() => {
    const written = (options) => (time) => new Date(time).toLocaleString(locale, options);
    const date = { day: 'numeric', month: 'short' };
    return {
      timeZone,
      money: (amount) => formatMoney(amount, currency, locale),
      number: (value) => value.toLocaleString(locale),
      phone: (e164) => formatPhone(e164, country),
      /** A calendar day such as `2027-01-31`. */
      day: written({ ...date, year: 'numeric', timeZone: 'UTC' }),
      date: written({ ...date, timeZone }),
      dateTime: written({ ...date, hour: 'numeric', minute: '2-digit', timeZone }),
      /** "in 3 hours", "2 days ago". */
      relative: (time) =>
        Math.abs(new Date(time) - Date.now()) < MINUTE_MS
          ? t('common.justNow')
          : formatDistanceStrict(time, Date.now(), { addSuffix: true }),
    };
  }, [t, locale, timeZone, country, currency]);
}
