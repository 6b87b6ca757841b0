import { mediaErrors } from '@crm/core/media';
import { fileTypeFromBuffer } from 'file-type';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../platform/database.ts';

interface MediaRow {
  key: string;
  /** The uploader. Null for what the server stored itself, which only admins may see. */
  userId: string | null;
  type: string;
  createdAt: string;
  bytes: Buffer;
}

declare module '../../platform/database.ts' {
  interface Tables {
    media: MediaRow;
  }
}

/** What phones and browsers all draw. SVG is left out because it can carry a script. */
const IMAGE_TYPES = new Set(['image/jpeg', 'image/png', 'image/apng', 'image/webp', 'image/gif']);

/** Stores an image and returns its key. Its type is read from the bytes, never from what the sender claims. */
export async function storeImage(
  db: Database,
  { bytes, at, userId = null }: { bytes: Buffer; at: Date; userId?: string | null },
): Promise<string> {
  const type = (await fileTypeFromBuffer(bytes))?.mime;
  if (!type || !IMAGE_TYPES.has(type)) throw mediaErrors.not_an_image();
  const key = randomUUID();
  await db.insertInto('media').values({ key, userId, type, createdAt: at.toISOString(), bytes }).execute();
  return key;
}

export async function deleteImages(db: Database, keys: string[]): Promise<void> {
  if (keys.length > 0) await db.deleteFrom('media').where('key', 'in', keys).execute();
}

export const findImage = (db: Database, key: string) =>
  db.selectFrom('media').select(['userId', 'type']).where('key', '=', key).executeTakeFirst();
