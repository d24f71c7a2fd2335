import type { InputOf } from '@flexshift/contract/core/route';
import type { EmployeeDetails, employeeRoutes } from '@flexshift/contract/staff';
import { formatPence } from '@flexshift/rules/format';
import { sql } from 'kysely';
import { revokeInvitations } from '#modules/accounts/invitations';
import { removeAccount } from '#modules/accounts/remove-account';
import { recordAudit } from '#modules/audit/record-audit';
import { endSessions } from '#modules/auth/sessions';
import { changeStatus } from '#modules/workers/change-status';
import { createWorker, type NewWorker } from '#modules/workers/create-worker';
import { lockWorker } from '#modules/workers/find-worker';
import { updateWorker } from '#modules/workers/update-worker';
import type { Context } from '#platform/context';
import { conflict, notFound } from '#platform/refusal';
import { unassignDrafts } from './rota/drafts';
import { checkedTerms } from './terms';

async function columnsOf(
  ctx: Context,
  details: EmployeeDetails,
): Promise<Omit<NewWorker, 'status'>> {
  const { name, dob, phone = null, postcode = null } = details;
  const { rtwExpiresOn = null, weeklyCapMinutes = null } = details;
  const terms = await checkedTerms(ctx, details);
  return { name, dob, phone, postcode, rtwExpiresOn, weeklyCapMinutes, ...terms };
}

async function saveEmail(
  ctx: Context,
  workerId: string,
  email: string | null = null,
): Promise<void> {
  await ctx.db
    .insertInto('staffFile')
    .values({ workerId, tenantId: ctx.tenantId, email })
    .onConflict((clash) => clash.column('workerId').doUpdateSet({ email }))
    .execute();
}

async function lockEmployee(ctx: Context, id: string): Promise<{ ownPayPence: number | null }> {
  const worker = await lockWorker(ctx, id);
  if (worker.status === 'left') throw conflict('has_left', 'They have left');
  if (worker.status !== 'active') throw notFound('employee');
  return worker;
}

function audit(ctx: Context, subjectId: string, summary: string): Promise<void> {
  return recordAudit(ctx, { subject: 'worker', subjectId, summary });
}

export async function addEmployee(ctx: Context, details: EmployeeDetails): Promise<{ id: string }> {
  const id = await createWorker(ctx, { ...(await columnsOf(ctx, details)), status: 'active' });
  await saveEmail(ctx, id, details.email);
  await audit(ctx, id, `Added as an employee at ${formatPence(details.payPence)}`);
  return { id };
}

export async function updateEmployee(
  ctx: Context,
  { id, ...details }: EmployeeDetails & { id: string },
): Promise<{ ok: true }> {
  const { ownPayPence } = await lockEmployee(ctx, id);
  await updateWorker(ctx, id, await columnsOf(ctx, details));
  await saveEmail(ctx, id, details.email);
  if (ownPayPence !== details.payPence)
    await audit(ctx, id, `Hourly pay set to ${formatPence(details.payPence)}`);
  return { ok: true };
}

const stepNames = {
  rightToWork: 'Right to work check',
  contract: 'Contract',
  induction: 'Induction',
};

export async function tickStep(
  ctx: Context,
  { id, step, done }: InputOf<typeof employeeRoutes.tick>,
): Promise<{ ok: true }> {
  await lockEmployee(ctx, id);
  await sql`
    insert into staff_file as f (worker_id, tenant_id, steps_done)
    values (${id}, ${ctx.tenantId}, ${done ? [step] : []})
    on conflict (worker_id) do update
      set steps_done = array_remove(f.steps_done, ${step}) || excluded.steps_done`.execute(ctx.db);
  await audit(ctx, id, `${stepNames[step]} marked as ${done ? 'done' : 'not done'}`);
  return { ok: true };
}

/** Their work and pay records stay, and a new invitation lets them back in. */
export async function removeAccess(ctx: Context, { id }: { id: string }): Promise<{ ok: true }> {
  await lockWorker(ctx, id);
  await revokeInvitations(ctx, { workerId: id });
  await removeAccount(ctx, id);
  await audit(ctx, id, 'Access removed');
  return { ok: true };
}

export async function recordLeaver(ctx: Context, { id }: { id: string }): Promise<{ ok: true }> {
  await lockEmployee(ctx, id);
  const onShift = await ctx.db
    .selectFrom('booking')
    .select('id')
    .where('workerId', '=', id)
    .where('state', '=', 'checkedIn')
    .where('endsAt', '>', ctx.now)
    .executeTakeFirst();
  if (onShift)
    throw conflict(
      'on_shift',
      'They are checked in. Wait for the shift to end, or remove their access now.',
    );
  await changeStatus(ctx, id, 'left', { summary: 'Left' });
  await unassignDrafts(ctx, id);
  await revokeInvitations(ctx, { workerId: id });
  // This closes their chat. They can sign in again, to see their own pay and nothing else.
  await endSessions(ctx, id);
  return { ok: true };
}
