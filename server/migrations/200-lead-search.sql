-- The four characters from each position of each word. Far fewer leads share one than share a trigram, and the
-- shorter ones at a word's end let a search of one to three characters use the index too.
create function fragments_of(whole text) returns tsvector language plpgsql immutable strict parallel safe as $$
declare
  fragments text[] := '{}';
  word text;
begin
  foreach word in array string_to_array(whole, ' ') loop
    for start in 1..length(word) loop
      fragments := fragments || substr(word, start, 4);
    end loop;
  end loop;
  return array_to_tsvector(fragments);
end
$$;

drop index leads_by_search;
create index leads_by_search on leads using gin (store_id, fragments_of(search));

-- Lists take owners' names from the cached configuration.
create trigger renew_version after insert or update of name on users execute function renew_configuration_version();
