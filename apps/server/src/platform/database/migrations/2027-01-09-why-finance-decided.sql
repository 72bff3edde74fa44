-- The agent has to tell the caller why.
alter table desk_refunds add column decision_reason text;
