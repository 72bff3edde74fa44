-- A report's case holds its owner, category, reference, status and timeline.
create table reports (
  id uuid primary key references cases on delete cascade,
  latitude double precision not null,
  longitude double precision not null,
  description text not null check (char_length(description) <= 500),
  -- When the reporter submitted it, which may be long before it arrived.
  made_at timestamptz not null,
  seen_at timestamptz check (seen_at <= made_at),
  plate jsonb
);
create index on reports using gist (point(longitude, latitude));
