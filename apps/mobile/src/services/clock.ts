import { cache } from './cache';

const KEY = 'clockOffset';
/** Smaller differences are the link's delay, and following them would reorder records made a moment apart. */
const JITTER_MS = 5000;

let offsetMs = 0;

/** The time by the server's clock, as far as the phone knows it. */
export const now = (): Date => new Date(Date.now() + offsetMs);

export async function loadClock(): Promise<void> {
  offsetMs = Number(await cache.get(KEY)) || 0;
}

export function setClock(serverTime: string): void {
  const measured = Date.parse(serverTime) - Date.now();
  if (Math.abs(measured - offsetMs) < JITTER_MS) return;
  offsetMs = measured;
  void cache.set(KEY, String(measured));
}
