alter table test_bookings add column has_centre_moved boolean not null default false;
