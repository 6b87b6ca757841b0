import { upWith } from './statements.ts';

export const up = upWith(`
create table fleet_drivers (
  id text primary key,
  name text not null,
  "callSign" text not null,
  "callSignKey" text not null,
  phones text not null,
  "searchKey" text not null,
  status text not null,
  "workStatus" text not null,
  balance bigint not null,
  car text,
  license text not null,
  "addedAt" text,
  "fetchedAt" text not null,
  stale integer not null
);
create index fleet_drivers_by_name on fleet_drivers (name, id);
create index fleet_drivers_stale on fleet_drivers (stale);

create table fleet_readings (
  "parkId" text primary key,
  "dueAt" text not null,
  "fetchedAt" text,
  error text
);

create table fleet_events (
  id text primary key,
  "driverId" text not null,
  type text not null,
  detail text,
  "userId" text not null,
  "createdAt" text not null
);
create index fleet_events_by_driver on fleet_events ("driverId", "createdAt");

create table fleet_postings (
  id text primary key,
  source text not null,
  "refId" text not null,
  reverses text unique,
  "driverId" text not null,
  amount bigint not null,
  comment text,
  "userId" text,
  "createdAt" text not null,
  status text not null,
  error text,
  step text not null,
  token text not null,
  "providerId" text,
  "doubtUntil" text,
  sends integer not null,
  waits integer not null,
  turn integer not null,
  "dueAt" text
);
create index fleet_postings_due on fleet_postings ("dueAt");
create index fleet_postings_by_time on fleet_postings ("createdAt", id);
create index fleet_postings_by_driver on fleet_postings ("driverId", "createdAt");

create table payme_registers (
  id text primary key,
  name text not null,
  "merchantId" text not null,
  login text not null,
  "keyHash" text not null,
  "accountField" text not null,
  "minAmount" bigint,
  "maxAmount" bigint,
  "isTest" integer not null
);

create table payme_receipts (
  id text primary key,
  "registerId" text not null references payme_registers,
  "transactionId" text not null,
  "accountField" text not null,
  account text not null,
  amount bigint not null,
  state integer not null,
  reason integer,
  "isTest" integer not null,
  time bigint not null,
  "createTime" bigint not null,
  "performTime" bigint not null,
  "cancelTime" bigint not null,
  "performFiscal" text,
  "cancelFiscal" text,
  "driverId" text not null,
  "creditId" text,
  "creditStatus" text not null,
  "creditPending" integer not null,
  "creditError" text
);
create index payme_receipts_by_creation on payme_receipts ("createTime", id);
create index payme_receipts_by_payment on payme_receipts ("performTime");
create index payme_receipts_by_register on payme_receipts ("registerId", time)
`);
