import { upWith } from './statements.ts';

export const up = upWith(`
create table branch_recorders ("branchId" text primary key references branches, url text not null);

create table cameras (
  id text primary key,
  "branchId" text not null references branches,
  "userId" text not null,
  name text not null,
  "sourceUrl" text not null,
  "lowSourceUrl" text,
  "hasSpeaker" integer not null,
  "webPort" integer not null,
  "intakeHash" text unique
);
create index cameras_by_name on cameras ("branchId", name, id);

create table stream_tickets (
  "ticketHash" text primary key,
  "tokenHash" text not null,
  "cameraId" text not null,
  "issuedAt" text not null,
  "usedAt" text not null
);
create index stream_tickets_by_use on stream_tickets ("usedAt");

create table recognitions (
  id text primary key,
  "cameraId" text not null references cameras,
  time text not null,
  label text not null,
  "snapshotKey" text,
  "awaitsFrame" integer not null
);
create index recognitions_by_camera on recognitions ("cameraId", time, id);
create index recognitions_by_time on recognitions (time);
create index recognitions_awaiting on recognitions ("awaitsFrame", time);

create table talks (
  "cameraId" text primary key,
  id text not null,
  "userId" text not null,
  "heardAt" text not null,
  "lastSeq" integer not null,
  ended integer not null
);

create table talk_chunks (
  "cameraId" text not null,
  "talkId" text not null,
  seq integer not null,
  audio text not null,
  primary key ("cameraId", "talkId", seq)
);
`);
