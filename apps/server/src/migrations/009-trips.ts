export default `
create table trip (
  id uuid primary key references request,
  tenant_id uuid not null,
  starts_at timestamptz not null,
  pickup_point text not null,
  return_point text not null,
  accommodation text not null,
  -- The shifts whose unfilled places it took over, until it gives them back.
  source_shift_ids uuid[],
  source_places integer not null default 0
);
create index on trip (tenant_id, starts_at, id);
create index on trip (tenant_id, starts_at) where source_shift_ids is not null;
`;
