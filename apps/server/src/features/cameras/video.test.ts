import { dayIn } from '@crm/core/time';
import { execFileSync } from 'node:child_process';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { videoPrograms } from '../../../../../scripts/lib/mediamtx.js';
import {
  FULL_WIDTH,
  LOW_WIDTH,
  MARKER_CYCLE_S,
  pushAlert,
  startCamera,
  startRecorder,
  type StandInCamera,
} from '../../../../../tools/simulators/camera/index.ts';
import { recorderAt } from '../../providers/mediamtx/index.ts';
import { startServer, type TestServer } from '../../testing/server.ts';
import { openShop } from '../../testing/shop.ts';

const programs = videoPrograms();
const PATIENTLY = { timeout: 45_000, interval: 250 };
let device: StandInCamera, recorder: Awaited<ReturnType<typeof startRecorder>>, server: TestServer;
let camera: any, branch: any;

beforeAll(async () => {
  [device, recorder] = await Promise.all([startCamera(programs), startRecorder(programs)]);
  server = await startServer({ env: { RECORDER_URL: recorder.url } });
  ({ branch } = await openShop(server.admin));
  camera = await server.admin.post('/cameras', { branchId: branch.id, name: '../$(door) -y', ...device.settings });
});
afterAll(async () => {
  await server.close();
  await Promise.all([device.close(), recorder.close()]);
});

async function download(path: string, base = server.url) {
  const response = await fetch(new URL(path, base));
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}
const linksIn = (playlist: Buffer) => String(playlist).match(/^[^#\n].*$/gm)!;

const pathsAt = async (url: string) => [...(await recorderAt(url).paths()).keys()].filter((name) => name[0] !== '~');

/** The stand-in's marker in a picture, or in the last frame of a video: the second of the minute when it was filmed. */
function secondShownIn(input: Buffer) {
  const filter = `crop=iw:2:0:ih-8,scale=${FULL_WIDTH}:1`;
  const args = ['-v', 'quiet', '-i', '-', '-vf', filter, '-pix_fmt', 'gray', '-f', 'rawvideo', '-'];
  const row = [...execFileSync(programs.ffmpeg, args, { input }).subarray(-FULL_WIDTH)];
  return (row.indexOf(Math.max(...row)) / FULL_WIDTH) * MARKER_CYCLE_S;
}
function expectToShow(video: Buffer, moment: number) {
  const apart = Math.abs(secondShownIn(video) - ((moment / 1000) % MARKER_CYCLE_S));
  expect(Math.min(apart, MARKER_CYCLE_S - apart)).toBeLessThan(2);
}

const spansOn = async (moment: number) =>
  (await server.admin.get(`/cameras/${camera.id}/recordings?date=${dayIn(moment, branch.timezone)}`)).spans;

async function recordedSpan(seconds: number) {
  const latest = async () => (await spansOn(Date.now())).at(-1) ?? {};
  const length = ({ start, end }: any) => (Date.parse(end) - Date.parse(start)) / 1000;
  await expect.poll(async () => length(await latest()), PATIENTLY).toBeGreaterThan(seconds);
  return Date.parse((await latest()).start);
}

test('live video comes in both qualities, with no trace of the camera or the recorder', async () => {
  await recordedSpan(0);
  const qualities = [
    [camera.liveUrl, FULL_WIDTH],
    [camera.lowUrl, LOW_WIDTH],
  ];
  await Promise.all(
    qualities.map(async ([path, width]) => {
      const index = await download(path);
      const media = await download(linksIn(index)[0], server.url + path);
      expect(String(index)).toContain(`RESOLUTION=${width}x`);
      expect(`${index}${media}`).not.toMatch(new RegExp(`${device.password}|127.0.0.1`));
      expect(String(await download(linksIn(media).at(-1)!, server.url + path))).toContain('moof');
    }),
  );
});

test('the recorder serves nobody without its password', async () => {
  const port = Number(new URL(recorder.url).port);
  const path = `camera-${camera.id}`;
  const addresses = [`${port}/v3/config/paths/list`, `${port + 1}/list?path=${path}`, `${port + 2}/${path}/index.m3u8`];
  for (const address of addresses) expect((await fetch(`http://127.0.0.1:${address}`)).status).toBe(401);
});

test('a recording plays from the moment asked for', async () => {
  const from = (await recordedSpan(5)) + 2500;
  const path = `${camera.playbackUrl}?from=${new Date(from).toISOString()}`;
  const [first] = linksIn(await download(path));
  const [start, length] = first.split('/').map(Number);
  expect(start).toBe(from);
  expectToShow(await download(first, server.url + path), start + length);
});

test('a day without recordings is empty, and runs between the midnights of its branch', async () => {
  expect(await server.admin.get(`/cameras/${camera.id}/recordings?date=2026-03-01`)).toEqual({
    day: { start: '2026-02-28T19:00:00.000Z', end: '2026-03-01T19:00:00.000Z' },
    spans: [],
  });
  expect((await fetch(`${server.url}${camera.playbackUrl}?from=2026-03-01T10:00:00Z`)).status).toBe(404);
});

test('the grid gets a picture, and a recognition without one gets the frame of its moment', async () => {
  const moment = (await recordedSpan(5)) + 3500;
  expect((await download(camera.pictureUrl)).subarray(0, 3).toString('hex')).toBe('ffd8ff');

  const { intakeUrl } = await server.admin.post(`/cameras/${camera.id}/intake`, {});
  await pushAlert(server.url + intakeUrl, { target: 'human', time: new Date(moment).toISOString() });
  const snapshotUrl = async () => (await server.admin.get(`/cameras/${camera.id}/recognitions`)).items[0].snapshotUrl;
  await expect.poll(snapshotUrl, PATIENTLY).toBeTruthy();
  expectToShow(await server.admin.get((await snapshotUrl()).replace('/api', '')), moment);
});

test('a restarted recorder gets its cameras back, and the outage shows as a gap', async () => {
  const before = await recordedSpan(1);
  await recorder.restart();
  await expect.poll(() => recordedSpan(1), PATIENTLY).toBeGreaterThan(before);
  expect(await spansOn(before)).toContainEqual(expect.objectContaining({ start: new Date(before).toISOString() }));
});

test("a branch's cameras follow it to its own recorder, and a removed camera leaves none", async () => {
  const own = await startRecorder(programs);
  try {
    const setRecorder = (url: string | null) => server.admin.put(`/branches/${branch.id}/recorder`, { url });
    const ownHost = new URL(own.url).host;
    const wrongPassword = own.url.replace('crm:', 'crm:wrong');
    expect(await setRecorder(wrongPassword)).toEqual({ problem: 'recorder_unreachable', ownHost });
    expect(await setRecorder(own.url)).toEqual({ problem: null, ownHost });
    expect(await pathsAt(own.url)).toEqual([`camera-${camera.id}`, `camera-${camera.id}-low`]);
    await expect.poll(() => pathsAt(recorder.url), PATIENTLY).toEqual([]);

    await server.admin.send('DELETE', `/cameras/${camera.id}`);
    await expect.poll(() => pathsAt(own.url), PATIENTLY).toEqual([]);
    expect(await setRecorder(null)).toEqual({ problem: null, ownHost: null });
  } finally {
    await own.close();
  }
});
