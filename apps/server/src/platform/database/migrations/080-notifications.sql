create table notifications (
  id uuid primary key,
  position bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  text jsonb not null,
  link text not null,
  is_read boolean not null default false,
  created_at timestamptz not null,
  -- After this it stays in the inbox, but is no longer worth sending.
  expires_at timestamptz not null
);
create index on notifications (user_id, position desc);
create index on notifications (user_id) where not is_read;

-- A user with no row has the defaults.
create table notification_channels (
  user_id uuid primary key references users on delete cascade,
  wants_push boolean not null default true,
  wants_email boolean not null default true,
  email text
);

create table email_confirmations (
  user_id uuid primary key references users on delete cascade,
  address text not null,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

create table push_tokens (
  token text primary key,
  sign_in_id uuid not null unique references sign_ins on delete cascade
);

-- A phone counts only while its sign-in does, however that ends.
create view registered_phones as
  select token, sign_in_id, user_id
  from push_tokens join sign_ins on sign_ins.id = sign_in_id
  where ended_at is null;

-- What is still to be sent. A row goes once it is sent or given up.
create table deliveries (
  id bigint generated always as identity primary key,
  notification_id uuid not null references notifications on delete cascade,
  channel text not null check (channel in ('push', 'email')),
  address text not null,
  failures integer not null default 0,
  due_at timestamptz not null
);
create index on deliveries (channel, due_at);
create index on deliveries (notification_id);

-- Pushes that Expo accepted, whose receipts are still to be read.
create table push_tickets (
  id text primary key,
  notification_id uuid not null references notifications on delete cascade,
  token text not null,
  sent_at timestamptz not null,
  check_at timestamptz not null
);
create index on push_tickets (check_at);
create index on push_tickets (notification_id);
