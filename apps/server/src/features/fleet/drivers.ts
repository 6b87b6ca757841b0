import type { Page, PageQuery } from '@crm/core/contract';
import type { DriverChoice, DriverFilter, FleetCar, FleetDriver } from '@crm/core/fleet';
import { fromMinor, toMinor, toMoney } from '@crm/core/money';
import { queryTerms, searchKey } from '@crm/core/search';
import { sql, type Expression, type SqlBool } from 'kysely';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { fromJsonOrNull, type Bit, type Database } from '../../platform/database.ts';
import { paginate } from '../../platform/paging.ts';
import type { ParkCar, ParkDriver } from '../../providers/yandex-fleet/index.ts';

export interface DriverRow {
  id: string;
  name: string;
  callSign: string;
  callSignKey: string;
  /** Each as "+digits ", so that one can be matched whole. */
  phones: string;
  searchKey: string;
  status: string;
  workStatus: string;
  balance: number;
  car: string | null;
  license: string;
  addedAt: string | null;
  fetchedAt: string;
  /** A posting has changed the balance since it was read. */
  stale: Bit;
}

declare module '../../platform/database.ts' {
  interface Tables {
    fleet_drivers: DriverRow;
  }
}

const digitsOf = (text: string) => text.replace(/\D/g, '');

/** Case, spaces, dashes and the script of a look-alike letter do not tell two call signs apart. */
const callSignKey = (text: string) =>
  text
    .toUpperCase()
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/[АВСЕНКМОРТХУ]/g, (letter) => 'ABCEHKMOPTXY'.charAt('АВСЕНКМОРТХУ'.indexOf(letter)));

/** A phone as "+digits". One without a country code is Uzbek, and may have the old trunk prefix 8. */
export function fullPhone(text: string): string | undefined {
  if (!/^[\d\s()+.-]+$/.test(text)) return undefined;
  const digits = digitsOf(text);
  return [text, digits.replace(/^8(?=\d{9}$)/, ''), `+${digits}`]
    .map((spelling) => parsePhoneNumberFromString(spelling, 'UZ'))
    .find((phone) => phone?.isPossible())?.number;
}

export function toCar({ id, callsign, brand, model, color, year, number }: ParkCar): FleetCar {
  return { id, callSign: callsign, brand, model, color, year: year ?? null, plate: number };
}

export function toDriverRow(driver: ParkDriver, fetchedAt: string): DriverRow {
  const { driver_profile: profile, accounts, current_status } = driver;
  const name = [profile.last_name, profile.first_name, profile.middle_name].filter(Boolean).join(' ');
  const car = driver.car?.id ? toCar(driver.car) : null;
  const callSign = car?.callSign ?? '';
  return {
    id: profile.id,
    name,
    callSign,
    callSignKey: callSignKey(callSign),
    phones: profile.phones.map((phone) => `+${digitsOf(phone)} `).join(''),
    searchKey: searchKey(`${name} ${callSign}`),
    status: current_status?.status || 'offline',
    workStatus: profile.work_status,
    balance: toMinor(toMoney(accounts[0]?.balance ?? 0)),
    car: car && JSON.stringify(car),
    license: profile.driver_license?.number ?? '',
    addedAt: profile.created_date ?? null,
    fetchedAt,
    stale: 0,
  };
}

export function toDriver(row: DriverRow): FleetDriver {
  const { id, callSign, name, status, workStatus, license, addedAt, fetchedAt } = row;
  const car = fromJsonOrNull<FleetCar>(row.car);
  return {
    driverId: id,
    callSign,
    name,
    phone: row.phones.split(' ', 1).join(''),
    status,
    workStatus,
    balance: fromMinor(row.balance),
    carId: car?.id ?? null,
    car,
    license,
    addedAt,
    fetchedAt,
  };
}

const FILTERS: Record<DriverFilter, Expression<SqlBool>> = {
  onLine: sql`status <> 'offline'`,
  free: sql`status = 'free'`,
  busy: sql`status not in ('offline', 'free')`,
  inDebt: sql`balance < 0`,
};

const sumWhere = (condition: Expression<SqlBool>, value = sql`1`) =>
  sql<number>`coalesce(sum(case when ${condition} then ${value} else 0 end), 0)`;

export const countDrivers = (db: Database) =>
  db
    .selectFrom('fleet_drivers')
    .select([
      sql<number>`count(*)`.as('total'),
      sumWhere(FILTERS.onLine).as('onLine'),
      sumWhere(FILTERS.free).as('free'),
      sumWhere(FILTERS.busy).as('busy'),
      sumWhere(FILTERS.inDebt).as('inDebt'),
    ])
    .executeTakeFirstOrThrow();

export async function sumBalances(db: Database) {
  const { credit, debt } = await db
    .selectFrom('fleet_drivers')
    .select([sumWhere(sql`balance > 0`, sql`balance`).as('credit'), sumWhere(FILTERS.inDebt, sql`-balance`).as('debt')])
    .executeTakeFirstOrThrow();
  return { owedToDrivers: fromMinor(credit), owedByDrivers: fromMinor(debt) };
}

const any = (conditions: Expression<SqlBool>[]) => sql<SqlBool>`(${sql.join(conditions, sql` or `)})`;
const holds = (column: 'phones' | 'searchKey', part: string) => sql<SqlBool>`${sql.ref(column)} like ${`%${part}%`}`;

function isExactly(text: string): Expression<SqlBool> {
  const [key, phone] = [callSignKey(text), fullPhone(text)];
  return any([key ? sql`"callSignKey" = ${key}` : sql`1 = 0`, ...(phone ? [holds('phones', `${phone} `)] : [])]);
}

function isLike(text: string): Expression<SqlBool> {
  const words = queryTerms(text).map((forms) => any(forms.map((form) => holds('searchKey', form))));
  return any([isExactly(text), ...(words.length > 0 ? [sql<SqlBool>`${sql.join(words, sql` and `)}`] : [])]);
}

const everyone = (db: Database) => db.selectFrom('fleet_drivers').selectAll();
/** A fired driver may still hold the car, and so the call sign, of someone who works. */
const employed = (db: Database) => everyone(db).where('workStatus', '!=', 'fired');

type Search = PageQuery & { q?: string };

export function searchDrivers(db: Database, { q, filter, ...page }: Search & { filter?: DriverFilter }) {
  let drivers = filter ? everyone(db).where(FILTERS[filter]) : everyone(db);
  // Fewer digits are a call sign, which would drown among the phones that hold them.
  const isPartOfPhone = q && !/\p{L}/u.test(q) && digitsOf(q).length >= 5;
  if (q) drivers = drivers.where(isPartOfPhone ? any([isLike(q), holds('phones', digitsOf(q))]) : isLike(q));
  return paginate(drivers, page, { by: ['name', 'id'], item: toDriver });
}

/** For cashiers. Part of a phone finds nobody, or phones could be read out a digit at a time. */
export function lookUpDrivers(db: Database, { q, ...page }: Search): Promise<Page<DriverChoice>> {
  return paginate(q ? employed(db).where(isLike(q)) : employed(db), page, {
    by: ['name', 'id'],
    item: ({ id, name, callSign }) => ({ id, name, callSign }),
  });
}

/** The first few drivers whose call sign or phone this is. More than one means that it is ambiguous. */
export async function driversMatching(db: Database, text: string): Promise<FleetDriver[]> {
  return (await employed(db).where(isExactly(text)).orderBy('name').limit(5).execute()).map(toDriver);
}

export async function cachedDriver(db: Database, id: string): Promise<FleetDriver | undefined> {
  const row = await everyone(db).where('id', '=', id).executeTakeFirst();
  return row && toDriver(row);
}
