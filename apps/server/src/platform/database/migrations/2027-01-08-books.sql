alter table staff drop constraint staff_roles_check,
  add check (roles <@ '{officer,inspector,finance,administrator}');

create table closed_days (day date primary key);

-- A closed day's invoices and credit notes, added up once and never changed.
create table day_totals (
  day date not null references closed_days,
  kind text not null,
  zone_id text,
  is_taxed boolean not null,
  gross_fils bigint not null,
  refunds_fils bigint not null,
  vat_fils bigint not null
);
create index on day_totals (day);

create table service_health (
  service text primary key,
  called_at timestamptz not null,
  failing_since timestamptz
);
