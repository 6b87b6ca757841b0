import { camerasApi, MAX_TALK_CHUNKS } from '@crm/core/cameras';
import { api } from '@/services/api';
import { newId } from '@/services/ids';

/** Mono 16-bit PCM. */
export type OnSound = (samples: Int16Array, sampleRate: number) => void;
/** Starts the microphone, and resolves to what stops it. */
export type Listen = (onSound: OnSound) => Promise<() => void>;

export const VOICE_RATE = 16_000;
const BUFFERS_IN_A_CHUNK = 10;

const bytesOf = ({ buffer, byteOffset, byteLength }: Int16Array) => new Uint8Array(buffer, byteOffset, byteLength);
const toBase64 = (buffers: Int16Array[]) =>
  btoa(buffers.map((samples) => Array.from(bytesOf(samples), (byte) => String.fromCharCode(byte)).join('')).join(''));

/**
 * Sends one press to a camera's speaker, until `release` is aborted. One chunk is under way at a
 * time, which keeps them in order, and what is heard meanwhile goes into the next.
 */
export async function sendVoice(cameraId: string, listen: Listen, release: AbortSignal): Promise<void> {
  const waiting: Int16Array[] = [];
  let sampleRate = VOICE_RATE;
  let wake = () => {};
  release.addEventListener('abort', () => wake());
  const stop = await listen((samples, rate) => {
    if (release.aborted) return;
    waiting.push(samples);
    sampleRate = rate;
    wake();
  });

  try {
    const id = newId();
    for (let seq = 0, end = false; !end; seq++) {
      if (!waiting.length && !release.aborted) await new Promise<void>((resolve) => (wake = resolve));
      if (seq === 0 && !waiting.length) return;
      const audio = toBase64(waiting.splice(0, BUFFERS_IN_A_CHUNK));
      end = (release.aborted && !waiting.length) || seq === MAX_TALK_CHUNKS;
      await api(camerasApi.talk, { params: { id: cameraId }, body: { id, seq, sampleRate, audio, end } });
    }
  } finally {
    stop();
  }
}
