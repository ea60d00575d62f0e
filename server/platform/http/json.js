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
function decode(bytes, contentType) {
  // Some clients claim Latin-1 whatever they send.
  if (isUtf8(bytes)) return bytes.toString();
  const charset = /charset="?([\w-]+)/i.exec(contentType)?.[1] ?? 'UTF-8';
  try {
    return new TextDecoder(charset, { fatal: true }).decode(bytes);
  } catch {
    throw invalid({ body: `The text is not ${charset}. Send UTF-8, or name its charset in Content-Type` });
  }
}

/** Parses JSON bodies, and keeps their text as `request.rawBody`. */
export function acceptJson(app) {
  const parseJson = promisify(app.getDefaultJsonParser('error', 'error'));
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (request, bytes) => {
    const text = decode(bytes, request.headers['content-type']);
    if (isTooDense(text)) throw new Refusal(413, 'too_large', 'The JSON holds too many objects and lists');
    request.rawBody = text;
    // An action such as sign-out has no body, yet many clients still label it JSON.
    return parseJson(request, text || '{}');
  });
}
