import { fillPath, Refusal, type Endpoint, type InputOf, type RefusalParams, type ReplyOf } from '@crm/core/contract';
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { phoneErrors } from './errors';

export interface CallOptions {
  form?: FormData;
  /** Bytes to send as the body, for routes that take audio. */
  raw?: { body: ArrayBuffer; type: string };
  /** The share of the upload that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
  timeoutMs?: number;
}

export type Api = <E extends Endpoint>(endpoint: E, input?: InputOf<E>, options?: CallOptions) => Promise<ReplyOf<E>>;

export interface Caller {
  serverAddress: string;
  token?: string;
}

const TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 300_000;

const client = create({ validateStatus: null });

export const bearer = (token?: string): Record<string, string> => (token ? { Authorization: `Bearer ${token}` } : {});

const typeOf = (response: AxiosResponse) => String(response.headers['content-type']);

function refusalFrom({ status, data }: AxiosResponse<unknown>): Refusal {
  const { code, message, params } = Object(data) as { code?: unknown; message?: unknown; params?: RefusalParams };
  // An error that is not in our form comes from a proxy or a hotspot, not from the server.
  if (typeof code !== 'string' || typeof message !== 'string') return phoneErrors.offline();
  return new Refusal(status, code, message, params);
}

async function send(
  { serverAddress, token }: Caller,
  { method, path }: Endpoint,
  input: { params?: unknown; query?: unknown; body?: unknown } = {},
  { form, raw, onProgress, timeoutMs }: CallOptions = {},
  responseType: AxiosRequestConfig['responseType'] = 'json',
): Promise<AxiosResponse<unknown>> {
  const type = form ? 'multipart/form-data' : raw?.type;
  const data = form ?? raw?.body ?? input.body;
  try {
    return await client.request({
      method,
      url: `${serverAddress}/api${fillPath(path, input.params)}`,
      params: input.query,
      // Without a body, a phone would label the request as an empty form.
      data: data ?? (method === 'GET' ? undefined : {}),
      headers: { ...bearer(token), ...(type && { 'Content-Type': type }) },
      timeout: timeoutMs ?? (form ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
      onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
      responseType,
    });
  } catch (error) {
    throw isAxiosError(error) ? phoneErrors.offline() : error;
  }
}

export async function requestJson<E extends Endpoint>(
  caller: Caller,
  endpoint: E,
  input?: InputOf<E>,
  options?: CallOptions,
): Promise<ReplyOf<E>> {
  const response = await send(caller, endpoint, input, options);
  if (response.status >= 300) throw refusalFrom(response);
  if (!typeOf(response).includes('json') || typeof response.data !== 'object') throw phoneErrors.offline();
  return response.data as ReplyOf<E>;
}

export async function requestBytes<E extends Endpoint>(
  caller: Caller,
  endpoint: E,
  input?: InputOf<E>,
  options?: CallOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const response = await send(caller, endpoint, input, { timeoutMs: UPLOAD_TIMEOUT_MS, ...options }, 'arraybuffer');
  const bytes = new Uint8Array(response.data as ArrayBuffer);
  if (response.status < 300 && !typeOf(response).includes('html')) return bytes;
  const data: unknown = typeOf(response).includes('json') && JSON.parse(new TextDecoder().decode(bytes));
  throw refusalFrom({ ...response, data });
}
