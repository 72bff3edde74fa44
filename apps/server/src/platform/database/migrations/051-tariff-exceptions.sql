create table tariff_exceptions (
  id text primary key,
  name jsonb not null,
  first_day date not null,
  last_day date not null check (last_day >= first_day),
  periods jsonb not null,
  -- Null for every zone that has a schedule.
  zone_ids text[]
);
