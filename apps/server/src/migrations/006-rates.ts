export default `
create table minimum_wage (
  effective_from date primary key,
  youth_pence integer not null,
  young_adult_pence integer not null,
  adult_pence integer not null,
  announced boolean not null default false
);
insert into minimum_wage values
  ('2024-04-01', 640, 860, 1144, false),
  ('2025-04-01', 755, 1000, 1221, false),
  ('2026-04-01', 800, 1085, 1271, false),
  ('2027-04-01', 831, 1127, 1321, true);

create table pay_rate (
  tenant_id uuid not null,
  role_id text not null,
  band text not null check (band in ('all', 'under18', 'from18', 'from21')),
  effective_from date not null,
  base_pay_pence integer not null check (base_pay_pence > 0),
  primary key (tenant_id, role_id, band, effective_from),
  foreign key (tenant_id, role_id) references role
);
`;
