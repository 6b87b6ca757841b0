import { once } from 'node:events';
import { join, resolve } from 'node:path';
import { readSettings, serverSettings, SetupError, type Environment } from '../../platform/config.ts';
import { recorderConfig, runMediaMtx } from '../../providers/mediamtx/index.ts';
import { settingsOf } from './settings.ts';

/** Runs MediaMTX at RECORDER_URL until this process is told to stop. */
export async function runRecorder(env: Environment): Promise<void> {
  const { RECORDER_URL, RECORDING_DAYS, MEDIAMTX } = settingsOf({ env });
  if (!RECORDER_URL) {
    throw new SetupError('Set RECORDER_URL, here and for the server, to http://crm:PASSWORD@127.0.0.1:9996');
  }
  const folder = resolve(join(readSettings(serverSettings, env).DATA_DIR, 'recorder'));
  const config = recorderConfig(RECORDER_URL, RECORDING_DAYS);
  const { child } = await runMediaMtx(MEDIAMTX, folder, config, 'inherit').catch((error: Error) => {
    throw new SetupError(`Install MediaMTX, or set MEDIAMTX to its full path (${error.message}).`);
  });
  console.log(`Recording into ${folder}`);
  // MediaMTX finishes its files on SIGINT.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => child.kill('SIGINT'));
  await once(child, 'close');
  if (child.exitCode !== 0) throw new SetupError('The recorder stopped; its last lines above say why.');
}
