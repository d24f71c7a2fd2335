export default `
create table slot (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenant,
  kind text not null check (kind in ('interview', 'idCheck')),
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  place text not null
);
create index on slot (tenant_id, starts_at, id);

create table appointment (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null,
  slot_id uuid not null references slot on delete cascade,
  worker_id uuid not null references worker,
  kind text not null,
  state text not null default 'booked' check (state in ('booked', 'attended', 'noShow', 'cancelled'))
);
create unique index on appointment (slot_id) where state <> 'cancelled';
create unique index on appointment (worker_id, kind) where state = 'booked';
create index on appointment (worker_id);
create index on appointment (tenant_id, kind) where state = 'booked';
`;
