import { formatCameraAddress, parseCameraAddress, type cameraInput } from '@crm/core/cameras';
import { found } from '@crm/core/contract';
import { createHash, randomBytes } from 'node:crypto';
import type { z } from 'zod';
import { bit, type Bit, type Database, type Trx } from '../../platform/database.ts';

export interface CameraRow {
  id: string;
  branchId: string;
  userId: string;
  name: string;
  sourceUrl: string;
  lowSourceUrl: string | null;
  hasSpeaker: Bit;
  webPort: number;
  intakeHash: string | null;
}

declare module '../../platform/database.ts' {
  interface Tables {
    cameras: CameraRow;
    branch_recorders: { branchId: string; url: string };
  }
}

export const findCamera = (db: Database, id: string): Promise<CameraRow | undefined> =>
  db.selectFrom('cameras').selectAll().where('id', '=', id).executeTakeFirst();

export const readCamera = async (db: Database, id: string): Promise<CameraRow> => found(await findCamera(db, id));

/** Puts a camera's recognitions and its removal in one order. */
export async function lockCamera(trx: Trx, id: string): Promise<void> {
  found(await trx.updateTable('cameras').set({ id }).where('id', '=', id).returning('id').executeTakeFirst());
}

export const tidyAddress = (address: string): string => formatCameraAddress(found(parseCameraAddress(address)));

/** A field that was left out stays undefined, and an update leaves its column alone. */
export const toColumns = ({
  name,
  sourceUrl,
  lowSourceUrl,
  hasSpeaker,
  webPort,
}: Partial<z.output<typeof cameraInput>>) => ({
  name,
  webPort,
  sourceUrl: sourceUrl && tidyAddress(sourceUrl),
  lowSourceUrl: lowSourceUrl && tidyAddress(lowSourceUrl),
  hasSpeaker: hasSpeaker === undefined ? undefined : bit(hasSpeaker),
});

/** Tickets and intake tokens are stored as hashes, like sessions. */
export const newSecret = (): string => randomBytes(24).toString('base64url');
export const hashOf = (secret: string): string => createHash('sha256').update(secret).digest('base64url');
