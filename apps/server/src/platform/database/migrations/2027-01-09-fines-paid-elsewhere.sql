-- The registry lists a cancelled fine with no word of who had paid it.
alter table fines add was_paid_elsewhere boolean not null default false;
