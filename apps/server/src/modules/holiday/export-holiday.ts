import type { Context } from '#platform/context';
import { holidayBalance } from './holiday-balance';

/** Everything held about one worker's holiday, for their copy of their data. */
export async function exportHoliday(ctx: Context, workerId: string): Promise<object> {
  return {
    balance: await holidayBalance(ctx, workerId),
    entries: await ctx.db
      .selectFrom('holidayEntry')
      .select([
        'postedOn',
        'kind',
        'weekStart',
        'pence',
        'minutes',
        'prepaidMinutes',
        'topUpPence',
        'working',
      ])
      .where('workerId', '=', workerId)
      .orderBy('id')
      .execute(),
    leave: await ctx.db
      .selectFrom('leaveDay')
      .select(['date', 'minutes', 'prepaid'])
      .where('workerId', '=', workerId)
      .orderBy('date')
      .execute(),
    absences: await ctx.db
      .selectFrom('absence')
      .select(['kind', 'startsOn', 'endsOn'])
      .where('workerId', '=', workerId)
      .orderBy('startsOn')
      .execute(),
  };
}
