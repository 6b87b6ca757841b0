import { spawn, type ChildProcess } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { portOf, type PORT_STEP } from './client.ts';

export const PATH_PREFIX = 'camera-';

/** By default MediaMTX lets anyone on any interface watch and publish, so all that is not needed is turned off. */
export function recorderConfig(url: string, keepDays: number) {
  const address = new URL(url);
  const listen = (server: keyof typeof PORT_STEP) => `${address.hostname}:${portOf(address, server)}`;
  return {
    authInternalUsers: [
      {
        user: address.username,
        pass: `sha256:${createHash('sha256').update(address.password).digest('base64')}`,
        permissions: ['api', 'read', 'playback'].map((action) => ({ action })),
      },
    ],
    api: true,
    apiAddress: listen('api'),
    playback: true,
    playbackAddress: listen('playback'),
    hlsAddress: listen('hls'),
    hlsVariant: 'fmp4',
    // Full quality is being pulled anyway, and this way it starts at once. On-demand sources still sleep.
    hlsAlwaysRemux: true,
    pathDefaults: {
      rtspTransport: 'tcp',
      recordPath: './recordings/%path/%s-%f',
      recordDeleteAfter: `${keepDays * 24}h`,
    },
    // Files expire only while a path matches them, and a removed camera's must expire too.
    paths: { [`~^${PATH_PREFIX}`]: {} },
  };
}

export interface RunningProgram {
  child: ChildProcess;
  stop: () => Promise<void>;
}

export async function untilStopped(child: ChildProcess): Promise<RunningProgram> {
  await once(child, 'spawn');
  const closed = once(child, 'close');
  return {
    child,
    async stop() {
      child.kill();
      await closed;
    },
  };
}

/** Runs MediaMTX in a folder, with every server off that the configuration does not turn on. */
export function runMediaMtx(program: string, folder: string, config: object, output: 'inherit' | 'ignore') {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  // JSON is YAML.
  const settings = JSON.stringify({ rtsp: false, rtmp: false, webrtc: false, srt: false, ...config }, null, 2);
  writeFileSync(join(folder, 'mediamtx.yml'), settings, { mode: 0o600 });
  // Newer releases serve MoQ unless told not to, while 1.17 refuses a file that names it.
  const env = { ...process.env, MTX_MOQ: 'no' };
  return untilStopped(spawn(program, ['mediamtx.yml'], { cwd: folder, env, stdio: ['ignore', output, output] }));
}
