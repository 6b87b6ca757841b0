import type { Branch } from '@crm/core/branches';
import { debtorsIn, ledgerOf, type Debt, type DebtorBalance, type DebtPayment } from '@crm/core/debts';
import type { FailedRecord, ShiftRecords } from '@crm/core/reports';
import { isEditable, workingShift, type Shift } from '@crm/core/shifts';
import { dayIn } from '@crm/core/time';
import type { Books } from './books';
import type { Item, Kind, RecordOf } from './item';

/** Gives the same object until something that it rests on changes, which is how React knows not to redraw. */
export function memo<T>(inputs: () => unknown[], compute: () => T): () => T {
  let last: { inputs: unknown[]; value: T } | undefined;
  return () => {
    const current = inputs();
    if (!last?.inputs.every((input, index) => input === current[index])) last = { inputs: current, value: compute() };
    return last.value;
  };
}

function afterStep(stored: Shift | undefined, { action, draft }: Item): Shift | undefined {
  if (action === 'opening') return stored ?? draft.shift;
  if (!stored || !draft.shift || !isEditable(stored)) return stored;
  if (action === 'count') return { ...stored, countedCash: draft.shift.countedCash };
  // An editable shift of this version or later has been submitted already, and rejected since.
  return stored.version < draft.shift.version ? draft.shift : stored;
}

const byTime = (a: { createdAt: string }, b: { createdAt: string }) =>
  a.createdAt < b.createdAt ? -1 : Number(a.createdAt > b.createdAt);

const NO_BRANCHES: Branch[] = [];

/** What screens and rules see: the server's records with the queue's drafts laid over them, by id. */
export function viewOf(books: Books) {
  const { outbox } = books;
  const setup = () => books.ledger?.setup;
  const branches = () => books.place.branches ?? NO_BRANCHES;
  const branch = () => branches().find(({ id }) => id === books.place.branchId);
  const freshBranch = memo(
    () => [branch(), JSON.stringify(setup()?.branch)],
    () => setup()?.branch ?? branch(),
  );

  const find = <K extends Kind>(kind: K, id: string | null): RecordOf<K> | undefined =>
    outbox.overlay.records[kind].get(id ?? '') ?? books.ledger?.records[kind].get(id ?? '');

  function where<K extends Kind>(kind: K, matches: (record: RecordOf<K>) => boolean): RecordOf<K>[] {
    const drafts = outbox.overlay.records[kind];
    const chosen = [...drafts.values()].filter(matches);
    for (const record of books.ledger?.records[kind].values() ?? []) {
      if (matches(record) && !drafts.has(record.id)) chosen.push(record);
    }
    return chosen.sort(byTime);
  }

  const shifts = memo(
    () => [setup(), outbox.overlay, outbox.overlay.shiftSteps.length],
    () => {
      const byId = new Map(setup()?.shifts.map((shift) => [shift.id, shift]));
      for (const step of outbox.overlay.shiftSteps) {
        const shift = afterStep(byId.get(step.shiftId ?? ''), step);
        if (shift) byId.set(shift.id, shift);
      }
      return [...byId.values()].sort((a, b) => b.openedAt.localeCompare(a.openedAt));
    },
  );

  const today = () => dayIn(books.world.now(), freshBranch()?.timezone ?? 'UTC');
  const debts = memo(
    () => {
      const { overlay } = outbox;
      return [books.ledger, books.ledger?.debtChanges, overlay.debtChanges && overlay, overlay.debtChanges, today()];
    },
    (): Debt[] =>
      ledgerOf(
        where('debts', ({ branchId }) => branchId === books.place.branchId),
        where('debtPayments', () => true),
        today(),
      ),
  );

  const paymentsOf = (debtId: string | null): DebtPayment[] =>
    where('debtPayments', (payment) => payment.debtId === debtId);

  function failedIn(shiftId: string): FailedRecord[] {
    const kept = setup()?.failed.filter((failed) => failed.shiftId === shiftId) ?? [];
    const local = outbox.overlay.failed.flatMap(({ id, path, amount = null, createdAt, failure, ...item }) =>
      item.shiftId === shiftId && failure
        ? { id, shiftId, path, amount, createdAt, code: failure.code, message: failure.message, settledReason: null }
        : [],
    );
    const notQueued = kept.flatMap((failed) => {
      const item = outbox.get(failed.id);
      if (!item) return failed;
      return item.action === 'settlement' ? { ...failed, settledReason: String(item.body.reason) } : [];
    });
    return [...notQueued, ...local];
  }

  function recordsIn(shiftId: string): ShiftRecords {
    const isIn = (record: { shiftId: string }) => record.shiftId === shiftId;
    return {
      sales: where('sales', isIn),
      returns: where('returns', isIn),
      cashOperations: where('cashOperations', isIn),
      debts: where('debts', isIn),
      debtPayments: where('debtPayments', isIn),
      cartRemovals: where('cartRemovals', isIn),
      failed: failedIn(shiftId),
    };
  }

  return {
    setup,
    branches,
    branch: freshBranch,
    isReady: () => books.isLoaded && (!!setup() || books.place.branches?.length === 0),
    shifts,
    workingShift: () => workingShift(shifts().filter(({ branchId }) => branchId === books.place.branchId)),
    find,
    where,
    paymentsOf,
    recordsIn,
    recordInputs: () => [books.ledger, books.ledger?.revision, outbox.revision],
    debts,
    debtors: memo(
      () => [debts()],
      (): DebtorBalance[] => debtorsIn(debts()),
    ),
    stockOf: ({ id, stock }: { id: string; stock: number }) => stock + (outbox.overlay.stock.get(id) ?? 0),
  };
}

export type View = ReturnType<typeof viewOf>;
