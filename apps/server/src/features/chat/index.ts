import type { Feature } from '../../platform/context.ts';

export const chat: Feature = { routes: [] };
