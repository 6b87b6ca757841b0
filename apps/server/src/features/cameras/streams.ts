import { cameraErrors, PIECE_MS, piecesOf, streamsApi, stretchFrom, type Span } from '@crm/core/cameras';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../platform/context.ts';
import { route } from '../../platform/route.ts';
import { pathOf, recorderOf } from './recorders.ts';
import { ffmpegOf } from './settings.ts';
import type { CameraRow } from './store.ts';
import { cameraOfTicket } from './tickets.ts';

const PLAYLIST_TYPE = 'application/vnd.apple.mpegurl';
const DAY_MS = 86_400_000;
const FRAME_CLIP_MS = 1000;
/** A camera with no recording this recent is shown as having no picture. */
const RECENT_MS = 60_000;

function present<T>(video: T | undefined): T {
  if (!video) throw cameraErrors.no_video();
  return video;
}

export async function frameAt(context: Context, camera: CameraRow, moment: number): Promise<Buffer> {
  const recorder = await recorderOf(context, camera);
  const clip = await recorder.clip(pathOf(camera), { start: moment, end: moment + FRAME_CLIP_MS });
  return ffmpegOf(context).firstFrame(present(clip));
}

/** Cut from the recording, which is there at once; the economy stream would first have to be woken. */
async function recentPicture(context: Context, camera: CameraRow): Promise<Buffer> {
  const now = context.now().getTime();
  const recorder = await recorderOf(context, camera);
  const spans = await recorder.spans(pathOf(camera), { start: now - RECENT_MS, end: now + RECENT_MS });
  const { start, end } = present(spans.at(-1));
  return frameAt(context, camera, Math.max(start, end - FRAME_CLIP_MS));
}

const pictures = new LRUCache<string, Buffer, () => Promise<Buffer>>({
  max: 500,
  ttl: 15_000,
  ignoreFetchAbort: true,
  fetchMethod: (_id, _stale, { context: make }) => make(),
});

/** Each piece is converted by itself, so it is told where it lies on the playlist's clock. */
function playlistOf(stretch: Span): string {
  const pieces = piecesOf(stretch).map(
    ({ start, end }) =>
      `#EXTINF:${(end - start) / 1000},\n${start}/${end - start}/piece.ts?offset=${start - stretch.start}`,
  );
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    '#EXT-X-PLAYLIST-TYPE:VOD',
    `#EXT-X-TARGETDURATION:${PIECE_MS / 1000}`,
    ...pieces,
    '#EXT-X-ENDLIST\n',
  ].join('\n');
}

export const streamRoutes = [
  route(streamsApi.live, async (call) => {
    const { ticket, quality, file } = call.params;
    const camera = await cameraOfTicket(call, ticket);
    const recorder = await recorderOf(call, camera);
    const bytes = present(await recorder.liveFile(pathOf(camera, quality), file, call.query.session));
    return call.reply.type(file.endsWith('.m3u8') ? PLAYLIST_TYPE : 'video/mp4').send(bytes);
  }),

  route(streamsApi.playback, async (call) => {
    const camera = await cameraOfTicket(call, call.params.ticket);
    const from = Date.parse(call.query.from);
    const spans = await (await recorderOf(call, camera)).spans(pathOf(camera), { start: from, end: from + DAY_MS });
    const playlist = playlistOf(present(stretchFrom(spans, from)));
    return call.reply.type(PLAYLIST_TYPE).send(playlist);
  }),

  route(streamsApi.piece, async (call) => {
    const { ticket, start, length } = call.params;
    const camera = await cameraOfTicket(call, ticket);
    const clip = await (await recorderOf(call, camera)).clip(pathOf(camera), { start, end: start + length });
    const segment = await ffmpegOf(call).toSegment(present(clip), call.query.offset);
    return call.reply.type('video/mp2t').send(segment);
  }),

  route(streamsApi.picture, async (call) => {
    const camera = await cameraOfTicket(call, call.params.ticket);
    const picture = await pictures.fetch(camera.id, { context: () => recentPicture(call, camera) });
    return call.reply.type('image/jpeg').send(picture);
  }),
];
