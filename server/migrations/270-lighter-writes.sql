-- One row notes a run of events, so a batch of leads pays for one row and not one each.
alter table uncounted_events add column event_ids bigint[];
update uncounted_events set event_ids = array[event_id];
alter table uncounted_events alter column event_ids set not null;
alter table uncounted_events rename column event_id to first_id;

create or replace function note_uncounted_events() returns trigger language plpgsql as $$
begin
  -- 200 ids stay under the size at which PostgreSQL compresses a row.
  insert into uncounted_events select min(id), array_agg(id) from new_events where lead_id is not null group by id / 200;
  return null;
end
$$;

-- Only these two types are ever looked up by type.
drop index events_by_type;
create index events_of_dispatch on events (store_id, at) where type = 'lead.dispatched';
create index events_of_configuration on events (at, id) where type = 'configuration.changed';
