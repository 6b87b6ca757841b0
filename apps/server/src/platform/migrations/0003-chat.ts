import { upWith } from './statements.ts';

export const up = upWith(`
create table media (
  key text primary key,
  "userId" text references users,
  type text not null,
  "createdAt" text not null,
  bytes bytea not null
);

create table chat_rooms (
  id text primary key,
  "branchId" text unique references branches,
  "firstUserId" text references users,
  "secondUserId" text references users,
  seq bigint not null,
  unique ("firstUserId", "secondUserId")
);
create index chat_rooms_by_second_user on chat_rooms ("secondUserId");

create table chat_messages (
  id text primary key,
  "roomId" text not null references chat_rooms,
  seq bigint not null,
  "senderId" text not null references users,
  text text,
  "photoKey" text references media,
  "sentAt" text not null,
  unique ("roomId", seq)
);
create index chat_messages_by_photo on chat_messages ("photoKey");

create table chat_reads (
  "userId" text not null references users,
  "roomId" text not null references chat_rooms,
  seq bigint not null,
  primary key ("userId", "roomId")
);
`);
