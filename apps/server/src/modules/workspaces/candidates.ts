import { id as anId, wholeNumber } from '@flexshift/contract/core/fields';
import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import {
  stageNames,
  stages,
  type Application,
  type Candidate,
  type candidateRoutes,
  type Stage,
} from '@flexshift/contract/staff';
import { formatPence } from '@flexshift/rules/format';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { instantAt } from '@flexshift/rules/time/instants';
import type { WorkerStatus } from '@flexshift/rules/vocabulary';
import { sql, type RawBuilder } from 'kysely';
import { changeStatus } from '#modules/workers/change-status';
import { checkAge } from '#modules/workers/check-age';
import { createWorker } from '#modules/workers/create-worker';
import { lockWorker } from '#modules/workers/find-worker';
import { forgetWorker } from '#modules/workers/forget-worker';
import { updateWorker } from '#modules/workers/update-worker';
import type { Context } from '#platform/context';
import { fetchSize, pageOf, readCursor } from '#platform/paging';
import { conflict, notFound } from '#platform/refusal';
import { forgetStaff } from './forget-staff';
import { addNote, notesOn } from './notes';
import { checkedTerms } from './terms';

type Routes = typeof candidateRoutes;

/** The pipeline runs on the agency's own statuses, so that booking an interview moves it on. */
const statusAt = {
  applied: 'submitted',
  interview: 'interview',
  offer: 'idVerified',
  rejected: 'rejected',
} as const satisfies Record<Stage, WorkerStatus>;

export const OPEN_STATUSES = [statusAt.applied, statusAt.interview, statusAt.offer];

function stageOf(status: WorkerStatus): Stage | null {
  return stages.find((stage) => statusAt[stage] === status) ?? null;
}

type Row = Omit<Candidate, 'stage'> & { status: WorkerStatus; dob: PlainDate };

async function selectCandidates(
  ctx: Context,
  which: RawBuilder<unknown>,
  limit: number,
): Promise<Row[]> {
  const { rows } = await sql<Row>`
    select id, name, email, phone, position, status, dob, created_at as applied_at
    from worker w join staff_file f on f.worker_id = w.id
    where w.tenant_id = ${ctx.tenantId} and ${which}
    order by created_at desc, id desc limit ${limit}`.execute(ctx.db);
  return rows;
}

export async function countCandidates(ctx: Context): Promise<Record<Stage, number>> {
  const { rows } = await sql<{ status: WorkerStatus; count: number }>`
    select status, count(*) from worker
    where tenant_id = ${ctx.tenantId} and deleted_at is null group by status`.execute(ctx.db);
  const counts = { applied: 0, interview: 0, offer: 0, rejected: 0 };
  for (const stage of stages)
    counts[stage] = rows.find(({ status }) => status === statusAt[stage])?.count ?? 0;
  return counts;
}

export async function listCandidates(
  ctx: Context,
  { stage = 'applied', ...paging }: InputOf<Routes['list']>,
): Promise<ReplyOf<Routes['list']>> {
  const after = readCursor(paging, [wholeNumber(0, 2 ** 43), anId]);
  const earlier = after ? sql`(created_at, id) < (${instantAt(after[0])}, ${after[1]})` : sql`true`;
  const rows = await selectCandidates(
    ctx,
    sql`status = ${statusAt[stage]} and ${earlier}`,
    fetchSize(paging),
  );
  const candidates = rows.map(({ status, dob, ...candidate }) => ({ ...candidate, stage }));
  return {
    ...pageOf(candidates, paging, ({ appliedAt, id }) => [Date.parse(appliedAt), id]),
    counts: await countCandidates(ctx),
  };
}

export async function readCandidate(
  ctx: Context,
  { id }: { id: string },
): Promise<ReplyOf<Routes['get']>> {
  const [row] = await selectCandidates(ctx, sql`id = ${id}`, 1);
  if (!row) throw notFound('candidate');
  const { status, ...candidate } = row;
  return { ...candidate, stage: stageOf(status), notes: await notesOn(ctx, id) };
}

export async function addCandidate(
  ctx: Context,
  application: Application,
): Promise<{ id: string }> {
  const { name, dob, phone, email, position, about } = application;
  checkAge(ctx, dob);
  const id = await createWorker(ctx, { name, dob, phone, status: statusAt.applied });
  await ctx.db
    .insertInto('staffFile')
    .values({ workerId: id, tenantId: ctx.tenantId, email, position })
    .execute();
  if (about) await addNote(ctx, { id, body: about });
  return { id };
}

async function lockCandidate(ctx: Context, id: string): Promise<{ dob: PlainDate }> {
  const worker = await lockWorker(ctx, id);
  if (worker.deletedAt) throw notFound('candidate');
  if (!stageOf(worker.status)) throw conflict('already_hired', 'They have already been hired');
  return worker;
}

export async function moveCandidate(
  ctx: Context,
  { id, stage }: InputOf<Routes['move']>,
): Promise<{ ok: true }> {
  await lockCandidate(ctx, id);
  await changeStatus(ctx, id, statusAt[stage], { summary: `Moved to ${stageNames[stage]}` });
  return { ok: true };
}

export async function hireCandidate(
  ctx: Context,
  { id, ...terms }: InputOf<Routes['hire']>,
): Promise<{ id: string }> {
  const { dob } = await lockCandidate(ctx, id);
  await updateWorker(ctx, id, await checkedTerms(ctx, { dob, ...terms }));
  await changeStatus(ctx, id, 'active', { summary: `Hired at ${formatPence(terms.payPence)}` });
  return { id };
}

/** The row stays, with nothing personal in it, because interviews refer to it. */
export async function eraseCandidate(ctx: Context, { id }: { id: string }): Promise<{ ok: true }> {
  await lockCandidate(ctx, id);
  await changeStatus(ctx, id, 'left', { summary: 'Candidate erased' });
  await forgetWorker(ctx, id);
  // A date of birth is kept only for pay records, and a candidate has none.
  await updateWorker(ctx, id, { dob: '1900-01-01' });
  await forgetStaff(ctx, id);
  return { ok: true };
}
