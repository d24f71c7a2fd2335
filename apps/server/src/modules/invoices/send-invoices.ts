import type { Invoice } from '@flexshift/contract/invoices';
import { formatDate, formatPence } from '@flexshift/rules/format';
import { dueAtOf, invoiceKindNames, invoiceNumber } from '@flexshift/rules/invoice';
import { lastWeekDue } from '@flexshift/rules/payroll/calendar';
import { sql } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import { notify } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import { inTransaction, lockNamed } from '#platform/database/transaction';
import { conflict } from '#platform/refusal';
import { redraft } from './draft-invoices';
import { pendingPayment } from './pay-invoice';
import {
  findInvoice,
  getInvoice,
  lockInvoice,
  summaryOf,
  vatPenceOf,
  vatPercentOf,
  visibleInvoices,
  type InvoiceRow,
} from './read-invoices';

const SENT_AT_ONCE = 200;

/** A credit comes off its invoice while that is unpaid. Whatever is left is owed as a refund. */
async function offsetCredit(
  tx: Context,
  noteId: string,
  invoiceId: string,
  creditPence: number,
): Promise<void> {
  if (await pendingPayment(tx, invoiceId)) return;
  const pence = Math.min(creditPence, summaryOf(tx, await findInvoice(tx, invoiceId)).duePence);
  if (pence === 0) return;
  await sql`
    update invoice i set offset_pence = offset_pence + change.pence,
      state = case when offset_pence + change.pence = total_pence + vat_pence then 'credited' else state end
    from (values (${invoiceId}::uuid, ${pence}::bigint), (${noteId}, ${-pence})) change (id, pence)
    where i.id = change.id`.execute(tx.db);
}

async function issue(tx: Context, draft: InvoiceRow): Promise<void> {
  const { id, kind, currentParties, totalPence } = draft;
  if (currentParties.supplier.vatNumber && !currentParties.supplier.address) {
    throw conflict(
      'address_missing',
      'A VAT invoice must show your address. Add it in settings first.',
    );
  }
  // Numbers are taken under a lock in the sending transaction, so they run without gaps.
  await lockNamed(tx, `invoice numbers ${tx.tenantId}`);
  const { serial } = await tx.db
    .selectFrom('invoice')
    .select(sql<number>`coalesce(max(serial), 0) + 1`.as('serial'))
    .where('tenantId', '=', tx.tenantId)
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();
  const vatPercent = vatPercentOf(draft);
  const vatPence = vatPenceOf(draft);
  const dueAt = kind === 'invoice' ? dueAtOf(tx.now) : null;
  await tx.db
    .updateTable('invoice')
    .set({
      state: totalPence === 0 ? 'credited' : 'sent',
      serial,
      vatPercent,
      vatPence,
      parties: JSON.stringify(currentParties),
      sentAt: tx.now,
      dueAt,
    })
    .where('id', '=', id)
    .execute();
  if (draft.creditsInvoiceId)
    await offsetCredit(tx, id, draft.creditsInvoiceId, -totalPence - vatPence);

  const title = `${invoiceKindNames[kind]} ${invoiceNumber(kind, serial)}`;
  const amount = formatPence(Math.abs(totalPence + vatPence));
  await notify(
    tx,
    { providerId: draft.providerId },
    {
      kind: 'invoice',
      title,
      body: dueAt
        ? `${amount} is due by ${formatDate(dueAt)}.`
        : `You have been credited ${amount}.`,
      link: `/invoices/${id}`,
    },
  );
  await recordAudit(tx, {
    subject: 'invoice',
    subjectId: id,
    summary: `${title} sent for ${amount}`,
  });
}

/** False when the draft's hours have since been corrected to nothing, which deletes it. */
function sendDraft(ctx: Context, id: string): Promise<boolean> {
  return inTransaction(ctx, async (tx) => {
    const { state, typed, providerId } = await lockInvoice(tx, id);
    if (state !== 'draft') return true;
    if (!typed) await redraft(tx, providerId, lastWeekDue(tx.now));
    const remains = await visibleInvoices(tx).select('id').where('id', '=', id).executeTakeFirst();
    if (remains) await issue(tx, await findInvoice(tx, id));
    return !!remains;
  });
}

export async function sendInvoice(ctx: Context, { id }: { id: string }): Promise<Invoice> {
  if (!(await sendDraft(ctx, id))) {
    throw conflict(
      'nothing_to_bill',
      'Those hours have since been corrected, so there is nothing to send',
    );
  }
  return getInvoice(ctx, { id });
}

export async function sendAllInvoices(ctx: Context): Promise<{ sent: number }> {
  const drafts = await visibleInvoices(ctx)
    .select('id')
    .where('state', '=', 'draft')
    .orderBy('createdAt')
    .orderBy('weekStart')
    .limit(SENT_AT_ONCE)
    .execute();
  let sent = 0;
  for (const { id } of drafts) if (await sendDraft(ctx, id)) sent++;
  return { sent };
}

export function remindOverdue(ctx: Context): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const overdue = await tx.db
      .updateTable('invoice')
      .set({ reminded: true })
      .where('tenantId', '=', tx.tenantId)
      .where(sql<boolean>`state = 'sent' and not reminded`)
      .where('dueAt', '<=', tx.now)
      .returning(['id', 'providerId'])
      .execute();
    for (const { id, providerId } of overdue) {
      const { number, duePence } = summaryOf(tx, await findInvoice(tx, id));
      await notify(
        tx,
        { providerId },
        {
          kind: 'invoice',
          title: `Invoice ${number} is overdue`,
          body: `${formatPence(duePence)} is still to pay.`,
          link: `/invoices/${id}`,
        },
      );
    }
  });
}
