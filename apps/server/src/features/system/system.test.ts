import { beforeAll, expect, test } from 'vitest';
import { endpoints } from '../../testing/access/walk.ts';
import { serverForTests } from '../../testing/setup.ts';

const server = serverForTests();
let document;
beforeAll(async () => void (document = await server.nobody.get('/openapi.json')));

function operationOf(route: string) {
  const [method, path] = route.split(' ');
  return document.paths[path.replace(/:(\w+)/g, '{$1}').replace('*', '{*}')]?.[method.toLowerCase()];
}

/** What scripts and integrations rely on: each route's inputs, with "?" after the optional ones. */
const PROMISED = {
  'GET /health': '',
  'POST /auth/login': 'login password',
  'POST /branches':
    'name timezone countRequired? blindCount? roundingStep? discountCeiling? cashiersAddProducts? scalePrefix?',
  'PATCH /branches/:id': 'name? timezone?',
  'POST /users': 'login password name role branchIds',
  'PATCH /users/:id': 'password? active?',
  'POST /products': 'branchId name price id? article? barcode? barcodes? cost? stock? unit?',
  'PATCH /products/:id': 'price? archived?',
  'GET /products': 'branchId cursor? limit?',
  'GET /products/:id': '',
  'POST /products/import': 'branchId dryRun? file',
  'POST /cash-categories': 'branchId kind name fields templates isTransfer?',
  'POST /shifts': 'id branchId openingCash? openedAt?',
  'POST /sales': 'id shiftId lines method? payments? rounding? debt? createdAt?',
  'POST /cash-operations': 'id shiftId categoryId amount method? number? tariff? comment? driverId? createdAt?',
  'GET /cash-operations': 'shiftId cursor? limit?',
  'POST /cash-operations/:id/retry': '',
  'POST /sales/:id/void': 'id reason',
  'POST /cash-operations/:id/void': 'id reason',
  'POST /returns/:id/void': 'id reason',
  'POST /debts/:id/void': 'id reason',
  'POST /debt-payments/:id/void': 'id reason',
  'POST /returns': 'id shiftId saleId lines',
  'POST /debts': 'id shiftId debtorName? debtorId? amount dueDate phone? priority? cashLent?',
  'GET /debts': 'branchId overdue? cursor? limit?',
  'GET /debts/:id': '',
  'POST /debts/:id/payments': 'id shiftId amount method?',
  'GET /shifts/:id/report': '',
  'POST /shifts/:id/submit': 'id countedCash? closedAt? reason?',
  'POST /shifts/:id/approve': 'version',
  'POST /shifts/:id/reject': 'version reason',
  'POST /sync': 'items',
  'GET /notifications': 'cursor? limit?',
  'POST /tasks': 'branchId title bonus deadline checklist description?',
  'POST /tasks/:id/take': '',
  'POST /tasks/:id/review': '',
  'POST /tasks/:id/accept': '',
  'POST /tasks/:id/return': 'note',
  'PUT /tasks/:id/checklist/:index': 'done',
  'POST /kpi/elements': 'name weight target',
  'POST /kpi/entries': 'userId date elementId value amount?',
  'POST /payroll/adjustments': 'id userId type amount date reason',
  'GET /payroll': 'userId from to',
  'GET /analytics/products': 'from to branchId? cursor? limit?',
  'GET /chat/rooms': 'cursor? limit?',
  'POST /chat/direct': 'userId',
  'GET /chat/rooms/:id/messages': 'cursor? limit?',
  'POST /chat/rooms/:id/messages': 'id text? photoKey?',
  'POST /media': 'file',
  'GET /media/:key': '',
  'GET /fleet/drivers': 'q? cursor? limit?',
  'GET /fleet/transactions': 'cursor? limit?',
  'POST /fleet/transactions': 'id driverId amount type comment?',
  'POST /payme/registers': 'name merchantId key accountField minAmount? maxAmount?',
  'POST /payme/merchant/:registerId': '',
  'GET /payme/receipts': 'cursor? limit?',
  'POST /payme/receipts/:id/retry': '',
  'POST /payme/receipts/:id/cancel': '',
  'POST /payme/receipts/:id/assign': 'driverId',
  'POST /cameras': 'branchId name sourceUrl lowSourceUrl? hasSpeaker',
  'GET /cameras': 'branchId cursor? limit?',
};

test.each(Object.entries(PROMISED))('%s takes its promised inputs and requires no other', (route, promise) => {
  expect(operationOf(route)).toBeDefined();
  const { parameters = [], requestBody } = operationOf(route);
  const query = parameters.filter((parameter) => parameter.in === 'query');
  const { properties = {}, required = [] } = Object.values<any>(requestBody?.content ?? {})[0]?.schema ?? {};
  const inputs = promise.split(' ').filter(Boolean);

  expect([...query.map(({ name }) => name), ...Object.keys(properties)]).toEqual(
    expect.arrayContaining(inputs.map((input) => input.replace('?', ''))),
  );
  expect(inputs).toEqual(
    expect.arrayContaining([...query.flatMap((input) => (input.required ? input.name : [])), ...required]),
  );
});

test('the OpenAPI document has every route, with its summary, its reply and who may call it', () => {
  expect(Object.values<object>(document.paths).flatMap(Object.keys)).toHaveLength(endpoints.size);
  for (const [route, { summary, access }] of endpoints) {
    const security = access === 'public' ? [] : [{ session: [] }];
    expect(operationOf(route), route).toMatchObject({ summary, security, responses: { 200: {}, '4XX': {} } });
  }
  expect(document.info.description).toContain('| overpayment | 409 |');
});

test('answers carry security headers and are not cached', async () => {
  const { headers } = await fetch(`${server.url}/api/health`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
  });
});

test('an unknown or unreadable address gets an error in the usual form', async () => {
  expect(await server.nobody.refusal('/nothing-here')).toBe('404 not_found');
  expect(await server.admin.refusal('/products/%E0%A4%A', undefined, 'GET')).toBe('400 invalid_input');
});
