-- Keys that were asked about before any purchase came under them. None ever may.
create table closed_purchase_keys (
  user_id uuid not null references users,
  idempotency_key uuid not null,
  closed_at timestamptz not null,
  primary key (user_id, idempotency_key)
);

-- Set when a failure is announced, and cleared when the buyer has seen it.
alter table transactions add column is_failure_unseen boolean not null default false;
create index on transactions (user_id) where is_failure_unseen;

alter table vehicles add column made_default_at timestamptz;
