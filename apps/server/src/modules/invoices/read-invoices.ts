import { id as anId, wholeNumber, type Page } from '@flexshift/contract/core/fields';
import type { InputOf } from '@flexshift/contract/core/route';
import type { Invoice, invoiceRoutes, InvoiceSummary } from '@flexshift/contract/invoices';
import { invoiceNumber, STANDARD_VAT_PERCENT, vatOn } from '@flexshift/rules/invoice';
import { instantAt } from '@flexshift/rules/time/instants';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/schema';
import { lockNamed } from '#platform/database/transaction';
import { fetchSize, pageOf, readCursor } from '#platform/paging';
import { notFound } from '#platform/refusal';
import { gatewayFor } from './gateway';
import type { Parties } from './tables';

export type InvoiceRow = Selectable<Tables['invoice']> & {
  /** As they are today, which is what a draft shows. */
  currentParties: Parties;
  /** For a draft credit note: what is left of its invoice after the notes already sent. */
  uncredited: { totalPence: number; vatPence: number; vatPercent: number } | null;
};

/** The tenant's invoices, or those sent to the signed-in provider. */
export function visibleInvoices(ctx: Context): SelectQueryBuilder<Tables, 'invoice', object> {
  const all = ctx.db.selectFrom('invoice').where('invoice.tenantId', '=', ctx.tenantId);
  return ctx.actor?.orgId
    ? all.where('invoice.providerId', '=', ctx.actor.orgId).where('invoice.state', '<>', 'draft')
    : all;
}

function invoiceRows(ctx: Context): SelectQueryBuilder<Tables, 'invoice', InvoiceRow> {
  return visibleInvoices(ctx)
    .selectAll('invoice')
    .select([
      sql<Parties>`(select json_build_object('customerName', p.company_name, 'customerAddress', p.billing_address,
          'supplier', json_build_object('name', t.name, 'address', t.address, 'vatNumber', t.vat_number))
        from provider p join tenant t on t.id = p.tenant_id where p.id = invoice.provider_id)`.as(
        'currentParties',
      ),
      sql<
        InvoiceRow['uncredited']
      >`case when invoice.kind = 'creditNote' and invoice.state = 'draft' then (
        select json_build_object('totalPence', sum(total_pence), 'vatPence', sum(vat_pence), 'vatPercent', max(vat_percent))
        from invoice sent where sent.state <> 'draft'
          and (sent.id = invoice.credits_invoice_id or sent.credits_invoice_id = invoice.credits_invoice_id)) end`.as(
        'uncredited',
      ),
    ]);
}

export function findInvoice(ctx: Context, id: string): Promise<InvoiceRow> {
  return invoiceRows(ctx)
    .where('invoice.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('invoice'));
}

/** Every change to a customer's invoices holds this, so drafting, crediting and paying never cross. */
export function lockCustomer(tx: Context, providerId: string): Promise<void> {
  return lockNamed(tx, `invoices ${providerId}`);
}

export async function lockInvoice(tx: Context, id: string): Promise<InvoiceRow> {
  await lockCustomer(tx, (await findInvoice(tx, id)).providerId);
  return findInvoice(tx, id);
}

/** A credit note gives back VAT at the rate that its invoice charged. */
export function vatPercentOf(row: InvoiceRow): number {
  const current = row.currentParties.supplier.vatNumber ? STANDARD_VAT_PERCENT : 0;
  return row.vatPercent ?? row.uncredited?.vatPercent ?? current;
}

/** A credit note leaves the right VAT on what remains of its invoice, so roundings never pile up. */
export function vatPenceOf(row: InvoiceRow): number {
  if (row.state !== 'draft') return row.vatPence;
  const { totalPence = 0, vatPence = 0 } = row.uncredited ?? {};
  return vatOn(totalPence + row.totalPence, vatPercentOf(row)) - vatPence;
}

export function summaryOf(ctx: Context, row: InvoiceRow): InvoiceSummary {
  const { id, kind, providerId, weekStart, totalPence, createdAt, sentAt, dueAt, paidAt } = row;
  const vatPence = vatPenceOf(row);
  const isOverdue = row.state === 'sent' && dueAt !== null && dueAt <= ctx.now;
  return {
    ...{ id, kind, providerId, weekStart, totalPence, vatPence, createdAt, sentAt, dueAt, paidAt },
    state: isOverdue ? 'overdue' : row.state,
    number: row.serial === null ? null : invoiceNumber(kind, row.serial),
    customerName: (row.parties ?? row.currentParties).customerName,
    duePence: row.state === 'paid' ? 0 : totalPence + vatPence - row.offsetPence,
    paymentRef: row.paymentRef,
  };
}

export async function getInvoice(ctx: Context, { id }: { id: string }): Promise<Invoice> {
  const row = await findInvoice(ctx, id);
  const related = await ctx.db
    .selectFrom('invoice')
    .select(['id', 'kind', 'serial'])
    .where(row.creditsInvoiceId ? 'id' : 'creditsInvoiceId', '=', row.creditsInvoiceId ?? id)
    .where('serial', 'is not', null)
    .$narrowType<{ serial: number }>()
    .orderBy('serial')
    .execute();
  const { paymentInstructions, lastPayment } = await ctx.db
    .selectFrom('tenant')
    .select([
      'paymentInstructions',
      sql<Invoice['lastPayment']>`(select nullif(state, 'succeeded') from payment
        where invoice_id = ${id} order by attempt desc limit 1)`.as('lastPayment'),
    ])
    .where('id', '=', ctx.tenantId)
    .executeTakeFirstOrThrow();
  return {
    ...summaryOf(ctx, row),
    ...(row.parties ?? row.currentParties),
    lines: row.lines,
    vatPercent: vatPercentOf(row),
    offsetPence: row.offsetPence,
    related: related.map((other) => ({
      id: other.id,
      number: invoiceNumber(other.kind, other.serial),
    })),
    typed: row.typed,
    paymentMethod: gatewayFor(ctx)?.method ?? 'transfer',
    paymentInstructions,
    lastPayment: row.state === 'sent' ? lastPayment : null,
  };
}

const MAX_EPOCH_MS = Date.UTC(2100, 0);
const STATE_IN_VIEW = { draft: 'draft', unpaid: 'sent', overdue: 'sent', paid: 'paid' } as const;

export async function listInvoices(
  ctx: Context,
  input: InputOf<typeof invoiceRoutes.list>,
): Promise<Page<InvoiceSummary>> {
  // The cursor holds milliseconds, since an `instant` field drops its seconds.
  const after = readCursor<[number, string]>(input, [wholeNumber(0, MAX_EPOCH_MS), anId]);
  let query = invoiceRows(ctx);
  if (input.view) query = query.where('state', '=', STATE_IN_VIEW[input.view]);
  if (input.view === 'overdue') query = query.where('dueAt', '<=', ctx.now);
  if (input.providerId) query = query.where('providerId', '=', input.providerId);
  if (after)
    query = query.where(sql<boolean>`(created_at, id) < (${instantAt(after[0])}, ${after[1]})`);
  const rows = await query
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(fetchSize(input))
    .execute();
  return pageOf(
    rows.map((row) => summaryOf(ctx, row)),
    input,
    (item) => [Date.parse(item.createdAt), item.id],
  );
}
