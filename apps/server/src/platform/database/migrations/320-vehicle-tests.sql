create table test_bookings (
  id uuid primary key references transactions,
  user_id uuid not null,
  vehicle_id uuid not null,
  centre_id text not null references locations,
  slot timestamptz not null,
  lane integer not null check (lane > 0),
  status text not null check (status in ('held', 'booked', 'cancelled', 'done', 'noShow')),
  held_until timestamptz not null,
  qr_code text not null unique,
  remind_at timestamptz,
  foreign key (vehicle_id, user_id) references vehicles (id, user_id)
);
create unique index test_bookings_one_to_a_lane on test_bookings (centre_id, slot, lane)
  where status <> 'cancelled';
create unique index test_bookings_one_to_a_vehicle on test_bookings (vehicle_id)
  where status = 'booked';
create index on test_bookings (user_id, slot);
create index on test_bookings (slot) where status = 'booked';
create index on test_bookings (remind_at) where status = 'booked';
