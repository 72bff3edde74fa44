-- Only what an administrator has changed. The rest keep their initial values.
create table fees (
  key text primary key,
  value integer not null check (value >= 0)
);
