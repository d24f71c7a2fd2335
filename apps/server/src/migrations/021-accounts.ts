export default `
-- A link is stored only as its digest, and stops working with the account that issued it.
create table invitation (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenant,
  digest text not null unique,
  role text not null check (role in ('coordinator', 'wsAdmin', 'wsEmployee')),
  worker_id uuid unique references worker check ((worker_id is not null) = (role = 'wsEmployee')),
  email text not null,
  name text not null,
  issued_by uuid not null references account on delete cascade,
  expires_at timestamptz not null
);
create index on invitation (tenant_id, expires_at);

create table password_reset (
  digest text primary key,
  tenant_id uuid not null references tenant,
  account_id uuid not null references account on delete cascade,
  issued_by uuid references account on delete cascade,
  expires_at timestamptz not null
);
create index on password_reset (account_id);
`;
