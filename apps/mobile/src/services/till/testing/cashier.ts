import { Refusal } from '@crm/core/contract';
import type { Phone } from './phone';
import type { Dice } from './simulation';

const VOIDABLE = ['sales', 'returns', 'cashOperations', 'debts', 'debtPayments'] as const;

/** Does one thing that a cashier might, and writes in the diary whatever the phone showed as saved. */
export function cashierOf(phone: Phone, dice: Dice, diary, category) {
  const { till, view } = phone;
  const shift = view.workingShift();
  const held = (kind) => dice.pick(view.recordsIn(shift!.id)[kind]) as any;
  const product = () => dice.pick(phone.shelf.products);

  async function save(action: (id: string) => Promise<any>) {
    const id = dice.id();
    diary.attempted.add(id);
    const record = await action(id);
    diary.shown.set(id, { amount: record.total ?? record.amount });
  }

  async function repair() {
    const item = dice.pick(phone.outbox.overlay.failed);
    const { moveTo, remainder, canGiveUp } = till.repairsFor(item);
    if (moveTo) return till.moveToOpenShift(item.id).then(() => 'moved');
    if (remainder) {
      // After a kill the phone may hold either amount.
      if (diary.shown.has(item.id)) diary.shown.set(item.id, {});
      return till.acceptRemainder(item.id).then(() => 'remainder');
    }
    if (canGiveUp && dice.chance(0.3)) return till.giveUp(item.id, 'Sorted out by hand').then(() => 'given up');
    return till.retry(item.id).then(() => 'retried');
  }

  const jobs = {
    sale: () => save((id) => phone.sell(product(), { id, qty: 1 + dice.below(3) })),
    debtSale: () => save((id) => phone.sellOnDebt(product(), { id, qty: 2 })),
    cash: () => save((id) => till.recordCash({ id, categoryId: category.id, amount: `${1 + dice.below(999)}` })),
    debt: () => save((id) => till.createDebt({ id, debtorName: 'Aziz', amount: '500', dueDate: '2030-01-01' })),
    product: () => till.addProduct({ name: 'Loose tea', price: '40' }),
    count: () => till.saveCount(shift!.id, { countedCash: '100' }),
    submit: () => till.submitShift(shift!.id),
    async payment() {
      const [debt] = view
        .debts()
        .filter(({ status }) => status === 'open')
        .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
      const amount = dice.pick([debt?.remaining, debt?.remaining, '30.00', '30.00', '30.00']);
      if (debt) await save((id) => till.payDebt(debt.id, { id, amount }));
    },
    async return() {
      const sale = held('sales');
      if (sale) await save((id) => till.takeReturn({ id, saleId: sale.id, lines: [{ ...sale.lines[0], qty: 1 }] }));
    },
    async void() {
      const kind = dice.pick(VOIDABLE);
      const record = held(kind);
      if (record && !record.voided && (await till.voidRecord(kind, record.id, 'Mistake'))) diary.voids.add(record.id);
    },
  };
  const often = ['sale', 'sale', 'sale', 'debtSale', 'cash', 'payment', 'payment', 'void'];

  async function work(): Promise<string> {
    try {
      if (phone.outbox.overlay.failed.length > 0 && dice.chance(0.4)) return await repair();
      if (!shift) return await till.openShift().then(() => 'opening');
      // A full disk costs the stored catalog, and the app may have been killed before it was written again.
      if (phone.shelf.products.length === 0) return 'no catalog';
      const job = dice.pick([...often, ...Object.keys(jobs)]);
      await jobs[job]();
      return job;
    } catch (error) {
      if (error instanceof Refusal || /killed|disk is full/.test(error.message)) return 'not saved';
      throw error;
    }
  }

  return { work };
}
