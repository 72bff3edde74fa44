create table reconciled_days (day date primary key);

-- Both sides as they stood when the difference was found.
create table payment_differences (
  transaction_id uuid primary key references transactions,
  recorded_fils integer not null,
  taken_fils integer not null,
  found_at timestamptz not null
);
create index on payment_differences (found_at);
