import { FEW_ROLES, ListingArm, UNREAD_LIMIT, type ListingQuery } from './listing-arm';
import { all } from './listing-conditions';

// Reading every listing of a few sites or a rare role and sorting them is quicker than walking an
// index past everything else. Past these sizes, matches are common enough that a walk ends soon.
const FEW_SITES = 30;
const FEW_LISTINGS = 500;

/** The first listings that meet a condition. With windows, it jumps over the times between them. */
function firstByStart(condition: string, limit: number, windows?: string): string {
  // Given a limit that it can read, the planner may expect fewer rows than that, and sort them all.
  if (!windows)
    return `(select * from listing l where ${condition} order by l.starts_at, l.id limit (select ${limit})) l`;
  const inWindow = all(condition, 'l.starts_at >= lower(w.span) and l.starts_at < upper(w.span)');
  // A lateral join can only take the windows in turn. Sorting would make it read one window more.
  return `(select l.* from ${windows}, lateral ${firstByStart(inWindow, limit)} limit ${limit}) l`;
}

/** One-off shifts on their role's usual pay, which are the great majority. */
export class PlainListings extends ListingArm {
  /** The roles that they may have. */
  private readonly roles: string[] | undefined;

  constructor(query: ListingQuery) {
    super(query);
    const { roles, pay, minPayPence } = query.pass;
    // A plain listing pays its role's rate, so a least pay rules out whole roles.
    this.roles =
      pay && minPayPence
        ? (roles ?? Object.keys(pay.pence)).filter((id) =>
            pay.pence[id]?.some((pence) => pence >= minPayPence),
          )
        : roles;
  }

  canMatch(): boolean {
    const { kinds, slots, startSlots = slots } = this.query.pass;
    return kinds.includes('flex') && this.roles?.length !== 0 && (slots & startSlots) !== 0;
  }

  text(): string {
    const { pass, where, bind } = this.query;
    if (pass.listedAfter) {
      const recent = `select * from listing l where l.listed_at > ${bind(pass.listedAfter, 'timestamptz')}`;
      return this.gather(`(${recent} offset 0) l`);
    }
    if (pass.order === 'nearest') {
      if (!pass.urgent && !pass.from && !pass.before && !this.hasFewRoles())
        return this.walkByDistance();
      const source = 'few, lateral (select * from listing where id = few.id offset 0) l';
      return this.either(this.candidates(), FEW_LISTINGS, source, this.walkByDistance());
    }
    const walk = pass.order === 'soonest' ? this.walkByStart() : this.walkByPay();
    if (pass.miles === undefined) return walk;
    return this.either(
      `select t.id from site t where ${where.site()}`,
      FEW_SITES,
      `few t, ${this.atSite()}`,
      walk,
    );
  }

  /** The ids of listings that may be wanted, as far as an index alone can tell. */
  private candidates(): string {
    const { pass, where } = this.query;
    const indexed = all(
      'l.is_plain',
      where.startsInDates('l'),
      pass.urgent && where.listingInBox(),
    );
    return `select l.id from ${this.byRole((role) => this.first(all(role, indexed), FEW_LISTINGS + 1))}`;
  }

  /** Work is urgent because it was marked so or starts soon, and each has its own index. */
  private first(condition: string, limit: number, windows?: string): string {
    const { pass, where } = this.query;
    if (!pass.urgent) return firstByStart(condition, limit, windows);
    const reads = ['l.urgent', `not l.urgent and l.starts_at < ${where.urgentBefore()}`].map(
      (urgency) => `select * from ${firstByStart(all(condition, urgency), limit, windows)}`,
    );
    return `(${reads.join(' union all ')}) l`;
  }

  /** Gathers from `source` if `few` really is few, and otherwise walks. */
  private either(few: string, size: number, source: string, walk: string): string {
    return `with few as materialized (${few} limit ${size + 1})
      (${this.gather(source, `(select count(*) from few) <= ${size}`)})
      union all (select * from (${walk}) walk where (select count(*) from few) > ${size})`;
  }

  private gather(source: string, condition?: string): string {
    return `${this.select()} from ${source} where ${all(condition, this.isWanted())} ${this.top}`;
  }

  private walkByStart(): string {
    const { where, after, limit } = this.query;
    const wanted = all(this.isWanted(), where.listingInBox());
    const first = (role?: string): string =>
      this.first(all(role, wanted), limit, where.windows(after?.[1]));
    return `${this.select()} from ${this.byRole(first)} ${this.top}`;
  }

  private walkByPay(): string {
    const { pass, where, after, limit } = this.query;
    const periods = (pass.pay?.periods ?? []).filter(
      ({ role, pence }) =>
        (this.roles?.includes(role) ?? true) &&
        pence >= (pass.minPayPence ?? 0) &&
        -pence >= (after?.[0] ?? -Infinity),
    );
    const inPeriod = 'l.role_id = p.role and l.starts_at >= p.since and l.starts_at < p.until';
    return `${this.select('p.rank')}
      from (select *, -pence::float8 as rank from json_to_recordset(${this.query.bind(`[${periods.map(({ json }) => json)}]`, 'json')})
        p (role text, pence integer, since timestamptz, until timestamptz) order by rank offset 0) p,
      lateral ${this.first(all(inPeriod, this.isWanted('p.rank'), where.listingInBox()), limit, where.windows())}
      order by rank fetch first ${limit} rows with ties`;
  }

  private walkByDistance(): string {
    const { where, after, bind, limit } = this.query;
    const miles = where.milesTo('position_of(t.lat, t.lng)');
    const sites = all(where.site(), !!after && `${miles} >= ${bind(after[0], 'float8')}`);
    return `${this.select('t.rank')}
      from (select t.id, ${miles} as rank from site t where ${sites} order by rank ${UNREAD_LIMIT}) t, ${this.atSite()}
      where ${this.isWanted('t.rank')} order by rank fetch first ${limit} rows with ties`;
  }

  /** Reads each role's listings apart if the roles are few, or else all listings at once. */
  private byRole(read: (role?: string) => string): string {
    return this.hasFewRoles()
      ? `unnest(${this.query.bind(this.roles, 'text[]')}) r (id), lateral ${read('l.role_id = r.id')}`
      : `lateral ${read()}`;
  }

  private atSite(): string {
    const inDates = this.query.where.startsInDates('l');
    return this.byRole(
      (role) =>
        `(select * from listing l where ${all('l.site_id = t.id', role, inDates)} offset 0) l`,
    );
  }

  private hasFewRoles(): boolean {
    return (this.roles?.length ?? Infinity) <= FEW_ROLES;
  }

  private isWanted(rank = this.rank): string {
    const { where } = this.query;
    return all(
      'l.is_plain',
      where.roleAmong(this.roles),
      where.flexIsWanted(),
      where.listing(),
      this.isAfter(rank),
    );
  }
}
