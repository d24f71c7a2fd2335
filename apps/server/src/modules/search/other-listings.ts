import { LIMIT, ListingArm, UNREAD_LIMIT } from './listing-arm';
import { all, value } from './listing-conditions';

/** Long-term roles, trips and shifts with an uplift, of which there are few. */
export class OtherListings extends ListingArm {
  /** `plain` names the batch's plain listings, where it has any. */
  text(plain?: string): string {
    const { where } = this;
    const { order, hasFewRoles } = this.shape;
    if (hasFewRoles) {
      const inRoles = `select * from listing l where not l.is_plain and l.role_id = any(${value('roles')})`;
      return this.firstOf(this.listed(`(${inRoles} offset 0) l`));
    }
    const role = where.roleAmong('roles');
    if (order === 'soonest')
      return `${this.listed('listing l', role, where.listingInBox(), this.hasPlaces())} ${this.top}`;
    if (order === 'nearest') {
      const outwards = `${this.listed('listing l', role, where.inCube('l.position'))} order by rank ${UNREAD_LIMIT}`;
      return `select * from (${outwards}) l where ${this.hasPlaces()} order by rank fetch first ${LIMIT} rows with ties`;
    }
    return plain
      ? this.firstOf(this.listed(this.payingAsMuchAs(plain), role))
      : this.firstOf(this.listed('listing l', role, where.listingInBox()));
  }

  /** Whatever pays less than a whole batch of plain listings cannot be in the batch. */
  private payingAsMuchAs(plain: string): string {
    const least = `coalesce((select -rank from ${plain} order by rank offset ${LIMIT} - 1 limit 1), 0)::int`;
    return `unnest(${value('highestPayRoles')}, ${value('highestPayPence')}) r (role, pence),
      lateral (select * from listing where not is_plain and role_id = r.role and uplift_pence >= ${least} - r.pence offset 0) l`;
  }

  /** Sorting first means that only this batch's shifts are looked at. */
  private firstOf(listings: string): string {
    return `select * from (${listings} ${this.sorted} offset 0) l where ${this.hasPlaces()} ${this.top}`;
  }

  private listed(source: string, ...conditions: (string | false)[]): string {
    const { where } = this;
    return `${this.select()} from ${source} where ${all(
      'not l.is_plain',
      `l.kind = any(${value('kinds')})`,
      `(l.kind <> 'flex' or ${where.flexIsWanted()})`,
      where.compare('l.starts_at <', 'before'),
      where.listing(),
      this.isAfter(this.rank),
      ...conditions,
    )}`;
  }

  private hasPlaces(): string {
    const wanted = this.where.shiftIsWanted();
    const shifts = 'select from shift s where s.request_id = l.id and';
    return `case l.kind when 'flex' then true
      when 'hub' then not exists (${shifts} not (${wanted}) offset 0)
      else exists (${shifts} ${wanted} offset 0) end`;
  }
}
