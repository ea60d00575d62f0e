const GROUPED = /^[1-9]\d{0,2}(?:([.,])\d{2,3}(?:\1\d{2,3})*)?$/;
const SCIENTIFIC = /^\d([.,]\d+)?e[+-]\d\d?$/i;

/**
 * Reads a number as people write it: `35000`, `$35,000`, `35.000,50`, `35 000`. Gives NaN for anything else.
 * One separator before three digits marks thousands, unless the value can have three `decimals`.
 */
export function parseAmount(written, decimals = 2) {
  const text = written.normalize('NFKC').replace(/[\s'’]/g, '');
  if (SCIENTIFIC.test(text)) return Number(text.replace(',', '.'));
  const match = /^(?:\p{Sc}|[A-Z]{1,3}\p{Sc}?)?(-?)\p{Sc}?([\d.,]*\d)[.,]?(?:\p{Sc}|[A-Z]{3})?$/u.exec(text);
  if (!match) return NaN;
  const [, sign, digits] = match;

  const [, whole, mark, fraction] = /^(.*)([.,])(\d+)$/.exec(digits) ?? [];
  if (!mark) return Number(sign + digits);
  const marksThousands =
    whole.includes(mark) || (fraction.length === 3 && decimals < 3 && /^[1-9]\d{0,2}$/.test(whole));
  const integer = marksThousands ? digits : whole;
  if (/[.,]/.test(integer) && !(GROUPED.test(integer) && /\d{3}$/.test(integer))) return NaN;
  return Number(`${sign}${integer.replace(/[.,]/g, '') || 0}.${marksThousands ? 0 : fraction}`);
}
