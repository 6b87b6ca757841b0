import { Refusal } from '@crm/core/contract';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { seededRandom } from '../../../../../server/src/demo/random.ts';
import { endSessions, startSession } from '../../../../../server/src/features/auth/sessions.ts';
import { clientFor } from '../../../../../server/src/testing/client.ts';
import { startServer } from '../../../../../server/src/testing/server.ts';
import { hire, openShop } from '../../../../../server/src/testing/shop.ts';
import { phoneErrors } from '../../errors';
import { serial } from '../serial';
import { audit } from './audit';
import { cashierOf } from './cashier';
import { direct, syncedPhone, type Phone } from './phone';

const STEPS = 80;
const STOCK = 1000;

/** The real server on a database file, so that it can be restarted. */
export async function startWorld() {
  const folder = mkdtempSync(join(tmpdir(), 'retail-crm-simulation-'));
  const start = () => startServer({ target: { kind: 'sqlite', file: join(folder, 'simulation.db') } });
  const world = {
    server: await start(),
    async restart() {
      await world.server.close();
      world.server = await start();
    },
    async close() {
      await world.server.close();
      rmSync(folder, { recursive: true });
    },
  };
  return world;
}

function diceOf(seed: number) {
  const { between, chance } = seededRandom(seed);
  const below = (limit: number) => between(0, limit - 1);
  const hex = (length: number) => Array.from({ length }, () => below(16).toString(16)).join('');
  return {
    below,
    chance,
    pick: <T>(choices: readonly T[]): T => choices[below(choices.length)]!,
    // The seed is part of each id, because schedules share one database.
    id: () => `${seed.toString(16).padStart(8, '0')}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(12)}`,
  };
}

export type Dice = ReturnType<typeof diceOf>;

function badLink(dice: Dice, phone: Phone, meanwhile: () => Promise<void>, network = direct): typeof direct {
  const inTurn = serial();
  return (send, request) =>
    inTurn(async () => {
      if (dice.chance(0.07)) throw phoneErrors.offline();
      if (dice.chance(0.04)) throw new Refusal(dice.pick([408, 429, 500, 503]), 'refused', 'Try later.');
      if (dice.chance(0.1)) await network(send, request);
      const reply = await network(send, request);
      if (dice.chance(0.15) && request.input?.body) await meanwhile();
      if (dice.chance(0.02)) phone.kill();
      if (phone.isDead || dice.chance(request.input?.body ? 0.2 : 0.05)) throw phoneErrors.offline();
      return reply;
    });
}

function fragileDisk(dice: Dice, phone: Phone): Phone['write'] {
  return (change) => {
    if (dice.chance(0.01)) throw new Error('The disk is full');
    if (!dice.chance(0.025)) return change();
    if (dice.chance(0.5)) change();
    phone.kill();
    throw new Error('The app was killed');
  };
}

/**
 * Three phones in one branch, two of them under one login, work through a seeded run of faults. Then
 * the faults stop, and the books must add up. Returns how often each kind of thing happened.
 */
export async function simulate(world: Awaited<ReturnType<typeof startWorld>>, seed: number, network = direct) {
  const dice = diceOf(seed);
  const admin = () => world.server.admin;
  const shop = await openShop(admin(), { cashiersAddProducts: true });
  const products = [];
  for (const price of ['1200.00', '75.50', '990000.00']) products.push(await shop.product({ price, stock: STOCK }));
  const category = await shop.category();
  const loner = await hire(admin(), [shop.branch.id]);

  const { id: shiftId } = await shop.openShift({}, loner);
  const oldDebt = await loner.post('/debts', {
    id: dice.id(),
    shiftId,
    debtorName: 'Old',
    amount: '200',
    dueDate: '2020-01-01',
  });

  const phones: Phone[] = [];
  for (const client of [shop.cashier, shop.cashier, loner]) phones.push(await syncedPhone(client, dice.id));
  const diary = { attempted: new Set([oldDebt.id]), shown: new Map(), voids: new Set<string>(), tally: new Map() };
  const count = (what: string) => diary.tally.set(what, (diary.tally.get(what) ?? 0) + 1);
  const work = (phone: Phone) => cashierOf(phone, dice, diary, category).work().then(count);

  for (const phone of phones) {
    phone.link = badLink(dice, phone, async () => void (await work(phone)), network);
    phone.write = fragileDisk(dice, phone);
  }

  async function signInAgain(phone: Phone) {
    const token = await startSession(world.server.context.db, phone.client.user.id, new Date());
    phone.client = { ...phone.client, ...clientFor(world.server.url, token) };
  }

  async function actAsAdmin() {
    const { items } = await admin().get(`/shifts?branchId=${shop.branch.id}`);
    const shift = dice.pick(items) as any;
    if (shift?.status === 'submitted') {
      const decision = dice.pick(['approve', 'reject']);
      await admin().post(`/shifts/${shift.id}/${decision}`, { version: shift.version, reason: 'Recount' });
    } else if (shift?.status === 'open' && shift.userId !== loner.user.id) {
      await admin().post(`/shifts/${shift.id}/submit`, { id: dice.id(), reason: 'Abandoned' });
    } else {
      await admin().patch(`/products/${dice.pick(products).id}`, { price: `${100 + dice.below(900)}.00` });
    }
  }

  const restartAt = dice.chance(0.25) ? dice.below(STEPS) : -1;
  for (let step = 0; step < STEPS; step++) {
    const phone = dice.pick(phones);
    while (phone.isDead) {
      count('kill');
      await phone.launch();
    }
    if (step === restartAt) {
      await world.restart();
      count('restart');
      for (const one of phones) one.client = { ...one.client, url: world.server.url };
    }

    const roll = dice.below(100);
    if (roll < 68) await work(phone);
    else if (roll < 90) await phone.sync();
    else if (roll < 95) await actAsAdmin();
    else if (roll < 98) phone.driftMs = dice.pick([0, -3 * 86_400_000, 7_200_000]);
    else await endSessions(world.server.context.db, phone.client.user.id);

    if ((phone.engine.courier.problem as Refusal)?.status === 401 && dice.chance(0.7)) {
      count('401');
      await signInAgain(phone);
      await phone.launch();
    }
  }

  for (const phone of phones) {
    phone.link = network;
    phone.write = (change) => change();
    await signInAgain(phone);
    await phone.launch();
  }
  // Until a whole pass sends nothing, since one phone's submission can free another's queue.
  for (let before = -1, queued = 0, passes = 0; passes < 2 || queued !== before; passes++) {
    for (const phone of phones) if (!(await phone.sync())) throw phone.engine.courier.problem;
    [before, queued] = [queued, phones.flatMap((phone) => [...phone.outbox.items()]).length];
  }

  const openingStock = new Map(products.map(({ id }) => [id, STOCK]));
  await audit({ admin: admin(), branchId: shop.branch.id, phones, diary, openingStock, lonerId: loner.user.id });
  return diary.tally;
}
