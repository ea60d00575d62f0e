create table approvals (
  id uuid primary key,
  type text not null,
  ref_id uuid not null,
  lead_id uuid not null,
  store_id uuid not null references stores,
  requester_id uuid not null references users,
  approver_role text not null check (approver_role in ('manager', 'admin')),
  details jsonb not null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  reason text,
  decided_by uuid references users,
  decided_at timestamptz,
  created_at timestamptz not null
);
create index approvals_by_store on approvals (store_id, status, created_at);
create index approvals_by_ref on approvals (ref_id);
create index approvals_by_lead on approvals (lead_id);
create index approvals_newest on approvals (status, created_at, id);
