import { formatDate } from '@flexshift/rules/format';
import { addDays, type PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { qualificationNames, type Qualification } from '@flexshift/rules/vocabulary';
import { sql } from 'kysely';
import { notifyEach } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';

// A DBS check can take weeks, hence the first.
const DAYS_AHEAD = [60, 30, 7];

export function remindOfExpiry(ctx: Context): Promise<void> {
  const today = ukDateOf(ctx.now);
  const stage = sql`(select min(days) from unnest(${DAYS_AHEAD}::int[]) days where days >= expires_on - ${today}::date)`;
  return inTransaction(ctx, async (tx) => {
    const { rows } = await sql<{ workerId: string; code: Qualification; expiresOn: PlainDate }>`
      update worker_qualification set reminded_days = ${stage}
      where tenant_id = ${tx.tenantId} and expires_on between ${today} and ${addDays(today, Math.max(...DAYS_AHEAD))}
        and reminded_days is distinct from ${stage}
      returning worker_id, code, expires_on`.execute(tx.db);
    await notifyEach(
      tx,
      rows.map(({ workerId, code, expiresOn }) => ({
        accountId: workerId,
        kind: 'account',
        title: `${qualificationNames[code]} runs out on ${formatDate(expiresOn)}`,
        body: "After that you can't book work that needs it. Renew it, and show the new one to your coordinator or manager.",
        link: '/qualifications',
      })),
    );
  });
}
