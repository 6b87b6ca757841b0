import { defineConfig } from 'vitest/config';

/** These run the built command, on both databases. */
const command = 'apps/server/src/cli/*.test.ts';

const server = {
  include: ['apps/server/src/**/*.test.ts', 'tools/**/*.test.ts'],
  exclude: [command],
  // Each file has a server and a database of its own, and loading the code afresh would take a third of the run.
  isolate: false,
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', isolate: false, include: ['packages/core/src/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { ...server, name: 'sqlite' } },
      { test: { ...server, name: 'postgres', globalSetup: 'scripts/lib/postgres-setup.js' } },
      {
        test: {
          ...server,
          name: 'command',
          include: [command],
          exclude: [],
          globalSetup: ['scripts/lib/build-setup.js', 'scripts/lib/postgres-setup.js'],
        },
      },
      { test: { ...server, name: 'till', include: ['apps/mobile/src/**/*.node.test.ts'] } },
      { test: { name: 'deep', include: ['deep/**/*.test.ts'], testTimeout: 3_600_000, hookTimeout: 600_000 } },
    ],
  },
});
