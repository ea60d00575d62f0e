// A spreadsheet would run these as formulas, or drop their leading zeros or last digits.
const MISREAD = /^'*(?:[=+\-@\t\r]|0\d+$|\d{11,}$)/;

/** CSV has no types, so a leading apostrophe marks text that must stay text. */
export const guardText = (text) => (MISREAD.test(text) ? `'${text}` : text);

/** Undoes `guardText`, and the `="0123"` that other programs write for the same purpose. */
export function unguardText(text) {
  if (text[0] === "'" && MISREAD.test(text.slice(1))) return text.slice(1);
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1) : text;
}
