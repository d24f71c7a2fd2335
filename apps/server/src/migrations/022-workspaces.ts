export default `
create table application_code (
  tenant_id uuid primary key references tenant,
  code text not null unique
);

create table staff_file (
  worker_id uuid primary key references worker,
  tenant_id uuid not null,
  email text,
  position text not null default '',
  steps_done text[] not null default '{}'
);
create index on staff_file (tenant_id, email);

create table staff_note (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null,
  worker_id uuid not null references worker,
  -- Null for what a candidate wrote when applying.
  author_id uuid,
  body text not null,
  created_at timestamptz not null
);
create index on staff_note (worker_id);

-- A draft is no shift, so that schedules, no-shows and pay cannot see it.
create table rota_draft (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null,
  worker_id uuid references worker,
  site_id uuid not null references site,
  role_id text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  break_minutes integer not null,
  foreign key (tenant_id, role_id) references role
);
create index on rota_draft (tenant_id, starts_at);
create index on rota_draft (worker_id);
`;
