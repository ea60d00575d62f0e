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
  provider_url text not null,
  secret text not null,
  minutes_used integer not null default 0
);
