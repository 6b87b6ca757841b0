import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Refusal } from '../contract/index.ts';
import {
  formatKilograms,
  formatMoney,
  fromMinor,
  languages,
  lineTotal,
  MAX_MONEY,
  money,
  positiveMoney,
  readAmount,
  readQuantity,
  roundToStep,
  subtract,
  sum,
  toMinor,
  toMoney,
} from './index.ts';

const seeded = { seed: 20270106, numRuns: 500 };
const minorUnits = fc.integer({ min: 0, max: toMinor(MAX_MONEY) });
const refusedAs = (code: string) => expect.objectContaining({ code });

describe('arithmetic', () => {
  test.each([
    ['0.01', 500, '0.01'],
    ['0.01', 499, '0.00'],
    ['84000.00', 350, '29400.00'],
    ['10.05', 100, '1.01'],
  ])('%s a kilogram for %i g is %s', (price, grams, total) => {
    expect(lineTotal(price, grams, 'kg')).toBe(total);
  });

  test('zero has one spelling', () => {
    expect([toMoney('-0.004'), subtract('5.00', '5.00'), fromMinor(-0)]).toEqual(['0.00', '0.00', '0.00']);
  });

  test('half a step rounds up', () => {
    expect(['17249.99', '17250.00'].map((cash) => roundToStep(cash, '500.00'))).toEqual(['17000.00', '17500.00']);
  });

  test('sums and line totals agree with whole-number arithmetic', () => {
    const signed = fc.array(fc.integer({ min: -1e13, max: 1e13 }), { maxLength: 30 });
    fc.assert(
      fc.property(signed, minorUnits, fc.integer({ min: 1, max: 1e7 }), (amounts, price, grams) => {
        expect(toMinor(sum(amounts.map(fromMinor)))).toBe(amounts.reduce((all, one) => all + one, 0));
        const total = lineTotal(fromMinor(price), grams, 'kg');
        expect(BigInt(total.replace('.', ''))).toBe((BigInt(price) * BigInt(grams) + 500n) / 1000n);
      }),
      seeded,
    );
  });
});

describe('typed amounts', () => {
  test.each([
    ['1 250 000', '1250000.00'],
    ['1\u00a0250\u00a0000', '1250000.00'],
    ['1\u202f250\u202f000,5', '1250000.50'],
    ['12,5', '12.50'],
    ['1,250.50', '1250.50'],
    ['1.250.000', '1250000.00'],
    ['1,250,000', '1250000.00'],
    [',5', '0.50'],
    ['7.', '7.00'],
    ['0,500', '0.50'],
    [' 45 000 soʻm ', '45000.00'],
    ['4 850р.', '4850.00'],
  ])('"%s" is %s', (typed, amount) => expect(readAmount(typed)).toBe(amount));

  test.each([
    ['1,250', 'amount_unclear'],
    ['1.250', 'amount_unclear'],
    ['1250.505', 'amount_too_precise'],
    ['100000000000', 'amount_too_large'],
    ['', 'amount_unreadable'],
    ['-5', 'amount_unreadable'],
    ['1e5', 'amount_unreadable'],
    ['12 50', 'amount_unreadable'],
    ['1,2,3', 'amount_unreadable'],
    ['0'.repeat(100_000), 'amount_unreadable'],
  ])('refusal %# is $1', (typed, code) => expect(() => readAmount(typed)).toThrow(refusedAs(code)));

  test('whatever the app prints reads back as the same amount', () => {
    fc.assert(
      fc.property(minorUnits, fc.constantFrom(...languages), (minor, language) => {
        expect(readAmount(formatMoney(fromMinor(minor), language))).toBe(fromMinor(minor));
      }),
      seeded,
    );
  });

  test('any text is refused, or gives an amount that the API takes and that invents no digit', () => {
    const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0011259.,, \u00a0-e$'), maxLength: 12 }), (typed) => {
        let amount: string;
        try {
          amount = readAmount(typed);
        } catch (error) {
          return error instanceof Refusal;
        }
        return money.parse(amount) === amount && significant(amount) === significant(typed);
      }),
      { ...seeded, numRuns: 5000 },
    );
  });
});

test('quantities are whole pieces or grams', () => {
  expect([readQuantity('1 200', 'piece'), readQuantity('0,35', 'kg'), readQuantity('2', 'kg')]).toEqual([
    1200, 350, 2000,
  ]);
  expect(formatKilograms(350, 'en')).toBe('0.350');
  expect(() => readQuantity('1.5', 'piece')).toThrow(refusedAs('quantity_unreadable'));
  expect(() => readQuantity('0.3505', 'kg')).toThrow(refusedAs('quantity_unreadable'));
});

test('the API takes only plain positive decimals in a string', () => {
  expect(positiveMoney.parse('150.5')).toBe('150.50');
  for (const bad of ['0', '0.00', '-1', '1.234', '1e3', '1,5', '100000000000', '5\n', 150, null])
    expect(positiveMoney.safeParse(bad).success, String(bad)).toBe(false);
});
