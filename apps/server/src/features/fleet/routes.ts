import { commonErrors, found } from '@crm/core/contract';
import { fleetApi, fleetErrors, type Posting, type QuickOperation } from '@crm/core/fleet';
import { negate } from '@crm/core/money';
import type { Feature } from '../../platform/context.ts';
import type { Database } from '../../platform/database.ts';
import { paginate } from '../../platform/paging.ts';
import { route, type Actor } from '../../platform/route.ts';
import { startBackground } from './background.ts';
import { countDrivers, driversMatching, searchDrivers, sumBalances } from './drivers.ts';
import { earningsOf, ordersOf, statementOf, turnoverOf } from './ledger.ts';
import { askPark, parkSettings } from './park.ts';
import {
  changePosting,
  findPosting,
  queuePosting,
  retryPosting,
  selectPostings,
  toPosting,
  type PostingOwners,
} from './postings.ts';
import { knownDriver, readingOf } from './refresh.ts';
import { addCar, addDriver, historyOf, linkCar, listCars } from './roster.ts';

const readPosting = async (db: Database, id: string): Promise<Posting> =>
  toPosting(found(await selectPostings(db).where('posting.id', '=', id).executeTakeFirst()));

async function postQuickly(actor: Actor, { id, driverId, amount, type, comment = null }: QuickOperation) {
  const { db, user, now } = actor;
  if (!(await findPosting(db, 'id', id))) {
    await knownDriver(actor, driverId);
    const cause = { id, source: 'quick', refId: id, driverId, comment, userId: user.id } as const;
    await queuePosting(db, { ...cause, amount: type === 'credit' ? amount : negate(amount) }, now());
  }
  const stored = found(await findPosting(db, 'id', id));
  if (stored.userId !== user.id || stored.source !== 'quick') throw commonErrors.id_taken();
  return readPosting(db, id);
}

export const fleetFeature = (owners: PostingOwners): Feature => ({
  settings: parkSettings,
  start: (context) => startBackground(context, owners),
  routes: [
    route(fleetApi.overview, async (call) => ({ ...(await readingOf(call)), ...(await countDrivers(call.db)) })),
    route(fleetApi.drivers, async (call) => {
      await readingOf(call);
      return searchDrivers(call.db, call.query);
    }),
    route(fleetApi.match, async ({ db, query }) => {
      const [driver, ...others] = await driversMatching(db, query.q);
      if (!driver) throw fleetErrors.driver_unknown();
      if (others.length === 0) return driver;
      throw fleetErrors.driver_ambiguous({ names: [driver, ...others].map(({ name }) => name).join(', ') });
    }),
    route(fleetApi.driver, (call) => knownDriver(call, call.params.id)),
    route(fleetApi.earnings, (call) => askPark(call, (park) => earningsOf(park, call.query, call.params.id))),
    route(fleetApi.statement, (call) => askPark(call, (park) => statementOf(park, call.query, call.params.id))),
    route(fleetApi.orders, (call) => askPark(call, (park) => ordersOf(park, call.query, call.params.id))),
    route(fleetApi.history, ({ db, params, query }) => historyOf(db, params.id, query)),

    route(fleetApi.addDriver, (call) => askPark(call, (park) => addDriver(call, park, call.body))),
    route(fleetApi.workRules, async (call) => {
      const { rules } = await askPark(call, (park) => park.workRules());
      return { items: rules.filter((rule) => rule.is_enabled).map(({ id, name }) => ({ id, name })), nextCursor: null };
    }),
    route(fleetApi.cars, (call) => askPark(call, (park) => listCars(park, call.query))),
    route(fleetApi.addCar, (call) => askPark(call, (park) => addCar(park, call.body))),
    route(fleetApi.linkCar, (call) => askPark(call, (park) => linkCar(call, park, call.params.id, call.body.carId))),

    route(fleetApi.finances, async (call) => ({
      ...(await askPark(call, (park) => turnoverOf(park, call.query))),
      ...(await sumBalances(call.db)),
    })),
    route(fleetApi.postings, ({ db, query }) =>
      paginate(selectPostings(db), query, {
        by: ['posting.createdAt', 'posting.id'],
        descending: true,
        item: toPosting,
      }),
    ),
    route(fleetApi.post, (call) => postQuickly(call, call.body)),
    route(fleetApi.retry, async ({ db, params, now }) => {
      const row = found(await findPosting(db, 'id', params.id));
      await changePosting(db, owners, row, (trx) => retryPosting(trx, row.id, now()));
      return readPosting(db, row.id);
    }),
  ],
});
