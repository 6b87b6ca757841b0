import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayIn, instantAt, isTimezone, startOfDay, timeIn } from './index.ts';

test("a moment is shown on the branch's clock", () => {
  expect(dayIn('2027-03-09T20:15:00Z', 'Asia/Tashkent')).toBe('2027-03-10');
  expect(timeIn('2027-03-09T20:15:00Z', 'Asia/Tashkent')).toBe('01:15');
  expect(timeIn('2027-03-09T19:00:00Z', 'Asia/Tashkent')).toBe('00:00');
});

test('a time on the day of a clock change is found', () => {
  expect(instantAt('2027-03-28', '01:30', 'Europe/Berlin')).toBe('2027-03-28T00:30:00.000Z');
  expect(instantAt('2027-03-28', '03:30', 'Europe/Berlin')).toBe('2027-03-28T01:30:00.000Z');
});

test('a day starts at its first moment, also where the clocks change at midnight', () => {
  const zones = fc.constantFrom('Asia/Tashkent', 'Europe/Berlin', 'America/Santiago', 'Africa/Cairo', 'America/Havana');
  const changeDays = ['2024-09-08', '2024-04-07', '2024-04-26', '2024-11-01', '2024-03-10', '2024-11-03'];
  const days = fc.oneof(
    fc.constantFrom(...changeDays),
    fc.nat(730).map((offset) => addDays('2024-01-01', offset)),
  );
  fc.assert(
    fc.property(zones, days, (zone, day) => {
      const start = Date.parse(startOfDay(day, zone));
      expect([dayIn(start - 1000, zone), dayIn(start, zone)]).toEqual([addDays(day, -1), day]);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('only real timezones are accepted', () => {
  expect(['Asia/Samarkand', 'Tashkent', ''].map(isTimezone)).toEqual([true, false, false]);
});
