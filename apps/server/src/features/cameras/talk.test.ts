import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { videoPrograms } from '../../../../../scripts/lib/mediamtx.js';
import { pitchOf, startSpeaker } from '../../../../../tools/simulators/camera/index.ts';
import { freshDatabase, startServer, type TestServer } from '../../testing/server.ts';
import { openShop, uuid } from '../../testing/shop.ts';

const PATIENTLY = { timeout: 30_000 };
const folder = mkdtempSync(join(tmpdir(), 'retail-crm-talk-'));
const speakers: Awaited<ReturnType<typeof startSpeaker>>[] = [];
let server: TestServer, second: TestServer, branchId: string;

beforeAll(async () => {
  const options = { target: await freshDatabase(join(folder, 'talk.db')), env: { FFMPEG: videoPrograms().ffmpeg } };
  server = await startServer(options);
  second = await startServer(options);
  branchId = (await openShop(server.admin)).branch.id;
});
afterAll(async () => {
  await Promise.all([server.close(), second.close()]);
  await Promise.all(speakers.map((speaker) => speaker.close()));
  rmSync(folder, { recursive: true });
});

async function cameraWithSpeaker(fields = {}) {
  const speaker = await startSpeaker({ login: 'admin', password: 'p@ss:word' });
  speakers.push(speaker);
  const sourceUrl = 'rtsp://admin:p@ss:word@127.0.0.1/stream';
  const camera = { branchId, name: 'Till', sourceUrl, hasSpeaker: true, webPort: speaker.port, ...fields };
  return { speaker, path: `/cameras/${(await server.admin.post('/cameras', camera)).id}/talk` };
}

/** One press: the chunks of an unbroken 700 Hz tone, a fifth of a second each. */
function press(sampleRate = 16_000) {
  const id = uuid();
  const length = sampleRate / 5;
  return (seq: number, end = false) => {
    const wave = (_: unknown, n: number) => 12_000 * Math.sin((2 * Math.PI * 700 * (seq * length + n)) / sampleRate);
    const audio = Buffer.from(Int16Array.from({ length }, wave).buffer).toString('base64');
    return { id, seq, sampleRate, audio, end };
  };
}

test.each([
  ['G.711ulaw', 16_000],
  ['G.711alaw', 44_100],
])('a tone reaches a %s speaker whole from %i Hz, through two servers and a repeated chunk', async (format, rate) => {
  const { speaker, path } = await cameraWithSpeaker();
  Object.assign(speaker, { format, isOpen: true });
  const chunk = press(rate);
  for (const seq of [0, 0, 1, 1, 2]) await (seq % 2 ? second : server).admin.post(path, chunk(seq));
  await second.admin.post(path, chunk(3, true));

  await expect.poll(() => speaker.isOpen, PATIENTLY).toBe(false);
  await expect.poll(() => speaker.lastSound().length, PATIENTLY).toBe(0.8 * 8000);
  expect(speaker.heard).toHaveLength(1);
  expect(pitchOf(speaker.lastSound(), format)).toEqual({ hertz: 700, purity: expect.closeTo(1, 1) });
  expect(await server.context.db.selectFrom('talk_chunks').selectAll().execute()).toEqual([]);
});

test('one voice at a time, and a phone that goes quiet lets the speaker go', async () => {
  const { speaker, path } = await cameraWithSpeaker();
  const [mine, theirs] = [press(), press()];
  await server.admin.post(path, mine(0));
  expect(await second.admin.refusal(path, theirs(0))).toBe('409 speaker_busy');

  await expect.poll(async () => (await second.admin.send('POST', path, theirs(0, true))).status, PATIENTLY).toBe(200);
  expect(await server.admin.refusal(path, mine(1))).toBe('409 talk_ended');
  expect(speaker.heard).toHaveLength(2);
});

test('a camera that hangs up ends the talk', async () => {
  const { speaker, path } = await cameraWithSpeaker();
  const chunk = press();
  let seq = 0;
  await server.admin.post(path, chunk(seq));
  speaker.dropConnections();
  await expect.poll(() => server.admin.refusal(path, chunk(++seq)), PATIENTLY).toBe('409 talk_ended');
});

test('each refusal gives its reason and leaves the speaker free', async () => {
  const reasonFor = async (path: string) => (await server.admin.send('POST', path, press()(0, true))).body.message;
  expect(await reasonFor((await cameraWithSpeaker({ hasSpeaker: false })).path)).toMatch(/no speaker/);
  const wrongLogin = await cameraWithSpeaker({ sourceUrl: 'rtsp://admin:wrong@127.0.0.1/stream' });
  expect(await reasonFor(wrongLogin.path)).toMatch(/HTTP 401/);

  const { speaker, path } = await cameraWithSpeaker();
  speaker.format = 'AAC';
  expect(await reasonFor(path)).toMatch(/G\.711/);
  speaker.format = 'G.711ulaw';
  expect(await server.admin.post(path, press()(0, true))).toEqual({ ok: true });
});
