export default `
create table provider (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenant,
  company_name text not null,
  company_number text,
  contact_name text not null default '',
  contact_phone text not null default '',
  billing_email text not null default '',
  billing_address text not null default '',
  approved boolean not null default false,
  declined_reason text,
  all_in_rate_pence integer not null default 0 check (all_in_rate_pence >= 0),
  deleted_at timestamptz,
  created_at timestamptz not null
);
create index on provider (tenant_id, company_name, id);

create table provider_role_rate (
  tenant_id uuid not null,
  provider_id uuid not null references provider,
  role_id text not null,
  all_in_rate_pence integer not null check (all_in_rate_pence > 0),
  primary key (provider_id, role_id),
  foreign key (tenant_id, role_id) references role
);

create table site (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenant,
  provider_id uuid not null references provider,
  name text not null,
  address text not null default '',
  postcode text not null,
  locality text not null,
  nation text not null,
  lat double precision not null,
  lng double precision not null
);
create index on site (provider_id, name, id);
create index on site (tenant_id, name, id);
`;
