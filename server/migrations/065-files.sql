-- A file has no scope of its own: the record that refers to it decides who may read it.
create table files (
  id uuid primary key,
  content_type text not null,
  size integer not null,
  bytes bytea not null
);
-- Photos and PDFs are compressed already.
alter table files alter column bytes set storage external;
