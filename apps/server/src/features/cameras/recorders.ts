import { cameraErrors, type Quality, type RecorderStatus } from '@crm/core/cameras';
import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../../platform/context.ts';
import { PATH_PREFIX, recorderAt, type PathSettings, type Recorder } from '../../providers/mediamtx/index.ts';
import { ffmpegOf, settingsOf } from './settings.ts';
import type { CameraRow } from './store.ts';

type Sources = Pick<CameraRow, 'id' | 'sourceUrl' | 'lowSourceUrl'>;

/** Made from our own id, so nothing that an admin types becomes a path or a folder on the recorder. */
export const pathOf = ({ id, lowSourceUrl }: Sources, quality: Quality = 'full'): string =>
  `${PATH_PREFIX}${id}${quality === 'economy' && lowSourceUrl ? '-low' : ''}`;

function pathsOf(camera: Sources): [string, PathSettings][] {
  const paths: [string, PathSettings][] = [
    [pathOf(camera), { source: camera.sourceUrl, record: true, sourceOnDemand: false }],
  ];
  if (camera.lowSourceUrl) {
    paths.push([pathOf(camera, 'economy'), { source: camera.lowSourceUrl, record: false, sourceOnDemand: true }]);
  }
  return paths;
}

async function addressesOf(context: Context, branchId: string) {
  const own = await context.db
    .selectFrom('branch_recorders')
    .selectAll()
    .where('branchId', '=', branchId)
    .executeTakeFirst();
  return { own: own?.url, url: own?.url ?? settingsOf(context).RECORDER_URL };
}

export async function recorderOf(context: Context, { branchId }: CameraRow): Promise<Recorder> {
  const { url } = await addressesOf(context, branchId);
  if (!url) throw cameraErrors.recorder_not_set();
  return recorderAt(url);
}

const fails = (attempt: Promise<unknown>) => attempt.then(() => false).catch(() => true);

export async function recorderStatusOf(context: Context, branchId: string): Promise<RecorderStatus> {
  const { own, url } = await addressesOf(context, branchId);
  const ownHost = own ? recorderAt(own).host : null;
  if (!url) return { ownHost, problem: 'recorder_not_set' };
  if (await fails(recorderAt(url).paths())) return { ownHost, problem: 'recorder_unreachable' };
  return { ownHost, problem: (await fails(ffmpegOf(context).check())) ? 'ffmpeg_missing' : null };
}

async function wantedPaths(context: Context, recorder: Recorder): Promise<Map<string, PathSettings>> {
  const { RECORDER_URL } = settingsOf(context);
  const cameras = await context.db
    .selectFrom('cameras')
    .leftJoin('branch_recorders', 'branch_recorders.branchId', 'cameras.branchId')
    .select(['id', 'sourceUrl', 'lowSourceUrl', 'url'])
    .execute();
  const isHere = (url: string | undefined) => !!url && new URL(url).host === recorder.host;
  return new Map(cameras.filter(({ url }) => isHere(url ?? RECORDER_URL)).flatMap(pathsOf));
}

async function bringInLine(context: Context, recorder: Recorder): Promise<void> {
  // In this order, a camera that another process adds meanwhile is never taken for a leftover.
  const present = await recorder.paths();
  const wanted = await wantedPaths(context, recorder);
  // One refused path must not keep the other cameras from recording.
  const apply = async (path: string, change: Promise<unknown>) => {
    if (await fails(change)) context.log.warn({ recorder: recorder.host, path }, 'the recorder did not take a change');
  };
  for (const [path, settings] of wanted) {
    if (!present.has(path)) await apply(path, recorder.addPath(path, settings));
    else if (!isDeepStrictEqual(present.get(path), settings)) await apply(path, recorder.changePath(path, settings));
  }
  for (const path of present.keys()) {
    if (path.startsWith(PATH_PREFIX) && !wanted.has(path)) await apply(path, recorder.removePath(path));
  }
}

/** A recorder that is down is no error here: the next round finds it again. */
async function syncAt(context: Context, url: string | undefined): Promise<void> {
  if (!url) return;
  const recorder = recorderAt(url);
  if (await fails(bringInLine(context, recorder))) context.log.debug({ recorder: recorder.host }, 'recorder is down');
}

export async function syncBranch(context: Context, branchId: string): Promise<void> {
  await syncAt(context, (await addressesOf(context, branchId)).url);
}

/** MediaMTX forgets its cameras when it restarts, so this runs regularly. */
export async function syncRecorders(context: Context): Promise<void> {
  const own = await context.db.selectFrom('branch_recorders').select('url').execute();
  const urls = new Set([settingsOf(context).RECORDER_URL, ...own.map(({ url }) => url)]);
  await Promise.all([...urls].map((url) => syncAt(context, url)));
}

export async function moveBranch(context: Context, branchId: string, url: string | null): Promise<void> {
  const { db } = context;
  const before = await addressesOf(context, branchId);
  if (url) {
    await db
      .insertInto('branch_recorders')
      .values({ branchId, url })
      .onConflict((conflict) => conflict.column('branchId').doUpdateSet({ url }))
      .execute();
  } else {
    await db.deleteFrom('branch_recorders').where('branchId', '=', branchId).execute();
  }
  await syncAt(context, before.url);
  await syncBranch(context, branchId);
}
