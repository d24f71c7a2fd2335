import { HOURLY_PENCE, milesTo, value, type Conditions } from './listing-conditions';
import type { Shape } from './search-shape';

const RANKS = { soonest: '0', nearest: milesTo('l.position'), bestPaid: `-${HOURLY_PENCE}` };

/** How many listings the batch holds. */
export const LIMIT = `(${value('limit')})`;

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

  constructor(
    protected readonly shape: Shape,
    protected readonly where: Conditions,
  ) {
    this.rank = RANKS[shape.order];
    this.sorted = `order by ${shape.order === 'soonest' ? '' : 'rank, '}starts_at, id`;
    this.top = `${this.sorted} limit ${LIMIT}`;
  }

  protected select(rank = this.rank): string {
    return `select l.id, l.request_id, l.kind, (${rank})::float8 as rank, l.starts_at`;
  }

  protected isAfter(rank: string): string | false {
    if (!this.where.has('afterId')) return false;
    const [start, id] = [value('afterStart'), value('afterId')];
    // An index would start every window's scan from a row comparison, however much later the window.
    return this.shape.order === 'soonest'
      ? `l.starts_at >= ${start} and (l.starts_at > ${start} or l.id > ${id})`
      : `(${rank}, l.starts_at, l.id) > (${value('afterRank')}, ${start}, ${id})`;
  }
}
