import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { add, fromMinor, smaller, subtract, sum, toMinor } from '../money/index.ts';
import { isLive } from '../shifts/index.ts';
import {
  cashDue,
  cashRefundOf,
  isPriceAllowed,
  likelyTenders,
  newReturn,
  newSale,
  partOf,
  returnedSoFar,
  roundingFor,
  type Sale,
  type SaleReturn,
} from './index.ts';

const base = { id: 'id', shiftId: 's', userId: 'u', createdAt: '2027-01-06T08:00:00.000Z', marks: [], voided: null };
const debt = { id: 'debt', debtorName: 'Aziz', dueDate: '2027-02-01' };
const refusedAs = (code: string) => expect.objectContaining({ code });
const line = (price: string, qty = 1, productId = 'tea') => ({ productId, qty, price });

/** A product whose id starts with "kg" is weighed; each costs 17 230 in the catalog. */
function sell(input: any, roundingStep: string | null = null): Sale {
  const productOf = (id: string) =>
    ({ name: id, unit: id.startsWith('kg') ? 'kg' : 'piece', price: '17230.00' }) as const;
  return newSale(base, { ...base, ...input }, { branch: { id: 'b', roundingStep }, productOf, number: '1-1' });
}

const takeBack = (sale: Sale, lines: any[], returns: SaleReturn[] = [], owed = '0.00') =>
  newReturn(base, { lines }, { sale, returns, owed });

describe('a sale', () => {
  test('rounds its cash part to the step, outside the total', () => {
    const due = cashDue('17230.00', '500.00');
    expect([due, subtract('20000.00', due)]).toEqual(['17000.00', '3000.00']);
    expect(likelyTenders(due)).toEqual(['18000.00', '20000.00', '50000.00', '100000.00']);
    const rounding = roundingFor('17230.00', '500.00');
    expect(sell({ lines: [line('17230.00')], method: 'cash', rounding }, '500.00')).toMatchObject({
      total: '17230.00',
      rounding: '-230.00',
      marks: [],
    });
  });

  test('is not rounded on the terminal', () => {
    const byTerminal = { lines: [line('17230.00')], method: 'terminal' };
    expect(sell(byTerminal, '500.00')).toMatchObject({ total: '17230.00', rounding: '0.00' });
    expect(() => sell({ ...byTerminal, rounding: '-230.00' }, '500.00')).toThrow(refusedAs('rounding_invalid'));
  });

  test('rounds each line before adding them', () => {
    expect(sell({ lines: [line('0.01', 500, 'kg1'), line('0.01', 500, 'kg2')], method: 'cash' }).total).toBe('0.02');
  });

  test('may be discounted down to the ceiling and never marked up', () => {
    const allowed = ['100.01', '100.00', '90.00', '89.99'].map((price) => isPriceAllowed(price, '100.00', 10));
    expect(allowed).toEqual([false, true, true, false]);
  });
});

describe('a return', () => {
  test('lowers the debt first, then goes back in cash, then by card', () => {
    const payments = ['card', 'cash', 'debt'].map((method) => ({ method, amount: '100.00' }));
    const sale = sell({ lines: [line('50.00', 6)], payments, debt });
    expect(takeBack(sale, [line('', 5)], [], '100.00').refunds).toEqual({
      debt: '100.00',
      cash: '100.00',
      card: '50.00',
      terminal: '0.00',
    });
  });

  test('must name the line when a product was sold at two prices', () => {
    const sale = sell({ lines: [line('100.00'), line('80.00')], method: 'cash' });
    expect(() => takeBack(sale, [line('')])).toThrow(refusedAs('return_line_unclear'));
    expect(takeBack(sale, [{ ...line(''), line: 1 }]).total).toBe('80.00');
    expect(takeBack(sale, [line('', 2)]).total).toBe('180.00');
  });

  test('cannot pass what was sold by naming a product twice', () => {
    const sale = sell({ lines: [line('100.00', 3)], method: 'cash' });
    expect(() => takeBack(sale, [line('', 2), line('', 2)])).toThrow(refusedAs('return_exceeds'));
  });

  const sales = fc
    .record({
      lines: fc.array(
        fc.tuple(fc.integer({ min: 1000, max: 9_000_000 }), fc.integer({ min: 1, max: 999 }), fc.boolean()),
        {
          minLength: 1,
          maxLength: 4,
        },
      ),
      cuts: fc.array(fc.constantFrom(0, 0, 0.01, 0.4, 1), { minLength: 3, maxLength: 3 }),
      methods: fc.shuffledSubarray(['cash', 'card', 'terminal', 'debt'], { minLength: 4 }),
      step: fc.constantFrom(null, '1.00', '500.00'),
    })
    .map(({ cuts, methods, step, ...drawn }) => {
      const lines = drawn.lines.map(([price, qty, isWeighed], at) =>
        line(fromMinor(price), qty, (isWeighed ? 'kg' : 'p') + at),
      );
      let left = toMinor(sell({ lines, method: 'cash' }).total);
      const payments = methods.flatMap((method, at) => {
        const part = Math.floor(left * (cuts[at] ?? 1));
        left -= part;
        return part > 0 ? { method, amount: fromMinor(part) } : [];
      });
      return sell({ lines, payments, debt, rounding: roundingFor(partOf({ payments } as Sale, 'cash'), step) }, step);
    });
  const steps = fc.array(fc.tuple(fc.constantFrom('return', 'return', 'repay', 'void'), fc.nat(), fc.nat()), {
    maxLength: 12,
  });

  test('of everything, in any steps and with any voided on the way, gives back exactly what was paid', () => {
    fc.assert(
      fc.property(sales, steps, (sale, moves) => {
        const returns: SaleReturn[] = [];
        let repaid = '0.00';
        const refunded = (pick: (one: SaleReturn) => string) => sum(returns.filter(isLive).map(pick));
        const owed = () =>
          subtract(
            partOf(sale, 'debt'),
            add(
              repaid,
              refunded((one) => one.refunds.debt),
            ),
          );
        const cashPaid = () => add(partOf(sale, 'cash'), sale.rounding, repaid);
        const left = () =>
          returnedSoFar(sale, returns)
            .map(({ sold, qty }) => ({ productId: sold.productId, qty: sold.qty - qty }))
            .filter(({ qty }) => qty > 0);

        for (const [move, which, size] of moves) {
          const target = left()[which % left().length];
          const earlier = returns[which % returns.length];
          if (move === 'repay') repaid = add(repaid, smaller(owed(), fromMinor(size % 5_000_000)));
          if (move === 'void' && earlier) earlier.voided = { reason: 'Mistake', userId: 'u', at: base.createdAt };
          if (move === 'return' && target)
            returns.push(takeBack(sale, [{ ...target, qty: 1 + (size % target.qty) }], returns, owed()));
          expect(toMinor(refunded(cashRefundOf))).toBeLessThanOrEqual(toMinor(cashPaid()));
        }
        if (left().length > 0) returns.push(takeBack(sale, left(), returns, owed()));

        expect(returns.filter((one) => toMinor(cashRefundOf(one)) < 0)).toEqual([]);
        expect({
          goods: refunded((one) => one.total),
          cash: refunded(cashRefundOf),
          card: refunded((one) => one.refunds.card),
          terminal: refunded((one) => one.refunds.terminal),
          owed: owed(),
        }).toEqual({
          goods: sale.total,
          cash: cashPaid(),
          card: partOf(sale, 'card'),
          terminal: partOf(sale, 'terminal'),
          owed: '0.00',
        });
      }),
      { seed: 20270106, numRuns: 1000 },
    );
  });
});
