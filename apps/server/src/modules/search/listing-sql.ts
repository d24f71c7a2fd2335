import type { Instant } from '@flexshift/rules/time/instants';
import { all, type Bind, type Conditions } from './listing-conditions';
import { payPeriodsOf } from './pay-schedule';
import type { Pass } from './plan-search';

/** A listing's place in a pass. The rank is its miles, its pay negated, or zero. */
export type SortKey = [rank: number, startsAt: Instant, id: string];

// Reading every listing of a few sites or a rare role and sorting them is quicker than walking an
// index past everything else. Past these sizes, matches are common enough that a walk ends soon.
const FEW_SITES = 30;
const FEW_LISTINGS = 500;
const FEW_ROLES = 12;
const FEW_MILES = 50;

/**
 * SQL for a pass's next listings, as `id, request_id, kind, rank, starts_at`. It is a union of arms,
 * each shaped so that one index serves it. `offset 0` stops the planner from reshaping an arm.
 */
export class ListingSql {
  /** The roles that a plain listing may have. */
  private readonly roles: string[] | undefined;
  private readonly rank: string;
  private readonly sorted: string;
  private readonly top: string;

  constructor(
    private readonly pass: Pass,
    private readonly where: Conditions,
    private readonly bind: Bind,
    private readonly after: SortKey | null,
    private readonly limit: number,
  ) {
    const { order, roles, pay, minPayPence } = pass;
    // A plain listing pays its role's rate, so a least pay rules out whole roles.
    this.roles =
      pay && minPayPence
        ? (roles ?? Object.keys(pay.pence)).filter((id) =>
            pay.pence[id]?.some((pence) => pence >= minPayPence),
          )
        : roles;
    this.rank =
      order === 'soonest'
        ? '0'
        : order === 'nearest'
          ? where.milesTo('l.position')
          : `-${where.hourlyPence()}`;
    this.sorted = `order by ${order === 'soonest' ? '' : 'rank, '}starts_at, id`;
    this.top = `${this.sorted} limit ${limit}`;
  }

  text(): string {
    const hasPlain = this.pass.kinds.includes('flex') && this.roles?.length !== 0;
    const arms = hasPlain ? [this.plainArm(), this.otherArm()] : [this.otherArm()];
    return `select * from ((${arms.join(') union all (')})) arms ${this.top}`;
  }

  private plainArm(): string {
    const { pass, where, roles, bind } = this;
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
    return `${this.select()} from ${this.earliest(all(this.isWanted(), this.where.listingInBox()), this.limit)} ${this.top}`;
  }

  private walkByPay(): string {
    const { pay = { starts: [], pence: {} }, minPayPence = 0 } = this.pass;
    const periods = payPeriodsOf(pay, this.roles).filter(
      ({ pence }) => pence >= minPayPence && -pence >= (this.after?.[0] ?? -Infinity),
    );
    const inPeriod = 'l.role_id = p.role and l.starts_at >= p.since and l.starts_at < p.until';
    return `${this.select('p.rank')}
      from (select *, -pence::float8 as rank from json_to_recordset(${this.bind(JSON.stringify(periods), 'json')})
        p (role text, pence integer, since timestamptz, until timestamptz) order by rank offset 0) p,
      lateral (select * from listing l where ${all(inPeriod, this.isWanted('p.rank'), this.where.listingInBox())}
        order by l.starts_at, l.id limit ${this.limit}) l
      order by rank fetch first ${this.limit} rows with ties`;
  }

  private walkByDistance(): string {
    const { where, after } = this;
    const miles = where.milesTo('position_of(t.lat, t.lng)');
    // A limit that it cannot read makes the planner start from the index, and not sort every site.
    const sites = all(where.site(), !!after && `${miles} >= ${this.bind(after[0], 'float8')}`);
    return `${this.select('t.rank')}
      from (select t.id, ${miles} as rank from site t where ${sites} order by rank limit (select null::int)) t, ${this.atSite()}
      where ${this.isWanted('t.rank')} order by rank fetch first ${this.limit} rows with ties`;
  }

  /** Long-term roles, trips and shifts with an uplift, of which there are few. */
  private otherArm(): string {
    const { pass, where, bind } = this;
    const listed = `${this.select()} from listing l where ${all(
      'not l.is_plain',
      `l.kind = any(${bind(pass.kinds, 'text[]')})`,
      `(l.kind <> 'flex' or ${where.flexIsWanted()})`,
      pass.before && `l.starts_at < ${bind(pass.before, 'timestamptz')}`,
      where.roleIn(pass.roles),
      where.listingInBox(),
      where.listing(),
      this.isAfter(this.rank),
    )}`;
    const shifts = 'select from shift s where s.request_id = l.id and';
    const hasPlaces = `case l.kind when 'flex' then true
      when 'hub' then not exists (${shifts} not (${where.shiftIsWanted()}) offset 0)
      else exists (${shifts} ${where.shiftIsWanted()} offset 0) end`;
    if (pass.order === 'soonest') return `${listed} and ${hasPlaces} ${this.top}`;
    // No index gives the other orders. Sorting first means that only this page's shifts are looked at.
    return `select * from (${listed} ${this.sorted} offset 0) l where ${hasPlaces} ${this.top}`;
  }

  /** The first plain listings that meet a condition: each role's, if the roles are few. */
  private earliest(condition: string, limit: number): string {
    const first = (role?: string): string =>
      `(select * from listing l where ${all('l.is_plain', role, condition)} order by l.starts_at, l.id limit ${limit}) l`;
    const roles = this.roles && this.bind(this.roles, 'text[]');
    if (this.hasFewRoles()) return `unnest(${roles}) r (id), lateral ${first('l.role_id = r.id')}`;
    // As an expression, the role cannot tempt the planner away from the index on start times.
    return first(roles && `l.role_id || '' = any(${roles})`);
  }

  private atSite(): string {
    const { where, roles } = this;
    const role = this.hasFewRoles()
      ? where.roleIn(roles)
      : roles && `l.role_id || '' = any(${this.bind(roles, 'text[]')})`;
    return `lateral (select * from listing l where ${all('l.site_id = t.id', role, where.startsInDates('l'))} offset 0) l`;
  }

  private hasFewRoles(): boolean {
    return (this.roles?.length ?? Infinity) <= FEW_ROLES;
  }

  private select(rank = this.rank): string {
    return `select l.id, l.request_id, l.kind, (${rank})::float8 as rank, l.starts_at`;
  }

  /** For a plain listing, whatever its role. */
  private isWanted(rank = this.rank): string {
    return all('l.is_plain', this.where.flexIsWanted(), this.where.listing(), this.isAfter(rank));
  }

  private isAfter(rank: string): string | false {
    const { after, bind, pass } = this;
    if (!after) return false;
    const inTime = `${bind(after[1], 'timestamptz')}, ${bind(after[2], 'uuid')}`;
    return pass.order === 'soonest'
      ? `(l.starts_at, l.id) > (${inTime})`
      : `(${rank}, l.starts_at, l.id) > (${bind(after[0], 'float8')}, ${inTime})`;
  }
}
