-- Rows are only ever added, in the user's turn.
create table reward_entries (
  id bigint generated always as identity primary key,
  user_id uuid not null references users,
  transaction_id uuid not null references transactions,
  points integer not null check (points <> 0),
  -- The sum of the user's rows up to this one.
  total integer not null,
  at timestamptz not null
);
-- A payment earns once, and is taken back once.
create unique index on reward_entries (transaction_id, (points > 0));
create index on reward_entries (user_id, id desc) include (total);
