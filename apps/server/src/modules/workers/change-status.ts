import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import type { WorkerStatus } from '@flexshift/rules/vocabulary';
import { releaseSlots } from '#modules/appointments/release-slots';
import { recordAudit } from '#modules/audit/record-audit';
import { notify, type Notice } from '#modules/notices/notify';
import { withdrawWorker } from '#modules/placements/withdraw-worker';
import { AGENCY_ID, type Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { lockWorker } from './find-worker';

interface StatusChange {
  /** For the audit trail, so it names nobody. */
  summary: string;
  /** Shown to the worker, and removed with their account. */
  reason?: string;
  /** A leaver's last day, which is today by default. */
  leftOn?: PlainDate;
}

const OUT_OF_WORK: WorkerStatus[] = ['rejected', 'suspended', 'left'];

const notices: Partial<Record<WorkerStatus, Pick<Notice, 'title' | 'body' | 'link'>>> = {
  idVerified: {
    title: 'Your ID is verified',
    body: 'Training and vetting come next. Your coordinator will arrange them.',
    link: '/status',
  },
  trained: {
    title: 'Training and vetting are done',
    body: 'Check that you have accepted the terms and added your pay details.',
    link: '/status',
  },
  active: { title: 'You are Active', body: 'You can claim shifts now.', link: '/shifts' },
  rejected: {
    title: 'Your application was not successful',
    body: 'Contact us if you think that this is a mistake.',
    link: '/status',
  },
  suspended: {
    title: 'Your account is suspended',
    body: 'You will still be paid all that you have earned. Contact your coordinator.',
    link: '/status',
  },
};

/** Sets a status and does what follows from it. The caller decides whether the move is allowed. */
export function changeStatus(
  ctx: Context,
  id: string,
  status: WorkerStatus,
  { summary, reason, leftOn = ukDateOf(ctx.now) }: StatusChange,
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const before = await lockWorker(tx, id);
    if (before.status === status) return;
    await tx.db
      .updateTable('worker')
      .set({
        status,
        statusReason: reason ?? null,
        leftOn: status === 'left' ? leftOn : null,
        noShowsFrom: OUT_OF_WORK.includes(before.status) ? tx.now : undefined,
      })
      .where('id', '=', id)
      .execute();
    if (OUT_OF_WORK.includes(status)) {
      await withdrawWorker(tx, id);
      await releaseSlots(tx, id);
    }
    await recordAudit(tx, { subject: 'worker', subjectId: id, summary });
    const notice = tx.tenantId === AGENCY_ID && notices[status];
    if (!notice) return;
    const body = reason ? `${reason}\n${notice.body}` : notice.body;
    await notify(tx, [id], { ...notice, kind: 'account', body });
  });
}
