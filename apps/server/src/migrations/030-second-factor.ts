export default `
create table second_factor (
  account_id uuid primary key references account on delete cascade,
  tenant_id uuid not null references tenant,
  sealed_secret text not null,
  recovery_digests text[] not null,
  is_on boolean not null default false,
  last_step integer not null default 0
);

alter table session add started_at timestamptz not null default now();
`;
