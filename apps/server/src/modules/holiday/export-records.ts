import type { FileReply } from '@flexshift/contract/core/route';
import type { HolidayEntry } from '@flexshift/contract/holiday';
import { formatCount } from '@flexshift/rules/format';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { writeCsv } from '#platform/files/write-csv';
import { invalid } from '#platform/refusal';
import { entryColumns, hoursCell } from './entry-columns';
import { selectEntries } from './list-entries';

const MAX_RECORDS = 400_000;
const RECORDS_PER_QUERY = 5000;

interface Period {
  from: PlainDate;
  to: PlainDate;
}

interface HolidayRecord extends HolidayEntry {
  name: string;
  payrollNumber: number;
  dob: PlainDate;
  leaveDates: string | null;
}

const LEAVE_DATES = sql<string | null>`case when kind in ('leave', 'timeOff') then (
  select string_agg(d.date || ' (' || d.minutes || ' min)', ', ' order by d.date) from leave_day d
  where d.worker_id = holiday_entry.worker_id and d.run_id = holiday_entry.run_id and d.prepaid = (kind = 'timeOff')) end`;

async function* recordsIn(ctx: Context, { from, to }: Period): AsyncIterable<HolidayRecord[]> {
  let last: Pick<HolidayEntry, 'postedOn' | 'id'> | undefined = { postedOn: from, id: 0 };
  while (last) {
    const batch: HolidayRecord[] = await selectEntries(ctx)
      .innerJoin('worker', 'worker.id', 'workerId')
      .select(['name', 'payrollNumber', 'dob', LEAVE_DATES.as('leaveDates')])
      .where('holidayEntry.tenantId', '=', ctx.tenantId)
      .where(sql<boolean>`(posted_on, holiday_entry.id) > (${last.postedOn}, ${last.id})`)
      .where('postedOn', '<=', to)
      .orderBy('postedOn')
      .orderBy('holidayEntry.id')
      .limit(RECORDS_PER_QUERY)
      .execute();
    yield batch;
    last = batch[RECORDS_PER_QUERY - 1];
  }
}

/** A statutory export, so it keeps the payroll number and date of birth of those who have deleted their account. */
export async function exportRecords(ctx: Context, period: Period): Promise<FileReply> {
  const { from, to } = period;
  if (to < from) throw invalid('bad_dates', 'The last date cannot be before the first', 'to');
  const { rows: beyond } = await sql`
    select from holiday_entry where tenant_id = ${ctx.tenantId} and posted_on between ${from} and ${to}
    offset ${MAX_RECORDS} limit 1`.execute(ctx.db);
  if (beyond.length > 0) {
    throw invalid(
      'too_many_records',
      `A file holds up to ${formatCount(MAX_RECORDS)} entries. Choose a shorter period.`,
      'from',
    );
  }
  return writeCsv<HolidayRecord>(
    `holiday-records-${from}-to-${to}.csv`,
    [
      ['Payroll number', (record) => record.payrollNumber],
      ['Name', (record) => record.name],
      ['Date of birth', (record) => record.dob],
      ...entryColumns,
      ['Leave dates', (record) => record.leaveDates],
    ],
    recordsIn(ctx, period),
  );
}

export async function exportBalances(ctx: Context): Promise<FileReply> {
  const balances = await ctx.db
    .selectFrom('holidayAccount')
    .innerJoin('worker', 'worker.id', 'workerId')
    .select([
      'name',
      'payrollNumber',
      'deletedAt',
      'pence',
      'minutes',
      'prepaidMinutes',
      'rolledUp',
    ])
    .where('holidayAccount.tenantId', '=', ctx.tenantId)
    .where(sql<boolean>`pence + minutes + prepaid_minutes > 0`)
    .orderBy('payrollNumber')
    .execute();
  return writeCsv(
    `holiday-balances-${ukDateOf(ctx.now)}.csv`,
    [
      ['Payroll number', (row) => (row.deletedAt ? null : row.payrollNumber)],
      ['Name', (row) => row.name],
      ['Money (£)', (row) => ({ pence: row.pence })],
      ['Leave (hours)', (row) => hoursCell(row.minutes)],
      ['Time off already paid (hours)', (row) => hoursCell(row.prepaidMinutes)],
      ['Method', (row) => (row.rolledUp ? 'Rolled up' : 'Built up')],
    ],
    balances,
  );
}
