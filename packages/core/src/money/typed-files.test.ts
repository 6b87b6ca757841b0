import { expect, test } from 'vitest';
import { decimalMarkIn, readAmount, readStock } from './typed.ts';

test.each([
  ['12,5', ','],
  ['1.250.000', ','],
  ['1,250.50', '.'],
  ['0.000', '.'],
  ['1,250', undefined],
  ['4 850р.', undefined],
  ['12.05.2026', undefined],
])('the decimal mark of %s is %s', (text, mark) => expect(decimalMarkIn(text)).toBe(mark));

test('a known decimal mark makes the other one a thousands mark, and never the reverse', () => {
  expect(readAmount('1,250', '.')).toBe('1250.00');
  expect(() => readAmount('1,250', ',')).toThrow(/unclear/);
});

test('stock is read into pieces or grams', () => {
  expect([readStock('1 200', 'piece'), readStock('-11.000', 'piece', '.'), readStock('1,200', 'piece', '.')]).toEqual([
    1200, -11, 1200,
  ]);
  expect([readStock('1,25', 'kg'), readStock('1.250', 'kg'), readStock('-0', 'kg')]).toEqual([1250, 1250, 0]);
  expect([readStock('(3)', 'piece'), readStock('3-', 'piece')]).toEqual([-3, -3]);
  expect(() => readStock('1,000', 'piece')).toThrow(/unclear/);
  for (const text of ['0.5', 'many', '', '9999999999'])
    expect(() => readStock(text, 'piece')).toThrow(/not a quantity/);
});
