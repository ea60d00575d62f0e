import { everyRow } from '../../platform/database/every-row.js';
import { sendSpreadsheet } from '../../platform/spreadsheets/write.js';
import { MEASURES } from './catalogue.js';

const KIND_HEADINGS = {
  source: 'Source',
  model: 'Model',
  result: 'Result',
  recall: 'Cause',
  reception: 'Type',
  contact: 'Type',
  outing: 'Type',
};
const AMOUNT_HEADINGS = { seconds: 'Seconds to first contact', score: 'Score', money: 'Total' };

const columnsNamed = (headings) => Object.entries(headings).map(([key, heading]) => ({ key, heading }));

// Under the headings that an import knows, so that a file of leads can be imported again.
const CUSTOMER = columnsNamed({ name: 'Name', phone: 'Phone', email: 'Email' });
const WHOLE_LEAD = columnsNamed({
  otherPhones: 'Other phones',
  model: 'Model',
  budget: 'Budget',
  region: 'Region',
  campaign: 'Campaign',
  notes: 'Notes',
  tags: 'Tags',
  consent: 'Consent',
  status: 'Status now',
  rating: 'Rating now',
});

function columnsOf(measure, timeZone) {
  const { kind, amount } = MEASURES[measure];
  // Swedish writes `2027-01-31 09:30`, which sorts and which every spreadsheet reads.
  const localTime = new Intl.DateTimeFormat('sv', { dateStyle: 'short', timeStyle: 'short', timeZone });
  return [
    { heading: `Time (${timeZone})`, value: ({ at }) => localTime.format(at) },
    ...CUSTOMER,
    KIND_HEADINGS[kind] && { heading: KIND_HEADINGS[kind], value: (row) => row.kindName ?? row.kind },
    amount && { heading: AMOUNT_HEADINGS[amount], key: 'amount' },
    ...columnsNamed({ storeName: 'Store', ownerName: 'Consultant' }),
    ...(measure === 'received' ? WHOLE_LEAD : columnsNamed({ remark: 'Remark' })),
  ].filter(Boolean);
}

/** Streams the detail list that `openRows` gave. */
export const sendRows = (reply, { measure, timeZone, readPage }, { name, format }) =>
  sendSpreadsheet(reply, { name, format, columns: columnsOf(measure, timeZone), rows: everyRow(readPage) });
