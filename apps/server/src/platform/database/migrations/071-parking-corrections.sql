-- What a session covered until its one correction.
create table parking_corrections (
  session_id uuid primary key references parking_sessions on delete cascade,
  former_vehicle_id uuid not null references vehicles,
  former_zone_id text not null references zones,
  corrected_at timestamptz not null
);
create index on parking_corrections (former_vehicle_id, corrected_at);
