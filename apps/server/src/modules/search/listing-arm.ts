import type { Instant } from '@flexshift/rules/time/instants';
import type { Bind, Conditions } from './listing-conditions';
import type { Pass } from './plan-search';

/** A listing's place in a pass. The rank is its miles, its pay negated, or zero. */
export type SortKey = [rank: number, startsAt: Instant, id: string];

export interface ListingQuery {
  pass: Pass;
  where: Conditions;
  bind: Bind;
  after: SortKey | null;
  limit: number;
}

/** Up to this many roles, an index is read role by role. */
export const FEW_ROLES = 25;

/** A limit that it cannot read makes the planner start from the index, and not sort everything. */
export const UNREAD_LIMIT = 'limit (select null::int)';

/**
 * SQL for some of a pass's next listings, as `id, request_id, kind, rank, starts_at`, shaped so that
 * one index serves it. `offset 0` stops the planner from reshaping it.
 */
export class ListingArm {
  protected readonly rank: string;
  protected readonly sorted: string;
  /** Sorts rows and cuts them to the batch. */
  readonly top: string;

  constructor(protected readonly query: ListingQuery) {
    const {
      pass: { order },
      where,
      limit,
    } = query;
    this.rank =
      order === 'soonest'
        ? '0'
        : order === 'nearest'
          ? where.milesTo('l.position')
          : `-${where.hourlyPence()}`;
    this.sorted = `order by ${order === 'soonest' ? '' : 'rank, '}starts_at, id`;
    this.top = `${this.sorted} limit ${limit}`;
  }

  protected select(rank = this.rank): string {
    return `select l.id, l.request_id, l.kind, (${rank})::float8 as rank, l.starts_at`;
  }

  protected isAfter(rank: string): string | false {
    const { after, bind, pass } = this.query;
    if (!after) return false;
    const [start, id] = [bind(after[1], 'timestamptz'), bind(after[2], 'uuid')];
    // An index would start every window's scan from a row comparison, however much later the window.
    return pass.order === 'soonest'
      ? `l.starts_at >= ${start} and (l.starts_at > ${start} or l.id > ${id})`
      : `(${rank}, l.starts_at, l.id) > (${bind(after[0], 'float8')}, ${start}, ${id})`;
  }
}
