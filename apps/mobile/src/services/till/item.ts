import type { ProductRow } from '@crm/core/catalog';
import type { RefusalParams } from '@crm/core/contract';
import type { Money } from '@crm/core/money';
import type { Shift } from '@crm/core/shifts';
import type { TillRecords } from '@crm/core/sync';

/** Raise it with any change to `Item`, and teach `Outbox.load` to upgrade the old shape. */
export const ITEM_FORMAT = 1;

export type Kind = keyof TillRecords;
export type RecordOf<K extends Kind> = TillRecords[K][number];
export type RecordMaps = { [K in Kind]: Map<string, RecordOf<K>> };

export const emptyMaps = (): RecordMaps => ({
  sales: new Map(),
  returns: new Map(),
  cashOperations: new Map(),
  debts: new Map(),
  debtPayments: new Map(),
  cartRemovals: new Map(),
});

export const KINDS = Object.keys(emptyMaps()) as Kind[];

export const recordsOf = (records: Partial<TillRecords> = {}): [Kind, RecordOf<Kind>][] =>
  KINDS.flatMap((kind) => records[kind]?.map((record): [Kind, RecordOf<Kind>] => [kind, record]) ?? []);

export function putRecord<K extends Kind>(maps: RecordMaps, kind: K, record: RecordOf<K>): void {
  maps[kind].set(record.id, record);
}

/** What an item will have changed once the server takes it. Screens show this meanwhile. */
export interface Draft {
  records?: Partial<TillRecords>;
  shift?: Shift;
  product?: ProductRow;
  stock?: [productId: string, change: number][];
}

export type Action =
  | 'opening'
  | 'sale'
  | 'product'
  | 'removal'
  | 'return'
  | 'cash'
  | 'debt'
  | 'payment'
  | 'void'
  | 'count'
  | 'submission'
  | 'settlement';

export interface Failure {
  status: number;
  code: string;
  message: string;
  params?: RefusalParams;
  /** The whole request was refused, so the server has no note of this item. */
  unseen?: boolean;
}

export interface NewItem {
  id: string;
  action: Action;
  branchId: string;
  shiftId?: string;
  createdAt: string;
  path: string;
  body: { id: string } & Record<string, unknown>;
  /** Items that the server must take first. */
  needs: string[];
  amount?: Money;
  draft: Draft;
}

export interface Item extends NewItem {
  format: typeof ITEM_FORMAT;
  userId: string;
  order: number;
  failure?: Failure;
}
