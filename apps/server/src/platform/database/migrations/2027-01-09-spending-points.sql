-- Points that were turned into a load of the same id. The books keep it when its account has gone.
create table redemptions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  idempotency_key uuid not null,
  points integer not null check (points > 0),
  credit_fils integer not null check (credit_fils > 0),
  credited_at timestamptz,
  unique (user_id, idempotency_key)
);
create index on redemptions (credited_at) include (points, credit_fils);

alter table reward_entries
  alter line_id drop not null,
  add redemption_id uuid references redemptions,
  add constraint reward_entries_one_cause check (num_nonnulls(line_id, redemption_id) = 1);
-- A redemption spends once, and is given back once.
create unique index on reward_entries (redemption_id, (points > 0)) where redemption_id is not null;

alter table loads
  drop constraint loads_id_fkey,
  add is_reward boolean not null default false;

alter table linked_accounts
  add next_check_at timestamptz not null default '-infinity',
  -- What its user last knew of the balance. Falling below it brings a notification.
  add known_level text not null default 'enough' check (known_level in ('enough', 'low', 'negative'));
create index on linked_accounts (kind, next_check_at);
