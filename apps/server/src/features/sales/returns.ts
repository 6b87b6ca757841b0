import { found } from '@crm/core/contract';
import { paidBy, remainingOf } from '@crm/core/debts';
import { toMinor, ZERO } from '@crm/core/money';
import { debtEntryOf, newReturn, type ReturnInput, type SaleReturn } from '@crm/core/sales';
import { shiftErrors } from '@crm/core/shifts';
import type { Actor } from '../../platform/route.ts';
import { findDebt, insertPayment, paymentsOf, refreshBalance } from '../debts/index.ts';
import { addRecord, storeVoid, toRecordColumns, type ShiftWrite, type Voidable } from '../shifts/index.ts';
import { moveGoods, type Goods } from './goods.ts';
import { costsOf, findReturn, findSale, returnsOf } from './store.ts';

async function goodsOf({ trx }: ShiftWrite, saleReturn: SaleReturn): Promise<Goods> {
  const saleCosts = await costsOf(trx, saleReturn.saleId);
  return { ...saleReturn, costs: saleReturn.lines.map(({ line }) => saleCosts[line]) };
}

export function recordReturn(actor: Actor, input: ReturnInput): Promise<SaleReturn> {
  return addRecord(actor, input, findReturn, async (write, base) => {
    const { trx, branch } = write;
    const sale = found(await findSale(trx, input.saleId));
    if (sale.branchId !== branch.id) throw shiftErrors.other_branch();
    const debt = sale.debtId ? await findDebt(trx, sale.debtId) : undefined;
    const owed = debt ? remainingOf(debt, paidBy(await paymentsOf(trx, debt.id))) : ZERO;

    const saleReturn = newReturn(base, input, { sale, returns: await returnsOf(trx, sale.id), owed });
    await trx
      .insertInto('returns')
      .values({
        ...toRecordColumns(saleReturn, branch.seq),
        saleId: sale.id,
        saleNumber: sale.number,
        total: toMinor(saleReturn.total),
        refunds: JSON.stringify(saleReturn.refunds),
        repaid: toMinor(saleReturn.repaid),
        rounding: toMinor(saleReturn.rounding),
        lines: JSON.stringify(saleReturn.lines),
      })
      .execute();
    await moveGoods(write, await goodsOf(write, saleReturn), -1);

    const entry = debtEntryOf(saleReturn, debt);
    if (entry) await insertPayment(write, entry);
    return saleReturn;
  });
}

export const voidableReturn: Voidable<SaleReturn> = {
  table: 'returns',
  find: findReturn,
  async undo(write, saleReturn) {
    await moveGoods(write, await goodsOf(write, saleReturn), 1);
    const { debtId } = found(await findSale(write.trx, saleReturn.saleId));
    if (!debtId || saleReturn.refunds.debt === ZERO) return;
    await storeVoid(write, 'debt_payments', saleReturn.id, saleReturn);
    await refreshBalance(write, debtId);
  },
};
