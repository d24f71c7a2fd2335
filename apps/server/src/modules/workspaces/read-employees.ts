import { freeText, id as anId } from '@flexshift/contract/core/fields';
import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import {
  tickedSteps,
  type Employee,
  type employeeRoutes,
  type OnboardingStep,
} from '@flexshift/contract/staff';
import { basePayFor } from '@flexshift/rules/pay-rate';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql, type RawBuilder } from 'kysely';
import { hasPayDetails } from '#modules/pay-details/read-pay-details';
import { loadPayTables } from '#modules/rates/pay-tables';
import type { Context } from '#platform/context';
import { fetchSize, pageOf, readCursor } from '#platform/paging';
import { notFound } from '#platform/refusal';
import { notesOn } from './notes';

type Routes = typeof employeeRoutes;

async function selectEmployees(
  ctx: Context,
  which: RawBuilder<unknown>,
  limit: number,
): Promise<Employee[]> {
  const { rows } = await sql<Employee>`
    select w.id, w.name, coalesce(f.email, a.email) as email, phone, coalesce(role.id, '') as role,
      coalesce(role.name, 'No role') as role_name,
      own_pay_pence as pay_pence, left_on,
      status = 'active' and not coalesce(steps_done @> ${tickedSteps}, false) as is_onboarding
    from worker w
    left join staff_file f on f.worker_id = w.id
    left join account a on a.id = w.id
    left join role on role.tenant_id = w.tenant_id and role.id = w.skills[1]
    where w.tenant_id = ${ctx.tenantId} and own_pay_pence is not null and ${which}
    order by w.name, w.id limit ${limit}`.execute(ctx.db);
  return rows;
}

export async function listEmployees(
  ctx: Context,
  { q = '', left, ...paging }: InputOf<Routes['list']>,
): Promise<ReplyOf<Routes['list']>> {
  const after = readCursor(paging, [freeText(254), anId]);
  const rows = await selectEmployees(
    ctx,
    sql`status = ${left ? 'left' : 'active'}
      and strpos(lower(concat_ws(' ', w.name, f.email, a.email, role.name)), lower(${q})) > 0
      and ${after ? sql`(w.name, w.id) > (${after[0]}, ${after[1]})` : sql`true`}`,
    fetchSize(paging),
  );
  return pageOf(rows, paging, ({ name, id }) => [name, id]);
}

export async function readEmployee(
  ctx: Context,
  { id }: { id: string },
): Promise<ReplyOf<Routes['get']>> {
  const [employee] = await selectEmployees(ctx, sql`w.id = ${id}`, 1);
  if (!employee) throw notFound('employee');
  const { ticked, ...details } = await ctx.db
    .selectFrom('worker')
    .leftJoin('staffFile', 'workerId', 'worker.id')
    .leftJoin('account', 'account.id', 'worker.id')
    .select(['dob', 'postcode', 'rtwExpiresOn', 'weeklyCapMinutes'])
    .select(['stepsDone as ticked', 'account.email as signInEmail'])
    .where('worker.id', '=', id)
    .executeTakeFirstOrThrow();
  const stepsDone: OnboardingStep[] = [...(ticked ?? [])];
  if (await hasPayDetails(ctx, id)) stepsDone.push('payDetails');
  if (details.signInEmail) stepsDone.push('signIn');
  const earner = { dob: details.dob, ownPayPence: employee.payPence };
  return {
    ...employee,
    ...details,
    stepsDone,
    payTodayPence: basePayFor(await loadPayTables(ctx), earner, '', ukDateOf(ctx.now)),
    notes: await notesOn(ctx, id),
  };
}
