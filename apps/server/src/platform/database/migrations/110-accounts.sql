create table linked_accounts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind text not null check (kind in ('fareCard', 'toll')),
  number text not null,
  balance_fils integer not null,
  balance_read_at timestamptz not null,
  is_stale boolean not null default false,
  cap_fils integer,
  linked_at timestamptz not null,
  unique (user_id, kind)
);
-- A family may link one card or account several times over.
create index on linked_accounts (number);

-- Bound to the number and not to the link, so that a load outlives unlinking.
create table loads (
  id uuid primary key references transactions,
  user_id uuid not null references users,
  kind text not null check (kind in ('fareCard', 'toll')),
  number text not null,
  method text not null check (method = 'number' or (method = 'tap' and kind = 'fareCard')),
  amount_fils integer not null check (amount_fils > 0),
  -- A held load is not paid yet. It keeps its room under the card's cap until held_until.
  status text not null check (status in ('held', 'pending', 'inDoubt', 'loaded', 'withdrawn')),
  held_until timestamptz not null,
  paid_at timestamptz,
  -- When it last came into doubt, which for a tap can be long after the payment.
  doubted_at timestamptz,
  -- Set for as long as the operator still owes us a final answer.
  next_check_at timestamptz,
  check ((status = 'held') = (paid_at is null)),
  check (status <> 'inDoubt' or doubted_at is not null)
);
create index on loads (user_id) where status in ('held', 'pending', 'inDoubt');
create index on loads (user_id);
create index on loads (number) where status in ('held', 'pending', 'inDoubt');
create index on loads (next_check_at) where next_check_at is not null;

-- A user has one tap at a time, so two phones cannot write one load.
create table taps (
  user_id uuid primary key references users,
  id uuid not null,
  load_id uuid
);
