export default `
create table channel (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenant,
  name text not null,
  -- Sending locks this row, so messages commit in the order of their positions.
  last_position integer not null default 0
);
create unique index on channel (tenant_id, lower(name));

create table message (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null,
  channel_id uuid not null references channel,
  position integer not null,
  sender_id uuid not null,
  client_id uuid,
  body text not null check (char_length(body) between 1 and 2000),
  sent_at timestamptz not null,
  unique (channel_id, position),
  unique (sender_id, client_id)
);

create table channel_reader (
  tenant_id uuid not null,
  account_id uuid not null references account on delete cascade,
  channel_id uuid not null references channel,
  position integer not null,
  primary key (account_id, channel_id)
);
`;
