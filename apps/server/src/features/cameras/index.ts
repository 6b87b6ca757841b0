import type { Feature } from '../../platform/context.ts';

export const cameras: Feature = { routes: [] };
