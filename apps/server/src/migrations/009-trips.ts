export default `
create table trip (
  id uuid primary key references request,
  tenant_id uuid not null,
  starts_at timestamptz not null,
  pickup_point text not null,
  return_point text not null,
  accommodation text not null
);
create index on trip (tenant_id, starts_at, id);
`;
