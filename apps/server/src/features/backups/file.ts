import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { open, rename, rm, stat } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { SetupError } from '../../platform/config.ts';

export const FORMAT = 'retail-crm backup 1';
export const UNFINISHED = '.unfinished';

const header = z.object({ format: z.literal(FORMAT), version: z.string(), createdAt: z.string() });

const bytes = z.object({ base64: z.string() }).transform(({ base64 }) => Buffer.from(base64, 'base64'));
const cell = z.union([z.string(), z.number(), z.null(), bytes]);

/** A backup is gzipped lines of JSON: the header, each table followed by its rows, and the count of rows. */
const entry = z.union([
  z.array(cell),
  z.object({ table: z.string(), columns: z.array(z.string()) }),
  z.object({ rows: z.int() }),
  header,
]);
export type Entry = z.output<typeof entry>;
export type Cell = z.output<typeof cell>;

const encodeCell = (value: Cell) => (Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value);

async function* linesOf(entries: AsyncIterable<Entry>) {
  let chunk = '';
  for await (const next of entries) {
    chunk += `${JSON.stringify(Array.isArray(next) ? next.map(encodeCell) : next)}\n`;
    // Each chunk is a trip to zlib's thread, which costs more than a row does.
    if (chunk.length < 2 ** 18) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

export async function* readEntries(file: string): AsyncGenerator<Entry, undefined> {
  const source = createReadStream(file);
  const text = source.pipe(createGunzip());
  source.on('error', (error) => text.destroy(error));
  try {
    for await (const line of createInterface({ input: text })) yield entry.parse(JSON.parse(line));
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw syscall ? new SetupError(`Cannot read ${file}: ${message}`) : damaged(file);
  } finally {
    source.destroy();
  }
}

const damaged = (file: string) => new SetupError(`${file} is damaged or is not a backup. Nothing was changed.`);

/** Reads the file to its end, where gzip checks its sum, and returns its header. */
export async function verify(file: string): Promise<z.output<typeof header>> {
  let [first, last]: (Entry | undefined)[] = [];
  let rows = 0;
  for await (last of readEntries(file)) {
    first ??= last;
    if (Array.isArray(last)) rows++;
  }
  if (!first || !('format' in first) || !last || !('rows' in last) || last.rows !== rows) throw damaged(file);
  return first;
}

/** A slip of the hand must not replace the database itself. */
async function checkReplaceable(file: string): Promise<void> {
  if (!existsSync(file)) return;
  const found = await stat(file);
  if (found.isFile() && found.size === 0) return;
  const entries = readEntries(file);
  const first = await entries.next().catch(() => undefined);
  await entries.return(undefined);
  if (!header.safeParse(first?.value).success)
    throw new SetupError(`${file} exists and is not a backup. Choose another name.`);
}

/** `file` appears, or is replaced, only once the whole backup is on the disk. */
export async function writeEntries(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  await checkReplaceable(file);
  const draft = `${file}.${process.pid}${UNFINISHED}`;
  try {
    await pipeline(linesOf(entries), createGzip({ level: 3 }), createWriteStream(draft, { mode: 0o600 }));
    const written = await open(draft, 'r+');
    await written.sync().finally(() => written.close());
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw syscall ? new SetupError(`The backup to ${file} failed: ${message}`) : error;
  }
}
