import { afterAll, beforeAll } from 'vitest';
import { startServer, type TestServer } from './server.ts';

/** One server for a test file. Its fields are there once the tests start. */
export function serverForTests(options?: Parameters<typeof startServer>[0]): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.close());
  return server;
}
