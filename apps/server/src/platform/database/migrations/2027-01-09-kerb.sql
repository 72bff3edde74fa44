alter table transactions
  drop constraint transactions_status_check,
  add check (status in ('pending', 'paid', 'failed', 'refunded', 'authorised', 'released')),
  -- Set where the amount is only held at first. `amount_fils` later becomes what is charged.
  add column held_fils integer,
  -- Zero releases the hold.
  add column capture_fils integer check (capture_fils between 0 and held_fils),
  add column capture_ordered_at timestamptz,
  add column capture_sent_at timestamptz,
  add column capture_tries smallint not null default 0,
  add column excused_until timestamptz;
create index on transactions (user_id) where status = 'authorised';

-- What is held is delivered before it is invoiced.
alter table transaction_lines drop constraint transaction_lines_check;

alter table parking_sessions
  add column meter jsonb,
  -- These two are cleared once the charge has been ordered.
  add column held_line_id uuid references transaction_lines,
  add column meter_due_at timestamptz;
create index on parking_sessions (meter_due_at) where meter_due_at is not null;

alter table parking_corrections add column was_refunding boolean not null default false;

create table outage_covers (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null,
  vehicle_id uuid not null,
  zone_id text not null references zones,
  granted_at timestamptz not null,
  -- From when the zone's longest stay is counted.
  stay_began_at timestamptz not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  is_reminded boolean not null default false,
  foreign key (vehicle_id, user_id) references vehicles (id, user_id)
);
create index on outage_covers (vehicle_id, ends_at);
create index on outage_covers (user_id, ends_at);
create index on outage_covers (ends_at) where not is_reminded;

-- A payment earns points once, but a correction and a later refund can each take some back.
drop index reward_entries_transaction_id_expr_idx;
create unique index on reward_entries (line_id) where points > 0;
