import { AppState } from 'react-native';
import { create } from 'zustand';
import { apiOf } from '../api';
import { cacheStore } from '../cacheStore';
import { now, setClock } from '../clock';
import { useConnection } from '../connection';
import { disk } from '../disk';
import { phoneErrors } from '../errors';
import type { Api } from '../http';
import { newId } from '../ids';
import { updateUser, useSession } from '../session';
import { useActiveTab } from '../tab';
import { Catalogs } from './catalog';
import { createEngine, type Engine } from './engine';
import { schedule } from './schedule';

const catalogs = new Catalogs(cacheStore, cacheStore === disk);
const running = new Map<string, ReturnType<typeof startEngine>>();

/** The till of the user who holds the phone. Like `useUser`, it outlasts a sign-out. */
export const useCounter = create<{ engine?: Engine }>(() => ({}));

/** The actions of whoever holds the phone at the moment of the call. */
export const till = {} as Engine['actions'];

function startEngine(userId: string) {
  let isStopped = false;
  // An answer or a write that comes after a sign-out must not bring the cleared data back.
  function checkRunning(): void {
    if (isStopped) throw phoneErrors.offline();
  }
  const api: Api = async (endpoint, input, options) => {
    checkRunning();
    const reply = await apiOf(userId)(endpoint, input, options);
    checkRunning();
    return reply;
  };
  async function set(key: string, value: string): Promise<void> {
    checkRunning();
    await cacheStore.set(key, value);
  }

  const engine = createEngine(
    {
      userId,
      disk,
      cache: { ...cacheStore, set },
      catalogs,
      api,
      now,
      newId,
      onServerTime: setClock,
      onUser: (user) => void updateUser(user),
    },
    () => timer.nudge(),
  );
  const isAtCounter = () => useCounter.getState().engine === engine && AppState.currentState !== 'background';
  const hasWaiting = () => !engine.books.isLoaded || engine.books.outbox.overlay.waiting > 0;
  const timer = schedule(engine.courier, () => isAtCounter() || hasWaiting());

  const stop = () => {
    isStopped = true;
    timer.stop();
  };
  return { engine, wake: () => timer.wake(), stop };
}

/** Every account on the phone has its till running, so a cashier's queue drains after she has handed it on. */
function followSession(): void {
  const { accounts, user } = useSession.getState();
  const wanted = useActiveTab.getState().isActive ? accounts.map((account) => account.user.id) : [];
  for (const [userId, { stop }] of running) {
    if (wanted.includes(userId)) continue;
    stop();
    running.delete(userId);
  }
  for (const userId of wanted) if (!running.has(userId)) running.set(userId, startEngine(userId));

  const next = running.get(user?.id ?? '');
  const previous = useCounter.getState().engine;
  if (!next || next.engine === previous) return;
  Object.assign(till, next.engine.actions);
  useCounter.setState({ engine: next.engine });
  void previous?.books.setAtCounter(false);
  void next.engine.books.setAtCounter(true).then(next.wake);
}

export function wakeTills(): void {
  for (const { wake } of running.values()) wake();
}

export function startTills(): void {
  useSession.subscribe(followSession);
  useActiveTab.subscribe(followSession);
  useConnection.subscribe(({ isOnline }) => isOnline && wakeTills());
  AppState.addEventListener('change', (state) => state === 'active' && wakeTills());
}

export function atCounter(engine = useCounter.getState().engine): Engine {
  if (!engine) throw new Error('The till is for signed-in screens.');
  return engine;
}

export async function selectBranch(branchId: string): Promise<void> {
  await atCounter().books.enterBranch(branchId);
  wakeTills();
}

/** The stock as it will be once the queue is sent. */
export const stockOf = (product: { id: string; stock: number }): number => atCounter().view.stockOf(product);
