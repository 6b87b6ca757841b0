import { z } from 'zod';
import { defineErrors, requiredText } from '../contract/index.ts';

export const addressErrors = defineErrors({
  camera_address: [400, 'Give an address such as rtsp://login:password@192.168.1.64/Streaming/Channels/101'],
  recorder_address: [400, 'Give http://login:password@host:port, with a password of at least 12 letters and digits'],
});

const issueOf = (code: keyof typeof addressErrors) => ({ error: addressErrors[code]().message, params: { code } });

const HOST = String.raw`(?:[a-z\d][a-z\d.-]*|\[[a-f\d:]+\])`;
const PORT = String.raw`[1-9]\d{0,4}`;
// Installers paste passwords as they are, so one may hold "@" or "#": the host follows the last "@".
const CAMERA = new RegExp(
  String.raw`^(rtsps?)://(?:([\w.~%-]+):([!-.0-~]+)@)?(${HOST})(?::(${PORT}))?(/(?:[\w.~/?&=:,;+-]|%[a-f\d]{2})*)?$`,
  'i',
);
const RECORDER = new RegExp(String.raw`^http://[\w.-]+:[\w.~-]{12,}@(${HOST}):(${PORT})/?$`, 'i');

const MAX_PORT = 65_535;

/** Stricter than URL parsers, so that none of them can later fail on a saved address and print it. */
const isHost = (host: string) =>
  host.startsWith('[')
    ? z.ipv6().safeParse(host.slice(1, -1)).success
    : z.ipv4().safeParse(host).success || /^(?!.*xn--)([a-z\d-]+\.)*[a-z][a-z\d-]*$/i.test(host);

export interface CameraAddress {
  scheme: string;
  login: string;
  password: string;
  host: string;
  port: number | undefined;
  path: string;
}

/** A "%" that starts no escape stands for itself. */
const unescaped = (text: string) =>
  text.replace(/%([2-7][a-f\d])/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

/** Only RTSP: the recorder's other kinds of source would open local sockets, devices or its own paths. */
export function parseCameraAddress(text: string): CameraAddress | undefined {
  const [, scheme, login = '', password = '', host, port, path = ''] = CAMERA.exec(text) ?? [];
  if (!scheme || !host || !isHost(host) || Number(port) > MAX_PORT) return undefined;
  return {
    scheme: scheme.toLowerCase(),
    login: unescaped(login),
    password: unescaped(password),
    host,
    port: port ? Number(port) : undefined,
    path,
  };
}

export function formatCameraAddress({ scheme, login, password, host, port, path }: CameraAddress): string {
  const credentials = login && `${encodeURIComponent(login)}:${encodeURIComponent(password)}@`;
  return `${scheme}://${credentials}${host}${port ? `:${port}` : ''}${path}`;
}

export const cameraAddress = requiredText(500).refine((text) => !!parseCameraAddress(text), issueOf('camera_address'));

/** A recorder listens on the given port and the two after it. */
function isRecorder(text: string): boolean {
  const [, host = '', port] = RECORDER.exec(text) ?? [];
  return isHost(host) && Number(port) + 2 <= MAX_PORT;
}

export const recorderAddress = requiredText(300).refine(isRecorder, issueOf('recorder_address'));
