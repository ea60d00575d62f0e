import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/useFormat';

/** Puts a report's figures and groups into words. */
export function useWording() {
  const { t } = useTranslation();
  const format = useFormat();
  const writers = {
    money: format.money,
    seconds: (seconds) => formatDistanceStrict(0, seconds * 1000),
    score: (score) => t('reports.outOfFive', { score: format.number(Math.round(score * 10) / 10) }),
  };

  return {
    /** One row's amount. */
    amount: (amount, unit) => (unit ? writers[unit](amount) : null),

    /** What a figure says besides its count: the value of money, or the average of a time or a score. */
    summary({ count, amount, unit }) {
      if (!unit || count === 0) return null;
      return unit === 'money' ? format.money(amount) : t('reports.average', { value: writers[unit](amount / count) });
    },

    kind(groupedBy, kind, name) {
      if (groupedBy === 'source' || !kind) return name ?? t('reports.unknown');
      if (groupedBy === 'model') return kind;
      if (groupedBy === 'score') return writers.score(Number(kind));
      return t(groupedBy === 'result' ? `callResults.${kind}` : `reports.kinds.${groupedBy}.${kind}`);
    },
  };
}
