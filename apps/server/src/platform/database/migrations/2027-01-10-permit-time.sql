-- The end of the last minute that a permit made free. Until then the permit stays on the vehicle.
alter table parking_sessions add column needs_permit_until timestamptz;
