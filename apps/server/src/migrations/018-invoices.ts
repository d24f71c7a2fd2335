export default `
create table invoice (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenant,
  provider_id uuid not null references provider,
  kind text not null check (kind in ('invoice', 'creditNote')),
  week_start date,
  credits_invoice_id uuid check ((credits_invoice_id is not null) = (kind = 'creditNote')),
  typed boolean not null default false,
  -- Overdue is not stored: it follows from due_at and the clock.
  state text not null default 'draft' check (state in ('draft', 'sent', 'paid', 'credited')),
  serial integer check ((serial is null) = (state = 'draft')),
  lines jsonb not null,
  total_pence bigint not null,
  -- These three are fixed when it is sent.
  parties jsonb,
  vat_percent integer,
  vat_pence bigint not null default 0,
  offset_pence bigint not null default 0,
  created_at timestamptz not null,
  sent_at timestamptz,
  due_at timestamptz,
  reminded boolean not null default false,
  paid_at timestamptz,
  payment_ref text,
  unique (provider_id, week_start),
  unique (tenant_id, kind, serial)
);
create index on invoice (tenant_id, created_at, id);
create index on invoice (provider_id, created_at, id);
create index on invoice (tenant_id, state, created_at, id);
create index on invoice (tenant_id, due_at) where state = 'sent' and not reminded;
create index on invoice (credits_invoice_id) where credits_invoice_id is not null;

create index on work_entry (invoice_id) where invoice_id is not null;

create table invoice_drafting (
  tenant_id uuid primary key references tenant,
  week_start date not null,
  drafted_at timestamptz not null
);

-- An attempt to pay. Its id is the gateway's idempotency key.
create table payment (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null,
  invoice_id uuid not null references invoice,
  attempt integer not null,
  amount_pence bigint not null check (amount_pence > 0),
  state text not null default 'pending' check (state in ('pending', 'succeeded', 'declined')),
  attempted_at timestamptz not null,
  unique (invoice_id, attempt)
);
create unique index on payment (invoice_id) where state <> 'declined';
create index on payment (tenant_id) where state = 'pending';
`;
