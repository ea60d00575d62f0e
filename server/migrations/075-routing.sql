-- flag_at and warn_at are when a notice falls due, and are cleared once it is sent.
alter table leads add flag_at timestamptz, add warn_at timestamptz, add warned_at timestamptz;
create index leads_to_flag on leads (flag_at) where flag_at is not null;
create index leads_to_warn on leads (warn_at) where warn_at is not null;
create index leads_to_assign on leads (store_id, score) where owner_id is null and next_follow_up_at is not null;

-- A consultant with no row has weight 1 and is available. credit is how far they are behind their share.
create table assignment_shares (
  id uuid primary key references users,
  weight integer not null default 1,
  away_until timestamptz,
  credit integer not null default 0
);

-- One row. A pass goes through the open leads in id order, and a further change of rules starts it again.
create table rescoring (running boolean not null, last_lead_id uuid, done integer not null, total integer);
insert into rescoring values (false, null, 0, 0);
