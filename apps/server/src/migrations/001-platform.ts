export default `
create extension if not exists btree_gist;
create extension if not exists cube;
create extension if not exists pg_trgm;

-- An instant as the API writes it, for JSON built in SQL.
create function iso(timestamptz) returns text language sql stable parallel safe
  return to_char($1 at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create table instance (name text primary key, value text not null);

create table first_reply (
  account_id uuid not null,
  key text not null,
  request text not null,
  reply text,
  kept_at timestamptz not null default now(),
  primary key (account_id, key)
);
create index on first_reply (kept_at);

create table throttle (key text primary key, count integer not null, resets_at timestamptz not null);
`;
