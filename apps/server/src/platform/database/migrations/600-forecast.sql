create table zone_app_shares (
  zone_id text primary key references zones,
  share real not null check (share > 0 and share <= 1)
);

-- Our own parked cars in each hour of a Dubai day, as 32-bit floats (see count-cars.ts). Packed,
-- because every forecast reads twelve weeks of every zone. A day with no session has no row.
create table occupancy_days (
  day date,
  zone_id text references zones,
  cars bytea not null,
  primary key (day, zone_id)
);

create table forecast_model (
  is_only_row boolean primary key default true check (is_only_row),
  -- A model of another version reads other inputs, so it is ignored until it is trained again.
  version integer not null,
  trained_at timestamptz not null,
  model json not null
);

-- One element for each hour from first_hour, null where parking is free.
create table occupancy_forecasts (
  first_hour timestamptz,
  zone_id text references zones,
  made_at timestamptz not null,
  percents smallint[] not null,
  confidences real[] not null,
  primary key (first_hour, zone_id)
);

create table forecast_scores (
  hour_start timestamptz,
  horizon_hours integer,
  count integer not null,
  error_sum real not null,
  colours_right integer not null,
  confidence_sum real not null,
  primary key (hour_start, horizon_hours)
);
