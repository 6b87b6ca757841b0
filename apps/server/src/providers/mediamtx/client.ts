import { cameraErrors, type Span } from '@crm/core/cameras';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';

/** One recorder address stands for MediaMTX's three servers, on ports that follow one another. */
export const PORT_STEP = { api: 0, playback: 1, hls: 2 };

export const portOf = (address: URL, server: keyof typeof PORT_STEP): number =>
  Number(address.port || 80) + PORT_STEP[server];

/** The first playlist of a cold stream waits for the camera and for a few keyframes. */
const TIMEOUT_MS = { api: 4000, playback: 20_000, hls: 25_000 };

const pathSettings = z.object({ source: z.string(), record: z.boolean(), sourceOnDemand: z.boolean() });
export type PathSettings = z.output<typeof pathSettings>;

const pathList = z.object({ items: z.array(pathSettings.extend({ name: z.string() })) });
const spanList = z.array(z.object({ start: z.string(), duration: z.number() }));

/** MediaMTX offers a new stream after two segments, and Chromium's player fails on fewer than three. */
const isTooShort = (playlist: Buffer) => [1, 2].includes(playlist.toString().split('#EXTINF').length - 1);

const iso = (moment: number) => new Date(moment).toISOString();

/** MediaMTX's error texts may hold a disk path or a camera's password, so none is ever passed on. */
export function recorderAt(url: string) {
  const address = new URL(url);
  const authorization = `Basic ${btoa(`${address.username}:${address.password}`)}`;

  async function send(server: keyof typeof PORT_STEP, path: string, init: RequestInit = {}) {
    try {
      const response = await fetch(`http://${address.hostname}:${portOf(address, server)}${path}`, {
        ...init,
        headers: { authorization },
        signal: AbortSignal.timeout(TIMEOUT_MS[server]),
      });
      return { status: response.status, bytes: Buffer.from(await response.arrayBuffer()) };
    } catch {
      throw cameraErrors.recorder_unreachable();
    }
  }

  /** Undefined when there is no such video: MediaMTX says 404, or 400 for a path that never recorded. */
  async function video(server: 'playback' | 'hls', path: string) {
    const { status, bytes } = await send(server, path);
    if (status === 401) throw cameraErrors.recorder_unreachable();
    return status === 200 && bytes.length ? bytes : undefined;
  }

  async function configure(method: string, action: string, body?: PathSettings) {
    const { status, bytes } = await send('api', `/v3/config/paths/${action}`, { method, body: JSON.stringify(body) });
    if (status !== 200) throw cameraErrors.recorder_unreachable();
    return bytes;
  }

  function read<Schema extends z.ZodType>(schema: Schema, bytes: Buffer): z.output<Schema> {
    try {
      return schema.parse(JSON.parse(bytes.toString()));
    } catch {
      throw cameraErrors.recorder_unreachable();
    }
  }

  return {
    host: address.host,

    async paths(): Promise<Map<string, PathSettings>> {
      const { items } = read(pathList, await configure('GET', 'list?itemsPerPage=10000'));
      return new Map(items.map(({ name, ...settings }) => [name, settings]));
    },
    addPath: (name: string, settings: PathSettings) => configure('POST', `add/${name}`, settings),
    changePath: (name: string, settings: PathSettings) => configure('PATCH', `patch/${name}`, settings),
    removePath: (name: string) => configure('DELETE', `delete/${name}`),

    /** From 1.18 on, MediaMTX adds a viewer's `session` to the links in its playlists and expects it back. */
    async liveFile(name: string, file: string, session?: string) {
      const giveUpAt = Date.now() + TIMEOUT_MS.hls;
      for (;;) {
        const bytes = await video('hls', `/${name}/${file}${session ? `?session=${session}` : ''}`);
        if (!bytes || !file.endsWith('.m3u8') || !isTooShort(bytes) || Date.now() > giveUpAt) return bytes;
        await sleep(250);
      }
    },

    async spans(path: string, { start, end }: Span): Promise<Span[]> {
      const query = new URLSearchParams({ path, start: iso(start), end: iso(end) });
      const bytes = await video('playback', `/list?${query}`);
      return (bytes ? read(spanList, bytes) : []).map((span) => {
        // Its times are in microseconds. Rounding down would start in the gap before the span.
        const from = Date.parse(span.start) + (/\.\d{4}/.test(span.start) ? 1 : 0);
        return { start: from, end: Date.parse(span.start) + Math.floor(span.duration * 1000) };
      });
    },

    /** Fragmented MP4 that begins at the keyframe before `start`. */
    clip(path: string, { start, end }: Span) {
      const query = new URLSearchParams({ path, start: iso(start), duration: String((end - start) / 1000) });
      return video('playback', `/get?${query}`);
    },
  };
}

export type Recorder = ReturnType<typeof recorderAt>;
