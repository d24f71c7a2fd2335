import type { auditRoutes } from '@flexshift/contract/audit';
import { wholeNumber } from '@flexshift/contract/core/fields';
import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import { FORMER_USER } from '@flexshift/rules/vocabulary';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { fetchSize, pageOf, readCursor } from '#platform/paging';

const ACTOR_NAME = sql<string | null>`case when e.actor_id is not null then
  coalesce((select name from account where id = e.actor_id), ${FORMER_USER}) end`;

// Not every subject's id is a UUID, so the cast waits for the test.
const WORKER_NAME = sql<string | null>`case when e.subject_id ~ '^[0-9a-f-]{36}$' then (
  select name from worker where id = case e.subject
    when 'timesheet' then (select worker_id from timesheet where id = e.subject_id::uuid)
    when 'booking' then (select worker_id from booking where id = e.subject_id::uuid)
    else e.subject_id::uuid end) end`;

export async function listAudit(
  ctx: Context,
  input: InputOf<typeof auditRoutes.list>,
): Promise<ReplyOf<typeof auditRoutes.list>> {
  const { subject, subjectId } = input;
  const after = readCursor<[number]>(input, [wholeNumber(1, Number.MAX_SAFE_INTEGER)]);
  let entries = ctx.db
    .selectFrom('auditEntry as e')
    .select(['e.id', 'subject', 'subjectId', 'summary', 'at'])
    .select([ACTOR_NAME.as('actorName'), WORKER_NAME.as('workerName')])
    .where((row) => row.and({ tenantId: ctx.tenantId, subject, subjectId }))
    .orderBy('e.id', 'desc')
    .limit(fetchSize(input));
  if (after) entries = entries.where('e.id', '<', after[0]);
  return pageOf(await entries.execute(), input, (entry) => [entry.id]);
}
