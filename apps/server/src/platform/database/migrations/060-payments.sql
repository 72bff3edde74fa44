create sequence receipt_numbers start 10000001;

create table transactions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  idempotency_key uuid not null,
  kind text not null check (kind in ('parking', 'permit', 'licence', 'test', 'recharge', 'toll')),
  -- These two go when the payer's account is deleted.
  "order" jsonb,
  item jsonb,
  amount_fils integer not null check (amount_fils > 0),
  currency text not null default 'AED' check (currency = 'AED'),
  status text not null default 'pending' check (status in ('pending', 'paid', 'failed', 'refunded')),
  failure_reason text,
  refund_reason text,
  is_refund_acknowledged boolean not null default false,
  return_url text not null,
  -- Not a reference, since the card may be removed.
  saved_card_id uuid,
  saves_card boolean not null default false,
  gateway_ref text,
  pay_url text,
  delivered_id uuid,
  receipt_ref text,
  -- These two are as they stood when the receipt was issued.
  supplier jsonb,
  vat_percent smallint,
  created_at timestamptz not null,
  held_until timestamptz not null,
  is_released boolean not null default false,
  paid_at timestamptz,
  refunded_at timestamptz,
  -- Set for as long as the gateway still owes us a final answer.
  next_check_at timestamptz,
  unique (user_id, idempotency_key),
  check ((status in ('paid', 'refunded')) = (receipt_ref is not null)),
  check ((status = 'failed') = (failure_reason is not null)),
  check (delivered_id is null or status in ('paid', 'refunded'))
);
-- A row is written three times on its way to paid. Partial indexes spare the earlier writes.
create unique index on transactions (gateway_ref) where gateway_ref is not null;
create unique index on transactions (receipt_ref) where receipt_ref is not null;
create index on transactions (delivered_id) where delivered_id is not null;
create index on transactions (user_id, created_at, id);
create index on transactions (user_id, kind, created_at, id) where kind <> 'parking';
create index on transactions using brin (created_at);
create index on transactions (next_check_at) where next_check_at is not null;
create index transactions_open on transactions (user_id)
  where status = 'pending' or (refund_reason is not null and not is_refund_acknowledged);
