import type { Courier } from './courier';

const POLL_MS = 10_000;
/** Lets the screen show a save before the work of sending it begins. */
const AFTER_SAVE_MS = 200;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 20_000;

/**
 * Syncs after each save and every few seconds, backing off while it fails. It never waits to be told
 * that the network is back, because phones often fail to say so.
 */
export function schedule(courier: Pick<Courier, 'sync'>, isWanted: () => boolean) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let state: 'idle' | 'running' | 'runAgain' | 'stopped' = 'idle';

  async function run(): Promise<void> {
    if (state === 'running') state = 'runAgain';
    if (state !== 'idle') return;
    state = 'running';
    const succeeded = !isWanted() || (await courier.sync());
    failures = succeeded ? 0 : failures + 1;
    finish();
  }

  function finish(): void {
    if (state === 'stopped') return;
    const backoff = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1));
    const delay = failures > 0 ? backoff : state === 'runAgain' ? 0 : POLL_MS;
    state = 'idle';
    runIn(delay);
  }

  function runIn(delay: number): void {
    clearTimeout(timer);
    if (state !== 'stopped') timer = setTimeout(() => void run(), delay);
  }

  runIn(0);
  return {
    /** There is something new to send. While the server is away, that waits for the next retry. */
    nudge(): void {
      if (failures === 0) runIn(AFTER_SAVE_MS);
    },
    /** There is reason to think that the server is back. */
    wake(): void {
      failures = 0;
      runIn(0);
    },
    stop(): void {
      state = 'stopped';
      clearTimeout(timer);
    },
  };
}
