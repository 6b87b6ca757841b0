import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PORT_STEP, recorderConfig, runMediaMtx } from '../../../apps/server/src/providers/mediamtx/index.ts';
import { freePorts, untilListening } from './ports.ts';
import type { Programs } from './video.ts';

/** The real recorder, configured as the recorder command does it, on loopback and in a throw-away folder. */
export async function startRecorder({ mediamtx }: Programs) {
  const folder = mkdtempSync(join(tmpdir(), 'retail-crm-recorder-'));
  const steps = Object.values(PORT_STEP);
  const port = await freePorts(steps.length);
  const url = `http://crm:${randomBytes(12).toString('hex')}@127.0.0.1:${port}`;

  async function start() {
    const started = await runMediaMtx(mediamtx, folder, recorderConfig(url, 1), 'ignore');
    for (const step of steps) await untilListening(port + step);
    return started;
  }

  let running = await start();
  return {
    url,
    async restart() {
      await running.stop();
      running = await start();
    },
    async close() {
      await running.stop();
      rmSync(folder, { recursive: true });
    },
  };
}
