import { formatDate } from '@flexshift/rules/format';
import { sql } from 'kysely';
import { notify } from '#modules/notices/notify';
import type { Task } from '#platform/module';
import { findRun } from './runs';

/** Tells everybody who was in a paid run's bank file. */
export const announcePayday: Task<{ id: string }> = {
  name: 'announce payday',
  async run(ctx, { id }) {
    const { weekStart } = await findRun(ctx, id);
    const { rows } = await sql<{ workerId: string }>`
      select worker_id from pay_line where run_id = ${id} and net_pence > 0
      except select worker_id from unsent_payment where run_id = ${id}`.execute(ctx.db);
    await notify(
      ctx,
      rows.map((row) => row.workerId),
      {
        kind: 'pay',
        title: 'You have been paid',
        body: `Your pay for the week of ${formatDate(weekStart)} has been sent to your bank.`,
        link: `/payslips/${id}`,
        onceKey: `paid ${id}`,
      },
    );
  },
};
