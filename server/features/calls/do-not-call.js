import { toE164 } from '../../../domain/phone.js';
import { PHONE_HINT } from '../../../domain/schemas/leads.js';
import { clock } from '../../platform/clock.js';
import { distinct } from '../../platform/collections.js';
import { pageOf } from '../../platform/database/paging.js';
import { containsText, insertQuery, isAny } from '../../platform/database/rows.js';
import { conflict, found, invalid } from '../../platform/errors.js';
import { recordChange } from '../../platform/http/editable-table.js';
import { loadNetwork } from '../accounts/network.js';
import { changeLeads } from '../leads/lead-batch.js';
import { leadIdsHolding, phonesOf } from '../leads/lead-rows.js';
import { cancelCalls, lockOpenCalls } from './call-rows.js';

const BARS = {
  do_not_call: 'This customer asked not to be called',
  no_phone: 'This lead has no phone number',
  no_consent: 'This customer did not consent to automated calls',
};

export const refusalOfBar = (bar) => (bar ? conflict(bar, BARS[bar]) : null);

export async function readPhone(db, field, text) {
  const phone = toE164(text, (await loadNetwork(db)).settings.country);
  if (!phone) throw invalid({ [field]: PHONE_HINT });
  return phone;
}

/** Gives a function that says whether one of these leads has a phone on the list. */
export async function lookUpDoNotCall(db, leads) {
  const rows = await db
    .selectFrom('doNotCall')
    .select('phone')
    .where(isAny('phone', leads.flatMap(phonesOf)))
    .execute();
  const listed = new Set(rows.map(({ phone }) => phone));
  return (lead) => listed.size > 0 && phonesOf(lead).some((phone) => listed.has(phone));
}

/** Whose phones to list when the person on a call asks to stop. A number that the lead has since lost was a stranger's. */
export const phonesOfCallee = ({ dialled }, lead) =>
  dialled && !phonesOf(lead).includes(dialled) ? [dialled] : phonesOf(lead);

/** Lists the phones. Every lead that holds one, in any store, is told so and loses its pending call. */
export async function stopCalling(batch, phones) {
  if (phones.length === 0) return;
  const { tx, now } = batch;
  const added = await insertQuery(
    tx,
    'doNotCall',
    distinct(phones).map((phone) => ({ phone, addedAt: now })),
  )
    .onConflict((clash) => clash.doNothing())
    .returning('phone')
    .execute();
  const leadIds = await leadIdsHolding(
    tx,
    added.map(({ phone }) => phone),
  );
  for (const lead of await batch.lock(leadIds)) batch.note(lead, 'lead.do_not_call');
  await cancelCalls(tx, await lockOpenCalls(tx, leadIds), 'do_not_call');
}

export const stopCallingLead = (tx, caller, leadId) =>
  changeLeads(tx, caller, async (batch) => {
    const lead = await batch.lockVisible(leadId);
    if (!lead.phone) throw refusalOfBar('no_phone');
    await stopCalling(batch, phonesOf(lead));
    return { leadId: lead.id, doNotCall: true };
  });

export async function addToList(tx, caller, text) {
  const phone = await readPhone(tx, 'phone', text);
  await changeLeads(tx, caller, (batch) => stopCalling(batch, [phone]));
  return tx.selectFrom('doNotCall').selectAll().where('phone', '=', phone).executeTakeFirst();
}

export async function removeFromList(tx, caller, text) {
  const phone = await readPhone(tx, 'phone', text);
  const removed = await tx.deleteFrom('doNotCall').where('phone', '=', phone).returningAll().executeTakeFirst();
  found(removed, 'listed number');
  // The audit log outlives an erasure, so it holds too little of the number to name anyone.
  await recordChange(tx, caller, 'doNotCall', { endsIn: phone.slice(-4), removedAt: clock.now() }, null);
  await changeLeads(tx, caller, async (batch) => {
    for (const lead of await batch.lock(await leadIdsHolding(tx, [phone]))) batch.note(lead, 'lead.calls_allowed');
  });
  return removed;
}

export function listDoNotCall(db, { q, ...page }) {
  const listed = db
    .selectFrom('doNotCall')
    .selectAll()
    .$if(Boolean(q), (query) => query.where(containsText('phone', q.replace(/\D/g, '') || q)));
  return pageOf(listed, page, { by: ['addedAt', 'phone'] });
}
