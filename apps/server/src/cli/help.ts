import type { z } from 'zod';
import { features } from '../features/index.ts';
import { serverSettings } from '../platform/config.ts';
import { commands } from './commands.ts';

const row = (name: string, text: string) => `  ${name.padEnd(26)} ${text}`;

function settingRow([name, schema]: [string, z.ZodType]): string {
  const fallback = schema.safeParse(undefined).data as string | number | undefined;
  return row(name, [schema.description, fallback !== undefined && `[${fallback}]`].filter(Boolean).join(' '));
}

export function help(): string {
  const settings = [serverSettings, ...features.flatMap((feature) => feature.settings ?? [])];
  return [
    'Usage: retail-crm [command]    In a checkout: npm start -- [command]',
    '\nCommands',
    ...Object.entries(commands).map(([name, { operand = '', summary }]) => row(`${name} ${operand}`, summary)),
    '\nSettings, read from the environment [default]',
    ...settings.flatMap(({ shape }) => Object.entries<z.ZodType>(shape).map(settingRow)),
  ].join('\n');
}
