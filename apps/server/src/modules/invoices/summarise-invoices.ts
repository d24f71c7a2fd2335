import type { ReplyOf } from '@flexshift/contract/core/route';
import type { invoiceRoutes } from '@flexshift/contract/invoices';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { visibleInvoices } from './read-invoices';

export function summariseInvoices(ctx: Context): Promise<ReplyOf<typeof invoiceRoutes.summary>> {
  const unpaid = sql`state = 'sent' and kind = 'invoice'`;
  const overdue = sql`${unpaid} and due_at <= ${ctx.now}`;
  const owed = sql`sum(total_pence + vat_pence - offset_pence)`;
  return visibleInvoices(ctx)
    .where('state', 'in', ['draft', 'sent'])
    .select([
      sql<number>`count(*) filter (where state = 'draft')`.as('drafts'),
      sql<number>`count(*) filter (where ${unpaid})`.as('unpaid'),
      sql<number>`count(*) filter (where ${overdue})`.as('overdue'),
      sql<number>`coalesce(${owed} filter (where ${unpaid}), 0)::bigint`.as('duePence'),
      sql<number>`coalesce(${owed} filter (where ${overdue}), 0)::bigint`.as('overduePence'),
    ])
    .executeTakeFirstOrThrow();
}
