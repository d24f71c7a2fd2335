import { slotEdges } from '@flexshift/rules/availability';
import { positionOf } from '@flexshift/rules/distance';
import { ALL_SLOTS } from '@flexshift/rules/search';
import { addMinutes, DAY, instantAt, latest, type Instant } from '@flexshift/rules/time/instants';
import type { Searcher } from './load-searcher';
import type { Pass } from './plan-search';

/** Gives the placeholder for a value. Values never reach the SQL text, so each shape is planned once. */
export type Bind = (value: unknown, type: string) => string;

export function all(...conditions: (string | false | undefined)[]): string {
  return conditions.filter(Boolean).join(' and ') || 'true';
}

/** A pass as SQL conditions and expressions, over `listing l`, `site t` and `shift s`. */
export class Conditions {
  private readonly centre: number[];
  private readonly centreAsCube: string;
  private readonly earliest: Instant;

  constructor(
    private readonly searcher: Searcher,
    private readonly pass: Pass,
    private readonly bind: Bind,
  ) {
    this.centre = positionOf(searcher.origin);
    this.centreAsCube = `(${this.centre})`;
    this.earliest = latest(pass.from ?? '', instantAt(Date.parse(searcher.now) + 1));
  }

  milesTo(position: string): string {
    return `(${position} <-> ${this.origin()})`;
  }

  hourlyPence(): string {
    const { penceJson, starts } = this.pass.pay ?? {};
    const period = `width_bucket(l.starts_at, ${this.bind(starts, 'timestamptz[]')}) - 1`;
    return `((${this.bind(penceJson, 'jsonb')} -> l.role_id -> greatest(${period}, 0))::int + l.uplift_pence)`;
  }

  /** A box around the radius, which an index can check. */
  listingInBox(): string | false {
    const { miles } = this.pass;
    if (miles === undefined) return false;
    return all(
      ...this.centre.map(
        (centre, axis) =>
          `l.position -> ${axis + 1} between ${this.bind(centre - miles, 'float8')} and ${this.bind(centre + miles, 'float8')}`,
      ),
    );
  }

  /** The same box, for an index of positions. */
  inCube(position: string): string | false {
    const { miles } = this.pass;
    return (
      miles !== undefined &&
      `${position} <@ cube_enlarge(${this.origin()}, ${this.bind(miles, 'float8')}, 3)`
    );
  }

  site(): string {
    const position = 'position_of(t.lat, t.lng)';
    return all(this.inCube(position), this.place(position, 't'));
  }

  startsInDates(table: string): string {
    const { before } = this.pass;
    return all(
      `${table}.starts_at >= ${this.bind(this.earliest, 'timestamptz')}`,
      before && `${table}.starts_at < ${this.bind(before, 'timestamptz')}`,
    );
  }

  /** For one of the shifts of a long-term role or a trip. */
  shiftIsWanted(): string {
    return all(
      's.is_open',
      this.startsInDates('s'),
      this.inSlots('slot_of(s.starts_at)', this.pass.slots),
    );
  }

  flexIsWanted(): string {
    return all(this.startsInDates('l'), this.inSlots('l.slot', this.pass.slots), this.keepsClear());
  }

  /** The stretches of time in which a wanted shift can start, in order, as `w (span)`. Nothing if any time will do. */
  windows(after: Instant = ''): string | undefined {
    const { slots, startSlots = ALL_SLOTS, keepClear } = this.pass;
    if ((slots & startSlots) === ALL_SLOTS && !keepClear) return undefined;
    const edges = slotEdges(slots & startSlots, latest(this.earliest, after));
    const spans = edges.flatMap((edge, at) =>
      at % 2 ? [] : `[${edge},${edges[at + 1] ?? 'infinity'})`,
    );
    const [wanted, taken] = [`{${spans}}`, keepClear ?? '{}'].map((times) =>
      this.bind(times, 'tstzmultirange'),
    );
    return `unnest(${wanted} - ${taken}) w (span)`;
  }

  urgentBefore(): string {
    return this.bind(addMinutes(this.searcher.now, DAY), 'timestamptz');
  }

  roleIn(roles: string[] | undefined): string | undefined {
    return roles && `l.role_id = any(${this.bind(roles, 'text[]')})`;
  }

  /** As an expression, the role cannot tempt the planner away from a better index. */
  roleAmong(roles: string[] | undefined): string | undefined {
    return roles && `l.role_id || '' = any(${this.bind(roles, 'text[]')})`;
  }

  /** What holds for every kind of listing, apart from its role and its dates. */
  listing(): string {
    const { bind, pass, searcher } = this;
    const standings = Object.entries(searcher.worker.standings);
    const providers = (wanted: string): string =>
      bind(
        standings.filter(([, standing]) => standing === wanted).map(([id]) => id),
        'uuid[]',
      );
    return all(
      `l.provider_id <> all(${providers('blocked')})`,
      `(l.favourites_until is null or l.favourites_until <= ${bind(searcher.now, 'timestamptz')} or l.provider_id = any(${providers('favourite')}))`,
      this.place('l.position', 'l'),
      this.inSlots('l.slot', pass.startSlots),
      pass.urgent &&
        `(l.urgent or l.kind in ('flex', 'hub') and l.starts_at < ${this.urgentBefore()})`,
      pass.minPayPence !== undefined && `${this.hourlyPence()} >= ${bind(pass.minPayPence, 'int')}`,
      pass.listedAfter && `l.listed_at > ${bind(pass.listedAfter, 'timestamptz')}`,
    );
  }

  /** Only a shift that starts in the day before such a time needs its end looked up. */
  private keepsClear(): string | undefined {
    const times = this.pass.keepClear && this.bind(this.pass.keepClear, 'tstzmultirange');
    return (
      times &&
      `case when ${times} @> l.starts_at then false
        when ${times} && tstzrange(l.starts_at, l.starts_at + interval '1 day')
        then (select not ${times} && tstzrange(starts_at, ends_at) from shift where id = l.id) else true end`
    );
  }

  private origin(): string {
    return this.bind(this.centreAsCube, 'cube');
  }

  private place(position: string, table: string): string {
    const { miles, beyondMiles, nation } = this.pass;
    return all(
      miles !== undefined && `${this.milesTo(position)} <= ${this.bind(miles, 'float8')}`,
      beyondMiles !== undefined &&
        `${this.milesTo(position)} > ${this.bind(beyondMiles, 'float8')}`,
      nation && `${table}.nation = ${this.bind(nation, 'text')}`,
    );
  }

  private inSlots(slot: string, slots = ALL_SLOTS): string | false {
    return slots !== ALL_SLOTS && `${slot} & ${this.bind(slots, 'int')} <> 0`;
  }
}
