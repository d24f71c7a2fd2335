import { sql } from 'kysely';
import type { Context } from '#platform/context';

export interface ComparableRates {
  id: string;
  payPence: number;
  chargePence: number;
}

/** Pay only ever rises, since a booking never pays less than it has shown. */
export async function setComparableRates(ctx: Context, bookings: ComparableRates[]): Promise<void> {
  if (bookings.length === 0) return;
  await sql`
    update booking b set comparable_pay_pence = greatest(comparable_pay_pence, n."payPence"),
      comparable_charge_pence = greatest(comparable_charge_pence, n."chargePence")
    from json_to_recordset(${JSON.stringify(bookings)}) n (id uuid, "payPence" int, "chargePence" int)
    where b.id = n.id`.execute(ctx.db);
}
