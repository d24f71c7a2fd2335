import { LIMIT, ListingArm, UNREAD_LIMIT } from './listing-arm';
import { all, milesTo, value } from './listing-conditions';

// Reading every listing of a few sites or a rare role and sorting them is quicker than walking an
// index past everything else. Past these sizes, matches are common enough that a walk ends soon.
const FEW_SITES = 30;
const FEW_LISTINGS = 500;
// Role by role, a walk lengthens with the sites outside the radius and a gathering with those inside.
const FEW_SITES_BY_ROLE = `(select greatest(${FEW_SITES}, sqrt(abs(reltuples)))::int from pg_class where oid = 'site'::regclass)`;

/** The first listings that meet a condition. With windows, it jumps over the times between them. */
function firstByStart(condition: string, limit: string, windows?: string): string {
  // Given a limit that it can read, the planner may expect fewer rows than that, and sort them all.
  if (!windows)
    return `(select * from listing l where ${condition} order by l.starts_at, l.id limit ${limit}) l`;
  const inWindow = all(condition, 'l.starts_at >= lower(w.span) and l.starts_at < upper(w.span)');
  // A lateral join can only take the windows in turn. Sorting would make it read one window more.
  return `(select l.* from ${windows}, lateral ${firstByStart(inWindow, limit)} limit ${limit}) l`;
}

/** One-off shifts on their role's usual pay, which are the great majority. */
export class PlainListings extends ListingArm {
  text(): string {
    const { where } = this;
    const { order, hasFirstDate, hasFewPlainRoles } = this.shape;
    if (where.has('listedAfter')) {
      const recent = `select * from listing l where l.listed_at > ${value('listedAfter')}`;
      return this.gather(`(${recent} offset 0) l`);
    }
    if (order === 'nearest') {
      if (!where.has('urgentBefore') && !hasFirstDate && !where.has('before') && !hasFewPlainRoles)
        return this.walkByDistance();
      const source = 'few, lateral (select * from listing where id = few.id offset 0) l';
      return this.either(this.candidates(), FEW_LISTINGS, source, this.walkByDistance());
    }
    const walk = order === 'soonest' ? this.walkByStart() : this.walkByPay();
    if (!where.has('miles')) return walk;
    return this.either(
      `select t.id from site t where ${where.site()}`,
      hasFewPlainRoles ? FEW_SITES_BY_ROLE : FEW_SITES,
      `few t, ${this.atSite()}`,
      walk,
    );
  }

  /** The ids of listings that may be wanted, as far as an index alone can tell. */
  private candidates(): string {
    const { where } = this;
    const indexed = all(
      'l.is_plain',
      where.startsInDates('l'),
      where.has('urgentBefore') && where.listingInBox(),
    );
    return `select l.id from ${this.byRole((role) => this.first(all(role, indexed), `(select ${FEW_LISTINGS + 1})`))}`;
  }

  /** Work is urgent because it was marked so or starts soon, and each has its own index. */
  private first(condition: string, limit: string, windows?: string): string {
    if (!this.where.has('urgentBefore')) return firstByStart(condition, limit, windows);
    const reads = ['l.urgent', `not l.urgent and l.starts_at < ${value('urgentBefore')}`].map(
      (urgency) => `select * from ${firstByStart(all(condition, urgency), limit, windows)}`,
    );
    return `(${reads.join(' union all ')}) l`;
  }

  /** Gathers from `source` if `few` really is few, and otherwise walks. */
  private either(few: string, size: number | string, source: string, walk: string): string {
    return `with few as materialized (${few} limit ${size} + 1)
      (${this.gather(source, `(select count(*) from few) <= ${size}`)})
      union all (select * from (${walk}) walk where (select count(*) from few) > ${size})`;
  }

  private gather(source: string, condition?: string): string {
    return `${this.select()} from ${source} where ${all(condition, this.isWanted())} ${this.top}`;
  }

  private walkByStart(): string {
    const { where } = this;
    const wanted = all(this.isWanted(), where.listingInBox());
    const first = (role?: string): string => this.first(all(role, wanted), LIMIT, where.windows());
    return `${this.select()} from ${this.byRole(first)} ${this.top}`;
  }

  private walkByPay(): string {
    const { where } = this;
    const inPeriod = 'l.role_id = p.role and l.starts_at >= p.since and l.starts_at < p.until';
    return `${this.select('p.rank')}
      from (select *, -pence::float8 as rank from json_to_recordset(${value('payPeriods')})
        p (role text, pence integer, since timestamptz, until timestamptz) order by rank offset 0) p,
      lateral ${this.first(all(inPeriod, this.isWanted('p.rank'), where.listingInBox()), LIMIT, where.windows())}
      order by rank fetch first ${LIMIT} rows with ties`;
  }

  private walkByDistance(): string {
    const { where } = this;
    const miles = milesTo('position_of(t.lat, t.lng)');
    const sites = all(where.site(), where.compare(`${miles} >=`, 'afterRank'));
    return `${this.select('t.rank')}
      from (select t.id, ${miles} as rank from site t where ${sites} order by rank ${UNREAD_LIMIT}) t, ${this.atSite()}
      where ${this.isWanted('t.rank')} order by rank fetch first ${LIMIT} rows with ties`;
  }

  /** Reads each role's listings apart if the roles are few, or else all listings at once. */
  private byRole(read: (role?: string) => string): string {
    return this.shape.hasFewPlainRoles
      ? `unnest(${value('plainRoles')}) r (id), lateral ${read('l.role_id = r.id')}`
      : `lateral ${read()}`;
  }

  private atSite(): string {
    const inDates = this.where.startsInDates('l');
    return this.byRole(
      (role) =>
        `(select * from listing l where ${all('l.site_id = t.id', role, inDates)} offset 0) l`,
    );
  }

  private isWanted(rank = this.rank): string {
    const { where } = this;
    return all(
      'l.is_plain',
      where.roleAmong('plainRoles'),
      where.flexIsWanted(),
      where.listing(),
      this.isAfter(rank),
    );
  }
}
