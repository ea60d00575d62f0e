create table settings (name text primary key, value jsonb not null);
create trigger renew_version after insert or update or delete on settings execute function renew_configuration_version();

create table stores (
  id uuid primary key,
  name text not null,
  region text not null,
  discount_threshold numeric(16, 3) not null,
  time_zone text,
  active boolean not null default true,
  daily_cap integer,
  auto_assign boolean not null default false,
  opening_hours jsonb
);
create trigger renew_version after insert or update or delete on stores execute function renew_configuration_version();

create table users (
  id uuid primary key,
  account text not null unique,
  password_hash text not null,
  name text not null,
  role text not null check (role in ('admin', 'manager', 'consultant')),
  store_id uuid references stores,
  active boolean not null default true,
  suspended boolean not null default false,
  check ((role = 'admin') = (store_id is null))
);
create index users_by_store on users (store_id);

create table sign_ins (
  token_digest text primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index sign_ins_by_user on sign_ins (user_id);

-- Kept for unknown accounts too, so that the lock does not reveal which ones exist.
create table sign_in_failures (
  account text primary key,
  failures integer not null,
  last_failed_at timestamptz not null
);

create table set_up_links (token_digest text primary key);
