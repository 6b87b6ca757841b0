import { toMinor, toMoney } from '@crm/core/money';
import { z } from 'zod';
import { instant, limitUpTo, name, ourPark, span, valid, type Call, type Handlers, type Once } from './calls.ts';
import { ApiError, CATEGORIES, newId, parkMoney, parkTime, type Category, type Park } from './park.ts';

/** How a transaction that the API has accepted ends. */
export interface Fate {
  /** For how long it stays `in_progress`. */
  takesMs?: number;
  failsWith?: string;
}

const newTransaction = z.object({
  park_id: ourPark,
  contractor_profile_id: name.max(100),
  amount: z.string().regex(/^(?=.*[1-9])-?\d+(\.\d{1,4})?$/),
  description: name.max(256),
  version: z.literal(1),
  data: z.object({ kind: z.enum(['topup', 'payout']), fee_amount: name }),
});
const statusQuery = z.object({ park_id: ourPark, contractor_profile_id: name, id: name, version: z.literal('1') });
const oneDriver = z.object({ id: name });
const transactionList = (driver: z.ZodType<{ id: string } | undefined>) =>
  z.object({
    query: z.object({
      park: z.object({ id: ourPark, driver_profile: driver, transaction: z.object({ event_at: span }) }),
    }),
    limit: limitUpTo(1000).default(40),
    cursor: name.optional(),
  });
const orderList = z.object({
  query: z.object({ park: z.object({ id: ourPark, driver_profile: oneDriver, order: z.object({ booked_at: span }) }) }),
  limit: limitUpTo(500),
  cursor: name.optional(),
});
const hoursQuery = z.object({ contractor_profile_id: name, period_from: instant, period_to: instant });

const RIDE_SECONDS = 1800;
const nameOf = (category: Category, language: unknown) => CATEGORIES[category][language === 'ru' ? 2 : 1];
const otherName = (language: unknown) => (language === 'ru' ? 'Прочие платежи' : 'Other payments');

function within<Row extends { at: number; driverId: string }>(rows: Row[], during: z.output<typeof span>, id?: string) {
  return rows
    .filter(({ at, driverId }) => at >= during.from && at <= during.to && (!id || driverId === id))
    .sort((a, b) => b.at - a.at);
}

function pageOf<Row>(rows: Row[], { limit, cursor = '0' }: { limit: number; cursor?: string }) {
  const start = Number(valid(z.string().regex(/^\d+$/), cursor));
  return { rows: rows.slice(start, start + limit), cursor: start + limit < rows.length ? String(start + limit) : '' };
}

export function ledgerHandlers(park: Park, once: Once, fates: Fate[]): Handlers {
  const progress = new Map<string, { status: string; status_description?: string }>();

  const listing =
    (schema: ReturnType<typeof transactionList>) =>
    ({ body, language }: Call) => {
      const { query, ...paging } = valid(schema, body);
      const all = within(park.entries, query.park.transaction.event_at, query.park.driver_profile?.id);
      const { rows, cursor } = pageOf(all, paging);
      const transactions = rows.map(({ id, at, category, amount, description, driverId }) => ({
        id,
        event_at: parkTime(at),
        category_id: category,
        category_name: nameOf(category, language),
        amount: parkMoney(amount),
        currency_code: 'UZS',
        description,
        driver_profile_id: driverId,
      }));
      return { transactions, cursor: cursor || undefined };
    };

  return {
    'POST /v3/parks/driver-profiles/transactions': ({ body, token }) =>
      once(token, () => {
        const { contractor_profile_id, amount, description, data } = valid(newTransaction, body);
        const driver = park.driver(contractor_profile_id);
        const { takesMs, failsWith } = fates.shift() ?? {};
        const id = newId();
        function finish() {
          progress.set(id, failsWith ? { status: 'fail', status_description: failsWith } : { status: 'success' });
          if (failsWith) return;
          park.book(driver.id, `partner_service_external_event_${data.kind}`, toMinor(toMoney(amount)), description);
        }
        progress.set(id, { status: 'in_progress' });
        if (takesMs) setTimeout(finish, takesMs).unref();
        else finish();
        return { id };
      }),

    'GET /v3/parks/driver-profiles/transactions/status'({ query }) {
      const { version, ...asked } = valid(statusQuery, query);
      const state = progress.get(asked.id);
      if (!state) throw new ApiError(404, 'Transaction not found');
      return { ...asked, event_id: asked.id, latest_version: 1, version_info: { version: 1, ...state } };
    },

    'POST /v2/parks/transactions/list': listing(transactionList(z.undefined().optional())),
    'POST /v2/parks/driver-profiles/transactions/list': listing(transactionList(oneDriver)),

    'POST /v2/parks/transactions/categories/list'({ body, language }) {
      valid(z.object({ query: z.object({ park: z.object({ id: ourPark }) }) }), body);
      const categories = (Object.keys(CATEGORIES) as Category[]).map((id) => ({
        id,
        name: nameOf(id, language),
        group_id: CATEGORIES[id][0],
        group_name: CATEGORIES[id][0] === 'partner_other' ? otherName(language) : nameOf(id, language),
      }));
      return { categories };
    },

    'POST /v1/parks/orders/list'({ body }) {
      const { query, ...paging } = valid(orderList, body);
      const all = within(park.orders, query.park.order.booked_at, query.park.driver_profile.id);
      const { rows, cursor } = pageOf(all, paging);
      const orders = rows.map(({ id, at, status, from, to, price }) => ({
        id,
        status,
        booked_at: new Date(at).toISOString().replace('Z', '+00:00'),
        price: parkMoney(price),
        address_from: { address: from },
        route_points: [{ address: to }],
      }));
      return { orders, limit: paging.limit, cursor };
    },

    'GET /v2/parks/contractors/supply-hours'({ query }) {
      const { contractor_profile_id, period_from: from, period_to: to } = valid(hoursQuery, query);
      const rides = within(park.orders, { from, to }, park.driver(contractor_profile_id).id);
      return { supply_duration_seconds: rides.length * RIDE_SECONDS, total_seconds: Math.round((to - from) / 1000) };
    },
  };
}
