import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import type { Context } from '#platform/context';

/** Leaves one row for each past day and kind, so a report's cost follows the years and not the approvals. */
export async function mergeMovements(ctx: Context): Promise<void> {
  await sql`
    with postings as (
      delete from holiday_movement where tenant_id = ${ctx.tenantId} and not is_merged and posted_on < ${ukDateOf(ctx.now)}
      returning *
    )
    insert into holiday_movement (tenant_id, posted_on, kind, pence, minutes, top_up_pence, is_merged)
    select tenant_id, posted_on, kind, sum(pence), sum(minutes), sum(top_up_pence), true from postings group by 1, 2, 3`.execute(
    ctx.db,
  );
}
