export default `
create table booking (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null,
  worker_id uuid not null references worker,
  shift_id uuid not null references shift,
  -- Shared by the bookings of one trip or placement.
  group_id uuid,
  source text not null,
  state text not null default 'booked'
    check (state in ('booked', 'checkedIn', 'completed', 'cancelled', 'noShow')),
  -- Copied from the shift, for the overlap constraint and so that eligibility reads one table.
  request_id uuid not null,
  role_id text not null,
  trip_days integer,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  blocks_until timestamptz not null,
  break_minutes integer not null,
  -- The base rate shown when it was claimed, before any uplift.
  claimed_pay_pence integer not null,
  -- The provider's comparable rates, from week 13 of equal treatment.
  comparable_pay_pence integer,
  comparable_charge_pence integer,
  may_leave_freely boolean not null default false,
  check_in_at timestamptz,
  started_early boolean not null default false,
  check_out_at timestamptz,
  finished_at timestamptz,
  cancelled_at timestamptz,
  created_at timestamptz not null,
  constraint no_overlap exclude using gist (worker_id with =, tstzrange(starts_at, blocks_until) with &&)
    where (state in ('booked', 'checkedIn', 'completed'))
);
create index on booking (worker_id, starts_at);
create index on booking (shift_id);
create index on booking (group_id) where group_id is not null;
create index on booking (tenant_id, ends_at) where state in ('booked', 'checkedIn');

create table worker_qualification (
  tenant_id uuid not null,
  worker_id uuid not null references worker,
  code text not null,
  expires_on date,
  reminded_days integer,
  primary key (worker_id, code)
);
create index on worker_qualification (tenant_id, expires_on);
create trigger touch_worker after insert or update or delete on worker_qualification
  for each row execute function touch_worker();

create table provider_worker (
  tenant_id uuid not null,
  provider_id uuid not null references provider,
  worker_id uuid not null references worker,
  standing text not null check (standing in ('favourite', 'blocked')),
  primary key (worker_id, provider_id)
);
create index on provider_worker (provider_id);
create trigger touch_worker after insert or update or delete on provider_worker
  for each row execute function touch_worker();
`;
