create table files (
  id uuid primary key,
  user_id uuid not null references users,
  name text not null,
  content_type text not null check (content_type in ('image/jpeg', 'application/pdf')),
  size_bytes integer not null,
  -- The row is written before the bytes, so that no crash leaves bytes that nothing will sweep.
  is_stored boolean not null default false,
  -- When to see whether anything uses it.
  sweep_at timestamptz
);
create index on files (user_id);
create index on files (sweep_at) where sweep_at is not null;

-- A record is anything with an id, such as a permit or a report. Several may share a file.
create table attachments (
  record_id uuid not null,
  file_id uuid not null references files,
  position integer not null,
  primary key (record_id, file_id)
);
create index on attachments (file_id);
