-- What else people call a zone, for the search.
alter table zones add column other_names jsonb not null default '[]';

-- So that a phone's copy of the list, which lacks them, is fetched again.
update zones_revision set revision = gen_random_uuid();

-- The id that a location's file gave it.
alter table locations add column source_id text;
