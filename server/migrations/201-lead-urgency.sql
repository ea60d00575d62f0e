-- Home counts a store's open leads and lists the most urgent from this index alone.
create index leads_by_urgency on leads (store_id, coalesce(overdue_since, next_follow_up_at), id)
  include (owner_id, status, overdue_since, next_follow_up_at) where next_follow_up_at is not null;
create index leads_untouched on leads (store_id, untouched_at) where untouched_at is not null;

-- An owner implies a store. Without this the planner expects a consultant to have a handful of leads, and sorts them all.
create statistics leads_owner_in_store (dependencies) on store_id, owner_id from leads;
analyze leads;
