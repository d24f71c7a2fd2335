import { SHIFT_FACTS } from '#modules/bookings/facts';
import type { ListingQuery, SortKey } from './listing-arm';
import { Conditions, type Bind } from './listing-conditions';
import type { Searcher } from './load-searcher';
import { OtherListings } from './other-listings';
import { PlainListings } from './plain-listings';
import type { Pass } from './plan-search';
import { WORK_COLUMNS } from './work-row';

/** A long-term role can be taken if any of its first open shifts, this many, can. */
const SHIFTS_CHECKED = 7;

export interface Batch {
  after: SortKey | null;
  limit: number;
  /** For counting: a row for each listing, with nothing in it. */
  isForCounting?: boolean;
}

function listingsSql(query: ListingQuery): string {
  const [plain, others] = [new PlainListings(query), new OtherListings(query)];
  if (!plain.canMatch()) return `select * from (${others.text()}) arms ${others.top}`;
  return `with plain as (${plain.text()})
    select * from (table plain union all (${others.text('plain')})) arms ${others.top}`;
}

function withWork(listings: string, where: Conditions): string {
  return `select l.id, l.kind, l.rank, iso(l.starts_at) as "startsAt", ${WORK_COLUMNS}, case l.kind
      when 'flex' then (select json_build_array(${SHIFT_FACTS}) from shift s where s.id = l.id)
      else array_to_json(array(select ${SHIFT_FACTS} from shift s where s.request_id = l.id and ${where.shiftIsWanted()}
        order by s.starts_at limit ${SHIFTS_CHECKED})) end as shifts
    from (${listings}) l,
      lateral (select * from request where id = l.request_id offset 0) q,
      lateral (select * from site where id = q.site_id offset 0) t,
      lateral (select * from role where tenant_id = q.tenant_id and id = q.role_id offset 0) ro
    order by l.rank, l.starts_at, l.id`;
}

/** The one statement that reads a batch of a pass. */
export function searchStatement(
  searcher: Searcher,
  pass: Pass,
  { after, limit, isForCounting }: Batch,
): { text: string; values: unknown[] } {
  const values: unknown[] = [];
  const placeholders = new Map<unknown, string>();
  // A sub-select hides the value from the planner, which would otherwise plan every call afresh.
  const bind: Bind = (value, type) => {
    const placeholder = placeholders.get(value) ?? `$${values.push(value)}`;
    // Numbers are often equal by chance, and sharing them would vary the text.
    if (typeof value !== 'number') placeholders.set(value, placeholder);
    return `(select ${placeholder}::${type})::${type}`;
  };
  const where = new Conditions(searcher, pass, bind);
  const listings = listingsSql({ pass, where, bind, after, limit });
  // One JSON value costs this process much less to read than the same rows would.
  const rows = isForCounting ? `select from (${listings}) l` : withWork(listings, where);
  return {
    text: `select array_to_json(array(select listed from (${rows}) listed)) as listings`,
    values,
  };
}
