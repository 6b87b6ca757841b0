import { describe, expect, test } from 'vitest';
import { allProducts } from '../../testing/catalog.ts';
import { serverForTests } from '../../testing/setup.ts';
import { hire, openShop, saleOf, uuid } from '../../testing/shop.ts';

const server = serverForTests();

describe('products', () => {
  test('a repeated id answers with what is stored, and only to its author', async () => {
    const shop = await openShop(server.admin, { cashiersAddProducts: true });
    const id = uuid();
    await Promise.all([shop.product({ id }), shop.product({ id })]);
    expect(await shop.product({ id, name: 'Other' })).toMatchObject({ name: 'Tea', price: '100.00', cost: null });
    const again = { id, branchId: shop.branch.id, name: 'Tea', price: '1' };
    expect(await shop.cashier.refusal('/products', again)).toBe('409 id_taken');
    expect(await allProducts(server.admin, shop.branch.id)).toHaveLength(1);
  });

  test('a barcode belongs to one product of a branch, in any of its forms', async () => {
    const shop = await openShop(server.admin);
    await shop.product({ name: 'Water', barcode: '073512004187' });
    const rival = { branchId: shop.branch.id, name: 'Juice', price: '1', barcode: '0073512004187' };
    const refused = await server.admin.send('POST', '/products', rival);
    expect(refused).toMatchObject({ status: 409, body: { code: 'barcode_taken', params: { name: 'Water' } } });

    const tea = await shop.product();
    expect(await server.admin.refusal(`/products/${tea.id}`, { barcode: rival.barcode }, 'PATCH')).toBe(
      '409 barcode_taken',
    );
    await (await openShop(server.admin)).product({ barcode: rival.barcode });
  });

  test('two short local labels that expand to one GTIN are still two barcodes', async () => {
    const shop = await openShop(server.admin);
    await shop.product({ barcode: '09901207' });
    expect(await shop.product({ name: 'Sausage', barcode: '09901237' })).toMatchObject({ barcode: '09901237' });
  });

  test('of several products that claim one barcode at once, one gets it', async () => {
    const { branch } = await openShop(server.admin);
    const body = { branchId: branch.id, name: 'Tea', price: '1', barcode: '47800557' };
    const replies = await Promise.all([1, 2, 3, 4].map(() => server.admin.send('POST', '/products', body)));
    expect(replies.filter(({ status }) => status === 409)).toHaveLength(3);
  });

  test('an archived product gives up its barcode, and cannot come back while another has it', async () => {
    const shop = await openShop(server.admin);
    const old = await shop.product({ barcode: '47800557' });
    await server.admin.patch(`/products/${old.id}`, { archived: true });
    await shop.product({ name: 'New tea', barcode: '47800557' });
    expect(await server.admin.refusal(`/products/${old.id}`, { archived: false }, 'PATCH')).toBe('409 barcode_taken');
    expect(await server.admin.patch(`/products/${old.id}`, { archived: false, barcodes: [] })).toMatchObject({
      archived: false,
      barcode: null,
    });
  });

  test('an edit changes only what it names', async () => {
    const shop = await openShop(server.admin);
    const tea = await shop.product({
      article: 'T1',
      barcodes: ['1', '2'],
      cost: '70',
      stock: 4,
      group: 'Drinks',
      pinned: true,
    });
    const edit = (change: object) => server.admin.patch(`/products/${tea.id}`, change);
    expect(await edit({ price: '120' })).toEqual({ ...tea, price: '120.00' });
    expect(await edit({ barcode: '3' })).toMatchObject({ barcodes: ['3', '2'] });
    expect(await edit({ article: '', group: '', cost: null })).toMatchObject({ article: '', group: null, cost: null });
    expect(await server.admin.refusal(`/products/${tea.id}`, { unit: 'kg' }, 'PATCH')).toBe('409 unit_fixed');
  });

  test('cashiers never see a cost, nor another branch', async () => {
    const shop = await openShop(server.admin);
    const tea = await shop.product({ cost: '77.77' });
    const paths = [
      `/products/${tea.id}`,
      `/products?branchId=${shop.branch.id}`,
      `/catalog/changes?branchId=${shop.branch.id}`,
    ];
    const stranger = await hire(server.admin, []);
    for (const path of paths) {
      expect(JSON.stringify(await shop.cashier.get(path))).not.toMatch(/cost|77\.77/);
      expect(await stranger.refusal(path, undefined, 'GET')).toBe('403 forbidden');
    }
  });

  test('a cashier adds a product only where allowed, and a taken barcode is then reported, not refused', async () => {
    const shop = await openShop(server.admin);
    await shop.product({ barcode: '47800557' });
    const body = { branchId: shop.branch.id, name: 'Gum', price: '5', barcode: '47800557', cost: '1', stock: 9 };
    expect(await shop.cashier.refusal('/products', body)).toBe('403 forbidden');

    await server.admin.patch(`/branches/${shop.branch.id}`, { cashiersAddProducts: true });
    const gum = await shop.cashier.post('/products', body);
    expect(await server.admin.patch(`/products/${gum.id}`, { price: '6' })).toMatchObject({ cost: null, stock: 0 });
    expect((await server.admin.get('/notifications')).items[0]).toMatchObject({
      type: 'barcode_shared',
      refId: gum.id,
    });
  });
});

describe('stock', () => {
  test('receipts, counts and edits are kept as history, and a repeat counts once', async () => {
    const shop = await openShop(server.admin);
    const tea = await shop.product({ stock: 2 });
    const path = `/products/${tea.id}/stock-moves`;
    const receipt = { id: uuid(), kind: 'receive', qty: 10, reason: 'Invoice 7' };
    await Promise.all([server.admin.post(path, receipt), server.admin.post(path, receipt)]);
    server.clock.offsetMs += 1000;
    await server.admin.post(path, { id: uuid(), kind: 'count', qty: 9, reason: 'Broken' });
    server.clock.offsetMs += 1000;
    await server.admin.patch(`/products/${tea.id}`, { stock: -1 });

    expect((await server.admin.get(path)).items).toMatchObject([
      { kind: 'edit', change: -10, stock: -1 },
      { kind: 'count', change: -3, stock: 9, reason: 'Broken' },
      { kind: 'receive', change: 10, stock: 12, userName: server.admin.user.name },
    ]);
    for (const bad of [{ qty: 0 }, { qty: -1 }, { qty: 1.5 }, { reason: ' ' }]) {
      expect(await server.admin.refusal(path, { ...receipt, id: uuid(), ...bad })).toBe('400 invalid_input');
    }
    expect(await server.admin.refusal(`/products/${uuid()}/stock-moves`, undefined, 'GET')).toBe('404 not_found');
  });
});

describe('the change feed', () => {
  test('a phone that follows it during edits, receipts and sales ends with the true catalog', async () => {
    const shop = await openShop(server.admin);
    const shift = await shop.openShift();
    const products = await Promise.all([0, 1, 2, 3, 4, 5].map((n) => shop.product({ name: `Item ${n}` })));
    const held = new Map();
    let cursor = '';
    async function follow() {
      const page = await shop.cashier.get(
        `/catalog/changes?branchId=${shop.branch.id}${cursor && `&cursor=${cursor}`}`,
      );
      for (const [id, name, , , , , price, stock] of page.rows) held.set(id, { name, price, stock });
      cursor = page.cursor;
      return page;
    }

    for (let round = 1; round <= 5; round++) {
      let isWriting = true;
      const writes = products.flatMap((product) => [
        server.admin.patch(`/products/${product.id}`, { price: String(round) }),
        server.admin.post(`/products/${product.id}/stock-moves`, { id: uuid(), kind: 'receive', qty: 3, reason: 'In' }),
        shop.cashier.post('/sales', saleOf(shift, product)),
        shop.product({ name: `New ${round}` }),
      ]);
      const written = Promise.all(writes).finally(() => (isWriting = false));
      while (isWriting) await follow();
      await written;
      await follow();

      const stored = await allProducts(server.admin, shop.branch.id);
      expect(held).toEqual(new Map(stored.map(({ id, name, price, stock }) => [id, { name, price, stock }])));
      expect(held.get(products[0].id).stock).toBe(2 * round);
    }
    expect((await follow()).rows).toEqual([]);
  });

  test('a cursor from another database starts over', async () => {
    const [shop, other] = [await openShop(server.admin), await openShop(server.admin)];
    await shop.product();
    const { cursor } = await server.admin.get(`/catalog/changes?branchId=${other.branch.id}`);
    const page = await server.admin.get(`/catalog/changes?branchId=${shop.branch.id}&cursor=${cursor}`);
    expect(page).toMatchObject({ restart: true, rows: [expect.any(Array)] });
  });
});
