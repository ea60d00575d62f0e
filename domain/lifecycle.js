export const OPEN_STATUSES = ['new', 'cleansing', 'valid', 'following', 'recalled'];
const CLOSED_STATUSES = ['converted', 'lost', 'invalid'];
export const STATUSES = [...OPEN_STATUSES, ...CLOSED_STATUSES];
export const CALL_RESULTS = ['reachable_interested', 'reachable_not', 'unreachable', 'invalid_number'];
const UNREACHABLE_LIMIT = 2;

const all = (statuses, target) => Object.fromEntries(statuses.map((status) => [status, target]));
const IN_STORE = ['new', 'cleansing', 'valid', 'following'];
const UNVERIFIED_IN_POOL = ['new', 'cleansing', 'recalled'];

/** Every legal move: cause → where the lead is → its status → its next status. */
const MOVES = {
  startCleansing: { store: { new: 'cleansing' }, pool: { new: 'cleansing' } },
  confirmInterest: {
    store: { ...all(IN_STORE, 'valid'), following: 'following' },
    pool: all(UNVERIFIED_IN_POOL, 'valid'),
  },
  declineInterest: { store: all(IN_STORE, 'lost'), pool: all(UNVERIFIED_IN_POOL, 'lost') },
  invalidate: { store: all(IN_STORE, 'invalid'), pool: all(UNVERIFIED_IN_POOL, 'invalid') },
  missCall: {
    store: { new: 'cleansing', cleansing: 'cleansing', valid: 'valid', following: 'following' },
    pool: { new: 'cleansing', cleansing: 'cleansing', recalled: 'recalled' },
  },
  dispatch: { pool: all(OPEN_STATUSES, 'valid') },
  followUp: { store: { ...all(IN_STORE, 'following'), converted: 'converted' } },
  convert: { store: all([...IN_STORE, 'converted'], 'converted') },
  cancelSale: { store: { converted: 'following' } },
  lose: { store: all(IN_STORE, 'lost'), pool: all(OPEN_STATUSES, 'lost') },
  recall: { store: all(IN_STORE, 'recalled') },
  reopen: { store: all(CLOSED_STATUSES, 'following'), pool: all(CLOSED_STATUSES, 'cleansing') },
  absorbRecalled: { pool: all(STATUSES, 'recalled') },
};

export const isOpen = (lead) => OPEN_STATUSES.includes(lead.status);
export const isOpenInStore = (lead) => Boolean(lead.storeId) && isOpen(lead);

/** The status that `cause` gives the lead, or undefined where the move is not allowed. */
export function nextStatus(lead, cause) {
  if (cause === 'reopen' && lead.openOrders > 0) return undefined;
  return MOVES[cause][lead.storeId ? 'store' : 'pool']?.[lead.status];
}

export const canMove = (lead, cause) => nextStatus(lead, cause) !== undefined;

/** The move that a robot's or a person's call result causes. */
export function causeOfResult(lead, result) {
  if (result === 'reachable_interested') return 'confirmInterest';
  if (result === 'reachable_not') return 'declineInterest';
  const mayTryAgain = result === 'unreachable' && lead.unreachableCount + 1 < UNREACHABLE_LIMIT;
  return mayTryAgain ? 'missCall' : 'invalidate';
}
