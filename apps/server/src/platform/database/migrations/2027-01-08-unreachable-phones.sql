-- False while Apple or Google refuses our credentials for this phone.
alter table push_tokens add is_reachable boolean not null default true;
