import {
  categoryKey,
  figureOf,
  FIGURES,
  ledgerTotal,
  recordsBehind,
  restsOnRecords,
  shiftFlags,
  shiftTotals,
  totals,
} from '@crm/core/reports';
import { subtract } from '@crm/core/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForTests } from '../../../../server/src/testing/setup.ts';
import { openShop, uuid } from '../../../../server/src/testing/shop.ts';
import { syncedPhone, type Phone } from '../../services/till/testing/phone';
import { anyAmount, anyStep, CATEGORIES, GOODS, openNotebook, ROUNDING_STEP, text } from './testing/notebook';

const server = serverForTests();

const steps = fc.array(anyStep, { maxLength: 14, size: 'max' });

/** Work that reaches the server, work that stays on the phone, and how the shift then comes to review. */
const anyRound = fc.record({
  online: steps,
  offline: steps,
  counted: fc.option(anyAmount),
  ending: fc.constantFrom('submitted', 'submitted', 'abandoned', 'approved unseen'),
});

const VOIDED = {
  sales: 'sales',
  returns: 'returns',
  'cash-operations': 'cashOperations',
  debts: 'debts',
  'debt-payments': 'debtPayments',
};

function perform({ till }: Phone, { path, body }) {
  const [, collection, id, action] = path.split('/');
  if (action === 'void') return till.voidRecord(VOIDED[collection], id, body.reason);
  if (action === 'payments') return till.payDebt(id, body);
  return { sales: till.sell, returns: till.takeReturn, 'cash-operations': till.recordCash, debts: till.createDebt }[
    collection
  ](body);
}

function checkLedger(records, figures) {
  for (const figure of FIGURES.filter(restsOnRecords)) {
    const shown =
      figure === 'expectedCash' ? subtract(figures.expectedCash, figures.openingCash) : figureOf(figures, figure);
    expect(ledgerTotal(recordsBehind(records, { figure })), figure).toBe(shown);
  }
  for (const category of figures.byCategory)
    expect(ledgerTotal(recordsBehind(records, { category: categoryKey(category) }))).toBe(category.total);
}

async function playShift(opening: number, rounds, seen: Set<string>) {
  const { admin } = server;
  const shop = await openShop(admin, { roundingStep: text(ROUNDING_STEP) });
  const goods = await Promise.all(GOODS.map((good) => shop.product({ ...good, price: text(good.price) })));
  const categories = await Promise.all(
    CATEGORIES.map((category, index) => shop.category({ ...category, name: `Kind ${index}` })),
  );
  const phone = await syncedPhone(shop.cashier);
  const sync = async () => expect([await phone.sync(), phone.outbox.overlay.failed]).toEqual([true, []]);

  const { id } = await phone.till.openShift({ openingCash: text(opening) });
  const notebook = openNotebook(id, opening, {
    goods: goods.map((good) => good.id),
    categories: categories.map((one) => one.id),
  });
  const report = () => admin.get(`/shifts/${id}/report`);
  const decide = async (decision: string) =>
    admin.post(`/shifts/${id}/${decision}`, { version: (await report()).version, reason: 'Again' });
  let count: number | null = null;

  async function work(steps) {
    for (const step of steps) {
      const request = notebook.play(step);
      if (request) await perform(phone, request).then(() => seen.add(step.type));
    }
  }
  function onPhone() {
    const [shift, records] = [phone.view.shifts()[0], phone.view.recordsIn(id)];
    const figures = shiftTotals(shift, records);
    expect(figures).toMatchObject(notebook.totals(count));
    checkLedger(records, figures);
    return { figures, flags: shiftFlags(shift, records, figures) };
  }

  for (const [index, { online, offline, counted, ending }] of rounds.entries()) {
    await work(online);
    await sync();
    const synced = onPhone().figures;
    await work(offline);
    count = counted ?? count;
    await phone.till.submitShift(id, { countedCash: counted === null ? undefined : text(counted) });
    const unsent = onPhone();
    seen.add(ending);

    if (ending !== 'submitted') await admin.post(`/shifts/${id}/submit`, { id: uuid(), reason: 'Left open' });
    if (ending === 'approved unseen') {
      expect(totals.parse(await decide('approve'))).toEqual(synced);
      await sync();
      const after = await report();
      expect([totals.parse(after), after.revised]).toEqual([synced, unsent.figures]);
      return;
    }

    await sync();
    const submitted = await report();
    expect(totals.parse(submitted)).toEqual(unsent.figures);
    expect(onPhone()).toEqual({ figures: unsent.figures, flags: submitted.flags });
    if (ending === 'submitted')
      expect(submitted.flags.filter(({ code }) => code !== 'late_records')).toEqual(
        unsent.flags.filter(({ code }) => code !== 'late_records'),
      );

    const decided = await decide(index === rounds.length - 1 ? 'approve' : 'reject');
    expect(totals.parse(decided)).toEqual(unsent.figures);
    seen.add(decided.status);
    await sync();
  }
}

test('the phone, the server and a plain notebook agree on random shifts, and approved figures never move', async () => {
  const seen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(anyAmount, fc.array(anyRound, { minLength: 1, maxLength: 3 }), (opening, rounds) =>
      playShift(opening, rounds, seen),
    ),
    { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 30) },
  );
  expect([...seen].sort()).toEqual(
    [
      'sell',
      'takeBack',
      'enter',
      'lend',
      'collect',
      'annul',
      'submitted',
      'abandoned',
      'approved unseen',
      'approved',
      'rejected',
    ].sort(),
  );
});
