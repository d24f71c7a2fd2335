import type { InputOf } from '@flexshift/contract/core/route';
import type { Invoice, invoiceRoutes } from '@flexshift/contract/invoices';
import { formatPence } from '@flexshift/rules/format';
import { minutesBetween } from '@flexshift/rules/time/instants';
import { sql, type Selectable } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import { notify } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/schema';
import { inTransaction } from '#platform/database/transaction';
import { conflict } from '#platform/refusal';
import { gatewayFor } from './gateway';
import type { PaymentOrder, PaymentOutcome } from './payment-gateway';
import { findInvoice, getInvoice, lockInvoice, summaryOf, type InvoiceRow } from './read-invoices';

type Payment = Selectable<Tables['payment']>;

// A gateway refuses an order signed over 5 minutes ago, so one still unknown after this will never be charged.
const GIVE_UP_MINUTES = 15;

export function pendingPayment(ctx: Context, invoiceId: string): Promise<Payment | undefined> {
  return ctx.db
    .selectFrom('payment')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .where('state', '=', 'pending')
    .executeTakeFirst();
}

function orderFor(ctx: Context, invoice: InvoiceRow, { id, amountPence }: Payment): PaymentOrder {
  return {
    id,
    amountPence,
    invoiceNumber: summaryOf(ctx, invoice).number ?? '',
    customerId: invoice.providerId,
  };
}

async function markPaid(tx: Context, invoice: InvoiceRow, paymentRef: string): Promise<void> {
  const { id, kind, providerId, number, duePence } = summaryOf(tx, invoice);
  await tx.db
    .updateTable('invoice')
    .set({ state: 'paid', paidAt: tx.now, paymentRef })
    .where('id', '=', id)
    .execute();
  const title = kind === 'invoice' ? `Invoice ${number} paid` : `Credit note ${number} refunded`;
  const amount = formatPence(Math.abs(duePence));
  await notify(
    tx,
    { providerId },
    {
      kind: 'invoice',
      title,
      body: `${amount}, reference ${paymentRef}.`,
      link: `/invoices/${id}`,
    },
  );
  await recordAudit(tx, { subject: 'invoice', subjectId: id, summary: `${title}: ${amount}` });
}

/** The attempt is committed before the gateway hears of it, and an unanswered one is sent again under its own id. */
function openPayment(ctx: Context, id: string): Promise<PaymentOrder | null> {
  return inTransaction(ctx, async (tx) => {
    const invoice = await lockInvoice(tx, id);
    if (invoice.state === 'paid') return null;
    const { duePence } = summaryOf(tx, invoice);
    if (duePence <= 0) throw conflict('nothing_due', 'There is nothing to pay');
    const payment = await tx.db
      .insertInto('payment')
      .values({
        tenantId: tx.tenantId,
        invoiceId: id,
        attempt: sql`(select count(*) + 1 from payment where invoice_id = ${id})`,
        amountPence: duePence,
        attemptedAt: tx.now,
      })
      .onConflict((live) =>
        live
          .column('invoiceId')
          .where(sql<boolean>`state <> 'declined'`)
          .doUpdateSet({ attemptedAt: tx.now }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    return orderFor(tx, invoice, payment);
  });
}

function settlePayment(
  ctx: Context,
  invoiceId: string,
  paymentId: string,
  outcome: PaymentOutcome,
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const invoice = await lockInvoice(tx, invoiceId);
    const payment = await pendingPayment(tx, invoiceId);
    if (payment?.id !== paymentId || outcome.status === 'pending') return;
    if (
      outcome.status === 'unknown' &&
      minutesBetween(payment.attemptedAt, tx.now) < GIVE_UP_MINUTES
    )
      return;
    const state = outcome.status === 'succeeded' ? 'succeeded' : 'declined';
    await tx.db.updateTable('payment').set({ state }).where('id', '=', paymentId).execute();
    if (outcome.status === 'succeeded') await markPaid(tx, invoice, outcome.reference);
  });
}

export async function payInvoice(
  ctx: Context,
  { id, simulate }: InputOf<typeof invoiceRoutes.pay>,
): Promise<Invoice> {
  const gateway = gatewayFor(ctx, simulate);
  if (!gateway) {
    await findInvoice(ctx, id);
    throw conflict('no_gateway', 'Pay by bank transfer, using the details on the invoice');
  }
  const order = await openPayment(ctx, id);
  if (order) await settlePayment(ctx, id, order.id, await gateway.charge(order));
  const invoice = await getInvoice(ctx, { id });
  if (invoice.state === 'paid') return invoice;
  throw invoice.lastPayment === 'declined'
    ? conflict('payment_declined', 'The payment was declined, and nothing was taken')
    : conflict(
        'payment_unconfirmed',
        "The payment isn't confirmed yet. It is safe to try again: you won't be charged twice.",
      );
}

/** Finds out what became of payments whose answer was lost. */
export async function reconcilePayments(ctx: Context): Promise<void> {
  const gateway = gatewayFor(ctx);
  if (!gateway) return;
  // A few at random, so that a silent gateway neither holds up other sweeps nor starves a payment.
  const waiting = await ctx.db
    .selectFrom('payment')
    .selectAll()
    .where('tenantId', '=', ctx.tenantId)
    .where('state', '=', 'pending')
    .orderBy(sql`random()`)
    .limit(10)
    .execute();
  await Promise.all(
    waiting.map(async (payment) => {
      const order = orderFor(ctx, await findInvoice(ctx, payment.invoiceId), payment);
      await settlePayment(ctx, payment.invoiceId, payment.id, await gateway.lookUp(order));
    }),
  );
}

export function recordPayment(
  ctx: Context,
  { id, reference }: InputOf<typeof invoiceRoutes.recordPayment>,
): Promise<Invoice> {
  return inTransaction(ctx, async (tx) => {
    const invoice = await lockInvoice(tx, id);
    if (invoice.state === 'draft')
      throw conflict('not_sent', 'Send this before recording its payment');
    if (invoice.state === 'sent') {
      if (gatewayFor(tx) && (await pendingPayment(tx, id))) {
        throw conflict(
          'payment_unconfirmed',
          'An online payment for this invoice is waiting to be confirmed. Try again shortly.',
        );
      }
      await markPaid(tx, invoice, reference);
    } else if (invoice.paymentRef !== reference) {
      throw conflict('nothing_due', 'This has already been settled');
    }
    return getInvoice(tx, { id });
  });
}
