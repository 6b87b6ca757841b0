import { expect, test } from 'vitest';
import { classify, endedWeeks, summaryOf, variationOf, weekOf, type ProductSales } from './index.ts';

const FOUR_WEEKS = { first: 0, last: 3 };

function sold(name: string, revenue: number, weekly: number[] = [], firstWeek = 0): ProductSales {
  const qtyByWeek = new Map(weekly.map((qty, week) => [week, qty] as const).filter(([, qty]) => qty !== 0));
  return { productId: name, article: '', name, unit: 'piece', qty: 1, revenue, cost: null, firstWeek, qtyByWeek };
}

const classesOf = (...revenues: number[]) =>
  classify(
    revenues.map((revenue, index) => sold(`P${index}`, revenue)),
    FOUR_WEEKS,
  )
    .map(({ abc }) => abc)
    .join('');

test('a running share exactly on a limit is inside it, and one minor unit more is outside', () => {
  expect(classesOf(80, 15, 5)).toBe('ABC');
  expect(classesOf(8e14 + 1, 1.5e14, 5e13 - 1)).toBe('BCC');
  expect(classesOf(100)).toBe('C');
  expect(classesOf(5, -5)).toBe('CC');
});

test('equal revenues are ordered by name', () => {
  const figures = classify([sold('Tea', 30), sold('Salt', 70), sold('Rice', 30)], FOUR_WEEKS);
  expect(figures.map(({ name, abc }) => `${name} ${abc}`)).toEqual(['Salt A', 'Rice A', 'Tea C']);
});

test.each([
  [[90, 110, 90, 110], 'X'],
  [[89, 111, 90, 110], 'Y'],
  [[3, 5, 3, 5], 'Y'],
  [[74, 126, 75, 125], 'Z'],
  [[2, -2, 0, 0], null],
])('weekly quantities %j are class %s', (quantities, xyz) => {
  expect(variationOf(quantities).xyz).toBe(xyz);
});

test('weeks without sales count as zero from the first sale on, and four are needed', () => {
  const span = { first: 0, last: 4 };
  const [steady, paused, fresh] = classify(
    [
      sold('Steady', 3, [0, 5, 5, 5, 5], 1),
      sold('Paused', 2, [0, 5, 5, 5, 5], -9),
      sold('Fresh', 1, [0, 0, 5, 5, 5], 2),
    ],
    span,
  );
  expect(steady).toMatchObject({ weeks: 4, variation: 0, xyz: 'X' });
  expect(paused).toMatchObject({ weeks: 5, variation: 50, xyz: 'Z' });
  expect(fresh).toMatchObject({ weeks: 3, variation: null, xyz: null });
  expect(summaryOf([fresh!]).enoughHistory).toBe(false);
  expect(summaryOf([fresh!, steady!]).enoughHistory).toBe(true);
});

test('only whole Monday-to-Sunday weeks that have ended count', () => {
  const monday = weekOf('2027-03-01');
  expect([weekOf('2027-02-28'), weekOf('2027-03-07')]).toEqual([monday - 1, monday]);
  const march = { from: '2027-03-01', to: '2027-03-28' };
  expect(endedWeeks(march, '2027-03-29')).toEqual({ first: monday, last: monday + 3 });
  expect(endedWeeks(march, '2027-03-28').last).toBe(monday + 2);
  expect(endedWeeks({ from: '2027-03-02', to: '2027-03-27' }, '2030-01-01')).toEqual({
    first: monday + 1,
    last: monday + 2,
  });
});
