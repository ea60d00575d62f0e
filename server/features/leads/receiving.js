import { after, DAY } from '../../../domain/calendar.js';
import { canMove, isOpen, isOpenInStore } from '../../../domain/lifecycle.js';
import { distinct, groupBy } from '../../platform/collections.js';
import { isAny } from '../../platform/database/rows.js';
import { reopenLeads } from './closing.js';
import { indexContacts } from './contact-index.js';
import { contactsOf, leadIdsHolding, lockWhere, phonesOf, POOL } from './lead-rows.js';
import { addPhones, fillBlanks } from './merging.js';

// A switchboard number that many customers give must not grow one lead without end.
const MOST_PHONES = 10;
const MOST_TAGS = 30;

/** Creates a lead in a store, or in the pool, where cleansing starts at once. `how` goes on the timeline. */
export function createLead(batch, fields, how = {}) {
  const { sources, stores } = batch.rules;
  const region = fields.region ?? sources.get(fields.sourceId).region ?? stores.get(fields.storeId)?.region;
  const name = fields.name ?? fields.phone ?? fields.email;
  const lead = batch.create({ ...fields, name, region });
  if (lead.storeId) lead.arrivedAt = batch.now;
  else batch.move(lead, 'startCleansing');
  batch.note(lead, 'lead.created', {
    sourceId: lead.sourceId,
    score: lead.score,
    rating: lead.rating,
    to: lead.status,
    ...how,
  });
  return lead;
}

const latest = (leads, timeOf) => leads.toSorted((a, b) => timeOf(b) - timeOf(a))[0];

function bestMatch(matches) {
  return (
    matches.find((lead) => lead.openOrders > 0) ??
    latest(matches.filter(isOpenInStore), (lead) => lead.lastFollowUpAt ?? 0) ??
    matches.find(isOpen) ??
    latest(matches, (lead) => lead.statusSince)
  );
}

function reopensInItsStore({ rules, now }, lead) {
  const isRecent = after(lead.statusSince, rules.settings.reopenInStoreDays * DAY) >= now;
  return rules.stores.get(lead.storeId)?.active && (lead.status === 'converted' || isRecent);
}

/** The lead that takes an enquiry. A long-closed one goes back to the pool, unless the pool has this customer. */
function leadToJoin(batch, matches, index, storeId) {
  const lead = bestMatch(matches);
  if (storeId || !canMove(lead, 'reopen') || !lead.storeId || reopensInItsStore(batch, lead)) return lead;
  return (
    index.holderIn(POOL, contactsOf(lead)) ?? Object.assign(lead, { storeId: null, ownerId: null, arrivedAt: null })
  );
}

async function joinLead(batch, lead, enquiry, index) {
  if (canMove(lead, 'reopen')) await reopenLeads(batch, [lead], 'enquiry');
  const region = enquiry.region ?? batch.rules.sources.get(enquiry.sourceId).region;
  const filled = fillBlanks(lead, { ...enquiry, region });
  lead.tags = lead.tags.slice(0, MOST_TAGS);
  if (phonesOf(lead).length < MOST_PHONES) addPhones(lead, phonesOf(enquiry), index);
  lead.enquiries += 1;
  // A valid lead that no rule matched may match one now that its region is known.
  if (filled.includes('region') && lead.poolReason) lead.dispatchAt = batch.now;
  const { sourceId, model, notes, campaign } = enquiry;
  batch.note(lead, 'lead.enquired', { sourceId, model, notes, campaign, filled });
}

/** Locks every lead that the enquiries may join, and gives them by contact (`index`) and by email. */
async function lockCandidates(batch, enquiries, storeId) {
  const contacts = distinct(enquiries.flatMap((enquiry) => [...phonesOf(enquiry), enquiry.email].filter(Boolean)));
  const holders = await batch.lock(await leadIdsHolding(batch.tx, contacts, storeId));

  // An email identifies a customer only where one side has no phone.
  const loneEmails = enquiries.filter(({ phone }) => !phone).map(({ email }) => email);
  const sharingEmail = loneEmails.length > 0 ? batch.adopt(await lockWhere(batch.tx, isAny('email', loneEmails))) : [];

  // A closed lead may go back to the pool, where another lead may hold one of its other phones.
  const mayMove = storeId ? [] : [...holders, ...sharingEmail].filter((lead) => lead.storeId && !isOpen(lead));
  const index = await indexContacts(batch, mayMove.flatMap(contactsOf), POOL);
  for (const lead of [...holders, ...sharingEmail]) index.add(lead);
  return { index, byEmail: groupBy(distinct([...holders, ...sharingEmail]), ({ email }) => email) };
}

/**
 * Takes in enquiries from outside systems and files, and answers `{ lead, outcome }` for each: `created` or `merged`.
 * An enquiry has lead fields, with `tags`, `otherPhones`, and an E.164 `phone` or an `email`.
 * With `storeId` the leads go to that store and match only its leads.
 */
export async function receiveEnquiries(batch, enquiries, { sourceId, storeId: givenStoreId }) {
  const storeId = givenStoreId ?? null;
  const { index, byEmail } = await lockCandidates(batch, enquiries, storeId);
  const isInReach = (lead) => !storeId || lead.storeId === storeId;

  const received = [];
  for (const given of enquiries) {
    const enquiry = { storeId, sourceId, ...given };
    enquiry.tags = distinct([...given.tags, ...batch.rules.findTags(given.notes)]);
    const sharingEmail = (enquiry.email && byEmail.get(enquiry.email)) || [];
    const byPhone = phonesOf(enquiry).flatMap((phone) => index.holdersOf(phone));
    const matches = [...byPhone, ...sharingEmail.filter((lead) => !lead.phone || !enquiry.phone)].filter(isInReach);

    const isKnown = matches.length > 0;
    const lead = isKnown ? leadToJoin(batch, matches, index, storeId) : createLead(batch, enquiry, { submitted: true });
    if (isKnown) await joinLead(batch, lead, enquiry, index);
    else index.add(lead);
    if (lead.email && lead.email === enquiry.email && !sharingEmail.includes(lead)) {
      sharingEmail.push(lead);
      byEmail.set(lead.email, sharingEmail);
    }
    received.push({ lead, outcome: isKnown ? 'merged' : 'created' });
  }
  return received;
}

/** A sender's word that these customers want no automated calls, where it comes with no new enquiry. */
export async function refuseAutomatedCalls(batch, leadIds) {
  for (const lead of await batch.lock(leadIds)) {
    if (lead.consent) batch.note(lead, 'lead.consent_refused');
    lead.consent = false;
  }
}
