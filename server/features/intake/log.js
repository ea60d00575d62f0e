import { sql } from 'kysely';
import { dayOf, instantAt, shiftDay } from '../../../domain/calendar.js';
import { OUTCOMES } from '../../../domain/schemas/intake.js';
import { clock } from '../../platform/clock.js';
import { indexBy } from '../../platform/collections.js';
import { mapPage, pageOf } from '../../platform/database/paging.js';
import { findRow, isAny, lockRow, updateRow, whereGiven } from '../../platform/database/rows.js';
import { conflict, found, invalid, Refusal } from '../../platform/errors.js';
import { loadRulebook } from '../rules/rulebook.js';
import { allIntegrations } from './integrations.js';
import { STAGES } from './lead-events.js';
import { submissionIdsMatching } from './log-search.js';
import { submitLeads } from './submissions.js';

const ACCOUNT_DAYS = 30;
const LISTED = [
  'id',
  'integrationId',
  'importId',
  'rowNumber',
  'sourceId',
  'format',
  'receivedAt',
  'correctedAt',
  'externalId',
  'outcome',
  'reason',
  'leadId',
  'fields',
];

/** The log cuts long content short, and a sender may have sent something other than an object. */
function parseFields(text) {
  try {
    return text?.startsWith('{') ? JSON.parse(text) : {};
  } catch {
    return {};
  }
}

const entries = (db) =>
  db
    .selectFrom('submissions')
    .select(LISTED)
    .select(
      sql`coalesce((select name from integrations where id = submissions.integration_id),
        (select file_name from lead_imports where id = submissions.import_id))`.as('senderName'),
    );

function present({ fields, ...entry }) {
  const isPlain = ([, value]) =>
    typeof value !== 'object' || (Array.isArray(value) && value.every((item) => typeof item === 'string'));
  return { ...entry, fields: Object.fromEntries(Object.entries(parseFields(fields)).filter(isPlain)) };
}

export async function listSubmissions(db, { limit, cursor, q, from, ...filters }) {
  const { timeZone, country } = (await loadRulebook(db)).settings;
  let query = whereGiven(entries(db), filters);
  if (from) query = query.where('receivedAt', '>=', instantAt(from, '00:00', timeZone));
  if (q) query = query.where(isAny('id', await submissionIdsMatching(db, q, country)));
  return mapPage(await pageOf(query, { limit, cursor }, { by: ['id'] }), present);
}

export async function readSubmission(db, id) {
  const entry = entries(db)
    .select(sql`coalesce(original, fields)`.as('original'))
    .where('id', '=', id);
  return present(found(await entry.executeTakeFirst(), 'submission'));
}

/** Sends a rejected submission again with corrections. It keeps its place in the log, and what first arrived. */
export async function replaySubmission(tx, caller, id, corrections) {
  const rejected = found(await lockRow(tx, 'submissions', id), 'submission');
  if (rejected.outcome !== 'rejected') throw conflict('not_rejected', 'Only a rejected submission can be replayed');
  const { integrationId, importId, sourceId, format, rowNumber } = rejected;
  const fileImport = importId && (await lockRow(tx, 'leadImports', importId));
  if (fileImport?.storeId && !(await findRow(tx, 'stores', fileImport.storeId)).active)
    throw conflict('store_inactive', 'The store is not active');

  await tx.deleteFrom('submissions').where('id', '=', id).execute();
  const fields = { ...parseFields(rejected.fields), ...corrections };
  const submission = {
    format,
    rowNumber,
    fields,
    original: rejected.original ?? rejected.fields ?? '',
    replaces: rejected,
  };
  const sender = { actor: caller, integrationId, importId, sourceId, storeId: fileImport?.storeId };
  const [{ outcome, reason }] = await submitLeads(tx, sender, [submission]);
  if (outcome === 'rejected') throw new Refusal(422, 'still_rejected', reason);
  if (fileImport)
    await updateRow(tx, 'leadImports', importId, {
      rejected: fileImport.rejected - 1,
      [outcome]: fileImport[outcome] + 1,
    });
  return readSubmission(tx, id);
}

/** For each source, what arrived on the days given and where it ended up. The stages count the leads that it created. */
export async function readAccounts(db, range) {
  const { sources, settings } = await loadRulebook(db);
  const to = range.to ?? dayOf(clock.now(), settings.timeZone);
  const from = range.from ?? shiftDay(to, 1 - ACCOUNT_DAYS);
  if (from > to) throw invalid({ to: 'The end must not be before the start' });

  const counts = {
    received: sql`outcome <> 'test'`,
    ...Object.fromEntries(OUTCOMES.map((outcome) => [outcome, sql`outcome = ${outcome}`])),
    ...Object.fromEntries(Object.entries(STAGES).map(([name, stage]) => [name, sql`stage >= ${stage}`])),
  };
  const rows = await db
    .selectFrom('submissions')
    .select([
      'sourceId',
      ...Object.entries(counts).map(([name, condition]) => sql`count(*) filter (where ${condition})`.as(name)),
    ])
    .where('receivedAt', '>=', instantAt(from, '00:00', settings.timeZone))
    .where('receivedAt', '<', instantAt(to, '24:00', settings.timeZone))
    .groupBy('sourceId')
    .execute();
  const bySource = indexBy(rows, 'sourceId');
  const nothing = Object.fromEntries(Object.keys(counts).map((name) => [name, 0]));
  const integrations = await allIntegrations(db);

  const items = [...sources.values()].flatMap(({ id, name }) => {
    const own = integrations.filter(({ sourceId }) => sourceId === id);
    if (own.length === 0 && !bySource.has(id)) return [];
    const quiet = own
      .filter(({ isQuiet }) => isQuiet)
      .map(({ id, name, lastReceivedAt }) => ({ id, name, lastReceivedAt }));
    return { sourceId: id, name, ...(bySource.get(id) ?? nothing), quiet };
  });
  return { from, to, items: items.sort((a, b) => b.received - a.received), nextCursor: null };
}
