import type { Feature } from '../../platform/context.ts';

export const payme: Feature = { routes: [] };
