-- The registry's last word on which vehicles are a user's own, added to the app or not.
create table registrations (
  user_id uuid primary key references users,
  vehicles jsonb not null,
  read_at timestamptz not null
);
