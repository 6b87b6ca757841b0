import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

export interface Account {
  login: string;
  password: string;
}

const CHANNELS = '/ISAPI/System/TwoWayAudio/channels';
const REALM = 'IP Camera';

const md5 = (...parts: (string | undefined)[]) => createHash('md5').update(parts.join(':')).digest('hex');

/** Hikvision's two-way audio, as open-source clients describe it. Sound follows a request, so this is raw TCP. */
export async function startSpeaker({ login, password }: Account) {
  const nonce = randomBytes(16).toString('hex');
  const sockets = new Set<Socket>();
  const state = {
    format: 'G.711ulaw',
    isOpen: false,
    /** The sound of each press, as it arrived. */
    heard: [] as Buffer[][],
  };

  function isSignedIn(head: string, method: string, uri: string): boolean {
    const field = (name: string) => new RegExp(`[ ,]${name}="?([^",\\r]*)`).exec(head)?.[1];
    const expected = md5(md5(login, REALM, password), nonce, field('nc'), field('cnonce'), 'auth', md5(method, uri));
    return field('username') === login && field('uri') === uri && field('response') === expected;
  }

  function answer(socket: Socket, head: string) {
    const [method = '', uri = ''] = head.split(' ');
    const send = (status: string, body = '', header = '') =>
      socket.end(`HTTP/1.1 ${status}\r\n${header}Content-Length: ${body.length}\r\n\r\n${body}`);
    if (!isSignedIn(head, method, uri)) {
      const challenge = `Digest qop="auth", realm="${REALM}", nonce="${nonce}", stale="FALSE"`;
      return send('401 Unauthorized', '', `WWW-Authenticate: ${challenge}\r\n`);
    }
    switch (`${method} ${uri}`) {
      case `GET ${CHANNELS}`: {
        const channel = `<id>1</id><audioCompressionType>${state.format}</audioCompressionType>`;
        return send(
          '200 OK',
          `<TwoWayAudioChannelList><TwoWayAudioChannel>${channel}</TwoWayAudioChannel></TwoWayAudioChannelList>`,
        );
      }
      case `PUT ${CHANNELS}/1/open`:
        if (state.isOpen) return send('403 Forbidden');
        state.isOpen = true;
        return send('200 OK', '<TwoWayAudioSession><sessionId>7</sessionId></TwoWayAudioSession>');
      case `PUT ${CHANNELS}/1/close`:
        state.isOpen = false;
        return send('200 OK');
      case `PUT ${CHANNELS}/1/audioData?sessionId=7`: {
        if (!state.isOpen) return send('403 Forbidden');
        const sound: Buffer[] = [];
        state.heard.push(sound);
        return socket.on('data', (bytes: Buffer) => sound.push(bytes)).write('HTTP/1.1 200 OK\r\n\r\n');
      }
      default:
        return send('404 Not Found');
    }
  }

  const server = createServer((socket) => {
    sockets.add(socket);
    let head = '';
    socket.on('error', () => undefined).on('close', () => sockets.delete(socket));
    socket.on('data', function readHead(bytes: Buffer) {
      head += bytes.toString();
      if (head.includes('\r\n\r\n')) answer(socket.off('data', readHead), head);
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  return Object.assign(state, {
    port: (server.address() as AddressInfo).port,
    lastSound: () => Buffer.concat(state.heard.at(-1) ?? []),
    dropConnections,
    async close() {
      dropConnections();
      await once(server.close(), 'close');
    },
  });
}
