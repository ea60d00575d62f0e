create table packages (
  id uuid primary key,
  kind text not null check (kind in ('robot', 'work_number')),
  store_id uuid references stores,
  paid_by text not null check (paid_by in ('manufacturer', 'dealer')),
  numbers integer not null,
  minutes integer not null,
  seats integer not null,
  sms integer not null,
  valid_from date not null,
  valid_to date not null,
  active boolean not null default true,
  provider_url text not null,
  secret text not null,
  minutes_used integer not null default 0,
  sms_used integer not null default 0,
  -- The warnings that its buyers have been given.
  warned text[] not null default '{}',
  -- Until when the leads that waited for it are looked for. Null: it has not been in service since it last changed.
  catch_up_until timestamptz,
  failures integer not null default 0,
  last_fault text,
  down_since timestamptz,
  probe_at timestamptz
);
-- Processes cache which packages are in service, so usage renews the version only when an allowance runs out or returns.
create trigger renew_version
  after insert or delete or update of kind, store_id, numbers, minutes, seats, sms, valid_from, valid_to, active, provider_url, secret
  on packages execute function renew_configuration_version();
create trigger renew_version_when_spent after update of minutes_used, sms_used on packages for each row
  when ((old.minutes_used < old.minutes, old.sms_used < old.sms) <> (new.minutes_used < new.minutes, new.sms_used < new.sms))
  execute function renew_configuration_version();

-- A line's id is that of the call or message that it bills, so nothing is billed twice.
create table package_usage (
  id uuid primary key,
  package_id uuid not null references packages,
  kind text not null check (kind in ('robot_call', 'phone_call', 'sms', 'sms_refund')),
  minutes integer not null,
  sms integer not null,
  at timestamptz not null
);
create index package_usage_by_package on package_usage (package_id, at, id);
