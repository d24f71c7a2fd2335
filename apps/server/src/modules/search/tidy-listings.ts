import { sql } from 'kysely';
import type { Context } from '#platform/context';

/** Moves each long-term role on to its next shift, and drops work that has started or ended. */
export async function tidyListings({ db, now }: Context): Promise<void> {
  await sql`
    update listing l set (starts_at, slot) = (
      select coalesce(min(starts_at), l.starts_at), slot_of(coalesce(min(starts_at), l.starts_at))
      from shift where request_id = l.id and starts_at > ${now} and cancelled_at is null)
    where not is_plain and kind in ('partTime', 'fullTime') and starts_at <= ${now}`.execute(db);
  await sql`delete from listing where is_plain and starts_at <= ${now} or not is_plain and starts_at <= ${now}`.execute(
    db,
  );
}
