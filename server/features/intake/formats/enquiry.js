import { parseAmount } from '../../../../domain/amounts.js';
import { toE164 } from '../../../../domain/phone.js';
import { isEmail } from '../../../../domain/schemas/fields.js';
import { NOTES_LIMIT } from '../../../../domain/schemas/leads.js';
import { distinct } from '../../../platform/collections.js';
import { storable } from '../storable.js';

const TEXT_LIMITS = { name: 200, model: 200, region: 100, campaign: 200, notes: NOTES_LIMIT };
const MAX_ID_LENGTH = 200;
const MAX_PHONES = 6;
const MAX_TAGS = 30;
const MAX_BUDGET = 1e12;
const SHOWN_LENGTH = 60;
const YES = /^(true|yes|y|1|ja|oui|s[ií]|是)$/i;
const NO = /^(false|no|n|0|nein|non|否)$/i;
const SCIENTIFIC = /^\d([.,]\d+)?e\+?\d+$/i;

class Unusable extends Error {}

function textOf(value, field) {
  if (value === undefined || value === null) return '';
  if (typeof value === 'string') return storable(value).trim();
  if (typeof value === 'number' && Math.abs(value) <= Number.MAX_SAFE_INTEGER) return String(value);
  throw new Unusable(`${field}: Send text`);
}

const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** A list, or text that holds several values between separators. */
function listOf(value, field, limit) {
  const text = Array.isArray(value)
    ? value
        .slice(0, limit)
        .map((item) => textOf(item, field))
        .join()
    : textOf(value, field);
  return text
    ? text
        .split(/[,;|\n]| \/ /, limit)
        .map((item) => item.trim())
        .filter(Boolean)
    : [];
}

function readPhones(fields, country, leaveOut) {
  const main = textOf(fields.phone, 'phone');
  if (SCIENTIFIC.test(main)) {
    throw new Unusable(
      `phone: A spreadsheet cut ${main} to scientific notation. Format the column as text and export it again`,
    );
  }
  const written = [...listOf(main, 'phone', MAX_PHONES), ...listOf(fields.otherPhones, 'otherPhones', MAX_PHONES)];
  const phones = written.flatMap((text) => {
    const phone =
      text.length <= SHOWN_LENGTH && !SCIENTIFIC.test(text) && toE164(text.replace(/^(\d{7,})\.0$/, '$1'), country);
    if (!phone) leaveOut('phone', text, 'is not a full phone number');
    return phone || [];
  });
  return distinct(phones).slice(0, MAX_PHONES);
}

function readEmail(value, leaveOut) {
  const text = textOf(value, 'email');
  if (!text) return null;
  const words = text
    .slice(0, 500)
    .toLowerCase()
    .replace('mailto:', '')
    .split(/[<>,;]/);
  return words.map((word) => word.trim()).find(isEmail) ?? leaveOut('email', text, 'is not an email address');
}

function readBudget(value, leaveOut) {
  const text = typeof value === 'number' ? String(value) : textOf(value, 'budget');
  if (!text) return null;
  const amount = typeof value === 'number' ? value : parseAmount(text.slice(0, SHOWN_LENGTH));
  return amount >= 0 && amount <= MAX_BUDGET ? amount : leaveOut('budget', text, 'is not one amount');
}

function readConsent(value) {
  const text = typeof value === 'boolean' ? String(value) : textOf(value, 'consent');
  if (!text || YES.test(text)) return true;
  if (NO.test(text)) return false;
  // A guess here could call someone who said no.
  throw new Unusable('consent: Send true or false');
}

function readUsable(fields, country, lack) {
  const warnings = [];
  const remarks = [];
  function leaveOut(field, text, why) {
    const shown = storable(text.slice(0, SHOWN_LENGTH));
    warnings.push(`${field}: “${shown}” ${why}`);
    remarks.push(`${field} as sent: ${shown}`);
    return null;
  }

  const [phone = null, ...otherPhones] = readPhones(fields, country, leaveOut);
  const email = readEmail(fields.email, leaveOut);
  const consent = readConsent(fields.consent);
  if (!phone && !email) {
    const why = lack ?? (warnings.join('. ') || 'There is no phone or email');
    // With no contact at all it may still repeat an id. With a faulty one it may be another customer.
    return {
      contacts: warnings.length > 0 ? undefined : [],
      consent,
      reason: `${why}. A lead needs a usable phone number or an email`,
    };
  }

  const enquiry = {
    phone,
    otherPhones,
    email,
    budget: readBudget(fields.budget, leaveOut),
    consent,
    tags: distinct(listOf(fields.tags, 'tags', MAX_TAGS).map((tag) => storable(tag.toLowerCase().slice(0, 40)))).slice(
      0,
      MAX_TAGS,
    ),
  };
  for (const field in TEXT_LIMITS) {
    const given = textOf(fields[field], field);
    const text = field === 'notes' ? [given, ...remarks].join('\n').trim() : oneLine(given);
    if (text.length > TEXT_LIMITS[field]) warnings.push(`${field}: Cut to ${TEXT_LIMITS[field]} characters`);
    enquiry[field] = storable(text.slice(0, TEXT_LIMITS[field])) || null;
  }
  return { enquiry, warnings, consent, contacts: [phone, ...otherPhones, email].filter(Boolean) };
}

/**
 * Turns a submission's fields, in whatever shape they came, into `{ externalId, contacts, consent, enquiry, warnings }`,
 * or gives the `reason` why they make no lead. A flaw in an optional field never costs the lead: it goes in the notes.
 */
export function readEnquiry({ fields, problem, lack }, country) {
  let externalId = null;
  try {
    if (problem) throw new Unusable(problem);
    if (!fields || typeof fields !== 'object' || Array.isArray(fields))
      throw new Unusable('Send each lead as a JSON object');
    const id = textOf(fields.externalId, 'externalId');
    if (id.length > MAX_ID_LENGTH) throw new Unusable(`externalId: Use at most ${MAX_ID_LENGTH} characters`);
    externalId = id || null;
    return { externalId, ...readUsable(fields, country, lack) };
  } catch (error) {
    if (error instanceof Unusable) return { externalId, reason: error.message };
    throw error;
  }
}
