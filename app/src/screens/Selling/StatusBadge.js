import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';

const TONES = {
  vehicle: { in_stock: 'green', reserved: 'orange', sold: 'grey' },
  quote: { ready: 'blue', pending: 'orange', approved: 'green', rejected: 'red', ordered: 'grey' },
  testDrive: { booked: 'blue', signed: 'teal', rated: 'green', cancelled: 'grey' },
  order: { pending_approval: 'orange', confirmed: 'blue', ready: 'teal', delivered: 'green', cancelled: 'grey' },
};

/** `of` is the kind of record. */
export function StatusBadge({ of, status }) {
  const { t } = useTranslation();
  return <Badge text={t(`${of}.status.${status}`)} tone={TONES[of][status]} />;
}
