export type RefusalParams = Record<string, string | number>;

/** An expected "no": raised by a rule on the phone or the server, and translated by its code. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly params?: RefusalParams,
  ) {
    super(message);
  }
}

/** Every code defined so far, for the OpenAPI document. */
export const errorCatalog = new Map<string, { status: number; message: string }>();

/** `{{sum, money}}` marks an amount, which the app groups by the user's language. */
export function fillTemplate(template: string, params: RefusalParams = {}): string {
  return template.replace(/\{\{(\w+)(?:, money)?\}\}/g, (_, name: string) => String(params[name] ?? ''));
}

export function defineErrors<Code extends string>(table: Record<Code, [status: number, message: string]>) {
  const errors = {} as Record<Code, (params?: RefusalParams) => Refusal>;
  for (const code of Object.keys(table) as Code[]) {
    const [status, message] = table[code];
    errorCatalog.set(code, { status, message });
    errors[code] = (params) => new Refusal(status, code, fillTemplate(message, params), params);
  }
  return errors;
}

export const commonErrors = defineErrors({
  invalid_input: [400, '{{detail}}'],
  period_reversed: [400, 'The period ends before it starts.'],
  not_signed_in: [401, 'Sign in to continue.'],
  forbidden: [403, 'You are not allowed to do this.'],
  not_found: [404, 'This record does not exist.'],
  id_taken: [409, 'This id already belongs to another record.'],
  too_large: [413, 'This is too large. The limit is {{limit}}.'],
  server_fault: [500, 'The server could not complete this. Try again.'],
});

export function found<T>(record: T | null | undefined): T {
  if (record === null || record === undefined) throw commonErrors.not_found();
  return record;
}
