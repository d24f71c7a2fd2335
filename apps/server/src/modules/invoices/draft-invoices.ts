import { randomUUID } from 'node:crypto';
import { formatDate } from '@flexshift/rules/format';
import { linesFor, type InvoiceLine } from '@flexshift/rules/invoice';
import { sumOf } from '@flexshift/rules/money';
import { lastEndedWeek, lastWeekDue } from '@flexshift/rules/payroll/calendar';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { lockCustomer } from './read-invoices';

/** A timesheet's work entries that are on no sent invoice. */
interface Unbilled {
  weekStart: PlainDate;
  description: string;
  entries: { id: number; minutes: number; ratePence: number }[];
  /** The sent invoice that charged most for the timesheet. */
  mainInvoiceId: string | null;
  weekIsSent: boolean;
}

/** A week's invoice, or the credit note against an invoice. */
interface Draft {
  weekStart: PlainDate | null;
  creditsInvoiceId: string | null;
  work: Unbilled[];
}

/** Work with no charge is never billed. */
async function loadUnbilled(
  tx: Context,
  providerId: string,
  throughWeek: PlainDate,
  draftIds: string[],
): Promise<Unbilled[]> {
  const { rows } = await sql<Unbilled>`
    select t.week_start, s.name || ': ' || r.name as description, fresh.entries,
      (select i.id from work_entry e join invoice i on i.id = e.invoice_id
        where e.timesheet_id = t.id and i.kind = 'invoice' and i.state <> 'draft'
        group by i.id order by sum(e.paid_minutes * e.charge_pence) desc, i.serial limit 1) as main_invoice_id,
      exists (select from invoice where provider_id = t.provider_id and week_start = t.week_start and state <> 'draft') as week_is_sent
    from (
      select timesheet_id, json_agg(json_build_object('id', id, 'minutes', paid_minutes, 'ratePence', charge_pence)) as entries
      from work_entry
      where charge_pence > 0 and (invoice_id = any(${draftIds})
        or (tenant_id = ${tx.tenantId} and provider_id = ${providerId} and week_start <= ${throughWeek} and invoice_id is null))
      group by timesheet_id
    ) fresh
    join timesheet t on t.id = fresh.timesheet_id
    join site s on s.id = t.site_id
    join role r on r.tenant_id = t.tenant_id and r.id = t.role_id`.execute(tx.db);
  return rows;
}

/** Work joins its own week's invoice. Once that is sent, more joins `nextWeek`'s and less is credited. */
function sortIntoDrafts(unbilled: Unbilled[], nextWeek: PlainDate | null): Draft[] {
  const drafts = new Map<string, Draft>();
  for (const work of unbilled) {
    const isCredit = sumOf(work.entries, (entry) => entry.minutes * entry.ratePence) < 0;
    const creditsInvoiceId = isCredit ? work.mainInvoiceId : null;
    const weekStart = isCredit ? null : work.weekIsSent ? nextWeek : work.weekStart;
    const key = creditsInvoiceId ?? weekStart;
    if (!key) continue;
    const draft = drafts.get(key) ?? { weekStart, creditsInvoiceId, work: [] };
    draft.work.push(work);
    drafts.set(key, draft);
  }
  return [...drafts.values()];
}

/** Where a cut in hours would credit more than is left of an invoice, typed credit counts towards it. */
async function lessCreditGiven(
  tx: Context,
  invoiceId: string,
  cut: InvoiceLine[],
): Promise<InvoiceLine[]> {
  const sent = await tx.db
    .selectFrom('invoice')
    .select(['kind', 'lines', 'totalPence'])
    .where((row) => row.or({ id: invoiceId, creditsInvoiceId: invoiceId }))
    .where('state', '<>', 'draft')
    .execute();
  const leftPence = sumOf(sent, (invoice) => invoice.totalPence);
  const excessPence = -sumOf(cut, (line) => line.amountPence) - leftPence;
  // Typed credit is negative, and whatever earlier cuts have used of it is positive.
  const givenPence = -sumOf(
    sent.flatMap(({ kind, lines }) => (kind === 'creditNote' ? lines : [])),
    (line) => (line.unit === 'item' ? line.amountPence : 0),
  );
  const pence = Math.min(excessPence, givenPence);
  if (pence <= 0) return [];
  const description = 'Less credit already given';
  return [{ description, quantity: 1, unit: 'item', ratePence: pence, amountPence: pence }];
}

/** Gives the ids of the work entries that it bills: none, if they come to nothing. */
async function writeDraft(
  tx: Context,
  providerId: string,
  draft: Draft,
  id: string,
): Promise<number[]> {
  const { weekStart, creditsInvoiceId, work } = draft;
  const charges = work.flatMap((item) => {
    const week =
      item.weekStart === weekStart ? '' : `, adjusting the week of ${formatDate(item.weekStart)}`;
    return item.entries.map((entry) => ({ ...entry, description: item.description + week }));
  });
  const lines = linesFor(charges);
  if (lines.length === 0) return [];
  if (creditsInvoiceId) lines.push(...(await lessCreditGiven(tx, creditsInvoiceId, lines)));

  const sums = {
    lines: JSON.stringify(lines),
    totalPence: sumOf(lines, (line) => line.amountPence),
  };
  const kind = creditsInvoiceId ? 'creditNote' : 'invoice';
  await tx.db
    .insertInto('invoice')
    .values({
      id,
      tenantId: tx.tenantId,
      providerId,
      kind,
      weekStart,
      creditsInvoiceId,
      ...sums,
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(sums))
    .execute();
  const entryIds = charges.map((charge) => charge.id);
  await sql`update work_entry set invoice_id = ${id}
    where id = any(${entryIds}) and invoice_id is distinct from ${id}`.execute(tx.db);
  return entryIds;
}

/** Works out one customer's drafts afresh, keeping their ids. The caller holds the customer's lock. */
export async function redraft(tx: Context, providerId: string, dueWeek: PlainDate): Promise<void> {
  const ownInvoices = tx.db.selectFrom('invoice').where('providerId', '=', providerId);
  const before = await ownInvoices
    .select(['id', 'weekStart', 'creditsInvoiceId'])
    .where('state', '=', 'draft')
    .where('typed', '=', false)
    .execute();
  const newest = await ownInvoices
    .select(['weekStart', 'state'])
    .where('weekStart', '>=', dueWeek)
    .orderBy('weekStart', 'desc')
    .executeTakeFirst();
  const throughWeek = newest?.weekStart ?? dueWeek;
  const beforeIds = before.map((draft) => draft.id);
  const unbilled = await loadUnbilled(tx, providerId, throughWeek, beforeIds);

  const nextWeek = !newest || newest.state === 'draft' ? throughWeek : null;
  const billed: number[][] = [];
  for (const draft of sortIntoDrafts(unbilled, nextWeek)) {
    const existing = before.find(
      (old) => old.weekStart === draft.weekStart && old.creditsInvoiceId === draft.creditsInvoiceId,
    );
    billed.push(await writeDraft(tx, providerId, draft, existing?.id ?? randomUUID()));
  }
  if (before.length === 0) return;
  await sql`update work_entry set invoice_id = null
    where invoice_id = any(${beforeIds}) and id <> all(${billed.flat()})`.execute(tx.db);
  await sql`delete from invoice i
    where id = any(${beforeIds}) and not exists (select from work_entry where invoice_id = i.id)`.execute(
    tx.db,
  );
}

/** Each customer's drafts are written whole or not at all, and a second call finishes what a crash left. */
async function draftThrough(ctx: Context, week: PlainDate, onlyNewWork: boolean): Promise<void> {
  const { rows } = await sql<{ providerId: string }>`
    select distinct provider_id from work_entry
    where tenant_id = ${ctx.tenantId} and invoice_id is null and week_start <= ${week} and charge_pence > 0
      and (not ${onlyNewWork} or posted_at >= coalesce((select drafted_at - interval '5 minutes' from invoice_drafting
        where tenant_id = ${ctx.tenantId} and week_start >= ${week}), '-infinity'))
    order by provider_id`.execute(ctx.db);
  if (rows.length === 0) return;
  for (const { providerId } of rows) {
    await inTransaction(ctx, async (tx) => {
      await lockCustomer(tx, providerId);
      await redraft(tx, providerId, week);
    });
  }
  const drafting = { weekStart: week, draftedAt: ctx.now };
  await ctx.db
    .insertInto('invoiceDrafting')
    .values({ tenantId: ctx.tenantId, ...drafting })
    .onConflict((conflict) => conflict.column('tenantId').doUpdateSet(drafting))
    .execute();
}

export function draftInvoices(ctx: Context): Promise<void> {
  return draftThrough(ctx, lastEndedWeek(ctx.now), false);
}

/** Looks a little before the last drafting, for hours whose approval had not committed by then. */
export function draftDueInvoices(ctx: Context): Promise<void> {
  return draftThrough(ctx, lastWeekDue(ctx.now), true);
}
