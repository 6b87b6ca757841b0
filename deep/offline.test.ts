import { afterAll, test } from 'vitest';
import { simulate, startWorld } from '../apps/mobile/src/services/till/testing/simulation.ts';

const world = await startWorld();
afterAll(() => world.close());

test.each(Array.from({ length: 2000 }, (_, index) => index + 1))(
  'offline schedule %i ends with everything stored once or visibly failed',
  (seed) => simulate(world, seed),
);
