import { pino } from 'pino';
import { beforeAll, describe, expect, test } from 'vitest';
import { signIn } from '../../testing/client.ts';
import { ADMIN_PASSWORD } from '../../testing/server.ts';
import { serverForTests } from '../../testing/setup.ts';
import { hire, openShop, uuid, type Shop } from '../../testing/shop.ts';

const logged: string[] = [];
const server = serverForTests({ log: pino({ level: 'debug' }, { write: (line) => logged.push(line) }) });
let shop: Shop;
beforeAll(async () => void (shop = await openShop(server.admin)));

const PASSWORD = 'Secret-of-the-camera';
const sourceUrl = `rtsp://admin:${PASSWORD}@127.0.0.1:8554/Streaming/Channels/101`;
const fields = (more = {}) => ({ branchId: shop.branch.id, name: 'Door', sourceUrl, hasSpeaker: false, ...more });
const add = (more = {}, by = server.admin) => by.post('/cameras', fields(more));
const stored = (id: string) =>
  server.context.db.selectFrom('cameras').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

async function open(path: string) {
  const response = await fetch(server.url + path);
  return `${response.status} ${(await response.json()).code}`;
}
/** This server has no recorder, so that refusal shows that a ticket was let through. */
const [LET_THROUGH, TURNED_AWAY] = ['409 recorder_not_set', '403 address_expired'];

describe('cameras', () => {
  test('are added once, listed by name and changed field by field', async () => {
    const { branch } = await openShop(server.admin);
    const yard = { id: uuid(), branchId: branch.id, name: 'Yard', lowSourceUrl: `${sourceUrl}2` };
    await Promise.all([add(yard), add(yard), add({ branchId: branch.id })]);
    const { items } = await server.admin.get(`/cameras?branchId=${branch.id}`);
    expect(items).toMatchObject([
      { name: 'Door', hasLowStream: false },
      { name: 'Yard', hasLowStream: true, hasSpeaker: false, webPort: 80 },
    ]);

    expect(await server.admin.patch(`/cameras/${yard.id}`, { hasSpeaker: true })).toMatchObject({
      name: 'Yard',
      hasSpeaker: true,
      hasLowStream: true,
    });
    expect(await server.admin.patch(`/cameras/${yard.id}`, { lowSourceUrl: null })).toMatchObject({
      hasLowStream: false,
    });
    expect((await stored(yard.id)).sourceUrl).toBe(sourceUrl);
    expect((await server.admin.send('PATCH', `/cameras/${yard.id}`, {})).status).toBe(200);
    expect(await server.admin.refusal('/cameras', fields({ branchId: uuid() }))).toBe('404 not_found');
  });

  test('a pasted password with reserved characters is escaped for the recorder', async () => {
    const { id } = await add({ sourceUrl: 'rtsp://admin:p@ss#1$@127.0.0.1:8554/cam?channel=1&subtype=0' });
    expect((await stored(id)).sourceUrl).toBe('rtsp://admin:p%40ss%231%24@127.0.0.1:8554/cam?channel=1&subtype=0');
  });

  test.each(['publisher', 'file:///video.mp4', '-i video.mp4', 'udp://127.0.0.1:1234', 'rtsp://127.0.0.1/a b'])(
    'refuses the source %s',
    async (address) => {
      expect(await server.admin.refusal('/cameras', fields({ sourceUrl: address }))).toBe('400 invalid_input');
      expect(await server.admin.refusal('/cameras', fields({ lowSourceUrl: address }))).toBe('400 invalid_input');
    },
  );

  test('no reply and no log line holds a password or a ticket', async () => {
    const camera = await add();
    const replies = [
      camera,
      await server.admin.get(`/cameras?branchId=${shop.branch.id}`),
      await server.admin.get(`/cameras/${camera.id}`),
      await server.admin.patch(`/cameras/${camera.id}`, { sourceUrl }),
      await server.admin.send('POST', '/cameras', fields({ sourceUrl: `${sourceUrl} x` })),
    ];
    await open(camera.liveUrl);
    expect(JSON.stringify(replies)).not.toMatch(new RegExp(`${PASSWORD}|8554`));
    expect(logged.join()).toContain('/streams/:ticket');
    expect(logged.join()).not.toContain(PASSWORD);
    expect(logged.join()).not.toContain(camera.liveUrl.split('/')[3]);
  });

  test('without a recorder, the branch is told what is missing', async () => {
    const camera = await add();
    expect(await server.admin.get(`/branches/${shop.branch.id}/recorder`)).toEqual({
      problem: 'recorder_not_set',
      ownHost: null,
    });
    expect(await server.admin.refusal(`/cameras/${camera.id}/recordings?date=2026-03-01`, undefined, 'GET')).toBe(
      '409 recorder_not_set',
    );
  });
});

describe('stream addresses', () => {
  const everyAddress = (camera: any) => [
    camera.liveUrl,
    camera.lowUrl,
    camera.liveUrl.replace('index.m3u8', 'video1_seg0.mp4'),
    camera.pictureUrl,
    `${camera.playbackUrl}?from=2026-03-01T10:00:00Z`,
    camera.playbackUrl.replace('index.m3u8', '1772359200000/6000/piece.ts'),
  ];
  const answersTo = async (camera: any) => [...new Set(await Promise.all(everyAddress(camera).map(open)))];

  test('are not given to an employee', async () => {
    const { id } = await add();
    for (const path of [`/cameras/${id}`, `/cameras?branchId=${shop.branch.id}`]) {
      expect(await shop.cashier.refusal(path, undefined, 'GET')).toBe('403 forbidden');
    }
  });

  test('end when their admin signs out, while other sign-ins go on', async () => {
    const phone = await signIn(server.url, 'admin', ADMIN_PASSWORD);
    const [mine, other] = [await add({}, phone), await add()];
    expect(await answersTo(mine)).toEqual([LET_THROUGH]);
    await phone.post('/auth/logout', {});
    expect(await answersTo(mine)).toEqual([TURNED_AWAY]);
    expect(await answersTo(other)).toEqual([LET_THROUGH]);
  });

  test.each([{ role: 'employee' }, { active: false }])('end when their admin becomes %o', async (change) => {
    const deputy = await hire(server.admin, [shop.branch.id], { role: 'admin' });
    const camera = await add({}, deputy);
    await server.admin.patch(`/users/${deputy.user.id}`, change);
    expect(await answersTo(camera)).toEqual([TURNED_AWAY]);
  });

  test('end when the camera is removed', async () => {
    const camera = await add();
    await server.admin.send('DELETE', `/cameras/${camera.id}`);
    expect(await answersTo(camera)).toEqual([TURNED_AWAY]);
  });

  test('end after five minutes unused, and after two hours in any case', async () => {
    const [watched, idle] = [await add(), await add()];
    for (let minutes = 4; minutes < 120; minutes += 4) {
      server.clock.offsetMs += 4 * 60_000;
      expect(await open(watched.liveUrl)).toBe(LET_THROUGH);
      if (minutes === 8) expect(await answersTo(idle)).toEqual([TURNED_AWAY]);
    }
    server.clock.offsetMs += 4 * 60_000;
    expect(await answersTo(watched)).toEqual([TURNED_AWAY]);
  });

  test.each(['..%2Fother%2Findex.m3u8', 'index.m3u8%3Fa=b', 'mediamtx.yml'])('name no file like %s', async (file) => {
    expect(await open((await add()).liveUrl.replace('index.m3u8', file))).toBe('400 invalid_input');
  });
});
