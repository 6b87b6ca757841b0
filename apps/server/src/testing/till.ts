import type { Client } from './client.ts';
import { openShop, saleOf, uuid } from './shop.ts';

export const debtTerms = (fields = {}) => ({
  id: uuid(),
  debtorName: 'Aziz Rahimov',
  dueDate: '2099-01-01',
  ...fields,
});

export const mistake = () => ({ id: uuid(), reason: 'Mistake' });

/** A shop with an open shift and ten packs of tea at 100, and shorthands for its cashier's records. */
export async function openTill(admin: Client, settings = {}) {
  const shop = await openShop(admin, settings);
  const { cashier } = shop;
  const tea = await shop.product({ cost: '60', stock: 10 });
  const shift = await shop.openShift();
  /** The body of a new record in the shift. */
  const record = (fields = {}) => ({ id: uuid(), shiftId: shift.id, ...fields });

  return {
    ...shop,
    tea,
    shift,
    record,
    sell: (fields = {}) => cashier.post('/sales', saleOf(shift, tea, fields)),
    returnOf: (sale: { id: string }, qty = 1) => record({ saleId: sale.id, lines: [{ productId: tea.id, qty }] }),
    annul: (path: string) => cashier.post(`${path}/void`, mistake()),
    refusalToAnnul: (path: string, by = cashier) => by.refusal(`${path}/void`, mistake()),
    submit: () => cashier.post(`/shifts/${shift.id}/submit`, { id: uuid() }),
    report: () => admin.get(`/shifts/${shift.id}/report`),
    stock: async () => (await admin.get(`/products/${tea.id}`)).stock,
  };
}
