import { upWith } from './statements.ts';

const shiftRecord = `
  id text primary key,
  "shiftId" text not null references shifts,
  "userId" text not null,
  "createdAt" text not null,
  marks text not null,
  voided text,
  seq bigint not null`;

export const up = upWith(`
create table counters (name text primary key, value bigint not null);

create table users (
  id text primary key,
  login text not null unique,
  "passwordHash" text not null,
  name text not null,
  role text not null,
  "branchIds" text not null,
  active integer not null
);
create index users_by_name on users (name, id);

create table sessions (
  "tokenHash" text primary key,
  "userId" text not null references users,
  "expiresAt" text not null
);
create index sessions_by_user on sessions ("userId");

create table sign_in_failures (key text primary key, count integer not null, "expiresAt" text not null);
create index sign_in_failures_by_expiry on sign_in_failures ("expiresAt");

create table branches (
  id text primary key,
  name text not null,
  timezone text not null,
  "countRequired" integer not null,
  "blindCount" integer not null,
  "roundingStep" bigint,
  "discountCeiling" double precision not null,
  "cashiersAddProducts" integer not null,
  "cashiersAddedUntil" text,
  "scalePrefix" text,
  epoch text not null,
  seq bigint not null
);

create table products (
  id text primary key,
  "branchId" text not null references branches,
  "createdBy" text not null,
  name text not null,
  article text not null,
  barcodes text not null,
  "group" text,
  unit text not null,
  price bigint not null,
  cost bigint,
  stock bigint not null,
  pinned integer not null,
  archived integer not null,
  seq bigint not null
);
create index products_by_change on products ("branchId", seq, id);
create index products_by_name on products ("branchId", name, id);

create table barcode_keys (
  "productId" text not null references products,
  key text not null,
  "branchId" text not null,
  primary key ("productId", key)
);
create index barcode_keys_by_key on barcode_keys ("branchId", key);

create table stock_moves (
  id text primary key,
  "productId" text not null references products,
  "userId" text not null references users,
  kind text not null,
  change bigint not null,
  stock bigint not null,
  reason text not null,
  "createdAt" text not null
);
create index stock_moves_by_product on stock_moves ("productId", "createdAt", id);

create table import_progress (
  id text primary key,
  done integer not null,
  total integer not null
);

create table shifts (
  id text primary key,
  "branchId" text not null references branches,
  "userId" text not null references users,
  status text not null,
  "businessDay" text not null,
  "openedAt" text not null,
  "closedAt" text,
  "openingCash" bigint not null,
  "lastCount" bigint,
  "countedCash" bigint,
  version integer not null,
  "submittedAt" text,
  "submittedForOwner" integer not null,
  "reviewedBy" text,
  "reviewedAt" text,
  "rejectReason" text,
  marks text not null,
  flagged integer not null,
  summary text,
  "approvedTotals" text
);
create unique index shifts_one_open on shifts ("userId") where status = 'open';
create index shifts_by_time on shifts ("openedAt", id);
create index shifts_by_branch on shifts ("branchId", "openedAt", id);
create index shifts_by_user on shifts ("userId", status, "openedAt");
create index shifts_by_status on shifts (status, flagged, "openedAt", id);
create index shifts_by_day on shifts ("businessDay", "branchId");

create table shift_events (
  id text primary key,
  "shiftId" text not null references shifts,
  seq bigint not null,
  type text not null,
  "userId" text not null references users,
  at text not null,
  version integer not null,
  reason text,
  "countedCash" bigint,
  totals text
);
create index shift_events_by_shift on shift_events ("shiftId", seq);

create table sales (${shiftRecord},
  "branchId" text not null,
  number text not null,
  total bigint not null,
  payments text not null,
  rounding bigint not null,
  "debtId" text,
  lines text not null,
  costs text not null
);
create index sales_by_shift on sales ("shiftId", seq);
create index sales_by_number on sales ("branchId", number);

create table returns (${shiftRecord},
  "saleId" text not null references sales,
  "saleNumber" text not null,
  total bigint not null,
  refunds text not null,
  repaid bigint not null,
  rounding bigint not null,
  lines text not null
);
create index returns_by_shift on returns ("shiftId", seq);
create index returns_by_sale on returns ("saleId");

create table cart_removals (${shiftRecord}, kind text not null, name text not null, amount bigint not null);
create index cart_removals_by_shift on cart_removals ("shiftId", seq);

create table product_days (
  "branchId" text not null,
  day text not null,
  "productId" text not null,
  lines bigint not null,
  qty bigint not null,
  revenue bigint not null,
  cost bigint not null,
  "uncostedQty" bigint not null,
  primary key ("branchId", day, "productId")
);

create table cash_categories (
  id text primary key,
  "branchId" text not null references branches,
  kind text not null,
  name text not null,
  icon text,
  "order" integer not null,
  fields text not null,
  "requiredFields" text not null,
  tariffs text not null,
  templates text not null,
  "isTransfer" integer not null,
  "everFleet" integer not null,
  archived integer not null,
  uses bigint not null
);
create index cash_categories_by_branch on cash_categories ("branchId");

create table cash_operations (${shiftRecord},
  "categoryId" text not null references cash_categories,
  "categoryName" text not null,
  kind text not null,
  "isTransfer" integer not null,
  amount bigint not null,
  method text not null,
  number text,
  tariff text,
  comment text,
  "driverId" text,
  "fleetSync" text not null,
  "fleetError" text
);
create index cash_operations_by_shift on cash_operations ("shiftId", seq);

create table debtors (id text primary key, "branchId" text not null references branches, name text not null, phone text);

create table debts (${shiftRecord},
  "branchId" text not null,
  "saleId" text,
  "debtorId" text not null references debtors,
  "debtorName" text not null,
  phone text,
  amount bigint not null,
  paid bigint not null,
  "dueDate" text not null,
  priority text not null,
  rank integer not null,
  "cashLent" integer not null
);
create index debts_by_shift on debts ("shiftId", seq);
create index debts_by_change on debts ("branchId", seq);
create index debts_by_rank on debts ("branchId", rank, "dueDate", id);

create table debt_payments (${shiftRecord},
  "debtId" text not null references debts,
  "debtorName" text not null,
  amount bigint not null,
  method text not null
);
create index debt_payments_by_shift on debt_payments ("shiftId", seq);
create index debt_payments_by_debt on debt_payments ("debtId");

create table failed_records (
  id text primary key,
  "shiftId" text not null references shifts,
  "userId" text not null,
  path text not null,
  amount bigint,
  code text not null,
  message text not null,
  "createdAt" text not null,
  "settledReason" text
);
create index failed_records_by_shift on failed_records ("shiftId");

create table notifications (
  id text primary key,
  "userId" text not null references users,
  type text not null,
  "refId" text not null,
  params text not null,
  read integer not null,
  "createdAt" text not null
);
create index notifications_by_user on notifications ("userId", "createdAt", id);
create index notifications_unread on notifications ("userId", "refId") where read = 0;
`);
