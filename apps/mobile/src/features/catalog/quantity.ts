import { readQuantity, type Unit } from '@crm/core/money';
import type { z } from 'zod';
import { errorText } from '@/services/i18n';

/** Reads a typed quantity inside a schema's transform, and files a failure under its field. */
export function quantityIn(context: z.RefinementCtx, field: string, text: string, unit: Unit): number {
  try {
    return readQuantity(text, unit);
  } catch (error) {
    context.addIssue({ code: 'custom', path: [field], input: text, message: errorText(error) });
    return 0;
  }
}
