-- Events that the reports have not looked at yet. A trigger fills it, which spares each write a round trip.
create table uncounted_events (event_id bigint not null);
create index uncounted_events_in_order on uncounted_events (event_id);

create function note_uncounted_events() returns trigger language plpgsql as $$
begin
  insert into uncounted_events select id from new_events where lead_id is not null;
  return null;
end
$$;
create trigger note_uncounted after insert on events referencing new table as new_events
  execute function note_uncounted_events();

-- What an event counts as. It names no customer and never changes, so merges and erasure leave the past alone.
create table report_facts (
  event_id bigint not null,
  fact text collate "C" not null,
  at timestamptz not null,
  store_id uuid,
  owner_id uuid,
  kind text collate "C" not null,
  amount numeric not null,
  primary key (event_id, fact)
);
create index report_facts_by_time on report_facts (fact, at, event_id);
create index report_facts_by_store on report_facts (store_id, fact, at, event_id) where store_id is not null;

-- Sums of facts. features/reports/tallies.js says what each tally holds.
create table report_tallies (
  tally text collate "C" not null,
  fact text collate "C" not null,
  day date not null,
  party text collate "C" not null,
  kind text collate "C" not null,
  count integer not null,
  amount numeric not null,
  primary key (tally, fact, day, party, kind)
);

-- Tallies to sum again after a change of time zone: one store's, or with no store all of them.
create table report_recounts (id uuid primary key, store_id uuid, cursor text);
