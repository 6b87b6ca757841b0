import type { Recognition } from '@crm/core/cameras';
import { Refusal } from '@crm/core/contract';
import type { ExpressionBuilder, Expression, SqlBool } from 'kysely';
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../../platform/context.ts';
import { bit, type Bit, type Tables, type Trx } from '../../platform/database.ts';
import { deleteImages, storeImage } from '../media/index.ts';
import { settingsOf } from './settings.ts';
import { findCamera, lockCamera } from './store.ts';
import { frameAt } from './streams.ts';
import { ago } from './tickets.ts';

interface RecognitionRow {
  id: string;
  cameraId: string;
  time: string;
  label: string;
  snapshotKey: string | null;
  /** It came without a picture, and one is still to be cut from the recording. */
  awaitsFrame: Bit;
}

declare module '../../platform/database.ts' {
  interface Tables {
    recognitions: RecognitionRow;
  }
}

export interface Sighting {
  label: string;
  time?: string;
  picture?: Buffer;
}

/** A camera repeats its alert every second or so while the cause is in view. */
const REPEAT_MS = 30_000;
const CLOCK_SLACK_MS = 5 * 60_000;
/** The recorder needs a moment to write what it has just seen. */
const RECORDED_AFTER_MS = 3000;
const BATCH = 200;

export const toRecognition = ({ id, cameraId, time, label, snapshotKey }: RecognitionRow): Recognition => ({
  id,
  cameraId,
  time,
  label,
  snapshotUrl: snapshotKey && `/api/media/${snapshotKey}`,
});

const oldestKept = (context: Context) => ago(context, settingsOf(context).RECOGNITION_DAYS * 86_400_000);

async function attach(context: Context, trx: Trx, id: string, picture: Buffer): Promise<void> {
  const snapshotKey = await storeImage(trx, { bytes: picture, at: context.now() });
  await trx.updateTable('recognitions').set({ snapshotKey, awaitsFrame: 0 }).where('id', '=', id).execute();
}

export function addRecognition(context: Context, cameraId: string, sighting: Sighting): Promise<void> {
  const { label, picture, time: told } = sighting;
  // A camera whose clock was never set would otherwise have all that it sees expire at once.
  const isBelievable = told && told >= oldestKept(context) && told <= ago(context, -CLOCK_SLACK_MS);
  const time = isBelievable ? told : context.now().toISOString();
  const shifted = (ms: number) => new Date(Date.parse(time) + ms).toISOString();

  return context.db.transaction().execute(async (trx) => {
    await lockCamera(trx, cameraId);
    const repeated = await trx
      .selectFrom('recognitions')
      .selectAll()
      .where((eb) => eb.and({ cameraId, label }).and(eb.between('time', shifted(-REPEAT_MS), shifted(REPEAT_MS))))
      .executeTakeFirst();
    const row = repeated ?? { id: randomUUID(), cameraId, time, label, snapshotKey: null, awaitsFrame: bit(true) };
    if (!repeated) await trx.insertInto('recognitions').values(row).execute();
    if (picture && !row.snapshotKey) await attach(context, trx, row.id, picture);
  });
}

/** One try each: a moment that was not recorded never will be. */
export async function cutMissingFrames(context: Context, signal: AbortSignal): Promise<void> {
  const { db } = context;
  const due = await db
    .selectFrom('recognitions')
    .selectAll()
    .where('awaitsFrame', '=', 1)
    .where('time', '<', ago(context, RECORDED_AFTER_MS))
    .orderBy('time')
    .limit(BATCH)
    .execute();

  for (const { id, cameraId, time } of due) {
    if (signal.aborted) return;
    const claim = db
      .updateTable('recognitions')
      .set({ awaitsFrame: 0 })
      .where('id', '=', id)
      .where('awaitsFrame', '=', 1);
    const camera = (await claim.executeTakeFirst()).numUpdatedRows && (await findCamera(db, cameraId));
    if (!camera) continue;
    try {
      const picture = await frameAt(context, camera, Date.parse(time));
      await db.transaction().execute(async (trx) => {
        await lockCamera(trx, cameraId);
        const row = await trx.selectFrom('recognitions').select('snapshotKey').where('id', '=', id).executeTakeFirst();
        if (row && !row.snapshotKey) await attach(context, trx, id, picture);
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
}

type Filter = (eb: ExpressionBuilder<Tables, 'recognitions'>) => Expression<SqlBool>;

/** Deletes recognitions with their snapshots. */
export async function dropRecognitions(trx: Trx, filter: Filter): Promise<void> {
  const rows = await trx.deleteFrom('recognitions').where(filter).returning('snapshotKey').execute();
  const keys = rows.flatMap(({ snapshotKey }) => snapshotKey ?? []);
  for (let from = 0; from < keys.length; from += BATCH) await deleteImages(trx, keys.slice(from, from + BATCH));
}

/** In small transactions, so that tills get their turn in between. */
export async function dropOldRecognitions(context: Context, signal: AbortSignal): Promise<void> {
  const { db } = context;
  const old = db.selectFrom('recognitions').select('id').where('time', '<', oldestKept(context)).limit(BATCH);
  while (!signal.aborted && (await old.executeTakeFirst())) {
    await db.transaction().execute((trx) => dropRecognitions(trx, (eb) => eb('id', 'in', old)));
    await setImmediate();
  }
}
