export default `
-- Years that a coordinator has confirmed or corrected. They stand over the published tables.
create table tax_table (year integer primary key, figures jsonb not null);

create table payroll_settings (
  tenant_id uuid primary key references tenant,
  paye_reference text not null,
  accounts_office_reference text not null,
  pension_method text not null check (pension_method in ('reliefAtSource', 'netPay')),
  postponement_months integer not null check (postponement_months between 0 and 3)
);

create table pay_detail (
  worker_id uuid primary key references worker,
  tenant_id uuid not null,
  sealed_bank text,
  sealed_ni_number text,
  sealed_starter text,
  -- Null until bank details are replaced.
  bank_changed_at timestamptz,
  student_loan_plan text,
  has_postgraduate_loan boolean not null default false,
  is_apprentice boolean not null default false,
  pension_choice text check (pension_choice in ('in', 'out')),
  pension_chosen_on date
);
create index on pay_detail (tenant_id) where pension_choice = 'out';

create table tax_code_notice (
  tenant_id uuid not null,
  worker_id uuid not null references worker,
  effective_from date not null,
  tax_code text not null,
  week1 boolean not null,
  primary key (worker_id, effective_from)
);

create table payroll_run (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenant,
  week_start date not null check (extract(isodow from week_start) = 1),
  state text not null check (state in ('drafting', 'draft', 'approving', 'approved', 'paid')),
  revision integer not null default 0,
  was_approval_stopped boolean not null default false,
  -- The last worker drafted, from whom a draft carries on after a crash.
  drafted_through uuid,
  workers_done integer not null default 0,
  workers_total integer not null default 0,
  line_count integer not null default 0,
  paid_minutes bigint not null default 0,
  gross_pence bigint not null default 0,
  holiday_accrued_pence bigint not null default 0,
  holiday_paid_pence bigint not null default 0,
  tax_pence bigint not null default 0,
  employee_ni_pence bigint not null default 0,
  employer_ni_pence bigint not null default 0,
  loans_pence bigint not null default 0,
  pension_pence bigint not null default 0,
  employer_pension_pence bigint not null default 0,
  net_pence bigint not null default 0,
  held_pence bigint not null default 0,
  concern_counts jsonb not null default '{}',
  drafted_at timestamptz not null,
  approved_at timestamptz check ((approved_at is not null) = (state in ('approved', 'paid'))),
  paid_at timestamptz check ((paid_at is not null) = (state = 'paid')),
  unique (tenant_id, week_start)
);
-- Tax is cumulative, so a run can be worked out only once the one before it is final.
create unique index one_open_run on payroll_run (tenant_id) where approved_at is null;

-- One worker's payslip. Foreign keys would double the cost of a draft; an invariant checks them.
create table pay_line (
  tenant_id uuid not null,
  run_id uuid not null,
  week_start date not null,
  worker_id uuid not null,
  paid_minutes integer not null,
  real_minutes integer not null,
  work_pence integer not null,
  minimum_pence integer not null,
  top_up_pence integer not null,
  adjustment_pence integer not null,
  holiday_paid_pence integer not null,
  carried_pence integer not null,
  gross_pence integer not null check (gross_pence >= 0),
  owed_pence integer not null check (owed_pence >= 0),
  holiday_accrued_pence integer not null,
  holiday_items text,
  holiday_balance_pence integer not null,
  holiday_balance_minutes integer not null,
  tax_code text not null,
  week1 boolean not null,
  taxable_pence integer not null,
  tax_pence integer not null,
  taxable_to_date_pence integer not null,
  tax_to_date_pence integer not null,
  ni_category text not null,
  employee_ni_pence integer not null,
  employer_ni_pence integer not null,
  at_lower_limit_pence integer not null,
  to_threshold_pence integer not null,
  to_upper_limit_pence integer not null,
  student_loan_plan text,
  student_loan_pence integer not null,
  postgraduate_loan_pence integer not null,
  pension_status text not null,
  pension_date date,
  pension_pence integer not null,
  employer_pension_pence integer not null,
  net_pence integer not null check (net_pence >= 0),
  left_on date,
  concerns integer not null,
  primary key (worker_id, week_start),
  constraint items_add_up check (
    gross_pence = work_pence + top_up_pence + adjustment_pence + holiday_paid_pence + carried_pence),
  constraint deductions_add_up check (net_pence = gross_pence - tax_pence - employee_ni_pence
    - student_loan_pence - postgraduate_loan_pence - pension_pence)
);
create index on pay_line (run_id, worker_id);

create function refuse_if_approved() returns trigger language plpgsql as $$
begin
  if exists (select from payroll_run where id = old.run_id and approved_at is not null) then
    raise exception 'an approved run is frozen';
  end if;
  return coalesce(new, old);
end $$;
create trigger frozen before update or delete on pay_line
  for each row execute function refuse_if_approved();

-- What the last refresh of a draft changed.
create table pay_change (
  tenant_id uuid not null,
  run_id uuid not null references payroll_run on delete cascade,
  worker_id uuid not null,
  was_gross_pence integer not null,
  gross_pence integer not null,
  was_net_pence integer not null,
  net_pence integer not null,
  primary key (run_id, worker_id)
);

create table pay_adjustment (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null,
  worker_id uuid not null references worker,
  kind text not null check (kind in ('bonus', 'extraPay', 'sickPay', 'overpayment')),
  pence integer not null check (pence <> 0 and (pence < 0) = (kind = 'overpayment')),
  reason text not null,
  created_at timestamptz not null,
  payroll_run_id uuid
);
create index on pay_adjustment (worker_id);
create index on pay_adjustment (tenant_id) where payroll_run_id is null;

-- Net pay that the run's bank file left out, or that the bank returned.
create table unsent_payment (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null,
  run_id uuid not null references payroll_run,
  worker_id uuid not null,
  bounce_reason text,
  raised_at timestamptz not null,
  sent_at timestamptz
);
create index on unsent_payment (run_id, worker_id);
create unique index on unsent_payment (worker_id, run_id) where sent_at is null;
create index on unsent_payment (tenant_id, raised_at, id) where sent_at is null;

-- For a run's exceptions, its list of names, and the erasing of bank details.
create index on timesheet (worker_id, week_start) where auto_approved or flag is not null;
create index worker_by_name on worker (tenant_id, name, id);
create index on worker (tenant_id) where deleted_at is not null;
`;
