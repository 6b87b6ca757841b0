import { upWith } from './statements.ts';

export const up = upWith(`
create table tasks (
  id text primary key,
  "branchId" text not null references branches,
  "createdBy" text not null references users,
  title text not null,
  description text,
  bonus bigint not null,
  deadline text not null,
  checklist text not null,
  "assigneeId" text references users,
  status text not null,
  "returnNote" text
);
create index tasks_by_column on tasks ("branchId", status, deadline, id);
create index tasks_by_deadline on tasks (deadline, id);

create table kpi_elements (
  id text primary key,
  name text not null,
  weight bigint not null,
  target double precision not null,
  source text not null,
  archived integer not null
);

create table kpi_entries (
  "userId" text not null references users,
  date text not null,
  "elementId" text not null references kpi_elements,
  value double precision not null,
  target double precision not null,
  amount bigint not null,
  "enteredBy" text references users,
  primary key ("userId", date, "elementId")
);

create table payroll_adjustments (
  id text primary key,
  "userId" text not null references users,
  type text not null,
  amount bigint not null,
  date text not null,
  reason text not null,
  "taskId" text unique references tasks,
  "createdBy" text not null references users,
  "createdAt" text not null,
  voided text
);
create index payroll_adjustments_by_user on payroll_adjustments ("userId", date, "createdAt");

create index product_days_by_product on product_days ("productId", day, qty, revenue, cost, "uncostedQty");
`);
