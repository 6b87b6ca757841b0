import { cameraErrors, parseCameraAddress, type TalkChunk } from '@crm/core/cameras';
import { found } from '@crm/core/contract';
import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../platform/context.ts';
import { bit, type Bit } from '../../platform/database.ts';
import type { Actor } from '../../platform/route.ts';
import { openSpeaker } from '../../providers/hikvision/index.ts';
import { ffmpegOf } from './settings.ts';
import type { CameraRow } from './store.ts';
import { ago } from './tickets.ts';

/*
 * The process that takes a press's first chunk holds the camera's connection. Later chunks may reach
 * any process, so they pass through the database, where they stay only until they are played.
 */
declare module '../../platform/database.ts' {
  interface Tables {
    talks: { cameraId: string; id: string; userId: string; heardAt: string; lastSeq: number; ended: Bit };
    talk_chunks: { cameraId: string; talkId: string; seq: number; audio: string };
  }
}

/** A phone that goes quiet for this long has lost its connection, and the speaker is let go. */
const IDLE_MS = 4000;
/** After this long without a sign of life, the process that held the speaker has died. */
const ABANDONED_MS = 20_000;
/** No microphone gets this far ahead of the speaker. */
const MAX_BACKLOG_BYTES = 4 * 2 ** 20;
const POLL_MS = 40;
/** How long sound that was already received may go on after the last chunk. */
const DRAIN_MS = 15_000;
/** A new press waits this long for the end of the one before. */
const HANDOVER_MS = 2000;

const relays = new WeakMap<Context['db'], Set<{ done: Promise<void>; stop: AbortController }>>();

async function claim(actor: Actor, cameraId: string, { id }: TalkChunk): Promise<boolean> {
  const { db, now, user } = actor;
  const talk = { id, userId: user.id, heardAt: now().toISOString(), lastSeq: -1, ended: bit(false) };
  const abandoned = ago(actor, ABANDONED_MS);
  const claimed = await db
    .insertInto('talks')
    .values({ cameraId, ...talk })
    .onConflict((conflict) => conflict.column('cameraId').doUpdateSet(talk).where('talks.heardAt', '<', abandoned))
    .returning('id')
    .executeTakeFirst();
  return !!claimed;
}

const currentTalk = ({ db }: Context, cameraId: string) =>
  db.selectFrom('talks').selectAll().where('cameraId', '=', cameraId).executeTakeFirst();

function release({ db }: Context, cameraId: string, id: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const held = await trx.deleteFrom('talks').where('cameraId', '=', cameraId).where('id', '=', id).executeTakeFirst();
    if (held.numDeletedRows) await trx.deleteFrom('talk_chunks').where('cameraId', '=', cameraId).execute();
  });
}

async function feed(context: Context, cameraId: string, talkId: string, encoder: Writable, signal: AbortSignal) {
  let heardAt = Date.now();
  while (!signal.aborted && Date.now() - heardAt < IDLE_MS && encoder.writableLength < MAX_BACKLOG_BYTES) {
    // Read first: once a talk shows as ended, all its chunks are there.
    const talk = await currentTalk(context, cameraId);
    const chunks = await context.db
      .deleteFrom('talk_chunks')
      .where((eb) => eb.and({ cameraId, talkId }))
      .returning(['seq', 'audio'])
      .execute();
    for (const { audio } of chunks.sort((a, b) => a.seq - b.seq)) encoder.write(Buffer.from(audio, 'base64'));
    if (talk?.id !== talkId || talk.ended) return;
    if (chunks.length) heardAt = Date.now();
    await sleep(POLL_MS);
  }
}

async function startRelay(context: Context, camera: CameraRow, { id, sampleRate }: TalkChunk): Promise<void> {
  const { host, login, password } = found(parseCameraAddress(camera.sourceUrl));
  const speaker = await openSpeaker({ host, port: camera.webPort, login, password });
  const encoder = await ffmpegOf(context)
    .startVoiceEncoder(sampleRate, speaker.codec)
    .catch(async (error: unknown) => {
      await speaker.close();
      throw error;
    });
  const stop = new AbortController();
  const played = once(encoder, 'close');
  speaker.socket.once('close', () => stop.abort());
  stop.signal.addEventListener('abort', () => {
    encoder.kill('SIGKILL');
    encoder.stdout.destroy();
  });
  encoder.stdout.pipe(speaker.socket, { end: false });

  async function relay() {
    try {
      await feed(context, camera.id, id, encoder.stdin, stop.signal);
    } finally {
      encoder.stdin.end();
      const cutOff = setTimeout(() => stop.abort(), DRAIN_MS);
      await played;
      clearTimeout(cutOff);
      await speaker.close();
      await release(context, camera.id, id);
    }
  }

  const running = relays.get(context.db) ?? new Set();
  const entry = {
    stop,
    done: relay()
      .catch((error: unknown) => context.log.error({ fault: String(error) }, 'talk failed'))
      .finally(() => running.delete(entry)),
  };
  relays.set(context.db, running.add(entry));
}

async function begin(actor: Actor, camera: CameraRow, chunk: TalkChunk): Promise<void> {
  const giveUpAt = Date.now() + HANDOVER_MS;
  while (!(await claim(actor, camera.id, chunk))) {
    const talk = await currentTalk(actor, camera.id);
    if (talk?.id === chunk.id) return;
    if (talk?.ended === 0 || Date.now() > giveUpAt) throw cameraErrors.speaker_busy();
    await sleep(POLL_MS);
  }
  await startRelay(actor, camera, chunk).catch(async (error: unknown) => {
    await release(actor, camera.id, chunk.id);
    throw error;
  });
}

export async function takeChunk(actor: Actor, camera: CameraRow, chunk: TalkChunk): Promise<void> {
  if (!camera.hasSpeaker) throw cameraErrors.no_speaker();
  if (chunk.seq === 0) await begin(actor, camera, chunk);

  const { id, seq, audio, end = false } = chunk;
  await actor.db.transaction().execute(async (trx) => {
    const talk = await trx
      .updateTable('talks')
      .set({ heardAt: actor.now().toISOString() })
      .where((eb) => eb.and({ cameraId: camera.id, id, userId: actor.user.id }))
      .returning(['lastSeq', 'ended'])
      .executeTakeFirst();
    if (talk && seq <= talk.lastSeq) return;
    if (!talk || talk.ended) throw cameraErrors.talk_ended();
    await trx.insertInto('talk_chunks').values({ cameraId: camera.id, talkId: id, seq, audio }).execute();
    await trx
      .updateTable('talks')
      .set({ lastSeq: seq, ended: bit(end) })
      .where('cameraId', '=', camera.id)
      .execute();
  });
}

export async function endTalks({ db }: Context): Promise<void> {
  const running = [...(relays.get(db) ?? [])];
  for (const { stop } of running) stop.abort();
  await Promise.all(running.map(({ done }) => done));
}
