import type { Page, PageQuery } from '@crm/core/contract';
import type { FleetOrder, ParkQuery, StatementLine, Turnover } from '@crm/core/fleet';
import { compare, sum, toMoney } from '@crm/core/money';
import { addDays, startOfDay } from '@crm/core/time';
import type { ParkClient, Span } from '../../providers/yandex-fleet/index.ts';

const MAX_PAGES = 10;
/** Top-ups, payouts and the like move a balance but are not earned. */
const NOT_EARNED = new Set(['partner_other', 'platform_other']);

function spanOf({ from, to, timezone }: ParkQuery): Span {
  const end = Date.parse(startOfDay(addDays(to, 1), timezone)) - 1;
  return { from: startOfDay(from, timezone), to: new Date(end).toISOString() };
}

const languageOf = ({ language }: ParkQuery) => (language === 'en' ? 'en' : 'ru');

/** The park has no call for totals, so its transactions are added up by their category's group. */
export async function turnoverOf(client: ParkClient, query: ParkQuery, driverId?: string): Promise<Turnover> {
  const { categories } = await client.categories(languageOf(query));
  const byId = new Map(categories.map((category) => [category.id, category]));
  const groups = new Map<string, { name: string; amounts: string[] }>();
  let cursor = '';
  let pages = 0;
  do {
    const page = await client.transactions(driverId, { span: spanOf(query), limit: 1000, cursor });
    for (const { category_id, category_name, amount } of page.transactions) {
      const { group_id = category_id, group_name = category_name } = byId.get(category_id) ?? {};
      const group = groups.get(group_id) ?? { name: group_name, amounts: [] };
      group.amounts.push(amount);
      groups.set(group_id, group);
    }
    cursor = page.cursor;
  } while (cursor && ++pages < MAX_PAGES);

  const totals = [...groups].map(([id, { name, amounts }]) => ({ id, name, amount: sum(amounts) }));
  return { groups: totals.sort((a, b) => compare(b.amount, a.amount)), complete: !cursor };
}

export async function earningsOf(client: ParkClient, query: ParkQuery, driverId: string) {
  const turnover = await turnoverOf(client, query, driverId);
  const groups = turnover.groups.filter(({ id }) => !NOT_EARNED.has(id));
  const { supply_duration_seconds: secondsOnLine } = await client.hours(driverId, spanOf(query));
  return { ...turnover, groups, total: sum(groups.map(({ amount }) => amount)), secondsOnLine };
}

type Paged = ParkQuery & PageQuery;

export async function statementOf(client: ParkClient, query: Paged, driverId: string): Promise<Page<StatementLine>> {
  const page = await client.transactions(driverId, { ...query, span: spanOf(query), language: languageOf(query) });
  const items = page.transactions.map(({ id, event_at, category_name, description, amount }) => ({
    id,
    at: event_at,
    category: category_name,
    description,
    amount: toMoney(amount),
  }));
  return { items, nextCursor: page.cursor || null };
}

export async function ordersOf(client: ParkClient, query: Paged, driverId: string): Promise<Page<FleetOrder>> {
  const page = await client.orders(driverId, { ...query, span: spanOf(query) });
  const items = page.orders.map(({ id, booked_at, status, address_from, route_points, price }) => ({
    id,
    at: booked_at,
    status,
    from: address_from?.address ?? '',
    to: route_points.at(-1)?.address ?? '',
    price: toMoney(price ?? 0),
  }));
  return { items, nextCursor: page.cursor || null };
}
