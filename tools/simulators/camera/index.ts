import { randomBytes } from 'node:crypto';
import { startSpeaker } from './speaker.ts';
import { startVideo, type Programs } from './video.ts';

export { alertXml, pushAlert } from './alerts.ts';
export { startRecorder } from './recorder.ts';
export { startSpeaker } from './speaker.ts';
export { pitchOf } from './tone.ts';
export { FULL_WIDTH, LOW_WIDTH, MARKER_CYCLE_S } from './video.ts';

/** A stand-in for a Hikvision camera on loopback: two RTSP streams and a speaker, behind one Digest login. */
export async function startCamera(programs: Programs) {
  const account = { login: 'admin', password: `Cam-${randomBytes(6).toString('hex')}` };
  const [video, speaker] = await Promise.all([startVideo(programs, account), startSpeaker(account)]);
  return {
    password: account.password,
    /** What an admin would type to add it. */
    settings: { ...video.addresses, hasSpeaker: true, webPort: speaker.port },
    speaker,
    powerOff: video.powerOff,
    powerOn: video.powerOn,
    async close() {
      await Promise.all([video.close(), speaker.close()]);
    },
  };
}

export type StandInCamera = Awaited<ReturnType<typeof startCamera>>;
