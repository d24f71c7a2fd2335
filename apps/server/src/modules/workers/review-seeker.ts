import type { InputOf } from '@flexshift/contract/core/route';
import { rightToWorkNames, type Seeker, type seekerRoutes } from '@flexshift/contract/workers';
import { formatDate, formatHours } from '@flexshift/rules/format';
import { ukDateOf } from '@flexshift/rules/time/instants';
import type { WorkerStatus } from '@flexshift/rules/vocabulary';
import { recordAudit } from '#modules/audit/record-audit';
import { rejoinPayroll } from '#modules/payroll/rejoin-payroll';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict, invalid, notFound } from '#platform/refusal';
import { changeStatus } from './change-status';
import { checkAge } from './check-age';
import { describeSeeker } from './describe-seeker';
import { lockWorker, type Worker } from './find-worker';
import { updateWorker } from './update-worker';

type Input<Name extends keyof typeof seekerRoutes> = InputOf<(typeof seekerRoutes)[Name]>;

/** Runs one step for a seeker who has one of the statuses that it starts from. */
function review(
  ctx: Context,
  id: string,
  allowed: { from: WorkerStatus[]; otherwise: string },
  step: (tx: Context, worker: Worker) => Promise<void>,
): Promise<Seeker> {
  return inTransaction(ctx, async (tx) => {
    const worker = await lockWorker(tx, id);
    if (worker.deletedAt) throw notFound('seeker');
    if (!allowed.from.includes(worker.status)) throw conflict('wrong_status', allowed.otherwise);
    await step(tx, worker);
    return describeSeeker(tx, { id });
  });
}

async function recordRightToWork(
  ctx: Context,
  worker: Worker,
  { id, ...checked }: Input<'setRightToWork'>,
): Promise<void> {
  const { name = worker.name, dob, rtwType, rtwExpiresOn, weeklyCapMinutes } = checked;
  checkAge(ctx, dob);
  await updateWorker(ctx, id, checked);
  const facts = [
    rightToWorkNames[rtwType],
    rtwExpiresOn && `until ${formatDate(rtwExpiresOn)}`,
    weeklyCapMinutes && `up to ${formatHours(weeklyCapMinutes)} a week`,
    name !== worker.name && 'name corrected',
    dob !== worker.dob && 'date of birth corrected',
  ];
  const summary = `Right to work: ${facts.filter(Boolean).join(', ')}`;
  await recordAudit(ctx, { subject: 'worker', subjectId: id, summary });
}

export function verifyId(ctx: Context, input: Input<'verifyId'>): Promise<Seeker> {
  const { id, rtwExpiresOn } = input;
  const otherwise = 'Only an applicant who is waiting for an ID check can be verified';
  return review(ctx, id, { from: ['submitted', 'interview'], otherwise }, async (tx, worker) => {
    await tx.db
      .selectFrom('appointment')
      .select('id')
      .where((row) => row.and({ workerId: id, kind: 'idCheck', state: 'attended' }))
      .executeTakeFirstOrThrow(() =>
        conflict('no_id_check', 'ID can be verified only at an attended ID meeting'),
      );
    if (rtwExpiresOn && rtwExpiresOn < ukDateOf(tx.now))
      throw invalid('right_to_work_ended', 'That right to work has already ended', 'rtwExpiresOn');
    await recordRightToWork(tx, worker, input);
    await updateWorker(tx, id, { idVerifiedAt: tx.now });
    await changeStatus(tx, id, 'idVerified', { summary: 'ID verified' });
  });
}

export function setRightToWork(ctx: Context, input: Input<'setRightToWork'>): Promise<Seeker> {
  const from: WorkerStatus[] = ['idVerified', 'trained', 'active', 'suspended', 'left'];
  return review(ctx, input.id, { from, otherwise: 'Verify their ID first' }, (tx, worker) =>
    recordRightToWork(tx, worker, input),
  );
}

export function markCheck(ctx: Context, { id, check }: Input<'markCheck'>): Promise<Seeker> {
  const otherwise = 'Training and vetting are marked after ID is verified, and before activation';
  return review(ctx, id, { from: ['idVerified', 'trained'], otherwise }, async (tx, worker) => {
    const [column, other, summary] =
      check === 'training'
        ? (['trainedAt', 'vettedAt', 'Training done'] as const)
        : (['vettedAt', 'trainedAt', 'Vetting done'] as const);
    if (worker[column]) return;
    await updateWorker(tx, id, { [column]: tx.now });
    if (worker[other]) await changeStatus(tx, id, 'trained', { summary });
    else await recordAudit(tx, { subject: 'worker', subjectId: id, summary });
  });
}

export function activateSeeker(ctx: Context, { id }: Input<'activate'>): Promise<Seeker> {
  const otherwise = 'ID, training and vetting must all be done first';
  return review(ctx, id, { from: ['trained', 'active'], otherwise }, (tx, worker) => {
    if (!worker.termsAcceptedAt)
      throw conflict('terms_not_accepted', 'They must accept the terms in the app first');
    return changeStatus(tx, id, 'active', { summary: 'Activated' });
  });
}

export function rejectSeeker(ctx: Context, { id, reason }: Input<'reject'>): Promise<Seeker> {
  const from: WorkerStatus[] = ['submitted', 'interview', 'idVerified', 'trained'];
  return review(ctx, id, { from, otherwise: 'Only an open application can be rejected' }, (tx) =>
    changeStatus(tx, id, 'rejected', { summary: 'Application rejected', reason }),
  );
}

export function suspendSeeker(ctx: Context, { id, reason }: Input<'suspend'>): Promise<Seeker> {
  const otherwise = 'Only an Active seeker can be suspended';
  return review(ctx, id, { from: ['active'], otherwise }, (tx) =>
    changeStatus(tx, id, 'suspended', { summary: 'Suspended', reason }),
  );
}

/** Nobody skips a check by being turned down or leaving, and then coming back. */
function statusOnReturn(worker: Worker): WorkerStatus {
  if (worker.status === 'suspended') return 'active';
  if (!worker.idVerifiedAt) return 'submitted';
  if (!worker.trainedAt || !worker.vettedAt) return 'idVerified';
  return worker.status === 'left' && worker.termsAcceptedAt ? 'active' : 'trained';
}

export function reinstateSeeker(ctx: Context, { id }: Input<'reinstate'>): Promise<Seeker> {
  const otherwise = 'Only someone who was suspended, was rejected or has left can be reinstated';
  return review(
    ctx,
    id,
    { from: ['suspended', 'rejected', 'left'], otherwise },
    async (tx, worker) => {
      await changeStatus(tx, id, statusOnReturn(worker), { summary: 'Reinstated' });
      if (worker.status === 'left') await rejoinPayroll(tx, id);
    },
  );
}
