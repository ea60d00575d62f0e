import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { financePlan, insurancePremium } from './loan.js';
import { amountDue } from './order.js';
import { needsApproval, quoteTotal } from './quote.js';
import { checkDigitOf, decodeVin } from './vin.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 500 });
const minorUnits = fc.integer({ min: 0, max: 2_000_000_000 });
const currencies = fc.constantFrom(['USD', 100], ['JPY', 1], ['KWD', 1000]);
const months = fc.integer({ min: 12, max: 60 });
const percent = (least, most) => fc.integer({ min: least * 100, max: most * 100 }).map((points) => points / 100);

test('a quote total is exact to the minor unit, and never below 0', () => {
  holds(currencies, fc.array(minorUnits, { minLength: 3, maxLength: 53 }), ([currency, units], amounts) => {
    const [basePrice, fees, discount, ...prices] = amounts.map((amount) => amount / units);
    const total = quoteTotal({ basePrice, fees, discount, accessories: prices.map((price) => ({ price })) }, currency);
    const expected = amounts.reduce((sum, amount) => sum + amount) - 2 * amounts[2];
    assert.equal(total, Math.max(0, expected) / units);
  });
});

test('a discount needs approval only above the threshold', () => {
  assert.equal(needsApproval(5000, 5000, 'USD'), false);
  assert.equal(needsApproval(0.1 + 0.2, 0.3, 'USD'), false);
  assert.equal(needsApproval(5000.01, 5000, 'USD'), true);
});

test('the monthly payment is the formula to the nearest cent', () => {
  holds(minorUnits, percent(0, 100), percent(0.01, 100), months, (cents, downPaymentPercent, annualPercent, n) => {
    const plan = financePlan({ price: cents / 100, downPaymentPercent, annualPercent, months: n }, 'USD');
    const r = annualPercent / 100 / 12;
    const formula = (plan.principal * r) / -Math.expm1(-n * Math.log1p(r));
    assert.ok(Math.abs(plan.monthlyPayment - formula) <= 0.005 + 1e-7);
    assert.equal(Math.round(plan.downPayment * 100) + Math.round(plan.principal * 100), cents);
  });
});

test('at a rate of 0 the payment is the principal over the term', () => {
  holds(minorUnits, months, (cents, n) => {
    const plan = financePlan({ price: cents / 100, downPaymentPercent: 0, annualPercent: 0, months: n }, 'USD');
    assert.equal(plan.monthlyPayment, Math.round(cents / n) / 100);
  });
});

test('20,000 over 60 months at 5% is 377.42 a month', () => {
  const plan = financePlan({ price: 25_000, downPaymentPercent: 20, annualPercent: 5, months: 60 }, 'USD');
  assert.deepEqual(plan, { downPayment: 5000, principal: 20_000, monthlyPayment: 377.42, interest: 2645.2 });
});

test('a premium of exactly half a cent rounds up', () => {
  assert.equal(insurancePremium(100.5, 1, 'USD'), 1.01);
  assert.equal(insurancePremium(30_000, 3.125, 'USD'), 937.5);
});

test('a coupon lowers the amount due, but not below 0', () => {
  assert.equal(amountDue({ total: 0.3, couponAmount: 0.1 }, 'USD'), 0.2);
  assert.equal(amountDue({ total: 100, couponAmount: 500 }, 'USD'), 0);
});

test('a VIN gives its make, model and year, and whether its check digit is right', () => {
  const accord = { make: 'Honda', model: 'Accord', year: 2003, isCheckDigitRight: true };
  assert.deepEqual(decodeVin('1HGCM82633A004352', [], 2027), accord);
  assert.deepEqual(decodeVin('1HGCM82633A004353', [], 2027), { ...accord, isCheckDigitRight: false });
  assert.equal(checkDigitOf('1M8GDM9AXKP042788'), 'X');
});

test('a year code means the latest year that is on sale', () => {
  const yearOf = (code) => decodeVin(`WVWZZZ1KZ${code}W000001`, [], 2027).year;
  assert.deepEqual([...'AVWX9Z'].map(yearOf), [2010, 2027, 2028, 1999, 2009, null]);
});

test("an admin's prefix wins over a bundled one, and an unknown VIN gives no guess", () => {
  const own = [{ prefix: 'WVW', make: 'Forecourt', model: 'Aster' }];
  assert.equal(decodeVin('WVWZZZ1KZVW000001', own, 2027).model, 'Aster');
  assert.equal(decodeVin('9ZZZZZ1KZVW000001', own, 2027).make, null);
});
