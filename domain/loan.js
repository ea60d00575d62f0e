import { toMajor, toMinor } from './money.js';

export const TERM_MONTHS = { min: 12, max: 60 };

// Percentages count to four decimals. With whole numbers throughout, a result never lands on the wrong side of half a cent.
const WHOLE = 1_000_000n;
const shareOf = (percent) => BigInt(Math.round(percent * 10_000));
const rounded = (numerator, denominator) => Number((2n * numerator + denominator) / (2n * denominator));

const percentOf = (minorUnits, percent) => rounded(BigInt(minorUnits) * shareOf(percent), WHOLE);

/** P·r / (1 − (1 + r)^−n) with r the annual rate over 12, or P / n at a rate of 0. */
function paymentOn(principal, annualPercent, months) {
  const [p, n, rate, scale] = [BigInt(principal), BigInt(months), shareOf(annualPercent), 12n * WHOLE];
  if (rate === 0n) return rounded(p, n);
  const growth = (scale + rate) ** n;
  return rounded(p * rate * growth, scale * (growth - scale ** n));
}

export function financePlan({ price, downPaymentPercent, annualPercent, months }, currency) {
  const downPayment = percentOf(toMinor(price, currency), downPaymentPercent);
  const principal = toMinor(price, currency) - downPayment;
  const payment = paymentOn(principal, annualPercent, months);
  // What rounding the payment gains or loses is no interest.
  const interest = annualPercent === 0 ? 0 : Math.max(0, payment * months - principal);
  return {
    downPayment: toMajor(downPayment, currency),
    principal: toMajor(principal, currency),
    monthlyPayment: toMajor(payment, currency),
    interest: toMajor(interest, currency),
  };
}

export const insurancePremium = (price, percent, currency) =>
  toMajor(percentOf(toMinor(price, currency), percent), currency);
