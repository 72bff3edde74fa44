create table leases (
  name text primary key,
  expires_at timestamptz not null
);
