export default `
-- A job that HMRC was told had ended, where the worker has since come back.
create table past_job (
  tenant_id uuid not null,
  worker_id uuid not null references worker,
  -- The week of its last payslip.
  last_week date not null,
  returned_on date not null,
  primary key (worker_id, last_week)
);
`;
