import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR } from './calendar.js';
import { packageStatus, packageWarnings } from './packages.js';
import { nextCallingTime } from './robot.js';

test('the next calling time is within the hours, never earlier, and the same instant if they are open', () => {
  const instants = fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true });
  const zones = fc.constantFrom(
    'UTC',
    'America/Chicago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  );
  const property = fc.property(instants, zones, (instant, timeZone) => {
    const timeOf = (at) => at.toLocaleTimeString('en-GB', { timeZone });
    const isOpen = (at) => timeOf(at) >= '09:00' && timeOf(at) < '20:00';
    const next = nextCallingTime(instant, { from: '09:00', to: '20:00' }, timeZone);
    if (isOpen(instant)) return assert.deepEqual(next, instant);
    assert.equal(timeOf(next), '09:00:00');
    assert.ok(next > instant && next - instant <= 14 * HOUR);
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

test('a package is in service on its first and last days, and warns only while it is', () => {
  const bought = {
    kind: 'robot',
    active: true,
    validFrom: '2027-03-01',
    validTo: '2027-03-31',
    minutes: 10,
    minutesUsed: 8,
    sms: 0,
    smsUsed: 0,
  };
  const days = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'];
  assert.deepEqual(
    days.map((day) => packageStatus(bought, day)),
    ['upcoming', 'active', 'active', 'expired'],
  );
  assert.deepEqual(
    days.map((day) => packageWarnings(bought, day)),
    [[], ['minutes_low'], ['minutes_low', 'expiring'], []],
  );
  assert.equal(packageStatus({ ...bought, minutesUsed: 10 }, days[1]), 'used_up');
});
