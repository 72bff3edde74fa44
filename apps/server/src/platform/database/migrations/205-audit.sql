create table audit_log (
  id bigint generated always as identity primary key,
  at timestamptz not null,
  staff_id uuid references staff,
  action text not null,
  subject text not null,
  subject_key text not null,
  details jsonb
);
create index on audit_log (subject_key, id);
create index on audit_log (staff_id, id);
create index on audit_log (action, id);

create function refuse_audit_change() returns trigger language plpgsql as $$
begin
  raise exception 'The audit log cannot be changed';
end $$;

create trigger append_only before update or delete or truncate on audit_log
  for each statement execute function refuse_audit_change();
