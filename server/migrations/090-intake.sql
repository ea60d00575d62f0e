create table integrations (
  id uuid primary key,
  name text not null,
  source_id uuid not null references sources,
  key_digest text not null unique
);
