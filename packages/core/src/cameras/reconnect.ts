export type Quality = 'full' | 'economy';

/** How long to wait after this many failures in a row: 1, 2, 4 and so on up to 30 s. */
export const reconnectDelayMs = (failures: number): number => Math.min(2 ** (failures - 1), 30) * 1000;

export const suggestsEconomy = (quality: Quality, failures: number): boolean => quality === 'full' && failures >= 3;

/** A cold stream waits for the camera's keyframes, so starting may take much longer than a pause may last. */
const START_LIMIT_MS = 20_000;
const FREEZE_LIMIT_MS = 8000;
/** A stream that plays for a moment and drops again has not recovered. */
const STEADY_AFTER_MS = 10_000;

export type StreamHealth = 'starting' | 'playing' | 'steady' | 'frozen';

/** Judges a stream by its position alone, because players raise no error when the picture freezes. */
export function watchProgress(startedAt: number): (position: number, now: number) => StreamHealth {
  let last = 0;
  let firstMoveAt: number | undefined;
  let lastMoveAt = startedAt;
  return (position, now) => {
    // On Android a live position also falls, as the playlist's window slides on.
    if (position > last) {
      lastMoveAt = now;
      firstMoveAt ??= now;
    }
    last = position;
    if (firstMoveAt === undefined) return now - startedAt >= START_LIMIT_MS ? 'frozen' : 'starting';
    if (now - lastMoveAt >= FREEZE_LIMIT_MS) return 'frozen';
    return lastMoveAt - firstMoveAt >= STEADY_AFTER_MS ? 'steady' : 'playing';
  };
}
