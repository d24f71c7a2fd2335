export default `
create table request (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null,
  provider_id uuid not null references provider,
  site_id uuid not null references site,
  role_id text not null,
  kind text not null check (kind in ('oneOff', 'longTerm', 'hub')),
  trip_days integer check (trip_days in (3, 4, 7)),
  headcount integer not null check (headcount between 1 and 200),
  urgent boolean not null default false,
  weekly_minutes integer,
  pattern jsonb,
  -- The date up to which an ongoing pattern's shifts exist.
  laid_to date,
  ends_at timestamptz not null,
  gaps_checked_on date,
  upload_key text,
  qualifications text[] not null default '{}',
  kit text not null default '',
  safety_notes text not null default '',
  by_application boolean not null default false,
  favourites_until timestamptz,
  created_by uuid,
  created_at timestamptz not null,
  cancelled_at timestamptz,
  foreign key (tenant_id, role_id) references role
);
create index on request (provider_id, ends_at, id);
create index on request (site_id);
create index on request (tenant_id, ends_at, id);
create index on request (tenant_id, ends_at, id) where kind = 'longTerm';
create index on request (tenant_id, laid_to) where laid_to is not null;
create unique index on request (provider_id, upload_key) where upload_key is not null and cancelled_at is null;

create table shift (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null,
  request_id uuid not null references request,
  provider_id uuid not null,
  site_id uuid not null,
  role_id text not null,
  kind text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  -- A Hub day also holds the night that follows it.
  blocks_until timestamptz not null,
  break_minutes integer not null default 0,
  headcount integer not null,
  -- Places that Hub trips have taken over, on top of the headcount.
  moved_places integer not null default 0 check (moved_places >= 0),
  filled integer not null default 0 check (filled between 0 and headcount),
  -- The all-inclusive hourly rate, with any uplift's cost; and the uplift to hourly pay.
  charge_pence integer not null,
  uplift_pence integer not null default 0,
  cancelled_at timestamptz,
  -- Indexes use this and not filled, so that most claims rewrite no index.
  is_open boolean not null generated always as (cancelled_at is null and filled < headcount) stored,
  version integer not null default 0
) with (fillfactor = 90);
create index on shift (request_id, starts_at);

create trigger next_version
  before update of starts_at, ends_at, blocks_until, break_minutes, role_id, uplift_pence, cancelled_at on shift
  for each row execute function next_version();
`;
