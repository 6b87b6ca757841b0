import type { Feature } from '../../platform/context.ts';

export const media: Feature = { routes: [] };
