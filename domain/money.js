const unitsByCurrency = new Map();

/** Minor units in one major unit: 100 for USD, 1 for JPY, 1000 for KWD. */
function unitsIn(currency) {
  if (!unitsByCurrency.has(currency)) {
    const { maximumFractionDigits } = new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions();
    unitsByCurrency.set(currency, 10 ** maximumFractionDigits);
  }
  return unitsByCurrency.get(currency);
}

export const toMinor = (amount, currency) => Math.round(amount * unitsIn(currency));
export const toMajor = (minorUnits, currency) => minorUnits / unitsIn(currency);

/** Whole amounts lose their `.00`. */
export function formatMoney(amount, currency, locale = 'en') {
  const digits = Number.isInteger(amount) ? { minimumFractionDigits: 0 } : {};
  return new Intl.NumberFormat(locale, { style: 'currency', currency, ...digits }).format(amount);
}

/** The amount to the nearest minor unit. */
export const roundMoney = (amount, currency) => toMajor(toMinor(amount, currency), currency);
