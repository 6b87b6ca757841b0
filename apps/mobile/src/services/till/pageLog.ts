import type { Storage } from '../storage';
import { breathe } from './serial';

const FORMAT = 1;
/** A character takes up to three bytes, and Android cannot read back a value of much over a megabyte. */
const PART_CHARACTERS = 300_000;
const APPENDS_BEFORE_COMPACTING = 200;

interface Part<Entry> {
  entries: Entry[];
  /** Only on the last part of a page. */
  cursor: string | null;
}

function* partsOf(entries: Iterable<unknown>, cursor: string): Generator<string> {
  const part = (texts: string[], end: string | null) => `{"entries":[${texts.join()}],"cursor":${JSON.stringify(end)}}`;
  let texts: string[] = [];
  let size = 0;
  for (const entry of entries) {
    const text = JSON.stringify(entry);
    if (size > 0 && size + text.length > PART_CHARACTERS) {
      yield part(texts, null);
      texts = [];
      size = 0;
    }
    texts.push(text);
    size += text.length + 1;
  }
  yield part(texts, cursor);
}

/**
 * A change feed as the phone keeps it: pages appended under numbered keys. Wherever the app is killed,
 * what loads is a run of whole pages with the cursor that follows them. No method throws, because the
 * server can send it all again.
 */
export class PageLog<Entry> {
  private generation = 0;
  private length = 0;
  private appends = 0;
  /** Parts that a full store has not taken yet. A later one written first would leave a hole. */
  private unwritten: string[] = [];
  private mustCompact = false;

  constructor(
    private readonly store: Storage,
    private readonly prefix: string,
  ) {}

  private get headKey() {
    return `${this.prefix}v${FORMAT}:head`;
  }

  private keyOf(index: number, generation = this.generation) {
    return `${this.prefix}v${FORMAT}:${generation}:${index}`;
  }

  /** Hands over what is stored, and returns its cursor. */
  async load(take: (entries: Entry[]) => void): Promise<string | undefined> {
    let cursor: string | undefined;
    try {
      this.generation = Number(await this.store.get(this.headKey));
      let page: Entry[][] = [];
      for (let text; (text = await this.store.get(this.keyOf(this.length + page.length))) !== null;) {
        const part = JSON.parse(text) as Part<Entry>;
        page.push(part.entries);
        if (part.cursor === null) continue;
        for (const entries of page) {
          take(entries);
          if (page.length > 1) await breathe();
        }
        this.length += page.length;
        this.appends += 1;
        cursor = part.cursor;
        page = [];
      }
      await this.sweep();
    } catch {
      this.mustCompact = true;
    }
    return cursor;
  }

  /** `everything` is asked for when the log has grown long, or when `restart` voids what it holds. */
  async append(entries: Entry[], cursor: string, restart: boolean, everything: () => Iterable<Entry>): Promise<void> {
    this.mustCompact ||= restart || ++this.appends > APPENDS_BEFORE_COMPACTING;
    try {
      if (this.mustCompact) return await this.compact(partsOf(everything(), cursor));
      this.unwritten.push(...partsOf(entries, cursor));
      for (const part of [...this.unwritten]) {
        await this.store.set(this.keyOf(this.length), part);
        this.length += 1;
        this.unwritten.shift();
      }
    } catch {
      // The next append takes up what is left.
    }
  }

  /** What was stored is gone, so the next append writes everything. */
  noteErased(): void {
    this.mustCompact = true;
  }

  private async compact(parts: Iterable<string>): Promise<void> {
    await this.sweep();
    const generation = this.generation + 1;
    let length = 0;
    for (const part of parts) await this.store.set(this.keyOf(length++, generation), part);
    await this.store.set(this.headKey, String(generation));
    Object.assign(this, { generation, length, appends: 0, unwritten: [], mustCompact: false });
    await this.sweep();
  }

  /** Removes older generations and formats, and what a kill left half written. */
  private async sweep(): Promise<void> {
    const live = new Set([this.headKey, ...Array.from({ length: this.length }, (_, index) => this.keyOf(index))]);
    const dead = (await this.store.keys()).filter((key) => key.startsWith(this.prefix) && !live.has(key));
    if (dead.length > 0) await this.store.remove(...dead);
  }
}
