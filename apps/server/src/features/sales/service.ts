import { checkDebtUnpaid } from '@crm/core/debts';
import { fromMinor, toMinor } from '@crm/core/money';
import { checkSaleVoidable, newSale, partOf, type Sale, type SaleInput } from '@crm/core/sales';
import type { Actor } from '../../platform/route.ts';
import { toBranch } from '../branches/index.ts';
import { insertDebt, paymentsOf, refreshBalance } from '../debts/index.ts';
import { addRecord, storeVoid, toRecordColumns, type Voidable } from '../shifts/index.ts';
import { moveGoods } from './goods.ts';
import { costsOf, findSale, returnsOf } from './store.ts';

export function recordSale(actor: Actor, input: SaleInput): Promise<Sale> {
  return addRecord(actor, input, findSale, async (write, base) => {
    const { trx, branch } = write;
    // Filtered here: with the branch in the query, SQLite may walk its whole catalog instead of these ids.
    const rows = await trx
      .selectFrom('products')
      .select(['id', 'branchId', 'name', 'unit', 'price', 'cost'])
      .where(
        'id',
        'in',
        input.lines.map((line) => line.productId),
      )
      .execute();
    const products = new Map(
      rows.filter((row) => row.branchId === branch.id).map((row) => [row.id, { ...row, price: fromMinor(row.price) }]),
    );

    // Sessions' till codes start at 1, so this cannot repeat a number made on a phone.
    const number = input.number ?? `0-${branch.seq}`;
    const sale = newSale(base, input, { branch: toBranch(branch), productOf: (id) => products.get(id), number });
    const costs = sale.lines.map((line) => products.get(line.productId)?.cost ?? null);
    await trx
      .insertInto('sales')
      .values({
        ...toRecordColumns(sale, branch.seq),
        branchId: branch.id,
        number,
        total: toMinor(sale.total),
        payments: JSON.stringify(sale.payments),
        rounding: toMinor(sale.rounding),
        debtId: sale.debtId,
        lines: JSON.stringify(sale.lines),
        costs: JSON.stringify(costs),
      })
      .execute();
    await moveGoods(write, { ...sale, costs }, 1);

    if (sale.debtId && input.debt) {
      await insertDebt(
        write,
        { ...base, id: sale.debtId },
        { ...input.debt, amount: partOf(sale, 'debt'), saleId: sale.id },
      );
    }
    return sale;
  });
}

export const voidableSale: Voidable<Sale> = {
  table: 'sales',
  find: findSale,
  async undo(write, sale) {
    checkSaleVoidable(await returnsOf(write.trx, sale.id));
    await moveGoods(write, { ...sale, costs: await costsOf(write.trx, sale.id) }, -1);
    if (!sale.debtId) return;
    checkDebtUnpaid(await paymentsOf(write.trx, sale.debtId));
    await storeVoid(write, 'debts', sale.debtId, sale);
    await refreshBalance(write, sale.debtId);
  },
};
