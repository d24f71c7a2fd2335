import type { FileReply } from '@flexshift/contract/core/route';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { HOUR } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { writeCsv, type CsvColumn } from '#platform/files/write-csv';
import { findInvoice, summaryOf } from './read-invoices';

interface BilledShift {
  workDate: PlainDate;
  name: string;
  siteName: string;
  roleName: string;
  minutes: number;
  chargePence: number;
}

// There is no amount: an invoice rounds once a line, so amounts by shift would not add up to it.
const columns: CsvColumn<BilledShift>[] = [
  ['Date', (shift) => shift.workDate],
  ['Name', (shift) => shift.name],
  ['Site', (shift) => shift.siteName],
  ['Role', (shift) => shift.roleName],
  ['Hours', (shift) => shift.minutes / HOUR],
  ['Hourly rate', (shift) => ({ pence: shift.chargePence })],
];

/** Lets a customer check an invoice against its own rota. A correction shows as the difference. */
export async function invoiceHours(ctx: Context, { id }: { id: string }): Promise<FileReply> {
  const { number } = summaryOf(ctx, await findInvoice(ctx, id));
  const { rows } = await sql<BilledShift>`
    select t.work_date, w.name, s.name as site_name, r.name as role_name, e.minutes, e.charge_pence
    from (
      select timesheet_id, charge_pence, sum(paid_minutes) as minutes from work_entry
      where tenant_id = ${ctx.tenantId} and invoice_id = ${id}
      group by timesheet_id, charge_pence having sum(paid_minutes) <> 0
    ) e
    join timesheet t on t.id = e.timesheet_id
    join worker w on w.id = t.worker_id
    join site s on s.id = t.site_id
    join role r on r.tenant_id = t.tenant_id and r.id = t.role_id
    order by t.counted_from, w.name, t.id, e.minutes`.execute(ctx.db);
  return writeCsv(`${number ?? 'draft'}-hours.csv`, columns, rows);
}
