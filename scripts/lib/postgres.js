import { execFileSync } from 'node:child_process';
import { chmodSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { findOrInstall, isRoot, onPath } from './shell.js';

const DEBIAN_HOME = '/usr/lib/postgresql';

function findInitdb() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  return (
    versions.map((version) => join(DEBIAN_HOME, version, 'bin', 'initdb')).findLast(existsSync) ?? onPath('initdb')
  );
}

export const postgresFolder = () =>
  dirname(realpathSync(findOrInstall(findInitdb, 'postgresql', 'Install the PostgreSQL server, with initdb on PATH.')));

/** @returns {Promise<number>} */
export function freePort() {
  return new Promise((resolve) => {
    const server = createServer().listen(0, '127.0.0.1', () => {
      const { port } = /** @type {import('node:net').AddressInfo} */ (server.address());
      server.close(() => resolve(port));
    });
  });
}

/**
 * Starts a throw-away PostgreSQL on a free loopback port.
 * @param {{ durable?: boolean }} [options] Benchmarks want real disk syncs; tests do not.
 */
export async function startPostgres({ durable = false } = {}) {
  const bin = postgresFolder();
  const folder = mkdtempSync(join(tmpdir(), 'retail-crm-postgres-'));
  const data = join(folder, 'data');
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const id = (/** @type {string} */ flag) => Number(execFileSync('id', [flag, 'nobody']));
  const user = isRoot ? { uid: id('-u'), gid: id('-g') } : {};
  if (isRoot) chmodSync(folder, 0o777);

  /** @type {(program: string, ...args: string[]) => unknown} */
  const exec = (program, ...args) => execFileSync(join(bin, program), ['-D', data, ...args], { ...user, cwd: folder });
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 -c fsync=${durable ? 'on' : 'off'}`;
  /** @param {'start' | 'restart' | 'stop'} action */
  const control = (action) =>
    exec('pg_ctl', '-w', '-m', 'immediate', '-l', join(folder, 'log'), '-o', settings, action);

  exec('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  control('start');
  return {
    port,
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: () => control('restart'),
    stop() {
      control('stop');
      rmSync(folder, { recursive: true });
    },
  };
}
