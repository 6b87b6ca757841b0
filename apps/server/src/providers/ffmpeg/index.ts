import { cameraErrors } from '@crm/core/cameras';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';

/** Video work must leave processor time for the tills. */
const inTurn = pLimit(3);
const TIME_LIMIT_MS = 20_000;

const words = (line: string) => line.split(' ');

/** ffmpeg only ever reads and writes pipes, so no name or address reaches its command line. */
export function ffmpegAt(program: string) {
  async function start(args: string[], timeout?: number) {
    const child = spawn(program, [...words('-loglevel quiet -protocol_whitelist pipe'), ...args], {
      stdio: ['pipe', 'pipe', 'ignore'],
      killSignal: 'SIGKILL',
      timeout,
    });
    // It closes its input as soon as it has read enough.
    child.stdin?.on('error', () => undefined);
    await once(child, 'spawn').catch(() => Promise.reject(cameraErrors.ffmpeg_missing()));
    return child;
  }

  const convert = (clip: Buffer, output: string) =>
    inTurn(async () => {
      const child = await start(words(`-threads 1 -f mp4 -i pipe:0 ${output} pipe:1`), TIME_LIMIT_MS);
      child.stdin.end(clip);
      const [bytes] = await Promise.all([buffer(child.stdout), once(child, 'close')]);
      if (child.exitCode !== 0 || !bytes.length) throw cameraErrors.no_video();
      return bytes;
    });

  return {
    async check() {
      (await start(['-version'])).stdout.resume();
    },

    /** The recorder puts the frames from the last keyframe on before a clip's start; `-ss` passes over them. */
    firstFrame: (clip: Buffer) => convert(clip, "-ss 0.01 -frames:v 1 -vf scale='min(640,iw)':-2 -q:v 5 -f mjpeg"),

    /** The picture is copied. Sound is encoded, because G.711 is recorded as PCM, which HLS cannot carry. */
    toSegment: (clip: Buffer, offsetMs: number) =>
      convert(clip, `-copyts -c:v copy -c:a aac -output_ts_offset ${offsetMs / 1000} -f mpegts`),

    /** Turns PCM on its input into 8 kHz G.711 on its output, no faster than a speaker plays it. */
    startVoiceEncoder: (sampleRate: number, codec: 'alaw' | 'mulaw') =>
      start(
        words(
          `-re -probesize 32 -analyzeduration 0 -f s16le -ar ${sampleRate} -ac 1 -i pipe:0 ` +
            `-ar 8000 -flush_packets 1 -f ${codec} pipe:1`,
        ),
      ),
  };
}
