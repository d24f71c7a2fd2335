import {
  ESCALATE_AFTER_MINUTES,
  NEWLY_URGENT_MINUTES,
  nextStep,
  riskLevels,
  riskOf,
  urgencyScore,
  URGENT_SPAN_MINUTES,
  type LadderStep,
} from '@flexshift/rules/ladder';
import {
  addMinutes,
  DAY,
  earliest,
  minutesBetween,
  type Instant,
} from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { queueTask } from '#platform/jobs';
import type { Task } from '#platform/module';
import { onceADay } from './announce';
import { climbLadder } from './climb-ladder';
import { whyHardToStaff } from './measure-reach';
import { escalate, nextToTurnUrgent, pushUrgent } from './urgent';
import {
  ladderOf,
  loadVacancy,
  recordEvent,
  urgentGapsOf,
  type StaffingRow,
  type Vacancy,
} from './vacancy';

const REVIEWED_AT_ONCE = 50;
export const URGENT_LEVEL = riskLevels.indexOf('urgent');

async function open(tx: Context, vacancy: Vacancy, row: StaffingRow): Promise<StaffingRow> {
  const urgentGaps = urgentGapsOf(vacancy, row.urgentUntil);
  if (urgentGaps.length > 0) await pushUrgent(tx, vacancy, urgentGaps);
  const hardReason = (await whyHardToStaff(tx, vacancy)) ?? row.hardReason;
  if (hardReason && !row.step)
    await recordEvent(tx, row.requestId, 'flagged', 'Flagged as hard to staff');
  return { ...row, opened: true, hardReason };
}

/** Raises a gap that has come within a day, and escalates one left unfilled. Gives when to look again. */
async function reviewUrgency(tx: Context, vacancy: Vacancy, row: StaffingRow): Promise<Instant[]> {
  const nearing = nextToTurnUrgent(vacancy, row);
  if (nearing && nearing.urgentAt <= tx.now) {
    row.urgentUntil = addMinutes(nearing.startsAt, URGENT_SPAN_MINUTES);
    Object.assign(row, { urgentAt: tx.now, escalatedAt: null });
    const gaps = urgentGapsOf(vacancy, row.urgentUntil).filter((gap) => gap.startsAt > tx.now);
    await pushUrgent(tx, vacancy, gaps, onceADay(tx, vacancy, 'urgent'));
  }

  const alarms = [nextToTurnUrgent(vacancy, row)?.urgentAt];
  const urgentGaps = urgentGapsOf(vacancy, row.urgentUntil);
  if (urgentGaps.length > 0) {
    const escalatesAt = addMinutes(row.urgentAt ?? tx.now, ESCALATE_AFTER_MINUTES);
    if (!row.escalatedAt && escalatesAt <= tx.now) {
      await escalate(tx, vacancy, urgentGaps);
      row.escalatedAt = tx.now;
    }
    const settlesAt = addMinutes(raisedAt(tx.now, row), NEWLY_URGENT_MINUTES);
    alarms.push(escalatesAt, settlesAt, ...urgentGaps.map((gap) => gap.startsAt));
  }
  return alarms.filter((alarm): alarm is Instant => alarm !== undefined && alarm > tx.now);
}

function raisedAt(now: Instant, row: StaffingRow): Instant {
  return row.escalatedAt ?? row.urgentAt ?? now;
}

function placeInQueue(
  now: Instant,
  vacancy: Vacancy,
  row: StaffingRow,
): Pick<StaffingRow, 'riskLevel' | 'riskScore'> {
  const scores = urgentGapsOf(vacancy, row.urgentUntil).map((gap) =>
    urgencyScore(raisedAt(now, row), gap.startsAt, now),
  );
  if (scores.length > 0) return { riskLevel: URGENT_LEVEL, riskScore: Math.max(...scores) };
  const risk = riskOf(vacancy.gaps, row.hardReason !== null, now);
  return { riskLevel: risk && riskLevels.indexOf(risk.level), riskScore: risk?.score ?? 0 };
}

/** More often as a shift nears. A full one counts too, since a booking can be cancelled. */
async function nextRoutineReview(tx: Context, { request }: Vacancy): Promise<Instant | null> {
  if (request.endsAt <= tx.now) return null;
  const next = await tx.db
    .selectFrom('shift')
    .select('startsAt')
    .where('requestId', '=', request.id)
    .where('cancelledAt', 'is', null)
    .where('startsAt', '>', tx.now)
    .orderBy('startsAt')
    .limit(1)
    .executeTakeFirst();
  const minutes = Math.floor(minutesBetween(tx.now, next?.startsAt ?? request.endsAt) / 24);
  return addMinutes(tx.now, Math.min(Math.max(minutes, 15), DAY));
}

/** Does all that is due for one request, whose row the caller has locked, and sets its next review. */
export async function reviewRequest(
  tx: Context,
  locked: StaffingRow,
  early?: LadderStep,
): Promise<void> {
  const vacancy = await loadVacancy(tx, locked.requestId);
  const row = locked.opened ? { ...locked } : await open(tx, vacancy, locked);
  const alarms = await reviewUrgency(tx, vacancy, row);

  if (row.hardReason) {
    const ladder = await climbLadder(tx, vacancy, ladderOf(vacancy, row), early);
    if (row.step && !ladder.step)
      await recordEvent(tx, row.requestId, 'covered', 'No gaps are left to fill');
    Object.assign(row, { step: ladder.step, stepAt: ladder.stepAt });
    const next = vacancy.gaps[0] && nextStep(ladder, vacancy.gaps[0].startsAt, tx.now);
    if (next) alarms.push(next.dueAt);
  }

  const routine = await nextRoutineReview(tx, vacancy);
  const { requestId, tenantId, ...changed } = row;
  await tx.db
    .updateTable('staffing')
    .set({
      ...changed,
      ...placeInQueue(tx.now, vacancy, row),
      reviewAt: routine && alarms.reduce(earliest, routine),
    })
    .where('requestId', '=', requestId)
    .execute();
}

function reviewIfDue(ctx: Context, requestId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const row = await tx.db
      .selectFrom('staffing')
      .selectAll()
      .where('requestId', '=', requestId)
      .where('reviewAt', '<=', tx.now)
      .forUpdate()
      .executeTakeFirst();
    if (row) await reviewRequest(tx, row);
  });
}

/** Works in batches, urgent requests first, so that a large upload holds up neither them nor other jobs. */
export const reviewStaffing: Task = {
  name: 'review staffing',
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('staffing')
      .select('requestId')
      .where('tenantId', '=', ctx.tenantId)
      .where('reviewAt', '<=', ctx.now)
      .orderBy(sql`urgent_until is not null and not opened`, 'desc')
      .orderBy('reviewAt')
      .limit(REVIEWED_AT_ONCE)
      .execute();
    const faults: unknown[] = [];
    for (const { requestId } of due)
      await reviewIfDue(ctx, requestId).catch((fault) => faults.push(fault));
    if (faults.length > 0) throw new AggregateError(faults, String(faults[0]));
    if (due.length === REVIEWED_AT_ONCE) await queueTask(ctx, reviewStaffing, {});
  },
};
