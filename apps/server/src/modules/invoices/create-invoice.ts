import type { Page } from '@flexshift/contract/core/fields';
import type { InputOf } from '@flexshift/contract/core/route';
import type { Invoice, invoiceRoutes } from '@flexshift/contract/invoices';
import { formatPence } from '@flexshift/rules/format';
import { amountFor } from '@flexshift/rules/invoice';
import { sumOf } from '@flexshift/rules/money';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { wholeList } from '#platform/paging';
import { conflict, invalid, notFound } from '#platform/refusal';
import { getInvoice, lockInvoice } from './read-invoices';
import { sendInvoice } from './send-invoices';

type TypedInvoice = InputOf<typeof invoiceRoutes.create>;

async function draftTyped(
  ctx: Context,
  typed: TypedInvoice,
  creditsInvoiceId?: string,
): Promise<{ id: string }> {
  const lines = typed.lines.map(({ description, quantity, ratePence }) => ({
    description,
    quantity,
    unit: 'item',
    ratePence,
    amountPence: amountFor(quantity, ratePence),
  }));
  const totalPence = sumOf(lines, (line) => line.amountPence);
  if (totalPence === 0) throw invalid('invalid_input', 'The lines must come to at least a penny');
  return ctx.db
    .insertInto('invoice')
    .values({
      tenantId: ctx.tenantId,
      providerId: typed.providerId,
      kind: creditsInvoiceId ? 'creditNote' : 'invoice',
      creditsInvoiceId,
      typed: true,
      lines: JSON.stringify(lines),
      totalPence,
      createdAt: ctx.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function createInvoice(ctx: Context, input: TypedInvoice): Promise<Invoice> {
  await ctx.db
    .selectFrom('provider')
    .select('id')
    .where('id', '=', input.providerId)
    .where('tenantId', '=', ctx.tenantId)
    .executeTakeFirstOrThrow(() => notFound('customer'));
  return getInvoice(ctx, await draftTyped(ctx, input));
}

export function deleteInvoice(ctx: Context, { id }: { id: string }): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    const { state, typed } = await lockInvoice(tx, id);
    if (state !== 'draft')
      throw conflict('not_deletable', 'A sent invoice is kept. Issue a credit note instead.');
    if (!typed)
      throw conflict(
        'not_deletable',
        'This draft follows approved hours. Change its timesheets instead.',
      );
    await tx.db.deleteFrom('invoice').where('id', '=', id).execute();
    return { ok: true };
  });
}

export function creditInvoice(
  ctx: Context,
  { id, amountPence, reason }: InputOf<typeof invoiceRoutes.credit>,
): Promise<Invoice> {
  return inTransaction(ctx, async (tx) => {
    const { kind, state, providerId, totalPence } = await lockInvoice(tx, id);
    if (kind !== 'invoice' || state === 'draft')
      throw conflict('not_sent', 'Only a sent invoice can be credited');
    const notes = await tx.db
      .selectFrom('invoice')
      .select('totalPence')
      .where('creditsInvoiceId', '=', id)
      .execute();
    const leftPence = Math.max(0, totalPence + sumOf(notes, (note) => note.totalPence));
    if (amountPence > leftPence) {
      throw invalid(
        'credit_too_large',
        `Only ${formatPence(leftPence)} is left to credit, before VAT`,
        'amountPence',
      );
    }
    const lines = [{ description: reason, quantity: -1, ratePence: amountPence }];
    return sendInvoice(tx, await draftTyped(tx, { providerId, lines }, id));
  });
}

export async function listCustomers(
  ctx: Context,
  { q = '' }: InputOf<typeof invoiceRoutes.customers>,
): Promise<Page<{ id: string; name: string }>> {
  return wholeList(
    await ctx.db
      .selectFrom('provider')
      .select(['id', 'companyName as name'])
      .where('tenantId', '=', ctx.tenantId)
      .where('deletedAt', 'is', null)
      .where(sql<boolean>`strpos(lower(company_name), lower(${q})) > 0`)
      .orderBy('companyName')
      .limit(50)
      .execute(),
  );
}
