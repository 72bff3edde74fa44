-- Our copy of the registry's word on renewing each of a user's vehicles.
create table registration_checklists (
  user_id uuid not null references users,
  plate jsonb not null,
  expiry date not null,
  renewal jsonb not null,
  read_at timestamptz not null,
  primary key (user_id, plate)
);

create table registration_renewals (
  id uuid primary key references transaction_lines,
  user_id uuid not null references users,
  plate jsonb not null,
  status text not null check (status in ('inProgress', 'renewed', 'refused')),
  new_expiry date,
  check ((status = 'renewed') = (new_expiry is not null))
);
create index on registration_renewals (user_id);
create unique index registration_renewals_one_in_progress on registration_renewals (user_id, plate)
  where status = 'inProgress';
