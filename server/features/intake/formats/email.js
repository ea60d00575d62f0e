import iconv from 'iconv-lite';
import PostalMime from 'postal-mime';
import { MAX_LEADS, tooManyLeads } from '../limits.js';
import { decodeXml, readAdf, withoutAdf } from './adf.js';
import { decodeEntities } from './prospect-tree.js';

const MAX_FORWARDS = 3;

/** A forwarded message has `>` before each line. */
const unquoted = (text) => (/^>[> ]*<(adf|prospect)/im.test(text) ? text.replace(/^(> ?)+/gm, '') : text);

/** What a reader of an HTML message sees, which is the XML where a mail program has escaped it. */
const shownText = (html) => decodeEntities(html.replace(/<(br|\/p|\/div)\b[^<>]*>/gi, '\n').replace(/<[^<>]*>/g, ''));

/** The parser uses TextDecoder, which on Node 20 leaves Windows-1252's curly quotes and € as control characters. */
const mended = (text) => text?.replace(/[\x80-\x9f]+/g, (run) => iconv.decode(Buffer.from(run, 'latin1'), 'cp1252'));

/** The parser gives up on a message that is nested too deep or has huge headers. Such a message holds no lead. */
async function parse(bytes) {
  const message = await PostalMime.parse(bytes).catch((error) => ({ attachments: [], text: error.message }));
  return { ...message, text: mended(message.text), html: mended(message.html) };
}

async function prospectsIn({ attachments, text = '', html = '' }, forwards) {
  const attached = [];
  for (const { mimeType, content } of attachments) {
    if (mimeType !== 'message/rfc822') attached.push(readAdf(decodeXml(Buffer.from(content))));
    else if (forwards < MAX_FORWARDS) attached.push(await prospectsIn(await parse(content), forwards + 1));
  }
  // Senders often put the same document in the body and in an attachment, so only the first that has any counts.
  const readings = [
    () => attached.flat(),
    () => readAdf(unquoted(text)),
    () => readAdf(html),
    () => readAdf(shownText(html)),
  ];
  return readings.reduce((found, read) => (found.length > 0 ? found : read()), []);
}

/** The submissions in a raw message. One that holds no ADF gives a single refused submission, for the log. */
export async function readEmail(bytes) {
  const message = await parse(bytes);
  const prospects = await prospectsIn(message, 0);
  if (prospects.length > MAX_LEADS) throw tooManyLeads();

  const envelope = `From: ${message.from?.address ?? ''}\nSubject: ${message.subject?.slice(0, 300) ?? ''}\n\n`;
  if (prospects.length === 0) return [withoutAdf('email', envelope + (message.text ?? shownText(message.html ?? '')))];
  return prospects.map((prospect) => ({ ...prospect, format: 'email', original: envelope + prospect.original }));
}
