import { flag, id as uuid, type Page } from '@flexshift/contract/core/fields';
import type { FileReply, InputOf } from '@flexshift/contract/core/route';
import type { paymentRoutes, UnsentPayment } from '@flexshift/contract/payroll';
import { formatDate, formatPence } from '@flexshift/rules/format';
import type { Instant } from '@flexshift/rules/time/instants';
import { sql, type RawBuilder } from 'kysely';
import { notify } from '#modules/notices/notify';
import { eraseSpentBankDetails } from '#modules/pay-details/erase-bank-details';
import type { Context } from '#platform/context';
import { fetchSize, pageOf, readCursor } from '#platform/paging';
import { conflict, notFound } from '#platform/refusal';
import { dayToSend, writeBankFile, type Payment } from './bank-file';
import { auditRun, findRun, withRunsLocked } from './runs';

interface Unsent extends Payment, Pick<UnsentPayment, 'id' | 'bounceReason' | 'bank'> {
  runId: string;
  raisedAt: Instant;
  sentAt: Instant | null;
}

async function loadUnsent(
  ctx: Context,
  wanted: RawBuilder<unknown>,
  limit = 1,
  order: RawBuilder<unknown> = sql`u.id`,
): Promise<Unsent[]> {
  const { rows } = await sql<Unsent>`
    select u.id, u.run_id, u.worker_id, u.bounce_reason, u.raised_at, u.sent_at, w.name, d.sealed_bank,
      l.week_start, l.net_pence,
      case when d.sealed_bank is null then 'missing'
        when u.bounce_reason is null or d.bank_changed_at >= u.raised_at then 'new' else 'unchanged' end as bank
    from unsent_payment u join pay_line l using (run_id, worker_id) join worker w on w.id = u.worker_id
      left join pay_detail d on d.worker_id = u.worker_id
    where u.tenant_id = ${ctx.tenantId} and ${wanted} order by ${order} limit ${limit}`.execute(
    ctx.db,
  );
  return rows;
}

export async function listUnsentPayments(
  ctx: Context,
  input: InputOf<typeof paymentRoutes.listUnsent>,
): Promise<Page<UnsentPayment>> {
  const isSendableFirst = input.sort === 'sendable';
  const order = sql`${isSendableFirst} and d.sealed_bank is null, u.raised_at, u.id`;
  const after = readCursor(input, [flag, uuid]);
  const later = after
    ? sql`(${order}) > (select ${after[0]}::boolean, raised_at, id from unsent_payment where id = ${after[1]})`
    : sql`true`;
  const wanted = sql`u.sent_at is null and ${later}`;
  const payments = await loadUnsent(ctx, wanted, fetchSize(input), order);
  return pageOf(
    payments.map(({ id, workerId, name, weekStart, netPence, bounceReason, bank }) => ({
      id,
      workerId,
      workerName: name,
      weekStart,
      netPence,
      bounceReason,
      bank,
    })),
    input,
    (payment) => [isSendableFirst && payment.bank === 'missing', payment.id],
  );
}

async function findPayable(ctx: Context, id: string): Promise<Unsent> {
  const [payment] = await loadUnsent(ctx, sql`u.id = ${id}`);
  if (!payment) throw notFound('payment');
  if (!payment.sentAt && !payment.sealedBank)
    throw conflict('no_bank_details', 'There are no bank details to send this to yet');
  return payment;
}

/** The trail outlives an account, so it names the worker by payroll number. */
async function auditPayment(
  ctx: Context,
  { runId, workerId }: Pick<Unsent, 'runId' | 'workerId'>,
  verb: string,
): Promise<void> {
  const { payrollNumber } = await ctx.db
    .selectFrom('worker')
    .select('payrollNumber')
    .where('id', '=', workerId)
    .executeTakeFirstOrThrow();
  await auditRun(ctx, await findRun(ctx, runId), verb, `, for payroll number ${payrollNumber}`);
}

export async function unsentPaymentFile(ctx: Context, { id }: { id: string }): Promise<FileReply> {
  const payment = await findPayable(ctx, id);
  if (payment.sentAt) throw conflict('already_sent', 'This payment has already been sent');
  await auditPayment(
    ctx,
    payment,
    `Downloaded the bank file for ${formatPence(payment.netPence)} of`,
  );
  const fileName = `payment-${payment.weekStart}-${id.slice(0, 8)}.csv`;
  return writeBankFile(ctx, fileName, dayToSend(ctx, payment.weekStart), [[payment]]);
}

export function markPaymentSent(ctx: Context, { id }: { id: string }): Promise<{ ok: boolean }> {
  return withRunsLocked(ctx, async (tx) => {
    const { sentAt, runId, workerId, netPence, weekStart } = await findPayable(tx, id);
    if (sentAt) return { ok: true };
    await tx.db.updateTable('unsentPayment').set({ sentAt: tx.now }).where('id', '=', id).execute();
    await auditPayment(tx, { runId, workerId }, `Sent ${formatPence(netPence)} separately from`);
    await notify(tx, [workerId], {
      kind: 'pay',
      title: 'You have been paid',
      body: `${formatPence(netPence)} for the week of ${formatDate(weekStart)} has been sent to your bank.`,
      link: `/payslips/${runId}`,
    });
    await eraseSpentBankDetails(tx);
    return { ok: true };
  });
}

export function recordBounce(
  ctx: Context,
  { id, workerId, reason }: InputOf<typeof paymentRoutes.bounce>,
): Promise<{ ok: boolean }> {
  return withRunsLocked(ctx, async (tx) => {
    const run = await findRun(tx, id);
    const line = await tx.db
      .selectFrom('payLine')
      .select('netPence')
      .where('runId', '=', id)
      .where('workerId', '=', workerId)
      .executeTakeFirst();
    if (!line) throw notFound('payslip');
    const [open] = await loadUnsent(
      tx,
      sql`u.run_id = ${id} and u.worker_id = ${workerId} and u.sent_at is null`,
    );
    if (open?.bounceReason) return { ok: true };
    if (open || run.state !== 'paid' || line.netPence === 0)
      throw conflict('payment_not_sent', 'Only a payment that has been sent can bounce');

    await tx.db
      .insertInto('unsentPayment')
      .values({
        tenantId: tx.tenantId,
        runId: id,
        workerId,
        bounceReason: reason,
        raisedAt: tx.now,
      })
      .execute();
    await auditPayment(
      tx,
      { runId: id, workerId },
      `Recorded a bounced payment of ${formatPence(line.netPence)} in`,
    );
    await notify(tx, [workerId], {
      kind: 'pay',
      title: 'Your bank returned your pay',
      body: `${formatPence(line.netPence)} for the week of ${formatDate(run.weekStart)} will be sent again. Check your bank details now.`,
      link: '/pay-details',
    });
    return { ok: true };
  });
}
