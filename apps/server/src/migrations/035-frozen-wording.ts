export default `
-- The figures that an approved run was worked out with. Null stands for the year's published table.
alter table payroll_run add tax_table jsonb;
update payroll_run r set tax_table = t.figures from tax_table t
where r.approved_at is not null and r.week_start + 11 >= make_date(t.year, 4, 6)
  and r.week_start + 11 < make_date(t.year + 1, 4, 6);

-- A starter statement or P45 that has been replaced, kept for the payslips that rest on it.
create table past_starter (
  tenant_id uuid not null,
  worker_id uuid not null references worker,
  last_week date not null,
  -- Null where none had been given.
  sealed_starter text,
  primary key (worker_id, last_week)
);
`;
