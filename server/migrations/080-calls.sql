-- One attempt at a customer. waiting → sending → calling → finished; a `silent` call timed out, yet may still report.
create table robot_calls (
  id uuid primary key,
  lead_id uuid not null,
  store_id uuid,
  source_id uuid not null,
  score integer not null,
  package_id uuid,
  purpose text not null check (purpose in ('cleansing', 'recall')),
  state text not null check (state in ('waiting', 'sending', 'calling', 'silent', 'finished')),
  result text not null default 'pending',
  -- Why it waits, or why it ended with no result from the customer.
  reason text,
  transcript_summary text,
  duration_sec integer,
  -- When it moves on by itself. A waiting call with none is ready for a seat.
  due_at timestamptz,
  seat_held_until timestamptz,
  -- Requests that the provider did not accept, and accepted calls before this one that failed.
  refusals integer not null default 0,
  earlier_failures integer not null,
  requested_at timestamptz not null,
  finished_at timestamptz,
  check ((result = 'pending') = (state in ('waiting', 'sending', 'calling')))
);
create unique index one_pending_call_a_lead on robot_calls (lead_id) where result = 'pending';
create index robot_calls_by_lead on robot_calls (lead_id);
create index robot_calls_due on robot_calls (due_at) where due_at is not null;
create index robot_calls_ready on robot_calls (coalesce(store_id::text, 'pool'), score desc, id)
  where state = 'waiting' and due_at is null;
create index robot_calls_holding_seats on robot_calls (package_id) where seat_held_until is not null;
create index robot_calls_finished on robot_calls (finished_at, id) where finished_at is not null;

-- What a recalled customer said of the store that they were recalled from, and what that store had logged.
create table recall_checks (
  id uuid primary key,
  lead_id uuid not null,
  store_id uuid not null,
  store_contacted boolean not null,
  follow_ups integer not null,
  at timestamptz not null
);
create index recall_checks_by_lead on recall_checks (lead_id);
create index recall_checks_by_time on recall_checks (at);

-- A seat belongs to the store, not to one package, so it outlasts a renewal.
create table work_seats (
  user_id uuid primary key references users,
  store_id uuid not null references stores,
  number text not null,
  staff_phone text not null,
  taken_at timestamptz not null
);
create index work_seats_by_store on work_seats (store_id);

create table phone_calls (
  id uuid primary key,
  lead_id uuid not null,
  user_id uuid not null,
  store_id uuid not null,
  package_id uuid not null,
  result text not null default 'pending',
  duration_sec integer,
  requested_at timestamptz not null
);
create index phone_calls_by_lead on phone_calls (lead_id);

-- The phone and text are kept only until the provider has them.
create table sms_messages (
  id uuid primary key,
  lead_id uuid not null,
  store_id uuid,
  package_id uuid not null,
  about text not null,
  phone text,
  text text,
  state text not null check (state in ('waiting', 'sent', 'failed')),
  refusals integer not null default 0,
  due_at timestamptz
);
create index sms_messages_by_lead on sms_messages (lead_id);
create index sms_messages_due on sms_messages (due_at) where due_at is not null;
