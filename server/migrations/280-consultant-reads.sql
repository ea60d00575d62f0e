-- A consultant's reads name their store too. With an index for each, the planner crossed the two and read every lead.
drop index leads_by_owner;
create index leads_by_owner on leads (owner_id, store_id, created_at, id) where owner_id is not null;

-- Home counts a consultant's open leads from this index alone.
drop index leads_being_worked;
create index leads_being_worked on leads (store_id, owner_id, created_at, id)
  include (status, overdue_since, next_follow_up_at) where next_follow_up_at is not null;
