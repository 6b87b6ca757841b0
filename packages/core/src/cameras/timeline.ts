/** A stretch of unbroken recording, in milliseconds since 1970. */
export interface Span {
  start: number;
  end: number;
}

/** Less than this may hold no keyframe. */
const SHORTEST_MS = 1000;
export const LONGEST_MS = 3_600_000;
export const PIECE_MS = 6000;

export const toSpan = ({ start, end }: { start: string; end: string }): Span => ({
  start: Date.parse(start),
  end: Date.parse(end),
});

/** What plays from a moment: up to an hour, ending at the next gap. From inside a gap it is what follows the gap. */
export function stretchFrom(spans: Span[], moment: number): Span | undefined {
  const span = spans.find(({ start, end }) => end - Math.max(start, moment) >= SHORTEST_MS);
  if (!span) return undefined;
  const start = Math.max(span.start, moment);
  return { start, end: Math.min(span.end, start + LONGEST_MS) };
}

export function piecesOf({ start, end }: Span): Span[] {
  const pieces: Span[] = [];
  for (let at = start; end - at >= SHORTEST_MS; at += PIECE_MS)
    pieces.push({ start: at, end: Math.min(at + PIECE_MS, end) });
  return pieces;
}

/** Where a moment lies in a day, from 0 to 1. A day on which the clocks change is not 24 hours long. */
export const shareOf = (day: Span, moment: number): number =>
  Math.min(Math.max((moment - day.start) / (day.end - day.start), 0), 1);

export const momentAt = (day: Span, share: number): number =>
  Math.round(day.start + Math.min(Math.max(share, 0), 1) * (day.end - day.start));
