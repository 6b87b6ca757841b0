import { z } from 'zod';
import { inBranch } from '../branches/index.ts';
import {
  byId,
  day,
  defineErrors,
  done,
  endpoint,
  id,
  instant,
  pageOf,
  pageQuery,
  requiredText,
} from '../contract/index.ts';
import { cameraAddress, recorderAddress } from './addresses.ts';
import { LONGEST_MS, PIECE_MS } from './timeline.ts';

export const cameraErrors = defineErrors({
  recorder_not_set: [409, 'No video recorder is set up for this branch.'],
  recorder_unreachable: [409, 'The video recorder does not answer, or refuses its password.'],
  ffmpeg_missing: [409, 'ffmpeg is not installed on the server.'],
  no_video: [404, 'There is no video from this camera for that time.'],
  address_expired: [403, 'This address is not valid any more.'],
  no_speaker: [409, 'This camera has no speaker.'],
  speaker_busy: [409, 'Someone else is talking through this camera.'],
  speaker_refused: [409, 'The camera did not take the sound: {{detail}}.'],
  talk_ended: [409, 'The connection to the speaker has ended.'],
});

const streamPath = z.string().describe("A path on this server that needs no token and ends with the caller's sign-in");

export const camera = z.object({
  id: z.string(),
  branchId: z.string(),
  name: z.string(),
  liveUrl: streamPath,
  lowUrl: streamPath,
  pictureUrl: streamPath,
  playbackUrl: streamPath.describe('Plays the recording from the time added as ?from='),
  hasSpeaker: z.boolean(),
  hasLowStream: z.boolean(),
  webPort: z.number(),
});
export type Camera = z.output<typeof camera>;

export const cameraInput = z.object({
  name: requiredText(120),
  sourceUrl: cameraAddress,
  lowSourceUrl: cameraAddress.nullable().optional(),
  hasSpeaker: z.boolean().optional(),
  webPort: z.number().int().min(1).max(65_535).optional().describe("The camera's HTTP port, for Talk; 80 by default"),
});

export const recorderStatus = z.object({
  problem: z.enum(['recorder_not_set', 'recorder_unreachable', 'ffmpeg_missing']).nullable(),
  ownHost: z.string().nullable().describe("The host and port of the branch's own recorder, if it has one"),
});
export type RecorderStatus = z.output<typeof recorderStatus>;

const span = z.object({ start: z.string(), end: z.string() });

export const recognition = z.object({
  id: z.string(),
  cameraId: z.string(),
  time: z.string(),
  label: z.string(),
  snapshotUrl: z.string().nullable(),
});
export type Recognition = z.output<typeof recognition>;

export const recognitionInput = z.object({
  label: requiredText(120),
  time: instant.optional(),
  snapshot: z.base64().optional(),
});

export const MAX_TALK_CHUNKS = 1000;

export const talkChunk = z.object({
  id: id.describe('The same for every chunk of one press'),
  seq: z.number().int().min(0).max(MAX_TALK_CHUNKS).describe('From 0; send the next once this one is answered'),
  sampleRate: z.number().int().min(8000).max(96_000),
  audio: z.base64().max(512_000).describe('Mono 16-bit little-endian PCM'),
  end: z.boolean().optional(),
});
export type TalkChunk = z.output<typeof talkChunk>;

const secret = z.string().max(100);

export const camerasApi = {
  list: endpoint({
    method: 'GET',
    path: '/cameras',
    access: 'admin',
    summary: "List a branch's cameras, with fresh stream addresses",
    query: pageQuery.extend(inBranch.shape),
    reply: pageOf(camera),
  }),
  read: endpoint({
    method: 'GET',
    path: '/cameras/:id',
    access: 'admin',
    summary: 'Read a camera, with fresh stream addresses',
    params: byId,
    reply: camera,
  }),
  create: endpoint({
    method: 'POST',
    path: '/cameras',
    access: 'admin',
    summary: 'Add a camera; its source addresses are never sent back',
    body: cameraInput.extend({ ...inBranch.shape, id: id.optional() }),
    reply: camera,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/cameras/:id',
    access: 'admin',
    summary: 'Change a camera',
    params: byId,
    body: cameraInput.partial(),
    reply: camera,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/cameras/:id',
    access: 'admin',
    summary: 'Remove a camera and its recognitions, and stop recording it',
    params: byId,
    reply: done,
  }),
  recorder: endpoint({
    method: 'GET',
    path: '/branches/:id/recorder',
    access: 'admin',
    summary: 'Tell what is missing for video in a branch, if anything',
    params: byId,
    reply: recorderStatus,
  }),
  setRecorder: endpoint({
    method: 'PUT',
    path: '/branches/:id/recorder',
    access: 'admin',
    summary: "Give a branch its own recorder, or null for the server's",
    params: byId,
    body: z.object({ url: recorderAddress.nullable() }),
    reply: recorderStatus,
  }),
  recordings: endpoint({
    method: 'GET',
    path: '/cameras/:id/recordings',
    access: 'admin',
    summary: "List what was recorded on a day of the branch's calendar",
    params: byId,
    query: z.object({ date: day }),
    reply: z.object({ day: span, spans: z.array(span) }),
  }),
  recognitions: endpoint({
    method: 'GET',
    path: '/cameras/:id/recognitions',
    access: 'admin',
    summary: "List a camera's recognitions, newest first",
    params: byId,
    query: pageQuery,
    reply: pageOf(recognition),
  }),
  renewIntake: endpoint({
    method: 'POST',
    path: '/cameras/:id/intake',
    access: 'admin',
    summary: 'Make the address to which a camera sends its recognitions; the one before stops working',
    params: byId,
    reply: z.object({ intakeUrl: z.string() }),
  }),
  intake: endpoint({
    method: 'POST',
    path: '/recognitions/:token',
    access: 'public',
    summary: "Take a recognition: Hikvision's push, or JSON with label, time? and snapshot? (a JPEG in base64)",
    params: z.object({ token: secret }),
    reply: done,
  }),
  talk: endpoint({
    method: 'POST',
    path: '/cameras/:id/talk',
    access: 'admin',
    summary: "Send a chunk of voice to a camera's speaker",
    params: byId,
    body: talkChunk,
    reply: done,
  }),
};

/** Players cannot be relied on to send headers, so these take a ticket in the path, which relative links inherit. */
export const streamsApi = {
  live: endpoint({
    method: 'GET',
    path: '/streams/:ticket/live/:quality/:file',
    access: 'public',
    summary: 'A playlist or segment of live video',
    params: z.object({
      ticket: secret,
      quality: z.enum(['full', 'economy']),
      file: z.string().regex(/^\w{1,80}\.(m3u8|mp4)$/),
    }),
    query: z.object({ session: id.optional() }),
  }),
  playback: endpoint({
    method: 'GET',
    path: '/streams/:ticket/recorded/index.m3u8',
    access: 'public',
    summary: 'A playlist of the recording from a moment to the next gap, an hour at most',
    params: z.object({ ticket: secret }),
    query: z.object({ from: instant }),
  }),
  piece: endpoint({
    method: 'GET',
    path: '/streams/:ticket/recorded/:start/:length/piece.ts',
    access: 'public',
    summary: 'A segment of a recording, by its start and length in milliseconds',
    params: z.object({
      ticket: secret,
      start: z.coerce.number<number>().int().min(0).max(1e13),
      length: z.coerce.number<number>().int().min(1).max(PIECE_MS),
    }),
    query: z.object({ offset: z.coerce.number<number>().int().min(0).max(LONGEST_MS).default(0) }),
  }),
  picture: endpoint({
    method: 'GET',
    path: '/streams/:ticket/picture.jpg',
    access: 'public',
    summary: 'A recent picture',
    params: z.object({ ticket: secret }),
  }),
};
