import type { FileReply, InputOf } from '@flexshift/contract/core/route';
import type { payrollRoutes } from '@flexshift/contract/payroll';
import { formatAs } from '@flexshift/rules/format';
import { concernBits } from '@flexshift/rules/payroll/concerns';
import { paydayOf } from '@flexshift/rules/time/payday';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { writeCsv } from '#platform/files/write-csv';
import { conflict } from '#platform/refusal';
import { dayToSend, writeBankFile, type Payment } from './bank-file';
import { writeFpsFile } from './fps-file';
import { auditRun, batchesOf, findRun } from './runs';
import type { RunRow } from './tables';

const FILE_NAMES = { bank: 'bank file', fps: 'HMRC figures' };

/** Pay that was held at approval stays out, however often the file is fetched, so it cannot go twice. */
async function* paymentsOf(
  ctx: Context,
  run: RunRow,
  batches: string[][],
): AsyncIterable<Payment[]> {
  for (const workerIds of batches) {
    const { rows } = await sql<Payment>`
      select l.worker_id, w.name, d.sealed_bank, l.net_pence, l.week_start
      from pay_line l join worker w on w.id = l.worker_id left join pay_detail d on d.worker_id = w.id
      where l.run_id = ${run.id} and l.worker_id = any(${workerIds})
        and l.net_pence > 0 and l.concerns & ${concernBits.noBank} = 0
      order by w.name, w.id`.execute(ctx.db);
    yield rows;
  }
}

/** Debits are positive. Holiday is a cost when it is paid; the holiday report has the liability. */
function writeJournal(run: RunRow): Promise<FileReply> {
  const payday = paydayOf(run.weekStart);
  const entries: [account: string, pence: number][] = [
    ['Wages', run.grossPence - run.holidayPaidPence],
    ['Holiday pay', run.holidayPaidPence],
    ["Employer's National Insurance", run.employerNiPence],
    ["Employer's pension", run.employerPensionPence],
    ['PAYE owed to HMRC', -run.taxPence],
    ['National Insurance owed to HMRC', -run.employeeNiPence - run.employerNiPence],
    ['Student loans owed to HMRC', -run.loansPence],
    ['Owed to the pension scheme', -run.pensionPence - run.employerPensionPence],
    ['Net wages owed', -run.netPence],
  ];
  return writeCsv(
    `journal-${payday}.csv`,
    [
      ['Date', () => formatAs(payday, 'dd/LL/yyyy')],
      ['Reference', () => `Payroll, week of ${run.weekStart}`],
      ['Account', ([account]) => account],
      ['Debit', ([, pence]) => (pence > 0 ? { pence } : null)],
      ['Credit', ([, pence]) => (pence < 0 ? { pence: -pence } : null)],
    ],
    entries.filter(([, pence]) => pence !== 0),
  );
}

export async function writeRunFile(
  ctx: Context,
  { id, kind }: InputOf<typeof payrollRoutes.file>,
): Promise<FileReply> {
  const run = await findRun(ctx, id);
  if (!run.approvedAt) throw conflict('run_not_approved', 'Approve this run first');
  if (kind === 'journal') return writeJournal(run);
  await auditRun(ctx, run, `Downloaded the ${FILE_NAMES[kind]} of`);
  const lines = await ctx.db
    .selectFrom('payLine')
    .select('workerId')
    .where('runId', '=', id)
    .execute();
  const batches = batchesOf(lines.map((line) => line.workerId));
  if (kind === 'fps') return writeFpsFile(ctx, run, batches);
  const payday = paydayOf(run.weekStart);
  const payOn = run.state === 'paid' ? payday : dayToSend(ctx, run.weekStart);
  return writeBankFile(ctx, `payments-${payday}.csv`, payOn, paymentsOf(ctx, run, batches));
}
