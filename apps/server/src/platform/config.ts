import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** A mistake of the operator's. The command prints its message alone, with no stack. */
export class SetupError extends Error {}

/** Reads settings by their schema. One set to an empty string counts as not set. */
export function readSettings<Schema extends z.ZodObject>(schema: Schema, env: Environment): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map(({ path, message }) => `Bad setting ${path.join('.')}: ${message}`).join('\n'),
  );
}

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

export const serverSettings = z.object({
  PORT: z.coerce
    .number('expected a number from 0 to 65535')
    .int()
    .min(0)
    .max(65535)
    .default(3000)
    .describe('Port to listen on'),
  HOST: z.string().default('127.0.0.1').describe('Address to listen on; 0.0.0.0 lets phones reach it'),
  DATA_DIR: z.string().default('./data').describe('Folder of the SQLite database'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'expected postgres://user:password@host/database' })
    .optional()
    .describe('Use this PostgreSQL instead of SQLite'),
  ADMIN_PASSWORD: z
    .string()
    .max(200)
    .optional()
    .describe('Password of the login "admin", read only while there are no users'),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => proxyAddress.safeParse(entry.trim()).success),
      'expected addresses or ranges such as 10.0.0.0/8, separated by commas',
    )
    .default('loopback')
    .describe('Addresses of the reverse proxies whose X-Forwarded-For is believed'),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info')
    .describe('"debug" logs every request'),
});
export type ServerSettings = z.output<typeof serverSettings>;
