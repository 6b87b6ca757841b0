import { test as base, expect, type Page } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { startServer, type TestServer } from '../../apps/server/src/testing/server.ts';
import { openShop, type Shop } from '../../apps/server/src/testing/shop.ts';

export const WEB_ROOT = fileURLToPath(new URL('../../dist/web', import.meta.url));

interface Fixtures {
  /** Settings for the server. Override it to start a simulator first. */
  serverEnv: Record<string, string>;
  server: TestServer;
  shop: Shop;
  /** Another phone, with storage of its own. */
  newPhone: () => Promise<Page>;
  /** Uncaught errors and outside requests. Any of them fails the test. */
  faults: string[];
}

export function watch(page: Page, faults: string[]) {
  page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
  page.on('request', (request) => {
    if (!/^(data:|blob:|http:\/\/127\.0\.0\.1:)/.test(request.url())) faults.push(`Outside request: ${request.url()}`);
  });
  return page;
}

export const test = base.extend<Fixtures>({
  serverEnv: [{}, { option: true }],

  async server({ serverEnv }, provide, { outputDir }) {
    const server = await startServer({
      env: serverEnv,
      webRoot: WEB_ROOT,
      target: { kind: 'sqlite', file: `${outputDir}/test.db` },
    });
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),
  shop: async ({ server }, provide) => provide(await openShop(server.admin)),

  async faults({ server: _ }, provide) {
    const faults: string[] = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },

  page: ({ page, faults }, provide) => provide(watch(page, faults)),

  async newPhone({ browser, faults }, provide) {
    const phones: Page[] = [];
    await provide(async () => {
      phones.push(watch(await browser.newPage(), faults));
      return phones.at(-1)!;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});

export { expect };
