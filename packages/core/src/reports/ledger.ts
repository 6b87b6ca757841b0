import type { CashKind, CashOperation } from '../cash/index.ts';
import { negate, sum, ZERO, type Money } from '../money/index.ts';
import { cashRefundOf, partOf, type Method } from '../sales/index.ts';
import { DRAWER_MOVES, type Figure } from './figures.ts';
import { flagEvidence, type FlagCode } from './flags.ts';
import type { RecordKind, ShiftRecords } from './records.ts';
import { categoryKey } from './totals.ts';

export type Entry = { [Kind in RecordKind]: { kind: Kind; record: ShiftRecords[Kind][number] } }[RecordKind];

/** A record with its part in the figure being looked at. */
export type LedgerLine = Entry & { amount: Money | null };

/** What a list of records explains. */
export type Topic = { figure: Figure } | { flag: FlagCode } | { category: string } | { since: string } | { all: true };

/** Undefined where a record has no part in the figure. */
type Share = (entry: Entry) => Money | undefined;

const unlessZero = (amount: Money) => (amount === ZERO ? undefined : amount);
const negated =
  (share: Share): Share =>
  (entry) => {
    const amount = share(entry);
    return amount && negate(amount);
  };

const sold: Share = ({ kind, record }) => (kind === 'sales' ? record.total : undefined);
const returned: Share = ({ kind, record }) => (kind === 'returns' ? record.total : undefined);
const paidBy =
  (method: Method): Share =>
  ({ kind, record }) =>
    kind === 'sales' ? unlessZero(partOf(record, method)) : undefined;
const entered =
  (matches: (entry: CashOperation) => boolean): Share =>
  ({ kind, record }) =>
    kind === 'cashOperations' && matches(record) ? record.amount : undefined;
const ofKind = (kind: CashKind, isTransfer = false) =>
  entered((entry) => entry.kind === kind && entry.isTransfer === isTransfer);
const repaid: Share = ({ kind, record }) => (kind === 'debtPayments' ? record.amount : undefined);
const inCash =
  (share: Share): Share =>
  (entry) =>
    'method' in entry.record && entry.record.method === 'cash' ? share(entry) : undefined;

function movedDrawer(entry: Entry): Money | undefined {
  const moves = DRAWER_MOVES.flatMap((move) => SHARES[move]?.(entry) ?? []);
  return moves.length > 0 ? sum(moves) : undefined;
}

const SHARES: Partial<Record<Figure, Share>> = {
  takings: (entry) => sold(entry) ?? negated(returned)(entry),
  salesTotal: sold,
  cash: paidBy('cash'),
  card: paidBy('card'),
  terminal: paidBy('terminal'),
  debt: paidBy('debt'),
  returnsTotal: returned,
  incomeTotal: ofKind('income'),
  expenseTotal: ofKind('expense'),
  debtsIssued: ({ kind, record }) => (kind === 'debts' ? record.amount : undefined),
  debtPayments: repaid,
  cashSales: paidBy('cash'),
  rounding: ({ kind, record }) => (kind === 'sales' ? unlessZero(record.rounding) : undefined),
  cashDebtPayments: inCash(repaid),
  cashIncome: inCash(ofKind('income')),
  transfersIn: inCash(ofKind('income', true)),
  cashExpenses: negated(inCash(ofKind('expense'))),
  cashRefunds: negated(({ kind, record }) => (kind === 'returns' ? unlessZero(cashRefundOf(record)) : undefined)),
  cashLent: negated(({ kind, record }) => (kind === 'debts' && record.cashLent ? record.amount : undefined)),
  transfersOut: negated(inCash(ofKind('expense', true))),
  expectedCash: movedDrawer,
};

export const restsOnRecords = (figure: Figure): boolean => figure in SHARES;

/** A return's entry in its debt is left out: the return itself stands for it. */
function entriesOf(records: ShiftRecords): Entry[] {
  const shown = { ...records, debtPayments: records.debtPayments.filter(({ method }) => method !== 'return') };
  const kinds: RecordKind[] = ['sales', 'returns', 'cashOperations', 'debts', 'debtPayments', 'cartRemovals', 'failed'];
  return kinds.flatMap((kind) => shown[kind].map((record) => ({ kind, record }) as Entry));
}

export const voidOf = ({ kind, record }: Entry) => (kind === 'failed' ? null : record.voided);

function shareFor(records: ShiftRecords, topic: Topic): (entry: Entry) => Money | null | undefined {
  if ('figure' in topic) return SHARES[topic.figure] ?? (() => undefined);
  if ('category' in topic) return entered((entry) => categoryKey(entry) === topic.category);

  const evidence = new Set<unknown>('flag' in topic ? flagEvidence(records)[topic.flag] : []);
  return (entry) => {
    const { kind, record } = entry;
    const isChosen =
      'flag' in topic
        ? evidence.has(record)
        : !(kind === 'debts' && record.saleId) &&
          ('all' in topic || (voidOf(entry)?.at ?? record.createdAt) > topic.since);
    if (!isChosen) return undefined;
    return 'total' in record ? record.total : record.amount;
  };
}

/** The records behind a figure or flag, newest first. Voided ones are listed too, and count for nothing. */
export function recordsBehind(records: ShiftRecords, topic: Topic): LedgerLine[] {
  const shareOf = shareFor(records, topic);
  return entriesOf(records)
    .flatMap((entry) => {
      const amount = shareOf(entry);
      return amount === undefined ? [] : { ...entry, amount };
    })
    .sort((a, b) => Date.parse(b.record.createdAt) - Date.parse(a.record.createdAt));
}

export const ledgerTotal = (lines: LedgerLine[]): Money =>
  sum(lines.flatMap((line) => (voidOf(line) ? [] : (line.amount ?? []))));
