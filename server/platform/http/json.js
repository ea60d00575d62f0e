import { isUtf8 } from 'node:buffer';
import { promisify } from 'node:util';
import { invalid, Refusal } from '../errors.js';

const MOST_CONTAINERS = 200_000;

/** Ten megabytes of `{},` parse into hundreds of megabytes, so brackets are counted first. */
function isTooDense(text) {
  const opening = /[[{]/g;
  let count = 0;
  while (count <= MOST_CONTAINERS && opening.test(text)) count += 1;
  return count > MOST_CONTAINERS;
}

/** Reading other bytes as UTF-8 would quietly store a name without its accented letters. */
async function decode(bytes, contentType) {
  // Some clients claim Latin-1 whatever they send.
  if (isUtf8(bytes)) return bytes.toString();
  const charset = /charset="?(?!utf-?8)([\w-]+)/i.exec(contentType)?.[1];
  if (!charset) throw invalid({ body: 'The text is not UTF-8. Send UTF-8, or name its charset in Content-Type' });
  return (await import('../spreadsheets/decode-text.js')).decodeText(bytes, charset);
}

/** Parses JSON bodies, and keeps their text as `request.rawBody`. */
export function acceptJson(app) {
  const parseJson = promisify(app.getDefaultJsonParser('error', 'error'));
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (request, bytes) => {
    const text = await decode(bytes, request.headers['content-type']);
    if (isTooDense(text)) throw new Refusal(413, 'too_large', 'The JSON holds too many objects and lists');
    request.rawBody = text;
    // An action such as sign-out has no body, yet many clients still label it JSON.
    return parseJson(request, text || '{}');
  });
}
