export default `
create table role (
  tenant_id uuid not null references tenant,
  id text not null,
  name text not null,
  sector text not null,
  soc_code text not null,
  qualifications text[] not null default '{}',
  everyday_names text[] not null default '{}',
  compensatory_rest boolean not null default false,
  primary key (tenant_id, id)
);
`;
