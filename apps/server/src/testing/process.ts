import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { DatabaseTarget } from '../platform/database.ts';

export const BUILT_COMMAND = [
  process.execPath,
  fileURLToPath(new URL('../../../../dist/server/cli/main.js', import.meta.url)),
];

/** The settings that point the command at a database. A SQLite file must be named retail-crm.db. */
export const settingsFor = (target: DatabaseTarget) =>
  target.kind === 'postgres' ? { DATABASE_URL: target.url } : { DATA_DIR: target.file.replace(/[^/\\]+$/, '') };

export interface Launch {
  command?: string[];
  args?: string[];
  env?: Record<string, string | undefined>;
  cwd?: string;
}

/** Runs `retail-crm` with none of this shell's settings, so that it cannot reach a real database or provider. */
export function launch({ command = BUILT_COMMAND, args = [], env, cwd }: Launch) {
  const [program, ...rest] = [...command, ...args];
  const child = spawn(program!, rest, { cwd, env: { PATH: process.env.PATH, PORT: '0', ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));
  return { child, ended, output: () => output };
}

/** The server as a process of its own, once it listens. */
export async function serve(options: Launch) {
  const { child, ended, output } = launch(options);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function look() {
      const address = /Retail CRM is at (\S+)\n/.exec(output())?.[1];
      if (!address) return;
      child.stdout.off('data', look);
      resolve(address);
    });
    void ended.then(() => reject(new Error(`The server did not start:\n${output()}`)));
  });
  return {
    url,
    pid: child.pid!,
    output,
    memoryMb: () => Number(execFileSync('ps', ['-o', 'rss=', '-p', String(child.pid)])) / 1024,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
