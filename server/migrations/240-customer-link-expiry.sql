-- Links that were sent before they had an end get their full time from the upgrade.
alter table customer_links add column expires_at timestamptz not null default now() + interval '30 days';
alter table customer_links alter column expires_at drop default;
