import { uuid } from '../../shop.ts';
import { ADMIN, ANYONE, type Expectations, type World } from '../expectation.ts';

export function routes(world: World): Expectations {
  const fields = () => ({ branchId: world.branch.id, name: 'Door', sourceUrl: 'rtsp://127.0.0.1/door' });
  const add = () => world.admin.post('/cameras', fields());
  const ofCamera =
    (rest = {}) =>
    async () => ({ params: { id: (await add()).id }, ...rest });
  const ofBranch =
    (rest = {}) =>
    () => ({ params: { id: world.branch.id }, ...rest });

  // This server has no recorder and its cameras no speaker, so a 409 shows that a request was let through.
  const withTicket = (params = {}, query = {}) => ({
    allowed: ANYONE,
    statuses: Object.fromEntries(ANYONE.map((visitor) => [visitor, 409])),
    request: async () => ({ params: { ticket: (await add()).liveUrl.split('/')[3], ...params }, query }),
  });

  return {
    'GET /cameras': { allowed: ADMIN, request: () => ({ query: { branchId: world.branch.id } }) },
    'POST /cameras': { allowed: ADMIN, request: () => ({ body: fields() }) },
    'GET /cameras/:id': { allowed: ADMIN, request: ofCamera() },
    'PATCH /cameras/:id': { allowed: ADMIN, request: ofCamera({ body: { name: 'Yard', webPort: 8080 } }) },
    'DELETE /cameras/:id': { allowed: ADMIN, request: ofCamera() },
    'GET /branches/:id/recorder': { allowed: ADMIN, request: ofBranch() },
    'PUT /branches/:id/recorder': { allowed: ADMIN, request: ofBranch({ body: { url: null } }) },
    'GET /cameras/:id/recordings': {
      allowed: ADMIN,
      statuses: { admin: 409 },
      request: ofCamera({ query: { date: '2026-03-01' } }),
    },
    'GET /cameras/:id/recognitions': { allowed: ADMIN, request: ofCamera() },
    'POST /cameras/:id/intake': { allowed: ADMIN, request: ofCamera() },
    'POST /cameras/:id/talk': {
      allowed: ADMIN,
      statuses: { admin: 409 },
      request: ofCamera({ body: { id: uuid(), seq: 0, sampleRate: 16_000, audio: 'AAAA' } }),
    },
    'POST /recognitions/:token': {
      allowed: ANYONE,
      async request() {
        const { intakeUrl } = await world.admin.post(`/cameras/${(await add()).id}/intake`, {});
        return { params: { token: intakeUrl.split('/').at(-1) }, body: { label: 'human' } };
      },
    },
    'GET /streams/:ticket/live/:quality/:file': withTicket({ quality: 'full', file: 'index.m3u8' }),
    'GET /streams/:ticket/recorded/index.m3u8': withTicket({}, { from: '2026-03-01T10:00:00Z' }),
    'GET /streams/:ticket/recorded/:start/:length/piece.ts': withTicket({ start: 1_772_359_200_000, length: 6000 }),
    'GET /streams/:ticket/picture.jpg': withTicket(),
  };
}
