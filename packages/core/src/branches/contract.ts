import { z } from 'zod';
import { byId, defineErrors, endpoint, id, pageOf, pageQuery, requiredText } from '../contract/index.ts';
import { amount, money, ZERO } from '../money/index.ts';
import { isTimezone } from '../time/index.ts';

export const branch = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  countRequired: z.boolean(),
  blindCount: z.boolean(),
  roundingStep: amount.nullable(),
  discountCeiling: z.number(),
  cashiersAddProducts: z.boolean(),
  scalePrefix: z.string().nullable(),
});
export type Branch = z.output<typeof branch>;

export const DEFAULT_SETTINGS: Omit<Branch, 'id' | 'name' | 'timezone'> = {
  countRequired: false,
  blindCount: false,
  roundingStep: null,
  discountCeiling: 0,
  cashiersAddProducts: false,
  scalePrefix: null,
};

export const branchErrors = defineErrors({
  timezone_unknown: [400, 'Give a timezone such as Asia/Tashkent.'],
});

export const branchInput = z.object({
  name: requiredText(120),
  timezone: requiredText(64).refine(isTimezone, {
    error: 'Give an IANA timezone such as Asia/Tashkent',
    params: { code: 'timezone_unknown' },
  }),
  countRequired: z.boolean().optional(),
  blindCount: z.boolean().optional(),
  roundingStep: money
    .nullable()
    .transform((step) => (step === ZERO ? null : step))
    .optional(),
  discountCeiling: z.number().min(0).max(100).optional(),
  cashiersAddProducts: z.boolean().optional(),
  scalePrefix: z
    .string()
    .regex(/^\d{1,3}$/, 'Give the one to three digits that start a scale label')
    .nullable()
    .optional(),
});

export const inBranch = z.object({ branchId: id });

export const branchesApi = {
  list: endpoint({
    method: 'GET',
    path: '/branches',
    access: 'staff',
    summary: "List the user's branches; an admin's are all of them",
    query: pageQuery,
    reply: pageOf(branch),
  }),
  create: endpoint({
    method: 'POST',
    path: '/branches',
    access: 'admin',
    summary: 'Create a branch',
    body: branchInput.extend({ id: id.optional() }),
    reply: branch,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/branches/:id',
    access: 'admin',
    summary: "Change a branch's name or settings",
    params: byId,
    body: branchInput.partial(),
    reply: branch,
  }),
};
