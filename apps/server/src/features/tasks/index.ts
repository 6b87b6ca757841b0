import type { Feature } from '../../platform/context.ts';

export const tasks: Feature = { routes: [] };
