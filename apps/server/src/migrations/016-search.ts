export default `
-- Miles from the Earth's centre, as positionOf in the rules.
create function position_of(lat float8, lng float8) returns cube language sql immutable parallel safe
  return cube(array[3958.76 * cos(radians(lat)) * cos(radians(lng)),
    3958.76 * cos(radians(lat)) * sin(radians(lng)), 3958.76 * sin(radians(lat))]);
create index site_position on site using gist (position_of(lat, lng));

-- As slotBitOf in the rules.
create function slot_of(starts_at timestamptz) returns integer language sql immutable parallel safe
  return 1 << ((extract(isodow from starts_at at time zone 'Europe/London')::int - 1) * 3
    + (width_bucket(extract(hour from starts_at at time zone 'Europe/London')::int, array[5, 12, 18]) + 2) % 3);

-- What search reads: a row for each open one-off shift, and one for each long-term role or trip.
-- A claim changes it only by taking a shift's last place.
create table listing (
  id uuid primary key,
  tenant_id uuid not null,
  request_id uuid not null,
  site_id uuid not null,
  provider_id uuid not null,
  -- For a long-term role, that of its next shift, filled or not, so that claims never reorder results.
  starts_at timestamptz not null,
  listed_at timestamptz not null,
  favourites_until timestamptz,
  position cube not null,
  slot integer not null,
  uplift_pence integer not null,
  urgent boolean not null,
  -- The great majority: a one-off shift on its role's usual pay.
  is_plain boolean not null,
  kind text not null,
  role_id text collate "C" not null,
  nation text not null
);
-- With the coordinates in them, these skip distant work without reading the table.
create index listing_by_start on listing (starts_at, id, (position -> 1), (position -> 2), (position -> 3)) where is_plain;
create index listing_by_role on listing (role_id, starts_at, id, (position -> 1), (position -> 2), (position -> 3)) where is_plain;
create index listing_by_site on listing (site_id, role_id, starts_at) include (is_plain);
create index listing_others on listing (starts_at, id, (position -> 1), (position -> 2), (position -> 3)) where not is_plain;
create index listing_urgent on listing (starts_at, (position -> 1), (position -> 2), (position -> 3)) where is_plain and urgent;
create index listing_by_age on listing (listed_at);

create function listing_kind(kind text, weekly_minutes integer) returns text language sql immutable
  return case when kind = 'oneOff' then 'flex' when kind = 'hub' then 'hub'
    when weekly_minutes >= 35 * 60 then 'fullTime' else 'partTime' end;

create function list_shifts(ids uuid[]) returns void language plpgsql as $$
begin
  insert into listing
  select distinct on (1) case s.kind when 'oneOff' then s.id else q.id end, s.tenant_id, q.id, s.site_id, s.provider_id,
    s.starts_at, greatest(q.created_at, q.favourites_until), q.favourites_until, position_of(t.lat, t.lng), slot_of(s.starts_at),
    case s.kind when 'longTerm' then 0 else s.uplift_pence end, q.urgent and s.kind <> 'longTerm',
    s.kind = 'oneOff' and s.uplift_pence = 0, listing_kind(s.kind, q.weekly_minutes), s.role_id, t.nation
  from unnest(ids) wanted (id) join shift s using (id) join request q on q.id = s.request_id join site t on t.id = s.site_id
  where s.tenant_id = '00000000-0000-4000-8000-000000000000' and (s.is_open or s.kind <> 'oneOff' and s.cancelled_at is null)
  order by 1, s.starts_at
  on conflict (id) do update set starts_at = excluded.starts_at, slot = excluded.slot where excluded.starts_at < listing.starts_at;
end $$;

create function list_new_shifts() returns trigger language plpgsql as $$
begin
  perform list_shifts(array(select id from new_shifts));
  return null;
end $$;
create trigger list after insert on shift referencing new table as new_shifts
  for each statement execute function list_new_shifts();

create function relist_shift() returns trigger language plpgsql as $$
begin
  if old.kind = 'hub' then
    delete from listing where id = old.request_id;
    perform list_shifts(array(select id from shift where request_id = old.request_id));
  elsif old.kind = 'longTerm' then
    delete from listing where id = old.request_id and starts_at = old.starts_at;
    perform list_shifts(new.id || array(select id from shift
      where request_id = old.request_id and starts_at >= old.starts_at and cancelled_at is null order by starts_at limit 1));
  else
    delete from listing where id = old.id;
    if new.is_open then perform list_shifts(array[new.id]); end if;
  end if;
  return null;
end $$;
create trigger relist after update on shift for each row
  when ((old.starts_at, old.uplift_pence, old.cancelled_at) is distinct from (new.starts_at, new.uplift_pence, new.cancelled_at)
    or new.kind = 'oneOff' and old.is_open <> new.is_open)
  execute function relist_shift();
create trigger unlist after delete on shift for each row execute function relist_shift();

create function relist_request() returns trigger language plpgsql as $$
begin
  update listing set urgent = new.urgent and new.kind <> 'longTerm', kind = listing_kind(new.kind, new.weekly_minutes),
    favourites_until = new.favourites_until, listed_at = greatest(new.created_at, new.favourites_until)
  where id = any(array(select id from shift where request_id = new.id) || new.id);
  return null;
end $$;
create trigger relist after update of urgent, weekly_minutes, favourites_until on request
  for each row execute function relist_request();

create function relist_site() returns trigger language plpgsql as $$
begin
  update listing set position = position_of(new.lat, new.lng), nation = new.nation where site_id = new.id;
  return null;
end $$;
create trigger relist after update on site for each row
  when ((old.lat, old.lng, old.nation) <> (new.lat, new.lng, new.nation)) execute function relist_site();

-- Changes with any role, pay rate or minimum wage, so that a process can trust its copy of them.
create table catalogue_edition (tenant_id uuid primary key, edition uuid not null default gen_random_uuid());
create function next_edition() returns trigger language plpgsql as $$
begin
  if tg_level = 'STATEMENT' then
    update catalogue_edition set edition = default;
  else
    insert into catalogue_edition values (coalesce(new.tenant_id, old.tenant_id))
    on conflict (tenant_id) do update set edition = default;
  end if;
  return null;
end $$;
create trigger next_edition after insert or update or delete on role for each row execute function next_edition();
create trigger next_edition after insert or update or delete on pay_rate for each row execute function next_edition();
create trigger next_edition after insert or update or delete on minimum_wage execute function next_edition();

create table saved_search (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null,
  account_id uuid not null references account on delete cascade,
  name text not null,
  criteria jsonb not null,
  created_at timestamptz not null,
  checked_at timestamptz not null,
  unique (account_id, criteria)
);
create index on saved_search (tenant_id, checked_at);

create table search_alert (
  tenant_id uuid not null,
  account_id uuid not null references account on delete cascade,
  listing_id uuid not null,
  sent_at timestamptz not null,
  primary key (account_id, listing_id)
);
create index on search_alert (sent_at);
`;
