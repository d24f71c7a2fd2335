export default `
create table leave_day (
  tenant_id uuid not null,
  worker_id uuid not null references worker,
  date date not null,
  minutes integer not null check (minutes between 1 and 720),
  primary key (worker_id, date)
);
create trigger touch_worker after insert or update or delete on leave_day
  for each row execute function touch_worker();
`;
