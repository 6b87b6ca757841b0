const OUT_OF_VIEW_MS = 1000;

/** A camera reports a code many times a second. The result says whether a report is a new showing. */
export function createSightings(): (code: string, atMs: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, atMs) => {
    for (const [seen, seenAt] of lastSeen) if (atMs - seenAt > OUT_OF_VIEW_MS) lastSeen.delete(seen);
    const isNew = !lastSeen.has(code);
    lastSeen.set(code, atMs);
    return isNew;
  };
}
