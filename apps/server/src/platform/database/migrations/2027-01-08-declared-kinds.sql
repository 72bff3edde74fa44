-- Each service declares its own kinds.
alter table transactions drop constraint transactions_kind_check;
