import { DomUtils, parseDocument, Parser } from 'htmlparser2';

const MAX_DEPTH = 200;
const SECTIONS = new Set(['prospect', 'vehicle', 'customer', 'vendor', 'provider']);
// ADF 1.0's other elements, and two that senders add. Any other tag, such as HTML in a comment, only wraps text.
const ELEMENTS = new Set(
  `id requestdate year make model vin stock trim doors bodystyle transmission odometer condition colorcombination
  interiorcolor exteriorcolor preference imagetag price pricecomments option optionname manufacturercode weighting
  finance method amount balance comments contact name email phone address street apartment city regioncode postalcode
  country timeframe description earliestdate latestdate vendorname service url firstname lastname`.split(/\s+/),
);
const LINE_BREAKS = new Set(['br', 'p', 'div', 'li', 'tr']);

const COMMENT_OR_CDATA = /<!--[^]*?(?:-->|$)|<!\[CDATA\[([^]*?)(?:\]\]>|$)/;
const PROSPECT_EDGE = new RegExp(`${COMMENT_OR_CDATA.source}|<(/?)(?:\\w{1,20}:)?prospect(?=[\\s/>])`, 'gi');
const MARKUP = new RegExp(`${COMMENT_OR_CDATA.source}|(</?[a-z_][\\w:.-]{0,60}(?:\\s[^<>]*)?/?>)|<`, 'gi');

/** The text of each prospect, so that one broken prospect spoils no other. Whatever lies around them is dropped. */
export function* splitProspects(text) {
  let start = null;
  for (const { 2: slash, index, 0: edge } of text.matchAll(PROSPECT_EDGE)) {
    if (slash === undefined) continue;
    if (start !== null) yield text.slice(start, slash ? index + edge.length + 1 : index);
    start = slash ? null : index;
  }
  if (start !== null) yield text.slice(start);
}

function mendQuotes(tag) {
  const straight = tag.replace(/[“”„″]/g, '"').replace(/=[‘’]([^‘’]*)[‘’]/g, '="$1"');
  const isBalanced = !/=\s*["']/.test(straight.replace(/=\s*("[^"]*"|'[^']*')/g, ''));
  return isBalanced ? straight : straight.replace(/["']/g, '');
}

/** Mends what would make the parser swallow the rest: a stray `<`, and curly or unclosed quotes. */
const mend = (xml) =>
  xml.replace(MARKUP, (markup, cdata, tag) => {
    if (tag) return mendQuotes(tag);
    return markup === '<' ? '&lt;' : (cdata ?? '').replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  });

const XML_ENTITIES = { '&lt;': '<', '&gt;': '>', '&amp;': '&', '&quot;': '"' };

/** Decodes XML's and HTML's own entities. Those that a document declares are never expanded. */
export const decodeEntities = (text) =>
  text.replace(/&#?\w{1,32};/g, (entity) => XML_ENTITIES[entity] ?? DomUtils.textContent(parseDocument(entity)));

export class TooDeep extends Error {}

/**
 * One prospect's elements in document order, each `{ name, attributes, text, parent, section, contact }`.
 * `section` is the nearest vehicle, customer, vendor or provider around it, which survives wrong closing tags.
 */
export function elementsOf(xml) {
  const elements = [];
  const open = [];
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        if (open.length >= MAX_DEPTH) throw new TooDeep(`The prospect is nested more than ${MAX_DEPTH} deep`);
        const name = tag.slice(tag.indexOf(':') + 1);
        const parent = open.at(-1);
        if (!SECTIONS.has(name) && !ELEMENTS.has(name)) {
          if (parent && LINE_BREAKS.has(name)) parent.text += '\n';
          return void open.push(parent);
        }
        const element = { name, attributes, text: '', parent, section: parent?.section, contact: parent?.contact };
        if (SECTIONS.has(name)) Object.assign(element, { section: element, contact: undefined });
        if (name === 'contact') element.contact = element;
        elements.push(element);
        open.push(element);
      },
      ontext(text) {
        if (open.at(-1)) open.at(-1).text += text;
      },
      onclosetag: () => void open.pop(),
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true, decodeEntities: false },
  );
  parser.end(mend(xml).replace(/<br\s*>/gi, '<br/>'));
  for (const element of elements) element.text = decodeEntities(element.text).trim();
  return elements;
}
