import { parseAmount } from '../../../../domain/amounts.js';
import { TRADE_IN_TAG } from '../../../../domain/tags.js';
import { decodeText } from '../../../platform/spreadsheets/decode-text.js';
import { MAX_LEADS, tooManyLeads } from '../limits.js';
import { decodeEntities, elementsOf, splitProspects, TooDeep } from './prospect-tree.js';

const MAX_PROSPECT_LENGTH = 500_000;
const MAX_MARKUP = 10_000;
const MAX_VEHICLES = 20;
const NAME_PARTS = [['first', 'given'], ['middle'], ['last', 'surname', 'family'], ['suffix']];

const attribute = (element, name) => element.attributes[name]?.trim().toLowerCase() ?? '';
const isSet = (element, name) => ['1', 'true', 'yes'].includes(attribute(element, name));
const filled = (elements, name) => elements.filter((element) => element.name === name && element.text);
const textOf = (elements, name) => filled(elements, name)[0]?.text;
const rankedBy = (items, rank) => items.toSorted((a, b) => rank(b) - rank(a));

function nameOf(contact) {
  const names = filled(contact, 'name');
  const part = (labels) => names.find((name) => labels.includes(attribute(name, 'part')))?.text;
  const [first = textOf(contact, 'firstname'), middle, last = textOf(contact, 'lastname'), suffix] =
    NAME_PARTS.map(part);
  const joined = [first, middle, last, suffix].filter(Boolean).join(' ');
  return part(['full']) ?? (first && last ? joined : (part(['']) ?? (joined || names[0]?.text)));
}

function phonesOf(contact) {
  const callable = filled(contact, 'phone').filter((phone) => !/fax|pager/.test(attribute(phone, 'type')));
  const rank = (phone) => isSet(phone, 'preferredcontact') * 2 + /cell|mobile/.test(attribute(phone, 'type'));
  return rankedBy(callable, rank).map(({ text }) => text);
}

/** A customer may list a co-buyer too. The primary contact, else the first who can be reached, is the lead. */
function mainContact(customer) {
  const ways = customer.filter(({ name, text }) => text && ['phone', 'email'].includes(name));
  const main = (ways.find(({ contact }) => contact && isSet(contact, 'primarycontact')) ?? ways[0])?.contact;
  return [...customer.filter(({ contact }) => contact === main), ...customer.filter(({ contact }) => main && !contact)];
}

function vehiclesOf(elements) {
  const vehicles = elements.filter(({ name }) => name === 'vehicle').slice(0, MAX_VEHICLES);
  return vehicles.map((vehicle) => {
    const own = elements.filter(({ section }) => section === vehicle);
    const total = filled(own, 'amount').find((amount) => ['total', ''].includes(attribute(amount, 'type')));
    const offer = filled(own, 'price').find(
      (price) => attribute(price, 'type') === 'offer' && price.parent === vehicle,
    );
    const [year, make, model] = ['year', 'make', 'model'].map((name) => textOf(own, name));
    return {
      isOwned: /^(trade|sell)/.test(attribute(vehicle, 'interest')),
      description: [year, make, model].filter(Boolean).join(' ') || undefined,
      model: model ?? make,
      budget: parseAmount((total ?? offer)?.text.slice(0, 40) ?? '') || undefined,
    };
  });
}

function externalIdOf(prospect) {
  const [id] = filled(prospect, 'id');
  return id && [decodeEntities(id.attributes.source?.trim() ?? ''), id.text].filter(Boolean).join(':');
}

/** The standard also allows ISO 8601 without separators. A date that stays unreadable is simply left out. */
const instantOf = (text = '') =>
  new Date(text.slice(0, 60).replace(/^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)/, '$1-$2-$3T$4:$5:$6')).toJSON() ??
  undefined;

function readProspect(xml) {
  const elements = elementsOf(xml);
  const within = (name) => elements.filter(({ section }) => section?.name === name);
  const [prospect, customer, provider] = ['prospect', 'customer', 'provider'].map(within);
  const contact = mainContact(customer);
  const [phone, ...otherPhones] = phonesOf(contact);
  const vehicles = vehiclesOf(elements);
  const wanted = vehicles.filter(({ isOwned }) => !isOwned);
  const tradeIn = vehicles.find(({ isOwned }) => isOwned);
  // Some web forms put the customer's message under the vehicle.
  const [written = []] = [customer, within('vehicle')]
    .map((part) => filled(part, 'comments'))
    .filter(({ length }) => length > 0);
  const comments = written.map(({ text }) => text.split(/\r\n?|\n/).map((line) => line.trim()));

  const fields = {
    externalId: externalIdOf(prospect),
    name: nameOf(contact),
    phone,
    otherPhones,
    email: rankedBy(filled(contact, 'email'), (email) => isSet(email, 'preferredcontact'))[0]?.text,
    model: wanted.find(({ model }) => model)?.model,
    budget: wanted[0]?.budget,
    region: textOf(contact, 'regioncode'),
    notes: comments.flat().join('\n') || undefined,
    campaign: textOf(provider, 'service'),
    tags: tradeIn ? [TRADE_IN_TAG] : [],
    // No lead field holds these, but the intake log shows them.
    vehicle: wanted[0]?.description,
    tradeIn: tradeIn?.description,
    provider: textOf(provider, 'name'),
    requestedAt: instantOf(textOf(prospect, 'requestdate')),
  };
  if (customer.length > 0) return { fields };
  const isResend = prospect[0] && attribute(prospect[0], 'status') === 'resend';
  const lack = isResend ? 'This resends an id that never arrived, and has no customer' : 'The prospect has no customer';
  return { fields, lack };
}

function toSubmission(original) {
  const refused = (problem) => ({ format: 'adf', original, fields: {}, problem });
  if (original.length > MAX_PROSPECT_LENGTH) return refused('The prospect is longer than 500,000 characters');
  if (original.split(/[<&]/, MAX_MARKUP + 2).length > MAX_MARKUP + 1)
    return refused('The prospect has more than 10,000 tags and entities');
  try {
    return { format: 'adf', original, ...readProspect(original) };
  } catch (error) {
    if (error instanceof TooDeep) return refused(error.message);
    throw error;
  }
}

/** A submission for each prospect in the text, which may be none. */
export function readAdf(text) {
  const prospects = [];
  for (const prospect of splitProspects(text)) if (prospects.push(prospect) > MAX_LEADS) throw tooManyLeads();
  return prospects.map(toSubmission);
}

export const decodeXml = (bytes, charset) =>
  decodeText(bytes, charset ?? /encoding\s*=\s*\W{0,3}([\w-]+)/i.exec(bytes.toString('latin1', 0, 300))?.[1]);

export const withoutAdf = (format, original) => ({
  format,
  original,
  fields: {},
  problem: 'No ADF was found: a <prospect> element is missing',
});
