import type { InputOf } from '@flexshift/contract/core/route';
import type { timesheetRoutes } from '@flexshift/contract/timesheets';
import type { CountedTime } from '@flexshift/rules/attendance';
import { formatDay, formatHours, formatTimes } from '@flexshift/rules/format';
import { earningsFor } from '@flexshift/rules/money';
import { caseIsOpen, casesOf, openCase } from '#modules/attendance/cases';
import { recordAudit } from '#modules/audit/record-audit';
import type { BookingRow } from '#modules/bookings/own-booking';
import { notify } from '#modules/notices/notify';
import type { Context, SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict, invalid, notFound } from '#platform/refusal';
import { postWorkEntries } from './post-work-entries';
import { visibleTo } from './read-timesheets';
import { readStatedTime } from './stated-time';

const TIME_COLUMNS = [
  'countedFrom',
  'countedTo',
  'breakMinutes',
  'paidMinutes',
  'realMinutes',
] as const;

const describe = (time: CountedTime): string =>
  `${formatHours(time.paidMinutes)} (${formatTimes(time.countedFrom, time.countedTo)})`;

/** Approves a booking's timesheet with these hours, and posts whatever difference that makes. */
export async function setHours(
  ctx: Context,
  bookingId: string,
  time: CountedTime,
  reason: string,
): Promise<void> {
  const { id, basePayPence, workDate, ...before } = await ctx.db
    .selectFrom('timesheet')
    .select(['id', 'basePayPence', 'workDate', ...TIME_COLUMNS])
    .where('bookingId', '=', bookingId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  await ctx.db
    .updateTable('timesheet')
    .set({
      ...time,
      ...earningsFor(time.paidMinutes, basePayPence),
      flag: null,
      changeReason: reason,
      state: 'approved',
      approvedBy: ctx.actor?.id ?? null,
      approvedAt: ctx.now,
      autoApproved: !ctx.actor,
    })
    .where('id', '=', id)
    .execute();
  await postWorkEntries(ctx, [id]);
  const summary = `Hours for ${formatDay(workDate)} set to ${describe(time)}, from ${describe(before)}`;
  await recordAudit(ctx, { subject: 'timesheet', subjectId: id, summary });
}

/** The booking's lock comes first, as it does when a case is decided. */
async function lockTimesheet(ctx: SignedIn, id: string): Promise<[BookingRow, CountedTime]> {
  const booking = await ctx.db
    .selectFrom('timesheet as t')
    .innerJoin('booking', 'booking.id', 't.bookingId')
    .selectAll('booking')
    .where('t.id', '=', id)
    .where(visibleTo(ctx))
    .forNoKeyUpdate('booking')
    .executeTakeFirstOrThrow(() => notFound('timesheet'));
  const time = await ctx.db
    .selectFrom('timesheet')
    .select(TIME_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return [booking, time];
}

export function changeHours(
  ctx: SignedIn,
  { id, reason, ...changes }: InputOf<typeof timesheetRoutes.changeHours>,
): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    const [booking, before] = await lockTimesheet(tx, id);
    const cases = (await casesOf(tx, booking.id)).filter(({ kind }) => kind !== 'cantAttend');
    if (cases.some(({ state }) => state === 'open')) throw caseIsOpen();
    if (tx.actor.role === 'provider' && cases.length > 0) {
      throw conflict(
        'already_decided',
        'A coordinator has decided these hours. Ask them to change them.',
      );
    }
    const time = await readStatedTime(tx, booking, changes, before);
    await setHours(tx, booking.id, time, reason);
    await notify(tx, [booking.workerId], {
      kind: 'timesheet',
      title: `Your hours for ${formatDay(booking.startsAt)} were changed`,
      body: `From ${formatHours(before.paidMinutes)} to ${formatHours(time.paidMinutes)}: “${reason}”. If that is wrong, you can dispute it.`,
      link: `/timesheets/${id}`,
    });
    return { ok: true };
  });
}

export function disputeHours(
  ctx: SignedIn,
  { id, note, ...changes }: InputOf<typeof timesheetRoutes.dispute>,
): Promise<{ id: string }> {
  return inTransaction(ctx, async (tx) => {
    const [booking, standing] = await lockTimesheet(tx, id);
    const claimed = await readStatedTime(tx, booking, changes, standing);
    if (TIME_COLUMNS.every((column) => claimed[column] === standing[column])) {
      throw invalid(
        'bad_times',
        'These are the times already recorded. Enter the ones that you worked.',
        'finishedAt',
      );
    }
    return openCase(tx, booking, { kind: 'dispute', note, claimed, standing });
  });
}
