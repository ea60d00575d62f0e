import { joinParts } from '../../utils/joinParts';
import { carName } from './carName';

// Another store sees only that these happened, and erasure removes text, so any detail may be missing.
const dealLine = (data, format) =>
  joinParts(data.model && carName(data), typeof data.total === 'number' && format.money(data.total));

const deal =
  (icon, tone) =>
  (event, { t, format }) => ({
    icon,
    tone,
    title: t(`selling.timeline.${event.type}`),
    details: [dealLine(event.data, format), event.data.reason, event.data.photoNote],
  });

const drive =
  (icon, tone) =>
  ({ type, data }, { t, format }) => ({
    icon,
    tone,
    title: t(`selling.timeline.${type}`, { context: data.kind }),
    details: [
      joinParts(
        data.model,
        data.bookedFor && format.dateTime(data.bookedFor),
        data.score && t('survey.average', { score: format.number(data.score) }),
      ),
    ],
  });

export const SELLING_TIMELINE = {
  'test_drive.booked': drive('calendar-outline', 'orange'),
  'test_drive.cancelled': drive('close-outline', 'grey'),
  'test_drive.started': drive('speedometer-outline', 'orange'),
  'test_drive.survey_sent': drive('paper-plane-outline', 'teal'),
  'test_drive.rated': drive('star-outline', 'green'),
  'quote.created': deal('document-text-outline', 'blue'),
  'quote.changed': deal('create-outline', 'blue'),
  'quote.shared': deal('link-outline', 'teal'),
  'order.created': deal('receipt-outline', 'green'),
  'order.confirmed': deal('checkmark-outline', 'green'),
  'order.ready': deal('car-sport-outline', 'teal'),
  'order.delivered': deal('key-outline', 'green'),
  'order.cancelled': deal('close-outline', 'red'),
};
