import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runMediaMtx, untilStopped, type RunningProgram } from '../../../apps/server/src/providers/mediamtx/index.ts';
import { freePorts, untilListening } from './ports.ts';
import type { Account } from './speaker.ts';

export interface Programs {
  mediamtx: string;
  ffmpeg: string;
}

export const FULL_WIDTH = 320;
export const LOW_WIDTH = 160;
/** A white marker crosses the black strip at the bottom once in this many seconds of the real clock. */
export const MARKER_CYCLE_S = 60;

const [FULL_PATH, LOW_PATH] = ['Streaming/Channels/101', 'Streaming/Channels/102'];

const PICTURE = [
  `testsrc2=size=${FULL_WIDTH}x180:rate=5,drawbox=y=164:h=16:color=black:t=fill[scene]`,
  'color=white:size=4x16:rate=5,realtime[marker]',
  `[scene][marker]overlay=x='mod(time(0),${MARKER_CYCLE_S})/${MARKER_CYCLE_S}*W':y=164,split[full][copy]`,
  `[copy]scale=${LOW_WIDTH}:-2[low]`,
  'anullsrc=sample_rate=16000:channel_layout=mono[sound]',
].join(';');

const H264 = '-c:v libx264 -preset ultrafast -tune zerolatency -threads 1 -g 5 -qp 18 -pix_fmt yuv420p';
const RTSP = '-f rtsp -rtsp_transport tcp';

/** ffmpeg draws and encodes the picture, and a MediaMTX of its own serves it as a camera would. */
export async function startVideo({ mediamtx, ffmpeg }: Programs, { login, password }: Account) {
  const folder = mkdtempSync(join(tmpdir(), 'retail-crm-camera-'));
  const port = await freePorts(1);
  const address = (path: string) => `rtsp://${login}:${password}@127.0.0.1:${port}/${path}`;
  const config = {
    authInternalUsers: [{ user: login, pass: password, permissions: [{ action: 'publish' }, { action: 'read' }] }],
    hls: false,
    rtsp: true,
    rtspAddress: `127.0.0.1:${port}`,
    rtspTransports: ['tcp'],
    rtspAuthMethods: ['digest'],
    paths: { [FULL_PATH]: {}, [LOW_PATH]: {} },
  };
  const server = await runMediaMtx(mediamtx, folder, config, 'ignore');
  await untilListening(port);

  const outputs = [
    `-map [full] -map [sound] ${H264} -c:a aac ${RTSP} ${address(FULL_PATH)}`,
    `-map [low] ${H264} ${RTSP} ${address(LOW_PATH)}`,
  ].flatMap((output) => output.split(' '));
  let encoder: RunningProgram | undefined;

  async function powerOn() {
    if (encoder) return;
    const args = [
      '-nostdin',
      '-progress',
      'pipe:1',
      '-filter_complex_threads',
      '1',
      '-filter_complex',
      PICTURE,
      ...outputs,
    ];
    const child = spawn(ffmpeg, args, { stdio: ['ignore', 'pipe', 'ignore'] });
    encoder = await untilStopped(child);
    // Its first progress report comes once both streams are published.
    await once(child.stdout, 'data', { signal: AbortSignal.timeout(30_000) });
  }
  async function powerOff() {
    await encoder?.stop();
    encoder = undefined;
  }

  await powerOn();
  return {
    addresses: { sourceUrl: address(FULL_PATH), lowSourceUrl: address(LOW_PATH) },
    powerOn,
    powerOff,
    async close() {
      await powerOff();
      await server.stop();
      rmSync(folder, { recursive: true });
    },
  };
}
