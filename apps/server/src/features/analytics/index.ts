import type { Feature } from '../../platform/context.ts';

export const analytics: Feature = { routes: [] };
