import { invalid } from '../../platform/errors.js';

/**
 * A measure is one figure. `facts` are what it counts, unless it lists others for a `store` or an `owner`.
 * `kind` says what its groups are, and `amount` what is summed beside the count.
 */
export const MEASURES = {
  received: {
    facts: ['created'],
    store: ['created', 'dispatched'],
    owner: ['created', 'assigned'],
    kind: 'source',
  },
  // Like `received`: a lead that reaches a second store counts again there, but not again in the network.
  contacted: { facts: ['firstEverContact'], store: ['firstContact'], owner: ['firstContact'] },
  receptions: { facts: ['reception'], kind: 'reception' },
  followUps: { facts: ['followUp'], kind: 'contact' },
  firstContacts: { facts: ['firstContact'], amount: 'seconds' },
  misses: { facts: ['miss'] },
  recalls: { facts: ['recall'], kind: 'recall' },
  won: { facts: ['won'], kind: 'source' },
  lost: { facts: ['lost'], kind: 'source' },
  testDrives: { facts: ['testDrive'], kind: 'outing' },
  ratings: { facts: ['rating'], kind: 'score', amount: 'score' },
  orders: { facts: ['order'], kind: 'model', amount: 'money' },
  cancellations: { facts: ['cancellation'], kind: 'model', amount: 'money' },
  deliveries: { facts: ['delivery'], kind: 'model', amount: 'money' },
  cleansed: { facts: ['cleansed'], kind: 'result' },
  robotCalls: { facts: ['robotCall'], kind: 'result' },
};

/** Each report's measures. Its total, chart and rows are of the first, unless another is asked for. */
export const REPORTS = {
  funnel: ['received', 'contacted', 'testDrives', 'orders', 'deliveries'],
  leads: ['received'],
  reception: ['receptions'],
  'follow-ups': ['followUps', 'firstContacts', 'misses', 'recalls'],
  customers: ['won', 'lost'],
  'test-drives': ['testDrives'],
  orders: ['orders', 'cancellations'],
  satisfaction: ['ratings'],
  deliveries: ['deliveries'],
  cleansing: ['cleansed', 'robotCalls'],
};

/** `level` is `network`, `store` or `owner`. */
export const factsOf = (measure, level) => MEASURES[measure][level] ?? MEASURES[measure].facts;

export function measureOf(report, asked = REPORTS[report][0]) {
  if (!REPORTS[report].includes(asked)) throw invalid({ measure: `Choose one of: ${REPORTS[report].join(', ')}` });
  return asked;
}
