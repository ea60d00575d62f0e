import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 256 * 1024;
// A list of names is too little prose to tell one Latin code page from another, and a weak guess garbles accents.
const SURE_ENOUGH = 50;

function encodingOf(bytes, declared) {
  const start = bytes.subarray(0, 64);
  const isMarkedUtf16 = start[0] + start[1] === 0xff + 0xfe;
  if (isMarkedUtf16 || start.filter((byte) => byte === 0).length > start.length / 4) return 'utf16';
  if (isUtf8(bytes)) return 'utf8';
  if (declared && !/^(utf|us-ascii|iso-8859-1$)/i.test(declared) && iconv.encodingExists(declared)) return declared;
  const [guess] = chardet.analyse(bytes.subarray(0, SAMPLE_BYTES));
  const isSure = guess?.confidence >= SURE_ENOUGH && !/^ISO-8859-1$|^ASCII/.test(guess.name);
  return isSure && iconv.encodingExists(guess.name) ? guess.name : 'windows-1252';
}

/** Text from bytes in whatever encoding they were saved. `declared` is the sender's claim, which is often wrong. */
export const decodeText = (bytes, declared) => iconv.decode(bytes, encodingOf(bytes, declared));
