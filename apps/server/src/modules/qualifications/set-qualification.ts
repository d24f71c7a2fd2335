import { formatDate } from '@flexshift/rules/format';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { qualificationNames, type Qualification } from '@flexshift/rules/vocabulary';
import { recordAudit } from '#modules/audit/record-audit';
import { recheckBookings } from '#modules/bookings/recheck-bookings';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { notFound } from '#platform/refusal';

interface Held {
  workerId: string;
  code: Qualification;
}

function changeQualification(
  ctx: Context,
  { workerId, code }: Held,
  what: string,
  write: (tx: Context) => Promise<unknown>,
): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    await tx.db
      .selectFrom('worker')
      .select('id')
      .where('id', '=', workerId)
      .where('tenantId', '=', tx.tenantId)
      .where('deletedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound('person'));
    await write(tx);
    const summary = `${qualificationNames[code]} ${what}`;
    await recordAudit(tx, { subject: 'worker', subjectId: workerId, summary });
    await recheckBookings(tx, workerId);
    return { ok: true };
  });
}

/** Records or renews a qualification. Bookings after an earlier expiry are released. */
export function setQualification(
  ctx: Context,
  { expiresOn = null, ...held }: Held & { expiresOn?: PlainDate | null },
): Promise<{ ok: true }> {
  const what = `recorded, ${expiresOn ? `valid until ${formatDate(expiresOn)}` : 'with no expiry'}`;
  return changeQualification(ctx, held, what, ({ db, tenantId }) =>
    db
      .insertInto('workerQualification')
      .values({ ...held, tenantId, expiresOn })
      .onConflict((conflict) =>
        conflict.columns(['workerId', 'code']).doUpdateSet({ expiresOn, remindedDays: null }),
      )
      .execute(),
  );
}

export function removeQualification(ctx: Context, held: Held): Promise<{ ok: true }> {
  return changeQualification(ctx, held, 'removed', ({ db }) =>
    db
      .deleteFrom('workerQualification')
      .where((row) => row.and(held))
      .execute(),
  );
}
