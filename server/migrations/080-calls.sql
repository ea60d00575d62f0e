create table robot_calls (
  id uuid primary key,
  lead_id uuid not null references leads deferrable initially deferred,
  package_id uuid references packages,
  purpose text not null check (purpose in ('cleansing', 'recall')),
  state text not null check (state in ('waiting', 'calling', 'finished')),
  result text not null default 'pending',
  transcript_summary text,
  due_at timestamptz not null,
  failures integer not null default 0,
  requested_at timestamptz not null
);
create unique index one_pending_call_a_lead on robot_calls (lead_id) where state <> 'finished';
create index robot_calls_by_lead on robot_calls (lead_id);
create index robot_calls_due on robot_calls (due_at) where state <> 'finished';
