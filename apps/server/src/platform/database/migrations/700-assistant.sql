-- A row is a message and its reply, so that neither is ever stored without the other.
create table chat_turns (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  position bigint generated always as identity,
  message text not null,
  reply_id uuid not null default gen_random_uuid(),
  reply jsonb not null,
  created_at timestamptz not null,
  primary key (user_id, id)
);
create index on chat_turns (user_id, position desc);
create index on chat_turns (created_at);
