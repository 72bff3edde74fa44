alter table licences add column is_eye_test_waived boolean not null default false;
