import type { ProductRow } from '@crm/core/catalog';
import { found } from '@crm/core/contract';
import { isPositive, subtract, type Money } from '@crm/core/money';
import type { Shift } from '@crm/core/shifts';
import { syncApi, type TillRecords } from '@crm/core/sync';
import { phoneErrors } from '../errors';
import type { Books } from './books';
import { parse, pathOf, type Desk } from './desk';
import { KINDS, type Item } from './item';
import type { View } from './view';

export interface Repairs {
  /** The open shift that it can be moved to. */
  moveTo?: Shift;
  /** Moving would fit, but there is no open shift in its branch. */
  needsShift: boolean;
  /** For an overpaid debt: what can be accepted, and what goes back to the customer. */
  remainder?: { accepted: Money; handedBack: Money };
  canGiveUp: boolean;
}

const SHIFT_CODES = ['shift_closed', 'shift_unknown', 'shift_already_open'];

const archived = (row: ProductRow) => [...row.slice(0, -1), true] as ProductRow;

function movedTo(shift: Shift, item: Item, needs: string[]): Item {
  // An earlier time would be flagged as a wrong clock.
  const createdAt = item.createdAt < shift.openedAt ? shift.openedAt : item.createdAt;
  const records = Object.fromEntries(
    KINDS.map((kind) => [kind, item.draft.records?.[kind]?.map((record) => ({ ...record, shiftId: shift.id }))]),
  ) as Partial<TillRecords>;
  const body = { ...item.body, createdAt, ...('shiftId' in item.body && { shiftId: shift.id }) };
  return { ...item, shiftId: shift.id, body, needs, draft: { ...item.draft, records }, failure: undefined };
}

export function repairsOf(books: Books, view: View, desk: Desk) {
  const { outbox, world } = books;
  const failedItem = (id: string) => found(outbox.overlay.failed.find((item) => item.id === id));

  /** The item, and what rests on it in its shift, in order. */
  function withDependants(item: Item): Item[] {
    const ids = new Set([item.id]);
    return [...outbox.items()].filter(
      (other) =>
        other.shiftId === item.shiftId &&
        (other === item || other.needs.some((id) => ids.has(id))) &&
        ids.add(other.id),
    );
  }

  function repairsFor(item: Item): Repairs {
    const { code = '', params, unseen } = item.failure ?? {};
    const isMovable = SHIFT_CODES.includes(code) && (item.action === 'opening' || 'shiftId' in item.body);
    const moveTo = view
      .shifts()
      .find(({ id, status, branchId }) => status === 'open' && branchId === item.branchId && id !== item.shiftId);
    const accepted = code === 'overpayment' ? String(params?.remaining) : undefined;
    // Giving up leaves a line on the shift's report, so it is not offered where the server could keep none.
    const wouldVanish = unseen || code === 'shift_unknown' || withDependants(item).length > 1;
    return {
      moveTo: isMovable ? moveTo : undefined,
      needsShift: isMovable && !moveTo && item.action !== 'opening',
      remainder:
        accepted && item.amount && isPositive(accepted)
          ? { accepted, handedBack: subtract(item.amount, accepted) }
          : undefined,
      canGiveUp: item.action === 'opening' ? !wouldVanish : !unseen && !(code === 'shift_unknown' && item.amount),
    };
  }

  return {
    repairsFor,

    /** Sends one failed item again or, with no id, all of them. */
    retry: (id?: string): Promise<void> =>
      desk.act(() => {
        const items = outbox.overlay.failed.filter((item) => (id ?? item.id) === item.id);
        return outbox.rewrite(items.map((item) => ({ ...item, failure: undefined })));
      }),

    moveToOpenShift: (id: string): Promise<void> =>
      desk.act(async () => {
        const item = failedItem(id);
        const shift = repairsFor(item).moveTo;
        if (!shift) throw phoneErrors.no_shift();
        const group = withDependants(item).reverse();
        const needsOf = ({ needs }: Item) => [...needs.filter((one) => one !== item.shiftId), shift.id];
        // The refused item goes last: after a kill halfway it is still there to be repaired again.
        await outbox.rewrite(group.filter((one) => !one.draft.shift).map((one) => movedTo(shift, one, needsOf(one))));
        // A count and a submission speak of a shift that never came to be.
        for (const step of group.filter((one) => one.draft.shift)) await outbox.remove([step]);
      }),

    acceptRemainder: (id: string): Promise<void> =>
      desk.act(async () => {
        const item = failedItem(id);
        const amount = found(repairsFor(item).remainder).accepted;
        const debtPayments = item.draft.records?.debtPayments?.map((payment) => ({ ...payment, amount }));
        const draft = { records: { debtPayments } };
        await outbox.rewrite([{ ...item, amount, body: { ...item.body, amount }, draft, failure: undefined }]);
      }),

    giveUp: (id: string, reason: string): Promise<void> =>
      desk.act(async () => {
        const item = failedItem(id);
        const body = parse(syncApi.settle.body, { id: world.newId(), reason });
        const path = pathOf(syncApi.settle, id);
        await outbox.rewrite([{ ...item, action: 'settlement', path, body, needs: [], draft: {}, failure: undefined }]);
        if (item.draft.product && item.branchId === books.place.branchId)
          books.catalog?.put(archived(item.draft.product));
      }),
  };
}
