import { beforeAll, expect, test } from 'vitest';
import { pushAlert } from '../../../../../tools/simulators/camera/index.ts';
import { serverForTests } from '../../testing/setup.ts';
import { openShop, type Shop } from '../../testing/shop.ts';
import { dropOldRecognitions } from './recognitions.ts';

const server = serverForTests({ env: { RECOGNITION_DAYS: '7' } });
let shop: Shop;
beforeAll(async () => void (shop = await openShop(server.admin)));

const jpeg = (size: number) => Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.alloc(size, 0xfe)]);
const minutesAgo = (minutes: number) => new Date(server.context.now().getTime() - minutes * 60_000).toISOString();
const inApi = (url: string) => url.replace('/api', '');

async function cameraWithIntake() {
  const camera = { branchId: shop.branch.id, name: 'Gate', sourceUrl: 'rtsp://127.0.0.1/stream', hasSpeaker: false };
  const { id } = await server.admin.post('/cameras', camera);
  const { intakeUrl } = await server.admin.post(`/cameras/${id}/intake`, {});
  return {
    id,
    url: server.url + intakeUrl,
    send: (body: unknown) => server.nobody.send('POST', inApi(intakeUrl), body),
    list: async () => (await server.admin.get(`/cameras/${id}/recognitions`)).items,
  };
}

test("Hikvision's pushes are listed newest first, without heartbeats", async () => {
  const { url, list } = await cameraWithIntake();
  const alerts = [
    { target: 'human', time: minutesAgo(3) },
    { type: 'ANPR', plate: '01A123BC', time: minutesAgo(1) },
    { type: 'linedetection', time: minutesAgo(2) },
    { type: 'videoloss', state: 'inactive' },
    { type: 'heartBeat' },
  ];
  for (const alert of alerts) expect((await pushAlert(url, alert)).status).toBe(200);
  expect(await list()).toMatchObject([
    { label: '01A123BC', time: alerts[1].time, snapshotUrl: null },
    { label: 'linedetection' },
    { label: 'human' },
  ]);
});

test('the largest picture of a push is kept, for admins alone', async () => {
  const { url, list } = await cameraWithIntake();
  await pushAlert(url, { plate: '01A123BC' }, [jpeg(100), jpeg(5000)]);
  const path = inApi((await list())[0].snapshotUrl);
  expect(await server.admin.get(path)).toEqual(jpeg(5000));
  expect((await shop.cashier.send('GET', path)).status).toBe(403);
  expect((await server.nobody.send('GET', path)).status).toBe(401);
});

test('repeats within half a minute are one recognition, which takes a picture that comes later', async () => {
  const { send, list } = await cameraWithIntake();
  const first = { label: 'human', time: minutesAgo(10) };
  await Promise.all([send(first), send(first), send(first)]);
  await send({ label: 'human', time: minutesAgo(9.8), snapshot: jpeg(10).toString('base64') });
  await send({ label: 'human', time: minutesAgo(9) });
  await send({ label: 'vehicle', time: minutesAgo(11) });
  expect(await list()).toMatchObject([
    { label: 'human', snapshotUrl: null },
    { ...first, snapshotUrl: expect.any(String) },
    { label: 'vehicle' },
  ]);
});

test.each(['1971-01-01T00:00:05Z', '2999-01-01T00:00:00Z'])('a clock that says %s is not believed', async (time) => {
  const { send, list } = await cameraWithIntake();
  const before = minutesAgo(0);
  await send({ label: 'human', time });
  const [{ time: stored }] = await list();
  expect(before <= stored && stored <= minutesAgo(0)).toBe(true);
});

test('bad input and a replaced token store nothing', async () => {
  const { id, url, send, list } = await cameraWithIntake();
  const post = async (type: string, body: string) =>
    (await fetch(url, { method: 'POST', headers: { 'content-type': type }, body })).status;
  expect((await send({ label: ' ' })).status).toBe(400);
  expect((await send(undefined)).status).toBe(400);
  expect((await send({ label: 'human', snapshot: btoa('<svg/>') })).status).toBe(400);
  expect(await post('text/xml', '<Other/>')).toBe(400);
  expect(await post('multipart/form-data; boundary=x', 'cut short')).toBe(400);
  expect((await pushAlert(url, { target: 'human' }, [jpeg(3.1 * 2 ** 20)])).status).toBe(413);

  await server.admin.post(`/cameras/${id}/intake`, {});
  expect((await send({ label: 'human' })).status).toBe(403);
  expect(await list()).toEqual([]);
});

test("old recognitions expire with their snapshots, and a removed camera's go at once", async () => {
  const { id, send, list } = await cameraWithIntake();
  const snapshot = jpeg(10).toString('base64');
  await send({ label: 'old', time: minutesAgo(6 * 24 * 60), snapshot });
  await send({ label: 'new', snapshot });
  const paths = (await list()).map(({ snapshotUrl }: any) => inApi(snapshotUrl));
  const statuses = () => Promise.all(paths.map(async (path: string) => (await server.admin.send('GET', path)).status));

  server.clock.offsetMs += 2 * 86_400_000;
  await dropOldRecognitions(server.context, new AbortController().signal);
  expect(await list()).toMatchObject([{ label: 'new' }]);
  expect(await statuses()).toEqual([200, 404]);
  await server.admin.send('DELETE', `/cameras/${id}`);
  expect(await statuses()).toEqual([404, 404]);
});
