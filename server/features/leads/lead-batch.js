import { isDeepStrictEqual } from 'node:util';
import { adjustedDeadline, deadlineAfter, warningTime } from '../../../domain/deadlines.js';
import { isOpen, isOpenInStore, nextStatus } from '../../../domain/lifecycle.js';
import { clock } from '../../platform/clock.js';
import { conflict } from '../../platform/errors.js';
import { recordEvents } from '../../platform/events.js';
import { newId } from '../../platform/ids.js';
import { visible } from '../accounts/scope.js';
import { toWatchers } from '../notices/audiences.js';
import { pushRefresh } from '../notices/notify.js';
import { loadRulebook } from '../rules/rulebook.js';
import { syncFollowUpTasks } from './follow-up-tasks.js';
import { changedFields, lockLeadsById, writeLeads } from './lead-rows.js';

export const TOUCHED = { untouchedAt: null, flagAt: null };
const NO_DEADLINE = {
  nextFollowUpAt: null,
  intervalStartedAt: null,
  overdueSince: null,
  misses: 0,
  warnAt: null,
  warnedAt: null,
  ...TOUCHED,
};

const BLANK_LEAD = {
  id: null,
  storeId: null,
  ownerId: null,
  sourceId: null,
  name: null,
  phone: null,
  otherPhones: [],
  email: null,
  model: null,
  budget: null,
  region: null,
  campaign: null,
  notes: null,
  tags: [],
  consent: true,
  enquiries: 1,
  testDrives: 0,
  openOrders: 0,
  score: 0,
  rating: null,
  scoreParts: null,
  status: 'new',
  statusSince: null,
  lostReason: null,
  poolReason: null,
  unreachableCount: 0,
  recalledFrom: [],
  dispatchAt: null,
  arrivedAt: null,
  lastFollowUpAt: null,
  search: null,
  createdAt: null,
  updatedAt: null,
  ...NO_DEADLINE,
};

export function illegalMove(lead) {
  const where = lead.storeId ? 'in a store' : 'in the pool';
  return conflict('illegal_move', `That cannot be done while the lead is ${lead.status} ${where}`, {
    status: lead.status,
  });
}

/**
 * The only way that leads change. Steps lock or create leads, assign to their fields (replacing arrays, never
 * changing one in place) and note what happened. Saving keeps the score, deadline and task of each lead right,
 * and takes the same few statements for one lead or thousands.
 */
class LeadBatch {
  #entries = new Map();
  #events = [];
  /** When the steps took place, where they are reported afterwards. */
  happenedAt = null;

  constructor(tx, actor, rules) {
    Object.assign(this, { tx, actor, rules, now: clock.now() });
  }

  /** Takes in rows that the caller has locked. A lead that the batch holds already is given as it now stands. */
  adopt(rows) {
    return rows.flatMap((row) => {
      if (!this.#entries.has(row.id)) this.#entries.set(row.id, { before: { ...row }, lead: row });
      return this.#entries.get(row.id).lead ?? [];
    });
  }

  /** Locks leads and gives them by the id asked for. */
  async lockById(ids) {
    const rows = ids.length > 0 ? await lockLeadsById(this.tx, ids) : [];
    return new Map([...rows].flatMap(([id, row]) => this.adopt([row]).map((lead) => [id, lead])));
  }

  async lock(ids) {
    return [...new Set((await this.lockById(ids)).values())];
  }

  /** Locks one lead, answering 404 or 403 unless the actor may see it. */
  async lockVisible(id) {
    return visible(this.actor, (await this.lock([id]))[0], 'lead');
  }

  create(fields) {
    const lead = { ...BLANK_LEAD, id: newId(), statusSince: this.now, createdAt: this.now, updatedAt: this.now };
    for (const field in fields) if (fields[field] !== undefined) lead[field] = fields[field];
    this.#entries.set(lead.id, { lead: Object.assign(lead, this.rules.score(lead)), isScored: true });
    return lead;
  }

  /** Drops a lead that has been merged into another. */
  remove(lead) {
    this.#entries.get(lead.id).lead = null;
  }

  /** Adds a timeline event, credited to the store and owner that the lead has at this moment. */
  note(lead, type, data = {}, overrides = {}) {
    const { id: leadId, storeId, ownerId } = lead;
    const at = this.happenedAt ?? this.now;
    this.#events.push({ type, actor: this.actor, at, leadId, storeId, ownerId, data, lead, ...overrides });
    this.#entries.get(leadId).isNoted = true;
  }

  /** Makes a move of the lifecycle table, or answers 409. Gives `{ from, to }` for the event that tells of it. */
  move(lead, cause) {
    const [from, to] = [lead.status, nextStatus(lead, cause)];
    if (!to) throw illegalMove(lead);
    if (to !== from) Object.assign(lead, { status: to, statusSince: this.now, poolReason: null, dispatchAt: null });
    return { from, to };
  }

  /** Starts a fresh follow-up interval, with no misses. */
  restartDeadline(lead, start = this.now) {
    Object.assign(lead, NO_DEADLINE, { intervalStartedAt: start });
  }

  /** Brings the score up to date, for a step that needs it before the save. */
  rescore(lead) {
    const { score, rating, scoreParts } = this.rules.score(lead);
    if (score !== lead.score) this.note(lead, 'lead.rescored', { from: lead.score, to: score, rating });
    Object.assign(lead, { score, rating });
    // The database reorders the keys, which must not look like a change.
    if (!isDeepStrictEqual(scoreParts, lead.scoreParts)) lead.scoreParts = scoreParts;
  }

  #settle({ before, lead, isScored, isNoted }) {
    if (isOpen(lead) && (!isScored || lead.enquiries > 1)) this.rescore(lead);
    if (isNoted) lead.updatedAt = this.now;
    const isUnmatched = !lead.storeId && lead.status === 'valid';
    if (isUnmatched && ['region', 'sourceId'].some((field) => lead[field] !== before?.[field]))
      lead.dispatchAt = this.now;
    if (!isOpenInStore(lead)) return Object.assign(lead, NO_DEADLINE);

    const store = this.rules.stores.get(lead.storeId);
    const { intervalHours, maxMisses } = this.rules.followUpRules.get(lead.rating);
    lead.intervalStartedAt ??= this.now;
    lead.nextFollowUpAt = lead.nextFollowUpAt
      ? adjustedDeadline(lead, intervalHours, store, this.now)
      : deadlineAfter(lead.intervalStartedAt, intervalHours, store);
    const warnAt = warningTime(lead, maxMisses);
    if (!warnAt) lead.warnedAt = null;
    lead.warnAt = lead.warnedAt ? null : warnAt;
  }

  async save() {
    const entries = [...this.#entries.values()];
    for (const entry of entries) if (entry.lead) this.#settle(entry);
    const changes = entries.filter(({ before, lead }) => !before || !lead || changedFields(before, lead).length > 0);

    await writeLeads(this.tx, changes);
    await syncFollowUpTasks(this.tx, changes, this.now);
    if (changes.length > 0)
      pushRefresh(
        this.tx,
        changes.flatMap(({ before, lead }) => [before, lead].filter(Boolean).flatMap(toWatchers)),
      );
    await recordEvents(this.tx, this.#events);
  }
}

/**
 * Runs `steps(batch)` and saves what they changed, then subscribers hear of it. Each event carries its `lead` as saved.
 * Batches do not nest: a step passes its batch on, and a subscriber opens its own.
 */
export async function changeLeads(tx, actor, steps) {
  const batch = new LeadBatch(tx, actor, await loadRulebook(tx));
  const result = await steps(batch);
  await batch.save();
  return result;
}
