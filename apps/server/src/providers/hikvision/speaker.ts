import { cameraErrors } from '@crm/core/cameras';
import { Refusal } from '@crm/core/contract';
import { buildAuthorizationHeader, DIGEST } from 'http-auth-utils';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { connect, type Socket } from 'node:net';
import { Duplex } from 'node:stream';
import { text } from 'node:stream/consumers';
import { textOf } from './xml.ts';

export interface Device {
  host: string;
  port: number;
  login: string;
  password: string;
}

export interface Speaker {
  codec: 'alaw' | 'mulaw';
  /** Takes raw 8 kHz G.711. */
  socket: Socket;
  close: () => Promise<void>;
}

const CHANNELS = '/ISAPI/System/TwoWayAudio/channels';
const TIMEOUT_MS = 3000;

const refused = (detail: string) => cameraErrors.speaker_refused({ detail });

function digestFor({ login: username, password }: Device, method: string, uri: string, challenge: string) {
  const { realm, nonce, opaque } = DIGEST.parseWWWAuthenticateRest(challenge.replace(/^Digest /, ''));
  const proof = { username, realm, nonce, uri, qop: 'auth', nc: '00000001', cnonce: randomBytes(8).toString('hex') };
  const response = DIGEST.computeHash({ ...proof, password, method, algorithm: 'md5' });
  const header = buildAuthorizationHeader(DIGEST, { ...proof, response, ...(opaque && { opaque }) });
  // The library quotes every value, and RFC 7616 forbids that for these two.
  return header.replace(/, (qop|nc)="(\w+)"/g, ', $1=$2');
}

/** One request on a connection that outlives it: Node's client is given a go-between that it is free to close. */
async function exchange({ host, port }: Device, method: string, path: string, authorization?: string) {
  const socket = connect({ host: host.replace(/^\[|\]$/g, ''), port, noDelay: true });
  const wire = new Duplex({ read: () => undefined, write: (bytes: Buffer, _, next) => socket.write(bytes, next) });
  socket.on('data', (bytes) => wire.destroyed || wire.push(bytes));
  socket.on('end', () => wire.push(null)).on('error', (error) => wire.destroy(error));
  socket.setTimeout(TIMEOUT_MS, () => socket.destroy(new Error('timeout')));

  const headers = {
    host: `${host}:${port}`,
    connection: 'keep-alive',
    'content-type': 'application/octet-stream',
    'content-length': 0,
    ...(authorization && { authorization }),
  };
  const asked = request({ method, path, headers, createConnection: () => wire }).on('error', () => socket.destroy());
  const [response] = (await once(asked.end(), 'response')) as [IncomingMessage];
  return { response, socket, wire };
}

async function signedIn(device: Device, method: string, path: string) {
  let answer = await exchange(device, method, path);
  const challenge = answer.response.headersDistinct['www-authenticate']?.find((value) => value.startsWith('Digest '));
  if (answer.response.statusCode === 401 && challenge) {
    answer.socket.destroy();
    answer = await exchange(device, method, path, digestFor(device, method, path, challenge));
  }
  if (answer.response.statusCode === 200) return answer;
  answer.socket.destroy();
  throw refused(`HTTP ${answer.response.statusCode}`);
}

async function ask(device: Device, method: string, path: string): Promise<string> {
  const { response, socket } = await signedIn(device, method, path);
  return text(response).finally(() => socket.destroy());
}

async function open(device: Device): Promise<Speaker> {
  const channels = await ask(device, 'GET', CHANNELS);
  const format = textOf(channels, 'audioCompressionType');
  if (format !== 'G.711alaw' && format !== 'G.711ulaw') throw refused('its two-way audio is not set to G.711');
  const channel = `${CHANNELS}/${encodeURIComponent(textOf(channels, 'id') ?? '1')}`;
  // A camera with nothing to close may say so with an error.
  const hangUp = () => ask(device, 'PUT', `${channel}/close`).catch(() => undefined);

  // A session that was never closed blocks the next.
  await hangUp();
  const session = textOf(await ask(device, 'PUT', `${channel}/open`), 'sessionId');
  const query = session ? `?sessionId=${encodeURIComponent(session)}` : '';
  const { response, socket, wire } = await signedIn(device, 'PUT', `${channel}/audioData${query}`);
  // From here on the connection carries sound, not HTTP.
  response.on('error', () => undefined);
  wire.destroy();
  socket.setTimeout(0);

  return {
    codec: format === 'G.711alaw' ? 'alaw' : 'mulaw',
    socket,
    async close() {
      await hangUp();
      socket.destroy();
    },
  };
}

/** Opens a camera's two-way audio channel. */
export function openSpeaker(device: Device): Promise<Speaker> {
  return open(device).catch((error: unknown) => {
    throw error instanceof Refusal ? error : refused('no answer on its web port');
  });
}
