import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import { ffmpegProgram } from './ffmpeg.js';
import { onPath, stop } from './shell.js';

const VERSION = '1.17.1';
const PREFIX = join(homedir(), '.cache', 'retail-crm', `mediamtx-${VERSION}`);

const find = () => process.env.MEDIAMTX || (onPath('mediamtx') ?? [join(PREFIX, 'bin', 'mediamtx')].find(existsSync));

/** Finds MediaMTX, installing it into the user's cache first if it is missing and micromamba is there. */
export function obtainMediaMtx() {
  if (!find() && onPath('micromamba')) {
    mkdirSync(dirname(PREFIX), { recursive: true });
    const args = ['create', '--yes', '--quiet', '--prefix', PREFIX, '--channel', 'conda-forge', `mediamtx=${VERSION}`];
    spawnSync('micromamba', args, { stdio: 'inherit' });
  }
  return find();
}

const ADVICE =
  `Install MediaMTX ${VERSION} with mediamtx on PATH: its makers' release (bluenviron/mediamtx) or conda-forge's ` +
  'package. With micromamba on PATH this is done for you.';

/** The paths of the two programs that video needs. A missing one is installed where that is possible. */
export const videoPrograms = () => ({
  mediamtx: obtainMediaMtx() ?? stop(ADVICE),
  ffmpeg: ffmpegProgram(),
});
