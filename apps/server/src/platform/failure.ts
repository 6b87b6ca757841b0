import { commonErrors, Refusal, type RefusalParams } from '@crm/core/contract';
import type { Logger } from 'pino';

export interface Failure {
  status: number;
  body: { code: string; message: string; params?: RefusalParams };
}

const DUPLICATE_KEY = new Set(['SQLITE_CONSTRAINT_PRIMARYKEY', 'SQLITE_CONSTRAINT_UNIQUE', '23505']);
/** PostgreSQL's codes for text that is not of its column's type, or a number out of range, as a forged cursor gives. */
const BAD_VALUE = new Set(['22P02', '22003']);

function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const {
    code = '',
    statusCode = 500,
    message = '',
  } = error as { code?: string; statusCode?: number; message?: string };
  if (DUPLICATE_KEY.has(code)) return commonErrors.id_taken();
  if (BAD_VALUE.has(code)) return commonErrors.invalid_input({ detail: 'A value is out of range.' });
  if (statusCode === 413) return commonErrors.too_large({ limit: '4 MB' });
  if (statusCode === 404) return commonErrors.not_found();
  return statusCode >= 400 && statusCode < 500 ? commonErrors.invalid_input({ detail: message }) : undefined;
}

/** What a caller is told of an error. Faults are logged and their details kept back. */
export function toFailure(error: unknown, log: Logger): Failure {
  const refusal = asRefusal(error);
  if (!refusal) log.error({ fault: error instanceof Error ? error.stack : String(error) }, 'request failed');
  const { status, code, message, params } = refusal ?? commonErrors.server_fault();
  return { status, body: { code, message, params } };
}
