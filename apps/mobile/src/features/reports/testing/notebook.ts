import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

// A shopkeeper's notebook in whole tiyin. It imports nothing from core, so that it can disagree with it.

export const GOODS = [
  { name: 'Tea', unit: 'piece', price: 1_234_567 },
  { name: 'Matches', unit: 'piece', price: 49_999 },
  { name: 'Cheese', unit: 'kg', price: 8_400_101 },
];
export const CATEGORIES = [
  { kind: 'income', isTransfer: false },
  { kind: 'expense', isTransfer: false },
  { kind: 'income', isTransfer: true },
  { kind: 'expense', isTransfer: true },
];
export const ROUNDING_STEP = 50_000;

export const text = (tiyin: number) =>
  `${tiyin < 0 ? '-' : ''}${Math.floor(Math.abs(tiyin) / 100)}.${String(Math.abs(tiyin) % 100).padStart(2, '0')}`;

export const anyAmount = fc.integer({ min: 1, max: 50_000_000 });
const pick = fc.nat(999);
const percent = fc.oneof(fc.constant(100), fc.integer({ min: 1, max: 100 }));
const method = fc.constantFrom('cash', 'cash', 'card', 'terminal');
const step = <Type extends string>(type: Type, fields: object, weight = 1) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

export const anyStep = fc.oneof(
  step(
    'sell',
    {
      lines: fc.uniqueArray(fc.record({ good: fc.nat(GOODS.length - 1), qty: fc.integer({ min: 1, max: 900 }) }), {
        minLength: 1,
        selector: ({ good }) => good,
      }),
      methods: fc.shuffledSubarray(['cash', 'card', 'terminal', 'debt'], { minLength: 1 }),
    },
    4,
  ),
  step('takeBack', { pick, percent }, 3),
  step('enter', { category: fc.nat(CATEGORIES.length - 1), amount: anyAmount, method }, 2),
  step('lend', { amount: anyAmount, cashLent: fc.boolean() }),
  step('collect', { pick, percent, method }, 2),
  step('annul', { pick }, 2),
);

const total = (amounts: number[]) => amounts.reduce((all, one) => all + one, 0);
const share = (whole: number, percent: number) => Math.max(1, Math.floor((whole * percent) / 100));
const costOf = (good: number, qty: number) =>
  GOODS[good].unit === 'kg' ? Math.floor((GOODS[good].price * qty + 500) / 1000) : GOODS[good].price * qty;

/** Each step returns the request that makes it, or nothing when there is nothing to do it to. */
export function openNotebook(shiftId: string, opening: number, ids: { goods: string[]; categories: string[] }) {
  /** A page is one record: `adds` is what it adds to each figure. */
  const pages: any[] = [];
  const live = (path: string, about = {}) =>
    pages.filter(
      (page) =>
        !page.voided && page.path === path && Object.entries(about).every(([key, value]) => page[key] === value),
    );
  const choose = (choices: any[], pick: number) => choices[pick % choices.length];
  const figure = (name: string) => total(pages.map((page) => (page.voided ? 0 : (page.adds[name] ?? 0))));

  const repaid = (debtId: string) => total(live('/debt-payments', { debtId }).map(({ amount }) => amount));
  const owed = ({ id, debtId, debt }) =>
    debt - repaid(debtId) - total(live('/returns', { saleId: id }).map(({ back }) => back.debt));

  function write(path: string, page: object, body: object, route = path) {
    const id = randomUUID();
    pages.push({ id, path, ...page });
    return { path: route, body: { id, shiftId, ...body } };
  }
  const terms = { debtorName: 'Aziz', dueDate: '2030-01-01' };

  const steps = {
    sell({ lines, methods }) {
      const sum = total(lines.map(({ good, qty }) => costOf(good, qty)));
      const each = Math.floor(sum / methods.length);
      const parts = { cash: 0, card: 0, terminal: 0, debt: 0 };
      for (const by of methods) parts[by] = by === methods[0] ? sum - each * (methods.length - 1) : each;
      const rounding = Math.floor((parts.cash + ROUNDING_STEP / 2) / ROUNDING_STEP) * ROUNDING_STEP - parts.cash;
      const debtId = parts.debt ? randomUUID() : undefined;
      const adds = { ...parts, salesTotal: sum, rounding, debtsIssued: parts.debt, drawer: parts.cash + rounding };
      return write(
        '/sales',
        { lines, parts, rounding, debtId, debt: parts.debt, adds },
        {
          lines: lines.map(({ good, qty }) => ({ productId: ids.goods[good], qty, price: text(GOODS[good].price) })),
          payments: methods.map((by) => ({ method: by, amount: text(parts[by]) })),
          rounding: text(rounding),
          debt: debtId && { id: debtId, ...terms },
        },
      );
    },

    takeBack({ pick, percent }) {
      const returnable = live('/sales').flatMap((sale) =>
        sale.lines
          .map(({ good, qty: sold }) => ({ sale, good, sold, before: live('/returns', { saleId: sale.id, good }) }))
          .filter(({ sold, before }) => sold > total(before.map(({ qty }) => qty))),
      );
      if (returnable.length === 0) return;
      const { sale, good, sold, before } = choose(returnable, pick);
      const qtyBefore = total(before.map(({ qty }) => qty));
      const qty = share(sold - qtyBefore, percent);
      const value = Math.max(0, costOf(good, qtyBefore + qty) - total(before.map(({ adds }) => adds.returnsTotal)));

      const earlier = (name: string) => total(live('/returns', { saleId: sale.id }).map(({ back }) => back[name]));
      const back: Record<string, number> = { debt: Math.min(value, owed(sale)) };
      for (const by of ['cash', 'card', 'terminal'])
        back[by] = Math.min(value - total(Object.values(back)), sale.parts[by] - earlier(by));
      back.repaid = value - total(Object.values(back));

      const [paid, cashSoFar] = [sale.parts.cash + sale.rounding, earlier('cash') + back.cash];
      const due = cashSoFar === sale.parts.cash ? paid : Math.min(cashSoFar, paid);
      back.handed = back.cash && Math.max(0, due - earlier('handed'));
      return write(
        '/returns',
        { saleId: sale.id, good, qty, back, adds: { returnsTotal: value, drawer: -back.handed - back.repaid } },
        { saleId: sale.id, lines: [{ productId: ids.goods[good], qty }] },
      );
    },

    enter({ category, amount, method }) {
      const { kind, isTransfer } = CATEGORIES[category];
      const drawer = method !== 'cash' ? 0 : kind === 'income' ? amount : -amount;
      const adds = { drawer, [`${kind}Total`]: isTransfer ? 0 : amount };
      return write(
        '/cash-operations',
        { adds },
        { categoryId: ids.categories[category], amount: text(amount), method },
      );
    },

    lend({ amount, cashLent }) {
      const id = randomUUID();
      const adds = { debtsIssued: amount, drawer: cashLent ? -amount : 0 };
      return write('/debts', { id, debtId: id, debt: amount, adds }, { id, amount: text(amount), cashLent, ...terms });
    },

    collect({ pick, percent, method }) {
      const debt = choose([...live('/sales'), ...live('/debts')].filter(owed), pick);
      if (!debt) return;
      const amount = share(owed(debt), percent);
      const page = {
        debtId: debt.debtId,
        amount,
        adds: { debtPayments: amount, drawer: method === 'cash' ? amount : 0 },
      };
      return write('/debt-payments', page, { amount: text(amount), method }, `/debts/${debt.debtId}/payments`);
    },

    annul({ pick }) {
      function isRestedOn({ id, path, debtId, amount }) {
        if (path !== '/debt-payments')
          return live('/returns', { saleId: id }).length > 0 || (!!debtId && repaid(debtId) > 0);
        const refunds = live('/sales', { debtId }).flatMap((sale) => live('/returns', { saleId: sale.id }));
        return repaid(debtId) - amount < total(refunds.map(({ back }) => back.repaid));
      }
      const page = choose(
        pages.filter((one) => !one.voided && !isRestedOn(one)),
        pick,
      );
      if (!page) return;
      page.voided = true;
      return { path: `${page.path}/${page.id}/void`, body: { id: randomUUID(), reason: 'A mistake' } };
    },
  };

  return {
    play: (step): { path: string; body: any } | undefined => steps[step.type](step),

    totals(counted: number | null) {
      const read = (...names: string[]) => Object.fromEntries(names.map((name) => [name, text(figure(name))]));
      const expected = opening + figure('drawer');
      return {
        ...read('salesTotal', 'rounding', 'returnsTotal', 'incomeTotal', 'expenseTotal', 'debtsIssued', 'debtPayments'),
        salesCount: live('/sales').length,
        byMethod: read('cash', 'card', 'terminal', 'debt'),
        takings: text(figure('salesTotal') - figure('returnsTotal')),
        expectedCash: text(expected),
        difference: counted === null ? null : text(counted - expected),
      };
    },
  };
}
