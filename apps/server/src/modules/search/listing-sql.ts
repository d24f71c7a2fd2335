import type { Instant } from '@flexshift/rules/time/instants';
import { all, type Bind, type Conditions } from './listing-conditions';
import type { Pass } from './plan-search';

/** A listing's place in a pass. The rank is its miles, its pay negated, or zero. */
export type SortKey = [rank: number, startsAt: Instant, id: string];

// Reading every listing of a few sites or a rare role and sorting them is quicker than walking an
// index past everything else. Past these sizes, matches are common enough that a walk ends soon.
const FEW_SITES = 30;
const FEW_LISTINGS = 1000;
const FEW_ROLES = 12;

/**
 * SQL for a pass's next listings, as `id, request_id, kind, rank, starts_at`. It is a union of arms, each shaped
 * so that one index serves it. `offset 0` stops the planner from reshaping an arm.
 */
export function listingSql(
  pass: Pass,
  where: Conditions,
  bind: Bind,
  after: SortKey | null,
  limit: number,
): string {
  const { order, pay, minPayPence } = pass;
  const rank = {
    soonest: () => '0',
    nearest: () => where.milesTo('l.position'),
    bestPaid: () => `-${where.hourlyPence()}`,
  }[order]();
  const [afterRank, afterStart, afterId] = after ?? [];
  const afterInTime = after && `${bind(afterStart, 'timestamptz')}, ${bind(afterId, 'uuid')}`;
  const isAfter = (rankSql: string): string | false =>
    !!after &&
    (order === 'soonest'
      ? `(l.starts_at, l.id) > (${afterInTime})`
      : `(${rankSql}, l.starts_at, l.id) > (${bind(afterRank, 'float8')}, ${afterInTime})`);
  const columns = `l.id, l.request_id, l.kind, (${rank})::float8 as rank, l.starts_at`;
  const sorted = `order by ${order === 'soonest' ? '' : 'rank, '}starts_at, id`;
  const top = `${sorted} limit ${limit}`;
  const wanted = where.listing();

  // A plain listing pays its role's rate, so a least pay rules out whole roles.
  const roles =
    pay && minPayPence
      ? (pass.roles ?? Object.keys(pay.pence)).filter(
          (id) => Math.max(...(pay.pence[id] ?? [])) >= minPayPence,
        )
      : pass.roles;
  const plain = (): string => all('l.is_plain', where.flexIsWanted(), wanted);
  const gather = (source: string, when?: string): string =>
    `select ${columns} from ${source} where ${all(when, plain(), isAfter(rank))} ${top}`;
  const atSite = (): string =>
    `lateral (select * from listing l where ${all('l.site_id = t.id', where.roleIn(roles), where.startsInDates('l'))} offset 0) l`;
  const earliestWhere = (condition?: string): string =>
    `select l.* from listing l where ${all(condition, plain(), where.listingInBox())} order by l.starts_at, l.id limit ${limit}`;

  function walkByStart(when?: string): string {
    const source =
      roles && roles.length <= FEW_ROLES
        ? `unnest(${bind(roles, 'text[]')}) r (id), lateral (${earliestWhere(all('l.role_id = r.id', isAfter(rank)))}) l`
        : `(${earliestWhere(all(roles && `l.role_id || '' = any(${bind(roles, 'text[]')})`, isAfter(rank)))}) l`;
    return `select ${columns} from ${source} where ${all(when)} ${top}`;
  }

  function walkByPay(when?: string): string {
    const starts = pay?.starts ?? [];
    const periods = (roles ?? Object.keys(pay?.pence ?? {})).flatMap((role) =>
      (pay?.pence[role] ?? []).flatMap((pence, at, each) => {
        const isNew =
          pence !== each[at - 1] &&
          pence >= (minPayPence ?? 0) &&
          -pence >= (afterRank ?? -Infinity);
        const next = each.findIndex((other, later) => later > at && other !== pence);
        return isNew
          ? { role, rank: -pence, since: starts[at], until: starts[next] ?? 'infinity' }
          : [];
      }),
    );
    const inPeriod = `l.role_id = p.role and l.starts_at >= p.since and l.starts_at < p.until`;
    return `select l.id, l.request_id, l.kind, p.rank, l.starts_at
      from (select * from json_to_recordset(${bind(JSON.stringify(periods), 'json')})
        p (role text, rank float8, since timestamptz, until timestamptz) order by rank offset 0) p,
      lateral (${earliestWhere(all(inPeriod, isAfter('p.rank')))}) l where ${all(when)} ${top}`;
  }

  function walkByDistance(when?: string): string {
    const miles = where.milesTo('position_of(t.lat, t.lng)');
    const sites = all(where.site(), !!after && `${miles} >= ${bind(afterRank, 'float8')}`);
    return `select l.id, l.request_id, l.kind, t.rank, l.starts_at
      from (select t.id, ${miles} as rank from site t where ${sites} order by rank offset 0) t, ${atSite()}
      where ${all(when, plain(), isAfter('t.rank'))} ${top}`;
  }

  /** `few` is a sample that the arms count, to choose between themselves. */
  function plainArms(): { few?: string; arms: string[] } {
    if (!pass.kinds.includes('flex') || roles?.length === 0) return { arms: [] };
    if (pass.listedAfter) {
      const recent = `(select * from listing l where l.listed_at > ${bind(pass.listedAfter, 'timestamptz')} offset 0) l`;
      return { arms: [gather(recent, where.roleIn(roles))] };
    }
    const either = (
      few: string,
      size: number,
      source: string,
      walk: (when: string) => string,
    ): { few: string; arms: string[] } => ({
      few: `${few} limit ${size + 1}`,
      arms: [
        gather(source, `(select count(*) from few) <= ${size}`),
        walk(`(select count(*) from few) > ${size}`),
      ],
    });
    if (order === 'nearest') {
      if (!pass.from && !pass.before && (roles?.length ?? Infinity) > FEW_ROLES)
        return { arms: [walkByDistance()] };
      const few = `select l.id from listing l where ${all('l.is_plain', where.roleIn(roles), where.startsInDates('l'))}`;
      return either(
        few,
        FEW_LISTINGS,
        'few, lateral (select * from listing where id = few.id offset 0) l',
        walkByDistance,
      );
    }
    const walk = order === 'soonest' ? walkByStart : walkByPay;
    if (pass.miles === undefined) return { arms: [walk()] };
    return either(
      `select t.id from site t where ${where.site()}`,
      FEW_SITES,
      `few t, ${atSite()}`,
      walk,
    );
  }

  // Roles, trips and shifts with an uplift are few, so all are sorted. Then their shifts are looked at.
  const shifts = 'select from shift s where s.request_id = l.id and';
  const others = `select * from (
      select ${columns} from listing l
      where ${all(
        'not l.is_plain',
        `l.kind = any(${bind(pass.kinds, 'text[]')})`,
        `(l.kind <> 'flex' or ${where.flexIsWanted()})`,
        pass.roles && `l.role_id || '' = any(${bind(pass.roles, 'text[]')})`,
        wanted,
        isAfter(rank),
      )} ${sorted} offset 0
    ) l where case l.kind when 'flex' then true
      when 'hub' then not exists (${shifts} not (${where.shiftIsWanted()}) offset 0)
      else exists (${shifts} ${where.shiftIsWanted()} offset 0) end ${top}`;

  const { few, arms } = plainArms();
  return `${few ? `with few as materialized (${few})` : ''}
    select * from ((${[...arms, others].join(') union all (')})) arms ${top}`;
}
