import { positionOf } from '@flexshift/rules/distance';
import { ALL_SLOTS } from '@flexshift/rules/search';
import { addMinutes, DAY, instantAt, latest } from '@flexshift/rules/time/instants';
import type { Searcher } from './load-searcher';
import type { Pass } from './plan-search';

/** Gives the placeholder for a value. Values never reach the SQL text, so each shape is planned once. */
export type Bind = (value: unknown, type: string) => string;

export function all(...conditions: (string | false | undefined)[]): string {
  return conditions.filter(Boolean).join(' and ') || 'true';
}

/** A pass as SQL conditions and expressions, over `listing l`, `site t` and `shift s`. */
export class Conditions {
  constructor(
    private readonly searcher: Searcher,
    private readonly pass: Pass,
    private readonly bind: Bind,
  ) {}

  milesTo(position: string): string {
    return `(${position} <-> ${this.origin()})`;
  }

  hourlyPence(): string {
    const { pence, starts } = this.pass.pay ?? {};
    const period = `width_bucket(l.starts_at, ${this.bind(starts, 'timestamptz[]')}) - 1`;
    return `((${this.bind(JSON.stringify(pence), 'jsonb')} -> l.role_id -> greatest(${period}, 0))::int + l.uplift_pence)`;
  }

  /** A box around the radius, which an index can check. */
  listingInBox(): string | false {
    const { miles } = this.pass;
    if (miles === undefined) return false;
    return all(
      ...positionOf(this.searcher.origin).map(
        (centre, axis) =>
          `l.position -> ${axis + 1} between ${this.bind(centre - miles, 'float8')} and ${this.bind(centre + miles, 'float8')}`,
      ),
    );
  }

  site(): string {
    const position = 'position_of(t.lat, t.lng)';
    const { miles } = this.pass;
    const inBox =
      miles !== undefined &&
      `${position} <@ cube_enlarge(${this.origin()}, ${this.bind(miles, 'float8')}, 3)`;
    return all(inBox, this.place(position, 't'));
  }

  startsInDates(table: string): string {
    const { from = '', before } = this.pass;
    const earliest = latest(from, instantAt(Date.parse(this.searcher.now) + 1));
    return all(
      `${table}.starts_at >= ${this.bind(earliest, 'timestamptz')}`,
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
    return all(this.startsInDates('l'), this.inSlots('l.slot', this.pass.slots));
  }

  urgentBefore(): string {
    return this.bind(addMinutes(this.searcher.now, DAY), 'timestamptz');
  }

  roleIn(roles: string[] | undefined): string | undefined {
    return roles && `l.role_id = any(${this.bind(roles, 'text[]')})`;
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

  private origin(): string {
    return this.bind(`(${positionOf(this.searcher.origin)})`, 'cube');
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
