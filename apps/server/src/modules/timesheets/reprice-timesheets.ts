import { formatDay, formatPence } from '@flexshift/rules/format';
import { earningsFor } from '@flexshift/rules/money';
import { bandOn, bookedPayFor, minimumWageOn } from '@flexshift/rules/pay-rate';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { sql } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import { loadPayTables } from '#modules/rates/pay-tables';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { queueTask } from '#platform/jobs';
import type { Task } from '#platform/module';
import { postWorkEntries } from './post-work-entries';

const BATCH_SIZE = 200;
const RATES = ['basePayPence', 'minimumWagePence', 'chargePence'] as const;

/** Applies a late rise in pay, minimum wage or charge to bookings already worked. It lowers none. */
export function repriceTimesheets(ctx: Context, bookingIds: string[]): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const tables = await loadPayTables(tx);
    const worked = await tx.db
      .selectFrom('timesheet as t')
      .innerJoin('booking as b', 'b.id', 't.bookingId')
      .innerJoin('shift', 'shift.id', 't.shiftId')
      .innerJoin('worker', 'worker.id', 't.workerId')
      .select([
        't.id',
        't.state',
        't.roleId',
        'workDate',
        'paidMinutes',
        'basePayPence',
        'minimumWagePence',
        't.chargePence',
      ])
      .select([
        'claimedPayPence',
        'comparablePayPence',
        'comparableChargePence',
        'upliftPence',
        'dob',
        'ownPayPence',
      ])
      .where('t.bookingId', '=', sql<string>`any(${bookingIds})`)
      .forNoKeyUpdate('t')
      .execute();

    for (const sheet of worked) {
      const { id, workDate, paidMinutes } = sheet;
      // An employee's own rate has no start date, so today's says nothing of a past shift.
      const earner = { dob: sheet.dob, ownPayPence: sheet.ownPayPence && sheet.basePayPence };
      const basePayPence = Math.max(
        sheet.basePayPence,
        bookedPayFor(tables, earner, sheet, workDate),
      );
      const minimumWagePence = Math.max(
        sheet.minimumWagePence,
        minimumWageOn(tables.minimumWages, bandOn(sheet.dob, workDate), workDate),
      );
      const chargePence = Math.max(sheet.chargePence, sheet.comparableChargePence ?? 0);
      const rates = { basePayPence, minimumWagePence, chargePence };
      if (RATES.every((rate) => rates[rate] === sheet[rate])) continue;
      await tx.db
        .updateTable('timesheet')
        .set({ ...rates, ...earningsFor(paidMinutes, basePayPence) })
        .where('id', '=', id)
        .execute();
      if (sheet.state === 'approved') await postWorkEntries(tx, [id]);
      await recordAudit(tx, {
        subject: 'timesheet',
        subjectId: id,
        summary: `${formatDay(workDate)} repriced to pay ${formatPence(basePayPence)} and charge ${formatPence(chargePence)} an hour`,
      });
    }
  });
}

export async function repriceWorker(ctx: Context, workerId: string): Promise<void> {
  const worked = await ctx.db
    .selectFrom('timesheet')
    .select('bookingId')
    .where('workerId', '=', workerId)
    .execute();
  await repriceTimesheets(
    ctx,
    worked.map((sheet) => sheet.bookingId),
  );
}

interface BackdatedRate {
  /** Every role, for a minimum wage. */
  roleId?: string;
  from: PlainDate;
}

function workedSince(
  ctx: Context,
  { roleId, from }: BackdatedRate,
  limit: number | null = null,
): Promise<{ bookingId: string }[]> {
  return ctx.db
    .selectFrom('timesheet')
    .select('bookingId')
    .where('tenantId', '=', ctx.tenantId)
    .where('state', 'in', ['pending', 'approved'])
    .where('workDate', '>=', from)
    .$if(roleId !== undefined, (query) => query.where('roleId', '=', roleId ?? ''))
    .limit(limit)
    .execute();
}

export const backPay: Task<BackdatedRate> = {
  name: 'pay a backdated rate',
  async run(ctx, rate) {
    const ids = (await workedSince(ctx, rate)).map((sheet) => sheet.bookingId);
    while (ids.length > 0) await repriceTimesheets(ctx, ids.splice(-BATCH_SIZE));
  },
};

export async function queueBackPay(ctx: Context, rate: BackdatedRate): Promise<void> {
  if ((await workedSince(ctx, rate, 1)).length > 0) await queueTask(ctx, backPay, rate);
}
