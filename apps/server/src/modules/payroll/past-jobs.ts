import type { PlainDate } from '@flexshift/rules/time/dates';
import { sql, type RawBuilder } from 'kysely';

/** SQL for whether pay line `line` is from the job that a later week's run pays: by default, today's job. */
export function isSameJob(line: string, laterWeek: PlainDate = 'infinity'): RawBuilder<boolean> {
  return sql`not exists (select from past_job where worker_id = ${sql.table(line)}.worker_id
    and last_week >= ${sql.table(line)}.week_start and last_week < ${laterWeek})`;
}
