import { z } from 'zod';

export interface ParkAccess {
  url: string;
  parkId: string;
  clientId: string;
  apiKey: string;
  timeoutMs: number;
  /** Resolves when the park's rate limit allows another call. */
  pace: () => Promise<void>;
  signal?: AbortSignal;
}

const MAX_MESSAGE = 500;

/** `status` is 0 when no usable answer came. */
export class ParkError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message.slice(0, MAX_MESSAGE).replaceAll('\0', ''));
  }

  get isThrottled(): boolean {
    return this.status === 429;
  }

  /** The park read the request and said no. */
  get isRefusal(): boolean {
    return this.status >= 400 && this.status < 500 && this.status !== 408 && !this.isThrottled;
  }
}

export interface ParkRequest {
  query?: Record<string, string>;
  body?: unknown;
  token?: string;
  language?: string;
}

const errorBody = z.object({ message: z.string(), code: z.string().nullish() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text || '{}');
  } catch {
    return undefined;
  }
}

async function exchange(access: ParkAccess, method: string, path: string, request: ParkRequest) {
  const url = new URL(access.url.replace(/\/$/, '') + path);
  url.search = new URLSearchParams(request.query).toString();
  // On Node 20 a timeout signal held only by AbortSignal.any can be collected before it fires.
  const deadline = new AbortController();
  const abort = () => deadline.abort();
  const timer = setTimeout(abort, access.timeoutMs);
  access.signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, {
      method,
      headers: {
        'X-Client-ID': access.clientId,
        'X-API-Key': access.apiKey,
        'X-Park-ID': access.parkId,
        'Accept-Language': request.language ?? 'ru',
        ...(request.token && { 'X-Idempotency-Token': request.token }),
        ...(request.body !== undefined && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(request.body),
      // A redirect would carry the key to another address.
      redirect: 'error',
      signal: deadline.signal,
    });
    return { status: response.status, body: parseJson(await response.text()) };
  } catch {
    throw new ParkError(0, deadline.signal.aborted ? 'No answer in time' : 'The connection failed');
  } finally {
    clearTimeout(timer);
    access.signal?.removeEventListener('abort', abort);
  }
}

export async function callPark<Reply extends z.ZodType>(
  access: ParkAccess,
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  reply: Reply,
  request: ParkRequest,
): Promise<z.output<Reply>> {
  await access.pace();
  const { status, body } = await exchange(access, method, path, request);
  const error = errorBody.safeParse(body).data;
  if (status >= 300) throw new ParkError(status, error?.message ?? `HTTP ${status}`);
  // Some errors are reported to come with a 200, which does not say whether the call took effect.
  if (error?.code) throw new ParkError(0, error.message);
  const parsed = reply.safeParse(body);
  if (!parsed.success) throw new ParkError(0, `Unexpected answer: ${z.prettifyError(parsed.error)}`);
  return parsed.data;
}
