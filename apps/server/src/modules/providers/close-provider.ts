import { FORMER_USER } from '@flexshift/rules/vocabulary';
import { sql } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import { cancelShifts } from '#modules/requests/change-shifts';
import type { Context } from '#platform/context';

/** The company's name, number and address stay, because its invoices must show them. */
export async function closeProvider(ctx: Context, id: string): Promise<void> {
  const closed = await ctx.db
    .updateTable('provider')
    .set({
      contactName: FORMER_USER,
      contactPhone: '',
      billingEmail: '',
      declinedReason: null,
      deletedAt: ctx.now,
    })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  if (!closed) return;
  const { rows } = await sql<{ id: string }>`
    select s.id from request r join shift s on s.request_id = r.id
    where r.provider_id = ${id} and r.ends_at > ${ctx.now}
      and s.starts_at > ${ctx.now} and s.cancelled_at is null`.execute(ctx.db);
  if (rows.length > 0)
    await cancelShifts(
      ctx,
      rows.map((shift) => shift.id),
    );
  await recordAudit(ctx, { subject: 'provider', subjectId: id, summary: 'Deleted their account' });
}
