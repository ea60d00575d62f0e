import { canMove, isOpen } from '../../../../domain/lifecycle.js';
import { isCalledUnasked } from '../../../../domain/robot.js';
import { clock } from '../../../platform/clock.js';
import { groupBy, pick } from '../../../platform/collections.js';
import { isAny } from '../../../platform/database/rows.js';
import { contactsOf, phonesOf } from '../../leads/lead-rows.js';
import { packagesInService } from '../../packages/in-service.js';
import { loadRulebook } from '../../rules/rulebook.js';
import { readEnquiry } from '../formats/enquiry.js';
import { findRepeats } from '../repeats.js';

const SHOWN_LEADS = 3;
const SHOWN_PROBLEMS = 5;

const emptyPreview = () => ({
  created: 0,
  merged: 0,
  repeated: 0,
  rejected: 0,
  toCall: 0,
  withDeadline: 0,
  leads: [],
  problems: [],
});

/** The leads that each enquiry would match, found without locking them. */
async function matchesOf(db, storeId, enquiries) {
  const standing = ['status', 'storeId', 'openOrders'];
  const inPlace = (query) => (storeId ? query.where('storeId', '=', storeId) : query);
  const holders = db
    .selectFrom('leadContacts')
    .innerJoin('leads', 'leads.id', 'leadContacts.leadId')
    .select(['contact', ...standing]);
  const sharingEmail = db.selectFrom('leads').select(['email as contact', ...standing]);
  const contactsIn = (enquiry) => [...phonesOf(enquiry), enquiry.email].filter(Boolean);
  const byContact = (rows) => groupBy(rows, ({ contact }) => contact);

  const held = byContact(await inPlace(holders.where(isAny('contact', enquiries.flatMap(contactsIn)))).execute());
  const loneEmails = enquiries.filter(({ phone }) => !phone).map(({ email }) => email);
  const shared = byContact(await inPlace(sharingEmail.where(isAny('email', loneEmails))).execute());
  return enquiries.map((enquiry) =>
    enquiry.phone
      ? contactsIn(enquiry).flatMap((contact) => held.get(contact) ?? [])
      : (shared.get(enquiry.email) ?? []),
  );
}

/** Gives the test of whether the robot would call an enquiry's lead by itself. */
async function robotWouldCall(db, { sourceId, storeId }, rules, enquiries) {
  if (!isCalledUnasked(rules.sources.get(sourceId)) || !(await packagesInService(db, 'robot')).has(storeId))
    return () => false;
  const listed = await db
    .selectFrom('doNotCall')
    .select('phone')
    .where(isAny('phone', enquiries.flatMap(phonesOf)))
    .execute();
  const barred = new Set(listed.map(({ phone }) => phone));
  return (enquiry) =>
    Boolean(enquiry.phone) && enquiry.consent && !phonesOf(enquiry).some((phone) => barred.has(phone));
}

/**
 * Adds what importing the submissions would do to the preview so far. It changes nothing, so a customer whom the file
 * lists again in a later chunk counts as new twice: the figures are upper bounds.
 */
export async function addToPreview(db, sender, submissions, soFar) {
  const preview = soFar ?? emptyPreview();
  const rules = await loadRulebook(db);
  const readings = submissions.map((submission) => readEnquiry(submission, rules.settings.country));
  const verdicts = await findRepeats(db, sender, readings, clock.now());

  const enquiries = [];
  verdicts.forEach(({ first, claim }, index) => {
    const { enquiry, reason, warnings } = readings[index];
    if (claim) enquiries.push(enquiry);
    else preview[first ? 'repeated' : 'rejected'] += 1;
    const problem = !first && (reason ?? warnings[0]);
    if (problem && preview.problems.length < SHOWN_PROBLEMS)
      preview.problems.push({ rowNumber: submissions[index].rowNumber, reason: problem, isRefused: !claim });
  });

  const matches = await matchesOf(db, sender.storeId, enquiries);
  const wouldCall = await robotWouldCall(db, sender, rules, enquiries);
  const seen = new Set();
  enquiries.forEach((enquiry, index) => {
    const isListedAbove = contactsOf(enquiry).some((contact) => seen.has(contact));
    for (const contact of [...phonesOf(enquiry), enquiry.email]) seen.add(contact);
    const isNew = !isListedAbove && matches[index].length === 0;
    const startsWork = !isListedAbove && matches[index].every((lead) => !isOpen(lead) && canMove(lead, 'reopen'));
    preview[isNew ? 'created' : 'merged'] += 1;
    if (startsWork && (sender.storeId || matches[index].some(({ storeId }) => storeId))) preview.withDeadline += 1;
    else if (startsWork && !sender.storeId && wouldCall(enquiry)) preview.toCall += 1;
    if (isNew && sender.storeId && wouldCall(enquiry)) preview.toCall += 1;
    if (preview.leads.length < SHOWN_LEADS)
      preview.leads.push(pick(enquiry, ['name', 'phone', 'email', 'model', 'budget']));
  });
  return preview;
}
