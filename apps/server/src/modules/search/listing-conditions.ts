import { VALUE_TYPES, type ValueName } from './search-values';

export function all(...conditions: (string | false | undefined)[]): string {
  return conditions.filter(Boolean).join(' and ') || 'true';
}

/** A value's place in the SQL, which is numbered once the statement is whole. */
export function value(name: ValueName): string {
  // A sub-select hides the value from the planner, which would otherwise plan every call afresh.
  return `(select $${name}::${VALUE_TYPES[name]})::${VALUE_TYPES[name]}`;
}

export function milesTo(position: string): string {
  return `(${position} <-> ${value('origin')})`;
}

const PAY_PERIOD = `greatest(width_bucket(l.starts_at, ${value('payStarts')}) - 1, 0)`;

/** What `listing l` pays the searcher. */
export const HOURLY_PENCE = `((${value('payByRole')} -> l.role_id -> ${PAY_PERIOD})::int + l.uplift_pence)`;

/** A search's filters as SQL conditions, over `listing l`, `site t` and `shift s`. */
export class Conditions {
  constructor(private readonly given: ValueName[]) {}

  has(name: ValueName): boolean {
    return this.given.includes(name);
  }

  /** A box around the radius, which an index can check. */
  listingInBox(): string | false {
    const edge = (axis: number, side: '-' | '+'): string =>
      `(select ($origin::cube -> ${axis}) ${side} $miles::float8)`;
    const inBox = (axis: number): string =>
      `l.position -> ${axis} between ${edge(axis, '-')} and ${edge(axis, '+')}`;
    return this.has('miles') && all(...[1, 2, 3].map(inBox));
  }

  /** The same box, for an index of positions. */
  inCube(position: string): string | false {
    return (
      this.has('miles') && `${position} <@ cube_enlarge(${value('origin')}, ${value('miles')}, 3)`
    );
  }

  site(): string {
    const position = 'position_of(t.lat, t.lng)';
    return all(this.inCube(position), this.place(position, 't'));
  }

  startsInDates(table: string): string {
    return all(
      `${table}.starts_at >= ${value('earliest')}`,
      this.compare(`${table}.starts_at <`, 'before'),
    );
  }

  /** For one of the shifts of a long-term role or a trip. */
  shiftIsWanted(): string {
    return all('s.is_open', this.startsInDates('s'), this.inSlots('slot_of(s.starts_at)', 'slots'));
  }

  flexIsWanted(): string {
    return all(this.startsInDates('l'), this.inSlots('l.slot', 'slots'), this.keepsClear());
  }

  /** The stretches of time in which a wanted shift can start, in order, as `w (span)`. */
  windows(): string | undefined {
    if (!this.has('windows')) return undefined;
    const taken = this.has('keepClear') ? ` - ${value('keepClear')}` : '';
    return `unnest(${value('windows')}${taken}) w (span)`;
  }

  /** As an expression, the role cannot tempt the planner away from a better index. */
  roleAmong(roles: 'roles' | 'plainRoles'): string | false {
    return this.has(roles) && `l.role_id || '' = any(${value(roles)})`;
  }

  /** What holds for every kind of listing, apart from its role and its dates. */
  listing(): string {
    return all(
      `l.provider_id <> all(${value('blocked')})`,
      `(l.favourites_until is null or l.favourites_until <= ${value('now')} or l.provider_id = any(${value('favourites')}))`,
      this.place('l.position', 'l'),
      this.inSlots('l.slot', 'startSlots'),
      this.has('urgentBefore') &&
        `(l.urgent or l.kind in ('flex', 'hub') and l.starts_at < ${value('urgentBefore')})`,
      this.compare(`${HOURLY_PENCE} >=`, 'minPayPence'),
      this.compare('l.listed_at >', 'listedAfter'),
    );
  }

  /** Ends a comparison with a value, if the search has that value. */
  compare(start: string, name: ValueName): string | false {
    return this.has(name) && `${start} ${value(name)}`;
  }

  /** Only a shift that starts in the day before such a time needs its end looked up. */
  private keepsClear(): string | false {
    const times = value('keepClear');
    return (
      this.has('keepClear') &&
      `case when ${times} @> l.starts_at then false
        when ${times} && tstzrange(l.starts_at, l.starts_at + interval '1 day')
        then (select not ${times} && tstzrange(starts_at, ends_at) from shift where id = l.id) else true end`
    );
  }

  private place(position: string, table: string): string {
    return all(
      this.compare(`${milesTo(position)} <=`, 'miles'),
      this.compare(`${milesTo(position)} >`, 'beyondMiles'),
      this.compare(`${table}.nation =`, 'nation'),
    );
  }

  private inSlots(slot: string, slots: 'slots' | 'startSlots'): string | false {
    return this.has(slots) && `${slot} & ${value(slots)} <> 0`;
  }
}
