alter table staff
  drop constraint staff_roles_check,
  add check (roles <@ '{officer,inspector,support,finance,administrator}'),
  drop constraint staff_email_key,
  add column has_left boolean not null default false;
create unique index on staff (email) where not has_left;

update cases set assignee_id = null, version = version + 1
where closed_at is null and assignee_id in (select id from staff where not 'officer' = any(roles));

-- The file's name is read from the file, so that it goes when its owner's account does.
alter table audit_log add column file_id uuid;
drop index audit_log_subject_key_id_idx;
create index on audit_log using gin (subject_key gin_trgm_ops);

update cases set search_text = concat_ws(' ', search_text, upper(emirate), '{
    "dubai": "دبي", "abuDhabi": "ابوظبي", "sharjah": "الشارقه", "ajman": "عجمان",
    "ummAlQuwain": "امالقيوين", "rasAlKhaimah": "راسالخيمه", "fujairah": "الفجيره"}'::jsonb ->> emirate)
from (
  select id, plate ->> 'emirate' as emirate from reports where plate is not null
  union all
  select permits.id, plate_emirate from permits join vehicles on vehicles.id = vehicle_id) plates
where plates.id = cases.id;

alter table users
  -- It needs the secret, so a job fills it in for those who signed in before.
  add column national_id_fingerprint text,
  -- Folded as `searchKey` folds what is typed.
  add column search_name text not null generated always as (translate(
    upper((name ->> 'en') || '|' || (name ->> 'ar')),
    'أإآةىیک -''’.' || U&'\064B\064C\064D\064E\064F\0650\0651\0652\0640', 'اااهييك')) stored;
create index on users (national_id_fingerprint) where account_level = 'verified';
create index on users using gin (search_name gin_trgm_ops);

alter table transactions add column card_digits text;
update transactions set card_digits = last_digits from saved_cards where saved_cards.id = saved_card_id;
create index on transactions (card_digits, created_at) where card_digits is not null;

create index on notifications (user_id, created_at);
create index on fines ((details -> 'plate'));

create table help_requests (
  id uuid primary key references cases on delete cascade,
  about jsonb
);

create table help_messages (
  request_id uuid not null references help_requests on delete cascade,
  id uuid not null default gen_random_uuid(),
  position bigint generated always as identity,
  -- Null for the user's own.
  staff_id uuid references staff,
  text text not null,
  at timestamptz not null,
  primary key (request_id, id)
);

create table desk_refunds (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  transaction_id uuid not null references transactions,
  line_id uuid not null references transaction_lines,
  staff_id uuid not null references staff,
  amount_fils integer not null check (amount_fils > 0),
  reason text not null,
  asked_at timestamptz not null,
  -- An agent's own is `made`. The others were passed to finance.
  status text not null check (status in ('made', 'waiting', 'approved', 'declined'))
);
create index on desk_refunds (user_id, asked_at);
create index on desk_refunds (staff_id, asked_at);
create index on desk_refunds (transaction_id);
create unique index on desk_refunds (line_id) where status = 'waiting';
