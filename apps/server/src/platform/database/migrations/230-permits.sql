-- A submitted permit has a case of the same id, which holds its reference and timeline.
create table permits (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  user_id uuid not null references users,
  type text not null check (type in ('senior', 'determination', 'resident', 'commercial')),
  status text not null default 'draft' check (status in (
    'draft', 'submitted', 'underReview', 'approved', 'rejected', 'active', 'expired', 'cancelled')),
  vehicle_id uuid,
  zone_id text references zones,
  copied_from_id uuid references permits,
  renews_id uuid references permits,
  term_months integer,
  -- On a draft, the payment that holds it until held_until. Afterwards, the one that paid for it.
  transaction_id uuid references transactions,
  held_until timestamptz,
  valid_from date,
  valid_to date check (valid_to >= valid_from),
  cancelled_at timestamptz,
  -- The next day on which it starts, opens for renewal or has expired.
  due_on date,
  foreign key (vehicle_id, user_id) references vehicles (id, user_id),
  check (status = 'draft' or (vehicle_id, zone_id, term_months) is not null),
  check (status not in ('approved', 'active', 'expired') or (valid_from, valid_to) is not null)
);
create index on permits (user_id, position);
create index on permits (vehicle_id);
create index on permits (due_on) where due_on is not null;
create index on permits (copied_from_id) where copied_from_id is not null;
create index on permits (renews_id) where renews_id is not null;
create unique index permits_renewed_once on permits (renews_id)
  where status not in ('draft', 'rejected', 'cancelled');
