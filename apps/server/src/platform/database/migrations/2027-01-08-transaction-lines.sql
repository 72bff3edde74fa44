-- The part of a price that is VAT, rounded half up.
create function included_vat(fils bigint, percent integer) returns integer immutable
  return (2 * fils * percent + 100 + percent) / (2 * (100 + percent));

-- One thing that a Transaction pays for. The first line has its Transaction's id.
create table transaction_lines (
  id uuid primary key,
  transaction_id uuid not null references transactions,
  position smallint not null default 0,
  user_id uuid not null,
  kind text not null,
  amount_fils integer not null check (amount_fils > 0),
  -- When it was invoiced, and until then when it was ordered.
  dated_at timestamptz not null,
  -- Set when it is invoiced.
  vat_percent smallint,
  -- Set once all of it is going back.
  refund_reason text,
  -- The rest go when the payer's account is deleted.
  "order" jsonb,
  item jsonb,
  delivered_id uuid,
  plate jsonb,
  zone_id text,
  covered_from timestamptz,
  covered_until timestamptz,
  check (delivered_id is null or vat_percent is not null)
);

-- A payment that was returned before we had seen it was invoiced under its order's date.
update transactions set paid_at = created_at where status = 'refunded' and paid_at is null;

insert into transaction_lines (
  id, transaction_id, user_id, kind, amount_fils, dated_at, vat_percent, refund_reason, "order", item,
  delivered_id, plate, zone_id, covered_from, covered_until)
select paid.id, paid.id, paid.user_id, kind, amount_fils, coalesce(paid_at, created_at), vat_percent,
  refund_reason, "order", item, delivered_id,
  case when stay.id is null then item -> 'plate'
    else jsonb_build_object('emirate', plate_emirate, 'code', plate_code, 'number', plate_number) end,
  coalesce(stay.zone_id, item #>> '{zone,id}'),
  began, began + (item ->> 'durationMinutes')::integer * interval '1 minute'
from (select *, row_number() over (
    partition by delivered_id, paid_at, item ->> 'product' order by receipt_ref) as nth
  from transactions) paid
left join parking_sessions stay on stay.id = delivered_id
left join vehicles on vehicles.id = vehicle_id
left join (select *, row_number() over (partition by session_id, extended_at order by former_ends_at) as nth
  from parking_extensions) extension
  on item ->> 'product' = 'parkingExtension'
    and (session_id, extended_at, extension.nth) = (stay.id, paid_at, paid.nth),
coalesce(former_ends_at, starts_at) as began;

create index on transaction_lines (transaction_id);
create index on transaction_lines (dated_at, id);
create index on transaction_lines (delivered_id) where delivered_id is not null;
create index on transaction_lines (user_id, dated_at, id);
create index on transaction_lines (user_id, kind, dated_at, id) where kind <> 'parking';
create index on transaction_lines (user_id, plate, dated_at, id) where plate is not null;

alter table parking_holds drop constraint parking_holds_transaction_id_key;
create index on parking_holds (transaction_id);

alter table permits rename transaction_id to line_id;
alter table reward_entries rename transaction_id to line_id;
alter table permits drop constraint permits_transaction_id_fkey,
  add foreign key (line_id) references transaction_lines;
alter table reward_entries drop constraint reward_entries_transaction_id_fkey,
  add foreign key (line_id) references transaction_lines;
alter table loads drop constraint loads_id_fkey, add foreign key (id) references transaction_lines;
alter table licence_renewals drop constraint licence_renewals_id_fkey,
  add foreign key (id) references transaction_lines;
alter table test_bookings drop constraint test_bookings_id_fkey,
  add foreign key (id) references transaction_lines;

create sequence credit_note_numbers start 10000001;

create table refunds (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  transaction_id uuid not null references transactions,
  line_id uuid not null references transaction_lines,
  user_id uuid not null references users,
  amount_fils integer not null check (amount_fils > 0),
  reason text not null,
  ordered_at timestamptz not null,
  -- Set before the bank is asked for a part, with how many such requests it had failed by then.
  sent_at timestamptz,
  earlier_failures smallint,
  -- The rest are its credit note, issued on the bank's word.
  refunded_at timestamptz,
  credit_note_ref text unique,
  -- What the line came to before this note, and after any earlier ones.
  former_fils integer check (former_fils >= amount_fils),
  vat_fils integer,
  supplier jsonb,
  check ((refunded_at is null) = (credit_note_ref is null))
);
create index on refunds (transaction_id);
create index on refunds (line_id);
create index on refunds (user_id, refunded_at);
create index on refunds (refunded_at, id);
create unique index refunds_one_in_flight on refunds (transaction_id)
  where sent_at is not null and refunded_at is null;

insert into refunds (transaction_id, line_id, user_id, amount_fils, reason, ordered_at,
  refunded_at, credit_note_ref, former_fils, vat_fils, supplier)
select id, id, user_id, amount_fils, refund_reason, refunded_at, refunded_at,
  'C-' || nextval('credit_note_numbers'), amount_fils, included_vat(amount_fils, vat_percent), supplier
from transactions where status = 'refunded' order by refunded_at;

insert into refunds (transaction_id, line_id, user_id, amount_fils, reason, ordered_at)
select id, id, user_id, amount_fils, refund_reason, paid_at
from transactions where status = 'paid' and refund_reason is not null;

alter table transactions
  drop column kind,
  drop column "order",
  drop column item,
  drop column delivered_id,
  drop column vat_percent,
  -- When the bank was last asked on the buyer's behalf.
  add column asked_at timestamptz,
  -- We closed it without the bank's last word.
  add column is_unanswered boolean not null default false;
create index on transactions (created_at) where is_unanswered;

-- The money went back at the bank, but what it bought could not be taken back.
alter table payment_differences add column is_product_kept boolean not null default false;
update payment_differences set is_product_kept = true
where taken_fils = 0 and transaction_id in (select id from transactions where status = 'refunded')
  and transaction_id in (
    select id from loads where status <> 'withdrawn'
    union all select id from licence_renewals where status <> 'refused'
    union all select id from test_bookings where status = 'done');
delete from payment_differences using transactions
where id = transaction_id and not is_product_kept
  and (status = 'refunded' or (status = 'paid' and amount_fils = taken_fils));

alter table reconciled_days
  add column is_done boolean not null default true,
  -- The last payment that has been compared.
  add column reached_id uuid,
  -- What the bank took for that day's invoices. 1.0.0 did not add it up.
  add column taken_fils bigint;
