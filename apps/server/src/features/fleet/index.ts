import type { Feature } from '../../platform/context.ts';

export const fleet: Feature = { routes: [] };
