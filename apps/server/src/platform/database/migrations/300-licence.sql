-- Our copy of the registry's record.
create table licences (
  user_id uuid primary key references users,
  number text not null,
  class jsonb not null,
  expiry date not null,
  eye_test_valid_until date,
  renewal jsonb not null,
  read_at timestamptz not null,
  reminded_of_expiry date
);
create index on licences (expiry) where reminded_of_expiry is distinct from expiry;

create table licence_renewals (
  id uuid primary key references transactions,
  user_id uuid not null references users,
  status text not null check (status in ('inProgress', 'renewed', 'refused')),
  new_expiry date,
  next_check_at timestamptz,
  check ((status = 'renewed') = (new_expiry is not null)),
  check ((status = 'inProgress') = (next_check_at is not null))
);
create index on licence_renewals (user_id);
create unique index on licence_renewals (user_id) where next_check_at is not null;
create index on licence_renewals (next_check_at) where next_check_at is not null;
