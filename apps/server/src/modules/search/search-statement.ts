import { LRUCache } from 'lru-cache';
import { SHIFT_FACTS } from '#modules/bookings/facts';
import { Conditions } from './listing-conditions';
import type { Searcher } from './load-searcher';
import { OtherListings } from './other-listings';
import { PlainListings } from './plain-listings';
import type { Pass } from './plan-search';
import { shapeOf, type Shape } from './search-shape';
import { searchValues, type Batch, type ValueName } from './search-values';
import { WORK_COLUMNS } from './work-row';

/** A long-term role can be taken if any of its first open shifts, this many, can. */
const SHIFTS_CHECKED = 7;

export interface Statement {
  text: string;
  values: unknown[];
}

interface Written {
  text: string;
  /** The values for `$1`, `$2` and so on. */
  names: ValueName[];
}

function listingsSql(shape: Shape, where: Conditions): string {
  const others = new OtherListings(shape, where);
  if (!shape.canMatchPlain) return `select * from (${others.text()}) arms ${others.top}`;
  return `with plain as (${new PlainListings(shape, where).text()})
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

function write(shape: Shape): Written {
  const where = new Conditions(shape.given);
  const listings = listingsSql(shape, where);
  const rows = shape.isForCounting ? `select from (${listings}) l` : withWork(listings, where);
  // One JSON value costs this process much less to read than the same rows would.
  const named = `select array_to_json(array(select listed from (${rows}) listed)) as listings`;
  const names: ValueName[] = [];
  const text = named.replaceAll(
    /\$(\w+)/g,
    (_, name: ValueName) => `$${names.indexOf(name) + 1 || names.push(name)}`,
  );
  return { text, names };
}

const byShape = new LRUCache<string, Written, Shape>({
  max: 500,
  memoMethod: (_key, _stale, { context: shape }) => write(shape),
});

/** The one statement that reads a batch of a pass. Searches of the same shape share its text. */
export function searchStatement(searcher: Searcher, pass: Pass, batch: Batch): Statement {
  const values = searchValues(searcher, pass, batch);
  const shape = shapeOf(pass, batch, values);
  const { text, names } = byShape.memo(Object.values(shape).join(), { context: shape });
  return { text, values: names.map((name) => values[name]) };
}
