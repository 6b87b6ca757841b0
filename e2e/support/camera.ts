import { toBuffer } from 'bwip-js/node';
import { execFileSync } from 'node:child_process';
import { renameSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromiumOptions } from '../../scripts/lib/chromium.js';
import { ffmpegProgram } from '../../scripts/lib/ffmpeg.js';

/** Chromium reads this file anew each time a page starts the camera. */
const FILM = join(tmpdir(), `retail-crm-camera-${process.pid}.y4m`);

export function withFakeCamera() {
  const options = chromiumOptions();
  return {
    ...options,
    args: [...options.args, '--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${FILM}`],
  };
}

/** Holds a picture, as PNG bytes, in front of the camera. */
export function holdUp(picture: Buffer) {
  const frame = "pad='max(640,2*ceil(iw/2))':'max(480,2*ceil(ih/2))':(ow-iw)/2:(oh-ih)/2:white,format=yuv420p";
  const input = ['-loglevel', 'error', '-y', '-f', 'png_pipe', '-i', '-'];
  // Chromium may still have the last film mapped, so it is replaced and not overwritten.
  const next = `${FILM}.next.y4m`;
  execFileSync(ffmpegProgram(), [...input, '-vf', `format=rgb24,${frame}`, '-r', '10', next], { input: picture });
  renameSync(next, FILM);
}

export async function holdUpBarcode(text: string, bcid = 'ean13') {
  holdUp(await toBuffer({ bcid, text, scale: 3, padding: 12, backgroundcolor: 'FFFFFF' }));
}
