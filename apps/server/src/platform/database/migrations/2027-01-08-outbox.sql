-- What an outside system has yet to settle. A row goes once it has.
create table outbox (
  kind text not null,
  id uuid not null,
  user_id uuid not null references users,
  revision integer not null default 0,
  queued_at timestamptz not null,
  next_try_at timestamptz not null,
  primary key (kind, id)
);
create index on outbox (kind, next_try_at);
create index on outbox (user_id);

insert into outbox (kind, id, user_id, queued_at, next_try_at)
select case kind when 'toll' then 'toll-top-ups' else 'fare-card-top-ups' end, id, user_id, paid_at, next_check_at
from loads where next_check_at is not null
union all
select 'licence-renewals', id, renewal.user_id, paid_at, renewal.next_check_at
from licence_renewals renewal join transactions using (id) where renewal.next_check_at is not null
union all
select 'refunds', id, user_id, paid_at, paid_at
from transactions where status = 'paid' and refund_reason is not null;

-- Permit reports were jobs, some of which had given up. A new database has no job queue yet.
do $$ begin
  if to_regclass('graphile_worker._private_jobs') is not null then
    with dropped as (
      delete from graphile_worker._private_jobs job using graphile_worker._private_tasks task
      where task.id = job.task_id and identifier in (
        'report-permit', 'top-up', 'renew-licence', 'refund', 'check-top-ups', 'retry-renewals', 'remind-of-expiries')
      returning identifier, payload, job.created_at)
    insert into outbox (kind, id, user_id, queued_at, next_try_at)
    select 'permit-reports', id, user_id, min(created_at), '-infinity'
    from dropped join permits on id = (payload ->> 'id')::uuid
    where identifier = 'report-permit'
    group by id;
  end if;
end $$;

update transactions set next_check_at = null where status = 'paid' and next_check_at is not null;
alter table loads drop column next_check_at;
alter table licence_renewals drop column next_check_at;
create unique index licence_renewals_one_in_progress on licence_renewals (user_id) where status = 'inProgress';
