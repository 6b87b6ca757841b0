import type { ShiftRecord } from '../shifts/index.ts';
import type { CashCategory, CashOperation, CashOperationInput } from './contract.ts';

/**
 * An entry keeps the meaning that its category had on the till, so an edit made while the phone was
 * offline cannot turn an expense into an income. For the same reason its fields are not checked here.
 */
export function newCashOperation(base: ShiftRecord, input: CashOperationInput, category: CashCategory): CashOperation {
  const { kind = category.kind, isTransfer = category.isTransfer } = input;
  const hasChanged = kind !== category.kind || isTransfer !== category.isTransfer;
  return {
    ...base,
    marks: hasChanged ? [...base.marks, 'category_changed'] : base.marks,
    categoryId: category.id,
    categoryName: category.name,
    kind,
    isTransfer,
    amount: input.amount,
    method: input.method ?? 'cash',
    number: input.number ?? null,
    tariff: input.tariff ?? null,
    comment: input.comment ?? null,
    driverId: input.driverId ?? null,
    fleetSync: input.driverId ? 'pending' : 'none',
    fleetError: null,
  };
}
