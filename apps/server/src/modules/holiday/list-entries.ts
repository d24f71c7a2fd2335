import { wholeNumber, type Page } from '@flexshift/contract/core/fields';
import type { HolidayEntry } from '@flexshift/contract/holiday';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context, SignedIn } from '#platform/context';
import type { Tables } from '#platform/database/schema';
import { fetchSize, pageOf, readCursor, type PageRequest } from '#platform/paging';
import { findHolder, type Whose } from './holder';

const SHIFT_OF_ENTRY = sql<HolidayEntry['shift']>`(
  select json_build_object('workDate', t.work_date, 'siteName', s.name)
  from timesheet t join site s on s.id = t.site_id where t.id = holiday_entry.source_id)`;

export function selectEntries(
  ctx: Context,
): SelectQueryBuilder<Tables, 'holidayEntry', HolidayEntry> {
  return ctx.db
    .selectFrom('holidayEntry')
    .select([
      'holidayEntry.id',
      'kind',
      'postedOn',
      'weekStart',
      'pence',
      'minutes',
      'prepaidMinutes',
      'topUpPence',
      'working',
      'sourceId',
    ])
    .select(SHIFT_OF_ENTRY.as('shift'));
}

export async function listEntries(
  ctx: SignedIn,
  input: Whose & PageRequest,
): Promise<Page<HolidayEntry>> {
  const holder = await findHolder(ctx, input);
  const [before] = readCursor(input, [wholeNumber(0, Number.MAX_SAFE_INTEGER)]) ?? [
    Number.MAX_SAFE_INTEGER,
  ];
  const rows = await selectEntries(ctx)
    .where('workerId', '=', holder.id)
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(fetchSize(input))
    .execute();
  return pageOf(rows, input, (entry) => [entry.id]);
}
