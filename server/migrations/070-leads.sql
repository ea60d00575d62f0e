-- Stores, users and sources are deactivated, never deleted, so intake is spared the row locks of foreign keys.
create table leads (
  id uuid primary key,
  store_id uuid,
  owner_id uuid,
  source_id uuid not null,
  name text not null,
  phone text,
  other_phones text[] not null,
  email text,
  model text,
  budget numeric(16, 3),
  region text,
  campaign text,
  notes text,
  tags text[] not null,
  consent boolean not null,
  enquiries integer not null,
  test_drives integer not null,
  open_orders integer not null,
  score integer not null,
  rating text not null,
  score_parts jsonb not null,
  status text not null,
  status_since timestamptz not null,
  lost_reason text,
  pool_reason text,
  unreachable_count integer not null,
  recalled_from uuid[] not null,
  dispatch_at timestamptz,
  arrived_at timestamptz,
  untouched_at timestamptz,
  last_follow_up_at timestamptz,
  interval_started_at timestamptz,
  next_follow_up_at timestamptz,
  overdue_since timestamptz,
  misses integer not null,
  search text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  check (owner_id is null or store_id is not null),
  constraint open_store_leads_have_a_deadline check (
    (next_follow_up_at is not null) = (store_id is not null and status not in ('converted', 'lost', 'invalid'))
  )
);
create index leads_newest on leads (created_at, id);
create index leads_by_store on leads (store_id, created_at, id) where store_id is not null;
create index leads_by_status_and_store on leads (status, store_id, created_at, id) where store_id is not null;
create index leads_in_pool on leads (status, created_at, id) where store_id is null;
-- A store's open leads, which stay few while its closed ones pile up.
create index leads_being_worked on leads (store_id, owner_id, created_at, id) where next_follow_up_at is not null;
create index leads_overdue on leads (overdue_since) where overdue_since is not null;
create index leads_by_tag on leads using gin (tags) where tags <> '{}';
create index leads_by_owner on leads (owner_id, created_at, id) where owner_id is not null;
create index leads_by_email on leads (email) where email is not null;
create index leads_by_search on leads using gin (search gin_trgm_ops);
create index leads_by_deadline on leads (next_follow_up_at) where next_follow_up_at is not null;
create index leads_to_dispatch on leads (dispatch_at) where dispatch_at is not null;
create index leads_still_new on leads (status_since) where status = 'new';

-- Each of a lead's phones, or its email if it has none. The key keeps a customer once in a store and once in the pool.
create table lead_contacts (
  contact text collate "C" not null,
  place text collate "C" not null,
  lead_id uuid not null,
  primary key (contact, place)
);

-- Ids that lead to another lead: one that was merged away, or made on a phone for a lead that proved a duplicate.
create table lead_aliases (id uuid primary key, lead_id uuid not null);
create index lead_aliases_by_lead on lead_aliases (lead_id);

create table follow_ups (
  id uuid primary key,
  lead_id uuid not null,
  user_id uuid,
  store_id uuid,
  type text not null check (type in ('call', 'visit', 'message')),
  note text not null,
  at timestamptz not null,
  call_duration_sec integer
);
create index follow_ups_by_lead on follow_ups (lead_id);

-- A task with no user belongs to its store's managers jointly.
create table tasks (
  id uuid primary key,
  kind text not null check (kind in ('follow_up', 'manual')),
  user_id uuid,
  store_id uuid,
  lead_id uuid,
  title text not null,
  due_at timestamptz not null,
  done boolean not null default false,
  done_at timestamptz,
  announced boolean not null default false
);
create unique index one_follow_up_task_a_lead on tasks (lead_id) where kind = 'follow_up' and not done;
create index tasks_by_lead on tasks (lead_id);
create index tasks_by_user on tasks (user_id, done, due_at, id);
create index tasks_to_announce on tasks (due_at) where not done and not announced;
create index tasks_done_by_user on tasks (user_id, done_at, id) where done;
create index tasks_by_store on tasks (store_id, done, due_at);

create table do_not_call (phone text primary key, added_at timestamptz not null);
