-- Our copy of the registry's fines: our users' own, and anyone's that our records may disprove.
create table fines (
  id uuid primary key default gen_random_uuid(),
  number text not null unique,
  revision bigint not null,
  status text not null check (status in ('unpaid', 'paid', 'cancelled')),
  details jsonb not null,
  -- Whose the registry last said it is, and when.
  user_id uuid references users,
  listed_at timestamptz,
  is_examined boolean not null default false,
  -- The records of ours that cancelled it, or sent it to an officer.
  evidence jsonb not null default '[]',
  -- Set once we have decided to cancel it.
  cancel_reason jsonb,
  cancelled_at timestamptz,
  -- How it stood when its owner last had news of it.
  announced text check (announced in ('standing', 'cancelled')),
  -- When to look at it next.
  due_at timestamptz
);
create index on fines (user_id, status) where user_id is not null;
create index on fines (due_at) where due_at is not null;
create index on fines (cancelled_at) where cancel_reason is not null;

-- How far we have read the registry's changes to fines.
create table fine_changes (read_revision bigint not null);
insert into fine_changes values (0);

create table fine_payments (
  id uuid primary key references transaction_lines,
  user_id uuid not null references users,
  -- Null once the payer has deleted their account. The number alone then leads to a refund.
  fine_id uuid references fines,
  fine_number text not null,
  status text not null check (status in ('held', 'sending', 'paid', 'returned')),
  held_until timestamptz not null
);
create index on fine_payments (fine_id);
create index on fine_payments (fine_number);
create index on fine_payments (user_id);
create unique index fine_payments_one_on_its_way on fine_payments (fine_id) where status = 'sending';

create table disputes (
  id uuid primary key references cases,
  fine_id uuid not null references fines,
  explanation text not null,
  -- The driver's nearby sessions, as they stood when it was sent.
  sessions jsonb not null
);
create index on disputes (fine_id);

-- A fine's plate says whose list to fetch.
create index registrations_by_plate on registrations (plate);
