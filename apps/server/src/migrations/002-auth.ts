export default `
create table tenant (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  address text not null default '',
  contact_email text not null default '',
  vat_number text,
  payment_instructions text not null default ''
);
insert into tenant (id, name) values ('00000000-0000-4000-8000-000000000000', 'Flexible Shift Staffing');

create table account (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenant,
  role text not null check (role in ('seeker', 'provider', 'coordinator', 'wsAdmin', 'wsEmployee')),
  org_id uuid check ((org_id is not null) = (role = 'provider')),
  email text not null unique check (email = lower(email)),
  name text not null,
  password_hash text not null,
  created_at timestamptz not null
);
create index on account (org_id) where org_id is not null;
create index on account (tenant_id, role);

create table session (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenant,
  account_id uuid not null references account on delete cascade,
  generation integer not null default 1,
  used_generation integer not null default 0,
  refreshed_at timestamptz not null default now()
);
create index on session (account_id);
`;
