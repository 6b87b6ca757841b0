import Fastify from 'fastify';
import { PARK_ID, tokenKeeper } from './calls.ts';
import { ledgerHandlers, type Fate } from './ledger.ts';
import { ApiError, Park } from './park.ts';
import { rosterHandlers } from './roster.ts';

export { WORK_RULE } from './roster.ts';

const API_KEY = 'simulated-key';

/** Something that goes wrong with the next call whose path ends in `on`. */
export interface Mishap {
  on: string;
  /** The call takes effect before it goes wrong. */
  applied?: boolean;
  /** An error status, a closed connection, or no answer at all. */
  answer: number | 'drop' | 'hang';
  message?: string;
  /** Goes on until it is taken off the list. */
  lasting?: boolean;
}

/** The calls of the Yandex Fleet API that the server makes, on a loopback port, with the faults it has to survive. */
export async function startFleetSimulator() {
  const park = new Park();
  const options = { replay: 'repeat' as 'repeat' | 'refuse', bindReplaces: true, largestPage: 1000 };
  const mishaps: Mishap[] = [];
  const fates: Fate[] = [];
  const calls: { path: string; at: number; token: unknown }[] = [];
  const once = tokenKeeper(options);
  const handlers = { ...rosterHandlers(park, once, options), ...ledgerHandlers(park, once, fates) };

  const app = Fastify({ forceCloseConnections: true });
  app.setErrorHandler((error: Error, _, reply) => {
    const { status, code } = error instanceof ApiError ? error : { status: 400, code: 'bad_request' };
    return reply.status(status).send({ code, message: error.message });
  });

  for (const [name, handle] of Object.entries(handlers)) {
    const [method = '', path = ''] = name.split(' ');
    app.route({
      method,
      url: path,
      handler({ headers, body, query }, reply) {
        const token = headers['x-idempotency-token'];
        calls.push({ path, at: Date.now(), token });
        if (!headers['x-api-key'] || !headers['x-client-id']) throw new ApiError(401, 'No authorization');
        if (headers['x-api-key'] !== API_KEY || headers['x-client-id'] !== `taxi/park/${PARK_ID}`)
          throw new ApiError(403, 'Invalid client id or API key');
        if (/contractors|vehicles/.test(path) && headers['x-park-id'] !== PARK_ID)
          throw new ApiError(400, 'X-Park-ID is required');

        const run = () => handle({ body, query, token, language: headers['accept-language'] });
        const mishap = mishaps.find(({ on }) => path.endsWith(on));
        if (!mishap) return run();
        if (!mishap.lasting) mishaps.splice(mishaps.indexOf(mishap), 1);
        if (mishap.applied) run();
        if (typeof mishap.answer === 'number') throw new ApiError(mishap.answer, mishap.message ?? 'Try again later');
        reply.hijack();
        if (mishap.answer === 'drop') reply.raw.destroy();
      },
    });
  }

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    park,
    options,
    mishaps,
    /** For the next transactions that are accepted, in order. */
    fates,
    calls,
    /** The server's settings for this park. */
    env: {
      YANDEX_FLEET_URL: url,
      YANDEX_FLEET_PARK_ID: PARK_ID,
      YANDEX_FLEET_API_KEY: API_KEY,
      YANDEX_FLEET_PAUSE_MS: '5',
    },
    close: () => app.close(),
  };
}

export type FleetSimulator = Awaited<ReturnType<typeof startFleetSimulator>>;
