import { FEW_ROLES, ListingArm, UNREAD_LIMIT, type ListingQuery } from './listing-arm';
import { all } from './listing-conditions';

// Reading every listing of a few sites or a rare role and sorting them is quicker than walking an
// index past everything else. Past these sizes, matches are common enough that a walk ends soon.
const FEW_SITES = 30;
const FEW_LISTINGS = 500;
const FEW_MILES = 50;

/** At least the first listings that meet a condition. With windows, it jumps over the times between them. */
function firstByStart(condition: string, limit: number, windows?: string): string {
  if (!windows)
    return `(select * from listing l where ${condition} order by l.starts_at, l.id limit ${limit}) l`;
  const inWindow = all(condition, 'l.starts_at >= w.since and l.starts_at < w.until');
  return `(select l.* from ${windows}, lateral ${firstByStart(inWindow, limit)}
    order by w.turn fetch first ${limit} rows with ties) l`;
}

/** One-off shifts on their role's usual pay, which are the great majority. */
export class PlainListings extends ListingArm {
  /** The roles that they may have. */
  readonly roles: string[] | undefined;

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

  text(): string {
    const { roles } = this;
    const { pass, where, bind } = this.query;
    if (pass.listedAfter) {
      const recent = `select * from listing l where l.listed_at > ${bind(pass.listedAfter, 'timestamptz')}`;
      return this.gather(`(${recent} offset 0) l`, where.roleIn(roles));
    }
    if (pass.urgent && (pass.miles ?? Infinity) <= FEW_MILES) {
      const near = `select * from listing l where ${all('l.is_plain', where.startsInDates('l'), where.listingInBox())}`;
      const urgent = `${near} and l.urgent union all ${near} and not l.urgent and l.starts_at < ${where.urgentBefore()}`;
      return this.gather(`(${urgent} offset 0) l`, where.roleIn(roles));
    }
    if (pass.order === 'nearest') {
      if (!pass.from && !pass.before && !this.hasFewRoles()) return this.walkByDistance();
      const few = `select l.id from ${this.earliest(where.startsInDates('l'), FEW_LISTINGS + 1)}`;
      const source = 'few, lateral (select * from listing where id = few.id offset 0) l';
      return this.either(few, FEW_LISTINGS, source, this.walkByDistance());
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
    return `${this.select()} from ${this.earliest(wanted, limit, where.windows(after?.[1]))} ${this.top}`;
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
      lateral ${firstByStart(all(inPeriod, this.isWanted('p.rank'), where.listingInBox()), limit, where.windows())}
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

  /** The first plain listings that meet a condition: each role's, if the roles are few. */
  private earliest(condition: string, limit: number, windows?: string): string {
    const first = (role?: string): string =>
      firstByStart(all('l.is_plain', role, condition), limit, windows);
    return this.hasFewRoles()
      ? `unnest(${this.query.bind(this.roles, 'text[]')}) r (id), lateral ${first('l.role_id = r.id')}`
      : first(this.query.where.roleAmong(this.roles));
  }

  private atSite(): string {
    const { roles } = this;
    const { where } = this.query;
    const role = this.hasFewRoles() ? where.roleIn(roles) : where.roleAmong(roles);
    return `lateral (select * from listing l where ${all('l.site_id = t.id', role, where.startsInDates('l'))} offset 0) l`;
  }

  private hasFewRoles(): boolean {
    return (this.roles?.length ?? Infinity) <= FEW_ROLES;
  }

  /** For a plain listing, whatever its role. */
  private isWanted(rank = this.rank): string {
    const { where } = this.query;
    return all('l.is_plain', where.flexIsWanted(), where.listing(), this.isAfter(rank));
  }
}
