import type { Feature } from '../../platform/context.ts';

export const payroll: Feature = { routes: [] };
