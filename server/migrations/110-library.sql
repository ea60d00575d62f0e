create table content_items (
  id uuid primary key,
  kind text not null check (kind in ('material', 'poster', 'article')),
  title text not null,
  summary text,
  body text,
  file_id uuid references files,
  file_name text,
  search text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  check ((kind = 'article') = (body is not null)),
  check (kind = 'article' or file_id is not null)
);
create index content_items_newest on content_items (created_at, id);

-- Each person has one link to an item, and the page at it carries their card.
create table content_shares (
  token text primary key,
  item_id uuid not null references content_items on delete cascade,
  user_id uuid not null references users,
  unique (item_id, user_id)
);

create table cards (
  user_id uuid primary key references users,
  token text not null unique,
  title text,
  phone text,
  intro text,
  photo_id uuid references files
);
