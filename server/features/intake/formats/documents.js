// The parsers and code pages take several megabytes, so a process loads them with its first document.

/** The submissions in a raw email. */
export const readMessage = async (bytes) => (await import('./email.js')).readEmail(bytes);

/** The submissions in a posted email or ADF document. One that holds no ADF gives a single refused submission. */
export async function readDocument(bytes, contentType) {
  if (/^message/i.test(contentType)) return readMessage(bytes);
  const { decodeXml, readAdf, withoutAdf } = await import('./adf.js');
  const text = decodeXml(bytes, /charset="?([\w-]+)/i.exec(contentType)?.[1]);
  const prospects = readAdf(text);
  return prospects.length > 0 ? prospects : [withoutAdf('adf', text)];
}
