import { cashApi, cashErrors, cashOperationInput, newCashOperation, type CashOperation } from '@crm/core/cash';
import { barcodesOf, catalogApi, productInput, type ProductRow, type ShelfProduct } from '@crm/core/catalog';
import { commonErrors, found } from '@crm/core/contract';
import {
  debtInput,
  debtorFor,
  debtPaymentInput,
  debtsApi,
  newDebt,
  newDebtPayment,
  paidBy,
  remainingOf,
  type DebtPayment,
  type DebtRecord,
  type DebtTerms,
} from '@crm/core/debts';
import { ZERO } from '@crm/core/money';
import {
  debtEntryOf,
  newReturn,
  newSale,
  partOf,
  returnInput,
  saleInput,
  salesApi,
  type CartRemoval,
  type Sale,
  type SaleReturn,
} from '@crm/core/sales';
import { shiftErrors } from '@crm/core/shifts';
import type { z } from 'zod';
import type { Books } from './books';
import { parse, pathOf, stockChanges, type Asked, type Desk } from './desk';
import type { Kind, RecordOf } from './item';
import type { View } from './view';

type AskedSale = Omit<Asked<typeof saleInput>, 'debt'> & { debt?: z.input<typeof saleInput>['debt'] };

export function moneyActions(books: Books, view: View, desk: Desk) {
  const { outbox, world } = books;

  /** A repeated id gets what was saved the first time, so a double tap saves once. */
  const once = <K extends Kind>(kind: K, id: string | undefined, create: () => Promise<RecordOf<K>>) =>
    desk.act(async (): Promise<RecordOf<K>> => {
      const saved = id ? (view.find(kind, id) ?? outbox.get(id)?.draft.records?.[kind]?.[0]) : undefined;
      return saved ?? create();
    });

  /** The terms always name the debtor in full, so that one debt never rests on the item that made its debtor. */
  function withDebtor<Terms extends DebtTerms>(terms: Terms) {
    const known = terms.debtorId ? view.debtors().find(({ id }) => id === terms.debtorId) : undefined;
    const { id, name, phone } = debtorFor(terms, known, world.newId);
    return { debtor: { id, name, phone }, terms: { ...terms, debtorId: id, debtorName: name } };
  }

  return {
    sell: (asked: AskedSale): Promise<Sale> =>
      once('sales', asked.id, async () => {
        const { shift, stamp, base } = desk.newRecord(asked);
        await books.catalog?.loaded;
        const input = parse(saleInput, { ...asked, ...stamp });
        const { branch } = desk.setup();
        const productOf = (id: string) => books.catalog?.shelf.get(id);
        const sale = newSale(base, input, { branch, productOf, number: input.number ?? '' });

        const owed = sale.debtId && input.debt ? withDebtor(input.debt) : undefined;
        const ofSale = { branchId: branch.id, amount: partOf(sale, 'debt'), saleId: sale.id };
        const debts = owed ? [newDebt({ ...base, id: owed.terms.id }, owed.debtor, { ...owed.terms, ...ofSale })] : [];
        const lines = sale.lines.map(({ productId, qty, price, name }) => ({ productId, qty, price, name }));
        await desk.queue(shift, {
          action: 'sale',
          path: pathOf(salesApi.create),
          body: { ...input, lines, debt: owed?.terms },
          needs: lines.map((line) => line.productId),
          amount: sale.total,
          draft: { records: { sales: [sale], debts }, stock: stockChanges(lines, -1) },
        });
        return sale;
      }),

    addProduct: ({ id = world.newId(), ...asked }: Asked<typeof productInput>): Promise<ShelfProduct> =>
      desk.act(async () => {
        const { user, branch } = desk.setup();
        const catalog = found(books.catalog);
        await catalog.loaded;
        const repeated = catalog.shelf.get(id);
        if (repeated) return repeated;
        if (user.role !== 'admin' && !branch.cashiersAddProducts) throw commonErrors.forbidden();

        const createdAt = world.now().toISOString();
        const body = { ...parse(productInput, { ...asked, branchId: branch.id, atTill: true, createdAt }), id };
        const { name, article, group = null, unit = 'piece', price } = body;
        const product: ProductRow = [id, name, article ?? '', barcodesOf(body), group, unit, price, 0, false, false];
        const path = pathOf(catalogApi.create);
        await desk.queue({ branchId: branch.id }, { action: 'product', path, body, draft: { product } });
        catalog.put(product);
        return found(catalog.shelf.get(id));
      }),

    noteRemoval: (asked: Asked<typeof salesApi.noteRemoval.body>): Promise<CartRemoval> =>
      once('cartRemovals', asked.id, async () => {
        const { shift, stamp, base } = desk.newRecord(asked);
        const body = parse(salesApi.noteRemoval.body, { ...asked, ...stamp });
        const removal = { ...body, ...base };
        const draft = { records: { cartRemovals: [removal] } };
        await desk.queue(shift, { action: 'removal', path: pathOf(salesApi.noteRemoval), body, draft });
        return removal;
      }),

    /** `fetched` is for a sale that the till does not hold, such as one from an approved shift. */
    takeReturn: (asked: Asked<typeof returnInput>, fetched?: Sale & { returns: SaleReturn[] }): Promise<SaleReturn> =>
      once('returns', asked.id, async () => {
        const { shift, stamp, base } = desk.newRecord(asked);
        const body = parse(returnInput, { ...asked, ...stamp });
        const sale = found(view.find('sales', body.saleId) ?? fetched);
        if (sale.branchId !== shift.branchId) throw shiftErrors.other_branch();

        const held = view.where('returns', ({ saleId }) => saleId === sale.id);
        const returns = [...(fetched?.returns.filter(({ id }) => !view.find('returns', id)) ?? []), ...held];
        const debt = view.find('debts', sale.debtId);
        const owed = debt ? remainingOf(debt, paidBy(view.paymentsOf(debt.id))) : ZERO;
        const saleReturn = newReturn(base, body, { sale, returns, owed });
        const entry = debtEntryOf(saleReturn, debt);
        await desk.queue(shift, {
          action: 'return',
          path: pathOf(salesApi.createReturn),
          body,
          needs: [sale.id],
          amount: saleReturn.total,
          draft: {
            records: { returns: [saleReturn], debtPayments: entry ? [entry] : [] },
            stock: stockChanges(saleReturn.lines, 1),
          },
        });
        return saleReturn;
      }),

    recordCash: (asked: Asked<typeof cashOperationInput>): Promise<CashOperation> =>
      once('cashOperations', asked.id, async () => {
        const { shift, stamp, base } = desk.newRecord(asked);
        const category = desk.setup().categories.find(({ id }) => id === asked.categoryId);
        if (!category) throw cashErrors.category_unknown();
        const { kind, isTransfer } = category;
        const body = parse(cashOperationInput, { ...asked, ...stamp, kind, isTransfer });
        const entry = newCashOperation(base, body, category);
        const draft = { records: { cashOperations: [entry] } };
        await desk.queue(shift, { action: 'cash', path: pathOf(cashApi.create), body, amount: entry.amount, draft });
        return entry;
      }),

    createDebt: (asked: Asked<typeof debtInput>): Promise<DebtRecord> =>
      once('debts', asked.id, async () => {
        const { shift, stamp, base } = desk.newRecord(asked);
        const { debtor, terms: body } = withDebtor(parse(debtInput, { ...asked, ...stamp }));
        const debt = newDebt(base, debtor, { ...body, branchId: shift.branchId });
        const draft = { records: { debts: [debt] } };
        await desk.queue(shift, { action: 'debt', path: pathOf(debtsApi.create), body, amount: debt.amount, draft });
        return debt;
      }),

    payDebt: (debtId: string, asked: Asked<typeof debtPaymentInput>): Promise<DebtPayment> =>
      once('debtPayments', asked.id, async () => {
        const { shift, stamp, base } = desk.newRecord(asked);
        const body = parse(debtPaymentInput, { ...asked, ...stamp });
        const debt = found(view.find('debts', debtId));
        const payment = newDebtPayment(base, body, debt, view.paymentsOf(debtId));
        await desk.queue(shift, {
          action: 'payment',
          path: pathOf(debtsApi.pay, debtId),
          body,
          needs: [debt.saleId ?? debtId],
          amount: payment.amount,
          draft: { records: { debtPayments: [payment] } },
        });
        return payment;
      }),
  };
}
