export default `
-- Pay and tax in earlier jobs, from HMRC's notices. They stand over a P45's for the rest of the tax year.
create table earlier_pay (
  tenant_id uuid not null,
  worker_id uuid not null references worker,
  effective_from date not null,
  -- Null where those before it stop counting.
  sealed_figures text,
  primary key (worker_id, effective_from)
);
`;
