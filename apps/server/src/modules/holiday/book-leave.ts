import { randomUUID } from 'node:crypto';
import type { LeaveRequest } from '@flexshift/contract/holiday';
import { formatDate, formatDuration } from '@flexshift/rules/format';
import { sumOf } from '@flexshift/rules/money';
import { recordAudit } from '#modules/audit/record-audit';
import { notify } from '#modules/notices/notify';
import type { SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict, notFound } from '#platform/refusal';
import { booksOf, lockBooks } from './books';
import { findHolder, type Whose } from './holder';
import { planLeave, type LeaveDay } from './plan-leave';

async function announce(
  ctx: SignedIn,
  workerId: string,
  verb: 'booked' | 'withdrawn',
  days: LeaveDay[],
): Promise<void> {
  const dates = days
    .map((day) => day.date)
    .sort()
    .map(formatDate)
    .join(', ');
  const summary = `${formatDuration(sumOf(days, (day) => day.minutes))} of leave ${verb}: ${dates}`;
  await recordAudit(ctx, { subject: 'holiday', subjectId: workerId, summary });
  if (workerId === ctx.actor.id) return;
  await notify(ctx, [workerId], {
    kind: 'holiday',
    title: `Leave was ${verb} for you`,
    body: summary,
    link: '/holiday',
  });
}

/** The worker's lock keeps a claim off these dates, and the account's keeps the time from going twice. */
export function bookLeave(ctx: SignedIn, request: LeaveRequest): Promise<{ id: string }> {
  return inTransaction(ctx, async (tx) => {
    const holder = await findHolder(tx, request, { lock: true });
    const books = booksOf(await lockBooks(tx, [holder.id]), holder.id);
    const days = await planLeave(tx, holder, books, request);
    const leave = {
      tenantId: tx.tenantId,
      workerId: holder.id,
      leaveId: randomUUID(),
      prepaid: request.prepaid ?? false,
    };
    await tx.db
      .insertInto('leaveDay')
      .values(days.map((day) => ({ ...leave, ...day })))
      .execute();
    await announce(tx, holder.id, 'booked', days);
    return { id: leave.leaveId };
  });
}

export function withdrawLeave(ctx: SignedIn, input: Whose & { id: string }): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    const holder = await findHolder(tx, input, { lock: true });
    // Waits for a run that is paying this leave.
    await lockBooks(tx, [holder.id]);
    const leave = { workerId: holder.id, leaveId: input.id };
    const days = await tx.db
      .deleteFrom('leaveDay')
      .where((row) => row.and(leave))
      .where('runId', 'is', null)
      .returning(['date', 'minutes'])
      .execute();
    if (days.length === 0) {
      const paid = await tx.db
        .selectFrom('leaveDay')
        .select('date')
        .where((row) => row.and(leave))
        .executeTakeFirst();
      throw paid
        ? conflict(
            'already_paid',
            'This leave is in an approved pay run, so it cannot be withdrawn',
          )
        : notFound('leave');
    }
    await announce(tx, holder.id, 'withdrawn', days);
    return { ok: true };
  });
}
